import { Platform } from 'react-native';
import { configureFonts } from 'react-native-paper';
// By its path: Paper's Babel plugin does not know this name, and would bundle all of Paper.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { colors } from './palette';

export { avatarTones, categoryLooks, colors, reactionLooks, tones } from './palette';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };
export const radius = { badge: 8, control: 12, card: 20, pill: 999 };
export const sizes = { touch: 44, button: 52, header: 56, tabBar: 70, column: 430 };
/** Multiples of a text's size. A heading stops at `largestSize` px, so that its words still fit. */
export const textGrowth = { full: 2, pinned: 1.3, largestSize: 34 };
export const shadows = {
  card: { boxShadow: '0 1px 8px rgba(17, 17, 17, 0.06)' },
  // An edge of page colour, under which a row that scrolls sideways fades out.
  fade: { boxShadow: `0 0 16px 18px ${colors.page}` },
  floating: { boxShadow: '0 4px 14px rgba(49, 42, 160, 0.25)' },
};
export const fieldBox = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: sizes.button,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.control,
  backgroundColor: colors.card,
};
/** Two controls side by side, or one above the other when their text needs the room. */
export const pair = {
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flexGrow: 1, minWidth: '45%' },
};
/** A map's ground is as white as the card that it lies on. */
export const mapFrame = {
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.control,
};
export const pressedStyle = { opacity: 0.6 };

// A phone picks a weight by its file's name, a browser by family and number.
const pretendard = (file, fontWeight) =>
  Platform.select({
    web: { fontFamily: 'Pretendard, PretendardFull, system-ui, sans-serif', fontWeight },
    default: { fontFamily: `Pretendard-${file}`, fontWeight: 'normal' },
  });

export const fonts = {
  regular: pretendard('Regular', '400'),
  semibold: pretendard('SemiBold', '600'),
  bold: pretendard('Bold', '700'),
};

const textStyle = (font, fontSize, lineHeight) => ({ ...font, fontSize, lineHeight });

export const typography = {
  wordmark: textStyle({ fontFamily: 'KaushanScript' }, 34, 48),
  display: textStyle(fonts.bold, 26, 34),
  title: textStyle(fonts.bold, 22, 30),
  heading: textStyle(fonts.bold, 18, 24),
  subheading: textStyle(fonts.semibold, 16, 22),
  body: textStyle(fonts.regular, 16, 23),
  label: textStyle(fonts.semibold, 14, 20),
  small: textStyle(fonts.regular, 14, 20),
  caption: textStyle(fonts.regular, 13, 18),
  badge: textStyle(fonts.semibold, 12, 16),
  tiny: textStyle(fonts.regular, 12, 16),
};

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { ...fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.primary,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.fill,
    surfaceDisabled: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSoft,
    onSurfaceDisabled: colors.muted,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme = {
  dark: false,
  fonts: { regular: fonts.regular, medium: fonts.semibold, bold: fonts.bold, heavy: fonts.bold },
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.primary,
  },
};
