import { calculateSum } from '@/domain/common/math';

import type { AcousticModel } from './acoustic-model';
import { scoreLikelyEndStates } from './coarse-search';
import type { Features } from './features';
import { scoreFrame } from './frame-scores';
import { type IndexRange, listIndexes } from './index-range';
import { FRAME_RATE_HZ } from './mel-spectrum';
import { reversePhones } from './phone-units';
import { findBestPath, findMaximum, scoreEndStates } from './viterbi';

/** The minimum lead of the best position's score over every other position's. */
const MIN_SCORE_MARGIN = 45;
/** Paths that end this close to the best one are variants of it. Beyond it, a repeated line is another position. */
const PEAK_RADIUS_STATES = 120;
const ANCHOR_RADIUS_FRAMES = FRAME_RATE_HZ;

export interface AlignmentInput {
  model: AcousticModel;
  features: Features;
  unitByState: Uint8Array;
}

/** A frame and the state that is spoken in it. */
export interface Anchor {
  frameIndex: number;
  state: number;
}

export interface WindowMatch {
  anchor: Anchor;
  scoreMargin: number;
  frames: IndexRange;
  unitByFrame: Uint8Array;
}

/** Finds where in `states` a few seconds of audio are spoken. Returns undefined unless one position is clearly best. */
export function matchWindow(input: AlignmentInput, frames: IndexRange, states: IndexRange): WindowMatch | undefined {
  const { model, features, unitByState } = input;
  const frameScores = listIndexes(frames).map((frameIndex) => scoreFrame(model, features, frameIndex));
  // A path advances by at most one state a frame.
  const maxPathLength = frameScores.length;

  const endScores = scoreLikelyEndStates(frameScores, unitByState.subarray(states.start, states.end));
  const bestScore = findMaximum(endScores);
  const peakIndex = endScores.indexOf(bestScore);
  const lastState = states.start + peakIndex;
  const firstState = Math.max(lastState - maxPathLength, 0);
  const units = unitByState.subarray(firstState, lastState + 1);

  const secondBestScore = Math.max(
    findMaximum(endScores.subarray(0, Math.max(peakIndex - PEAK_RADIUS_STATES, 0))),
    findMaximum(endScores.subarray(peakIndex + PEAK_RADIUS_STATES)),
    // A short text has no other position, so its phones in reverse serve as a non-matching text.
    findMaximum(scoreEndStates(frameScores, reversePhones(units))),
  );
  const scoreMargin = bestScore - secondBestScore;
  if (scoreMargin < MIN_SCORE_MARGIN) return undefined;

  const path = findBestPath(frameScores, units, { isStartFixed: false, skipPenalty: Infinity });
  const unitByFrame = Uint8Array.from(path, ({ state }) => units[state] ?? 0);

  const offset = findAnchorOffset(path.map((step) => step.score));
  const anchor = { frameIndex: frames.start + offset, state: firstState + (path[offset]?.state ?? 0) };
  return { anchor, scoreMargin, frames, unitByFrame };
}

/** Returns the middle of the best-scoring interval, since the rest of a window may be speech that is not in the text. */
function findAnchorOffset(scoreByFrame: number[]): number {
  const totals = scoreByFrame.map((_, index) =>
    calculateSum(scoreByFrame.slice(Math.max(index - ANCHOR_RADIUS_FRAMES, 0), index + ANCHOR_RADIUS_FRAMES)),
  );
  return totals.indexOf(Math.max(...totals));
}
