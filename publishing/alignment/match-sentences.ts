import { calculateSum } from '@/domain/common/math';

import { findRuns, type IndexRange } from './index-range';
import type { NarrationStep } from './trace-path';

/** Admits a slurred word, but not a short unread one that the path placed in a pause. */
const MIN_SENTENCE_SCORE = -6;
/** About two seconds of correct speech. A few words can score less than this on any audio. */
const MIN_RUN_SCORE = 60;

type NarrationPath = AsyncIterable<NarrationStep> | Iterable<NarrationStep>;

interface SentenceSpan {
  frames: IndexRange;
  score: number;
}

/** Returns the frames in which `path` speaks each sentence, or undefined where it skips one or fits it poorly. */
export async function matchSentences(
  path: NarrationPath,
  statesBySentence: readonly IndexRange[],
): Promise<(IndexRange | undefined)[]> {
  const spans = await groupBySentence(path, statesBySentence);
  for (const { start, end } of findRuns(spans, (span) => span !== undefined)) {
    const runScore = calculateSum(spans.slice(start, end).map((span) => span?.score ?? 0));
    if (runScore < MIN_RUN_SCORE) spans.fill(undefined, start, end);
  }
  return spans.map((span) => (span && span.score >= MIN_SENTENCE_SCORE ? span.frames : undefined));
}

async function groupBySentence(
  path: NarrationPath,
  statesBySentence: readonly IndexRange[],
): Promise<(SentenceSpan | undefined)[]> {
  const spans = statesBySentence.map((): SentenceSpan | undefined => undefined);
  let sentenceIndex = 0;
  for await (const { frameIndex, state, score } of path) {
    while (state >= (statesBySentence[sentenceIndex]?.end ?? Infinity)) sentenceIndex += 1;
    const isFiller = state < (statesBySentence[sentenceIndex]?.start ?? Infinity);
    if (isFiller) continue;

    const span = (spans[sentenceIndex] ??= { frames: { start: frameIndex, end: frameIndex }, score: 0 });
    // The path omits the middle of a long range without anchors, and a sentence must not extend over that.
    if (frameIndex > span.frames.end) continue;
    span.frames.end += 1;
    span.score += score;
  }
  return spans;
}
