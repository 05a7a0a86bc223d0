import { type FrameScores, SILENCE_SCORES } from './frame-scores';
import { divideRangeEqually, type IndexRange } from './index-range';
import { getOtherHalf } from './phone-units';
import { findMaximum, scoreEndStates } from './viterbi';

/** Below this, the coarse search costs more than it saves. */
const MAX_EXACT_STATE_COUNT = 60_000;
const BLOCK_STATE_COUNT = 500;
const CANDIDATE_BLOCK_COUNT = 40;

function isEvenIndex(_value: unknown, index: number): boolean {
  return index % 2 === 0;
}

/** With one state for each phone, a unit scores as the better of its phone's halves. */
function mergePhoneHalves({ scoreByUnit, advanceScore }: FrameScores): FrameScores {
  return {
    scoreByUnit: scoreByUnit.map((score, unit) => Math.max(score, scoreByUnit[getOtherHalf(unit)] ?? score)),
    advanceScore,
  };
}

/** Ranks blocks of states with every second speech frame and every second state, in about a fifth of the time. */
function findCandidateBlocks(frames: readonly FrameScores[], unitByState: Uint8Array): IndexRange[] {
  const coarseFrames = frames
    .filter((frame) => frame !== SILENCE_SCORES)
    .filter(isEvenIndex)
    .map(mergePhoneHalves);
  const coarseScores = scoreEndStates(coarseFrames, unitByState.filter(isEvenIndex));
  return divideRangeEqually({ start: 0, end: unitByState.length }, Math.ceil(unitByState.length / BLOCK_STATE_COUNT))
    .map(({ start, end }) => ({ start, end, score: findMaximum(coarseScores.subarray(start / 2, end / 2)) }))
    .sort((left, right) => right.score - left.score)
    .slice(0, CANDIDATE_BLOCK_COUNT);
}

/** Like `scoreEndStates`, but in a long text the states that a coarse search rules out score `-Infinity`. */
export function scoreLikelyEndStates(frames: readonly FrameScores[], unitByState: Uint8Array): Float64Array {
  if (unitByState.length <= MAX_EXACT_STATE_COUNT) return scoreEndStates(frames, unitByState);

  const endScores = new Float64Array(unitByState.length).fill(-Infinity);
  for (const { start, end } of findCandidateBlocks(frames, unitByState)) {
    // A path advances by at most one state a frame.
    const firstState = Math.max(start - frames.length, 0);
    endScores.set(scoreEndStates(frames, unitByState.subarray(firstState, end)).subarray(start - firstState), start);
  }
  return endScores;
}
