import { z } from 'zod';

import { pagesDefinitionSchema, shelvesDefinitionSchema } from './storefront-definition';
import { slugSchema } from '../admin/admin-ids';
import { expectedRevisionShape, revisionSchema } from '../admin/revision';
import type { Endpoint } from '../api/endpoint';
import { sectionSchema } from '../catalog/sections';
import { emptyObjectSchema } from '../common/primitives';

const editableShelvesSchema = z.object({ definition: shelvesDefinitionSchema, revision: revisionSchema });
export type EditableShelves = z.infer<typeof editableShelvesSchema>;

const editablePagesSchema = z.object({ definition: pagesDefinitionSchema, revision: revisionSchema });
export type EditablePages = z.infer<typeof editablePagesSchema>;

const stepOptionSchema = sectionSchema.pick({ index: true, name: true, depth: true, durationSec: true }).extend({
  stepNames: z
    .array(z.string())
    .describe("The values of a step's section that select it. A new step takes the first. Empty if it is ambiguous."),
  isFree: z.boolean().describe('True for the free sample.'),
});
export type StepOption = z.infer<typeof stepOptionSchema>;

export const getShelvesEndpoint = {
  method: 'get',
  path: '/v1/storefront-definition/shelves',
  access: 'editor',
  summary: 'Get the featured title and the shelves',
  request: emptyObjectSchema,
  response: editableShelvesSchema,
} satisfies Endpoint;

export const saveShelvesEndpoint = {
  method: 'put',
  path: '/v1/storefront-definition/shelves',
  access: 'editor',
  summary: 'Replace the featured title and the shelves, and keep the situation pages',
  request: z.object({ body: shelvesDefinitionSchema.extend(expectedRevisionShape) }),
  response: editableShelvesSchema,
} satisfies Endpoint;

export const getSituationPagesEndpoint = {
  method: 'get',
  path: '/v1/storefront-definition/situation-pages',
  access: 'editor',
  summary: 'Get the situation pages',
  request: emptyObjectSchema,
  response: editablePagesSchema,
} satisfies Endpoint;

export const saveSituationPagesEndpoint = {
  method: 'put',
  path: '/v1/storefront-definition/situation-pages',
  access: 'editor',
  summary: 'Replace the situation pages, and keep the featured title and the shelves',
  request: z.object({ body: pagesDefinitionSchema.extend(expectedRevisionShape) }),
  response: editablePagesSchema,
} satisfies Endpoint;

export const listStepOptionsEndpoint = {
  method: 'get',
  path: '/v1/items/{itemId}/step-options',
  access: 'editor',
  summary: "List an item's chapters or lessons as steps of a situation page",
  request: z.object({ params: z.object({ itemId: slugSchema }) }),
  response: z.object({ options: z.array(stepOptionSchema) }),
} satisfies Endpoint;
