export const colors = {
  primary: '#7C3AED',
  primaryPressed: '#6D28D9',
  primaryTint: '#F5F3FF',
  primaryTintStrong: '#F3E8FF',
  onPrimary: '#FFFFFF',
  onPrimaryTint: '#6D28D9',

  text: '#1F2937',
  textSecondary: '#6B7280',
  textOnTint: '#4B5563',

  page: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  divider: '#E5E7EB',
  outline: '#868D9A',
  scrim: 'rgba(17, 24, 39, 0.55)',
  transparent: 'transparent',

  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  warning: '#92400E',
  warningSolid: '#B45309',
  warningTint: '#FEF3C7',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  success: '#047857',
  successTint: '#ECFDF5',
  successTintStrong: '#D1FAE5',

  dark: '#09090B',
  darkFill: '#27272A',
  darkOverlay: 'rgba(9, 9, 11, 0.72)',
  onDark: '#FFFFFF',
  successOnDark: '#34D399',
  warningOnDark: '#FBBF24',
};

/** `foreground` on `background`, and white on `solid`, each have a contrast of 4.5:1 or more. */
export const tones = {
  primary: {
    foreground: colors.onPrimaryTint,
    background: colors.primaryTintStrong,
    solid: colors.primary,
  },
  neutral: { foreground: colors.textOnTint, background: colors.fill, solid: colors.textOnTint },
  danger: { foreground: colors.danger, background: colors.dangerTint, solid: colors.danger },
  warning: {
    foreground: colors.warning,
    background: colors.warningTint,
    solid: colors.warningSolid,
  },
  info: { foreground: colors.info, background: colors.infoTint, solid: colors.info },
  success: { foreground: colors.success, background: colors.successTint, solid: colors.success },
};

export const severityStyles = {
  low: { tone: 'info', icon: 'information-circle' },
  medium: { tone: 'warning', icon: 'warning' },
  high: { tone: 'danger', icon: 'alert-circle' },
};

export const findingStatusStyles = {
  open: { tone: 'primary', icon: 'flag' },
  fixed: { tone: 'info', icon: 'construct' },
  verified: { tone: 'success', icon: 'checkmark-circle' },
  noAction: { tone: 'neutral', icon: 'remove-circle' },
};

/** The preset colours of a report template. White on each has a contrast of 4.5:1 or more. */
export const templateColors = {
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#15803D',
  orange: '#C2410C',
  red: '#B91C1C',
  violet: '#7C3AED',
  charcoal: '#1F2937',
};

/** The server draws markup in the same colours; see test/fixtures/markupGeometry.json. */
export const markupColors = {
  red: { color: '#E11D1D', outline: '#FFFFFF' },
  yellow: { color: '#FFD60A', outline: '#111827' },
  blue: { color: '#1D63ED', outline: '#FFFFFF' },
  white: { color: '#FFFFFF', outline: '#111827' },
};

export const fonts = {
  display: 'Raleway_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

const displayFont = { fontFamily: fonts.display, fontVariant: ['lining-nums'] };

export const typography = {
  displayLarge: { ...displayFont, fontSize: 30, lineHeight: 36 },
  display: { ...displayFont, fontSize: 26, lineHeight: 32 },
  displaySmall: { ...displayFont, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  metaStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

/** The limit of font scaling for text that is already large, or is pinned beside scrolling content. */
export const MAX_COMPACT_FONT_SCALE = 1.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { input: 8, card: 12, sheet: 20, hero: 30, pill: 999 };

export const sizes = { touchTarget: 48, mainAction: 56, thumbnail: 76 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.1)' },
  raised: { boxShadow: '0 4px 14px rgba(46, 16, 101, 0.16)' },
};

export const pressedStyle = { opacity: 0.7 };
