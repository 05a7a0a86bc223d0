import { z } from 'zod';

import { slugSchema } from './admin-ids';
import { authorInputSchema, sourceKeySchema } from './admin-inputs';
import { expectedRevisionShape, revisionSchema } from './revision';
import type { Endpoint } from '../api/endpoint';
import { authorSchema } from '../catalog/catalog';

const authorParamsSchema = z.object({ authorId: slugSchema });

const editableAuthorSchema = z.object({ author: authorSchema, revision: revisionSchema });
export type EditableAuthor = z.infer<typeof editableAuthorSchema>;

const authorUpdateSchema = z.strictObject({
  ...expectedRevisionShape,
  name: authorInputSchema.shape.name.optional(),
  bio: authorInputSchema.shape.bio.unwrap().optional(),
  photoKey: sourceKeySchema.nullable().optional().describe('Null removes the photo.'),
});
export type AuthorUpdate = z.infer<typeof authorUpdateSchema>;

export const createAuthorEndpoint = {
  method: 'post',
  path: '/v1/authors',
  access: 'editor',
  summary: 'Create an author; a name that is in use is refused with the code "author_exists"',
  request: z.object({ body: authorInputSchema }),
  response: editableAuthorSchema,
} satisfies Endpoint;

export const getEditableAuthorEndpoint = {
  method: 'get',
  path: '/v1/authors/{authorId}',
  access: 'editor',
  summary: 'Get an author with their revision',
  request: z.object({ params: authorParamsSchema }),
  response: editableAuthorSchema,
} satisfies Endpoint;

export const updateAuthorEndpoint = {
  method: 'patch',
  path: '/v1/authors/{authorId}',
  access: 'editor',
  summary: "Change an author's name, biography or photo; a new name appears on all of their items",
  request: z.object({ params: authorParamsSchema, body: authorUpdateSchema }),
  response: editableAuthorSchema,
} satisfies Endpoint;
