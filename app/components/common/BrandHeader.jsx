import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../stores/session/session';
import { pressedStyle, sizes, spacing } from '../../theme';
import Bell from '../notifications/Bell';
import Avatar from './Avatar';
import Wordmark from './Wordmark';
import Tappable from './Tappable';

/** The tabs' header: the wordmark, the bell, and the member's avatar, which leads to My page. */
export default function BrandHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();

  return (
    <View style={styles.header}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <Bell />
      <Tappable
        role="button"
        aria-label={t('common.myProfile')}
        onPress={() => navigation.navigate('MyPage')}
        style={({ pressed }) => pressed && pressedStyle}>
        <Avatar user={me} size={sizes.touch} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  wordmark: { flex: 1, alignItems: 'flex-start' },
});
