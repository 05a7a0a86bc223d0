import { createStore } from 'zustand/vanilla';

import { FakePushService } from '@/dev/push.fake';
import { consoleLogger } from '@/services/logging/console-logger';
import { createMediaStore } from '@/services/media/media-store';
import type { Adapters } from '@/services/session/adapters';
import type { Services } from '@/services/session/services';
import { SessionManager } from '@/services/session/session-manager';

import { createFakeAccountAdapters } from './fake-account-adapters';
import { FakeAudioEngine } from './fake-audio-engine';
import { FakeAuthService } from './fake-auth-service';
import { FakeBillingService } from './fake-billing-service';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeReaderPage } from './fake-reader-page';
import { FakeServer, MEMBER_UID } from './fake-server';
import { FakeShareSheet } from './fake-share-sheet';
import { flushPromises } from './flush-promises';
import { MemoryFileStore } from './memory-file-store';
import { MemoryStorage } from './memory-storage';

const runningDevices = new Set<TestDevice>();
afterEach(() => runningDevices.forEach((device) => device.killApp()));

let idCount = 0;

/** IDs break ties between equal timestamps, which the fake clock makes common, so random ones would make results vary. */
function createSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** A phone that runs the real services on in-memory adapters. Its storage survives `killApp` and `launchApp`. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly status = createStore(() => ({ isOnline: true, isMetered: false, isForeground: true }));
  readonly push = new FakePushService();
  readonly readerPage = new FakeReaderPage();
  readonly audioEngine: FakeAudioEngine;
  readonly auth: FakeAuthService;
  readonly billing: FakeBillingService;
  readonly fileStore: MemoryFileStore;
  readonly shareSheet: FakeShareSheet;
  /** How far the device clock runs ahead of the server's. */
  clockSkewMs = 0;
  /** Applied at the next launch. */
  adapterOverrides: Partial<Adapters> = {};
  sessionManager!: SessionManager;

  constructor(
    readonly server = new FakeServer(),
    uid: string | null = MEMBER_UID,
  ) {
    this.audioEngine = new FakeAudioEngine(server.clock);
    this.auth = new FakeAuthService(uid);
    this.billing = new FakeBillingService(server);
    this.fileStore = new MemoryFileStore(server, () => this.status.getState().isOnline);
    this.shareSheet = new FakeShareSheet(this.fileStore);
  }

  get services() {
    return this.sessionManager.store.getState().services as Services;
  }

  /** Kills a running app first, and resolves after the launch's requests have been answered. */
  async launchApp() {
    this.killApp();
    runningDevices.add(this);
    this.sessionManager = new SessionManager({ ...this.createAdapters(), ...this.adapterOverrides });
    await this.sessionManager.startFirstSession();
    await flushPromises();
    return this;
  }

  /** Stops the app's timers and listeners, and discards whatever it tries to store while stopping. */
  killApp() {
    if (!runningDevices.delete(this)) return;
    const storedValues = new Map(this.storage.values);
    this.sessionManager.endSession();
    this.services.queryClient.clear();
    this.storage.values = storedValues;
  }

  async updateStatus(status: Partial<ReturnType<typeof this.status.getState>>) {
    this.status.setState(status);
    await flushPromises();
  }

  async switchAccount(uid: string | null) {
    this.auth.setUid(uid);
    await flushPromises();
  }

  private createAdapters(): Adapters {
    return {
      ...createFakeAccountAdapters(),
      apiUrl: 'https://api.test',
      audioEngine: this.audioEngine,
      auth: this.auth,
      clock: { getNowMs: () => this.server.clock.getNowMs() + this.clockSkewMs },
      createId: createSequentialId,
      deviceStatus: this.status,
      createBillingService: this.billing.createBillingService,
      createMediaStore,
      DateTimePicker: FakeDateTimePicker,
      fileStore: this.fileStore,
      logger: consoleLogger,
      push: this.push,
      ReaderView: this.readerPage.ReaderView,
      setNativeTheme: () => {},
      shareSheet: this.shareSheet,
      storeUrl: 'https://store.test/cairnway',
      keyValueStorage: this.storage,
      fetch: async (url, init) => {
        if (!this.status.getState().isOnline) throw new TypeError('Network request failed');
        const range = new Headers(init.headers).get('Range');
        return range ? this.fileStore.handleRangeRequest(url, range) : this.server.handleRequest(url, init);
      },
    };
  }
}
