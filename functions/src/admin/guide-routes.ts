import { type ItemResult, publishGuideEndpoint, removeGuideEndpoint } from '@/domain/admin/admin-endpoints';
import { ApiError } from '@/domain/api/api-error';

import type { AdminContext } from './admin-context';
import { indexItem } from './index-item';
import { savePublication } from './publications';
import { createRoute, type Route } from '../http/route';

/** Without `guideFile`, it removes the guide. `contentVersion` is unchanged, so downloads stay current. */
async function replaceGuide(context: AdminContext, itemId: string, guideFile?: string): Promise<ItemResult> {
  const sourceItem = await context.catalog.getItem(itemId);
  const { item } = await indexItem(context, { ...sourceItem, guideHash: null }, { guideFile });

  // Read again after the slow step, so that a change made meanwhile is retained.
  const storedItem = await context.catalog.getItem(itemId);
  if (storedItem.indexVersion !== sourceItem.indexVersion) {
    throw new ApiError(409, 'item_changed', `itemId "${itemId}" was republished meanwhile; publish the guide again`);
  }
  const { guideHash, indexVersion } = item;
  if (guideHash === storedItem.guideHash) return { outcome: 'unchanged', item: storedItem, notices: [] };
  return savePublication(context, storedItem, { item: { ...storedItem, guideHash, indexVersion }, notices: [] });
}

export function createGuideRoutes(context: AdminContext): Route[] {
  return [
    createRoute(publishGuideEndpoint, ({ params, body }) => replaceGuide(context, params.itemId, body.guideFile)),
    createRoute(removeGuideEndpoint, ({ params }) => replaceGuide(context, params.itemId)),
  ];
}
