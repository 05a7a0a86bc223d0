import { createTitleSketch, estimateTermCount, hashTerm } from '@/functions/src/companion/indexing/term-sketch';

const { sketch } = createTitleSketch({
  chapters: [],
  sentences: [],
  guide: null,
  vocabulary: [],
  postings: [
    ['trust', [0, 1, 2]],
    ['anger', [1]],
  ],
});

test('hashes a term to the values that stored sketches were built with', () => {
  expect([...hashTerm('trust')]).toEqual([4153860850, 2330296599, 936163363]);
});

test('estimates the number of sentences that contain a term', () => {
  expect(estimateTermCount(sketch, hashTerm('trust'))).toBe(3);
});

test('estimates 0 for a term that the title lacks', () => {
  expect(estimateTermCount(sketch, hashTerm('budget'))).toBe(0);
});
