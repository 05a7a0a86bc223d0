import { z } from 'zod';

import { answersSchema } from './assessment';
import { pathwayDraftSchema } from './pathway';
import { pathwayRulesSchema } from './pathway-rules';
import { publishOutcomeSchema } from '../admin/admin-endpoints';
import { expectedRevisionShape, revisionSchema } from '../admin/revision';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema, idSchema } from '../common/primitives';

export const scoreAssessmentEndpoint = {
  method: 'post',
  path: '/v1/assessment-scores',
  access: 'public',
  summary: 'Score an assessment and build its pathway, storing nothing',
  request: z.object({
    body: z.strictObject({ answers: answersSchema, finishedItemIds: z.array(idSchema).default([]) }),
  }),
  response: pathwayDraftSchema,
} satisfies Endpoint;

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
