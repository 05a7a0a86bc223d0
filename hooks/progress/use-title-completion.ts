import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Title } from '@/domain/catalog/catalog';
import { findStartCfi } from '@/services/catalog/title-chapters';
import { getTitleCompletedAt } from '@/services/progress/completion';
import { findNewestTitleProgress } from '@/services/progress/progress-summary';

import { useClearCompletion } from './use-clear-completion';

interface TitleCompletion {
  /** Null unless the title is finished. */
  completedAt: number | null;
  markAsFinished(): void;
  /** Clears both formats, and offers Undo. */
  markAsUnfinished(): void;
}

/** Neither action moves the position. */
export function useTitleCompletion(title: Title): TitleCompletion {
  const { records } = useServices();
  const clearCompletion = useClearCompletion();
  const completedAt = useStore(records.store, (state) => getTitleCompletedAt(title.id, state.progress));

  function markAsFinished(): void {
    const startCfi = findStartCfi(title);
    const start = startCfi
      ? ({ itemId: title.id, itemType: 'ebook', startPosition: startCfi } as const)
      : ({ itemId: title.id, itemType: 'audio' } as const);
    records.setCompleted(findNewestTitleProgress(title.id, records.store.getState().progress) ?? start, true);
  }

  function markAsUnfinished(): void {
    const formats = ['ebook', 'audio'] as const;
    clearCompletion(formats.flatMap((format) => records.getProgress(format, title.id) ?? []));
  }

  return { completedAt, markAsFinished, markAsUnfinished };
}
