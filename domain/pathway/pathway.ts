import { z } from 'zod';

import { answerSchema, MAX_ANSWER_COUNT, leaderProfileSchema } from './assessment';
import { idSchema, timestampSchema } from '../common/primitives';
import { recordEnvelopeSchema } from '../sync/record-envelope';

export const MAX_PATHWAY_ITEM_COUNT = 12;
const MAX_FINISHED_ITEM_COUNT = 10_000;

export const finishedItemIdsSchema = z.array(idSchema).max(MAX_FINISHED_ITEM_COUNT);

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
  /** Null for the companion's learning path. `answers` is not checked against the questions, which may change. */
  assessment: leaderProfileSchema
    .extend({ answers: z.array(answerSchema).max(MAX_ANSWER_COUNT), takenAt: timestampSchema })
    .nullable(),
});
export type PathwayDraft = z.infer<typeof pathwayDraftSchema>;

const skippedItemIdsSchema = z.array(idSchema).max(MAX_PATHWAY_ITEM_COUNT);

/** The state of a season's steps when it ended. Later progress and skips do not change it. */
const archiveSchema = z.object({
  archivedAt: timestampSchema,
  completedAtByItemId: z
    .record(idSchema, timestampSchema)
    .refine(
      (times) => Object.keys(times).length <= MAX_PATHWAY_ITEM_COUNT,
      'has more entries than a pathway has items',
    ),
  skippedItemIds: skippedItemIdsSchema,
});
export type PathwayArchive = z.infer<typeof archiveSchema>;

/** One season, with the assessment that it came from. */
export const pathwaySchema = recordEnvelopeSchema.extend({
  kind: z.literal('pathway'),
  ...pathwayDraftSchema.shape,
  createdAt: timestampSchema,
  /** True when the pathway was saved without a replacement prompt, because the device held no other pathway. */
  needsConfirmation: z.boolean(),
  skippedItemIds: skippedItemIdsSchema,
  archive: archiveSchema.nullable(),
});
export type Pathway = z.infer<typeof pathwaySchema>;
