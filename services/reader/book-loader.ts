import { fromByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';

import { NetworkError } from '@/domain/api/api-error';
import { BLOCK_BYTES, type PageNavigation, type ReaderEvent } from '@/domain/reader/reader-protocol';

import type { PageConnection } from './page-connection';
import type { EbookTitle } from './reading-position';
import type { FilePath, FileStore, TransferProgress } from '../files/file-store';
import type { ContentFiles } from '../media/content-files';
import type { ReadonlyStore } from '../storage/readonly-store';

interface BookLoaderDependencies {
  title: EbookTitle;
  page: PageConnection;
  contentFiles: ContentFiles;
  fileStore: FileStore;
  getOpeningNavigation(): PageNavigation;
}

interface LoadingState {
  status: 'loading' | 'open' | 'failed';
  error: unknown;
  downloadedPercent: number;
  /** Each attempt needs a new page, so this is the key of the Reader view. */
  attemptIndex: number;
}

/** Fetches the EPUB while the page starts, opens it whenever the page has started, and serves the page its blocks. */
export class BookLoader {
  private readonly state = createStore<LoadingState>(() => ({
    status: 'loading',
    error: null,
    downloadedPercent: 0,
    attemptIndex: 0,
  }));
  readonly store: ReadonlyStore<LoadingState> = this.state;

  private abortController = new AbortController();
  private localPath: Promise<FilePath> | null = null;
  private ignoresCache = false;

  constructor(private readonly dependencies: BookLoaderDependencies) {}

  /** Returns the function that stops loading. */
  startLoading(): () => void {
    this.abortController = new AbortController();
    this.localPath = null;
    this.reportFailure(this.getLocalPath());
    const unsubscribe = this.dependencies.page.subscribeToEvents((event) =>
      this.reportFailure(this.handleEvent(event)),
    );
    return () => {
      unsubscribe();
      this.abortController.abort();
    };
  }

  retryLoading(): void {
    // Any failure but a network error can come from a corrupt cached file.
    this.ignoresCache = !(this.store.getState().error instanceof NetworkError);
    this.localPath = null;
    this.state.setState(({ attemptIndex }) => ({ ...this.store.getInitialState(), attemptIndex: attemptIndex + 1 }));
  }

  private getLocalPath(): Promise<FilePath> {
    const { contentFiles, title } = this.dependencies;
    this.localPath ??= contentFiles.getLocalPath(title.epubKey, {
      ignoresCache: this.ignoresCache,
      signal: this.abortController.signal,
      onProgress: (progress) => this.updateDownloadedPercent(progress),
    });
    return this.localPath;
  }

  private updateDownloadedPercent({ receivedBytes, totalBytes }: TransferProgress): void {
    if (totalBytes) this.state.setState({ downloadedPercent: Math.floor((receivedBytes / totalBytes) * 100) });
  }

  private async handleEvent(event: ReaderEvent): Promise<void> {
    if (event.type === 'pageStarted') await this.openBook();
    if (event.type === 'blockRequested') await this.sendBlock(event.blockIndex);
    if (event.type === 'pageFailed') throw new Error(`the Reader page failed: ${event.message}`);
    if (event.type === 'locationChanged' && this.store.getState().status === 'loading') {
      this.state.setState({ status: 'open' });
    }
  }

  private async openBook(): Promise<void> {
    const { page, title, getOpeningNavigation } = this.dependencies;
    await this.getLocalPath();
    this.state.setState({ status: 'loading' });
    page.sendCommand({
      type: 'openBook',
      fileBytes: title.bytesByFileKey[title.epubKey] ?? 0,
      sectionCharacterCounts: title.ebook.sectionCharacterCounts,
      ...getOpeningNavigation(),
    });
  }

  private async sendBlock(blockIndex: number): Promise<void> {
    const { page, fileStore } = this.dependencies;
    const bytes = await fileStore.readBytes(await this.getLocalPath(), blockIndex * BLOCK_BYTES, BLOCK_BYTES);
    page.sendCommand({ type: 'receiveBlock', blockIndex, base64: fromByteArray(bytes) });
  }

  private reportFailure(operation: Promise<unknown>): void {
    const { signal } = this.abortController;
    operation.catch((error: unknown) => {
      if (!signal.aborted) this.state.setState({ status: 'failed', error });
    });
  }
}
