export const QUOTE_CARD = { maxWidth: 360, minHeight: 360, quotationMarkSize: 76, lineHeightRatio: 1.36 } as const;

/** The longest text on a card. A longer passage would be unreadable as an image. */
export const MAX_QUOTE_LENGTH = 420;

/** A quotation uses the first size whose `maxLength` it fits. */
export const QUOTE_FONT_SIZES = [
  { maxLength: 70, fontSize: 28 },
  { maxLength: 140, fontSize: 23 },
  { maxLength: 260, fontSize: 19 },
] as const;
export const MIN_QUOTE_FONT_SIZE = 16;
