import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../../rules/limits.js';
import { spacing } from '../../../theme';
import CategoryTile from '../../common/CategoryTile';
import Text from '../../common/Text';
import Wordmark from '../../common/Wordmark';

export default function Welcome() {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <Wordmark style={styles.wordmark} />
      <Text variant="display">{t('auth.tagline')}</Text>
      <Text color="muted">{t('auth.promise')}</Text>
      <View style={styles.tiles}>
        {CATEGORIES.map((category) => (
          <CategoryTile key={category} category={category} size={38} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  wordmark: { fontSize: 52, lineHeight: 74 },
  tiles: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.md },
});
