import { hash } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';

/** Increment it when `StoredIndex`, the terms or the sketch change. `IndexRepository` then rebuilds each index. */
const INDEX_FORMAT_VERSION = 3;
const INDEX_VERSION_LENGTH = 16;

export type IndexedItem = Pick<TitleOrCourse, 'id' | 'contentVersion' | 'indexVersion'>;

/** A digest of every input of the index. `contentVersion` covers neither the guide nor the names of sections. */
export function calculateIndexVersion(item: TitleOrCourse): string {
  const transcriptKey = item.kind === 'title' ? item.transcriptKey : null;
  const inputs = [item.contentVersion, item.guideHash, transcriptKey, listSections(item)];
  return hash('sha256', JSON.stringify(inputs)).slice(0, INDEX_VERSION_LENGTH);
}

/** The key is outside `content/`, so the media route never signs it. */
export function getIndexKey({ id, contentVersion, indexVersion = contentVersion }: IndexedItem): string {
  return `companion/${id}/${indexVersion}-v${INDEX_FORMAT_VERSION}.json`;
}

/** The key of the index of `extractGuideText`'s result. */
export function getGuideIndexKey(item: IndexedItem): string {
  return getIndexKey(item).replace(/\.json$/, '-guide.json');
}

/** The key of a `StudyGuide`. It is outside `content/`, so the media route never signs it. */
export function getGuideKey(itemId: string, guideHash: string): string {
  return `guides/${itemId}/${guideHash}.json`;
}

/** One document per item, with the fields `indexKey`, `sketch`, `termCount` and `updatedAt`. */
export function getSketchCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('companionSketches');
}
