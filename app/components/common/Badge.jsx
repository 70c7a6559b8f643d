import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A small label. `tone` is a key of the theme's `tones`. */
export default function Badge({ label, icon, tone = 'neutral', style }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
