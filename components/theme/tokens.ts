/** Design tokens of the app, the attestation and the verification page. This module imports nothing. */

export const LIGHT_COLORS = {
  page: '#F5F1EA',
  surface: '#FFFDF9',
  selected: '#E3E8F0',
  text: '#22252B',
  muted: '#4D5058',
  primary: '#2E4262',
  onPrimary: '#FFFDF9',
  seal: '#6B4A12',
  success: '#28573F',
  warning: '#7A4310',
  danger: '#912C28',
  outline: '#7A7873',
  divider: '#DDD7CC',
  backdrop: '#14151899',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  page: '#141518',
  surface: '#1E2025',
  selected: '#28303E',
  text: '#E4DED3',
  muted: '#B3AEA4',
  primary: '#A9BBD9',
  onPrimary: '#141518',
  seal: '#D3B47A',
  success: '#98C4A8',
  warning: '#E5AE7C',
  danger: '#EDA099',
  outline: '#7F7E7B',
  divider: '#32343A',
  backdrop: '#000000B3',
};

/** Scanners need black on white, in both themes. */
export const QR_COLORS = { foreground: '#000000', background: '#FFFFFF' };

export const FONTS = {
  serif: 'SourceSerif4_600SemiBold',
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semiBold: 'AtkinsonHyperlegibleNext_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 25 },
  secondary: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
};
export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = 12;
export const SIZES = { touchTarget: 48, button: 56, row: 64 };

/** The seal mark in a 72 × 72 box: a ring of ticks, a circle and a check mark. */
export const SEAL_MARK = {
  size: 72,
  tickRadius: 34,
  tickDashes: '1.6 2.673',
  circleRadius: 27,
  checkPath: 'M24.5 37.5l8 8L48 27',
};
