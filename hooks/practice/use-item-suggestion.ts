import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Section } from '@/domain/catalog/sections';
import { selectSuggestion, type Suggestion, suggestFromItem } from '@/services/practice/suggestions';

import { useItemIdeas } from '../guide/use-item-ideas';
import { useRecords } from '../sync/use-records';

interface ItemSuggestion {
  isLoading: boolean;
  getSuggestion(): Suggestion;
}

/** For the end of a title, or of `section`. Without a guide, or when its request fails, the action is empty. */
export function useItemSuggestion(item: CatalogItem, section?: Section): ItemSuggestion {
  const { data, isLoading, error } = useItemIdeas(item.id);
  const commitments = useRecords('commitment');
  const lesson = section?.target.kind === 'lesson' ? { id: section.target.lessonId, name: section.name } : undefined;
  const citations = (data?.citations ?? []).filter(({ chapter, lessonId }) =>
    lesson ? lessonId === lesson.id : !section || chapter === section.index,
  );

  return {
    isLoading: isLoading && error === null,
    getSuggestion: () => selectSuggestion(item, citations, commitments) ?? suggestFromItem(item, lesson),
  };
}
