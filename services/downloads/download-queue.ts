import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ApiError, NetworkError } from '@/domain/api/api-error';

import type { DownloadCovers } from './download-covers';
import type { DownloadFiles } from './download-files';
import type { DownloadRepository } from './download-repository';
import type { DownloadProgress } from './download-status';
import { calculateContentBytes, type Download, type DownloadFailure } from './downloads';
import type { AccountService } from '../account/account-service';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import { InsufficientStorageError } from '../files/insufficient-storage-error';
import type { Logger } from '../logging/logger';
import type { ReadonlyStore } from '../storage/readonly-store';

export const downloadSettingsSchema = z.object({ isWifiOnly: z.boolean() });
export type DownloadSettings = z.infer<typeof downloadSettingsSchema>;

interface DownloadQueueDependencies {
  account: AccountService;
  covers: DownloadCovers;
  deviceStatus: DeviceStatusStore;
  logger: Logger;
  files: DownloadFiles;
  repository: DownloadRepository;
  settings: ReadonlyStore<DownloadSettings>;
}

function classifyFailure(error: unknown): DownloadFailure {
  if (error instanceof NetworkError) return 'network';
  if (error instanceof InsufficientStorageError) return 'storage';
  return error instanceof ApiError && error.status === 403 ? 'refused' : 'unknown';
}

/** Transfers queued downloads one at a time. Changing or deleting the active download's record aborts its transfer. */
export class DownloadQueue {
  /** The progress of the one download whose state is `downloading`. */
  private readonly progressState = createStore<DownloadProgress>(() => ({ receivedBytes: 0, totalBytes: 0 }));
  readonly progress: ReadonlyStore<DownloadProgress> = this.progressState;

  private activeTransfer: { itemId: string; controller: AbortController } | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: DownloadQueueDependencies) {}

  /** Returns the function that stops it. */
  startProcessing(): () => void {
    const { deviceStatus, repository, settings } = this.dependencies;
    // `state` is still `downloading` when the app was killed during the transfer.
    this.requeueDownloads(({ failure, state }) => state === 'downloading' || failure === 'network');

    const unsubscribeFunctions = [
      ...[repository.store, settings, deviceStatus].map((store) => store.subscribe(() => this.advanceQueue())),
      subscribeToResume(deviceStatus, () => this.requeueDownloads(({ failure }) => failure === 'network')),
    ];
    this.advanceQueue();
    return () => {
      this.isStopped = true;
      this.activeTransfer?.controller.abort();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }

  isWaitingForWifi(): boolean {
    const { deviceStatus, settings } = this.dependencies;
    return settings.getState().isWifiOnly && deviceStatus.getState().isMetered;
  }

  private requeueDownloads(isSelected: (download: Download) => boolean): void {
    const { repository } = this.dependencies;
    for (const download of repository.listDownloads().filter(isSelected)) {
      repository.saveDownload({ ...download, state: 'queued', failure: null });
    }
  }

  private advanceQueue(): void {
    const { repository } = this.dependencies;
    if (this.isStopped) return;
    const isAllowed = (download: Download): boolean => download.allowsMeteredNetwork || !this.isWaitingForWifi();
    this.requeueDownloads((download) => download.state === 'downloading' && !isAllowed(download));

    if (this.activeTransfer) {
      const { itemId, controller } = this.activeTransfer;
      if (repository.getDownload(itemId)?.state !== 'downloading') controller.abort();
    } else {
      const nextDownload = repository
        .listDownloads()
        .find((download) => download.state === 'queued' && isAllowed(download));
      if (nextDownload) void this.transferDownload(nextDownload);
    }
  }

  private async transferDownload(download: Download): Promise<void> {
    const { covers, files, repository } = this.dependencies;
    const controller = new AbortController();
    this.activeTransfer = { itemId: download.item.id, controller };
    this.progressState.setState({ receivedBytes: 0, totalBytes: calculateContentBytes(download) });
    repository.saveDownload({ ...download, state: 'downloading' });

    let previousBytes: number | undefined;
    try {
      await files.fetchContent(download, controller.signal, (receivedBytes) => {
        repository.addStoredBytes(receivedBytes - (previousBytes ?? receivedBytes));
        previousBytes = receivedBytes;
        this.progressState.setState({ receivedBytes });
      });
      controller.signal.throwIfAborted();
      this.updateDownload(download.item.id, { state: 'done', previousContent: null });
      void covers.fetchCover(download.item);
    } catch (error) {
      if (!controller.signal.aborted) this.recordFailure(download.item.id, error);
      else if (!this.isStopped) await repository.reconcileFiles();
    }
    this.activeTransfer = null;
    this.advanceQueue();
  }

  private recordFailure(itemId: string, error: unknown): void {
    const failure = classifyFailure(error);
    if (failure === 'refused') this.dependencies.account.refreshInBackground();
    if (failure === 'unknown') this.dependencies.logger.logBackgroundError(`download of itemId "${itemId}"`, error);
    this.updateDownload(itemId, { state: 'failed', failure });
  }

  private updateDownload(itemId: string, changes: Partial<Download>): void {
    const { repository } = this.dependencies;
    const download = repository.getDownload(itemId);
    if (download) repository.replaceDownload({ ...download, ...changes });
  }
}
