import type { Course } from '@/domain/catalog/catalog';
import { getCourseCompletedAt, getFinishedTitleIds } from '@/services/progress/completion';

import { buildCourse } from '../../support/catalog-builders';
import { buildProgress } from '../../support/record-builders';

test('a title finished in both formats counts once', () => {
  const records = [
    buildProgress({ itemType: 'ebook', completed: true }),
    buildProgress({ itemType: 'audio', completed: true }),
  ];

  expect(getFinishedTitleIds(records).size).toBe(1);
});

test('a completed lesson is not a finished title', () => {
  const lesson = buildProgress({ itemType: 'lesson', courseId: 'course', completed: true });

  expect(getFinishedTitleIds([lesson]).size).toBe(0);
});

describe('a course', () => {
  const COURSE = buildCourse();
  const REMOVED_LESSON = { id: 'test-course-lesson-5', addedAt: 0, removedAt: 2000 };

  /** Every lesson in `lessonNumbers` is completed at 1000. */
  function getCompletedAt(course: Course, lessonNumbers: number[]) {
    const records = lessonNumbers.map((number) =>
      buildProgress({ itemType: 'lesson', itemId: `test-course-lesson-${number}`, completed: true }),
    );
    return getCourseCompletedAt(course, new Map(records.map((record) => [record.id, record])));
  }

  function addLastLessonAt(addedAt: number) {
    return buildCourse({
      lessons: COURSE.lessons.map((lesson, index) => (index === 3 ? { ...lesson, addedAt } : lesson)),
    });
  }

  test('is complete when its lessons are', () => {
    expect(getCompletedAt(COURSE, [1, 2, 3, 4])).toBe(1000);
  });

  test('does not count a removed lesson in place of a current one', () => {
    expect(getCompletedAt(COURSE, [1, 2, 3, 5])).toBeNull();
  });

  test('becomes complete when its last incomplete lesson is removed', () => {
    expect(getCompletedAt(buildCourse({ removedLessons: [REMOVED_LESSON] }), [1, 2, 3, 4])).toBe(2000);
  });

  test('stays complete when a lesson is added later', () => {
    expect(getCompletedAt(addLastLessonAt(2000), [1, 2, 3])).toBe(1000);
  });

  test('needs a lesson that was added before the others were completed', () => {
    expect(getCompletedAt(addLastLessonAt(500), [1, 2, 3])).toBeNull();
  });

  test('stays incomplete when its last incomplete lesson is replaced', () => {
    expect(getCompletedAt({ ...addLastLessonAt(2000), removedLessons: [REMOVED_LESSON] }, [1, 2, 3])).toBeNull();
  });
});
