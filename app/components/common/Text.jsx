import { Text as NativeText } from 'react-native';
import { colors, fonts, textGrowth, typography } from '../../theme';
import { useTextGrowth } from './Pinned';

/** `variant` is a key of `typography`, `weight` of `fonts`; `color` a key of `colors` or a value. */
export default function Text({ variant = 'body', color = 'text', weight, align, style, ...text }) {
  const look = { color: colors[color] ?? color, textAlign: align };
  const growth = Math.min(useTextGrowth(), textGrowth.largestSize / typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], fonts[weight], look, style]}
      {...text}
    />
  );
}
