import { useNavigation } from '@react-navigation/native';

import type { KeyIdeaActions } from '@/components/guide/KeyIdeas';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { getTextFormat } from '@/domain/catalog/sections';
import type { Citation } from '@/domain/companion/companion';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';
import { suggestFromIdea } from '@/services/practice/suggestions';

import { type ContentTarget, useOpenContent } from './use-open-content';
import { useTryThis } from './use-try-this';
import type { StackNavigation } from '../navigation/routes';

function convertToContentTarget({ cfiRange, lessonId, startSec, contentVersion }: Citation): ContentTarget {
  if (cfiRange !== null) return { format: 'ebook', params: { markedCfiRange: cfiRange, contentVersion } };
  const params = { startSec: startSec ?? 0, isVisit: true };
  if (lessonId === undefined) return { format: 'audio', params: { ...params, contentVersion } };
  return { format: 'course', params: { ...params, lessonId } };
}

/** False for every passage of a section that the sample holds only in part. */
function isInSample({ sample }: TitleOrCourse, { chapter }: Citation): boolean {
  if (!sample) return false;
  return chapter >= sample.sectionIndex && chapter < (sample.nextSectionIndex ?? Infinity);
}

export function useKeyIdeaActions(item: TitleOrCourse): KeyIdeaActions {
  const navigation = useNavigation<StackNavigation>();
  const openContent = useOpenContent();
  const tryThis = useTryThis();
  const sampleFormats = useSampleFormats()(item);

  function openPassage(citation: Citation): void {
    const target = convertToContentTarget(citation);
    const { format, params } = target;
    if (!sampleFormats.includes(format)) openContent(item, target);
    else if (!isInSample(item, citation)) navigation.navigate('Plans', { ...params, itemId: item.id, format });
    else if (format === 'ebook') navigation.navigate('Reader', { ...params, titleId: item.id, isSample: true });
    else if (format === 'audio') navigation.navigate('Player', { ...params, titleId: item.id, isSample: true });
    else navigation.navigate('Lesson', { ...params, courseId: item.id, isSample: true });
  }

  return {
    onOpenPassage: openPassage,
    onTryThis: (citation) => tryThis(suggestFromIdea(item, citation)),
    onUnlock: () => navigation.navigate('Plans', { itemId: item.id, format: getTextFormat(item) }),
  };
}
