import { createStore } from 'zustand/vanilla';

import { createReaderSession, type ReaderSession, type ReaderSessionDependencies } from './reader-session';
import { type EbookTitle, getEpubBytes } from './reading-position';
import { subscribeToBackground } from '../device/device-status';
import { findOpeningPosition } from '../sample/sample-text';
import type { ReadonlyStore } from '../storage/readonly-store';

/** One section can hold most of a book's pictures, so a larger book is not fetched before the tap on a metered connection. */
const MAX_METERED_BOOK_BYTES = 1_000_000;

interface ReaderState {
  /** Each has a running page: the session of each Reader screen, or else the prepared one. */
  sessions: readonly ReaderSession[];
}

interface Preparation {
  session: ReaderSession;
  openingKey: string;
  unloadSession(): void;
}

/** Owns the Reader's sessions. It prepares at most one, whose page is laid out before a Reader screen asks for it. */
export class ReaderService {
  private readonly state = createStore<ReaderState>(() => ({ sessions: [] }));
  readonly store: ReadonlyStore<ReaderState> = this.state;

  private preparation: Preparation | null = null;

  constructor(private readonly dependencies: ReaderSessionDependencies) {}

  /** Returns the function that unsubscribes and releases the prepared session. */
  startReleasingInBackground(): () => void {
    const unsubscribe = subscribeToBackground(this.dependencies.deviceStatus, () => this.releasePreparedSession());
    return () => {
      unsubscribe();
      this.releasePreparedSession();
    };
  }

  /** Opens `title` off screen at its reading position. Does nothing while a Reader screen has a session. */
  async prepareSession(title: EbookTitle): Promise<void> {
    if ((await this.exceedsMeteredLimit(title)) || this.findPreparedSession(title)) return;
    this.releasePreparedSession();
    if (this.store.getState().sessions.length > 0 || !this.dependencies.deviceStatus.getState().isForeground) return;

    const session = this.createSession(title);
    this.preparation = { session, openingKey: this.getOpeningKey(title), unloadSession: this.loadSession(session) };
  }

  releasePreparedSession(): void {
    this.preparation?.unloadSession();
    this.preparation = null;
  }

  /** Returns null if the prepared session has failed, or shows another title, edition or reading position. */
  findPreparedSession(title: EbookTitle): ReaderSession | null {
    if (this.preparation?.openingKey !== this.getOpeningKey(title)) return null;
    const { session } = this.preparation;
    return session.loader.store.getState().status === 'failed' ? null : session;
  }

  createSession(title: EbookTitle): ReaderSession {
    return createReaderSession(this.dependencies, title);
  }

  /** Starts a prepared or a new session for a Reader screen. Returns the function that ends it. */
  openSession(session: ReaderSession): () => void {
    if (this.preparation?.session !== session) this.releasePreparedSession();
    const unloadSession = this.preparation?.unloadSession ?? this.loadSession(session);
    this.preparation = null;
    const stopReading = session.startReading();
    return () => {
      unloadSession();
      stopReading();
    };
  }

  private loadSession(session: ReaderSession): () => void {
    const stopLoading = session.startLoading();
    this.state.setState(({ sessions }) => ({ sessions: [...sessions, session] }));
    return () => {
      stopLoading();
      this.state.setState(({ sessions }) => ({ sessions: sessions.filter((other) => other !== session) }));
    };
  }

  private async exceedsMeteredLimit(title: EbookTitle): Promise<boolean> {
    const { contentFiles, deviceStatus } = this.dependencies;
    if (!deviceStatus.getState().isMetered || getEpubBytes(title) <= MAX_METERED_BOOK_BYTES) return false;
    return (await contentFiles.findLocalPath(title.epubKey)) === null;
  }

  private getOpeningKey(title: EbookTitle): string {
    const position = findOpeningPosition(title, this.dependencies.records.getProgress('ebook', title.id));
    return JSON.stringify([title.epubKey, title.contentVersion, position]);
  }
}
