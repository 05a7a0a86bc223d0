import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { mergePathways, type Pathway, type PathwayDraft, pathwaySchema } from '@/domain/pathway/pathway';
import { syncPathwaysEndpoint } from '@/domain/pathway/pathway-endpoints';

import type { ApiClient } from '../api/api-client';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import type { Logger } from '../logging/logger';
import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import type { ServerClock } from '../sync/server-clock';

const stateSchema = z.object({
  currentPathway: pathwaySchema.nullable(),
  /** Versions that the server has not acknowledged. All of a guest's pathways are here. */
  pendingPathways: z.array(pathwaySchema),
  /** A pathway made on this device before signing in, until it is adopted or declined. */
  guestPathway: pathwaySchema.nullable(),
  /** The unfinished assessment: the values answered so far, in question order. */
  draftValues: z.array(z.int()),
});
type PathwayState = z.infer<typeof stateSchema>;

const INITIAL_STATE: PathwayState = { currentPathway: null, pendingPathways: [], guestPathway: null, draftValues: [] };

interface PathwayDependencies {
  api: ApiClient;
  createId(): string;
  deviceStatus: DeviceStatusStore;
  guestStorage: StorageNamespace;
  logger: Logger;
  serverClock: ServerClock;
  storage: StorageNamespace;
  uid: string | null;
}

/** Holds the pathway on the device, for guests too, and syncs a member's with the server. */
export class PathwayService {
  readonly store: ReadonlyStore<PathwayState>;

  private readonly syncMutex = new Mutex();

  constructor(
    private readonly dependencies: PathwayDependencies,
    private readonly state: StoreApi<PathwayState>,
  ) {
    this.store = state;
  }

  /** Syncs now and whenever the app or the connection returns. Returns the function that stops it. */
  startSyncing(): () => void {
    this.syncInBackground();
    return subscribeToResume(this.dependencies.deviceStatus, () => this.syncInBackground());
  }

  saveDraftValues(draftValues: number[]): void {
    this.state.setState({ draftValues });
  }

  declineGuestPathway(): void {
    this.state.setState({ guestPathway: null });
  }

  /** Makes `draft` the current pathway, which archives the previous one. */
  adoptPathway(draft: PathwayDraft): void {
    const nowMs = this.getNextTimestamp();
    this.state.setState({ guestPathway: null });
    this.savePathway({
      skippedItemIds: [],
      ...draft,
      id: this.dependencies.createId(),
      createdAt: nowMs,
      updatedAt: nowMs,
    });
  }

  setItemSkipped(itemId: string, isSkipped: boolean): void {
    const { currentPathway } = this.store.getState();
    if (!currentPathway) return;
    const otherIds = currentPathway.skippedItemIds.filter((id) => id !== itemId);
    this.savePathway({
      ...currentPathway,
      skippedItemIds: isSkipped ? [...otherIds, itemId] : otherIds,
      updatedAt: this.getNextTimestamp(),
    });
  }

  /** Sends pending versions and receives the current pathway. Rejects when the request fails. */
  async syncPathways(): Promise<void> {
    if (this.dependencies.uid === null) return;
    await this.syncMutex.runExclusive(async () => {
      const sentPathways = this.store.getState().pendingPathways;
      const response = await this.dependencies.api.sendRequest(syncPathwaysEndpoint, {
        body: { pathways: sentPathways },
      });

      const pendingPathways = this.store
        .getState()
        .pendingPathways.filter((pathway) => !sentPathways.includes(pathway));
      const [currentPathway = null] = mergePathways([response.currentPathway ?? [], pendingPathways].flat());
      this.state.setState({ currentPathway, pendingPathways });

      const { guestPathway } = this.store.getState();
      if (guestPathway && !currentPathway) this.adoptPathway(guestPathway);
    });
  }

  syncInBackground(): void {
    this.syncPathways().catch((error: unknown) => this.dependencies.logger.logBackgroundError('pathway sync', error));
  }

  /** A change must be later than the version that it replaces, also within one millisecond. */
  private getNextTimestamp(): number {
    return Math.max(
      this.dependencies.serverClock.getNowMs(),
      (this.store.getState().currentPathway?.updatedAt ?? 0) + 1,
    );
  }

  private savePathway(pathway: Pathway): void {
    const currentPathway = pathwaySchema.parse(pathway);
    this.state.setState((state) => ({
      currentPathway,
      pendingPathways: mergePathways([...state.pendingPathways, currentPathway]),
    }));
    this.syncInBackground();
  }
}

function loadStore(storage: StorageNamespace): Promise<StoreApi<PathwayState>> {
  return loadPersistedStore(storage, 'pathway', stateSchema, INITIAL_STATE);
}

/** Moves the guest's pathway and answers to the member who signed in, so that no later account sees them. */
function transferGuestState(guestStore: StoreApi<PathwayState>, memberStore: StoreApi<PathwayState>): void {
  const { currentPathway, draftValues } = guestStore.getState();
  if (!currentPathway && draftValues.length === 0) return;
  memberStore.setState({ guestPathway: currentPathway, draftValues });
  guestStore.setState(INITIAL_STATE);
}

export async function loadPathwayService(dependencies: PathwayDependencies): Promise<PathwayService> {
  const { guestStorage, storage, uid } = dependencies;
  const state = await loadStore(storage);
  if (uid !== null) transferGuestState(await loadStore(guestStorage), state);
  return new PathwayService(dependencies, state);
}
