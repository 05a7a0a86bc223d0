import { z } from 'zod';

import { AUDIO_FILE_PATTERN, type JobInput } from './job-input';
import { idSchema, timestampSchema } from '../common/primitives';

export const JOB_STEPS = ['downloading', 'checking', 'encoding', 'aligning', 'uploading', 'indexing'] as const;
export type JobStep = (typeof JOB_STEPS)[number];

const jobProgressSchema = z.object({
  step: z.enum(JOB_STEPS),
  /** The completed share of `step`, from 0 to 1. */
  fraction: z.number(),
  sourceIndex: z.int(),
  /** The number of titles, courses and other sources that the files hold; 0 until they are downloaded. */
  sourceCount: z.int(),
});
export type JobProgress = z.infer<typeof jobProgressSchema>;

export const chapterSummarySchema = z.object({
  name: z.string(),
  durationSec: z.number(),
  /** The name of the editor's file. Null when it is unknown, and for an EPUB's own narration. */
  fileName: z.string().nullable(),
  /** The share of its text, from 0 to 1, that alignment matched to speech. Null when none was measured. */
  confidence: z.number().nullable(),
});
export type ChapterSummary = z.infer<typeof chapterSummarySchema>;

/** The result of one title, course or other source. Its texts are in an editor's words. */
export const jobResultSchema = z.object({
  /** `pending` is a new version of an item that members can see, which waits for the editor to accept it. */
  outcome: z.enum(['created', 'updated', 'unchanged', 'pending', 'skipped', 'failed']),
  name: z.string(),
  /** Null for a failure, and for a source that is not a title, a course or a study guide. */
  itemId: idSchema.nullable(),
  /** The cause of a failure, or what the editor should know about this version. */
  notes: z.array(z.string()),
  /** Why the order or the alignment may be wrong. A pending version with any is refused for a listed item. */
  doubts: z.array(z.string()),
  ebookChapterCount: z.int(),
  audioChapters: z.array(chapterSummarySchema),
});
export type JobResult = z.infer<typeof jobResultSchema>;

export const jobSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  editorUid: z.string(),
  /** The item whose files the job replaces, if the editor named one. */
  itemId: idSchema.nullable(),
  /** A `finished` job has processed every source; `results` has the outcome of each. */
  state: z.enum(['uploading', 'queued', 'running', 'finished', 'failed', 'cancelled']),
  createdAt: timestampSchema,
  fileCount: z.int(),
  /** Whether a file is audio, so that a card can list the steps before they begin. */
  hasAudio: z.boolean(),
  progress: jobProgressSchema.nullable(),
  results: z.array(jobResultSchema),
  /** Why the state is `failed`, in an editor's words. */
  failure: z.string().nullable(),
});
export type Job = z.infer<typeof jobSchema>;

export function createUploadingJob(fields: Pick<Job, 'id' | 'editorUid' | 'createdAt'>, input: JobInput): Job {
  return {
    ...fields,
    name: input.name,
    itemId: input.itemId ?? null,
    state: 'uploading',
    fileCount: input.files.length,
    hasAudio: input.files.some(({ path }) => AUDIO_FILE_PATTERN.test(path)),
    progress: null,
    results: [],
    failure: null,
  };
}

export function isJobActive({ state }: Pick<Job, 'state'>): boolean {
  return state === 'queued' || state === 'running';
}

export function hasOutcome({ results }: Pick<Job, 'results'>, outcome: JobResult['outcome']): boolean {
  return results.some((result) => result.outcome === outcome);
}

/** A job keeps its uploads for as long as this is true. */
export function isJobRepeatable(job: Pick<Job, 'state' | 'results'>): boolean {
  return job.state === 'failed' || job.state === 'cancelled' || (job.state === 'finished' && hasOutcome(job, 'failed'));
}
