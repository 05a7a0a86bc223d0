import { type ItemResult, publishGuideEndpoint, removeGuideEndpoint } from '@/domain/admin/admin-endpoints';
import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { indexItem } from './index-item';
import { savePublication } from './publications';
import { createRoute, type Route } from '../http/route';

/** Gives `sourceItem` the guide of `item`, its indexed copy. `contentVersion` is unchanged, so downloads stay current. */
export async function saveIndexedGuide(
  context: AdminContext,
  sourceItem: TitleOrCourse,
  item: TitleOrCourse,
): Promise<ItemResult> {
  const itemId = item.id;
  // Read again after indexing, so that a change made meanwhile is retained.
  const storedItem = await context.catalog.getItem(itemId);
  if (storedItem.indexVersion !== sourceItem.indexVersion) {
    throw new ApiError(409, 'item_changed', `itemId "${itemId}" was republished meanwhile; publish the guide again`);
  }
  const { guideHash, indexVersion } = item;
  if (guideHash === storedItem.guideHash) return { outcome: 'unchanged', item: storedItem, notices: [] };
  return savePublication(context, storedItem, { item: { ...storedItem, guideHash, indexVersion }, notices: [] });
}

/** Without `guideFile`, it removes the guide. */
export async function replaceGuide(context: AdminContext, itemId: string, guideFile?: string): Promise<ItemResult> {
  const sourceItem = await context.catalog.getItem(itemId);
  const { item } = await indexItem(context, { ...sourceItem, guideHash: null }, { guideFile });
  return saveIndexedGuide(context, sourceItem, item);
}

export function createGuideRoutes(context: AdminContext): Route[] {
  return [
    createRoute(publishGuideEndpoint, ({ params, body }) => replaceGuide(context, params.itemId, body.guideFile)),
    createRoute(removeGuideEndpoint, ({ params }) => replaceGuide(context, params.itemId)),
  ];
}
