import type { CatalogItem } from '@/domain/catalog/catalog';

import { logBackgroundError } from '../api/log-background-error';
import type { CoreServices } from '../core-services';
import type { ContentUri } from '../media/content-files';
import type { MediaServices } from '../media/media-services';

/** A URL this close to its expiry could expire before the player has connected. */
const EXPIRY_MARGIN_MS = 30_000;

/** Resolves audio files to URIs, and holds one ahead of time so that the next chapter starts without a request. */
export class TrackUris {
  private prefetch: { audioKey: string; result?: ContentUri } | null = null;

  constructor(private readonly core: MediaServices & Pick<CoreServices, 'serverClock'>) {}

  async resolveUri(audioKey: string): Promise<ContentUri> {
    const prefetchedUri = this.prefetch?.audioKey === audioKey ? this.prefetch.result : undefined;
    this.prefetch = null;
    return prefetchedUri && !this.isExpired(prefetchedUri) ? prefetchedUri : this.core.contentFiles.getUri(audioKey);
  }

  /** Makes one attempt per `audioKey`. After a failure `resolveUri` asks again. */
  async prefetchUri(audioKey: string): Promise<void> {
    if (this.prefetch?.audioKey === audioKey) return;
    this.prefetch = { audioKey };
    const { prefetch } = this;
    try {
      prefetch.result = await this.core.contentFiles.getUri(audioKey);
    } catch (error) {
      logBackgroundError(`prefetch of audioKey "${audioKey}"`, error);
    }
  }

  getCoverUri({ id, coverUrl }: CatalogItem): string | undefined {
    return this.core.downloads.repository.coverUris.getState()[id] ?? coverUrl ?? undefined;
  }

  isExpired({ expiresAt }: ContentUri): boolean {
    return expiresAt !== null && this.core.serverClock.getNowMs() >= expiresAt - EXPIRY_MARGIN_MS;
  }
}
