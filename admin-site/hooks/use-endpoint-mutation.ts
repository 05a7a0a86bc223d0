import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { refreshQueries } from '@/domain/api/refresh-queries';

import { useSession } from '../session/SessionContext';

/**
 * Settles after the queries on screen have been refetched. They are also refetched after a failure, because a 409 means
 * that they are out of date.
 */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => session.sendRequest(endpoint, input),
    onSettled: () => refreshQueries(queryClient),
  });
}
