import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { SituationPage } from '@/domain/storefront/storefront';
import { listDoneStepIds } from '@/services/storefront/step-progress';

export function useDoneStepIds({ steps }: SituationPage): string[] {
  const { records } = useServices();
  const progress = useStore(records.store, (state) => state.progress);
  const stepCompletion = useStore(records.store, (state) => state.stepCompletion);
  return listDoneStepIds(steps, { progress, stepCompletion });
}
