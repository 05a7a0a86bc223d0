import { parseRomanNumeral } from '../numerals';

/** A number with its separators and ordinal suffix, or a word with its apostrophes. Lengths are bounded for Flite. */
const WORD_PATTERN = /\$?\d{1,12}(?:[.,]\d{1,6}){0,4}(?:st|nd|rd|th)?|[a-z]{1,30}(?:'[a-z]{1,10})?|[%&]/g;
/** A Roman numeral that opens a heading ("IV. Tactics", "XII") or follows a division's name ("Book I"). */
const HEADING_NUMERAL_PATTERN =
  /^[IVXLC]+(?=[.:]|$)|^[IVXL]{2,}\b|(?<=\b(?:Chapter|CHAPTER|Part|PART|Book|BOOK|Section|SECTION) )[IVXLC]+\b/g;
/** A number such as "3.2.1", which Flite does not read as a narrator does. */
const SECTION_NUMBER_PATTERN = /\b\d{1,2}(?:\.\d{1,2}){2,}\b/g;
const OPTIONAL_TEXT_PATTERN = new RegExp(
  `(${[
    // The number of a heading or a list item. The end of "[12]" also starts a sentence, which the segmenter cuts at "[".
    /^(?:\d{1,3}(?:\.\d{1,2})*[.)\]]?|[IVXLC]+[.)])(?=\s)/,
    // A note reference, a page number or an editor's insertion.
    /[[{][^[\]{}]{1,80}[\]}]/,
    // A citation.
    /\([^()]{0,80}\d[^()]{0,40}\)/,
  ]
    .map(({ source }) => source)
    .join('|')})`,
);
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
    .replace(HEADING_NUMERAL_PATTERN, (numeral) => String(parseRomanNumeral(numeral) ?? numeral))
    .replace(SECTION_NUMBER_PATTERN, (number) => number.replaceAll('.', ' point '))
    .toLowerCase()
    .match(WORD_PATTERN);
  return (words ?? []).map((word) => RESPELLINGS.get(word) ?? word);
}

/** Returns the words of `sentence` in phrases, divided around the text that some narrators read and others skip. */
export function listSpokenPhrases(sentence: string): string[][] {
  if (listSpokenWords(sentence).length === 0) return [];
  return sentence
    .split(OPTIONAL_TEXT_PATTERN)
    .map(listSpokenWords)
    .filter((words) => words.length > 0);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
