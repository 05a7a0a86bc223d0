import { z } from 'zod';

import {
  type Anchor,
  MAX_MOVED_ANCHOR_COUNT,
  moveAnchorsEndpoint,
  type MovedAnchor,
  movedAnchorSchema,
  versionFilesSchema,
} from '@/domain/anchors/anchor';

import type { OpenVersions } from './open-versions';
import type { ApiClient } from '../api/api-client';
import { loadPersistedCollection, type PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import { selectBatch } from '../sync/select-batch';

const storedMovesSchema = z.object({ contentVersion: z.string(), moveByKey: z.record(z.string(), movedAnchorSchema) });
type StoredMoves = z.infer<typeof storedMovesSchema>;

export interface TitleVersion {
  id: string;
  contentVersion: string;
}

interface MoveCacheDependencies {
  api: ApiClient;
  openVersions: OpenVersions;
  storage: StorageNamespace;
}

function getAnchorKey({ format, contentVersion, position, percent }: Anchor): string {
  return [format, contentVersion, position, percent].join(' ');
}

/** Asks the server where anchors are in a version of a title, and keeps the answers for offline use. */
export class MoveCache {
  /** Each title's moves into one version. Those into another replace them. */
  readonly store: ReadonlyStore<ReadonlyMap<string, StoredMoves>>;

  private isStopped = false;

  constructor(
    private readonly dependencies: MoveCacheDependencies,
    private readonly movesByTitleId: PersistedCollection<StoredMoves>,
  ) {
    this.store = movesByTitleId.store;
  }

  /** After sign-out or account deletion nothing more may be written to the member's storage. */
  stopStoring(): void {
    this.isStopped = true;
  }

  findMove(title: TitleVersion, anchor: Anchor): MovedAnchor | undefined {
    return this.getMoves(title)[getAnchorKey(anchor)];
  }

  isLocated(title: TitleVersion, anchor: Anchor): boolean {
    return anchor.contentVersion === title.contentVersion || this.findMove(title, anchor) !== undefined;
  }

  /** Requests the anchors that are not located yet. */
  async fetchMoves(title: TitleVersion, anchors: readonly Anchor[]): Promise<void> {
    const { api, openVersions } = this.dependencies;
    const openTitle = openVersions.getTitle(title.id);
    const files = openTitle?.contentVersion === title.contentVersion ? versionFilesSchema.parse(openTitle) : undefined;

    const remainingAnchors = anchors.filter((anchor) => !this.isLocated(title, anchor));
    while (remainingAnchors.length > 0) {
      const batch = remainingAnchors.splice(0, selectBatch(remainingAnchors, MAX_MOVED_ANCHOR_COUNT).length);
      const body = { titleId: title.id, contentVersion: title.contentVersion, files, anchors: batch };
      const response = await api.sendRequest(moveAnchorsEndpoint, { body });
      if (this.isStopped || openVersions.store.getState().get(title.id) !== title.contentVersion) return;
      this.storeMoves(title, batch, response.anchors);
    }
  }

  private getMoves({ id, contentVersion }: TitleVersion): StoredMoves['moveByKey'] {
    const moves = this.store.getState().get(id);
    return moves?.contentVersion === contentVersion ? moves.moveByKey : {};
  }

  private storeMoves(title: TitleVersion, anchors: readonly Anchor[], moves: readonly MovedAnchor[]): void {
    if (moves.length !== anchors.length) {
      throw new Error(`received ${moves.length} moves for ${anchors.length} anchors`);
    }
    const newEntries = anchors.map((anchor, index) => [getAnchorKey(anchor), moves[index]]);
    const moveByKey = { ...this.getMoves(title), ...Object.fromEntries(newEntries) };
    void this.movesByTitleId.setValues({ [title.id]: { contentVersion: title.contentVersion, moveByKey } });
  }
}

export async function loadMoveCache(dependencies: MoveCacheDependencies): Promise<MoveCache> {
  const movesByTitleId = await loadPersistedCollection(dependencies.storage, 'anchorMoves', storedMovesSchema);
  return new MoveCache(dependencies, movesByTitleId);
}
