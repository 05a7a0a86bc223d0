import { z } from 'zod';

import { answerSchema, leaderProfileSchema } from './assessment';
import { idSchema, timestampSchema } from '../common/primitives';

export const MAX_PATHWAY_ITEM_COUNT = 12;
/** How many seasons a list shows, and how many a device keeps while it cannot send them. */
export const MAX_PATHWAY_COUNT = 20;
/** Stored answers are not checked against the current questions, which a later release may change. */
const MAX_STORED_ANSWER_COUNT = 50;

export const seasonNameSchema = z.string().trim().min(1).max(120);
export const reasonSchema = z.string().trim().min(1).max(400);

const pathwayItemSchema = z.object({
  itemId: idSchema,
  itemType: z.enum(['title', 'course']),
  order: z.int(),
  reason: reasonSchema,
});
export type PathwayItem = z.infer<typeof pathwayItemSchema>;

export const pathwayDraftSchema = z.object({
  seasonName: seasonNameSchema,
  items: z.array(pathwayItemSchema).min(1).max(MAX_PATHWAY_ITEM_COUNT),
  /** Null for a learning path that the companion built. */
  assessment: leaderProfileSchema
    .extend({ answers: z.array(answerSchema).max(MAX_STORED_ANSWER_COUNT), takenAt: timestampSchema })
    .nullable(),
});
export type PathwayDraft = z.infer<typeof pathwayDraftSchema>;

/** A member's newest pathway is the current one, and every earlier one is archived. */
export const pathwaySchema = pathwayDraftSchema.extend({
  id: idSchema,
  skippedItemIds: z.array(idSchema).max(MAX_PATHWAY_ITEM_COUNT),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Pathway = z.infer<typeof pathwaySchema>;

/** Keeps the latest version of each pathway, newest season first. */
export function mergePathways(pathways: readonly Pathway[]): Pathway[] {
  const oldestVersionFirst = [...pathways].sort((left, right) => left.updatedAt - right.updatedAt);
  const latestVersions = new Map(oldestVersionFirst.map((pathway) => [pathway.id, pathway])).values();
  return [...latestVersions].sort((left, right) => right.createdAt - left.createdAt).slice(0, MAX_PATHWAY_COUNT);
}
