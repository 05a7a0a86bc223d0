import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getSubscriptionEndpoint, type Subscription } from '@/domain/billing/billing';
import type { Entitlements } from '@/domain/billing/entitlements';

export interface CurrentPlan {
  entitlements: Entitlements;
  subscription: Subscription | null;
  /** Further subscriptions that a store bills at the same time. */
  otherSubscriptions: Subscription[];
}

interface CurrentPlanResult {
  /** May be from an earlier visit while `isChecking` is true or `error` is set. */
  currentPlan: CurrentPlan | undefined;
  /** True until the first response or failure since the screen opened. Always false for a guest. */
  isChecking: boolean;
  error: Error | null;
  refetch(): void;
}

/** Fetches the plan and its subscription together, and again on each return from the store's own page. */
export function useCurrentPlan(): CurrentPlanResult {
  const { account, api, queryKeys, uid } = useServices();
  const { data, error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: queryKeys.getEndpointKey(getSubscriptionEndpoint),
    queryFn: async () => {
      const [entitlements, subscriptions] = await Promise.all([
        account.refreshAccount(),
        api.sendRequest(getSubscriptionEndpoint, {}),
      ]);
      return { entitlements, ...subscriptions };
    },
    enabled: uid !== null,
    staleTime: 0,
  });
  return { currentPlan: data, isChecking: uid !== null && !isFetchedAfterMount, error, refetch: () => void refetch() };
}
