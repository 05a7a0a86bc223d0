import fc from 'fast-check';

import { reviewSchema, type ReviewSchedule } from '@/domain/review/review';
import { calculateNextSchedule, formatInterval } from '@/services/review/schedule';
import { buildSchedule } from '@/tests/support/record-builders';

test('a new card returns the next day after Again', () => {
  expect(calculateNextSchedule(null, 'again', '2027-03-01').dueDate).toBe('2027-03-02');
});

test('a new card returns in three days after Got it', () => {
  expect(calculateNextSchedule(null, 'good', '2027-03-01').dueDate).toBe('2027-03-04');
});

test('a second Got it lengthens the interval to two weeks', () => {
  expect(calculateNextSchedule(buildSchedule(), 'good', '2027-03-01').dueDate).toBe('2027-03-15');
});

test('any series of answers gives valid schedules with a later due date', () => {
  const answersArbitrary = fc.array(fc.constantFrom('again' as const, 'good' as const), { maxLength: 60, size: 'max' });
  const property = fc.property(answersArbitrary, (answers) => {
    let schedule: ReviewSchedule | null = null;
    for (const answer of answers) {
      schedule = reviewSchema.shape.schedule
        .unwrap()
        .parse(calculateNextSchedule(schedule, answer, schedule?.dueDate ?? '2027-03-01'));
      expect(schedule.dueDate > schedule.reviewedDate).toBe(true);
    }
  });

  fc.assert(property, { seed: 1, examples: [[Array(60).fill('good')], [Array(60).fill('again')]] });
});

test.each([
  ['2027-03-02', 'tomorrow'],
  ['2027-03-14', 'in 13 days'],
  ['2027-03-15', 'in 2 weeks'],
  ['2027-08-01', 'in 5 months'],
])('on 1 March, %s is "%s"', (date, expectedText) => {
  expect(formatInterval('2027-03-01', date)).toBe(expectedText);
});
