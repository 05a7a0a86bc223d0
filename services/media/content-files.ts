import type { z } from 'zod';

import { canAccessFormat } from '@/domain/billing/entitlements';
import { parseFileKey } from '@/domain/media/media';
import { parseSampleKey } from '@/domain/sample/sample-files';

import type { MediaStore } from './media-store';
import { trimCache } from './trim-cache';
import type { ItemCache } from '../catalog/item-cache';
import type { DownloadService } from '../downloads/download-service';
import { buildFileName, getFileExtension } from '../files/file-names';
import type { FileEncoding, FilePath, FileStore, TransferOptions } from '../files/file-store';
import { getMemberDirectories } from '../files/member-directories';
import type { Logger } from '../logging/logger';
import type { ShareSheet } from '../share/share-sheet';

const MAX_CACHE_BYTES = 200_000_000;

export interface ContentUri {
  uri: string;
  /** When a signed URL expires, in server time. Null for a local file. */
  expiresAt: number | null;
}

interface LocalFileOptions extends TransferOptions {
  /** Fetches the file again, for a cached copy that could not be opened. The copy stays if the fetch fails. */
  ignoresCache?: boolean;
}

interface GeneratedFile {
  /** Any text. It is turned into a valid file name. */
  name: string;
  extension: string;
  content: string;
  encoding: FileEncoding;
}

interface ContentFilesDependencies {
  downloads: DownloadService;
  fileStore: FileStore;
  itemCache: ItemCache;
  logger: Logger;
  mediaStore: MediaStore;
  uid: string | null;
  shareSheet: ShareSheet;
}

/** Gives screens a catalog file from the nearest source: a download, the cache, or the server. */
export class ContentFiles {
  constructor(private readonly dependencies: ContentFilesDependencies) {}

  /** Resolves to the path of the complete file, for `FileStore.readBytes`. */
  async getLocalPath(fileKey: string, { ignoresCache, ...options }: LocalFileOptions = {}): Promise<FilePath> {
    const localPath = await this.findLocalPath(fileKey, ignoresCache);
    if (localPath) return localPath;

    const { uid, fileStore, logger, mediaStore } = this.dependencies;
    const { contentCache } = getMemberDirectories(uid);
    const cachedPath = this.getCachedPath(fileKey);
    await fileStore.moveFile(await mediaStore.download(fileKey, options), cachedPath);
    trimCache(fileStore, contentCache, MAX_CACHE_BYTES).catch((error) =>
      logger.logBackgroundError('cache trim', error),
    );
    return cachedPath;
  }

  /** As `getLocalPath`, but resolves to null instead of fetching the file. */
  async findLocalPath(fileKey: string, ignoresCache = false): Promise<FilePath | null> {
    const downloadedPath = await this.findDownloadedFile(fileKey);
    if (downloadedPath || ignoresCache || !this.isEntitledOffline(fileKey)) return downloadedPath;

    const cachedPath = this.getCachedPath(fileKey);
    return (await this.hasFile(cachedPath)) ? cachedPath : null;
  }

  /** Resolves to a URI to play or display: the downloaded file, or else a newly signed URL. */
  async getUri(fileKey: string): Promise<ContentUri> {
    const { fileStore, mediaStore } = this.dependencies;
    const downloadedPath = await this.findDownloadedFile(fileKey);
    if (downloadedPath) return { uri: await fileStore.getUri(downloadedPath), expiresAt: null };

    const { url, expiresAt } = await mediaStore.getSignedUrl(fileKey);
    return { uri: url, expiresAt };
  }

  /** Deletes a local copy that is corrupt, so that the next attempt fetches the file again. */
  async readJson<T>(fileKey: string, schema: z.ZodType<T>): Promise<T> {
    const { fileStore } = this.dependencies;
    const path = await this.getLocalPath(fileKey);
    try {
      return schema.parse(JSON.parse(await fileStore.readText(path)));
    } catch (error) {
      await fileStore.deleteFile(path);
      throw error;
    }
  }

  /** Opens the share sheet with a copy of the file, named `name` plus the extension of `fileKey`. */
  async shareContentFile(fileKey: string, name: string): Promise<void> {
    const sourcePath = await this.getLocalPath(fileKey);
    await this.shareFile(buildFileName(name, getFileExtension(fileKey)), (path) =>
      this.dependencies.fileStore.copyFile(sourcePath, path),
    );
  }

  async shareGeneratedFile({ name, extension, content, encoding }: GeneratedFile): Promise<void> {
    await this.shareFile(buildFileName(name, extension), (path) =>
      this.dependencies.fileStore.writeFile(path, content, encoding),
    );
  }

  private async shareFile(fileName: string, writeFile: (path: FilePath) => Promise<void>): Promise<void> {
    const { uid, fileStore, shareSheet } = this.dependencies;
    const path: FilePath = `${getMemberDirectories(uid).sharedFiles}/${fileName}`;
    await writeFile(path);
    await shareSheet.shareFile(await fileStore.getUri(path), fileName);
  }

  private getCachedPath(fileKey: string): FilePath {
    return `${getMemberDirectories(this.dependencies.uid).contentCache}/${fileKey}`;
  }

  private async findDownloadedFile(fileKey: string): Promise<FilePath | null> {
    const path = this.dependencies.downloads.findUsablePath(fileKey);
    return path && (await this.hasFile(path)) ? path : null;
  }

  /** Whether the stored entitlements cover `fileKey`, so that a cached copy may be opened without the server. */
  private isEntitledOffline(fileKey: string): boolean {
    if (parseSampleKey(fileKey)) return true;

    const { downloads, itemCache } = this.dependencies;
    const entitlements = downloads.getOfflineEntitlements();
    const keyParts = parseFileKey(fileKey);
    if (!entitlements || !keyParts) return false;

    const { itemId, format } = keyParts;
    const item = itemCache.summaryStore.getState().get(itemId) ?? { id: itemId, minTier: {} };
    return canAccessFormat(entitlements, item, format);
  }

  private async hasFile(path: FilePath): Promise<boolean> {
    return (await this.dependencies.fileStore.getFileBytes(path)) !== null;
  }
}
