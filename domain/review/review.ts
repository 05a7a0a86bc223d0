import { z } from 'zod';

import { localDateSchema } from '../common/primitives';
import { MAX_RECORD_ID_LENGTH, recordEnvelopeSchema } from '../sync/record-envelope';

/** `stability` and `difficulty` are the FSRS memory state, within the ranges that ts-fsrs accepts. */
const scheduleSchema = z.object({
  reviewedDate: localDateSchema,
  dueDate: localDateSchema,
  stability: z.number().min(0.001).max(36_500),
  difficulty: z.number().min(1).max(10),
});
export type ReviewSchedule = z.infer<typeof scheduleSchema>;

/** The state of one card, without its text. `id` is a highlight's ID, or the result of `buildIdeaCardId`. */
export const reviewSchema = recordEnvelopeSchema.extend({
  kind: z.literal('review'),
  /** Null until the first answer. */
  schedule: scheduleSchema.nullable(),
  /** Null unless the card is retired. */
  retiredDate: localDateSchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

export function buildIdeaCardId(itemId: string, ideaId: string): string {
  return `${itemId}:${ideaId}`.slice(0, MAX_RECORD_ID_LENGTH);
}

/** Every device builds the same record, dated before any write, so a first answer cannot undo a retirement. */
export function buildInitialReview(cardId: string): Review {
  return { kind: 'review', id: cardId, updatedAt: 0, deviceId: 'initial', schedule: null, retiredDate: null };
}
