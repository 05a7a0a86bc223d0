import { FILLER_UNIT } from '@/publishing/alignment/phone-units';
import { findBestPath, scoreEndStates } from '@/publishing/alignment/viterbi';

/** Each frame scores 1 for its own unit and -5 for the others. */
function createFrames(spokenUnits: number[]) {
  return spokenUnits.map((unit) => ({
    scoreByUnit: new Float64Array(FILLER_UNIT + 1).fill(-5).with(unit, 1),
    advanceScore: 0,
  }));
}

function findStates(spokenUnits: number[], textUnits: number[], { isStartFixed = true } = {}) {
  const path = findBestPath(createFrames(spokenUnits), Uint8Array.from(textUnits), { isStartFixed, skipPenalty: 2 });
  return path.map((step) => step.state);
}

test('the state in which the spoken units end has the highest score', () => {
  expect([...scoreEndStates(createFrames([2, 3]), Uint8Array.of(1, 2, 3, 4))]).toEqual([-10, -4, 2, -10]);
});

test('a path stays in a state while its unit is spoken', () => {
  expect(findStates([1, 2, 2, 2, 3], [1, 2, 3])).toEqual([0, 1, 1, 1, 2]);
});

test('a path with a free start begins where the spoken units do', () => {
  expect(findStates([3, 4], [1, 2, 3, 4], { isStartFixed: false })).toEqual([2, 3]);
});

test('a path jumps between fillers over a sentence that is not spoken', () => {
  expect(findStates([1, FILLER_UNIT, FILLER_UNIT, 4], [1, FILLER_UNIT, 2, 3, FILLER_UNIT, 4])).toEqual([0, 1, 4, 5]);
});

test('a path with too few frames ends in the furthest reachable state', () => {
  expect(findStates([2, 3], [1, 2, 3, 4, 5])).toEqual([1, 2]);
});
