import { Text as NativeText } from 'react-native';
import { colors, fonts, textGrowth, typography } from '../../theme';
import { withinLines } from '../../utils/lines';
import { useTextGrowth } from './Pinned';

// The app's own texts need no more, and a stored title or name may be full of line breaks.
const MOST_LINES = 3;

/**
 * `variant` is a key of `typography`, `weight` of `fonts`; `color` a key of `colors` or a value.
 * Only `multiline` text keeps all of its line breaks.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  multiline,
  style,
  children,
  ...text
}) {
  const look = { color: colors[color] ?? color, textAlign: align };
  const growth = Math.min(useTextGrowth(), textGrowth.largestSize / typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], fonts[weight], look, style]}
      {...text}>
      {typeof children === 'string' && !multiline ? withinLines(children, MOST_LINES) : children}
    </NativeText>
  );
}
