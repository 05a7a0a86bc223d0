import { formatDay, formatFollowUpQuestion } from '@/services/practice/practice-wording';

test.each([
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-16', 'Tuesday'],
  ['2027-03-17', 'Mar 17'],
  ['2027-03-03', 'Mar 3'],
  ['2026-12-19', 'Dec 19, 2026'],
])('on 2027-03-10, %s is "%s"', (date, expectedText) => {
  expect(formatDay(date, '2027-03-10')).toBe(expectedText);
});

test('a follow-up question with the longest note fits the companion’s limit', () => {
  expect(formatFollowUpQuestion({ action: 'Wait.', note: 'x'.repeat(5000) })).toHaveLength(1000);
});
