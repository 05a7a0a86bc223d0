import { z } from 'zod';

import { answersSchema } from './assessment';
import { finishedItemIdsSchema, pathwayDraftSchema } from './pathway';
import type { Endpoint } from '../api/endpoint';

export const scoreAssessmentEndpoint = {
  method: 'post',
  path: '/v1/assessment-scores',
  access: 'public',
  summary: 'Score an assessment and build its pathway, storing nothing',
  request: z.object({
    body: z.strictObject({ answers: answersSchema, finishedItemIds: finishedItemIdsSchema.default([]) }),
  }),
  response: pathwayDraftSchema,
} satisfies Endpoint;
