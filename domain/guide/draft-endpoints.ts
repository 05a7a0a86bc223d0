import { z } from 'zod';

import { draftProblemSchema, draftStateSchema, guideDraftSchema, sectionTextSchema } from './guide-draft';
import { slugSchema } from '../admin/admin-ids';
import { revisionSchema } from '../admin/revision';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';
import { findSituation } from '../situations/taxonomy';

const itemParamsSchema = z.object({ itemId: slugSchema });
const sectionParamsSchema = itemParamsSchema.extend({ sectionIndex: z.coerce.number<number>().int().nonnegative() });
const revisionBodySchema = z.strictObject({ expectedRevision: revisionSchema });
const situationShape = { situationId: slugSchema.refine(findSituation, 'is not in the taxonomy') };

export const getGuideDraftEndpoint = {
  method: 'get',
  path: '/v1/items/{itemId}/guide-draft',
  access: 'editor',
  summary: "Get the draft of an item's study guide; without a draft, the published guide in the same form",
  request: z.object({ params: itemParamsSchema }),
  response: draftStateSchema,
} satisfies Endpoint;

export const saveGuideDraftEndpoint = {
  method: 'put',
  path: '/v1/items/{itemId}/guide-draft',
  access: 'editor',
  summary: 'Save the draft of a study guide, which members do not see',
  request: z.object({ params: itemParamsSchema, body: revisionBodySchema.extend({ draft: guideDraftSchema }) }),
  response: draftStateSchema.pick({ revision: true, status: true }),
} satisfies Endpoint;

export const discardGuideDraftEndpoint = {
  method: 'delete',
  path: '/v1/items/{itemId}/guide-draft',
  access: 'editor',
  summary: 'Discard the draft of a study guide',
  request: z.object({ params: itemParamsSchema, query: revisionBodySchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const publishGuideDraftEndpoint = {
  method: 'post',
  path: '/v1/items/{itemId}/guide-draft/publish',
  access: 'editor',
  summary: 'Publish the saved draft of a study guide, or return its problems and change nothing',
  request: z.object({ params: itemParamsSchema, body: revisionBodySchema }),
  response: z.object({ problems: z.array(draftProblemSchema), revision: revisionSchema }),
} satisfies Endpoint;

export const getSectionTextEndpoint = {
  method: 'get',
  path: '/v1/items/{itemId}/sections/{sectionIndex}',
  access: 'editor',
  summary: 'Get the text of a chapter or lesson, with the situations and quotations that it suggests',
  request: z.object({ params: sectionParamsSchema }),
  response: sectionTextSchema,
} satisfies Endpoint;

export const listTaggableSectionsEndpoint = {
  method: 'get',
  path: '/v1/items/{itemId}/study-guide/sections',
  access: 'editor',
  summary: 'List the sections of the published study guide, those nearest to a situation first',
  request: z.object({ params: itemParamsSchema, query: z.object(situationShape) }),
  response: z.object({ sections: z.array(z.object({ index: z.int(), name: z.string(), isTagged: z.boolean() })) }),
} satisfies Endpoint;

export const tagSectionEndpoint = {
  method: 'post',
  path: '/v1/items/{itemId}/study-guide/sections/{sectionIndex}/situations',
  access: 'editor',
  summary: 'Add a situation to a section of the published study guide, and of its draft',
  request: z.object({ params: sectionParamsSchema, body: z.strictObject(situationShape) }),
  response: emptyObjectSchema,
} satisfies Endpoint;
