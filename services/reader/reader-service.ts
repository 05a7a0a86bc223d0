import { createStore } from 'zustand/vanilla';

import { PageConnection } from './page-connection';
import { createReaderSession, type ReaderSession, type ReaderSessionDependencies } from './reader-session';
import { type EbookTitle, getEpubBytes } from './reading-position';
import { subscribeToBackground } from '../device/device-status';
import type { Logger } from '../logging/logger';
import { findOpeningPosition } from '../sample/sample-text';
import type { ReadonlyStore } from '../storage/readonly-store';

/** One section can hold most of a book's pictures, so a larger book is not fetched before the tap on a metered connection. */
const MAX_METERED_BOOK_BYTES = 1_000_000;

interface ReaderServiceDependencies extends ReaderSessionDependencies {
  createId(): string;
  logger: Logger;
}

interface ReaderState {
  /** Each has a running page: the session of each Reader screen, or else the prepared one. */
  sessions: readonly ReaderSession[];
  /** A running page without a book, which the next Reader screen takes unless its book is prepared. */
  emptyPage: PageConnection | null;
}

interface Preparation {
  session: ReaderSession;
  openingKey: string;
  unloadSession(): void;
}

/** Owns the Reader's pages. Before a Reader screen asks for one, it runs at most one prepared book and one empty page. */
export class ReaderService {
  private readonly state = createStore<ReaderState>(() => ({ sessions: [], emptyPage: null }));
  readonly store: ReadonlyStore<ReaderState> = this.state;

  private preparation: Preparation | null = null;

  constructor(private readonly dependencies: ReaderServiceDependencies) {}

  /** Returns the function that unsubscribes and releases the hidden pages. */
  startReleasingInBackground(): () => void {
    const unsubscribe = subscribeToBackground(this.dependencies.deviceStatus, () => this.releaseHiddenPages());
    return () => {
      unsubscribe();
      this.releaseHiddenPages();
    };
  }

  /** Starts a page and decodes its fonts, which needs no request. */
  startEmptyPage(): void {
    if (this.canStartHiddenPage() && !this.store.getState().emptyPage) {
      this.state.setState({ emptyPage: this.createPage() });
    }
  }

  /** Opens `title` off screen at its reading position. On a metered connection it fetches no book over `maxMeteredBytes`. */
  async prepareSession(title: EbookTitle, maxMeteredBytes = MAX_METERED_BOOK_BYTES): Promise<void> {
    if ((await this.exceedsMeteredLimit(title, maxMeteredBytes)) || this.findPreparedSession(title)) return;
    this.releasePreparedSession();
    if (!this.canStartHiddenPage()) return;

    const session = createReaderSession(this.dependencies, title, this.createPage());
    this.preparation = { session, openingKey: this.getOpeningKey(title), unloadSession: this.loadSession(session) };
  }

  releaseHiddenPages(): void {
    this.releasePreparedSession();
    this.state.setState({ emptyPage: null });
  }

  /** Returns null if the prepared session has failed, or shows another title, edition or reading position. */
  findPreparedSession(title: EbookTitle): ReaderSession | null {
    if (this.preparation?.openingKey !== this.getOpeningKey(title)) return null;
    const { session } = this.preparation;
    return session.loader.store.getState().status === 'failed' ? null : session;
  }

  createSession(title: EbookTitle): ReaderSession {
    return createReaderSession(this.dependencies, title, this.store.getState().emptyPage ?? this.createPage());
  }

  /** Starts a prepared or a new session for a Reader screen. Returns the function that ends it. */
  openSession(session: ReaderSession): () => void {
    if (this.preparation?.session !== session) this.releasePreparedSession();
    const unloadSession = this.preparation?.unloadSession ?? this.loadSession(session);
    this.preparation = null;
    this.state.setState({ emptyPage: null });
    const stopReading = session.startReading();
    return () => {
      unloadSession();
      stopReading();
    };
  }

  private createPage(): PageConnection {
    return new PageConnection(this.dependencies.createId(), this.dependencies.logger);
  }

  /** False in the background, and while a Reader screen has a session. */
  private canStartHiddenPage(): boolean {
    const hasOpenSession = this.store.getState().sessions.some((session) => session !== this.preparation?.session);
    return !hasOpenSession && this.dependencies.deviceStatus.getState().isForeground;
  }

  private releasePreparedSession(): void {
    this.preparation?.unloadSession();
    this.preparation = null;
  }

  private loadSession(session: ReaderSession): () => void {
    const stopLoading = session.startLoading();
    this.state.setState(({ sessions }) => ({ sessions: [...sessions, session] }));
    return () => {
      stopLoading();
      this.state.setState(({ sessions }) => ({ sessions: sessions.filter((other) => other !== session) }));
    };
  }

  private async exceedsMeteredLimit(title: EbookTitle, maxMeteredBytes: number): Promise<boolean> {
    const { contentFiles, deviceStatus } = this.dependencies;
    if (!deviceStatus.getState().isMetered || getEpubBytes(title) <= maxMeteredBytes) return false;
    return (await contentFiles.findLocalPath(title.epubKey)) === null;
  }

  private getOpeningKey(title: EbookTitle): string {
    const position = findOpeningPosition(title, this.dependencies.records.getProgress('ebook', title.id));
    return JSON.stringify([title.epubKey, title.contentVersion, position]);
  }
}
