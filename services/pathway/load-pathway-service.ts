import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { convertLegacyPathway, legacyPathwaySchema } from '@/domain/pathway/legacy-pathway';

import { type AssessmentDraft, type PathwayDependencies, PathwayService } from './pathway-service';
import { buildArchive, getNextCreationTime, groupSeasons } from './seasons';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import { RecordTable } from '../sync/record-table';

const DRAFT_NAME = 'assessmentDraft';
const LEGACY_STATE_NAME = 'pathway';

const draftSchema = z.object({ draftValues: z.array(z.int()) });

/** What release 1.0 stored. `guestPathway` was waiting for the member's confirmation. */
const legacyStateSchema = draftSchema.extend({
  currentPathway: legacyPathwaySchema.nullable(),
  pendingPathways: z.array(legacyPathwaySchema),
  guestPathway: legacyPathwaySchema.nullable(),
});

/** Where one member's, or the guest's, seasons and assessment draft are stored. */
interface SeasonStorage {
  storage: StorageNamespace;
  table: RecordTable;
}

interface LoadDependencies extends PathwayDependencies, SeasonStorage {
  guestStorage: StorageNamespace;
  uid: string | null;
}

async function migrateLegacyState({ storage, table }: SeasonStorage, nowMs: number): Promise<void> {
  const state = await storage.readValue(LEGACY_STATE_NAME, legacyStateSchema);
  if (!state) return;

  const { currentPathway, pendingPathways, guestPathway, draftValues } = state;
  const pathways = [currentPathway ?? [], pendingPathways].flat().map(convertLegacyPathway);
  if (guestPathway) {
    const createdAt = getNextCreationTime(pathways, nowMs);
    pathways.push({ ...convertLegacyPathway(guestPathway), needsConfirmation: true, createdAt });
  }

  const isStored =
    (await table.importRecords(pathways)) && (await storage.writeValues({ [DRAFT_NAME]: { draftValues } }));
  if (isStored) await storage.deleteValue(LEGACY_STATE_NAME);
}

async function loadDraft(seasonStorage: SeasonStorage, nowMs: number): Promise<StoreApi<AssessmentDraft>> {
  await migrateLegacyState(seasonStorage, nowMs);
  return loadPersistedStore(seasonStorage.storage, DRAFT_NAME, draftSchema, { draftValues: [] });
}

/** Moves every season to the member's table. The guest's current one does not replace the account's own unasked. */
async function adoptGuestSeasons(guestTable: RecordTable, table: RecordTable, nowMs: number): Promise<void> {
  const guestPathways = [...guestTable.store.getState().pathway.values()];
  const { currentPathway, pastSeasons } = groupSeasons(guestPathways);
  if (!currentPathway) return;

  const pathways = [
    ...pastSeasons.map((season) => ({ ...season.pathway, archive: buildArchive(season, {}) })),
    { ...currentPathway, needsConfirmation: true, createdAt: getNextCreationTime(guestPathways, nowMs) },
  ];
  if (await table.importRecords(pathways)) await guestTable.deleteRowsOfKinds(['pathway']);
}

/** For a member it also takes over the guest's seasons and answers, so that no later account sees them. */
export async function loadPathwayService(dependencies: LoadDependencies): Promise<PathwayService> {
  const { guestStorage, serverClock, sync, table, uid } = dependencies;
  const nowMs = serverClock.getNowMs();
  const draft = await loadDraft(dependencies, nowMs);

  if (uid !== null) {
    const guestTable = new RecordTable(guestStorage);
    await guestTable.loadRows();
    const guestDraft = await loadDraft({ storage: guestStorage, table: guestTable }, nowMs);
    await adoptGuestSeasons(guestTable, table, nowMs);
    if (guestDraft.getState().draftValues.length > 0) {
      draft.setState(guestDraft.getState());
      guestDraft.setState({ draftValues: [] });
    }
    void sync.flushPendingRecords();
  }
  return new PathwayService(dependencies, draft);
}
