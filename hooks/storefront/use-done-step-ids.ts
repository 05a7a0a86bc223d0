import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import type { SituationPage } from '@/domain/storefront/storefront';
import { listDoneStepIds } from '@/services/storefront/step-progress';

export function useDoneStepIds({ steps }: SituationPage): string[] {
  return useStore(
    useServices().records.store,
    useShallow((state) => listDoneStepIds(steps, state)),
  );
}
