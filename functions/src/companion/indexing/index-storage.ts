import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { Title } from '@/domain/catalog/catalog';

/** Increment it when `StoredIndex`, the terms or the sketch change. Publishing then rebuilds each title's index. */
const INDEX_FORMAT_VERSION = 2;

/** The key is outside `content/`, so the media route never signs it. */
export function getIndexKey({ id, contentVersion }: Pick<Title, 'id' | 'contentVersion'>): string {
  return `companion/${id}/${contentVersion}-v${INDEX_FORMAT_VERSION}.json`;
}

/** One document per title, with the fields `indexKey`, `sketch`, `termCount` and `updatedAt`. */
export function getSketchCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('companionSketches');
}
