import { z } from 'zod';

import { slugSchema } from './admin-ids';
import { expectedRevisionShape, revisionSchema } from './revision';
import { type ContentFormat, DEFAULT_MIN_TIERS, isPlanAtLeast, type Plan, planSchema } from '../billing/plans';
import { calculateTotalDurationSec, MAX_AUDIO_CHAPTER_COUNT } from '../catalog/catalog';
import { parseFileKey } from '../media/media';

export const MAX_NAME_LENGTH = 200;
export const MAX_SYNOPSIS_LENGTH = 5000;
export const MAX_AUTHOR_COUNT = 20;
export const MAX_IMAGE_BYTES = 30_000_000;
export const MAX_LESSON_SLUG_LENGTH = 40;
export const MAX_LESSON_COUNT = 200;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 50_000_000;
const MAX_AUDIOBOOK_HOURS = 60;
const MAX_GUIDE_FILE_LENGTH = 500_000;

/** Files that members never get as they are: EPUBs, covers, author photos and the transcripts of titles. */
export const SOURCE_KEY_PREFIX = 'sources/';

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const hashedKeySchema = z.string().regex(/\/[0-9a-f]{64}\.\w{1,10}$/, 'must end in "/<SHA-256>.<extension>"');

export const sourceKeySchema = hashedKeySchema
  .regex(new RegExp(`^${SOURCE_KEY_PREFIX}[^/]+$`))
  .describe('sources/<SHA-256>.<extension>');

export const contentKeySchema = hashedKeySchema
  .refine((fileKey) => parseFileKey(fileKey) !== null, 'must start with "content/<itemId>/<format>/"')
  .describe('content/<itemId>/<audio, course or worksheet>/<SHA-256>.<extension>');

export const nameSchema = z.string().trim().normalize().min(1).max(MAX_NAME_LENGTH);
export const topicSchema = nameSchema.max(40);
const descriptionSchema = z.string().trim().max(MAX_SYNOPSIS_LENGTH);

function createMinTierSchema(format: ContentFormat): z.ZodOptional<z.ZodType<Plan, string>> {
  const highestTier = DEFAULT_MIN_TIERS[format];
  const tierSchema = planSchema.refine(
    (plan) => isPlanAtLeast(highestTier, plan),
    `must not be above "${highestTier}"`,
  );
  return z.string().toLowerCase().pipe(tierSchema).describe(`A plan from "none" up to "${highestTier}"`).optional();
}

const itemFieldsSchema = z.strictObject({
  name: nameSchema,
  authors: z.array(nameSchema).min(1).max(MAX_AUTHOR_COUNT).describe('Names. An unknown name creates an author.'),
  synopsis: descriptionSchema,
  topics: z.array(topicSchema).max(12).describe('From the topic list, once one is published.'),
  sample: z.boolean().describe('False turns the free sample off.'),
});

export const titleFieldsSchema = itemFieldsSchema
  .extend({
    narrator: nameSchema,
    price: z.number().min(0).max(1_000_000),
    currency: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'must be a three-letter code such as "USD"'),
    minTier: z.strictObject({ ebook: createMinTierSchema('ebook'), audio: createMinTierSchema('audio') }),
  })
  .partial();

export const courseFieldsSchema = itemFieldsSchema
  .extend({
    minTier: z.strictObject({ course: createMinTierSchema('course'), worksheet: createMinTierSchema('worksheet') }),
  })
  .partial();

const updateShape = {
  ...expectedRevisionShape,
  coverKey: sourceKeySchema.nullable().optional().describe('Null removes the cover.'),
  isListed: z.boolean().optional().describe('True also releases a draft. False leaves a draft as it is.'),
};

export const titleUpdateSchema = titleFieldsSchema.extend({
  ...updateShape,
  narrator: nameSchema.nullable().optional(),
});
export type TitleUpdate = z.infer<typeof titleUpdateSchema>;

export const courseUpdateSchema = courseFieldsSchema.extend(updateShape);
export type CourseUpdate = z.infer<typeof courseUpdateSchema>;

/** Returns a message naming the limit that the chapters exceed, or null. */
export function findExceededAudioLimit(chapters: readonly { durationSec: number }[]): string | null {
  const hourCount = calculateTotalDurationSec(chapters) / 3600;
  if (chapters.length > MAX_AUDIO_CHAPTER_COUNT) {
    return `audiobook has ${chapters.length} chapters; the limit is ${MAX_AUDIO_CHAPTER_COUNT}`;
  }
  if (hourCount > MAX_AUDIOBOOK_HOURS) {
    return `audiobook lasts ${hourCount.toFixed(1)} hours; the limit is ${MAX_AUDIOBOOK_HOURS}`;
  }
  return null;
}

const audioChaptersSchema = z
  .array(z.strictObject({ name: nameSchema, audioKey: contentKeySchema, durationSec: z.number().positive() }))
  .max(MAX_AUDIO_CHAPTER_COUNT)
  .superRefine((chapters, context) => {
    const message = findExceededAudioLimit(chapters);
    if (message) context.addIssue(message);
  });

export const guideFileSchema = z
  .string()
  .max(MAX_GUIDE_FILE_LENGTH, `is longer than ${MAX_GUIDE_FILE_LENGTH} characters`)
  .describe('The content of a study-guide.yaml.');

const publicationShape = {
  isDraft: z
    .boolean()
    .optional()
    .describe('True makes a new item a draft, and refuses a released one. A stored item keeps its status.'),
  keepsDetails: z
    .boolean()
    .optional()
    .describe("True keeps a stored item's metadata, tiers, price and sample, and its cover unless coverKey is given."),
  expectedFilesRevision: revisionSchema.optional().describe('As expectedRevision, for the filesRevision of the item.'),
  isIdDerived: z
    .boolean()
    .optional()
    .describe('True if itemId was made from the name and the author. A copy of a published item is then refused.'),
  guideFile: guideFileSchema
    .optional()
    .describe('The content of a study-guide.yaml. The published guide is the default.'),
  coverKey: sourceKeySchema.optional(),
  sourceHash: sha256Schema.optional().describe("A digest of the editor's files, for skipping them when unchanged."),
};

export const titleInputSchema = titleFieldsSchema
  .extend({
    ...publicationShape,
    epubKey: sourceKeySchema.optional(),
    audioChapters: audioChaptersSchema.default([]),
    syncMapKey: contentKeySchema.optional(),
    transcriptKey: sourceKeySchema
      .optional()
      .describe('Timed sentences in whole-book seconds, for a title without an EPUB.'),
  })
  .refine(({ epubKey, audioChapters }) => epubKey || audioChapters.length > 0, 'epubKey or audioChapters is required')
  .refine(({ epubKey, transcriptKey }) => !epubKey || !transcriptKey, 'transcriptKey is for a title without epubKey');
export type TitleInput = z.infer<typeof titleInputSchema>;

const attachmentsSchema = z
  .array(z.strictObject({ name: nameSchema, fileKey: contentKeySchema }))
  .max(MAX_ATTACHMENT_COUNT)
  .default([]);

/** A generated slug can exceed `MAX_LESSON_SLUG_LENGTH` by a suffix such as "-200". */
export const lessonSlugSchema = slugSchema.max(MAX_LESSON_SLUG_LENGTH + 4);

export const removedLessonsSchema = z
  .array(lessonSlugSchema)
  .max(MAX_LESSON_COUNT)
  .default([])
  .describe('The IDs of published lessons that this version leaves out on purpose.');

const lessonInputSchema = z.strictObject({
  id: lessonSlugSchema
    .optional()
    .describe("Members' progress follows it. Without it a lesson is recognized by its files and name."),
  name: nameSchema,
  slideKey: contentKeySchema,
  narrationKey: contentKeySchema,
  transcriptKey: contentKeySchema,
  durationSec: z.number().positive(),
  attachments: attachmentsSchema,
});
export type LessonInput = z.infer<typeof lessonInputSchema>;

export const courseInputSchema = courseFieldsSchema.required({ name: true, authors: true }).extend({
  ...publicationShape,
  attachments: attachmentsSchema,
  removedLessons: removedLessonsSchema,
  modules: z
    .array(z.strictObject({ name: nameSchema, lessons: z.array(lessonInputSchema).min(1).max(MAX_LESSON_COUNT) }))
    .min(1)
    .max(MAX_LESSON_COUNT)
    .refine(
      (modules) => modules.flatMap((module) => module.lessons).length <= MAX_LESSON_COUNT,
      `a course has at most ${MAX_LESSON_COUNT} lessons`,
    ),
});
export type CourseInput = z.infer<typeof courseInputSchema>;

export const authorInputSchema = z.strictObject({
  name: nameSchema,
  bio: descriptionSchema.default(''),
  photoKey: sourceKeySchema.optional(),
});
export type AuthorInput = z.infer<typeof authorInputSchema>;
