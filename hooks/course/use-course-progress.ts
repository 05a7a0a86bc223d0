import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Course } from '@/domain/catalog/catalog';
import { calculateCourseProgress, type CourseProgress } from '@/services/course/course-progress';

export function useCourseProgress(course: Course): CourseProgress {
  const progressById = useStore(useServices().records.store, (state) => state.progress);
  return calculateCourseProgress(course, progressById);
}
