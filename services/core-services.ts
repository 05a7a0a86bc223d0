import { type AccountService, loadAccountService } from './account/account-service';
import { ApiClient } from './api/api-client';
import type { AppServices } from './app-services';
import { type ItemCache, loadItemCache } from './catalog/item-cache';
import { selectContinueLearningIds } from './progress/continue-learning';
import { LearningTimeService } from './progress/learning-time-service';
import type { StorageNamespace } from './storage/storage-namespace';
import { RecordService } from './sync/record-service';
import { RecordTable } from './sync/record-table';
import { SyncService } from './sync/sync-service';

/** The period during which one member, or the guest, uses the app. */
export interface Session {
  /** Null for a guest. */
  uid: string | null;
  /** Registers work to do when the session ends. Tasks run in reverse order of registration. */
  registerCleanup(task: () => void): void;
  onSessionExpired(): void;
}

/** What every feature service can depend on. */
export interface CoreServices extends AppServices, Session {
  /** The storage of this session's member, or the guest's. */
  storage: StorageNamespace;
  api: ApiClient;
  account: AccountService;
  itemCache: ItemCache;
  records: RecordService;
  sync: SyncService;
  learningTime: LearningTimeService;
}

export async function loadCoreServices(app: AppServices, session: Session): Promise<CoreServices> {
  const { uid, registerCleanup } = session;
  const storage = app.getAccountStorage(uid);
  const api = new ApiClient({ ...app, ...session });
  const table = new RecordTable(storage);
  const [account, itemCache] = await Promise.all([
    loadAccountService(storage, api, app.auth),
    loadItemCache(storage, api),
    table.loadRows(),
  ]);

  const sync = new SyncService({ ...app, api, table });
  const records = new RecordService({ ...app, table, sync });
  const learningTime = new LearningTimeService(records, app.clock, app.createId);
  itemCache.deleteDetailsExcept(selectContinueLearningIds(table.store.getState().progress.values()));

  // Android suspends timers in the background, where the status events of playback continue.
  registerCleanup(app.audioEngine.subscribeToStatus(() => api.abortExpiredRequests()));
  if (uid !== null) {
    registerCleanup(() => app.queryClient.removeQueries({ queryKey: [uid] }));
    registerCleanup(account.startRefreshing(app.deviceStatus));
    registerCleanup(sync.startSyncing());
  }
  return { ...app, ...session, storage, api, account, itemCache, records, sync, learningTime };
}
