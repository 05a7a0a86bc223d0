import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { parseFileKey } from '@/domain/media/media';

import { applyEntitlements, getDownloadAccess } from './download-access';
import { downloadSchema, getCompleteContent, selectEntitledContent } from './downloads';
import { logBackgroundError } from '../api/log-background-error';
import type { CoreServices } from '../core-services';
import { DownloadFiles } from './download-files';
import { DownloadQueue, type DownloadSettings, downloadSettingsSchema } from './download-queue';
import { DownloadRepository } from './download-repository';
import { subscribeToResume } from '../device/device-status';
import type { FilePath } from '../files/file-store';
import type { MediaStore } from '../media/media-store';
import { loadPersistedCollection } from '../storage/persisted-collection';
import { loadPersistedStore } from '../storage/persisted-store';

/** Decides what a member may download and open offline. */
export class DownloadService {
  readonly queue: DownloadQueue;
  /** When entitlements were last applied. Screens use it as the current time, so countdowns and locks re-render. */
  readonly lastCheck = createStore(() => ({ checkedAtMs: 0 }));

  constructor(
    private readonly core: CoreServices,
    private readonly files: DownloadFiles,
    readonly repository: DownloadRepository,
    readonly settings: StoreApi<DownloadSettings>,
  ) {
    this.queue = new DownloadQueue({ ...core, files, repository, settings });
  }

  /** Queues every entitled format of `item`, also to retry or update. Resolves to false when there is none. */
  async requestDownload(item: TitleOrCourse): Promise<boolean> {
    const { account, itemCache, serverClock } = this.core;
    const entitlements = account.store.getState().account ?? (await account.refreshAccount());
    const content = selectEntitledContent(itemCache.details.store.getState().get(item.id) ?? item, entitlements);
    if (content.formats.length === 0) return false;

    const existingDownload = this.repository.getDownload(item.id);
    this.repository.saveDownload({
      ...content,
      state: 'queued',
      failure: null,
      requestedAt: existingDownload?.requestedAt ?? serverClock.getNowMs(),
      previousContent: existingDownload ? getCompleteContent(existingDownload) : null,
      removalTimeByFormat: existingDownload?.removalTimeByFormat ?? {},
    });
    return true;
  }

  /** Cancelling an update returns to the version that was complete before it. */
  cancelDownload(itemId: string): void {
    const download = this.repository.getDownload(itemId);
    const content = download && getCompleteContent(download);
    if (!content) return this.repository.deleteDownload(itemId);
    this.repository.replaceDownload({ ...download, ...content, state: 'done', failure: null, previousContent: null });
  }

  /** Returns the version of an item whose files are on the device. */
  getDownloadedItem(itemId: string): TitleOrCourse | undefined {
    const download = this.repository.getDownload(itemId);
    return download && getCompleteContent(download)?.item;
  }

  /** Returns where a download that the member may open would keep `fileKey`, or null when there is none. */
  findUsablePath(fileKey: string): FilePath | null {
    const { account } = this.core.account.store.getState();
    const keyParts = parseFileKey(fileKey);
    const download = keyParts && this.repository.getDownload(keyParts.itemId);
    if (!download || !account) return null;

    const access = getDownloadAccess(download, keyParts.format, account, this.core.serverClock.getNowMs());
    return access === 'usable' ? this.files.getFilePath(fileKey) : null;
  }

  startCheckingEntitlements(): void {
    const { account, deviceStatus, registerCleanup } = this.core;
    const timer = setInterval(() => this.checkEntitlements(), millisecondsInHour);
    registerCleanup(() => clearInterval(timer));
    registerCleanup(account.store.subscribe(() => this.checkEntitlements()));
    registerCleanup(subscribeToResume(deviceStatus, () => this.checkEntitlements()));
    this.checkEntitlements();
  }

  private checkEntitlements(): void {
    const { account } = this.core.account.store.getState();
    if (!account) return;

    const checkedAtMs = this.core.serverClock.getNowMs();
    for (const download of this.repository.listDownloads()) {
      const updatedDownload = applyEntitlements(download, account, checkedAtMs);
      if (updatedDownload !== download) this.repository.replaceDownload(updatedDownload);
    }
    this.lastCheck.setState({ checkedAtMs });
  }
}

export async function loadDownloadService(core: CoreServices, mediaStore: MediaStore): Promise<DownloadService> {
  const [collection, settings] = await Promise.all([
    loadPersistedCollection(core.storage, 'downloads', downloadSchema),
    loadPersistedStore(core.deviceStorage, 'downloadSettings', downloadSettingsSchema, { isWifiOnly: true }),
  ]);
  const files = new DownloadFiles({ ...core, mediaStore });
  const repository = new DownloadRepository(collection, files, core.fileStore);
  await repository.loadFiles().catch((error: unknown) => logBackgroundError('check of download files', error));

  const service = new DownloadService(core, files, repository, settings);
  service.startCheckingEntitlements();
  service.queue.startProcessing();
  return service;
}
