import { getFinishedTitleIds, isCourseCompleted } from '@/domain/learning-statistics';

import { useItemSummaries } from '../catalog/use-item-summaries';
import { useRecords } from '../records/use-records';

interface CompletionCounts {
  finishedTitleCount: number;
  completedCourseCount: number;
}

export function useCompletionCounts(): CompletionCounts {
  const progressRecords = useRecords('progress');
  const courseIds = [...new Set(progressRecords.flatMap((progress) => progress.courseId ?? []))];
  const { itemById } = useItemSummaries(courseIds);
  const courses = courseIds.flatMap((courseId) => itemById.get(courseId) ?? []);

  return {
    finishedTitleCount: getFinishedTitleIds(progressRecords).size,
    completedCourseCount: courses.filter((course) => isCourseCompleted(course, progressRecords)).length,
  };
}
