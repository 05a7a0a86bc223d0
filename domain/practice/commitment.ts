import { z } from 'zod';

import { formatCount } from '../common/format';
import { cfiSchema, idSchema, localDateSchema, timestampSchema } from '../common/primitives';
import { recordEnvelopeSchema } from '../sync/record-envelope';

export const MAX_ACTION_LENGTH = 300;
const MAX_OUTCOME_NOTE_LENGTH = 5000;
export const MAX_SOURCE_NAME_LENGTH = 300;
export const MAX_SOURCE_PASSAGE_LENGTH = 1000;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** The title's version that `cfiRange` or `startSec` refers to. */
const contentVersionSchema = z.string().max(MAX_SOURCE_NAME_LENGTH).optional();

const sourceLocationSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('ebook'), cfiRange: cfiSchema, contentVersion: contentVersionSchema }),
  z.object({ format: z.literal('audio'), startSec: z.number().min(0), contentVersion: contentVersionSchema }),
  z.object({ format: z.literal('course'), lessonId: idSchema, startSec: z.number().min(0) }),
]);
export type SourceLocation = z.infer<typeof sourceLocationSchema>;

/** Holds its own copy of the text, so that it is readable offline and without the entitlement. */
const commitmentSourceSchema = z.object({
  /** The ID of a title or a course. */
  itemId: idSchema,
  itemName: z.string().max(MAX_SOURCE_NAME_LENGTH),
  /** The chapter or lesson name; empty for a whole title. */
  sectionName: z.string().max(MAX_SOURCE_NAME_LENGTH),
  /** Empty for a whole title or lesson. */
  passage: z.string().max(MAX_SOURCE_PASSAGE_LENGTH),
  /** Null for a whole title. */
  location: sourceLocationSchema.nullable(),
});
export type CommitmentSource = z.infer<typeof commitmentSourceSchema>;

export const outcomeSchema = z.enum(['well', 'mixed', 'skipped']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const commitmentSchema = recordEnvelopeSchema.extend({
  kind: z.literal('commitment'),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  source: commitmentSourceSchema,
  action: z
    .string()
    .trim()
    .min(1, 'Write what you will do.')
    .max(MAX_ACTION_LENGTH, `Keep it to ${MAX_ACTION_LENGTH} characters.`),
  localDate: localDateSchema,
  /** Minutes after midnight of `localDate`, in the device's current time zone. Null for no reminder. */
  reminderMinute: z.int().min(0).max(LAST_MINUTE_OF_DAY).nullable(),
  /** The date on which Home asked for the outcome after `localDate` had passed. */
  promptedDate: localDateSchema.nullable(),
  /** Null while the commitment is open. */
  outcome: outcomeSchema.nullable(),
  note: z.string().max(MAX_OUTCOME_NOTE_LENGTH, `Keep it to ${formatCount(MAX_OUTCOME_NOTE_LENGTH, 'character')}.`),
});
export type Commitment = z.infer<typeof commitmentSchema>;

export type Schedule = Pick<Commitment, 'localDate' | 'reminderMinute'>;
