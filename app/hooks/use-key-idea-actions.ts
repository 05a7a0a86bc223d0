import { useNavigation } from '@react-navigation/native';

import type { KeyIdeaActions } from '@/components/guide/KeyIdeas';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { getTextFormat } from '@/domain/catalog/sections';
import type { Citation } from '@/domain/companion/companion';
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

export function useKeyIdeaActions(item: TitleOrCourse): KeyIdeaActions {
  const navigation = useNavigation<StackNavigation>();
  const openContent = useOpenContent();
  const tryThis = useTryThis();

  return {
    onOpenPassage: (citation) => openContent(item, convertToContentTarget(citation)),
    onTryThis: (citation) => tryThis(suggestFromIdea(item, citation)),
    onUnlock: () => navigation.navigate('Plans', { itemId: item.id, format: getTextFormat(item) }),
  };
}
