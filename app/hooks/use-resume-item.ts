import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';
import { calculateCourseProgress } from '@/services/course/course-progress';
import { summarizeProgress } from '@/services/progress/progress-summary';
import { canResumeSample } from '@/services/sample/can-resume-sample';

import { useItemActions } from './use-item-actions';
import { useOpenContent } from './use-open-content';
import { useOpenSample } from './use-open-sample';

/**
 * Opens an item in the format and at the position last used, as a sample if that position is in a locked item's sample.
 * A finished or unavailable item opens its own screen.
 */
export function useResumeItem(): (item: TitleOrCourse) => void {
  const { records } = useServices();
  const openContent = useOpenContent();
  const isItemAvailable = useIsItemAvailable();
  const { onOpenItem } = useItemActions();
  const openSample = useOpenSample();
  const listSampleFormats = useSampleFormats();

  return (item) => {
    const progressById = records.store.getState().progress;
    const summary = summarizeProgress(item, progressById);
    if (!summary?.isResumable || !isItemAvailable(item)) return onOpenItem(item);

    const lesson = item.kind === 'course' ? calculateCourseProgress(item, progressById).nextLesson : undefined;
    const format = summary.itemType === 'lesson' ? 'course' : summary.itemType;
    if (listSampleFormats(item).includes(format) && canResumeSample(item, progressById)) openSample(item, format);
    else if (lesson) openContent(item, { format: 'course', params: { lessonId: lesson.id } });
    else openContent(item, { format: format === 'audio' ? 'audio' : 'ebook' });
  };
}
