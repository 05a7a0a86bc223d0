import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';

import { useSession } from '../session/SessionContext';

/** Every mutation refetches the query, unless `options.staleTime` is "static". */
export function useEndpointQuery<E extends Endpoint, Data = EndpointResponse<E>>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Omit<UseQueryOptions<EndpointResponse<E>, Error, Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const session = useSession();
  return useQuery({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: () => session.sendRequest(endpoint, input),
  });
}
