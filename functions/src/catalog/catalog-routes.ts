import { ApiError } from '@/domain/api/api-error';
import {
  CATALOG_PAGE_SIZE,
  getAuthorEndpoint,
  getItemEndpoint,
  listNewestByAuthorsEndpoint,
  listTopicsEndpoint,
  lookUpItemsEndpoint,
  searchAuthorsEndpoint,
  searchCatalogEndpoint,
} from '@/domain/catalog/catalog-endpoints';

import type { CatalogRepository } from './catalog-repository';
import { createRoute, type Route } from '../http/route';

const MAX_FACET_COUNT = 100;
const MAX_NEWEST_ITEM_COUNT = 12;

export function createCatalogRoutes(catalog: Pick<CatalogRepository, 'loadIndex' | 'getItem' | 'findAuthor'>): Route[] {
  return [
    createRoute(searchCatalogEndpoint, async ({ query: { offset, ...filters } }) => {
      const entries = (await catalog.loadIndex()).searchEntries(filters);
      const endOffset = offset + CATALOG_PAGE_SIZE;
      return {
        items: entries.slice(offset, endOffset),
        totalCount: entries.length,
        nextOffset: endOffset < entries.length ? endOffset : null,
      };
    }),

    createRoute(lookUpItemsEndpoint, async ({ body }) => ({
      items: (await catalog.loadIndex()).getEntries(body.itemIds),
    })),

    createRoute(listNewestByAuthorsEndpoint, async ({ body }) => {
      const entries = (await catalog.loadIndex()).listEntriesByAuthors(body.authorIds);
      return { items: entries.slice(0, MAX_NEWEST_ITEM_COUNT) };
    }),

    createRoute(getItemEndpoint, ({ params }) => catalog.getItem(params.itemId)),

    createRoute(listTopicsEndpoint, async () => ({
      topics: (await catalog.loadIndex()).listTopics().slice(0, MAX_FACET_COUNT),
    })),

    createRoute(searchAuthorsEndpoint, async ({ query }) => ({
      authors: (await catalog.loadIndex()).searchAuthors(query.text).slice(0, MAX_FACET_COUNT),
    })),

    createRoute(getAuthorEndpoint, async ({ params: { authorId } }) => {
      const author = await catalog.findAuthor(authorId);
      if (!author) throw new ApiError(404, 'not_found', `no author has authorId "${authorId}"`);
      return author;
    }),
  ];
}
