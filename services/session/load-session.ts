import { loadBilling } from './load-billing';
import type { Launch } from './load-launch';
import type { SessionServices } from './services';
import { AccountDataService } from '../account/account-data-service';
import { loadAccountService } from '../account/account-service';
import { startRemovingDeletedAccounts } from '../account/deleted-accounts';
import { ProfileService } from '../account/profile-service';
import { SignUpName } from '../account/sign-up-name';
import { loadAnchorService } from '../anchors/anchor-service';
import { OpenVersions } from '../anchors/open-versions';
import { followOpenVersion } from '../anchors/playback-version';
import { ApiClient } from '../api/api-client';
import { createQueryKeys } from '../api/query-keys';
import { SignInService } from '../auth/sign-in-service';
import { loadItemCache } from '../catalog/item-cache';
import { loadCompanionService } from '../companion/companion-service';
import { loadDownloadService } from '../downloads/download-service';
import { loadDraftService } from '../drafts/draft-service';
import { deleteTemporaryFiles } from '../files/member-directories';
import { createFileTransfer } from '../files/transfer-file';
import { listStartedCourseIds } from '../library/reading-list';
import { ContentFiles } from '../media/content-files';
import { loadPathwayService } from '../pathway/load-pathway-service';
import { resumeOnReconnection, retryOnAccountChange } from '../playback/failure-recovery';
import { persistLastSource } from '../playback/last-source';
import { loadPlaybackService } from '../playback/playback-service';
import { RemotePosition } from '../playback/remote-position';
import { loadResumeRewind } from '../playback/resume-rewind';
import { failStalledStreams } from '../playback/stall-timeout';
import { TrackUris } from '../playback/track-uris';
import { getFinishedTitleIds, listCompletionCandidateIds } from '../progress/completion';
import { selectContinueLearningIds } from '../progress/continue-learning';
import { LearningTimeService } from '../progress/learning-time-service';
import { ReaderService } from '../reader/reader-service';
import { loadReminderService } from '../reminder/reminder-service';
import { loadKeyIdeaCache } from '../review/key-idea-cache';
import { GuestProgress } from '../sample/guest-progress';
import { replaceUnlockedSample } from '../sample/unlocked-sample';
import { StepTracker } from '../storefront/step-tracker';
import { RecordService } from '../sync/record-service';
import { RecordTable } from '../sync/record-table';
import { SyncService } from '../sync/sync-service';

/** The period during which one member, or the guest, uses the app. */
interface Session {
  /** Null for a guest. */
  uid: string | null;
  /** Registers work to do when the session ends. Tasks run in reverse order of registration. */
  registerCleanup(task: () => void): void;
  onSessionExpired(): void;
}

/** Creates and starts the services of a session, each after those that it depends on. */
export async function loadSession(launch: Launch, session: Session): Promise<SessionServices> {
  const { adapters, deviceId, deviceStorage, storedAccounts } = launch;
  const { apiUrl, audioEngine, auth, clock, createBillingService, createId, createMediaStore } = adapters;
  const { deviceStatus, fetch, fileStore, logger, passkeyClient, push, shareSheet } = adapters;
  const { queryClient, serverClock, storefrontCache, toasts } = launch.services;
  const { uid, registerCleanup, onSessionExpired } = session;
  const sessionEnd = new Promise<void>((resolve) => registerCleanup(resolve));

  // Requests and sync
  const storage = storedAccounts.getStorage(uid);
  const guestStorage = storedAccounts.getStorage(null);
  const signUpName = new SignUpName(auth, guestStorage);
  const onUpdateRequired = (): void => launch.services.appUpdate.requireUpdate();
  const api = new ApiClient({ apiUrl, auth, clock, fetch, onSessionExpired, onUpdateRequired, uid });
  const queryKeys = createQueryKeys(uid);
  const table = new RecordTable(storage);
  const [account, drafts, itemCache, keyIdeas] = await Promise.all([
    loadAccountService({ api, auth, logger, queryClient, queryKeys, signUpName, storage }),
    loadDraftService(storage),
    loadItemCache(storage, api),
    loadKeyIdeaCache(storage, api),
    table.loadRows(),
  ]);
  const sync = new SyncService({ api, clock, deviceStatus, logger, serverClock, table });
  const guestProgress = new GuestProgress({ guestStorage, sync, table });
  const { progress } = table.store.getState();
  itemCache.deleteDetailsExcept([...selectContinueLearningIds(progress.values()), ...listStartedCourseIds(progress)]);
  keyIdeas.deleteKeyIdeasExcept([...getFinishedTitleIds(progress.values()), ...listCompletionCandidateIds(progress)]);
  // Android suspends timers in the background, where the audio engine's status events continue.
  registerCleanup(audioEngine.subscribeToStatus(() => api.abortExpiredRequests()));
  if (uid !== null) {
    registerCleanup(() => queryClient.removeQueries({ queryKey: queryKeys.getMemberKey() }));
    registerCleanup(account.startRefreshing());
    registerCleanup(sync.startSyncing());
    await guestProgress.adoptRecords();
  }

  // Files
  await deleteTemporaryFiles(fileStore, uid).catch((error: unknown) =>
    logger.logBackgroundError('deletion of temporary files', error),
  );
  const transferFile = createFileTransfer({ createId, deviceStatus, fileStore, uid });
  const mediaStore = createMediaStore({ api, transferFile });
  const downloads = await loadDownloadService({
    account,
    clock,
    deviceStatus,
    deviceStorage,
    fileStore,
    itemCache,
    logger,
    mediaStore,
    serverClock,
    storage,
    transferFile,
    uid,
  });
  const contentFiles = new ContentFiles({
    downloads,
    fileStore,
    itemCache,
    logger,
    mediaStore,
    shareSheet,
    uid,
  });
  registerCleanup(downloads.startDownloading());

  // Records, in the version of each title that the device opens
  const openVersions = new OpenVersions({ downloads, itemCache });
  const anchors = await loadAnchorService({ account, api, deviceStatus, logger, openVersions, storage, table });
  const records = new RecordService({ anchors, createId, deviceId, serverClock, sync, table });
  const learningTime = new LearningTimeService(records, clock, createId);
  registerCleanup(openVersions.startTracking());
  registerCleanup(anchors.startMoving());

  // Playback, purchases, pathways and reminders
  const trackUris = new TrackUris({ contentFiles, downloads, logger, serverClock });
  const rewind = await loadResumeRewind(
    { contentFiles, logger, queryClient, queryKeys, records, serverClock },
    storage,
  );
  const [playback, { checkout, settlement }, pathways, reminders] = await Promise.all([
    loadPlaybackService({
      audioEngine,
      clock,
      deviceStatus,
      learningTime,
      records,
      rewind,
      storage,
      sync,
      toasts,
      trackUris,
    }),
    loadBilling({
      account,
      api,
      createBillingService,
      createId,
      deviceStatus,
      itemCache,
      logger,
      queryClient,
      queryKeys,
      storage,
      toasts,
      uid,
    }),
    loadPathwayService({
      createId,
      deviceStatus,
      guestStorage,
      itemCache,
      logger,
      records,
      serverClock,
      storage,
      sync,
      table,
      uid,
    }),
    loadReminderService({ clock, deviceStatus, logger, push, records, storage }),
  ]);
  const remoteAudioPosition = new RemotePosition({ playback, records });
  const stepTracker = new StepTracker({ playback, records, serverClock, storefrontCache });
  const reader = new ReaderService({
    contentFiles,
    createId,
    deviceStatus,
    fetch,
    fileStore,
    logger,
    mediaStore,
    playback,
    records,
    stepTracker,
    sync,
  });
  registerCleanup(reader.startReleasingInBackground());
  registerCleanup(playback.subscribeToEvents());
  registerCleanup(await persistLastSource({ downloads, itemCache, playback, storage }));
  registerCleanup(followOpenVersion({ openVersions, playback, records }));
  registerCleanup(failStalledStreams({ clock, deviceStatus, playback }));
  registerCleanup(resumeOnReconnection({ clock, deviceStatus, playback }));
  registerCleanup(retryOnAccountChange(account, playback));
  registerCleanup(replaceUnlockedSample(account, playback));
  registerCleanup(remoteAudioPosition.startFollowing());
  registerCleanup(await reminders.startScheduling());
  registerCleanup(stepTracker.startTracking());
  registerCleanup(pathways.startFollowingRecords());
  if (uid !== null) {
    registerCleanup(settlement.startSettling());
    registerCleanup(checkout.subscribeToStore());
  }
  registerCleanup(startRemovingDeletedAccounts({ api, logger, queryClient, queryKeys, storedAccounts, toasts, uid }));

  return {
    uid,
    account,
    accountData: new AccountDataService({ api, auth, contentFiles, logger, sessionEnd, storedAccounts, uid }),
    anchors,
    api,
    checkout,
    companion: await loadCompanionService(storage),
    contentFiles,
    downloads,
    drafts,
    guestProgress,
    itemCache,
    keyIdeas,
    learningTime,
    openVersions,
    pathways,
    playback,
    profile: new ProfileService({ account, api, auth, fetch }),
    queryKeys,
    reader,
    records,
    reminders,
    remoteAudioPosition,
    settlement,
    signIn: new SignInService({ account, api, auth, passkeyClient, playback, signUpName, sync, toasts, uid }),
    stepTracker,
    sync,
  };
}
