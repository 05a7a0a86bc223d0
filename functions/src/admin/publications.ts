import type { ItemResult } from '@/domain/admin/admin-endpoints';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import type { IndexResult } from './index-item';
import { saveItem } from './save-item';

/** Each document has an item's ID and the `sourceHash` that its current version was published with. */
const PUBLICATIONS_COLLECTION = 'publications';

export async function deletePublication({ firestore }: AdminContext, itemId: string): Promise<void> {
  await firestore.collection(PUBLICATIONS_COLLECTION).doc(itemId).delete();
}

export async function savePublication(
  context: AdminContext,
  storedItem: TitleOrCourse | null,
  { item, notices }: IndexResult,
  sourceHash?: string,
): Promise<ItemResult> {
  // Deleted first, so that an interruption cannot leave the old hash describing the new version.
  await deletePublication(context, item.id);
  const result = await saveItem(context, storedItem, item);
  if (sourceHash) await context.firestore.collection(PUBLICATIONS_COLLECTION).doc(item.id).set({ sourceHash });
  return { ...result, notices };
}

/** Returns null when the files must be published. */
export async function findItemBySourceHash(context: AdminContext, sourceHash: string): Promise<TitleOrCourse | null> {
  const query = context.firestore.collection(PUBLICATIONS_COLLECTION).where('sourceHash', '==', sourceHash).limit(1);
  const [publication] = (await query.get()).docs;
  return publication ? context.catalog.findAnyItem(publication.id) : null;
}
