import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { type RawRecord, rawRecordSchema } from '@/domain/sync/record-envelope';
import { getRecordKey } from '@/domain/sync/records';

import type { RecordRepository } from './record-repository';
import { getUserDocument } from '../account/user-document';
import { logError } from '../log-error';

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

export function createRecordRepository(firestore: Firestore, uid: string): RecordRepository {
  const collection = getUserDocument(firestore, uid).collection('records');
  const stateDocument = getUserDocument(firestore, uid).collection('sync').doc('state');

  return {
    async updateRecords(keys, update) {
      if (keys.length === 0) {
        return update({ revision: getRevision(await stateDocument.get()), recordByKey: new Map() });
      }

      return firestore.runTransaction(async (transaction) => {
        const documents = keys.map((key) => collection.doc(key));
        const [stateSnapshot, ...snapshots] = await transaction.getAll(stateDocument, ...documents);
        const records = snapshots.flatMap((snapshot) => readDocument(snapshot) ?? []);
        const recordByKey = new Map(records.map((record) => [getRecordKey(record), record]));

        const result = update({ revision: getRevision(stateSnapshot), recordByKey });
        for (const { record, revision } of result.writes) {
          transaction.set(collection.doc(getRecordKey(record)), { ...record, revision });
        }
        const lastWrite = result.writes.at(-1);
        if (lastWrite) transaction.set(stateDocument, { revision: lastWrite.revision });
        return result;
      });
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
