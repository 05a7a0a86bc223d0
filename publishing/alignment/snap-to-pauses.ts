import { findRuns } from './index-range';
import type { LocatedSentence } from './located-sentence';
import { FRAME_RATE_HZ } from './mel-spectrum';

const MIN_PAUSE_FRAME_COUNT = 0.2 * FRAME_RATE_HZ;
const MAX_SHIFT_FRAME_COUNT = 1.5 * FRAME_RATE_HZ;
/** Playing from a sentence's start must not clip its first sound. */
const LEAD_IN_FRAME_COUNT = 0.2 * FRAME_RATE_HZ;

/** Moves each start back into the preceding pause, over any words the narrator added ("Chapter" before "7"). */
export function snapToPauses(sentences: readonly LocatedSentence[], speechFlags: Uint8Array): LocatedSentence[] {
  let previousEnd = 0;
  return sentences.map((sentence) => {
    const { frames } = sentence;
    if (!frames) return sentence;

    const searchStart = Math.max(frames.start - MAX_SHIFT_FRAME_COUNT, previousEnd);
    const silences = findRuns([...speechFlags.subarray(searchStart, frames.start)], (flag) => flag === 0);
    const pause = silences.findLast(({ start, end }) => end - start >= MIN_PAUSE_FRAME_COUNT);
    const speechStart = pause ? searchStart + pause.end : frames.start;
    const start = Math.max(speechStart - LEAD_IN_FRAME_COUNT, previousEnd);
    previousEnd = frames.end;
    return { ...sentence, frames: { start, end: frames.end } };
  });
}
