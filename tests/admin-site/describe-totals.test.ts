import { describeAnswers, describeNotFound, describeQuestions } from '@/admin-site/companion/describe-totals';
import type { Insights } from '@/domain/companion/insight-endpoints';

const NO_COUNTS = { questionCount: 0, notFoundCount: 0 };
const INSIGHTS: Insights = {
  current: { questionCount: 1200, notFoundCount: 120 },
  previous: { questionCount: 1000, notFoundCount: 130 },
  notFoundSituationCount: 7,
  uncoveredSituations: [],
};

test('gives the change of the questions in percent', () => {
  expect(describeQuestions(INSIGHTS)).toEqual({ value: '1,200', detail: 'up 20%' });
});

test('gives the change of the answered share in points', () => {
  expect(describeAnswers(INSIGHTS)).toEqual({ value: '90%', detail: 'up 3 points' });
});

test('gives the change of the not-found replies as a count', () => {
  expect(describeNotFound(INSIGHTS)).toEqual({ value: '120', detail: 'in 7 situations · down 10' });
});

test('gives no percentage of an empty previous period', () => {
  expect(describeQuestions({ ...INSIGHTS, previous: NO_COUNTS }).detail).toBe('none in the period before');
});

test('gives no share of an empty period', () => {
  expect(describeAnswers({ ...INSIGHTS, current: NO_COUNTS })).toEqual({ value: '–' });
});
