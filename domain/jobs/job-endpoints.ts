import { z } from 'zod';

import { chapterSummarySchema, jobSchema } from './job';
import { jobInputSchema } from './job-input';
import { slugSchema } from '../admin/admin-ids';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

const jobParamsSchema = z.object({ jobId: z.uuid() });
const jobResponseSchema = z.object({ job: jobSchema });

export const createJobEndpoint = {
  method: 'put',
  path: '/v1/jobs/{jobId}',
  access: 'editor',
  summary: 'Create a publishing job, unless it exists, and sign a PUT URL for each of its files that is missing',
  request: z.object({ params: jobParamsSchema, body: jobInputSchema }),
  response: jobResponseSchema.extend({ urlByPath: z.record(z.string(), z.string()) }),
} satisfies Endpoint;

export const startJobEndpoint = {
  method: 'post',
  path: '/v1/jobs/{jobId}/start',
  access: 'editor',
  summary: 'Start a job whose files are uploaded, or repeat one that failed or was cancelled',
  request: z.object({ params: jobParamsSchema }),
  response: jobResponseSchema,
} satisfies Endpoint;

export const cancelJobEndpoint = {
  method: 'post',
  path: '/v1/jobs/{jobId}/cancel',
  access: 'editor',
  summary: 'Stop a queued or running job, and keep its files',
  request: z.object({ params: jobParamsSchema }),
  response: jobResponseSchema,
} satisfies Endpoint;

export const acceptJobResultEndpoint = {
  method: 'post',
  path: '/v1/jobs/{jobId}/results/{itemId}/accept',
  access: 'editor',
  summary: 'Publish the pending version that a job made of an item that members can see',
  request: z.object({ params: jobParamsSchema.extend({ itemId: slugSchema }) }),
  response: jobResponseSchema,
} satisfies Endpoint;

export const deleteJobEndpoint = {
  method: 'delete',
  path: '/v1/jobs/{jobId}',
  access: 'editor',
  summary: 'Stop and delete a job, with its uploads and pending versions',
  request: z.object({ params: jobParamsSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const listJobsEndpoint = {
  method: 'get',
  path: '/v1/jobs',
  access: 'editor',
  summary: "List every editor's jobs of the last seven days, newest first",
  request: emptyObjectSchema,
  response: z.object({ jobs: z.array(jobSchema) }),
} satisfies Endpoint;

const titleFilesSchema = z.object({
  audioChapters: z.array(chapterSummarySchema.extend({ fileKey: z.string() })),
  doubts: z.array(z.string()),
});
export type TitleFiles = z.infer<typeof titleFilesSchema>;

export const getTitleFilesEndpoint = {
  method: 'get',
  path: '/v1/titles/{itemId}/files',
  access: 'editor',
  summary: "Get a title's audio chapters, with the file names, alignment confidence and doubts that a job recorded",
  request: z.object({ params: z.object({ itemId: slugSchema }) }),
  response: titleFilesSchema,
} satisfies Endpoint;
