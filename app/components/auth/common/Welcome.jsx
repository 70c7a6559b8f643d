import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CATEGORIES } from '../../../../rules/limits.js';
import { useInvitation } from '../../../stores/session/publicPages';
import { spacing } from '../../../theme';
import CategoryTile from '../../common/CategoryTile';
import Text from '../../common/Text';
import Wordmark from '../../common/Wordmark';
import Invitation from './Invitation';

// Below this, the full welcome would push the phone field under the button.
const ROOMY_HEIGHT = 660;

function Pitch({ roomy }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant={roomy ? 'display' : 'title'}>{t('auth.tagline')}</Text>
      <Text color="muted">{t('auth.promise')}</Text>
      {roomy && (
        <View style={styles.tiles}>
          {CATEGORIES.map((category) => (
            <CategoryTile key={category} category={category} size={38} />
          ))}
        </View>
      )}
    </>
  );
}

export default function Welcome() {
  const invitation = useInvitation();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  return (
    <View style={[styles.welcome, roomy && styles.roomy]}>
      <Wordmark style={roomy && styles.wordmark} />
      {invitation ? <Invitation invitation={invitation} /> : <Pitch roomy={roomy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.sm, paddingBottom: spacing.xs },
  roomy: { paddingTop: spacing.xl },
  wordmark: { fontSize: 52, lineHeight: 74 },
  tiles: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.md },
});
