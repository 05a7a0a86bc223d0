import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlements } from '@/domain/billing/entitlements';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { Clock } from '@/domain/common/clock';
import { parseFileKey } from '@/domain/media/media';

import { type AccessClock, type AccessTime, loadAccessClock } from './access-clock';
import { applyEntitlements, getDownloadAccess, getOfflineEntitlements } from './download-access';
import { type CoverUris, DownloadCovers } from './download-covers';
import { DownloadFiles } from './download-files';
import { DownloadQueue, type DownloadSettings, downloadSettingsSchema } from './download-queue';
import { DownloadRepository } from './download-repository';
import type { DownloadProgress } from './download-status';
import { type Download, downloadSchema, getCompleteContent, selectEntitledContent } from './downloads';
import type { AccountService } from '../account/account-service';
import type { ItemCache } from '../catalog/item-cache';
import { type DeviceStatusStore, subscribeToBackground, subscribeToResume } from '../device/device-status';
import type { FilePath, FileStore } from '../files/file-store';
import type { FileTransfer } from '../files/transfer-file';
import type { Logger } from '../logging/logger';
import type { MediaStore } from '../media/media-store';
import { loadPersistedCollection } from '../storage/persisted-collection';
import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import type { ServerClock } from '../sync/server-clock';

interface DownloadDependencies {
  account: AccountService;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  deviceStorage: StorageNamespace;
  fileStore: FileStore;
  itemCache: ItemCache;
  logger: Logger;
  mediaStore: MediaStore;
  serverClock: ServerClock;
  storage: StorageNamespace;
  uid: string | null;
  transferFile: FileTransfer;
}

/** Decides what a member may download and open offline. */
export class DownloadService {
  readonly store: ReadonlyStore<ReadonlyMap<string, Download>>;
  readonly coverUriStore: ReadonlyStore<CoverUris>;
  readonly usageStore: ReadonlyStore<{ storedBytes: number | null }>;
  /** The progress of the one download whose state is `downloading`. */
  readonly progressStore: ReadonlyStore<DownloadProgress>;
  readonly settingsStore: ReadonlyStore<DownloadSettings>;
  /** When entitlements were last applied. Screens use it as the current time, so countdowns and locks re-render. */
  readonly lastCheckStore: ReadonlyStore<AccessTime>;

  private readonly lastCheck = createStore<AccessTime>(() => ({ nowMs: 0, isReliable: true }));
  private readonly queue: DownloadQueue;

  constructor(
    private readonly dependencies: DownloadDependencies,
    private readonly accessClock: AccessClock,
    private readonly covers: DownloadCovers,
    private readonly files: DownloadFiles,
    private readonly repository: DownloadRepository,
    private readonly settings: StoreApi<DownloadSettings>,
  ) {
    const { account, deviceStatus, logger } = dependencies;
    this.queue = new DownloadQueue({ account, covers, deviceStatus, files, logger, repository, settings });
    this.store = repository.store;
    this.coverUriStore = covers.store;
    this.usageStore = repository.usageStore;
    this.progressStore = this.queue.progress;
    this.settingsStore = settings;
    this.lastCheckStore = this.lastCheck;
  }

  /** Applies entitlements and processes the queue. Returns the function that stops both. */
  startDownloading(): () => void {
    const { account, deviceStatus } = this.dependencies;
    const timer = setInterval(() => {
      this.checkEntitlements();
      this.fetchMissingCovers();
    }, millisecondsInHour);
    this.checkEntitlements();
    const stopFunctions = [
      account.store.subscribe(() => this.checkEntitlements()),
      subscribeToResume(deviceStatus, () => this.checkEntitlements()),
      // The device clock can only be changed outside the app, so this stores the last reading before a change.
      subscribeToBackground(deviceStatus, () => this.checkEntitlements()),
      deviceStatus.subscribe(() => this.fetchMissingCovers()),
      this.covers.startFollowing(),
      this.queue.startProcessing(),
    ];
    this.fetchMissingCovers();
    return () => {
      clearInterval(timer);
      for (const stopFunction of stopFunctions) stopFunction();
    };
  }

  /** Queues every entitled format of `item`, also to retry or update. Resolves to false when there is none. */
  async requestDownload(item: TitleOrCourse): Promise<boolean> {
    const { account, itemCache, serverClock } = this.dependencies;
    const entitlements = account.store.getState().account ?? (await account.refreshAccount());
    const content = selectEntitledContent(itemCache.detailStore.getState().get(item.id) ?? item, entitlements);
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

  deleteDownload(itemId: string): void {
    this.repository.deleteDownload(itemId);
  }

  setWifiOnly(isWifiOnly: boolean): void {
    this.settings.setState({ isWifiOnly });
  }

  allowMeteredNetwork(itemId: string): void {
    const download = this.repository.getDownload(itemId);
    if (download) this.repository.saveDownload({ ...download, allowsMeteredNetwork: true });
  }

  isWaitingForWifi(): boolean {
    return this.queue.isWaitingForWifi();
  }

  /** Returns the version of an item whose files are on the device. */
  getDownloadedItem(itemId: string): TitleOrCourse | undefined {
    const download = this.repository.getDownload(itemId);
    return download && getCompleteContent(download)?.item;
  }

  /** Returns where a download that the member may open would keep `fileKey`, or null when there is none. */
  findUsablePath(fileKey: string): FilePath | null {
    const { account } = this.dependencies.account.store.getState();
    const keyParts = parseFileKey(fileKey);
    const download = keyParts && this.repository.getDownload(keyParts.itemId);
    if (!download || !account) return null;

    const access = getDownloadAccess(download, keyParts.format, account, this.accessClock.getTime());
    return access === 'usable' ? this.files.getFilePath(fileKey) : null;
  }

  /** Returns the stored entitlements as far as they count without the server, or null before any are stored. */
  getOfflineEntitlements(): Entitlements | null {
    const { account } = this.dependencies.account.store.getState();
    return account && getOfflineEntitlements(account, this.accessClock.getTime());
  }

  private fetchMissingCovers(): void {
    if (this.dependencies.deviceStatus.getState().isOnline && !this.isWaitingForWifi()) {
      this.covers.fetchMissingCovers();
    }
  }

  private checkEntitlements(): void {
    const { account } = this.dependencies.account.store.getState();
    if (!account) return;

    this.accessClock.saveTime(account.checkedAt);
    const time = this.accessClock.getTime();
    for (const download of this.repository.listDownloads()) {
      const updatedDownload = applyEntitlements(download, account, time.nowMs);
      if (updatedDownload !== download) this.repository.replaceDownload(updatedDownload);
    }
    this.lastCheck.setState(time);
  }
}

export async function loadDownloadService(dependencies: DownloadDependencies): Promise<DownloadService> {
  const { clock, deviceStorage, fileStore, logger, mediaStore, serverClock, storage, transferFile, uid } = dependencies;
  const [accessClock, collection, settings] = await Promise.all([
    loadAccessClock(storage, clock, serverClock.getNowMs()),
    loadPersistedCollection(storage, 'downloads', downloadSchema),
    loadPersistedStore(deviceStorage, 'downloadSettings', downloadSettingsSchema, { isWifiOnly: true }),
  ]);
  const files = new DownloadFiles({ fileStore, mediaStore, transferFile, uid });
  const repository = new DownloadRepository(collection, files, fileStore, logger);
  const covers = new DownloadCovers(files, repository, logger);
  await repository
    .loadFiles()
    .then(() => covers.loadCovers())
    .catch((error: unknown) => logger.logBackgroundError('check of download files', error));
  return new DownloadService(dependencies, accessClock, covers, files, repository, settings);
}
