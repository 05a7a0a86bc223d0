import { z } from 'zod';

import { cfiSchema, idSchema } from '../common/primitives';

/** A title's sample holds at most this fraction of its main text, and this many words. */
export const MAX_SAMPLE_FRACTION = 1 / 3;
export const MAX_SAMPLE_WORD_COUNT = 5000;

export const sampleFormatSchema = z.enum(['ebook', 'audio', 'course']);
export type SampleFormat = z.infer<typeof sampleFormatSchema>;

/**
 * An EPUB with the whole book's spine, CFIs and character offsets. It holds the text from `startOffset` to `endOffset`
 * and the notes that this text references. Every other spine item is non-linear, so page turns never reach it.
 */
const ebookSampleSchema = z.object({
  epubKey: z.string(),
  startCfi: cfiSchema,
  startOffset: z.int(),
  endOffset: z.int(),
});
export type EbookSample = z.infer<typeof ebookSampleSchema>;

/** One file: the audio chapter `chapterIndex`, or its first part. All times are whole-book seconds. */
const audioSampleSchema = z.object({
  chapterIndex: z.int(),
  audioKey: z.string(),
  syncMapKey: z.string().nullable(),
  /** The start of the chapter, which is second 0 of the file. */
  startSec: z.number(),
  endSec: z.number(),
});
export type AudioSample = z.infer<typeof audioSampleSchema>;

const lessonSampleSchema = z.object({
  lessonId: idSchema,
  slideKey: z.string(),
  narrationKey: z.string(),
  transcriptKey: z.string(),
});

/** The part of a title or a course that is free to everyone. At least one of its formats is not null. */
export const sampleSchema = z.object({
  /** An index into `listSections`. */
  sectionIndex: z.int(),
  /** The section that follows the sample: `sectionIndex` if the sample ends inside it, and null if nothing follows. */
  nextSectionIndex: z.int().nullable(),
  ebook: ebookSampleSchema.nullable(),
  audio: audioSampleSchema.nullable(),
  course: lessonSampleSchema.nullable(),
  /** The size of every file of the sample. */
  bytesByFileKey: z.record(z.string(), z.int()),
});
export type Sample = z.infer<typeof sampleSchema>;

/** False for an unlisted item, and for one whose editor turned the sample off. This covers its free key ideas too. */
export function isSampleAllowed(item: { isListed: boolean; isSampleEnabled: boolean }): boolean {
  return item.isListed && item.isSampleEnabled;
}
