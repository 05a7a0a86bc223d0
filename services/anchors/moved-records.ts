import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { Anchor, MovedAnchor } from '@/domain/anchors/anchor';

import type { MoveCache, TitleVersion } from './move-cache';
import type { OpenVersions } from './open-versions';
import {
  ANCHORED_KINDS,
  type AnchoredRecord,
  applyMove,
  getRecordAnchor,
  getTitleId,
  isOfOtherVersion,
} from './record-anchors';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { RecordsByKind } from '../sync/record-table';

type AnchoredKind = AnchoredRecord['kind'];

export interface PendingMove {
  title: TitleVersion;
  anchor: Anchor;
}

interface MovedRecordsDependencies {
  moves: MoveCache;
  openVersions: OpenVersions;
  storedRecords: ReadonlyStore<RecordsByKind>;
}

/**
 * Shows each record in the version of its title that the device opens. The stored record never changes, so a move
 * cannot win a merge or look like a newer position, and no error adds up over several versions.
 */
export class MovedRecords {
  readonly store: ReadonlyStore<RecordsByKind>;

  private readonly state;
  private readonly pendingMovesByKind = new Map<AnchoredKind, PendingMove[]>();
  /** Keeps the identity of a moved record, so that lists do not render it again. */
  private readonly resultByRecord = new WeakMap<AnchoredRecord, { move: MovedAnchor; record: AnchoredRecord }>();

  constructor(private readonly dependencies: MovedRecordsDependencies) {
    this.state = createStore(() => dependencies.storedRecords.getState());
    this.store = this.state;
  }

  /** Calls `onUpdate` whenever `listPendingMoves` may have changed. Returns the function that unsubscribes. */
  startUpdating(onUpdate: () => void): () => void {
    const { moves, openVersions, storedRecords } = this.dependencies;
    const updateKinds = (kinds: readonly AnchoredKind[]): void => {
      this.updateKinds(kinds);
      onUpdate();
    };
    const unsubscribeFunctions = [
      storedRecords.subscribe((next, previous) =>
        updateKinds(ANCHORED_KINDS.filter((kind) => next[kind] !== previous[kind])),
      ),
      openVersions.store.subscribe(() => updateKinds(ANCHORED_KINDS)),
      moves.store.subscribe(() => updateKinds(ANCHORED_KINDS)),
    ];
    updateKinds(ANCHORED_KINDS);
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  listPendingMoves(): PendingMove[] {
    return ANCHORED_KINDS.flatMap((kind) => this.pendingMovesByKind.get(kind) ?? []);
  }

  private updateKinds(changedKinds: readonly AnchoredKind[]): void {
    const anchoredEntries = ANCHORED_KINDS.map((kind) => [
      kind,
      changedKinds.includes(kind) ? this.moveRecords(kind) : this.store.getState()[kind],
    ]);
    const records = { ...this.dependencies.storedRecords.getState(), ...Object.fromEntries(anchoredEntries) };
    if (!shallow(records, this.store.getState())) this.state.setState(records);
  }

  private moveRecords(kind: AnchoredKind): ReadonlyMap<string, AnchoredRecord> {
    const pendingMoves: PendingMove[] = [];
    const recordById = new Map<string, AnchoredRecord>();
    for (const [id, record] of this.dependencies.storedRecords.getState()[kind]) {
      recordById.set(id, this.moveRecord(record, pendingMoves));
    }
    this.pendingMovesByKind.set(kind, pendingMoves);
    const shownById: ReadonlyMap<string, AnchoredRecord> = this.store.getState()[kind];
    return shallow(recordById, shownById) ? shownById : recordById;
  }

  private moveRecord(record: AnchoredRecord, pendingMoves: PendingMove[]): AnchoredRecord {
    const { moves, openVersions } = this.dependencies;
    const id = getTitleId(record);
    const contentVersion = openVersions.store.getState().get(id);
    const anchor = getRecordAnchor(record);
    if (!anchor || contentVersion === undefined || contentVersion === anchor.contentVersion) return record;

    const title = { id, contentVersion };
    const move = moves.findMove(title, anchor);
    if (!move) {
      pendingMoves.push({ title, anchor });
      return this.selectUnmovedRecord(record, title);
    }

    const cachedResult = this.resultByRecord.get(record);
    const result =
      cachedResult?.move === move ? cachedResult : { move, record: applyMove(record, contentVersion, move) };
    this.resultByRecord.set(record, result);
    return result.record;
  }

  /** A position from another version is followed or offered only once it is moved. Until then the last one shows. */
  private selectUnmovedRecord(record: AnchoredRecord, title: TitleVersion): AnchoredRecord {
    if (record.kind !== 'progress' || !isOfOtherVersion(record, title)) return record;
    const shownProgress = this.store.getState().progress.get(record.id);
    return shownProgress?.contentVersion === title.contentVersion ? shownProgress : record;
  }
}
