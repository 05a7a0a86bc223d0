import { selectReliableMatches } from '@/publishing/alignment/select-matches';

function selectStates(states: number[], scoreMargins: number[] = []) {
  const matches = states.map((state, index) => ({
    anchor: { frameIndex: index, state },
    scoreMargin: scoreMargins[index] ?? 200,
    frames: { start: index, end: index + 1 },
    unitByFrame: new Uint8Array(1),
  }));
  return selectReliableMatches(matches).map(({ anchor }) => anchor.state);
}

test('drops a match that jumps ahead, such as an endnote read at its reference', () => {
  expect(selectStates([10, 20, 900, 30, 40])).toEqual([10, 20, 30, 40]);
});

test('drops a match that jumps back, such as a repeated title', () => {
  expect(selectStates([10, 20, 30, 5, 40])).toEqual([10, 20, 30, 40]);
});

test('drops a match whose margin is far below the median', () => {
  expect(selectStates([10, 20, 30], [60, 300, 320])).toEqual([20, 30]);
});
