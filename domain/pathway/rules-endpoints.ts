import { z } from 'zod';

import { pathwayRulesSchema } from './pathway-rules';
import { publishOutcomeSchema } from '../admin/admin-endpoints';
import { expectedRevisionShape, revisionSchema } from '../admin/revision';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

export const publishPathwayRulesEndpoint = {
  method: 'put',
  path: '/v1/pathway-rules',
  access: 'editor',
  summary: 'Replace the pathway rules',
  request: z.object({ body: pathwayRulesSchema.safeExtend(expectedRevisionShape) }),
  response: z.object({ outcome: publishOutcomeSchema, revision: revisionSchema }),
} satisfies Endpoint;

export const getPathwayRulesEndpoint = {
  method: 'get',
  path: '/v1/pathway-rules',
  access: 'editor',
  summary: 'Get the published pathway rules',
  request: emptyObjectSchema,
  response: pathwayRulesSchema,
} satisfies Endpoint;

export const getEditableRulesEndpoint = {
  method: 'get',
  path: '/v1/pathway-rules/editable',
  access: 'editor',
  summary: 'Get the pathway rules with their revision; null before the first publication',
  request: emptyObjectSchema,
  response: z.object({ definition: pathwayRulesSchema.nullable(), revision: revisionSchema }),
} satisfies Endpoint;
