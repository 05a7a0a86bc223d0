import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { type Account, getAccountEndpoint } from '@/domain/account/account';
import { getErrorMessage } from '@/services/api/error-messages';

/** Null for a guest, and for a member until this device has fetched the account once. */
export function useAccount(): Account | null {
  return useStore(useServices().account.store).account;
}

/** Fetches the account, for a device that has never stored it. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { account, queryKeys } = useServices();
  return useQuery({ queryKey: queryKeys.getEndpointKey(getAccountEndpoint), queryFn: () => account.refreshAccount() });
}

export function useRefreshAccount(): UseMutationResult<Account, Error, void> {
  const { account, toasts } = useServices();
  return useMutation({
    mutationFn: () => account.refreshAccount(),
    onError: (error) => toasts.showError(getErrorMessage(error)),
  });
}
