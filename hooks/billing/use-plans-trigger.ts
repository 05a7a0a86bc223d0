import { contentFormatSchema } from '@/domain/billing/plans';
import { isTransientError } from '@/services/api/retry-policy';
import type { PlansTrigger } from '@/services/billing/offers';

import { useLatestItem } from '../catalog/use-item';

type PlansParams = Omit<PlansTrigger, 'item'> & { itemId?: string };

export interface PlansTriggerResult {
  trigger: PlansTrigger;
  isLoading: boolean;
  /** Set while the item, and so its buy-once offer, is missing because of a transient error. */
  itemFailure: { error: unknown; onRetry(): void } | null;
}

/** Resolves what Plans was opened for. A link's unknown item or format is left out, and the plans still show. */
export function usePlansTrigger({ itemId, format, reason, nextSectionIndex }: PlansParams): PlansTriggerResult {
  const { item, error, refetch } = useLatestItem(itemId);
  return {
    trigger: { item, format: contentFormatSchema.safeParse(format).data, reason, nextSectionIndex },
    isLoading: Boolean(itemId) && !item && !error,
    itemFailure: isTransientError(error) ? { error, onRetry: refetch } : null,
  };
}
