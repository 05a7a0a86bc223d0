import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { type Account, accountSchema, getAccountEndpoint } from '@/domain/account/account';

import type { ApiClient } from '../api/api-client';
import type { AuthService } from '../auth/auth-service';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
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
  deviceStatus: DeviceStatusStore;
  logger: Logger;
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
    const { api, auth } = this.dependencies;
    const account = await api.sendRequest(getAccountEndpoint, {});
    // The server reads verification from the token, so the token must agree before the app acts as verified.
    if (account.emailVerified) await auth.refreshUnverifiedToken();
    this.state.setState({ account });
    return account;
  }

  refreshInBackground(): void {
    this.refreshAccount().catch((error: unknown) =>
      this.dependencies.logger.logBackgroundError('account refresh', error),
    );
  }

  /** Refreshes now and whenever the app or the connection returns. Returns the function that stops it. */
  startRefreshing(): () => void {
    this.refreshInBackground();
    return subscribeToResume(this.dependencies.deviceStatus, () => this.refreshInBackground());
  }
}

export async function loadAccountService(dependencies: AccountDependencies): Promise<AccountService> {
  const state = await loadPersistedStore(dependencies.storage, 'account', accountStateSchema, { account: null });
  return new AccountService(dependencies, state);
}
