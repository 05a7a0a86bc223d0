import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { selectContinueLearningIds } from '@/services/progress/continue-learning';

export function useContinueLearningIds(): string[] {
  return useStore(
    useServices().records.store,
    useShallow((state) => selectContinueLearningIds(state.progress.values())),
  );
}
