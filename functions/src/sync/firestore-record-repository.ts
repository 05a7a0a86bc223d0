import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { type RawRecord, rawRecordSchema } from '@/domain/sync/record-envelope';
import { getRecordKey } from '@/domain/sync/records';

import { RECORD_LIMITS, type RecordUsage } from './record-limits';
import type { RecordRepository } from './record-repository';
import { getUserDocument } from '../account/user-document';
import { logError } from '../log-error';

interface RepositoryOptions {
  limits?: RecordUsage;
  /** Runs after a write that found no state document: a member's first, or one that follows the account's deletion. */
  onFirstWrite?(): Promise<void>;
}

/** Holds the latest `revision` and the `usage` of the member's records. */
export function getSyncStateDocument(firestore: Firestore, uid: string): DocumentReference {
  return getUserDocument(firestore, uid).collection('sync').doc('state');
}

/** Release 1.0 stored no `usage`, so its records are not counted. */
function readState(snapshot: DocumentSnapshot | undefined): { revision: number; usage: RecordUsage } {
  return { revision: getRevision(snapshot), usage: snapshot?.get('usage') ?? { byteCount: 0, pathwayCount: 0 } };
}

function getRevision(snapshot: DocumentSnapshot | undefined): number {
  return snapshot?.get('revision') ?? 0;
}

/** A document is a record plus its `revision`. A later release may have written it, so only its envelope is checked. */
function readDocument(snapshot: DocumentSnapshot): RawRecord | undefined {
  if (!snapshot.exists) return undefined;
  const { revision: _revision, ...fields } = snapshot.data() ?? {};
  const { data: record, error } = rawRecordSchema.safeParse(fields);
  if (error) logError('skipped a corrupt record document', error);
  return record;
}

export function createRecordRepository(
  firestore: Firestore,
  uid: string,
  { limits = RECORD_LIMITS.verified, onFirstWrite }: RepositoryOptions = {},
): RecordRepository {
  const collection = getUserDocument(firestore, uid).collection('records');
  const stateDocument = getSyncStateDocument(firestore, uid);

  return {
    async updateRecords(keys, update) {
      if (keys.length === 0) {
        return update({ ...readState(await stateDocument.get()), limits, recordByKey: new Map() });
      }

      const { result, isFirstWrite } = await firestore.runTransaction(async (transaction) => {
        const documents = keys.map((key) => collection.doc(key));
        const [stateSnapshot, ...snapshots] = await transaction.getAll(stateDocument, ...documents);
        const records = snapshots.flatMap((snapshot) => readDocument(snapshot) ?? []);
        const recordByKey = new Map(records.map((record) => [getRecordKey(record), record]));

        const result = update({ ...readState(stateSnapshot), limits, recordByKey });
        for (const { record, revision } of result.writes) {
          transaction.set(collection.doc(getRecordKey(record)), { ...record, revision });
        }
        const lastWrite = result.writes.at(-1);
        if (lastWrite) transaction.set(stateDocument, { revision: lastWrite.revision, usage: result.usage });
        return { result, isFirstWrite: lastWrite !== undefined && !stateSnapshot?.exists };
      });
      if (isFirstWrite) await onFirstWrite?.();
      return result;
    },

    async listChanges(cursor, limit) {
      const { docs: snapshots } = await collection
        .where('revision', '>', cursor)
        .orderBy('revision')
        .limit(limit)
        .get();
      return snapshots.map((snapshot) => ({ record: readDocument(snapshot), revision: getRevision(snapshot) }));
    },
  };
}
