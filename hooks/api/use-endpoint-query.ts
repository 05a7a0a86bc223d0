import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';

/** The prefix of every query on `endpoint`. A member's keys start with the uid, and are removed at sign-out. */
export function getEndpointQueryKey(endpoint: Endpoint, uid: string | null): QueryKey {
  return [endpoint.access === 'public' ? 'public' : uid, endpoint.path];
}

/** Fetches server-owned data. A member endpoint stays idle for a guest. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Omit<UseQueryOptions<EndpointResponse<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<EndpointResponse<E>> {
  const { api, uid } = useServices();
  const isPermitted = endpoint.access === 'public' || uid !== null;
  return useQuery({
    ...options,
    queryKey: [...getEndpointQueryKey(endpoint, uid), input],
    queryFn: () => api.sendRequest(endpoint, input),
    enabled: isPermitted && (options?.enabled ?? true),
  });
}
