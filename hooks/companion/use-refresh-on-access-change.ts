import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { refreshQueries } from '@/domain/api/refresh-queries';
import { getThreadEndpoint, getUsageEndpoint, listSuggestionsEndpoint } from '@/domain/companion/companion-endpoints';

/** The limit, the suggestions and the quotations all depend on the member's plan and purchases. */
export function useRefreshOnAccessChange(): void {
  const { account, queryClient, queryKeys } = useServices();
  useEffect(
    () =>
      account.store.subscribe(({ account: current }, { account: previous }) => {
        const hasSamePurchases = current?.purchasedTitleIds.length === previous?.purchasedTitleIds.length;
        if (!previous || (current?.plan === previous.plan && hasSamePurchases)) return;
        for (const endpoint of [getUsageEndpoint, listSuggestionsEndpoint, getThreadEndpoint]) {
          void refreshQueries(queryClient, queryKeys.getEndpointKey(endpoint));
        }
      }),
    [account, queryClient, queryKeys],
  );
}
