import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { type Account, accountSchema, getAccountEndpoint } from '@/domain/account/account';

import type { SignUpName } from './sign-up-name';
import type { ApiClient } from '../api/api-client';
import { startBackgroundQuery } from '../api/background-query';
import type { QueryKeys } from '../api/query-keys';
import type { AuthService } from '../auth/auth-service';
import type { Logger } from '../logging/logger';
import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** `account` is null for a guest, and for a member until this device has fetched it once. */
const accountStateSchema = z.object({ account: accountSchema.nullable() });
type AccountState = z.infer<typeof accountStateSchema>;

interface AccountDependencies {
  api: ApiClient;
  auth: AuthService;
  logger: Logger;
  queryClient: QueryClient;
  queryKeys: QueryKeys;
  signUpName: SignUpName;
  storage: StorageNamespace;
}

/** Keeps the account, with its entitlements, as the server last confirmed it. */
export class AccountService {
  readonly store: ReadonlyStore<AccountState>;

  constructor(
    private readonly dependencies: AccountDependencies,
    private readonly state: StoreApi<AccountState>,
  ) {
    this.store = state;
  }

  async refreshAccount(): Promise<Account> {
    const { api, auth, signUpName } = this.dependencies;
    const account = await signUpName.addUnsentName(await api.sendRequest(getAccountEndpoint, {}));
    // The server reads verification from the token, so the token must agree before the app acts as verified.
    if (account.emailVerified) await auth.refreshUnverifiedToken();
    this.state.setState({ account });
    return account;
  }

  /** Resolves after one attempt. A failure is not thrown: it is retried, and is the error of the account query. */
  refreshWithRetry(): Promise<void> {
    return this.dependencies.queryClient.refetchQueries({ queryKey: this.getQueryOptions().queryKey, exact: true });
  }

  refreshInBackground(): void {
    void this.refreshWithRetry();
  }

  /** Refreshes now, on reconnecting and on entering the foreground. Returns the function that stops it. */
  startRefreshing(): () => void {
    return startBackgroundQuery(this.dependencies, 'account refresh', { ...this.getQueryOptions(), staleTime: 0 });
  }

  getQueryOptions(): { queryKey: QueryKey; queryFn(): Promise<Account> } {
    const { queryKeys, signUpName } = this.dependencies;
    return {
      queryKey: queryKeys.getEndpointKey(getAccountEndpoint),
      queryFn: async () => {
        const account = await this.refreshAccount();
        await signUpName.sendUnsentName(account.email);
        return account;
      },
    };
  }
}

export async function loadAccountService(dependencies: AccountDependencies): Promise<AccountService> {
  const state = await loadPersistedStore(dependencies.storage, 'account', accountStateSchema, { account: null });
  return new AccountService(dependencies, state);
}
