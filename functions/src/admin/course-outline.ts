import type { CourseInput } from '@/domain/admin/admin-inputs';
import type { Course, Lesson } from '@/domain/catalog/catalog';

import { assignLessonIds } from './lesson-ids';

/** Builds a version's modules and lessons, and dates each lesson that it adds to or removes from `storedCourse`. */
export function buildCourseOutline(
  courseId: string,
  input: Pick<CourseInput, 'modules' | 'removedLessons'>,
  storedCourse: Pick<Course, 'lessons' | 'removedLessons'> | null,
  nowMs: number,
): Pick<Course, 'modules' | 'lessons' | 'removedLessons'> {
  const { lessons: storedLessons = [], removedLessons: retiredLessons = [] } = storedCourse ?? {};
  const idPrefix = `${courseId}_`;
  const unplacedLessons = assignLessonIds({
    lessons: input.modules.flatMap((moduleInput) => moduleInput.lessons),
    publishedLessons: storedLessons.map((lesson) => ({ ...lesson, id: lesson.id.slice(idPrefix.length) })),
    removedIds: input.removedLessons,
    retiredIds: retiredLessons.map(({ id }) => id.slice(idPrefix.length)),
  });

  const modules: Course['modules'] = [];
  const lessons: Lesson[] = [];
  for (const [order, { name, lessons: lessonInputs }] of input.modules.entries()) {
    const moduleId = `${idPrefix}module_${order + 1}`;
    const moduleLessons = unplacedLessons.splice(0, lessonInputs.length).map((lesson) => {
      const id = idPrefix + lesson.id;
      const addedAt = storedCourse ? (storedLessons.find((stored) => stored.id === id)?.addedAt ?? nowMs) : 0;
      return { ...lesson, id, moduleId, addedAt };
    });
    lessons.push(...moduleLessons);
    modules.push({ id: moduleId, courseId, order, name, lessonIds: moduleLessons.map(({ id }) => id) });
  }

  const newlyRemovedLessons = storedLessons
    .filter((stored) => !lessons.some(({ id }) => id === stored.id))
    .map(({ id, addedAt }) => ({ id, addedAt, removedAt: nowMs }));
  return { modules, lessons, removedLessons: [...retiredLessons, ...newlyRemovedLessons] };
}
