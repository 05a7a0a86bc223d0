import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { type ItemIdeas, listIdeasEndpoint, listSampleIdeasEndpoint } from '@/domain/guide/guide-endpoints';

import { useAccount } from '../account/use-account';

/** Fetches the ideas that the member or guest may read, and fetches them again when their entitlements change. */
export function useItemIdeas(itemId: string, hasGuide = true): UseQueryResult<ItemIdeas> {
  const { api, queryKeys, uid } = useServices();
  const account = useAccount();
  const endpoint = uid === null ? listSampleIdeasEndpoint : listIdeasEndpoint;
  const entitlementKey = { plan: account?.plan, isPurchased: account?.purchasedTitleIds.includes(itemId) };
  return useQuery({
    queryKey: queryKeys.getEndpointKey(endpoint, { itemId, ...entitlementKey }),
    queryFn: () => api.sendRequest(endpoint, { params: { itemId } }),
    enabled: hasGuide,
    // Signing in changes the key. Keeping the sample's ideas keeps their rows mounted, with the guest's pending action.
    placeholderData: (previous) =>
      previous?.lockedKeyIdeas.length && previous.citations[0]?.titleId === itemId ? previous : undefined,
  });
}
