import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { type ProgressSummary, summarizeProgress } from '@/services/progress/progress-summary';

/** Null for an item that the member has not started. It changes only when what it shows changes. */
export function useProgressSummary(item: TitleOrCourse | undefined): ProgressSummary | null {
  const { records, playback } = useServices();
  const playbackRate = useStore(playback.rateStore, (rates) => item && rates.get(item.id));
  return useStore(
    records.store,
    useShallow((state) => (item ? summarizeProgress(item, state.progress, playbackRate) : null)),
  );
}
