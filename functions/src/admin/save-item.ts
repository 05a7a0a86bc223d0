import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { ItemResult, PublishOutcome } from '@/domain/admin-endpoints';
import { ApiError } from '@/domain/api-error';
import { type TitleOrCourse, titleOrCourseSchema } from '@/domain/catalog';

import type { AdminContext } from './admin-context';
import { needsIndexing } from '../companion/indexing/index-title';

const CONTENT_VERSION_LENGTH = 16;

/** Each document has an item's ID and the `sourceHash` that its current version was published with. */
const PUBLICATIONS_COLLECTION = 'publications';

/** File keys and cover URLs contain a hash of their content, so the version changes exactly when a file does. */
export function calculateContentVersion(bytesByFileKey: Record<string, number>, coverUrl: string | null): string {
  return hash('sha256', [...Object.keys(bytesByFileKey), coverUrl].join()).slice(0, CONTENT_VERSION_LENGTH);
}

export function determineOutcome<Value>(storedValue: Value | null, value: Value): PublishOutcome {
  if (!storedValue) return 'created';
  return isDeepStrictEqual(storedValue, value) ? 'unchanged' : 'updated';
}

/** Returns the stored version of an item. Throws a 409 when the ID belongs to an item of the other kind. */
export async function findStoredItem<Kind extends TitleOrCourse['kind']>(
  { catalog }: AdminContext,
  kind: Kind,
  itemId: string,
): Promise<Extract<TitleOrCourse, { kind: Kind }> | null> {
  const otherItem = await catalog.findItem(kind === 'title' ? 'course' : 'title', itemId);
  if (otherItem) throw new ApiError(409, 'id_in_use', `itemId "${itemId}" belongs to a ${otherItem.kind}`);
  return catalog.findItem(kind, itemId);
}

/** A new version keeps its publication date, its listing and every tier that the editor does not restate. */
export function getRetainedFields(
  { clock }: AdminContext,
  storedItem: TitleOrCourse | null,
  minTier: TitleOrCourse['minTier'] = {},
): Pick<TitleOrCourse, 'publishedAt' | 'isListed' | 'minTier'> {
  return {
    publishedAt: storedItem?.publishedAt ?? clock.getNowMs(),
    isListed: storedItem?.isListed ?? true,
    minTier: { ...storedItem?.minTier, ...minTier },
  };
}

/** The only step of publishing that members can observe. Every file of `item` must be stored before it. */
export async function saveItem(
  { catalog }: AdminContext,
  storedItem: TitleOrCourse | null,
  item: TitleOrCourse,
): Promise<ItemResult> {
  const outcome = determineOutcome(storedItem, titleOrCourseSchema.parse(item));
  if (outcome !== 'unchanged') await catalog.saveItems([item]);
  return { outcome, item };
}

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
