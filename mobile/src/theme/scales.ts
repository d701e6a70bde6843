export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const corners = {
  small: 6,
  control: 10,
  card: 14,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  /** The least that a gloved thumb can hit. */
  target: 48,
  dialogWidth: 420,
  sheetWidth: 560,
  contentWidth: 760,
  wideFrom: 900,
} as const;

export const shadows = {
  raised: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)' },
  overlay: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.15)' },
} as const;

/** Android finds a font by its file name and iOS by its PostScript name; these are both. */
export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  semiBold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

// Lines are half as high again as the type, or Arabic's marks and tails are clipped.
export const typeScale = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 30 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 23 },
  control: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof typeScale;
