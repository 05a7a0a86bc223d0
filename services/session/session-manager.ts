import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from './adapters';
import { type Launch, loadLaunch } from './load-launch';
import { loadSession } from './load-session';
import type { Services } from './services';
import type { ReadonlyStore } from '../storage/readonly-store';

interface SessionState {
  /** Null until the first session has loaded, and after a session has failed to load. */
  services: Services | null;
  /** True in a guest session that began because the server refused the member's token. */
  isAfterExpiry: boolean;
  /** Null unless the last session failed to load. */
  retryLoading: (() => void) | null;
}

/** Replaces the services whenever the signed-in account changes. */
export class SessionManager {
  private readonly state = createStore<SessionState>(() => ({
    services: null,
    isAfterExpiry: false,
    retryLoading: null,
  }));
  readonly store: ReadonlyStore<SessionState> = this.state;

  private readonly mutex = new Mutex();
  private cleanupTasks: (() => void)[] = [];
  private isExpired = false;

  constructor(private readonly adapters: Adapters) {}

  /** Starts from the stored uid, because Firebase Auth can wait on the network before it reports one. */
  startFirstSession(): Promise<void> {
    return this.runLoadingTask(async () => {
      const launch = await loadLaunch(this.adapters);
      const storedUid = await launch.deviceStorage.readValue('uid', z.string().nullable());
      await this.switchSession(launch, storedUid ?? null);
      this.adapters.auth.subscribeToUid((uid) => void this.runLoadingTask(() => this.switchSession(launch, uid)));
    });
  }

  endSession(): void {
    for (const runTask of this.cleanupTasks) runTask();
    this.cleanupTasks = [];
  }

  private runLoadingTask(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.state.setState({ retryLoading: null });
      try {
        await task();
      } catch (error) {
        this.adapters.logger.logError('loading of the session failed', error);
        this.endSession();
        this.state.setState({ services: null, retryLoading: () => void this.runLoadingTask(task) });
      }
    });
  }

  private async switchSession(launch: Launch, uid: string | null): Promise<void> {
    if (this.store.getState().services?.uid === uid) return;

    const { toasts } = launch.services;
    this.endSession();
    // The action of a toast, such as Undo, belongs to the previous session.
    if (toasts.store.getState().toast?.action) toasts.dismissToast();
    await launch.deviceStorage.writeValues({ uid });

    const sessionServices = await loadSession(launch, {
      uid,
      registerCleanup: (task) => void this.cleanupTasks.unshift(task),
      onSessionExpired: () => {
        this.isExpired = true;
        void this.adapters.auth.signOut();
      },
    });
    const isAfterExpiry = this.isExpired && uid === null;
    if (isAfterExpiry) toasts.showError('You were signed out. Sign in again to carry on.');
    const services = { ...this.adapters, ...launch.services, ...sessionServices };
    this.state.setState({ services, isAfterExpiry });
    this.isExpired = false;
  }
}
