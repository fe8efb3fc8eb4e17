export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The horizontal padding of every screen. */
export const GUTTER = spacing.lg;

export const MIN_TOUCH_SIZE = 44;

export const radii = { tag: 8, input: 12, card: 16, panel: 20, full: 999 } as const;

export const FADE_DURATION_MS = 160;

/** Android selects a custom font by family name only, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  countdown: { fontFamily: FONT_FAMILIES.bold, fontSize: 44, lineHeight: 50 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
