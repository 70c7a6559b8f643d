import { Platform, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { colors, fonts, pressedStyle, radius, sizes, spacing, typography } from '../../theme';
import Icon from './Icon';
import { useTextGrowth } from './Pinned';
import Tappable from './Tappable';

// A browser takes aria-pressed on a toggle button; the phones know only "selected".
const SELECTED_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Paper's chip inside a 44 px target. `small` is the grey filter chip. */
export default function Chip({ label, selected, icon, small = false, style, ...pressable }) {
  const growth = useTextGrowth();
  const color = selected ? colors.onPrimary : colors.textSoft;
  return (
    <Tappable
      role="button"
      aria-label={label}
      {...{ [SELECTED_PROP]: selected }}
      style={({ pressed }) => [
        styles.target,
        (pressed || pressable.disabled) && pressedStyle,
        style,
      ]}
      {...pressable}>
      <View style={styles.face}>
        <PaperChip
          accessibilityRole="none"
          icon={icon && (() => <Icon name={icon} size={18} color={color} />)}
          maxFontSizeMultiplier={growth}
          style={[small ? styles.small : styles.regular, selected && styles.selected]}
          textStyle={[
            small ? styles.smallText : styles.text,
            selected && fonts.semibold,
            { color },
          ]}>
          {label}
        </PaperChip>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  face: { pointerEvents: 'none' },
  regular: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    backgroundColor: colors.card,
  },
  small: { borderRadius: radius.badge, backgroundColor: colors.fill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { ...typography.small, marginVertical: 7 },
  smallText: {
    ...typography.badge,
    minHeight: 0,
    marginVertical: 5,
    marginLeft: spacing.sm,
    marginRight: spacing.sm,
  },
});
