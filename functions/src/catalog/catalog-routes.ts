import { ApiError } from '@/domain/api/api-error';
import {
  CATALOG_PAGE_SIZE,
  type CatalogFilters,
  type Facet,
  getAuthorEndpoint,
  getItemEndpoint,
  listNewestByAuthorsEndpoint,
  listTopicsEndpoint,
  lookUpItemsEndpoint,
  searchAuthorsEndpoint,
  searchCatalogEndpoint,
} from '@/domain/catalog/catalog-endpoints';
import type { SituationPage } from '@/domain/storefront/storefront';

import type { CatalogIndex } from './catalog-index';
import type { CatalogRepository } from './catalog-repository';
import type { OutlineRepository } from './outline-repository';
import { AuthorSearch } from './search/author-search';
import { CatalogSearch, type SearchResult } from './search/catalog-search';
import { createRoute, type Route } from '../http/route';
import type { SampleRepository } from '../sample/sample-repository';
import { matchSituationPage } from '../storefront/match-situation-page';
import type { StorefrontRepository } from '../storefront/storefront-repository';

const MAX_FACET_COUNT = 100;
const MAX_NEWEST_ITEM_COUNT = 12;

interface CatalogSources {
  catalog: Pick<CatalogRepository, 'loadIndex' | 'findAuthor'>;
  outlines: Pick<OutlineRepository, 'loadOutlines'>;
  samples: Pick<SampleRepository, 'loadItem'>;
  storefronts: Pick<StorefrontRepository, 'loadStorefront'>;
}

export function createCatalogRoutes({ catalog, outlines, samples, storefronts }: CatalogSources): Route[] {
  // Each is rebuilt by the first search after its input changes.
  let catalogSearch: CatalogSearch | undefined;
  let authorSearch: AuthorSearch | undefined;

  async function searchCatalog(index: CatalogIndex, { text = '', ...filters }: CatalogFilters): Promise<SearchResult> {
    if (text.trim() === '') return { entries: index.filterEntries(filters), sections: [] };

    const outlineByItemId = await outlines.loadOutlines(index);
    if (catalogSearch?.entries !== index.listedEntries || catalogSearch.outlines !== outlineByItemId) {
      catalogSearch = new CatalogSearch(index.listedEntries, outlineByItemId);
    }
    return catalogSearch.searchCatalog(text, filters);
  }

  async function findSituationPage(
    index: CatalogIndex,
    { text, ...filters }: CatalogFilters,
  ): Promise<SituationPage | undefined> {
    if (!text || Object.values(filters).some(Boolean)) return undefined;
    return matchSituationPage(await storefronts.loadStorefront(index), text);
  }

  async function searchAuthors(text: string): Promise<Facet[]> {
    const authors = (await catalog.loadIndex()).listAuthors();
    if (text.trim() === '') return authors;
    if (authorSearch?.authors !== authors) authorSearch = new AuthorSearch(authors);
    return authorSearch.searchAuthors(text);
  }

  return [
    createRoute(searchCatalogEndpoint, async ({ query: { offset, ...filters } }) => {
      const index = await catalog.loadIndex();
      const { entries, sections } = await searchCatalog(index, filters);
      const endOffset = offset + CATALOG_PAGE_SIZE;
      return {
        items: entries.slice(offset, endOffset),
        sections: offset === 0 ? sections : [],
        situationPage: offset === 0 ? await findSituationPage(index, filters) : undefined,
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

    createRoute(getItemEndpoint, ({ params }) => samples.loadItem(params.itemId)),

    createRoute(listTopicsEndpoint, async () => ({
      topics: (await catalog.loadIndex()).listTopics().slice(0, MAX_FACET_COUNT),
    })),

    createRoute(searchAuthorsEndpoint, async ({ query }) => ({
      authors: (await searchAuthors(query.text)).slice(0, MAX_FACET_COUNT),
    })),

    createRoute(getAuthorEndpoint, async ({ params: { authorId } }) => {
      const author = await catalog.findAuthor(authorId);
      if (!author) throw new ApiError(404, 'not_found', `no author has authorId "${authorId}"`);
      return author;
    }),
  ];
}
