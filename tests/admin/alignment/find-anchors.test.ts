import { getSearchRadius } from '@/admin/alignment/find-anchors';

test('widens the search only when the miss count is a power of two from 4 up', () => {
  expect([0, 2, 4, 5, 8, 9].map(getSearchRadius)).toEqual([1200, 1200, 9600, 1200, 76_800, 1200]);
});
