import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { catalogItemSchema } from '../catalog/catalog';
import { idSchema } from '../common/primitives';
import { citationSchema, citedIdeaSchema } from '../companion/companion';

/** A `Citation` with the guide's idea about its passage. `idea.id` is unique within the item. */
export const ideaCitationSchema = citationSchema.extend({
  idea: citedIdeaSchema.extend({ isKey: z.boolean(), question: z.string() }),
});
export type IdeaCitation = z.infer<typeof ideaCitationSchema>;

/** Both lists are in the item's order, and are empty for an item without a guide. */
const itemIdeasSchema = z.object({
  citations: z.array(ideaCitationSchema),
  /** One entry per key idea that is withheld. It holds public fields only, because a headline is paid text. */
  lockedKeyIdeas: z.array(citationSchema.pick({ chapter: true, chapterName: true })),
});
export type ItemIdeas = z.infer<typeof itemIdeasSchema>;

const itemRequestSchema = z.object({ params: z.object({ itemId: idSchema }) });

export const listIdeasEndpoint = {
  method: 'get',
  path: '/v1/catalog/{itemId}/ideas',
  access: 'member',
  summary: 'List all study guide ideas for a member who may read the item, and the sample’s for any other',
  request: itemRequestSchema,
  response: itemIdeasSchema,
} satisfies Endpoint;

export const listSampleIdeasEndpoint = {
  method: 'get',
  path: '/v1/catalog/{itemId}/sample-ideas',
  access: 'public',
  summary: 'List the key ideas that belong to the free sample of an item',
  request: itemRequestSchema,
  response: itemIdeasSchema,
} satisfies Endpoint;

export const getAuthorQuotationEndpoint = {
  method: 'get',
  path: '/v1/authors/{authorId}/quotation',
  access: 'public',
  summary: 'Get a passage in the author’s own words from the key ideas of their free samples',
  request: z.object({ params: z.object({ authorId: idSchema }) }),
  response: z.object({ quotation: z.object({ snippet: z.string(), item: catalogItemSchema }).nullable() }),
} satisfies Endpoint;
