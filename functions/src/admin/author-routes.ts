import { listAdminAuthorsEndpoint, publishAuthorEndpoint, unlistAuthorEndpoint } from '@/domain/admin/admin-endpoints';
import {
  createAuthorEndpoint,
  type EditableAuthor,
  getEditableAuthorEndpoint,
  updateAuthorEndpoint,
} from '@/domain/admin/author-endpoints';
import { ApiError } from '@/domain/api/api-error';
import type { Author } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { createAuthor, publishAuthor, updateAuthor } from './author-changes';
import { countItemsByAuthorId, getAuthor, listAuthorEntries, listAuthors } from './authors';
import { setListing } from './listing';
import { calculateRevision } from './revision';
import { createRoute, type Route } from '../http/route';

function addRevision(author: Author): EditableAuthor {
  return { author, revision: calculateRevision(author) };
}

export function createAuthorRoutes(context: AdminContext): Route[] {
  return [
    createRoute(listAdminAuthorsEndpoint, async () => {
      const [authors, countById] = await Promise.all([listAuthors(context), countItemsByAuthorId(context)]);
      return { authors: authors.map((author) => ({ ...author, itemCount: countById.get(author.id) ?? 0 })) };
    }),

    createRoute(getEditableAuthorEndpoint, async ({ params }) =>
      addRevision(await getAuthor(context, params.authorId)),
    ),

    createRoute(createAuthorEndpoint, async ({ body }) => addRevision(await createAuthor(context, body))),

    createRoute(updateAuthorEndpoint, async ({ params, body }) =>
      addRevision(await updateAuthor(context, params.authorId, body)),
    ),

    createRoute(publishAuthorEndpoint, ({ params, body }) => publishAuthor(context, params.authorId, body)),

    createRoute(unlistAuthorEndpoint, async ({ params: { authorId } }) => {
      const itemIds = (await listAuthorEntries(context, authorId)).map(({ id }) => id);
      if (itemIds.length === 0) throw new ApiError(404, 'not_found', `no item has authorId "${authorId}"`);
      await setListing(context, itemIds, false);
      return { itemIds };
    }),
  ];
}
