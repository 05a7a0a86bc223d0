import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { mergePathways, type Pathway, type PathwayDraft, pathwaySchema } from '@/domain/pathway/pathway';
import { syncPathwaysEndpoint } from '@/domain/pathway/pathway-endpoints';

import { logBackgroundError } from '../api/log-background-error';
import type { CoreServices } from '../core-services';
import { subscribeToResume } from '../device/device-status';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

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

/** Holds the pathway on the device, for guests too, and syncs a member's with the server. */
export class PathwayService {
  private readonly syncMutex = new Mutex();

  constructor(
    readonly store: StoreApi<PathwayState>,
    private readonly core: Pick<CoreServices, 'api' | 'uid' | 'createId' | 'serverClock'>,
  ) {}

  /** Makes `draft` the current pathway, which archives the previous one. */
  adoptPathway(draft: PathwayDraft): void {
    const nowMs = this.getNextTimestamp();
    this.store.setState({ guestPathway: null });
    this.savePathway({ skippedItemIds: [], ...draft, id: this.core.createId(), createdAt: nowMs, updatedAt: nowMs });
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
    if (this.core.uid === null) return;
    await this.syncMutex.runExclusive(async () => {
      const sentPathways = this.store.getState().pendingPathways;
      const response = await this.core.api.sendRequest(syncPathwaysEndpoint, { body: { pathways: sentPathways } });

      const pendingPathways = this.store
        .getState()
        .pendingPathways.filter((pathway) => !sentPathways.includes(pathway));
      const [currentPathway = null] = mergePathways([response.currentPathway ?? [], pendingPathways].flat());
      this.store.setState({ currentPathway, pendingPathways });

      const { guestPathway } = this.store.getState();
      if (guestPathway && !currentPathway) this.adoptPathway(guestPathway);
    });
  }

  syncInBackground(): void {
    this.syncPathways().catch((error: unknown) => logBackgroundError('pathway sync', error));
  }

  /** A change must be later than the version that it replaces, also within one millisecond. */
  private getNextTimestamp(): number {
    return Math.max(this.core.serverClock.getNowMs(), (this.store.getState().currentPathway?.updatedAt ?? 0) + 1);
  }

  private savePathway(pathway: Pathway): void {
    const currentPathway = pathwaySchema.parse(pathway);
    this.store.setState((state) => ({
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

export async function loadPathwayService(core: CoreServices): Promise<PathwayService> {
  const service = new PathwayService(await loadStore(core.storage), core);
  if (core.uid === null) return service;

  transferGuestState(await loadStore(core.getAccountStorage(null)), service.store);
  core.registerCleanup(subscribeToResume(core.deviceStatus, () => service.syncInBackground()));
  service.syncInBackground();
  return service;
}
