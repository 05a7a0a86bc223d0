import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { calculateCourseProgress } from '@/services/course/course-progress';
import { summarizeProgress } from '@/services/progress/progress-summary';

import { useItemActions } from './use-item-actions';
import { useOpenContent } from './use-open-content';

/** Opens an item in the format and at the position last used. A finished or unavailable item opens its own screen. */
export function useResumeItem(): (item: TitleOrCourse) => void {
  const { records } = useServices();
  const openContent = useOpenContent();
  const isItemAvailable = useIsItemAvailable();
  const { onOpenItem } = useItemActions();

  return (item) => {
    const progressById = records.store.getState().progress;
    const summary = summarizeProgress(item, progressById);
    const lesson = item.kind === 'course' ? calculateCourseProgress(item, progressById).nextLesson : undefined;

    if (!summary?.isResumable || !isItemAvailable(item)) onOpenItem(item);
    else if (lesson) openContent(item, { format: 'course', params: { lessonId: lesson.id } });
    else openContent(item, { format: summary.itemType === 'audio' ? 'audio' : 'ebook' });
  };
}
