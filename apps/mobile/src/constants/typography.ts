import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'WorkSans_400Regular',
  medium: 'WorkSans_500Medium',
  semibold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILY;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** `compact` is for text in a fixed grid, such as the tab bar and the calendar, and for titles. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.35 } as const;
