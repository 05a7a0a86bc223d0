import { FieldValue } from 'firebase-admin/firestore';

import type { Title, TitleOrCourse } from '@/domain/catalog/catalog';
import { type SyncMap, syncMapSchema } from '@/domain/media/timed-text';
import type { Book } from '@/epub/read-epub';

import { buildIndex } from './build-index';
import { getIndexKey, getSketchCollection } from './index-storage';
import { createTitleSketch } from './term-sketch';
import { extractTitleText, type TitleText } from './title-text';
import type { ServerDependencies } from '../../dependencies';

export type IndexDependencies = Pick<ServerDependencies, 'firestore' | 'objectStore'>;

async function readSyncMap({ objectStore }: IndexDependencies, { syncMapKey }: Title): Promise<SyncMap> {
  const content = syncMapKey ? await objectStore.readObject(syncMapKey) : null;
  return content ? syncMapSchema.parse(JSON.parse(new TextDecoder().decode(content))) : [];
}

export async function storeIndex(
  { firestore, objectStore }: IndexDependencies,
  title: Pick<Title, 'id' | 'contentVersion'>,
  text: TitleText,
): Promise<void> {
  const indexKey = getIndexKey(title);
  const index = buildIndex(text);
  await objectStore.writeObject(indexKey, JSON.stringify(index), 'application/json');
  await getSketchCollection(firestore)
    .doc(title.id)
    .set({
      indexKey,
      ...createTitleSketch(index),
      updatedAt: FieldValue.serverTimestamp(),
    });
}

/** Runs before `title` is saved, so that no member sees a title without its index. */
export async function indexTitle(dependencies: IndexDependencies, title: Title, book: Book): Promise<void> {
  await storeIndex(dependencies, title, extractTitleText(book, await readSyncMap(dependencies, title)));
}

/** True for an ebook whose index is missing or has an older format. */
export async function needsIndexing(
  { firestore, objectStore }: IndexDependencies,
  item: TitleOrCourse,
): Promise<boolean> {
  if (!item.hasEbook) return false;
  const indexKey = getIndexKey(item);
  const [snapshot, byteCount] = await Promise.all([
    getSketchCollection(firestore).doc(item.id).get(),
    objectStore.getObjectSize(indexKey),
  ]);
  return snapshot.get('indexKey') !== indexKey || byteCount === null;
}
