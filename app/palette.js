// The theme's colours, apart from theme.js so that Node can read them. Screens import theme.js.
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

/** A letter and its ground, for an avatar with no photo: one for each seat of a full meetup. */
export const avatarTones = [
  { color: '#4338CA', tint: '#E0E3FF' },
  { color: '#126832', tint: '#D3F0DC' },
  { color: '#B42323', tint: '#FDDEDE' },
  { color: '#0B6068', tint: '#CDEFF1' },
  { color: '#9A4200', tint: '#FFE1C4' },
  { color: '#842A9D', tint: '#F1DCF9' },
  { color: '#665500', tint: '#F7EFAF' },
  { color: '#0F58A8', tint: '#D2E8FD' },
  { color: '#FFFFFF', tint: '#B8326E' },
  { color: '#FFFFFF', tint: '#566070' },
];

export const categoryLooks = {
  restaurant: { icon: 'silverware-fork-knife', color: '#C62828', tint: '#FDECEC' },
  cafe: { icon: 'coffee', color: '#955700', tint: '#FFF1DC' },
  drinks: { icon: 'glass-mug-variant', color: '#8E2DA8', tint: '#F7EAFB' },
  exercise: { icon: 'run', color: '#1060B8', tint: '#E4F0FD' },
  walk: { icon: 'walk', color: '#15753A', tint: '#E4F5EA' },
  study: { icon: 'book-open-page-variant', color: '#0B6E75', tint: '#E0F4F5' },
  hobby: { icon: 'palette', color: '#BE2468', tint: '#FDEAF3' },
};

/** Drawn as icons, so that they look the same on every phone and need no emoji font. */
export const reactionLooks = {
  '👍': { icon: 'thumb-up', color: '#1060B8' },
  '❤️': { icon: 'heart', color: '#D03B3B' },
  '😂': { icon: 'emoticon-excited', color: '#B86E00' },
  '😮': { icon: 'alert-decagram', color: '#8E2DA8' },
  '😢': { icon: 'emoticon-sad', color: '#0B6E75' },
  '👌': { icon: 'check-circle', color: '#15753A' },
};

/** A pin shows its meetup's category, unless that has begun or the pin is only a place. */
export const pinLooks = {
  ...categoryLooks,
  running: { icon: 'progress-clock', color: colors.muted },
  place: { icon: 'map-marker', color: colors.primary },
};
