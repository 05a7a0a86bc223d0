import type { ItemResult } from '@/domain/admin/admin-endpoints';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { saveItem } from './save-item';
import { needsIndexing } from '../companion/indexing/index-title';

/** Each document has an item's ID and the `sourceHash` that its current version was published with. */
const PUBLICATIONS_COLLECTION = 'publications';

export async function savePublication(
  context: AdminContext,
  storedItem: TitleOrCourse | null,
  item: TitleOrCourse,
  sourceHash: string | undefined,
): Promise<ItemResult> {
  // Deleted first, so that an interruption cannot leave the old hash describing the new version.
  const publicationDocument = context.firestore.collection(PUBLICATIONS_COLLECTION).doc(item.id);
  await publicationDocument.delete();
  const result = await saveItem(context, storedItem, item);
  if (sourceHash) await publicationDocument.set({ sourceHash });
  return result;
}

/** Returns null when the files must be published, which includes an unchanged title whose companion index is outdated. */
export async function findItemBySourceHash(context: AdminContext, sourceHash: string): Promise<TitleOrCourse | null> {
  const query = context.firestore.collection(PUBLICATIONS_COLLECTION).where('sourceHash', '==', sourceHash).limit(1);
  const [publication] = (await query.get()).docs;
  if (!publication) return null;

  const item = await context.catalog.getItem(publication.id);
  return (await needsIndexing(context, item)) ? null : item;
}
