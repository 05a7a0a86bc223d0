import { z } from 'zod';

import {
  conversationSchema,
  isSelectionComplete,
  learnerSchema,
  questionTextSchema,
  reportReasonSchema,
  scopeSelectionSchema,
  suggestionsSchema,
  threadSummarySchema,
  usageSchema,
} from './companion';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema, idSchema } from '../common/primitives';

const INCOMPLETE_SELECTION_MESSAGE = 'scopeId is required for scope "book" and "author", and not allowed for "general"';

const threadParamsSchema = z.object({ threadId: idSchema });

export const getUsageEndpoint = {
  method: 'get',
  path: '/v1/companion/usage',
  access: 'member',
  summary: 'Get the number of questions left today',
  request: emptyObjectSchema,
  response: usageSchema,
} satisfies Endpoint;

export const listSuggestionsEndpoint = {
  method: 'get',
  path: '/v1/companion/suggestions',
  access: 'member',
  summary: 'List first messages and situations that have an answer in the scope',
  request: z.object({ query: scopeSelectionSchema.refine(isSelectionComplete, INCOMPLETE_SELECTION_MESSAGE) }),
  response: suggestionsSchema,
} satisfies Endpoint;

export const askQuestionEndpoint = {
  method: 'post',
  path: '/v1/companion/threads/{threadId}/messages',
  access: 'member',
  summary: 'Ask a question, creating the thread if needed; repeating a messageId changes nothing',
  request: z.object({
    params: threadParamsSchema,
    body: z
      .strictObject({
        ...scopeSelectionSchema.shape,
        messageId: idSchema,
        text: questionTextSchema,
        situationId: idSchema.optional(),
        learner: learnerSchema.optional(),
      })
      .refine(isSelectionComplete, INCOMPLETE_SELECTION_MESSAGE),
  }),
  response: conversationSchema.extend({ usage: usageSchema }),
} satisfies Endpoint;

export const listThreadsEndpoint = {
  method: 'get',
  path: '/v1/companion/threads',
  access: 'member',
  summary: "List the member's most recent threads",
  request: emptyObjectSchema,
  response: z.object({ threads: z.array(threadSummarySchema) }),
} satisfies Endpoint;

export const getThreadEndpoint = {
  method: 'get',
  path: '/v1/companion/threads/{threadId}',
  access: 'member',
  summary: "Get a thread's messages",
  request: z.object({ params: threadParamsSchema }),
  response: conversationSchema,
} satisfies Endpoint;

export const deleteThreadEndpoint = {
  method: 'delete',
  path: '/v1/companion/threads/{threadId}',
  access: 'member',
  summary: 'Delete a thread and its messages',
  request: z.object({ params: threadParamsSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const reportAnswerEndpoint = {
  method: 'put',
  path: '/v1/companion/threads/{threadId}/messages/{messageId}/report',
  access: 'member',
  summary: 'Report an answer to the editors',
  request: z.object({
    params: threadParamsSchema.extend({ messageId: idSchema }),
    body: z.strictObject({ reason: reportReasonSchema }),
  }),
  response: emptyObjectSchema,
} satisfies Endpoint;
