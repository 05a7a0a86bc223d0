import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { type Account, accountSchema, getAccountEndpoint } from '@/domain/account/account';

import type { ApiClient } from '../api/api-client';
import { logBackgroundError } from '../api/log-background-error';
import type { AuthService } from '../auth/auth-service';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** `account` is null for a guest, and for a member until this device has fetched it once. */
const accountStateSchema = z.object({ account: accountSchema.nullable() });

/** Keeps the account, with its entitlements, as the server last confirmed it. */
export class AccountService {
  constructor(
    readonly store: StoreApi<z.infer<typeof accountStateSchema>>,
    private readonly api: ApiClient,
    private readonly auth: AuthService,
  ) {}

  async refreshAccount(): Promise<Account> {
    const account = await this.api.sendRequest(getAccountEndpoint, {});
    // The server reads verification from the token, so the token must agree before the app acts as verified.
    if (account.emailVerified) await this.auth.refreshUnverifiedToken();
    this.store.setState({ account });
    return account;
  }

  refreshInBackground(): void {
    this.refreshAccount().catch((error: unknown) => logBackgroundError('account refresh', error));
  }

  /** Refreshes now and whenever the app or the connection returns. Returns the function that stops it. */
  startRefreshing(deviceStatus: DeviceStatusStore): () => void {
    this.refreshInBackground();
    return subscribeToResume(deviceStatus, () => this.refreshInBackground());
  }
}

export async function loadAccountService(
  storage: StorageNamespace,
  api: ApiClient,
  auth: AuthService,
): Promise<AccountService> {
  const store = await loadPersistedStore(storage, 'account', accountStateSchema, { account: null });
  return new AccountService(store, api, auth);
}
