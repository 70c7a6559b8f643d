import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../../rules/limits.js';
import { useInvitation } from '../../../stores/session/publicPages';
import { spacing } from '../../../theme';
import CategoryTile from '../../common/CategoryTile';
import Text from '../../common/Text';
import Wordmark from '../../common/Wordmark';
import Invitation from './Invitation';

function Pitch() {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="display">{t('auth.tagline')}</Text>
      <Text color="muted">{t('auth.promise')}</Text>
      <View style={styles.tiles}>
        {CATEGORIES.map((category) => (
          <CategoryTile key={category} category={category} size={38} />
        ))}
      </View>
    </>
  );
}

export default function Welcome() {
  const invitation = useInvitation();
  return (
    <View style={styles.welcome}>
      <Wordmark style={styles.wordmark} />
      {invitation ? <Invitation invitation={invitation} /> : <Pitch />}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  wordmark: { fontSize: 52, lineHeight: 74 },
  tiles: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.md },
});
