import { calculateSum } from '@/domain/common/math';

import { findRuns, type IndexRange } from './index-range';
import { FRAME_RATE_HZ } from './mel-spectrum';
import type { NarrationStep } from './trace-path';

/** Admits a slurred word, but not a short unread one that the path placed in a pause. */
const MIN_SENTENCE_SCORE = -6;
/** About two seconds of correct speech. A few words can score less than this on any audio. */
const MIN_RUN_SCORE = 60;
const MAX_PHRASE_GAP_FRAME_COUNT = 3 * FRAME_RATE_HZ;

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

/** A heading's unread number can match the credits long before the rest of its sentence, which resumes at `frameIndex`. */
function isIsolatedPhrase(span: SentenceSpan | undefined, frameIndex: number): boolean {
  return span !== undefined && span.score < MIN_RUN_SCORE && frameIndex - span.frames.end > MAX_PHRASE_GAP_FRAME_COUNT;
}

async function groupBySentence(
  path: NarrationPath,
  statesBySentence: readonly IndexRange[],
): Promise<(SentenceSpan | undefined)[]> {
  const spans = statesBySentence.map((): SentenceSpan | undefined => undefined);
  let sentenceIndex = 0;
  let nextFrameIndex = 0;
  let resumedFrameIndex = 0;
  for await (const { frameIndex, state, isFiller, score } of path) {
    if (frameIndex > nextFrameIndex) resumedFrameIndex = frameIndex;
    nextFrameIndex = frameIndex + 1;
    if (isFiller) continue;

    while (state >= (statesBySentence[sentenceIndex]?.end ?? Infinity)) sentenceIndex += 1;
    if (isIsolatedPhrase(spans[sentenceIndex], frameIndex)) spans[sentenceIndex] = undefined;
    const span = (spans[sentenceIndex] ??= { frames: { start: frameIndex, end: frameIndex }, score: 0 });
    // The path omits the middle of a long range without anchors, and a sentence must not extend over that.
    if (span.frames.start < resumedFrameIndex) continue;
    span.frames.end = nextFrameIndex;
    span.score += score;
  }
  return spans;
}
