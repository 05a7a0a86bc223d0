import { z } from 'zod';

import { slugSchema } from './admin-ids';
import {
  authorInputSchema,
  contentKeySchema,
  courseInputSchema,
  courseUpdateSchema,
  guideFileSchema,
  sha256Schema,
  sourceKeySchema,
  titleInputSchema,
  titleUpdateSchema,
} from './admin-inputs';
import type { Endpoint } from '../api/endpoint';
import { authorSchema, catalogItemSchema } from '../catalog/catalog';
import { emptyObjectSchema, idSchema } from '../common/primitives';

const itemParamsSchema = z.object({ itemId: slugSchema });
const authorParamsSchema = z.object({ authorId: slugSchema });

const adminItemSchema = catalogItemSchema.extend({ contentVersion: z.string() });

export const publishOutcomeSchema = z.enum(['created', 'updated', 'unchanged']);
export type PublishOutcome = z.infer<typeof publishOutcomeSchema>;

const itemResultSchema = z.object({
  outcome: publishOutcomeSchema,
  item: adminItemSchema,
  notices: z.array(z.string()).describe('What the editor should know about this version.'),
});
export type ItemResult = z.infer<typeof itemResultSchema>;

const authorResultSchema = z.object({
  outcome: publishOutcomeSchema,
  author: authorSchema,
  notices: itemResultSchema.shape.notices,
});
export type AuthorResult = z.infer<typeof authorResultSchema>;

export const createUploadUrlsEndpoint = {
  method: 'post',
  path: '/v1/upload-urls',
  access: 'editor',
  summary: 'Sign a PUT URL for each file that is not stored yet',
  request: z.object({
    body: z.strictObject({ fileKeys: z.array(z.union([sourceKeySchema, contentKeySchema])).max(3000) }),
  }),
  response: z.object({ urlByFileKey: z.record(z.string(), z.string()) }),
} satisfies Endpoint;

export const createDownloadUrlEndpoint = {
  method: 'get',
  path: '/v1/download-url',
  access: 'editor',
  summary: 'Sign a GET URL for an uploaded or published file',
  request: z.object({ query: z.object({ fileKey: z.union([sourceKeySchema, contentKeySchema]) }) }),
  response: z.object({ url: z.string() }),
} satisfies Endpoint;

export const listAdminItemsEndpoint = {
  method: 'get',
  path: '/v1/items',
  access: 'editor',
  summary: 'List every title and course by name, including drafts and unlisted ones',
  request: emptyObjectSchema,
  response: z.object({ items: z.array(adminItemSchema) }),
} satisfies Endpoint;

export const findPublicationEndpoint = {
  method: 'get',
  path: '/v1/publications/{sourceHash}',
  access: 'editor',
  summary: 'Find the item whose current version was published with this sourceHash',
  request: z.object({ params: z.object({ sourceHash: sha256Schema }) }),
  response: z.object({ item: adminItemSchema.nullable() }),
} satisfies Endpoint;

export const publishTitleEndpoint = {
  method: 'put',
  path: '/v1/titles/{itemId}',
  access: 'editor',
  summary: 'Publish a title or a new version of it; the EPUB supplies any omitted metadata and the cover',
  request: z.object({ params: itemParamsSchema, body: titleInputSchema }),
  response: itemResultSchema,
} satisfies Endpoint;

export const updateTitleEndpoint = {
  method: 'patch',
  path: '/v1/titles/{itemId}',
  access: 'editor',
  summary: "Change a title's metadata or cover, or list or unlist it",
  request: z.object({ params: itemParamsSchema, body: titleUpdateSchema }),
  response: itemResultSchema,
} satisfies Endpoint;

export const publishCourseEndpoint = {
  method: 'put',
  path: '/v1/courses/{itemId}',
  access: 'editor',
  summary: 'Publish a course or a new version of it',
  request: z.object({ params: itemParamsSchema, body: courseInputSchema }),
  response: itemResultSchema,
} satisfies Endpoint;

export const updateCourseEndpoint = {
  method: 'patch',
  path: '/v1/courses/{itemId}',
  access: 'editor',
  summary: "Change a course's metadata or cover, or list or unlist it",
  request: z.object({ params: itemParamsSchema, body: courseUpdateSchema }),
  response: itemResultSchema,
} satisfies Endpoint;

export const publishGuideEndpoint = {
  method: 'put',
  path: '/v1/items/{itemId}/study-guide',
  access: 'editor',
  summary: 'Add or replace the study guide of a published title or course',
  request: z.object({ params: itemParamsSchema, body: z.strictObject({ guideFile: guideFileSchema }) }),
  response: itemResultSchema,
} satisfies Endpoint;

export const removeGuideEndpoint = {
  method: 'delete',
  path: '/v1/items/{itemId}/study-guide',
  access: 'editor',
  summary: 'Remove the study guide of a title or course',
  request: z.object({ params: itemParamsSchema }),
  response: itemResultSchema,
} satisfies Endpoint;

export const listAdminAuthorsEndpoint = {
  method: 'get',
  path: '/v1/authors',
  access: 'editor',
  summary: 'List every author by name',
  request: emptyObjectSchema,
  response: z.object({ authors: z.array(authorSchema.extend({ itemCount: z.int() })) }),
} satisfies Endpoint;

export const publishAuthorEndpoint = {
  method: 'put',
  path: '/v1/authors/{authorId}',
  access: 'editor',
  summary: 'Create or replace an author; a new name appears on all of their items',
  request: z.object({ params: authorParamsSchema, body: authorInputSchema }),
  response: authorResultSchema,
} satisfies Endpoint;

export const unlistAuthorEndpoint = {
  method: 'post',
  path: '/v1/authors/{authorId}/unlist',
  access: 'editor',
  summary: "Unlist all of an author's items, which removes the author from search",
  request: z.object({ params: authorParamsSchema }),
  response: z.object({ itemIds: z.array(idSchema) }),
} satisfies Endpoint;

export const getOpenApiDocumentEndpoint = {
  method: 'get',
  path: '/v1/openapi.json',
  access: 'public',
  summary: 'Get the OpenAPI document of this API',
  request: emptyObjectSchema,
  response: z.record(z.string(), z.unknown()),
} satisfies Endpoint;
