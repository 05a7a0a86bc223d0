import type { Progress } from '@/domain/sync/records';
import { selectContinueLearningIds } from '@/services/progress/continue-learning';
import { summarizeProgress } from '@/services/progress/progress-summary';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildProgress } from '../../support/record-builders';

function indexById(...records: Progress[]) {
  return new Map(records.map((record) => [record.id, record]));
}

function buildLessonProgress(lessonNumber: number, completed: boolean) {
  return buildProgress({
    itemType: 'lesson',
    itemId: `test-course-lesson-${lessonNumber}`,
    courseId: 'test-course',
    completed,
    updatedAt: lessonNumber,
  });
}

describe('a title', () => {
  test('has no summary before it is started', () => {
    expect(summarizeProgress(buildTitle(), indexById())).toBeNull();
  });

  test('follows the format used last', () => {
    const records = indexById(
      buildProgress({ itemType: 'ebook', percent: 90 }),
      buildProgress({ position: '70', updatedAt: 2000 }),
    );

    expect(summarizeProgress(buildTitle(), records)).toMatchObject({
      itemType: 'audio',
      sectionName: 'Chapter 2',
      statusText: '2 min left',
    });
  });

  test('gives the time left at the chosen playback rate', () => {
    expect(summarizeProgress(buildTitle(), indexById(buildProgress({ position: '60' })), 2)?.statusText).toBe(
      '1 min left',
    );
  });

  test('shows as finished at its end', () => {
    expect(
      summarizeProgress(buildTitle(), indexById(buildProgress({ percent: 100, completed: true })))?.statusText,
    ).toBe('Finished');
  });

  test('shows the new position while it is reread', () => {
    const records = indexById(buildProgress({ itemType: 'ebook', percent: 70, completed: true }));

    expect(summarizeProgress(buildTitle(), records)?.sectionName).toBe('Chapter 3');
  });
});

describe('a course', () => {
  test.each([
    ['stays on an incomplete lesson', [buildLessonProgress(3, false)], 'Lesson 3 of 4'],
    ['moves past a completed lesson', [buildLessonProgress(2, true)], 'Lesson 3 of 4'],
    ['returns to a skipped lesson after the last one', [buildLessonProgress(4, true)], 'Lesson 1 of 4'],
    ['is finished with every lesson', [1, 2, 3, 4].map((number) => buildLessonProgress(number, true)), 'Finished'],
  ])('%s', (_behaviour, records, expectedText) => {
    expect(summarizeProgress(buildCourse(), indexById(...records))?.statusText).toBe(expectedText);
  });
});

describe('Continue Learning', () => {
  test('lists a title or course once', () => {
    const records = [
      buildProgress({ itemType: 'ebook' }),
      buildProgress(),
      buildLessonProgress(1, true),
      buildLessonProgress(2, false),
    ];

    expect(selectContinueLearningIds(records)).toEqual(['test-title', 'test-course']);
  });

  test('keeps the five newest items', () => {
    const records = [1, 2, 3, 4, 5, 6].map((number) => buildProgress({ itemId: String(number), updatedAt: number }));

    expect(selectContinueLearningIds(records)).toEqual(['6', '5', '4', '3', '2']);
  });
});
