import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from './adapters';
import { type AppServices, loadAppServices } from './app-services';
import { loadServices, type Services } from './services';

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
  readonly store = createStore<SessionState>(() => ({ services: null, isAfterExpiry: false, retryLoading: null }));

  private readonly mutex = new Mutex();
  private cleanupTasks: (() => void)[] = [];
  private isExpired = false;

  /** Starts from the stored uid, because Firebase Auth can wait on the network before it reports one. */
  startFirstSession(adapters: Adapters): Promise<void> {
    return this.runLoadingTask(async () => {
      const app = await loadAppServices(adapters);
      const storedUid = await app.deviceStorage.readValue('uid', z.string().nullable());
      await this.switchSession(app, storedUid ?? null);
      app.auth.subscribeToUid((uid) => void this.runLoadingTask(() => this.switchSession(app, uid)));
    });
  }

  endSession(): void {
    for (const runTask of this.cleanupTasks) runTask();
    this.cleanupTasks = [];
  }

  private runLoadingTask(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.store.setState({ retryLoading: null });
      try {
        await task();
      } catch (error) {
        console.error('loading of the session failed', error);
        this.endSession();
        this.store.setState({ services: null, retryLoading: () => void this.runLoadingTask(task) });
      }
    });
  }

  private async switchSession(app: AppServices, uid: string | null): Promise<void> {
    if (this.store.getState().services?.uid === uid) return;

    this.endSession();
    // The action of a toast, such as Undo, belongs to the previous session.
    if (app.toasts.store.getState().toast?.action) app.toasts.dismissToast();
    await app.deviceStorage.writeValues({ uid });

    const services = await loadServices(app, {
      uid,
      registerCleanup: (task) => void this.cleanupTasks.unshift(task),
      onSessionExpired: () => {
        this.isExpired = true;
        void app.auth.signOut();
      },
    });
    const isAfterExpiry = this.isExpired && uid === null;
    if (isAfterExpiry) app.toasts.showError('You were signed out. Sign in again to carry on.');
    this.store.setState({ services, isAfterExpiry });
    this.isExpired = false;
  }
}
