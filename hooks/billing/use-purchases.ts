import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { listPurchasesEndpoint, type Purchase } from '@/domain/billing/billing';

import { usePendingOrders } from './use-pending-orders';

/** The member's one-off purchases. The account is refreshed with them, so a title listed as paid is also unlocked. */
export function usePurchases(): UseQueryResult<Purchase[]> {
  const { account, api, queryKeys, uid } = useServices();
  const query = useQuery({
    queryKey: queryKeys.getEndpointKey(listPurchasesEndpoint),
    queryFn: async () => {
      const { purchases } = await api.sendRequest(listPurchasesEndpoint, {});
      account.refreshInBackground();
      return purchases;
    },
    enabled: uid !== null,
    staleTime: 0,
  });
  // Following a pending order invalidates this query when the order ends.
  usePendingOrders({ isEnabled: query.data?.some(({ status }) => status === 'pending') ?? false });
  return query;
}
