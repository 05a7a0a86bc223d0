import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from './adapters';
import type { AccountDataService } from '../account/account-data-service';
import type { AccountService } from '../account/account-service';
import type { ProfileService } from '../account/profile-service';
import type { AnchorService } from '../anchors/anchor-service';
import type { OpenVersions } from '../anchors/open-versions';
import type { ApiClient } from '../api/api-client';
import type { QueryKeys } from '../api/query-keys';
import type { AppUpdateService } from '../app-update/app-update-service';
import type { SignInService } from '../auth/sign-in-service';
import type { CheckoutService } from '../billing/checkout-service';
import type { SettlementService } from '../billing/settlement-service';
import type { ItemCache } from '../catalog/item-cache';
import type { CompanionService } from '../companion/companion-service';
import type { AppearanceService } from '../device/appearance';
import type { DeviceStatusStore } from '../device/device-status';
import type { DownloadService } from '../downloads/download-service';
import type { DraftService } from '../drafts/draft-service';
import type { ToastService } from '../feedback/toast-service';
import type { ContentFiles } from '../media/content-files';
import type { PathwayService } from '../pathway/pathway-service';
import type { PlaybackService } from '../playback/playback-service';
import type { RemotePosition } from '../playback/remote-position';
import type { LearningTimeService } from '../progress/learning-time-service';
import type { ReaderService } from '../reader/reader-service';
import type { ReaderSettingsService } from '../reader/reader-settings-service';
import type { ReminderService } from '../reminder/reminder-service';
import type { KeyIdeaCache } from '../review/key-idea-cache';
import type { GuestProgress } from '../sample/guest-progress';
import type { StepTracker } from '../storefront/step-tracker';
import type { StorefrontCache } from '../storefront/storefront-cache';
import type { RecordService } from '../sync/record-service';
import type { ServerClock } from '../sync/server-clock';
import type { SyncService } from '../sync/sync-service';

/** The adapters that hooks and screens call themselves. */
type PlatformServices = Pick<
  Adapters,
  | 'auth'
  | 'clock'
  | 'createId'
  | 'DateTimePicker'
  | 'fileStore'
  | 'logger'
  | 'passkeyClient'
  | 'photoPicker'
  | 'push'
  | 'ReaderView'
  | 'shareSheet'
  | 'storeUrl'
>;

/** Services that last for the whole launch, whoever is signed in. */
export interface LaunchServices {
  appearance: AppearanceService;
  appUpdate: AppUpdateService;
  deviceStatus: DeviceStatusStore;
  queryClient: QueryClient;
  readerSettings: ReaderSettingsService;
  serverClock: ServerClock;
  storefrontCache: StorefrontCache;
  toasts: ToastService;
}

/** Services of one member or of the guest. They are replaced when the account changes, so no state passes on. */
export interface SessionServices {
  /** Null for a guest. */
  uid: string | null;
  account: AccountService;
  accountData: AccountDataService;
  anchors: AnchorService;
  api: ApiClient;
  checkout: CheckoutService;
  companion: CompanionService;
  contentFiles: ContentFiles;
  downloads: DownloadService;
  drafts: DraftService;
  guestProgress: GuestProgress;
  itemCache: ItemCache;
  keyIdeas: KeyIdeaCache;
  learningTime: LearningTimeService;
  openVersions: OpenVersions;
  pathways: PathwayService;
  playback: PlaybackService;
  profile: ProfileService;
  queryKeys: QueryKeys;
  reader: ReaderService;
  records: RecordService;
  reminders: ReminderService;
  remoteAudioPosition: RemotePosition;
  settlement: SettlementService;
  signIn: SignInService;
  stepTracker: StepTracker;
  sync: SyncService;
}

/** What `useServices` returns. A service never depends on this type: it names its own dependencies. */
export type Services = PlatformServices & LaunchServices & SessionServices;
