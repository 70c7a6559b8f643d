import { StyleSheet } from 'react-native';
import { colors, pressedStyle, radius, sizes } from '../../theme';
import Icon from './Icon';
import { useSubmitting } from './submitting';
import Tappable from './Tappable';

/** A 44 px round target. `label` is what a screen reader says; `filled` makes it indigo. */
export default function IconButton({ icon, label, size, color, filled, style, ...pressable }) {
  const submitting = useSubmitting();
  return (
    <Tappable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        filled && styles.filled,
        pressed && pressedStyle,
        (pressable.disabled || submitting) && styles.disabled,
        style,
      ]}
      {...pressable}>
      <Icon name={icon} size={size} color={color ?? (filled ? 'onPrimary' : 'text')} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
});
