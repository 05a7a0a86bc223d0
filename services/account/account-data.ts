import { deleteAccountEndpoint, exportAccountEndpoint } from '@/domain/account/account-endpoints';

import { logBackgroundError } from '../api/log-background-error';
import { deleteMemberFiles } from '../files/member-directories';
import type { Services } from '../services';

/** Both requests visit every document of the member, which can take longer than the usual timeout. */
const REQUEST_TIMEOUT_MS = 120_000;

export async function shareAccountExport({ api, contentFiles }: Services): Promise<void> {
  const accountExport = await api.sendRequest(exportAccountEndpoint, {}, REQUEST_TIMEOUT_MS);
  await contentFiles.shareGeneratedFile({
    name: 'My Cairnway data',
    extension: 'json',
    content: JSON.stringify(accountExport, null, 2),
    encoding: 'utf8',
  });
}

async function deleteLocalData({ fileStore, storage, uid }: Services): Promise<void> {
  await storage.destroyNamespace();
  if (uid !== null) await deleteMemberFiles(fileStore, uid);
}

/** Deletes the account on the server and signs out. The member's storage and files go when the session has ended. */
export async function deleteAccount(services: Services): Promise<void> {
  const sessionEnd = new Promise<void>((resolve) => services.registerCleanup(resolve));
  await services.api.sendRequest(deleteAccountEndpoint, {}, REQUEST_TIMEOUT_MS);

  // Downloads and playback write until the session ends, so anything removed earlier could come back.
  sessionEnd
    .then(() => deleteLocalData(services))
    .catch((error: unknown) => logBackgroundError('local data deletion', error));
  await services.auth.signOut();
}
