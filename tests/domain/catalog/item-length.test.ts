import { formatItemLength } from '@/domain/catalog/item-length';

import { buildCourse, buildTitle } from '../../support/catalog-builders';

test.each([
  [540, '9 min read'],
  [4500, '1 h 15 min read'],
  [94_800, '26 h read'],
])('formats readingSec %d as "%s"', (readingSec, expected) => {
  expect(formatItemLength(buildTitle({ readingSec }))).toBe(expected);
});

test('gives the listening time of a title without an ebook', () => {
  expect(formatItemLength(buildTitle({ readingSec: 0, durationSec: 600 }))).toBe('10 min listen');
});

test('counts the lessons of a course', () => {
  expect(formatItemLength(buildCourse())).toBe('4 lessons');
});

test('is empty for an ebook whose stored entry has no readingSec', () => {
  expect(formatItemLength(buildTitle({ readingSec: 0, durationSec: 0 }))).toBe('');
});
