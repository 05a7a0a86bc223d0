import { z } from 'zod';

import { reportSchema } from './companion';
import type { Endpoint } from '../api/endpoint';
import { catalogItemSchema } from '../catalog/catalog';
import { emptyObjectSchema, idSchema } from '../common/primitives';

export const MAX_PERIOD_DAY_COUNT = 90;

const reportStatusSchema = z.enum(['open', 'resolved']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

const reportParamsSchema = z.object({ reportId: idSchema });

export const questionCountsSchema = z.object({ questionCount: z.int(), notFoundCount: z.int() });
export type QuestionCounts = z.infer<typeof questionCountsSchema>;

const insightsSchema = z.object({
  current: questionCountsSchema,
  /** The period of the same length that ends where `current` starts. */
  previous: questionCountsSchema,
  /** The number of distinct situations among the questions that got the not-found reply. */
  notFoundSituationCount: z.int(),
  /** The situations that were asked about and that no listed item covers, the most frequent first. */
  uncoveredSituations: z.array(z.object({ situationId: idSchema, questionCount: z.int(), previousCount: z.int() })),
});
export type Insights = z.infer<typeof insightsSchema>;

export const getInsightsEndpoint = {
  method: 'get',
  path: '/v1/companion-insights',
  access: 'editor',
  summary: 'Count the companion questions of the last dayCount UTC days, including today',
  request: z.object({
    query: z.object({ dayCount: z.coerce.number<number>().int().min(1).max(MAX_PERIOD_DAY_COUNT).default(30) }),
  }),
  response: insightsSchema,
} satisfies Endpoint;

export const listReportsEndpoint = {
  method: 'get',
  path: '/v1/companion-reports',
  access: 'editor',
  summary: 'List a page of the companion answers that members reported, the newest first',
  request: z.object({
    query: z.object({
      status: reportStatusSchema.default('open'),
      cursor: z
        .string()
        .regex(/^\d{1,15}\.[A-Za-z0-9][\w-]{0,127}$/)
        .optional(),
    }),
  }),
  response: z.object({
    reports: z.array(reportSchema),
    /** The titles and courses that `reports` cite or recommend. */
    items: z.array(catalogItemSchema),
    nextCursor: z.string().optional(),
    openCount: z.int(),
  }),
} satisfies Endpoint;

export const setReportStatusEndpoint = {
  method: 'put',
  path: '/v1/companion-reports/{reportId}/status',
  access: 'editor',
  summary: 'Resolve or reopen a report',
  request: z.object({ params: reportParamsSchema, body: z.strictObject({ status: reportStatusSchema }) }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const deleteReportEndpoint = {
  method: 'delete',
  path: '/v1/companion-reports/{reportId}',
  access: 'editor',
  summary: 'Delete a report',
  request: z.object({ params: reportParamsSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;
