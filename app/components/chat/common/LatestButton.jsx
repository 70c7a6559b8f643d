import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../theme';
import Button from '../../common/Button';
import IconButton from '../../common/IconButton';

/** Leads back to the latest message, and says how many have come meanwhile. */
export default function LatestButton({ newCount, onPress }) {
  const { t } = useTranslation();
  if (newCount === 0) {
    return (
      <IconButton
        icon="chevron-down"
        label={t('chat.toLatest')}
        onPress={onPress}
        style={styles.arrow}
      />
    );
  }
  return (
    <View style={styles.dock}>
      <Button
        small
        label={t('chat.newMessages', { count: newCount })}
        onPress={onPress}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  dock: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
  pill: { borderRadius: radius.pill, ...shadows.floating },
});
