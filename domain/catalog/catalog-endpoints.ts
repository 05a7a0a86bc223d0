import { z } from 'zod';

import { authorSchema, catalogItemSchema, titleOrCourseSchema } from './catalog';
import { sectionSchema } from './sections';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema, idSchema } from '../common/primitives';
import { situationPageSchema } from '../storefront/storefront';

export const CATALOG_PAGE_SIZE = 30;
export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_LOOKUP_ID_COUNT = 200;

const searchTextSchema = z.string().max(MAX_SEARCH_TEXT_LENGTH);
const idListSchema = z.array(idSchema).max(MAX_LOOKUP_ID_COUNT);
const itemListSchema = z.object({ items: z.array(catalogItemSchema) });

export const catalogFiltersSchema = z.object({
  text: searchTextSchema.optional(),
  format: z.enum(['ebook', 'audio', 'course']).optional(),
  topic: searchTextSchema.optional(),
  authorId: idSchema.optional(),
});
export type CatalogFilters = z.infer<typeof catalogFiltersSchema>;

/** A chapter or a lesson that matches a search. Its name is public, and no text of it is included. */
const sectionResultSchema = z.object({ item: catalogItemSchema, section: sectionSchema });
export type SectionResult = z.infer<typeof sectionResultSchema>;

const catalogPageSchema = itemListSchema.extend({
  /** Best first. Only the first page of a search with text has any. */
  sections: z.array(sectionResultSchema),
  /** The editor's page for the problem that the text describes. Absent without text, with a filter and on later pages. */
  situationPage: situationPageSchema.optional(),
  totalCount: z.int(),
  nextOffset: z.int().nullable(),
});

/** A value of the topic or author filter. */
const facetSchema = z.object({ id: z.string(), name: z.string(), itemCount: z.int() });
export type Facet = z.infer<typeof facetSchema>;

export const searchCatalogEndpoint = {
  method: 'get',
  path: '/v1/catalog',
  access: 'public',
  summary: 'Search listed titles, courses and their sections: best match first, or newest first without text',
  request: z.object({
    query: catalogFiltersSchema.extend({ offset: z.coerce.number<number>().int().min(0).default(0) }),
  }),
  response: catalogPageSchema,
} satisfies Endpoint;

export const lookUpItemsEndpoint = {
  method: 'post',
  path: '/v1/catalog/lookup',
  access: 'public',
  summary: 'Get list entries by ID; unknown IDs are omitted',
  request: z.object({ body: z.strictObject({ itemIds: idListSchema }) }),
  response: itemListSchema,
} satisfies Endpoint;

export const listNewestByAuthorsEndpoint = {
  method: 'post',
  path: '/v1/catalog/newest',
  access: 'public',
  summary: 'List the newest items by any of the given authors',
  request: z.object({ body: z.strictObject({ authorIds: idListSchema }) }),
  response: itemListSchema,
} satisfies Endpoint;

export const getItemEndpoint = {
  method: 'get',
  path: '/v1/catalog/{itemId}',
  access: 'public',
  summary: 'Get a title or a course',
  request: z.object({ params: z.object({ itemId: idSchema }) }),
  response: titleOrCourseSchema,
} satisfies Endpoint;

export const listRelatedItemsEndpoint = {
  method: 'get',
  path: '/v1/catalog/{itemId}/related',
  access: 'public',
  summary: 'List the listed items that share situations, topics or authors with an item, closest first',
  request: z.object({ params: z.object({ itemId: idSchema }) }),
  response: itemListSchema,
} satisfies Endpoint;

export const listTopicsEndpoint = {
  method: 'get',
  path: '/v1/topics',
  access: 'public',
  summary: 'List topics, most used first',
  request: emptyObjectSchema,
  response: z.object({ topics: z.array(facetSchema) }),
} satisfies Endpoint;

export const searchAuthorsEndpoint = {
  method: 'get',
  path: '/v1/authors',
  access: 'public',
  summary: 'Search the authors of listed items by name',
  request: z.object({ query: z.object({ text: searchTextSchema.default('') }) }),
  response: z.object({ authors: z.array(facetSchema) }),
} satisfies Endpoint;

export const getAuthorEndpoint = {
  method: 'get',
  path: '/v1/authors/{authorId}',
  access: 'public',
  summary: 'Get an author',
  request: z.object({ params: z.object({ authorId: idSchema }) }),
  response: authorSchema,
} satisfies Endpoint;
