import { z } from 'zod';

import { publishOutcomeSchema } from '../admin/admin-endpoints';
import { topicSchema } from '../admin/admin-inputs';
import { expectedRevisionShape, revisionSchema } from '../admin/revision';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

/** As many as the topic filter shows. */
export const MAX_TOPIC_COUNT = 100;

/** Returns the spelling that `topicList` has for `name`, ignoring case. */
export function findListedTopic(topicList: readonly string[], name: string): string | undefined {
  return topicList.find((topic) => topic.toLowerCase() === name.toLowerCase());
}

export const topicListSchema = z.strictObject({
  topics: z
    .array(topicSchema)
    .max(MAX_TOPIC_COUNT)
    .superRefine((topics, context) => {
      const repeatedTopic = topics.find((topic, index) => findListedTopic(topics.slice(0, index), topic));
      if (repeatedTopic) context.addIssue(`"${repeatedTopic}" is listed twice`);
    }),
});

const topicRenameSchema = z.strictObject({ oldName: topicSchema, newName: topicSchema });
export type TopicRename = z.infer<typeof topicRenameSchema>;

export const getTopicListEndpoint = {
  method: 'get',
  path: '/v1/topic-list',
  access: 'editor',
  summary: 'Get the topics that items may have; null until a list is published',
  request: emptyObjectSchema,
  response: z.object({ topics: z.array(z.string()).nullable() }),
} satisfies Endpoint;

export const getEditableTopicsEndpoint = {
  method: 'get',
  path: '/v1/topic-list/editable',
  access: 'editor',
  summary: 'Get the topics with their revision and item counts; until a list is published, the topics that items have',
  request: emptyObjectSchema,
  response: z.object({
    topics: z.array(z.object({ name: z.string(), itemCount: z.int().describe('Includes drafts and unlisted items.') })),
    revision: revisionSchema,
  }),
} satisfies Endpoint;

export const publishTopicListEndpoint = {
  method: 'put',
  path: '/v1/topic-list',
  access: 'editor',
  summary: 'Replace the list of topics, and apply it to every published item',
  request: z.object({
    body: topicListSchema.extend({
      ...expectedRevisionShape,
      renames: z
        .array(topicRenameSchema)
        .max(MAX_TOPIC_COUNT)
        .default([])
        .describe('An item with an oldName that is not in topics gets the newName.'),
    }),
  }),
  response: z.object({ outcome: publishOutcomeSchema, notices: z.array(z.string()), revision: revisionSchema }),
} satisfies Endpoint;
