import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { PlansTrigger } from '@/domain/offers';
import { contentFormatSchema } from '@/domain/plans';

type PlansParams = Omit<PlansTrigger, 'item'> & { itemId?: string };

/** Resolves what Plans was opened for. A link's unknown item or format is left out, and the plans still show. */
export function usePlansTrigger({ itemId, format, reason }: PlansParams): {
  trigger: PlansTrigger;
  isLoading: boolean;
} {
  const { itemCache, uid } = useServices();
  const item = useStore(itemCache.details.store, (details) => (itemId ? details.get(itemId) : undefined));
  const query = useQuery({
    queryKey: [uid, 'item', itemId],
    queryFn: itemId ? () => itemCache.fetchDetail(itemId) : skipToken,
  });
  return {
    trigger: { item, format: contentFormatSchema.safeParse(format).data, reason },
    isLoading: !item && query.isLoading,
  };
}
