import { getSearchRadius, restrictToAnchors } from '@/publishing/alignment/search-range';

const ALL_STATES = { start: 0, end: 1_000_000 };
const ANCHORS = [
  { frameIndex: 1000, state: 50_000 },
  { frameIndex: 9000, state: 60_000 },
];

test('widens the search only when the miss count is a power of two from 4 up', () => {
  expect([0, 2, 4, 5, 8, 9].map(getSearchRadius)).toEqual([1200, 1200, 9600, 1200, 76_800, 1200]);
});

test.each([
  ['before the first anchor', 0, { start: 0, end: 51_200 }],
  ['between two anchors', 5000, { start: 48_800, end: 61_200 }],
  ['after the last anchor', 9500, { start: 58_800, end: 1_000_000 }],
])('restricts the search for a window %s', (_position, frameIndex, expectedStates) => {
  expect(restrictToAnchors(ALL_STATES, { start: frameIndex, end: frameIndex + 500 }, ANCHORS)).toEqual(expectedStates);
});
