import { calculateSum } from '@/domain/common/math';

const ROMAN_NUMERAL_PATTERN = /^(?=.)C{0,3}(XC|XL|L?X{0,3})(IX|IV|V?I{0,3})$/;
const ROMAN_DIGIT_VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100 };

const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUE_BY_WORD = new Map([
  ...[CARDINALS, ORDINALS].flatMap((words) => words.split(' ').map((word, value) => [word, value] as const)),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
]);

/** Matches the two words of a number such as "twenty-one". */
export const COMPOUND_NUMBER_PATTERN = new RegExp(
  `(?:${TENS.replaceAll(' ', '|')})[ _-](?:one|two|three|four|five|six|seven|eight|nine)`,
  'iu',
);

/** Returns undefined unless `text` is a well-formed Roman numeral in upper case. */
export function parseRomanNumeral(text: string): number | undefined {
  if (!ROMAN_NUMERAL_PATTERN.test(text)) return undefined;
  const values = [...text].map((digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return calculateSum(values.map((value, index) => (value < (values[index + 1] ?? 0) ? -value : value)));
}

/** Parses an English number below 100, such as "Seven", "third" or "twenty-one". */
export function parseNumberWord(text: string): number | undefined {
  const values = text.split(/[ _-]/).map((word) => VALUE_BY_WORD.get(word.toLowerCase()));
  return values.every((value) => value !== undefined) ? calculateSum(values) : undefined;
}
