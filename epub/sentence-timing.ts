import { calculateSum } from '@/domain/common/math';

import { findIndexAtOffset } from './offset-search';
import type { OffsetRange } from './text-index';

/** A range of text and when it is spoken: a Media Overlay clip or a WebVTT cue. */
export interface TimedRange extends OffsetRange {
  startSec: number;
  endSec: number;
}

function calculateOverlapLength(left: OffsetRange, right: OffsetRange): number {
  return Math.min(left.endOffset, right.endOffset) - Math.max(left.startOffset, right.startOffset);
}

/**
 * Times the sentences that `clips` cover, and omits the others. Clips shorter than a sentence are joined, and a clip
 * of several sentences is divided among them by character count. `sentences` must be in text order.
 */
export function timeSentences<Sentence extends OffsetRange>(
  sentences: readonly Sentence[],
  clips: readonly TimedRange[],
): (Sentence & TimedRange)[] {
  const timedSentences: (Sentence & TimedRange)[] = [];
  for (const clip of [...clips].sort((left, right) => left.startSec - right.startSec)) {
    const coveredSentences = sentences
      .slice(findIndexAtOffset(sentences, clip.startOffset), findIndexAtOffset(sentences, clip.endOffset) + 1)
      .filter((sentence) => calculateOverlapLength(sentence, clip) > 0);
    const characterCount = calculateSum(coveredSentences.map((sentence) => calculateOverlapLength(sentence, clip)));

    let { startSec } = clip;
    for (const sentence of coveredSentences) {
      const endSec =
        startSec + (clip.endSec - clip.startSec) * (calculateOverlapLength(sentence, clip) / characterCount);
      const previous = timedSentences.at(-1);
      if (previous?.startOffset === sentence.startOffset) previous.endSec = endSec;
      else timedSentences.push({ ...sentence, startSec, endSec });
      startSec = endSec;
    }
  }
  return timedSentences;
}
