import { matchSentences } from '@/publishing/alignment/match-sentences';

/** States 0, 3 and 6 are fillers. */
const STATES_BY_SENTENCE = [
  { start: 1, end: 3 },
  { start: 4, end: 6 },
];

function createPath(states: number[], getScore = (_state: number) => 50) {
  return states.map((state, frameIndex) => ({ frameIndex, state, isFiller: state % 3 === 0, score: getScore(state) }));
}

test('returns the frames that the path spends in each sentence', async () => {
  expect(await matchSentences(createPath([0, 1, 2, 2, 3, 4, 5, 6]), STATES_BY_SENTENCE)).toEqual([
    { start: 1, end: 4 },
    { start: 5, end: 7 },
  ]);
});

test('rejects a sentence that the path skips', async () => {
  expect(await matchSentences(createPath([0, 3, 4, 5]), STATES_BY_SENTENCE)).toEqual([undefined, { start: 2, end: 4 }]);
});

test('rejects a sentence that scores well below the filler', async () => {
  const path = createPath([1, 2, 3, 4, 5], (state) => (state < 3 ? 50 : -10));

  expect(await matchSentences(path, STATES_BY_SENTENCE)).toEqual([{ start: 0, end: 2 }, undefined]);
});

test('rejects an isolated sentence with a low score', async () => {
  expect(
    await matchSentences(
      createPath([0, 3, 4, 5], () => 5),
      STATES_BY_SENTENCE,
    ),
  ).toEqual([undefined, undefined]);
});

test('ends a sentence where the path omits frames', async () => {
  const path = [...createPath([1, 1]), { frameIndex: 9000, state: 2, isFiller: false, score: 50 }];

  expect(await matchSentences(path, STATES_BY_SENTENCE)).toEqual([{ start: 0, end: 2 }, undefined]);
});

test('starts a sentence after a short phrase that matches long before the rest', async () => {
  const path = createPath([1, ...Array(200).fill(3), 4, 5]);

  expect(await matchSentences(path, [{ start: 1, end: 6 }])).toEqual([{ start: 201, end: 203 }]);
});
