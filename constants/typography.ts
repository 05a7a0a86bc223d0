import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  display: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  book: 'Literata_400Regular',
} as const;

export const TEXT_VARIANTS = {
  /** Screen names and book names, in three sizes. */
  largeTitle: { fontFamily: FONT_FAMILIES.display, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 22, lineHeight: 28 },
  smallTitle: { fontFamily: FONT_FAMILIES.display, fontSize: 17, lineHeight: 22 },
  /** A name under a cover in a grid. */
  coverTitle: { fontFamily: FONT_FAMILIES.display, fontSize: 15, lineHeight: 19 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 32 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  /** Text under an icon, and badges. */
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  /** Book text, quotations and transcripts. */
  quotation: { fontFamily: FONT_FAMILIES.book, fontSize: 16, lineHeight: 25 },
  largeQuotation: { fontFamily: FONT_FAMILIES.book, fontSize: 19, lineHeight: 29 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Limits on the system text size. `compact` is for bars and controls that cannot wrap. Above `display`, a word in
 * `FONT_FAMILIES.display` breaks on a small phone.
 */
export const MAX_FONT_SCALE = { standard: 2, display: 1.6, compact: 1.3 } as const;
