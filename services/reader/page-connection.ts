import { createStore } from 'zustand/vanilla';

import { type ReaderCommand, type ReaderEvent, readerEventSchema } from '@/domain/reader/reader-protocol';

import type { ReaderViewHandle } from './reader-view';
import type { Logger } from '../logging/logger';
import type { ReadonlyStore } from '../storage/readonly-store';

type EventListener = (event: ReaderEvent) => void;

/** The app's end of the message bridge. */
export class PageConnection {
  private readonly state = createStore(() => ({ restartCount: 0 }));
  /** `restartCount` is the key of the Reader view. */
  readonly store: ReadonlyStore<{ restartCount: number }> = this.state;

  private view: ReaderViewHandle | null = null;
  private isPageStarted = false;
  private readonly listeners = new Set<EventListener>();
  private readonly retainedCommandByType = new Map<ReaderCommand['type'], ReaderCommand>();

  constructor(
    readonly id: string,
    private readonly logger: Logger,
  ) {}

  get isStarted(): boolean {
    return this.isPageStarted;
  }

  readonly attachView = (view: ReaderViewHandle | null): void => {
    this.view = view;
  };

  readonly receiveMessage = (message: string): void => {
    const event = this.parseEvent(message);
    if (!event) return;
    if (event.type === 'pageStarted') {
      this.isPageStarted = true;
      for (const command of this.retainedCommandByType.values()) this.sendCommand(command);
    }
    for (const listener of this.listeners) listener(event);
  };

  /** Replaces the page with a new one, which posts `pageStarted`. */
  restartPage(): void {
    this.state.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
  }

  subscribeToEvents(listener: EventListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Does nothing until the page has started. */
  sendCommand(command: ReaderCommand): void {
    if (this.isPageStarted) this.view?.postMessage(JSON.stringify(command));
  }

  /** Sends `command` now, and again whenever the page starts, until one of the same type replaces it. */
  sendRetainedCommand(command: ReaderCommand): void {
    this.retainedCommandByType.set(command.type, command);
    this.sendCommand(command);
  }

  private parseEvent(message: string): ReaderEvent | null {
    try {
      return readerEventSchema.parse(JSON.parse(message));
    } catch (error) {
      this.logger.logWarning('ignored a message that is not a ReaderEvent', error);
      return null;
    }
  }
}
