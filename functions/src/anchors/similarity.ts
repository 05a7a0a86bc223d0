import { normalizeSearchText } from '@/domain/common/text';

/** From this similarity on, two texts are one text before and after a correction. */
export const MIN_SIMILARITY = 0.6;

/** Removes what retyping changes without changing the words: case, accents, punctuation and spacing. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}

export function listTrigrams(words: string): Set<string> {
  const paddedWords = ` ${words} `;
  return new Set(Array.from({ length: words.length }, (_value, index) => paddedWords.slice(index, index + 3)));
}

/** The Sørensen–Dice coefficient, from 0 for no shared trigram to 1 for equal sets. */
export function calculateSimilarity(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const trigram of left) if (right.has(trigram)) sharedCount += 1;
  return (2 * sharedCount) / Math.max(1, left.size + right.size);
}

export function compareTexts(left: string, right: string): number {
  return calculateSimilarity(listTrigrams(normalizeWords(left)), listTrigrams(normalizeWords(right)));
}
