import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';

/** Fetches server-owned data. A member endpoint stays idle for a guest. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Omit<UseQueryOptions<EndpointResponse<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<EndpointResponse<E>> {
  const { api, queryKeys, uid } = useServices();
  const isPermitted = endpoint.access === 'public' || uid !== null;
  return useQuery({
    ...options,
    queryKey: queryKeys.getEndpointKey(endpoint, input),
    queryFn: () => api.sendRequest(endpoint, input),
    enabled: isPermitted && (options?.enabled ?? true),
  });
}
