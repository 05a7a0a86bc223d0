import { deleteAccountEndpoint, exportAccountEndpoint } from '@/domain/account/account-endpoints';

import type { StoredAccounts } from './stored-accounts';
import type { ApiClient } from '../api/api-client';
import type { AuthService } from '../auth/auth-service';
import type { Logger } from '../logging/logger';
import type { ContentFiles } from '../media/content-files';

/** Both requests visit every document of the member, which can take longer than the usual timeout. */
const ACCOUNT_DATA_TIMEOUT_MS = 120_000;

interface AccountDataDependencies {
  api: ApiClient;
  auth: AuthService;
  contentFiles: ContentFiles;
  logger: Logger;
  storedAccounts: StoredAccounts;
  uid: string | null;
  /** Resolves when the session's services have stopped. */
  sessionEnd: Promise<void>;
}

/** Exports or deletes everything that belongs to the member. */
export class AccountDataService {
  constructor(private readonly dependencies: AccountDataDependencies) {}

  async shareExport(): Promise<void> {
    const { api, contentFiles } = this.dependencies;
    const accountExport = await api.sendRequest(exportAccountEndpoint, {}, ACCOUNT_DATA_TIMEOUT_MS);
    await contentFiles.shareGeneratedFile({
      name: 'My Cairnway data',
      extension: 'json',
      content: JSON.stringify(accountExport, null, 2),
      encoding: 'utf8',
    });
  }

  /** Deletes the account on the server and signs out. The member's storage and files are deleted after `sessionEnd`. */
  async deleteAccount(): Promise<void> {
    const { api, auth, logger, sessionEnd } = this.dependencies;
    await api.sendRequest(deleteAccountEndpoint, {}, ACCOUNT_DATA_TIMEOUT_MS);

    // Downloads and playback write until `sessionEnd`, so the local data is removed after it.
    sessionEnd
      .then(() => this.deleteLocalData())
      .catch((error: unknown) => logger.logBackgroundError('local data deletion', error));
    await auth.signOut();
  }

  private async deleteLocalData(): Promise<void> {
    const { storedAccounts, uid } = this.dependencies;
    if (uid !== null) await storedAccounts.deleteMemberData(uid);
  }
}
