import { useServices } from '@/contexts/ServicesContext';
import type { Title } from '@/domain/catalog/catalog';
import { buildProgressId } from '@/domain/sync/records';
import { findNewestTitleProgress } from '@/services/progress/progress-summary';

import { useRecord } from '../sync/use-records';

interface TitleCompletion {
  isFinished: boolean;
  markAsFinished(): void;
}

export function useTitleCompletion(title: Title): TitleCompletion {
  const { records } = useServices();
  const reading = useRecord('progress', buildProgressId('ebook', title.id));
  const listening = useRecord('progress', buildProgressId('audio', title.id));

  /** Keeps the position, so a title that was marked by mistake still opens where it was left. */
  function markAsFinished(): void {
    const startCfi = title.ebook?.chapters.find((chapter) => chapter.isMainText)?.cfi;
    const start = startCfi
      ? ({ itemType: 'ebook', position: startCfi } as const)
      : ({ itemType: 'audio', position: '0' } as const);
    const { itemType, position } = findNewestTitleProgress(title.id, records.store.getState().progress) ?? start;
    records.saveProgress({ itemId: title.id, itemType, position, percent: 100, completed: true });
  }

  return { isFinished: Boolean(reading?.completed || listening?.completed), markAsFinished };
}
