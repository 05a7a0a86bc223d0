import type { Citation } from '@/domain/companion/companion';

import type { StackNavigation, StackParamList } from './routes';

export type ContentTarget =
  | { format: 'ebook'; params?: Omit<StackParamList['Reader'], 'titleId'> }
  | { format: 'audio'; params?: Omit<StackParamList['Player'], 'titleId'> }
  | { format: 'course'; params: Omit<StackParamList['Lesson'], 'courseId'> };

type CitedPassage = Pick<Citation, 'cfiRange' | 'contentVersion'> & Partial<Pick<Citation, 'lessonId' | 'startSec'>>;

/** Opens the Reader, the Player or a lesson without checking the entitlement. `isSample` opens the item's sample. */
export function navigateToContent(
  navigation: StackNavigation,
  itemId: string,
  { format, params }: ContentTarget,
  options?: { isSample: boolean },
): void {
  if (format === 'ebook') navigation.navigate('Reader', { ...params, ...options, titleId: itemId });
  else if (format === 'audio') navigation.navigate('Player', { ...params, ...options, titleId: itemId });
  else navigation.navigate('Lesson', { ...params, ...options, courseId: itemId });
}

/** A visit to the passage: in the text if it has a `cfiRange`, and otherwise in the narration. */
export function convertCitationToTarget({ cfiRange, lessonId, startSec, contentVersion }: CitedPassage): ContentTarget {
  if (cfiRange !== null) return { format: 'ebook', params: { markedCfiRange: cfiRange, contentVersion } };
  const params = { startSec: startSec ?? 0, isVisit: true };
  if (lessonId === undefined) return { format: 'audio', params: { ...params, contentVersion } };
  return { format: 'course', params: { ...params, lessonId } };
}
