import { lookUpItemRowsEndpoint, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';

import type { AdminContext } from './admin-context';
import { ItemRows } from './item-rows';
import { createRoute, type Route } from '../http/route';

export function createItemRowRoutes({ catalog, outlines }: AdminContext): Route[] {
  let itemRows: ItemRows | undefined;

  /** Costs one read while the catalog is unchanged. */
  async function loadItemRows(): Promise<ItemRows> {
    const index = await catalog.loadIndex();
    const outlineMap = await outlines.loadOutlines(index);
    if (itemRows?.index !== index || itemRows.outlines !== outlineMap) itemRows = new ItemRows(index, outlineMap);
    return itemRows;
  }

  return [
    createRoute(searchItemRowsEndpoint, async ({ query: { offset, limit, ...filters } }) => {
      const { rows, countByStatus } = (await loadItemRows()).searchRows(filters);
      return { rows: rows.slice(offset, offset + limit), totalCount: rows.length, countByStatus };
    }),

    createRoute(lookUpItemRowsEndpoint, async ({ body }) => ({ rows: (await loadItemRows()).getRows(body.itemIds) })),
  ];
}
