import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { refreshQueries } from '@/domain/api/refresh-queries';
import {
  addPasskeyEndpoint,
  createRegistrationOptionsEndpoint,
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  type Passkey,
} from '@/domain/auth/passkeys';
import { getErrorMessage } from '@/services/api/error-messages';

import { useEndpointQuery } from '../api/use-endpoint-query';

export function usePasskeys(): UseQueryResult<{ passkeys: Passkey[] }> {
  return useEndpointQuery(listPasskeysEndpoint, {}, { staleTime: 0 });
}

function useRefetchPasskeys(): () => Promise<void> {
  const { queryClient, queryKeys } = useServices();
  return () => refreshQueries(queryClient, queryKeys.getEndpointKey(listPasskeysEndpoint));
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { api, passkeyClient, toasts } = useServices();
  const refetchPasskeys = useRefetchPasskeys();
  return useMutation({
    async mutationFn() {
      const options = await api.sendRequest(createRegistrationOptionsEndpoint, {});
      const registration = await passkeyClient.createRegistration(options);
      await api.sendRequest(addPasskeyEndpoint, { body: { deviceName: passkeyClient.deviceName, registration } });
      await refetchPasskeys();
    },
    onSuccess: () => toasts.showToast({ message: 'Passkey added.' }),
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  const { api, toasts } = useServices();
  return useMutation({
    mutationFn: (passkeyId) => api.sendRequest(deletePasskeyEndpoint, { params: { passkeyId } }),
    onError: (error) => toasts.showError(getErrorMessage(error, { not_found: 'That passkey was already removed.' })),
    onSettled: useRefetchPasskeys(),
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { signIn } = useServices();
  return useMutation({ mutationFn: () => signIn.signInWithPasskey() });
}
