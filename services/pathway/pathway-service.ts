import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Pathway, PathwayDraft } from '@/domain/pathway/pathway';

import { buildArchive, getNextCreationTime, groupSeasons, type PastSeason, type Seasons } from './seasons';
import type { ItemCache } from '../catalog/item-cache';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import type { Logger } from '../logging/logger';
import { getCompletionTimes, listCompletionCandidateIds } from '../progress/completion';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { RecordService } from '../sync/record-service';
import type { ServerClock } from '../sync/server-clock';
import type { SyncService } from '../sync/sync-service';

export interface AssessmentDraft {
  /** The values answered so far, in question order. */
  draftValues: number[];
}

export interface PathwayDependencies {
  createId(): string;
  deviceStatus: DeviceStatusStore;
  itemCache: ItemCache;
  logger: Logger;
  records: RecordService;
  serverClock: ServerClock;
  sync: SyncService;
}

/** Starts, changes and archives seasons, which are `pathway` records, and holds the unfinished assessment. */
export class PathwayService {
  readonly store: ReadonlyStore<Seasons>;
  readonly draftStore: ReadonlyStore<AssessmentDraft>;

  private readonly state: StoreApi<Seasons>;
  private readonly archiveMutex = new Mutex();

  constructor(
    private readonly dependencies: PathwayDependencies,
    private readonly draft: StoreApi<AssessmentDraft>,
  ) {
    this.state = createStore(() => groupSeasons(this.listPathways()));
    this.store = this.state;
    this.draftStore = draft;
  }

  /** Keeps `store` current and archives each replaced season. Returns the function that stops it. */
  startFollowingRecords(): () => void {
    const { deviceStatus, records, sync } = this.dependencies;
    const updateSeasons = (): void => {
      this.state.setState(groupSeasons(this.listPathways()));
      this.archiveInBackground();
    };
    const unsubscribeFunctions = [
      records.store.subscribe((state, previous) => state.pathway !== previous.pathway && updateSeasons()),
      sync.store.subscribe(() => this.archiveInBackground()),
      subscribeToResume(deviceStatus, () => this.archiveInBackground()),
    ];
    updateSeasons();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  saveDraftValues(draftValues: number[]): void {
    this.draft.setState({ draftValues });
  }

  /**
   * Starts a season. The caller asks the member first when there is a `currentPathway`. When there is none and the
   * account turns out to have one, the new season becomes `offeredPathway` instead.
   */
  adoptPathway({ seasonName, items, assessment }: PathwayDraft): void {
    const { createId, records } = this.dependencies;
    const { currentPathway } = this.store.getState();
    // Before the first sync, the member has agreed to replace only the season that was made on this device.
    if (currentPathway?.needsConfirmation && !this.hasSynced()) this.discardSeason(currentPathway);

    records.saveRecord({
      kind: 'pathway',
      id: createId(),
      seasonName,
      items,
      assessment,
      createdAt: this.getNextCreationTime(),
      needsConfirmation: this.store.getState().currentPathway === null,
      skippedItemIds: [],
      archive: null,
    });
  }

  acceptOffer(pathway: Pathway): void {
    this.dependencies.records.updateRecord(pathway, {
      needsConfirmation: false,
      createdAt: this.getNextCreationTime(),
    });
  }

  /** Moves a season that never became the account's own, such as `offeredPathway`, to the past seasons. */
  discardSeason(pathway: Pathway): void {
    const { records, serverClock } = this.dependencies;
    records.updateRecord(pathway, { archive: buildArchive({ pathway, endedAt: serverClock.getNowMs() }, {}) });
  }

  setItemSkipped(pathway: Pathway, itemId: string, isSkipped: boolean): void {
    this.dependencies.records.updateSet(pathway, 'skippedItemIds', itemId, isSkipped);
  }

  private hasSynced(): boolean {
    return this.dependencies.sync.store.getState().firstSync === 'done';
  }

  private listPathways(): Pathway[] {
    return [...this.dependencies.records.store.getState().pathway.values()];
  }

  private getNextCreationTime(): number {
    return getNextCreationTime(this.listPathways(), this.dependencies.serverClock.getNowMs());
  }

  private archiveInBackground(): void {
    this.archiveMutex
      .runExclusive(() => this.archivePastSeasons())
      .catch((error: unknown) => this.dependencies.logger.logBackgroundError('archiving of seasons', error));
  }

  private async archivePastSeasons(): Promise<void> {
    // Until the first sync has ended, the device may lack progress that belongs in an archive.
    if (!this.hasSynced()) return;
    for (const season of this.store.getState().pastSeasons) {
      if (season.pathway.archive === null) await this.archiveSeason(season);
    }
  }

  private async archiveSeason(season: PastSeason): Promise<void> {
    const { itemCache, records } = this.dependencies;
    const progressById = records.store.getState().progress;
    const items = await Promise.all(
      listCompletionCandidateIds(progressById)
        .filter((courseId) => season.pathway.items.some(({ itemId }) => itemId === courseId))
        .map((courseId) => itemCache.detailStore.getState().get(courseId) ?? itemCache.fetchDetail(courseId)),
    );
    const courses = items.filter((item) => item.kind === 'course');
    records.updateRecord(season.pathway, { archive: buildArchive(season, getCompletionTimes(courses, progressById)) });
  }
}
