import type { Course } from '@/domain/catalog/catalog';
import { buildProgressId, type ItemType, type Progress } from '@/domain/sync/records';

export type ProgressById = ReadonlyMap<string, Progress>;

function getCompletedAt(itemType: ItemType, itemId: string, progressById: ProgressById): number | null {
  return progressById.get(buildProgressId(itemType, itemId))?.completedAt ?? null;
}

function getEarliestTime(times: readonly number[]): number | null {
  return times.length > 0 ? Math.min(...times) : null;
}

/** Returns when the title was first finished in either format, or null. */
export function getTitleCompletedAt(titleId: string, progressById: ProgressById): number | null {
  const formats = ['ebook', 'audio'] as const;
  return getEarliestTime(formats.flatMap((format) => getCompletedAt(format, titleId, progressById) ?? []));
}

/**
 * Returns the first time at which every lesson that the course then had was complete, or null. So removing the last
 * incomplete lesson completes a course, and adding a lesson later does not undo that.
 */
export function getCourseCompletedAt(course: Course, progressById: ProgressById): number | null {
  const lessons = [
    ...course.lessons.map((lesson) => ({ ...lesson, removedAt: Infinity })),
    ...course.removedLessons,
  ].map((lesson) => ({ ...lesson, completedAt: getCompletedAt('lesson', lesson.id, progressById) ?? Infinity }));

  function isCompleteAt(time: number): boolean {
    const publishedLessons = lessons.filter(({ addedAt, removedAt }) => addedAt <= time && time < removedAt);
    return publishedLessons.length > 0 && publishedLessons.every(({ completedAt }) => completedAt <= time);
  }

  const changeTimes = lessons.flatMap(({ completedAt, removedAt }) => [completedAt, removedAt]);
  return getEarliestTime(changeTimes.filter(Number.isFinite).filter(isCompleteAt));
}

/** A title counts once, whichever of its formats were finished. */
export function getFinishedTitleIds(progressRecords: Iterable<Progress>): Set<string> {
  const finishedRecords = [...progressRecords].filter(({ completed, courseId }) => completed && courseId === null);
  return new Set(finishedRecords.map(({ itemId }) => itemId));
}

/** Lists the courses with a completed lesson. Only these can be complete, so only their lessons need to be known. */
export function listCompletionCandidateIds(progressById: ProgressById): string[] {
  return [...new Set([...progressById.values()].flatMap(({ completed, courseId }) => (completed && courseId) || []))];
}

/** Returns the completion time of each finished title, and of each complete course among `courses`. */
export function getCompletionTimes(courses: readonly Course[], progressById: ProgressById): Record<string, number> {
  const entries = [
    ...[...getFinishedTitleIds(progressById.values())].map((id) => [id, getTitleCompletedAt(id, progressById)]),
    ...courses.map((course) => [course.id, getCourseCompletedAt(course, progressById)]),
  ];
  return Object.fromEntries(entries.filter(([, completedAt]) => completedAt !== null));
}
