import type { Firestore } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';

import { convertLegacyPathway, legacyPathwaySchema } from '@/domain/pathway/legacy-pathway';

import { getUserDocument } from '../account/user-document';
import { createRecordRepository } from '../sync/firestore-record-repository';
import { saveRecords } from '../sync/sync-records';

const MAX_CACHED_UID_COUNT = 10_000;

/**
 * Returns a function that moves a member's pathways from the collection of release 1.0 into their records. An instance
 * queries that collection once per member. An interrupted run is repeated safely, because merging is idempotent.
 */
export function createPathwayMigration(firestore: Firestore): (uid: string, nowMs: number) => Promise<void> {
  const migratedUids = new LRUCache<string, true>({ max: MAX_CACHED_UID_COUNT });

  return async (uid, nowMs) => {
    if (migratedUids.get(uid)) return;
    const { docs: snapshots } = await getUserDocument(firestore, uid).collection('pathways').get();
    const pathways = snapshots.map((snapshot) => convertLegacyPathway(legacyPathwaySchema.parse(snapshot.data())));
    if (pathways.length > 0) {
      const { results } = await saveRecords(createRecordRepository(firestore, uid), pathways, nowMs);
      const mergedSnapshots = snapshots.filter((_snapshot, index) => results[index]?.status === 'merged');
      await Promise.all(mergedSnapshots.map((snapshot) => snapshot.ref.delete()));
    }
    migratedUids.set(uid, true);
  };
}
