import { calculateSum } from '@/domain/common/math';

/** Chinese and Japanese have no spaces; two of their characters count as one word. */
const WORD_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}|[\p{L}\p{N}][\p{L}\p{M}\p{N}'’-]*/gu;

export function countWords(sentences: readonly { text: string }[]): number {
  return calculateSum(sentences.map(({ text }) => text.match(WORD_PATTERN)?.length ?? 0));
}
