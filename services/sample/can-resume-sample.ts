import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { Progress } from '@/domain/sync/records';

import { createSampleEdition, hasProgressBeyondSample } from './edition';
import { calculateCourseProgress } from '../course/course-progress';
import { createAudiobookSource, getStoredPosition } from '../playback/playback-source';
import { findNewestTitleProgress } from '../progress/progress-summary';

/** Whether what follows the member's position in `item` is still in its sample. */
export function canResumeSample(item: TitleOrCourse, progressById: ReadonlyMap<string, Progress>): boolean {
  if (!item.sample || hasProgressBeyondSample(createSampleEdition(item), progressById)) return false;
  if (item.kind === 'course') {
    return calculateCourseProgress(item, progressById).nextLesson?.id === item.sample.course?.lessonId;
  }

  const progress = findNewestTitleProgress(item.id, progressById);
  if (progress?.itemType !== 'audio') return true;
  const source = createAudiobookSource(createSampleEdition(item));
  return getStoredPosition(source, progress) < source.durationSec;
}
