import { calculateSum } from '@/domain/common/math';

/** A number with its separators and ordinal suffix, or a word with its apostrophes. Lengths are bounded for Flite. */
const WORD_PATTERN = /\$?\d{1,12}(?:[.,]\d{1,6}){0,4}(?:st|nd|rd|th)?|[a-z]{1,30}(?:'[a-z]{1,10})?|[%&]/g;
/** A Roman numeral that opens a heading ("IV. Tactics", "XII") or follows a division's name ("Book I"). */
const HEADING_NUMERAL_PATTERN =
  /^[IVXLC]+(?=[.:]|$)|^[IVXL]{2,}\b|(?<=\b(?:Chapter|CHAPTER|Part|PART|Book|BOOK|Section|SECTION) )[IVXLC]+\b/g;
const ROMAN_DIGIT_VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100 };
/** Words that Flite does not pronounce in isolation as they sound in a sentence. */
const RESPELLINGS = new Map([
  ['a', 'uh'],
  ['%', 'percent'],
  ['&', 'and'],
]);

/** Returns the words of `sentence` in lower-case ASCII, or none when most of its letters are not Latin. */
export function listSpokenWords(sentence: string): string[] {
  const text = sentence
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replaceAll('’', "'")
    .trim();
  if (countMatches(text, /[a-z]/gi) < countMatches(text, /\p{L}/gu) / 2) return [];

  const words = text
    .replace(HEADING_NUMERAL_PATTERN, (numeral) => String(parseRomanNumeral(numeral)))
    .toLowerCase()
    .match(WORD_PATTERN);
  return (words ?? []).map((word) => RESPELLINGS.get(word) ?? word);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return calculateSum(values.map((value, index) => (value < (values[index + 1] ?? 0) ? -value : value)));
}
