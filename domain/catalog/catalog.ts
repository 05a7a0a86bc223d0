import { z } from 'zod';

import { contentFormatSchema, planSchema } from '../billing/plans';
import { calculateSum } from '../common/math';
import { cfiSchema, idSchema, timestampSchema } from '../common/primitives';
import { sampleFormatSchema, sampleSchema } from '../sample/sample';

export const MAX_AUDIO_CHAPTER_COUNT = 500;

export const authorSchema = z.object({
  id: idSchema,
  name: z.string(),
  bio: z.string(),
  photoUrl: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

/** What a list needs to show a title or a course. */
export const catalogItemSchema = z.object({
  /** Unique across titles and courses. */
  id: idSchema,
  kind: z.enum(['title', 'course']),
  name: z.string(),
  authors: z.array(authorSchema.pick({ id: true, name: true })),
  topics: z.array(z.string()),
  /** Null when the publisher supplied no cover; the app then draws one in `coverColor`. */
  coverUrl: z.string().nullable(),
  coverColor: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  hasEbook: z.boolean(),
  hasAudio: z.boolean(),
  /** Total narration length; 0 for a title without audio. */
  durationSec: z.number(),
  /** The time to read the main text; 0 without an ebook, and in an entry that an earlier release stored on a device. */
  readingSec: z.number().default(0),
  /** The formats that anyone may sample. Empty for an unlisted item, and when the editor turned the sample off. */
  sampleFormats: z.array(sampleFormatSchema).default([]),
  /** `sample.sectionIndex`, so that a list knows which section is free. Null until a sample has been cut. */
  sampleSectionIndex: z.int().nullable().default(null),
  /** 0 for a title. */
  lessonCount: z.int(),
  minTier: z.partialRecord(contentFormatSchema, planSchema),
  publishedAt: timestampSchema,
  /** An unlisted item is absent from search and recommendations. Its buyers keep it. */
  isListed: z.boolean().default(true),
  /** True until an editor first lists the item. Only the admin API returns a draft, whose `isListed` is false. */
  isDraft: z.boolean().optional(),
  /** Absent from the entries that release 1.0 stored on a device. */
  contentVersion: z.string().optional(),
  /** Names the companion's index, so it also changes with the study guide. Where it is absent, `contentVersion` does. */
  indexVersion: z.string().optional(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

const itemDetailSchema = catalogItemSchema.extend({
  authorIds: z.array(idSchema),
  synopsis: z.string(),
  /** Changes whenever any file of the item changes. */
  contentVersion: z.string(),
  /** Names the stored study guide, which only the server reads. */
  guideHash: z.string().nullable().default(null),
  /** Former topics and the EPUB's subjects. Each becomes a topic when the editor lists it. */
  hiddenTopics: z.array(z.string()).default([]),
  /** The editor's switch for the sample. */
  isSampleEnabled: z.boolean().default(true),
  /** Null when the item has none. Absent from an item that an earlier release stored, until the server cuts it. */
  sample: sampleSchema.nullable().optional(),
  /** The size of every private file of the item. */
  bytesByFileKey: z.record(z.string(), z.int()),
});

const audioChapterSchema = z.object({
  index: z.int(),
  name: z.string(),
  audioKey: z.string(),
  durationSec: z.number(),
});
export type AudioChapter = z.infer<typeof audioChapterSchema>;

/** One table-of-contents entry. */
const ebookChapterSchema = z.object({
  index: z.int(),
  name: z.string(),
  /** Nesting level, starting at 0. */
  depth: z.int(),
  cfi: cfiSchema,
  /** Characters of the book that precede the chapter. */
  startOffset: z.int(),
  /** False for front matter, notes and licences. */
  isMainText: z.boolean(),
});
export type EbookChapter = z.infer<typeof ebookChapterSchema>;

/** Character counts that give an exact percent for any position without laying the book out. */
const ebookStructureSchema = z.object({
  chapters: z.array(ebookChapterSchema),
  /** One count per spine item, in spine order. */
  sectionCharacterCounts: z.array(z.int()),
  /** The character range of the main text, which spans 0 to 100 percent. */
  mainTextStartOffset: z.int(),
  mainTextEndOffset: z.int(),
  /** Words in the main text. */
  wordCount: z.int(),
});
export type EbookStructure = z.infer<typeof ebookStructureSchema>;

export const titleSchema = itemDetailSchema.extend({
  kind: z.literal('title'),
  narrator: z.string().nullable(),
  /** The one-off price; 0 for a title that is not sold. */
  price: z.number(),
  currency: z.string(),
  epubKey: z.string().nullable(),
  ebook: ebookStructureSchema.nullable(),
  audioChapters: z.array(audioChapterSchema).max(MAX_AUDIO_CHAPTER_COUNT),
  syncMapKey: z.string().nullable(),
  /** The transcript of a title without an ebook, which only the server reads. */
  transcriptKey: z.string().nullable().default(null),
});
export type Title = z.infer<typeof titleSchema>;

const attachmentSchema = z.object({ name: z.string(), fileKey: z.string() });
export type Attachment = z.infer<typeof attachmentSchema>;

const lessonSchema = z.object({
  /** Unique across courses. */
  id: idSchema,
  moduleId: idSchema,
  name: z.string(),
  slideKey: z.string(),
  narrationKey: z.string(),
  /** The transcript is paid text, so it is a private JSON file (`transcriptSchema`) and not a field. */
  transcriptKey: z.string(),
  durationSec: z.number(),
  attachments: z.array(attachmentSchema),
  /** 0 for a lesson of the course's first version. */
  addedAt: timestampSchema.default(0),
});
export type Lesson = z.infer<typeof lessonSchema>;

const courseModuleSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  order: z.int(),
  name: z.string(),
  lessonIds: z.array(idSchema),
});
export type CourseModule = z.infer<typeof courseModuleSchema>;

export const courseSchema = itemDetailSchema.extend({
  kind: z.literal('course'),
  modules: z.array(courseModuleSchema),
  /** In course order. */
  lessons: z.array(lessonSchema),
  /** The lessons of earlier versions, which decide whether a member completed one of those versions. */
  removedLessons: z
    .array(lessonSchema.pick({ id: true, addedAt: true }).extend({ removedAt: timestampSchema }))
    .default([]),
  /** Handouts for the whole course. */
  attachments: z.array(attachmentSchema),
});
export type Course = z.infer<typeof courseSchema>;

export const titleOrCourseSchema = z.discriminatedUnion('kind', [titleSchema, courseSchema]);
export type TitleOrCourse = z.infer<typeof titleOrCourseSchema>;

export function formatAuthorNames(item: Pick<CatalogItem, 'authors'>): string {
  return item.authors.map((author) => author.name).join(', ');
}

export function calculateTotalDurationSec(parts: readonly { durationSec: number }[]): number {
  return calculateSum(parts.map((part) => part.durationSec));
}

/** The line under an item's name. */
export function formatByline(item: Pick<CatalogItem, 'kind' | 'authors'>): string {
  return [item.kind === 'course' && 'Course', formatAuthorNames(item)].filter(Boolean).join(' · ');
}
