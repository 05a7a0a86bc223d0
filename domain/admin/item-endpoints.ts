import { z } from 'zod';

import { slugSchema } from './admin-ids';
import { MAX_NAME_LENGTH } from './admin-inputs';
import { itemStatusSchema } from './item-status';
import { revisionSchema } from './revision';
import type { Endpoint } from '../api/endpoint';
import { catalogItemSchema, titleOrCourseSchema } from '../catalog/catalog';
import { emptyObjectSchema, idSchema } from '../common/primitives';

const MAX_PAGE_SIZE = 100;
const MAX_LOOKUP_COUNT = 2000;
export const MAX_BULK_ITEM_COUNT = 500;

const itemParamsSchema = z.object({ itemId: slugSchema });

const itemRowSchema = catalogItemSchema
  .pick({ id: true, kind: true, name: true, authors: true, coverUrl: true, coverColor: true })
  .extend({
    hasEbook: z.boolean(),
    hasAudio: z.boolean(),
    status: itemStatusSchema,
    sectionCount: z.int().describe('The chapters of the main text, or the lessons.'),
    guidedSectionCount: z.int().describe('The sections that have at least one idea.'),
  });
export type ItemRow = z.infer<typeof itemRowSchema>;

export const guideCoverageSchema = z.enum(['none', 'partial', 'complete']);
export type GuideCoverage = z.infer<typeof guideCoverageSchema>;

export const itemRowFiltersSchema = z.object({
  text: z.string().max(MAX_NAME_LENGTH).optional().describe("Words of the name or of an author's name."),
  status: itemStatusSchema.optional(),
  format: z.enum(['ebook', 'audio', 'course']).optional(),
  coverage: guideCoverageSchema.optional(),
  authorId: idSchema.optional(),
});
export type ItemRowFilters = z.infer<typeof itemRowFiltersSchema>;

export const searchItemRowsEndpoint = {
  method: 'get',
  path: '/v1/item-rows',
  access: 'editor',
  summary: 'Get one page of the titles and courses that match the filters: drafts first, then newest first',
  request: z.object({
    query: itemRowFiltersSchema.extend({
      offset: z.coerce.number<number>().int().min(0).default(0),
      limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
    }),
  }),
  response: z.object({
    rows: z.array(itemRowSchema),
    totalCount: z.int(),
    countByStatus: z.record(itemStatusSchema, z.int()).describe('The matches of every filter except status.'),
  }),
} satisfies Endpoint;

export const lookUpItemRowsEndpoint = {
  method: 'post',
  path: '/v1/item-rows/lookup',
  access: 'editor',
  summary: 'Get titles and courses by ID, in the given order; an unknown ID is omitted',
  request: z.object({ body: z.strictObject({ itemIds: z.array(idSchema).max(MAX_LOOKUP_COUNT) }) }),
  response: z.object({ rows: z.array(itemRowSchema) }),
} satisfies Endpoint;

const editableItemSchema = z.object({
  item: titleOrCourseSchema,
  status: itemStatusSchema,
  revision: revisionSchema.describe('Covers the metadata, cover, tiers, price and sample.'),
  filesRevision: revisionSchema.describe("Covers the files, and a course's modules, lessons and attachments."),
});
export type EditableItem = z.infer<typeof editableItemSchema>;

export const getEditableItemEndpoint = {
  method: 'get',
  path: '/v1/items/{itemId}',
  access: 'editor',
  summary: 'Get a title or course of any status, with its chapters or lessons',
  request: z.object({ params: itemParamsSchema }),
  response: editableItemSchema,
} satisfies Endpoint;

export const setListingEndpoint = {
  method: 'post',
  path: '/v1/listing-changes',
  access: 'editor',
  summary: 'List or unlist titles and courses; listing releases a draft, and unlisting leaves a draft as it is',
  request: z.object({
    body: z.strictObject({ itemIds: z.array(slugSchema).min(1).max(MAX_BULK_ITEM_COUNT), isListed: z.boolean() }),
  }),
  response: z.object({ changedItemIds: z.array(idSchema) }),
} satisfies Endpoint;

export const deleteDraftEndpoint = {
  method: 'delete',
  path: '/v1/items/{itemId}',
  access: 'editor',
  summary: 'Delete a draft; any other item is refused with the code "already_released"',
  request: z.object({ params: itemParamsSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;
