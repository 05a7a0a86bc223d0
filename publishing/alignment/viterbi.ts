import type { FrameScores } from './frame-scores';
import { FILLER_UNIT } from './phone-units';

// Looking up a global in an inner loop is slow in Jest's sandbox.
const { abs, max } = Math;

interface PathOptions {
  /** Whether the path must start from the first state. */
  isStartFixed: boolean;
  /** The cost of jumping from a filler state to any later one, over the sentences between them. */
  skipPenalty: number;
}

export interface PathStep {
  state: number;
  /** What the path gains in this frame over staying in a filler state. */
  score: number;
}

/** For each state, returns the score of the best path that starts anywhere, skips nothing and ends in that state. */
export function scoreEndStates(frames: readonly FrameScores[], unitByState: Uint8Array): Float64Array {
  const pathScores = new Float64Array(unitByState.length);
  for (const { scoreByUnit, advanceScore } of frames) {
    // The first state has no predecessor.
    let scoreIfAdvancing = pathScores[0] ?? 0;
    for (let state = 0; state < unitByState.length; state++) {
      const scoreIfStaying = pathScores[state] ?? 0;
      pathScores[state] = selectLarger(scoreIfStaying, scoreIfAdvancing) + (scoreByUnit[unitByState[state] ?? 0] ?? 0);
      scoreIfAdvancing = scoreIfStaying + advanceScore;
    }
  }
  return pathScores;
}

export function findMaximum(scores: Float64Array): number {
  return scores.reduce((maximum, score) => max(maximum, score), -Infinity);
}

/** `Math.max` for finite numbers. Having no branch to mispredict, it halves the time of `scoreEndStates`. */
function selectLarger(first: number, second: number): number {
  return (first + second + abs(first - second)) / 2;
}

/** Returns one step for each frame of the best path that ends in the last state. Takes at most 65,536 states. */
export function findBestPath(
  frames: readonly FrameScores[],
  unitByState: Uint8Array,
  options: PathOptions,
): PathStep[] {
  const pathScores = new Float64Array(unitByState.length).fill(options.isStartFixed ? -Infinity : 0, 1);
  const trellis = frames.map((frame) => ({
    frame,
    backPointers: extendPaths(pathScores, frame, unitByState, options.skipPenalty),
  }));

  const reversedPath: PathStep[] = [];
  // With too few frames the last state is unreachable.
  let state = pathScores.findLastIndex(Number.isFinite);
  for (const { frame, backPointers } of trellis.reverse()) {
    const previousState = backPointers[state] ?? 0;
    const unitGain = (frame.scoreByUnit[unitByState[state] ?? 0] ?? 0) - (frame.scoreByUnit[FILLER_UNIT] ?? 0);
    reversedPath.push({ state, score: unitGain + (previousState === state - 1 ? frame.advanceScore : 0) });
    state = previousState;
  }
  return reversedPath.reverse();
}

/** Extends `pathScores` by one frame, in place, and returns each state's best predecessor. */
function extendPaths(
  pathScores: Float64Array,
  { scoreByUnit, advanceScore }: FrameScores,
  unitByState: Uint8Array,
  skipPenalty: number,
): Uint16Array {
  const backPointers = new Uint16Array(unitByState.length);
  let scoreIfAdvancing = -Infinity;
  let scoreIfSkipping = -Infinity;
  let skipOrigin = 0;
  // tsx compiles each use of an import to a getter call, which is too slow for this loop.
  const fillerUnit = FILLER_UNIT;

  for (let state = 0; state < unitByState.length; state++) {
    const unit = unitByState[state] ?? 0;
    const isFiller = unit === fillerUnit;
    const scoreIfStaying = pathScores[state] ?? 0;
    let bestScore = scoreIfStaying;
    backPointers[state] = state;

    if (scoreIfAdvancing > bestScore) {
      bestScore = scoreIfAdvancing;
      backPointers[state] = state - 1;
    }
    if (isFiller && scoreIfSkipping > bestScore) {
      bestScore = scoreIfSkipping;
      backPointers[state] = skipOrigin;
    }
    if (isFiller && scoreIfStaying - skipPenalty > scoreIfSkipping) {
      scoreIfSkipping = scoreIfStaying - skipPenalty;
      skipOrigin = state;
    }
    pathScores[state] = bestScore + (scoreByUnit[unit] ?? 0);
    scoreIfAdvancing = scoreIfStaying + advanceScore;
  }
  return backPointers;
}
