import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { findDeletedAccountsEndpoint, MAX_CHECKED_UID_COUNT } from '@/domain/account/account-endpoints';

import type { StoredAccounts } from './stored-accounts';
import type { ApiClient } from '../api/api-client';
import { startBackgroundQuery } from '../api/background-query';
import type { QueryKeys } from '../api/query-keys';
import type { ToastService } from '../feedback/toast-service';
import type { Logger } from '../logging/logger';

interface DeletedAccountsDependencies {
  api: ApiClient;
  logger: Logger;
  queryClient: QueryClient;
  queryKeys: QueryKeys;
  storedAccounts: StoredAccounts;
  toasts: ToastService;
  uid: string | null;
}

async function removeDeletedAccounts(dependencies: DeletedAccountsDependencies): Promise<string[]> {
  const { api, storedAccounts, toasts, uid } = dependencies;
  const signedOutUids = (await storedAccounts.listMemberUids()).filter((storedUid) => storedUid !== uid);

  const removedUids: string[] = [];
  for (let offset = 0; offset < signedOutUids.length; offset += MAX_CHECKED_UID_COUNT) {
    const body = { uids: signedOutUids.slice(offset, offset + MAX_CHECKED_UID_COUNT) };
    const { deletedUids } = await api.sendRequest(findDeletedAccountsEndpoint, { body });
    await Promise.all(deletedUids.map((deletedUid) => storedAccounts.deleteMemberData(deletedUid)));
    removedUids.push(...deletedUids);
  }

  // Only a guest session shows the notice, because it is about another account.
  if (removedUids.length > 0 && uid === null) {
    toasts.showToast({ message: 'Your account was deleted, so we removed its notes and downloads from this phone.' });
  }
  return removedUids;
}

/**
 * Removes the local data of signed-out members whose accounts no longer exist. It asks the server, because the Firebase
 * SDK reports a deleted user and a revoked session with the same code. Returns the function that stops it.
 */
export function startRemovingDeletedAccounts(dependencies: DeletedAccountsDependencies): () => void {
  const { queryKeys, uid } = dependencies;
  return startBackgroundQuery(dependencies, 'removal of deleted accounts', {
    queryKey: queryKeys.getEndpointKey(findDeletedAccountsEndpoint, { uid }),
    queryFn: () => removeDeletedAccounts(dependencies),
    staleTime: millisecondsInHour,
  });
}
