import { describeGrowthEdge, describeStrength } from '@/components/pathway/result-wording';
import { buildAssessmentResult } from '@/services/pathway/assessment-result';

import { buildAssessment, buildPathway } from '../../support/pathway-builders';

function buildResult(ratings: number[], ...previousRatings: number[][]) {
  const pathway = buildPathway({ assessment: buildAssessment(ratings, 9000) });
  const previousPathways = previousRatings.map((values, index) =>
    buildPathway({ assessment: buildAssessment(values, 1000 + index) }),
  );
  return buildAssessmentResult(pathway, [pathway, ...previousPathways])!;
}

describe('the change', () => {
  test('is measured from the latest earlier assessment', () => {
    const { ratings } = buildResult([3, 3, 3, 3, 3, 3], [1, 1, 1, 1, 1, 1], [1, 2, 3, 4, 5, 3]);

    expect(ratings.map(({ change }) => change)).toEqual([2, 1, 0, -1, -2, 0]);
  });

  test('skips a season without an assessment', () => {
    const first = buildPathway({ assessment: buildAssessment([1, 1, 1, 1, 1, 1], 1000) });
    const third = buildPathway({ assessment: buildAssessment([2, 1, 1, 1, 1, 1], 3000), createdAt: 3000 });

    const result = buildAssessmentResult(third, [first, buildPathway({ createdAt: 2000 }), third]);

    expect(result?.ratings[0]).toMatchObject({ change: 1 });
  });

  test('of a past season ignores later assessments', () => {
    const first = buildPathway({ assessment: buildAssessment([1, 1, 1, 1, 1, 1], 1000) });
    const second = buildPathway({ assessment: buildAssessment([5, 5, 5, 5, 5, 5], 2000) });

    expect(buildAssessmentResult(first, [first, second])).toMatchObject({ hasPreviousAssessment: false });
  });
});

test('a learning path without an assessment has no result', () => {
  expect(buildAssessmentResult(buildPathway(), [])).toBeNull();
});

test('omits a habit whose stored answer is out of range', () => {
  expect(buildResult([9, 3, 3, 3, 3, 3]).ratings).toHaveLength(5);
});

describe('the strength', () => {
  test('is the highest habit, in the words of its answer', () => {
    expect(describeStrength(buildResult([2, 5, 4, 3, 3, 3]))).toEqual({
      label: 'Your strength',
      title: 'Focus',
      message: 'Your most important task almost always gets its unbroken hour.',
    });
  });

  test('of two equal habits is the one that rose more, and names the other', () => {
    expect(describeStrength(buildResult([2, 4, 4, 3, 3, 3], [2, 4, 2, 3, 3, 3]))).toMatchObject({
      title: 'Decisions',
      message: 'You often make the call before people chase you. Level with Focus.',
    });
  });

  test('of two equal habits is not the one that the member chose to improve', () => {
    expect(describeStrength(buildResult([4, 4, 3, 3, 3, 3])).title).toBe('Focus');
  });

  test('is only something to build on when the highest habit is "sometimes"', () => {
    expect(describeStrength(buildResult([2, 3, 2, 2, 2, 2]))).toMatchObject({ label: 'To build on', title: 'Focus' });
  });

  test.each([
    [[1, 2, 1, 1, 1, 1], 'You rated no habit above “rarely”. One season can start to change that.'],
    [[1, 1, 1, 1, 1, 1], 'You rated no habit above “almost never”. One season can start to change that.'],
  ])('names no habit for the ratings %j', (ratings, message) => {
    expect(describeStrength(buildResult(ratings))).toMatchObject({ title: 'Still ahead', message });
  });

  test('singles out no habit when all are "sometimes"', () => {
    expect(describeStrength(buildResult([3, 3, 3, 3, 3, 3]))).toEqual({
      label: 'To build on',
      title: 'All six',
      message: 'You rated every habit “sometimes”, so none stands out yet.',
    });
  });

  test('is every habit when all have the highest rating', () => {
    expect(describeStrength(buildResult([5, 5, 5, 5, 5, 5])).title).toBe('All six');
  });
});

describe('the growth edge', () => {
  test('is the lowest habit, in the words of its answer', () => {
    expect(describeGrowthEdge(buildResult([4, 4, 4, 2, 3, 3]))).toMatchObject({
      title: 'Delegation',
      message: 'Work that you hand over rarely stays handed over.',
    });
  });

  test('of several equal habits is the season’s goal, and counts the others', () => {
    expect(describeGrowthEdge(buildResult([2, 2, 2, 4, 4, 4], [2, 5, 2, 4, 4, 4])).message).toBe(
      'When work falls short, you rarely say so within a week. Level with 2 other habits.',
    );
  });

  test.each([1, 3, 5])('is the skill that the member chose when every rating is %i', (rating) => {
    const assessment = buildAssessment(Array(6).fill(rating), 1000, { 'main-goal': 3 });

    expect(describeGrowthEdge(buildAssessmentResult(buildPathway({ assessment }), [])!)).toMatchObject({
      title: 'Delegation',
      message: 'No habit trails the others, so start with the skill you chose.',
    });
  });
});
