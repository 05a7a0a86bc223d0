import { NetworkError } from '@/domain/api/api-error';

import type { FilePath, FileStore, PartialFile, TransferOptions } from './file-store';
import { InsufficientStorageError } from './insufficient-storage-error';
import { getMemberDirectories } from './member-directories';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';

const STALL_TIMEOUT_MS = 30_000;
/** Native transfer errors have no code for a full disk, so a failure with less free space than this counts as one. */
const MIN_FREE_BYTES = 10_000_000;

interface TransferDependencies {
  createId(): string;
  deviceStatus: DeviceStatusStore;
  fileStore: FileStore;
  uid: string | null;
}

export interface FileTransferOptions extends TransferOptions {
  /** The file to continue. It outlives a failure, so that a later transfer can resume it. */
  partialFile?: PartialFile;
}

/** A transfer that received no bytes for `STALL_TIMEOUT_MS`. */
export class TransferStalledError extends NetworkError {}

/**
 * Fetches `url` into `partialFile` or else a temporary file, which the caller moves to its destination.
 * A transfer that fails, stalls or is aborted leaves no temporary file. It throws `InsufficientStorageError` when the
 * disk is full, and otherwise `NetworkError`.
 */
export type FileTransfer = (url: string, options: FileTransferOptions) => Promise<FilePath>;

async function transferFile(
  { createId, deviceStatus, fileStore, uid }: TransferDependencies,
  url: string,
  { partialFile, ...options }: FileTransferOptions,
): Promise<FilePath> {
  const path: FilePath = `${getMemberDirectories(uid).partialFiles}/${createId()}`;
  const stallController = new AbortController();
  const signal = options.signal ? AbortSignal.any([options.signal, stallController.signal]) : stallController.signal;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    // A suspended iOS app receives no progress events although its transfer continues, so only foreground time counts.
    stallTimer = setTimeout(
      () => (deviceStatus.getState().isForeground ? stallController.abort() : restartStallTimer()),
      STALL_TIMEOUT_MS,
    );
  }

  const unsubscribeFromResume = subscribeToResume(deviceStatus, restartStallTimer);
  try {
    signal.throwIfAborted();
    restartStallTimer();
    // Android can leave the promise of an aborted transfer pending, so the abort event rejects as well.
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      const onProgress: TransferOptions['onProgress'] = (progress) => {
        restartStallTimer();
        options.onProgress?.(progress);
      };
      const storeOptions = { ...options, signal, onProgress };
      const transfer = partialFile
        ? fileStore.resumeDownload(url, partialFile, path, storeOptions)
        : fileStore.downloadFile(url, path, storeOptions);
      transfer.then(resolve, reject);
    });
    if (partialFile) await fileStore.deleteFile(path);
    return partialFile?.path ?? path;
  } catch (error) {
    const freeBytes = await fileStore.getFreeBytes();
    await fileStore.deleteFile(path);
    if (freeBytes < MIN_FREE_BYTES) {
      throw new InsufficientStorageError(`transfer to path "${path}" failed with freeBytes ${freeBytes}`, {
        cause: error,
      });
    }
    if (stallController.signal.aborted) throw new TransferStalledError(`transfer to path "${path}" stalled`);
    throw new NetworkError(`transfer to path "${path}" did not complete`, { cause: error });
  } finally {
    unsubscribeFromResume();
    clearTimeout(stallTimer);
  }
}

export function createFileTransfer(dependencies: TransferDependencies): FileTransfer {
  return (url, options) => transferFile(dependencies, url, options);
}
