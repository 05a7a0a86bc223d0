import { getCompletedAt, getFinishedTitleIds } from '@/services/progress/learning-statistics';

import { useItemSummaries } from '../catalog/use-item-summaries';
import { useRecords } from '../sync/use-records';

interface FinishedIds {
  titleIds: string[];
  courseIds: string[];
}

export function useFinishedIds(): FinishedIds {
  const progressRecords = useRecords('progress');
  const startedCourseIds = [...new Set(progressRecords.flatMap((progress) => progress.courseId ?? []))];
  const { itemById } = useItemSummaries(startedCourseIds);
  const startedCourses = startedCourseIds.flatMap((courseId) => itemById.get(courseId) ?? []);

  return {
    titleIds: [...getFinishedTitleIds(progressRecords)],
    courseIds: startedCourses
      .filter((course) => getCompletedAt(course, progressRecords) !== null)
      .map((course) => course.id),
  };
}
