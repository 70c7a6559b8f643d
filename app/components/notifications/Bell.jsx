import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBellCount } from '../../stores/notifications/inbox';
import CountBadge from '../common/CountBadge';
import IconButton from '../common/IconButton';

export default function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBellCount();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        size={26}
        label={count > 0 ? t('news.bell', { count }) : t('news.title')}
        onPress={() => navigation.navigate('Updates')}
      />
      <CountBadge aria-hidden count={count} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
