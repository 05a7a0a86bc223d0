import type { ItemResult } from '@/domain/admin/admin-endpoints';
import { type CourseUpdate, MAX_IMAGE_BYTES, type TitleUpdate } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { resolveAuthors } from './authors';
import { recordCorrections } from './corrections';
import { storeCover } from './images';
import { getItemDetails } from './item-content';
import { applyListing } from './listing';
import { assertRevision } from './revision';
import { calculateContentVersion, saveItem } from './save-item';
import { readUpload } from './uploaded-files';
import { resolveTopics } from '../topic/item-topics';

/** A download holds the cover, so `contentVersion` changes with it. The companion's index stays valid. */
async function replaceCover(
  { objectStore, versions }: AdminContext,
  item: TitleOrCourse,
  coverKey: string | null,
): Promise<Partial<Pick<TitleOrCourse, 'coverUrl' | 'coverColor' | 'contentVersion' | 'indexVersion'>>> {
  const image = coverKey === null ? null : await readUpload(objectStore, coverKey, MAX_IMAGE_BYTES);
  const cover = await storeCover(objectStore, item.id, image);
  if (cover.coverUrl === item.coverUrl) return {};

  if (item.kind === 'title') await versions.saveVersion(item);
  const contentVersion = calculateContentVersion(item.bytesByFileKey, cover.coverUrl);
  return { ...cover, contentVersion, indexVersion: item.indexVersion ?? item.contentVersion };
}

export async function updateItem(
  context: AdminContext,
  kind: TitleOrCourse['kind'],
  itemId: string,
  update: TitleUpdate | CourseUpdate,
): Promise<ItemResult> {
  const { authors, topics, minTier, sample, coverKey, isListed, expectedRevision, ...changes } = update;
  const storedItem = await context.catalog.findItem(kind, itemId);
  if (!storedItem) throw new ApiError(404, 'not_found', `no ${kind} has itemId "${itemId}"`);
  assertRevision(getItemDetails(storedItem), expectedRevision);

  const item = {
    ...applyListing(storedItem, isListed ?? storedItem.isListed, context.clock.getNowMs()),
    ...changes,
    ...(topics && (await resolveTopics(context.firestore, topics))),
    ...(coverKey !== undefined && (await replaceCover(context, storedItem, coverKey))),
    ...(authors && (await resolveAuthors(context, authors))),
    minTier: { ...storedItem.minTier, ...minTier },
    isSampleEnabled: sample ?? storedItem.isSampleEnabled,
  };
  const result = await saveItem(context, storedItem, item);
  await recordCorrections(
    context.firestore,
    { kind: 'item', id: itemId },
    getItemDetails(storedItem),
    getItemDetails(item),
  );
  return result;
}
