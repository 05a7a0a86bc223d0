import type { CollectionReference, DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { areJsonValuesEqual } from '@/domain/common/json';
import { mergeRecords } from '@/domain/sync/merge-records';
import { getRecordKey, type MemberRecord, memberRecordSchema } from '@/domain/sync/records';

import { getUserDocument } from '../account/user-document';

const CHANGE_PAGE_SIZE = 500;

interface ChangePage {
  changes: MemberRecord[];
  cursor: number;
  hasMore: boolean;
}

interface MergeResult {
  previousRevision: number;
  revision: number;
  mergedRecords: MemberRecord[];
}

/** Each document is a `MemberRecord` plus the `revision` at which it last changed. */
function getRecordCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserDocument(firestore, uid).collection('records');
}

function getStateDocument(firestore: Firestore, uid: string): DocumentReference {
  return getUserDocument(firestore, uid).collection('sync').doc('state');
}

function getRevision(snapshot: DocumentSnapshot | undefined): number {
  return snapshot?.get('revision') ?? 0;
}

async function mergeIncomingRecords(
  firestore: Firestore,
  uid: string,
  records: readonly MemberRecord[],
): Promise<MergeResult> {
  const stateDocument = getStateDocument(firestore, uid);
  if (records.length === 0) {
    const revision = getRevision(await stateDocument.get());
    return { previousRevision: revision, revision, mergedRecords: [] };
  }

  const getRecordDocument = (record: MemberRecord): DocumentReference =>
    getRecordCollection(firestore, uid).doc(getRecordKey(record));

  return firestore.runTransaction(async (transaction) => {
    const [stateSnapshot, ...snapshots] = await transaction.getAll(stateDocument, ...records.map(getRecordDocument));
    const storedByKey = new Map(
      snapshots
        .filter(({ exists }) => exists)
        .map((snapshot) => [snapshot.id, memberRecordSchema.parse(snapshot.data())]),
    );

    const mergedByKey = new Map(storedByKey);
    for (const record of records) {
      const key = getRecordKey(record);
      mergedByKey.set(key, mergeRecords(mergedByKey.get(key), record));
    }

    const previousRevision = getRevision(stateSnapshot);
    let revision = previousRevision;
    for (const [key, record] of mergedByKey) {
      if (areJsonValuesEqual(storedByKey.get(key), record)) continue;
      revision += 1;
      transaction.set(getRecordDocument(record), { ...record, revision });
    }
    if (revision > previousRevision) transaction.set(stateDocument, { revision });
    return { previousRevision, revision, mergedRecords: [...mergedByKey.values()] };
  });
}

async function readChangePage(firestore: Firestore, uid: string, cursor: number): Promise<ChangePage> {
  const query = getRecordCollection(firestore, uid).where('revision', '>', cursor).orderBy('revision');
  const { docs: snapshots } = await query.limit(CHANGE_PAGE_SIZE).get();
  return {
    changes: snapshots.map((snapshot) => memberRecordSchema.parse(snapshot.data())),
    cursor: Math.max(cursor, getRevision(snapshots.at(-1))),
    hasMore: snapshots.length === CHANGE_PAGE_SIZE,
  };
}

/** Merges `records` into the member's stored records and returns the first page of changes after `cursor`. */
export async function syncRecords(
  firestore: Firestore,
  uid: string,
  records: readonly MemberRecord[],
  cursor: number,
): Promise<ChangePage> {
  const { previousRevision, revision, mergedRecords } = await mergeIncomingRecords(firestore, uid, records);

  // The device was up to date, so the only changes are its own and no query is needed.
  if (cursor === previousRevision) return { changes: mergedRecords, cursor: revision, hasMore: false };

  // A cursor beyond the revision means that the database was restored from a backup.
  const page = await readChangePage(firestore, uid, cursor > previousRevision ? 0 : cursor);
  const changeByKey = new Map([...mergedRecords, ...page.changes].map((record) => [getRecordKey(record), record]));
  return { ...page, changes: [...changeByKey.values()] };
}
