import { Text as NativeText } from 'react-native';
import { colors, fonts, typography } from '../../theme';

/** `variant` is a key of `typography`, `weight` of `fonts`; `color` a key of `colors` or a value. */
export default function Text({ variant = 'body', color = 'text', weight, align, style, ...text }) {
  const look = { color: colors[color] ?? color, textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], fonts[weight], look, style]}
      {...text}
    />
  );
}
