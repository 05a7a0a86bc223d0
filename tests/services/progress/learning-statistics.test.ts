import {
  formatHours,
  getFinishedTitleIds,
  getWeekTotals,
  getCompletedAt,
} from '@/services/progress/learning-statistics';

import { buildProgress } from '../../support/record-builders';

test.each(['2027-03-01', '2027-03-07'])('the week of %s starts on Monday 2027-03-01', (date) => {
  expect(getWeekTotals(new Map(), date)[0]).toEqual({ date: '2027-03-01', weekdayName: 'Monday', durationSec: 0 });
});

test.each([
  [[179], '0.0'],
  [[180], '0.1'],
  [[3600, 540], '1.2'],
])('%j seconds are %s hours', (durationsSec, expectedHours) => {
  expect(formatHours(durationsSec)).toBe(expectedHours);
});

test('a title finished in both formats counts once', () => {
  const records = [
    buildProgress({ itemType: 'ebook', completed: true }),
    buildProgress({ itemType: 'audio', completed: true }),
  ];

  expect(getFinishedTitleIds(records).size).toBe(1);
});

test('a completed lesson is not a finished title', () => {
  expect(getFinishedTitleIds([buildProgress({ itemType: 'lesson', courseId: 'course', completed: true })]).size).toBe(
    0,
  );
});

test.each([
  [1, 1000],
  [2, null],
])('with one completed lesson, a course of %i lessons has the completion time %s', (lessonCount, expected) => {
  const records = [buildProgress({ itemType: 'lesson', courseId: 'course', completed: true })];

  expect(getCompletedAt({ id: 'course', kind: 'course', lessonCount }, records)).toBe(expected);
});
