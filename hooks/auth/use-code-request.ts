import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { requestSignInCodeEndpoint } from '@/domain/auth/sign-in';

/** Emails a sign-in code to the address that is passed to `mutate`. */
export function useCodeRequest(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (email) => api.sendRequest(requestSignInCodeEndpoint, { body: { email } }) });
}
