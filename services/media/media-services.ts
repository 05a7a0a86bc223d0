import { canAccessFormat } from '@/domain/billing/entitlements';
import { parseFileKey } from '@/domain/media/media';

import { logBackgroundError } from '../api/log-background-error';
import type { CoreServices } from '../core-services';
import { ContentFiles } from './content-files';
import { getOfflineEntitlements } from '../downloads/download-access';
import { type DownloadService, loadDownloadService } from '../downloads/download-service';
import { getMemberDirectories } from '../files/member-directories';

export interface MediaServices {
  contentFiles: ContentFiles;
  downloads: DownloadService;
}

function isEntitledOffline(core: CoreServices, fileKey: string): boolean {
  const { account } = core.account.store.getState();
  const keyParts = parseFileKey(fileKey);
  if (!account || !keyParts) return false;

  const { itemId, format } = keyParts;
  const item = core.itemCache.summaries.store.getState().get(itemId) ?? { id: itemId, minTier: {} };
  return canAccessFormat(getOfflineEntitlements(account, core.serverClock.getNowMs()), item, format);
}

async function deleteTemporaryFiles({ fileStore, uid }: CoreServices): Promise<void> {
  const { partialFiles, sharedFiles } = getMemberDirectories(uid);
  await Promise.all([fileStore.deleteDirectory(partialFiles), fileStore.deleteDirectory(sharedFiles)]);
}

export async function loadMediaServices(core: CoreServices): Promise<MediaServices> {
  await deleteTemporaryFiles(core).catch((error: unknown) => logBackgroundError('deletion of temporary files', error));

  const mediaStore = core.createMediaStore(core);
  const downloads = await loadDownloadService(core, mediaStore);
  const contentFiles = new ContentFiles({
    ...core,
    mediaStore,
    findDownloadedPath: (fileKey) => downloads.findUsablePath(fileKey),
    isEntitled: (fileKey) => isEntitledOffline(core, fileKey),
  });
  return { contentFiles, downloads };
}
