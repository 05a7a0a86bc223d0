import { formatHours, getWeekTotals } from '@/services/progress/learning-statistics';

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
