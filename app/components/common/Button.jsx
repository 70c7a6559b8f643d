import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { colors, radius, sizes, spacing, typography } from '../../theme';
import Icon from './Icon';

const VARIANTS = {
  primary: { mode: 'contained' },
  secondary: { mode: 'contained-tonal' },
  outline: { mode: 'outlined', buttonColor: colors.card, textColor: colors.text },
  text: { mode: 'text' },
  danger: { mode: 'contained', buttonColor: colors.danger },
  dangerText: { mode: 'text', textColor: colors.danger },
};

/** `label` (or children) is its text. While `loading`, it shows a spinner and ignores taps. */
export default function Button({
  label,
  children = label,
  variant = 'primary',
  small = false,
  loading = false,
  icon,
  onPress,
  style,
  ...button
}) {
  return (
    <PaperButton
      {...VARIANTS[variant]}
      icon={icon && (({ color }) => <Icon name={icon} size={18} color={color} />)}
      loading={loading}
      onPress={loading ? undefined : onPress}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, style]}
      contentStyle={{ minHeight: small ? sizes.touch : sizes.button }}
      labelStyle={small ? [typography.label, !icon && styles.snug] : typography.subheading}
      {...button}>
      {children}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, borderColor: colors.tintStrong },
  snug: { marginHorizontal: spacing.md },
});
