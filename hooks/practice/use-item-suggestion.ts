import type { CatalogItem, Lesson } from '@/domain/catalog/catalog';
import { selectSuggestion, type Suggestion, suggestFromItem } from '@/services/practice/suggestions';

import { useItemIdeas } from '../guide/use-item-ideas';
import { useRecords } from '../sync/use-records';

interface ItemSuggestion {
  isLoading: boolean;
  getSuggestion(): Suggestion;
}

/** For the end of a title, or of `lesson`. Without a guide, or when its request fails, the action is empty. */
export function useItemSuggestion(item: CatalogItem, lesson?: Lesson): ItemSuggestion {
  const { data, isLoading, error } = useItemIdeas(item.id);
  const commitments = useRecords('commitment');
  const citations = data?.citations.filter(({ lessonId }) => lessonId === lesson?.id) ?? [];

  return {
    isLoading: isLoading && error === null,
    getSuggestion: () => selectSuggestion(item, citations, commitments) ?? suggestFromItem(item, lesson),
  };
}
