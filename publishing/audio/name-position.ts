import { COMPOUND_NUMBER_PATTERN, parseNumberWord, parseRomanNumeral } from '../numerals';

/** The values that order a file, most significant first: "Disc 2/Chapter IV" is `[2, 4]`. */
export type Position = readonly number[];

const TOKEN_PATTERN = new RegExp(`${COMPOUND_NUMBER_PATTERN.source}|\\d+|\\p{L}+`, 'giu');
const LABEL_PATTERN = /^(appendix|book|cd|ch|chap|chapter|dis[ck]|lesson|part|section|side|track|vol|volume)$/i;
const LETTER_PREFIX_PATTERN = /^(\d+|appendix|side)$/i;
const LETTERS = [...'abcdefgh'];
const CONTINUATION_PATTERN = /^cont(inued)?$/i;

/** Both lists are in the customary order of a book. */
const FRONT_MATTER_PATTERNS = [
  /^opening$/i,
  /^dedication$/i,
  /^epigraph$/i,
  /^fore?word$/i,
  /^preface$/i,
  /^intro(duction)?$/i,
  /^prolog(ue)?$/i,
];
const BACK_MATTER_PATTERNS = [
  /^conclusion$/i,
  /^epilog(ue)?$/i,
  /^(afterword|postscript)$/i,
  /^appendi(x|ces)$/i,
  /^acknowledge?ments?$/i,
  /^bonus$/i,
  /^(closing|credits|outro)$/i,
];
/** Greater than any number in a name, dates included. Front matter has negative values. */
const FIRST_BACK_MATTER_VALUE = 1e15;

/** False for the values that stand for front matter and back matter. */
export function isSequenceNumber(value: number | undefined): value is number {
  return value !== undefined && value >= 0 && value < FIRST_BACK_MATTER_VALUE;
}

function parseMatterWord(token: string): number | undefined {
  const frontIndex = FRONT_MATTER_PATTERNS.findIndex((pattern) => pattern.test(token));
  if (frontIndex >= 0) return frontIndex - FRONT_MATTER_PATTERNS.length;
  const backIndex = BACK_MATTER_PATTERNS.findIndex((pattern) => pattern.test(token));
  return backIndex >= 0 ? FIRST_BACK_MATTER_VALUE + backIndex : undefined;
}

function parseToken(token: string, index: number, tokens: readonly string[]): number | undefined {
  const previousToken = tokens[index - 1] ?? '';
  if (/^\d/.test(token)) return Number(token);
  if (CONTINUATION_PATTERN.test(token)) return 2;

  const letterIndex = LETTERS.indexOf(token.toLowerCase());
  if (letterIndex >= 0 && LETTER_PREFIX_PATTERN.test(previousToken)) return letterIndex + 1;

  const isLabelled = LABEL_PATTERN.test(previousToken);
  // Elsewhere a numeral or a number word is part of a title, as in "Why I Lead" or "04 One on One".
  const isAtEdge = (index === 0 || index === tokens.length - 1) && !tokens.some((other) => /^\d/.test(other));
  const spelledNumber = parseNumberWord(token) ?? parseRomanNumeral(isLabelled ? token.toUpperCase() : token);
  return parseMatterWord(token) ?? (isLabelled || isAtEdge ? spelledNumber : undefined);
}

/** Reads the digits, Roman numerals, number words and front or back matter in the name of a file or a directory. */
export function parsePosition(name: string): Position {
  return (name.match(TOKEN_PATTERN) ?? []).map(parseToken).filter((value) => value !== undefined);
}

/** Returns the words of `name` that the parts of one book share: "South, Disc Two" and "South" give the same. */
export function removePositionWords(name: string): string {
  const tokens = name.match(TOKEN_PATTERN) ?? [];
  return tokens
    .filter((token, index) => !LABEL_PATTERN.test(token) && parseToken(token, index, tokens) === undefined)
    .join(' ')
    .toLowerCase();
}

/** Returns the first index at which the positions differ, or their length when they are equal. */
export function findDifferingIndex(left: Position, right: Position): number {
  const index = left.findIndex((value, valueIndex) => value !== right[valueIndex]);
  return index >= 0 ? index : left.length;
}

/** A position that has ended comes after front matter and before number 0. */
export function comparePositions(left: Position, right: Position): number {
  const index = findDifferingIndex(left, right);
  return (left[index] ?? -0.5) - (right[index] ?? -0.5);
}
