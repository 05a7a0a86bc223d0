import { calculateLongestStreak, calculateStreak, sumSessionsByDate } from '@/services/progress/streaks';

import { buildSession } from '../../support/record-builders';

function buildDurations(durationSecByDate: Record<string, number>) {
  return new Map(Object.entries(durationSecByDate));
}

test('adds up the sessions of one date', () => {
  const sessions = [buildSession({ seconds: 120 }), buildSession({ seconds: 180 })];

  expect(sumSessionsByDate(sessions).get('2027-03-01')).toBe(300);
});

test.each([
  ['a date with exactly 300 seconds counts', { '2027-03-03': 300 }, 1],
  ['a date with 299 seconds does not count', { '2027-03-03': 299 }, 0],
  ['an unfinished current date keeps the streak', { '2027-03-01': 300, '2027-03-02': 300, '2027-03-03': 60 }, 2],
  ['a missed date resets the streak', { '2027-02-28': 300, '2027-03-01': 300 }, 0],
  ['a streak crosses the end of a month', { '2027-02-28': 300, '2027-03-01': 300, '2027-03-02': 300 }, 3],
])('%s', (_behaviour, durations, expectedDayCount) => {
  expect(calculateStreak(buildDurations(durations), '2027-03-03')).toBe(expectedDayCount);
});

test('the longest streak may lie before a gap', () => {
  const durations = buildDurations({ '2027-03-05': 300, '2027-03-02': 300, '2027-03-01': 300, '2027-03-03': 10 });

  expect(calculateLongestStreak(durations)).toBe(2);
});
