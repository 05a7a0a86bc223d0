import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getSubscriptionEndpoint, type Subscription } from '@/domain/billing/billing';
import type { Entitlements } from '@/domain/billing/entitlements';

export interface CurrentPlan {
  entitlements: Entitlements;
  subscription: Subscription | null;
}

/** Fetches the plan and its subscription together, and again on each return from the store's own page. */
export function useCurrentPlan(): { currentPlan: CurrentPlan | undefined; error: Error | null; refetch(): void } {
  const { account, api, queryKeys, uid } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.getEndpointKey(getSubscriptionEndpoint),
    queryFn: async () => {
      const [entitlements, { subscription }] = await Promise.all([
        account.refreshAccount(),
        api.sendRequest(getSubscriptionEndpoint, {}),
      ]);
      return { entitlements, subscription };
    },
    enabled: uid !== null,
    staleTime: 0,
  });
  return { currentPlan: data, error, refetch: () => void refetch() };
}
