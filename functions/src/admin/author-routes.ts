import { listAdminAuthorsEndpoint, publishAuthorEndpoint, unlistAuthorEndpoint } from '@/domain/admin/admin-endpoints';
import { ApiError } from '@/domain/api/api-error';

import type { AdminContext } from './admin-context';
import { listAuthorItems, listAuthors, publishAuthor } from './authors';
import { createRoute, type Route } from '../http/route';

export function createAuthorRoutes(context: AdminContext): Route[] {
  return [
    createRoute(listAdminAuthorsEndpoint, async () => ({ authors: await listAuthors(context) })),

    createRoute(publishAuthorEndpoint, ({ params, body }) => publishAuthor(context, params.authorId, body)),

    createRoute(unlistAuthorEndpoint, async ({ params: { authorId } }) => {
      const items = await listAuthorItems(context, authorId);
      if (items.length === 0) throw new ApiError(404, 'not_found', `no item has authorId "${authorId}"`);
      await context.catalog.saveItems(items.map((item) => ({ ...item, isListed: false })));
      return { itemIds: items.map((item) => item.id) };
    }),
  ];
}
