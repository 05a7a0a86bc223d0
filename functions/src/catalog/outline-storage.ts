import { hash } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ItemOutline } from './outline';

/** Increment it when `ItemOutline`, `createOutline` or `getTerm` changes. `OutlineRepository` then rebuilds each outline. */
const OUTLINE_FORMAT_VERSION = 1;
const COLLECTION = 'catalogOutlines';

/** The first byte of an ID's hash selects 1 of 256 documents of 1 MiB. A compressed outline with a guide is about 2 KB. */
function getShardId(itemId: string): string {
  return String(hash('sha256', itemId, 'buffer').readUInt8());
}

const shardSchema = z.object({
  revision: z.int(),
  outlineById: z.record(z.string(), z.object({ format: z.int(), content: z.custom<Uint8Array>(ArrayBuffer.isView) })),
});

/** `revision` is the catalog's revision at the end of `transaction`. */
export function writeOutlines(
  firestore: Firestore,
  transaction: Transaction,
  outlines: readonly ItemOutline[],
  revision: number,
): void {
  for (const outline of outlines) {
    const storedOutline = { format: OUTLINE_FORMAT_VERSION, content: deflateRawSync(JSON.stringify(outline)) };
    const shardDocument = firestore.collection(COLLECTION).doc(getShardId(outline.itemId));
    transaction.set(shardDocument, { revision, outlineById: { [outline.itemId]: storedOutline } }, { merge: true });
  }
}

/** An instance keeps the outline in memory, where nothing reads it without the item's list entry. */
export function deleteOutline(firestore: Firestore, transaction: Transaction, itemId: string): void {
  const shardDocument = firestore.collection(COLLECTION).doc(getShardId(itemId));
  transaction.set(shardDocument, { outlineById: { [itemId]: FieldValue.delete() } }, { merge: true });
}

/** Reads the shards that changed after `sinceRevision`. Outlines of another format are omitted. */
export async function readOutlines(
  firestore: Firestore,
  sinceRevision: number,
): Promise<{ outlines: ItemOutline[]; revision: number }> {
  const snapshot = await firestore.collection(COLLECTION).where('revision', '>', sinceRevision).get();
  const shards = snapshot.docs.map((document) => shardSchema.parse(document.data()));
  const outlines = shards
    .flatMap((shard) => Object.values(shard.outlineById))
    .filter(({ format }) => format === OUTLINE_FORMAT_VERSION)
    .map(({ content }): ItemOutline => JSON.parse(inflateRawSync(content).toString()));
  return { outlines, revision: Math.max(sinceRevision, ...shards.map((shard) => shard.revision)) };
}
