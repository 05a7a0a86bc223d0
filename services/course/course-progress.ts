import type { Course, Lesson } from '@/domain/catalog/catalog';
import { buildProgressId, type Progress } from '@/domain/sync/records';

import { getCourseCompletedAt } from '../progress/completion';

export interface CourseProgress {
  completedLessonIds: ReadonlySet<string>;
  percent: number;
  isStarted: boolean;
  /** Null until the course is complete. A complete course has a `nextLesson` when lessons were added since. */
  completedAt: number | null;
  /** The lesson that "Continue" opens; undefined once every lesson is complete. */
  nextLesson: Lesson | undefined;
}

/** Continues at the most recently used lesson, or at the first incomplete one after it, wrapping to the start. */
export function calculateCourseProgress(course: Course, progressById: ReadonlyMap<string, Progress>): CourseProgress {
  const { lessons } = course;
  const records = lessons.flatMap((lesson) => progressById.get(buildProgressId('lesson', lesson.id)) ?? []);
  const completedLessonIds = new Set(records.filter((record) => record.completed).map((record) => record.itemId));

  const [newestRecord] = records.sort((left, right) => right.updatedAt - left.updatedAt);
  const newestIndex = newestRecord ? lessons.findIndex((lesson) => lesson.id === newestRecord.itemId) : 0;
  const nextLesson = [...lessons.slice(newestIndex), ...lessons].find((lesson) => !completedLessonIds.has(lesson.id));

  return {
    completedLessonIds,
    percent: (completedLessonIds.size / lessons.length) * 100,
    isStarted: records.length > 0,
    completedAt: getCourseCompletedAt(course, progressById),
    nextLesson,
  };
}
