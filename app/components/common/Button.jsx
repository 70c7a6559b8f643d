import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, pressedStyle, radius, sizes, spacing, textGrowth } from '../../theme';
import Icon from './Icon';
import { useTextGrowth } from './Pinned';
import { useSubmitLock, useSubmitting } from './submitting';
import { useGuardedPress } from './tapGuard';
import Text from './Text';

const VARIANTS = {
  primary: { ink: colors.onPrimary, ground: colors.primary },
  secondary: { ink: colors.primary, ground: colors.tint },
  outline: { ink: colors.text, ground: colors.card, edge: colors.tintStrong },
  text: { ink: colors.primary },
  danger: { ink: colors.onPrimary, ground: colors.danger },
  dangerText: { ink: colors.danger },
};

/**
 * `label` (or children) is its text. While `loading`, it shows a spinner and locks the form or
 * dialog around it. Turn `submits` off for a wait that saves nothing, and so may be left.
 * It is Paper's ripple and not its Button, which cuts a label that large text makes too long.
 */
export default function Button({
  label,
  children = label,
  variant = 'primary',
  small = false,
  loading = false,
  submits = true,
  disabled = false,
  icon,
  style,
  onPress,
  ...button
}) {
  const press = useGuardedPress(onPress, { meaning: `${label} ${loading}` });
  useSubmitLock(loading && submits);
  const locked = useSubmitting() && !loading;
  const growth = useTextGrowth();
  const { ink, ground, edge } = VARIANTS[variant];
  const color = disabled ? colors.muted : ink;
  const look = {
    minHeight: small ? sizes.touch : sizes.button,
    paddingHorizontal: small || !ground ? spacing.md : spacing.page,
    backgroundColor: ground && (disabled ? colors.border : ground),
    ...(edge && !disabled && { borderWidth: 1, borderColor: edge }),
  };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={loading}
      disabled={disabled || loading || locked}
      onPress={press}
      style={[styles.button, look, locked && pressedStyle, style]}
      {...button}>
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !loading && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={small ? 'label' : 'subheading'}
          color={color}
          align="center"
          selectable={false}
          maxFontSizeMultiplier={small ? growth : textGrowth.full}
          style={styles.label}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
