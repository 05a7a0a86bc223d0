import type { Title } from '@/domain/catalog/catalog';
import type { IdeaCitation } from '@/domain/guide/guide-endpoints';

import { useItemIdeas } from './use-item-ideas';

interface ChapterIdeas {
  /** The first key idea of the chapter that the caller may read. */
  findKeyIdea(chapterIndex: number): IdeaCitation | undefined;
  /** Set only when the ideas are missing because of it. */
  error: Error | null;
  refetch(): void;
}

/** Omits the ideas of a `contentVersion` other than that of `title`, such as a downloaded title's successor. */
export function useChapterIdeas(title: Title): ChapterIdeas {
  const { data, error, refetch } = useItemIdeas(title.id, title.guideHash !== null);
  return {
    findKeyIdea: (chapterIndex) =>
      data?.citations.find(
        ({ chapter, idea, contentVersion }) =>
          chapter === chapterIndex && idea.isKey && contentVersion === title.contentVersion,
      ),
    error: data ? null : error,
    refetch: () => void refetch(),
  };
}
