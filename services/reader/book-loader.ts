import { fromByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, NetworkError } from '@/domain/api/api-error';
import { BLOCK_BYTES, type PageNavigation, type ReaderEvent } from '@/domain/reader/reader-protocol';

import { BookSource, type BookSourceDependencies } from './book-source';
import type { PageConnection } from './page-connection';
import { type EbookTitle, getEpubBytes } from './reading-position';
import type { ReadonlyStore } from '../storage/readonly-store';

interface BookLoaderDependencies {
  title: EbookTitle;
  page: PageConnection;
  sourceDependencies: BookSourceDependencies;
  getOpeningNavigation(): PageNavigation;
}

interface LoadingState {
  status: 'loading' | 'open' | 'failed';
  error: unknown;
  /** The last failure of `fetchRemainder`. The book stays open, on range requests. */
  remainderError: unknown;
}

/** Opens the book whenever the page has started, and serves the page its blocks. */
export class BookLoader {
  private readonly state = createStore<LoadingState>(() => ({
    status: 'loading',
    error: null,
    remainderError: null,
  }));
  readonly store: ReadonlyStore<LoadingState> = this.state;

  private abortController = new AbortController();
  private source: BookSource;
  private pageStartCount = 0;

  constructor(private readonly dependencies: BookLoaderDependencies) {
    this.source = this.createSource(false);
  }

  /** Returns the function that stops loading. */
  startLoading(): () => void {
    const { page } = this.dependencies;
    this.replaceSource(false);
    const unsubscribe = page.subscribeToEvents((event) => this.reportFailure(this.handleEvent(event)));
    if (page.isStarted) this.reportFailure(this.openBook());
    return () => {
      unsubscribe();
      this.abortController.abort();
    };
  }

  retryLoading(): void {
    // Any failure but a network error can come from a corrupt cached file.
    this.replaceSource(!(this.store.getState().error instanceof NetworkError));
    this.state.setState(this.store.getInitialState());
    this.dependencies.page.restartPage();
  }

  /** Calls `fetchRemainder` whenever `status` becomes `open`. Returns the function that unsubscribes. */
  startFetchingRemainder(): () => void {
    if (this.store.getState().status === 'open') this.fetchRemainder();
    return this.store.subscribe(({ status }, previous) => {
      if (status === 'open' && previous.status !== 'open') this.fetchRemainder();
    });
  }

  /** Stores the whole file on the device, so that no later section needs the network. */
  fetchRemainder(): void {
    const { signal } = this.abortController;
    this.source.fetchWholeFile().then(
      () => this.state.setState({ remainderError: null }),
      (error: unknown) => {
        if (signal.aborted) return;
        const isRefused = hasErrorCode(error, 'entitlement_required');
        this.state.setState(isRefused ? { status: 'failed', error } : { remainderError: error });
      },
    );
  }

  private createSource(ignoresCache: boolean): BookSource {
    const { sourceDependencies, title } = this.dependencies;
    const { signal } = this.abortController;
    return new BookSource(sourceDependencies, { fileKey: title.epubKey, ignoresCache, signal });
  }

  private replaceSource(ignoresCache: boolean): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.source = this.createSource(ignoresCache);
    // The URL is signed while the page starts.
    this.reportFailure(this.source.checkAccess());
  }

  private async handleEvent(event: ReaderEvent): Promise<void> {
    if (event.type === 'pageStarted') await this.openBook();
    if (event.type === 'blocksRequested') await this.sendBlocks(event.firstIndex, event.blockCount);
    if (event.type === 'pageFailed') throw new Error(`the Reader page failed: ${event.message}`);
    if (event.type === 'locationChanged' && this.store.getState().status === 'loading') {
      this.state.setState({ status: 'open' });
    }
  }

  private async openBook(): Promise<void> {
    const { page, title, getOpeningNavigation } = this.dependencies;
    this.pageStartCount += 1;
    const { pageStartCount } = this;
    await this.source.checkAccess();
    // A page that restarted during `checkAccess` has its own call, and must receive `openBook` only once.
    if (pageStartCount !== this.pageStartCount) return;
    this.state.setState({ status: 'loading' });
    page.sendCommand({
      type: 'openBook',
      fileBytes: getEpubBytes(title),
      sectionCharacterCounts: title.ebook.sectionCharacterCounts,
      ...getOpeningNavigation(),
    });
  }

  private async sendBlocks(firstIndex: number, blockCount: number): Promise<void> {
    const { page, title } = this.dependencies;
    const { signal } = this.abortController;
    const offset = firstIndex * BLOCK_BYTES;
    const bytes = await this.source.readBytes(offset, Math.min(blockCount * BLOCK_BYTES, getEpubBytes(title) - offset));
    // After a retry the page is a new one, which may be waiting for another `blockCount` at `firstIndex`.
    signal.throwIfAborted();
    page.sendCommand({ type: 'receiveBlocks', firstIndex, base64: fromByteArray(bytes) });
  }

  private reportFailure(operation: Promise<unknown>): void {
    const { signal } = this.abortController;
    operation.catch((error: unknown) => {
      if (!signal.aborted) this.state.setState({ status: 'failed', error });
    });
  }
}
