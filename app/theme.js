import { Platform } from 'react-native';
import { configureFonts } from 'react-native-paper';
// By its path: Paper's Babel plugin does not know this name, and would bundle all of Paper.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

export const colors = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  tint: '#EEF2FF',
  tintStrong: '#D9D7FF',
  page: '#FAFAFA',
  card: '#FFFFFF',
  text: '#111111',
  textSoft: '#373737',
  muted: '#6B6B6B',
  fill: '#F0F0F3',
  border: '#E2E2E8',
  borderStrong: '#8E8E99',
  danger: '#D03B3B',
  dangerText: '#B42727',
  dangerTint: '#FDECEC',
  success: '#15753A',
  successTint: '#E4F5EA',
  warning: '#8F5400',
  warningTint: '#FFF1DC',
  tabIdle: '#6A6980',
  scrim: 'rgba(17, 17, 17, 0.45)',
  desk: '#DCDCE5',
  transparent: 'transparent',

  bubbleMine: '#D9D7FF',
  bubbleOther: '#E2E2E2',
  datePill: '#EFEAE5',
  composer: '#E5E5EC',
  placeholderOnFill: '#5F5F66',

  mapBorder: 'rgba(106, 105, 128, 0.2)',
  mapHighlight: 'rgba(79, 70, 229, 0.18)',
  mapCircle: 'rgba(79, 70, 229, 0.05)',
};

/** Text and ground for badges, notices and the like. Each pair passes WCAG AA. */
export const tones = {
  primary: { color: colors.primary, tint: colors.tint },
  neutral: { color: colors.textSoft, tint: colors.fill },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  danger: { color: colors.dangerText, tint: colors.dangerTint },
  solid: { color: colors.onPrimary, tint: colors.primary },
};

export const categoryLooks = {
  restaurant: { icon: 'silverware-fork-knife', color: '#C62828', tint: '#FDECEC' },
  cafe: { icon: 'coffee', color: '#955700', tint: '#FFF1DC' },
  drinks: { icon: 'glass-mug-variant', color: '#8E2DA8', tint: '#F7EAFB' },
  exercise: { icon: 'run', color: '#1060B8', tint: '#E4F0FD' },
  walk: { icon: 'walk', color: '#15753A', tint: '#E4F5EA' },
  study: { icon: 'book-open-page-variant', color: '#0B6E75', tint: '#E0F4F5' },
  hobby: { icon: 'palette', color: '#BE2468', tint: '#FDEAF3' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };
export const radius = { badge: 8, control: 12, card: 20, pill: 999 };
export const sizes = { touch: 44, button: 52, header: 56, tabBar: 70, column: 430 };
export const shadows = {
  card: { boxShadow: '0 1px 8px rgba(17, 17, 17, 0.06)' },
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
