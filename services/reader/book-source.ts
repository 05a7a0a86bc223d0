import type { FetchFunction } from '@/domain/api/endpoint-request';

import type { FilePath, FileStore } from '../files/file-store';
import type { ContentFiles } from '../media/content-files';
import type { MediaStore } from '../media/media-store';

const RANGE_TIMEOUT_MS = 20_000;
/** Each repeated attempt signs a new URL, because the previous one may have expired. */
const RANGE_ATTEMPT_COUNT = 2;

export interface BookSourceDependencies {
  contentFiles: ContentFiles;
  fetch: FetchFunction;
  fileStore: FileStore;
  mediaStore: MediaStore;
}

interface BookSourceOptions {
  fileKey: string;
  /** For a cached copy that could not be opened. */
  ignoresCache: boolean;
  signal: AbortSignal;
}

/** The bytes of an EPUB: from the device if it has the file, and by HTTP range requests until it does. */
export class BookSource {
  private signedUrl: Promise<string> | null = null;
  private download: Promise<FilePath> | null = null;
  private completePath: FilePath | null = null;

  constructor(
    private readonly dependencies: BookSourceDependencies,
    private readonly options: BookSourceOptions,
  ) {}

  /** Rejects unless the device has a copy that the member may open or the server signs a URL. */
  async checkAccess(): Promise<void> {
    if (!(await this.findLocalPath())) await this.getSignedUrl();
  }

  /** Waits for the whole file if the range request fails or the server ignores `Range`. */
  async readBytes(offset: number, length: number): Promise<Uint8Array> {
    const localPath = await this.findLocalPath();
    const rangeBytes = localPath ? null : await this.fetchRange(offset, length);
    if (rangeBytes) return rangeBytes;
    return this.dependencies.fileStore.readBytes(localPath ?? (await this.fetchWholeFile()), offset, length);
  }

  /** Transfers nothing if the device has the file. Concurrent calls share one transfer. */
  async fetchWholeFile(): Promise<FilePath> {
    const { fileKey, ...options } = this.options;
    this.download ??= this.dependencies.contentFiles.getLocalPath(fileKey, options);
    try {
      this.completePath = await this.download;
      return this.completePath;
    } catch (error) {
      this.download = null;
      throw error;
    }
  }

  /** Not cached, because the member can remove a download while its book is prepared. */
  private async findLocalPath(): Promise<FilePath | null> {
    const { fileKey, ignoresCache } = this.options;
    return this.completePath ?? this.dependencies.contentFiles.findLocalPath(fileKey, ignoresCache);
  }

  private getSignedUrl(): Promise<string> {
    this.signedUrl ??= this.dependencies.mediaStore.getSignedUrl(this.options.fileKey).then(({ url }) => url);
    return this.signedUrl;
  }

  /** Resolves to null after `RANGE_ATTEMPT_COUNT` failures. Rejects if a URL cannot be signed. */
  private async fetchRange(offset: number, length: number): Promise<Uint8Array | null> {
    for (let attemptIndex = 0; attemptIndex < RANGE_ATTEMPT_COUNT; attemptIndex += 1) {
      const url = await this.getSignedUrl();
      // A failure that persists is reported by `fetchWholeFile`.
      const bytes = await this.requestRange(url, offset, length).catch(() => null);
      if (bytes?.length === length) return bytes;
      this.options.signal.throwIfAborted();
      this.signedUrl = null;
    }
    return null;
  }

  private async requestRange(url: string, offset: number, length: number): Promise<Uint8Array | null> {
    const response = await this.dependencies.fetch(url, {
      headers: { Range: `bytes=${offset}-${offset + length - 1}` },
      cache: 'no-store',
      signal: AbortSignal.any([this.options.signal, AbortSignal.timeout(RANGE_TIMEOUT_MS)]),
    });
    if (response.status === 206) return new Uint8Array(await response.arrayBuffer());

    // With status 200 the body is the whole file.
    await response.body?.cancel();
    return null;
  }
}
