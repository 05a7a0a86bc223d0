import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/domain/account/account';
import { getErrorMessage } from '@/services/api/error-messages';

/** Null for a guest, and for a member until this device has fetched the account once. */
export function useAccount(): Account | null {
  return useStore(useServices().account.store).account;
}

/** The state of the session's own account request. It stays idle for a guest. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { account, uid } = useServices();
  return useQuery({ ...account.getQueryOptions(), enabled: uid !== null, retryOnMount: false, refetchOnMount: false });
}

export function useRefreshAccount(): UseMutationResult<Account, Error, void> {
  const { account, toasts } = useServices();
  return useMutation({
    mutationFn: () => account.refreshAccount(),
    onError: (error) => toasts.showError(getErrorMessage(error)),
  });
}
