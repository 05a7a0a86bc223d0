import type { CatalogItem } from '@/domain/catalog/catalog';

import type { DownloadService } from '../downloads/download-service';
import type { Logger } from '../logging/logger';
import type { ContentFiles, ContentUri } from '../media/content-files';
import type { ServerClock } from '../sync/server-clock';

/** A URL this close to its expiry could expire before the player has connected. */
const EXPIRY_MARGIN_MS = 30_000;

interface TrackUrisDependencies {
  contentFiles: ContentFiles;
  downloads: DownloadService;
  logger: Logger;
  serverClock: ServerClock;
}

/** Resolves audio files to URIs, and holds one ahead of time so that the next chapter starts without a request. */
export class TrackUris {
  private prefetch: { audioKey: string; result?: ContentUri } | null = null;

  constructor(private readonly dependencies: TrackUrisDependencies) {}

  async resolveUri(audioKey: string): Promise<ContentUri> {
    const prefetchedUri = this.prefetch?.audioKey === audioKey ? this.prefetch.result : undefined;
    this.prefetch = null;
    return prefetchedUri && !this.isExpired(prefetchedUri)
      ? prefetchedUri
      : this.dependencies.contentFiles.getUri(audioKey);
  }

  /** Makes one attempt per `audioKey`. After a failure `resolveUri` asks again. */
  async prefetchUri(audioKey: string): Promise<void> {
    if (this.prefetch?.audioKey === audioKey) return;
    this.prefetch = { audioKey };
    const { prefetch } = this;
    try {
      prefetch.result = await this.dependencies.contentFiles.getUri(audioKey);
    } catch (error) {
      this.dependencies.logger.logBackgroundError(`prefetch of audioKey "${audioKey}"`, error);
    }
  }

  getCoverUri({ id, coverUrl }: CatalogItem): string | undefined {
    return this.dependencies.downloads.coverUriStore.getState()[id] ?? coverUrl ?? undefined;
  }

  isExpired({ expiresAt }: ContentUri): boolean {
    return expiresAt !== null && this.dependencies.serverClock.getNowMs() >= expiresAt - EXPIRY_MARGIN_MS;
  }
}
