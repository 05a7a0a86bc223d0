import { setImmediate } from 'node:timers/promises';

import { scoreFrame } from './frame-scores';
import { type IndexRange, listIndexes } from './index-range';
import type { AlignmentInput, Anchor } from './match-window';
import { FILLER_UNIT } from './phone-units';
import { findBestPath, type PathStep } from './viterbi';

const SKIP_PENALTY = 20;
/** These bound the back pointers of one search to 80 MB. */
const MAX_FRAME_COUNT = 8000;
const MAX_STATE_COUNT = 5000;

export interface NarrationStep extends PathStep {
  frameIndex: number;
  isFiller: boolean;
}

/** Yields the best path through the whole narration, searching between each two anchors in turn. */
export async function* tracePath(
  input: AlignmentInput,
  anchors: readonly Anchor[],
  signal?: AbortSignal,
): AsyncGenerator<NarrationStep> {
  const lastAnchor = { frameIndex: input.features.speechFlags.length, state: input.unitByState.length - 1 };
  let previousAnchor = { frameIndex: 0, state: 0 };
  for (const anchor of [...anchors, lastAnchor]) {
    await setImmediate(undefined, { signal });
    yield* traceSegment(input, previousAnchor, anchor);
    previousAnchor = anchor;
  }
}

function traceSegment({ model, features, unitByState }: AlignmentInput, from: Anchor, to: Anchor): NarrationStep[] {
  const frameIndexes = listIndexesNearEnds({ start: from.frameIndex, end: to.frameIndex }, MAX_FRAME_COUNT);
  const states = listIndexesNearEnds({ start: from.state, end: to.state + 1 }, MAX_STATE_COUNT);
  const frameScores = frameIndexes.map((frameIndex) => scoreFrame(model, features, frameIndex));
  const units = Uint8Array.from(states, (state) => unitByState[state] ?? 0);

  const path = findBestPath(frameScores, units, { isStartFixed: true, skipPenalty: SKIP_PENALTY });
  return path.map(({ state, score }, offset) => ({
    frameIndex: frameIndexes[offset] ?? 0,
    state: states[state] ?? 0,
    isFiller: units[state] === FILLER_UNIT,
    score,
  }));
}

/** Omits the middle of a long range: without anchors in it, it is unread text or audio that is not in the text. */
function listIndexesNearEnds({ start, end }: IndexRange, maxCount: number): number[] {
  if (end - start <= maxCount) return listIndexes({ start, end });
  const halfCount = maxCount / 2;
  return [...listIndexes({ start, end: start + halfCount }), ...listIndexes({ start: end - halfCount, end })];
}
