import { calculateSum } from '@/domain/common/math';

import type { IndexRange } from './index-range';

export interface LocatedSentence {
  chapterIndex: number;
  characterCount: number;
  /** Undefined for a sentence that is not narrated. */
  frames?: IndexRange;
  /** True when `frames` is estimated from `characterCount` and not matched acoustically. */
  isInterpolated?: boolean;
}

export function countCharacters(sentences: readonly LocatedSentence[]): number {
  return calculateSum(sentences.map((sentence) => sentence.characterCount));
}

export function selectNarrated(sentences: readonly LocatedSentence[]): LocatedSentence[] {
  return sentences.filter((sentence) => sentence.frames);
}
