import { z } from 'zod';

import { slugSchema } from '../admin/admin-ids';
import { contentKeySchema, nameSchema, sourceKeySchema } from '../admin/admin-inputs';
import { revisionSchema } from '../admin/revision';
import { calculateSum } from '../common/math';

/** A job's temporary directory is memory, and holds the files and their encoded copies at once. */
export const MAX_JOB_BYTES = 4_000_000_000;
export const MAX_JOB_FILE_COUNT = 2000;
export const AUDIO_FILE_PATTERN = /\.(aac|aiff?|flac|m4a|m4b|mp3|ogg|opus|wav|wma)$/i;
const MAX_PATH_LENGTH = 500;
const MAX_PATH_DEPTH = 8;
const MAX_FILE_NAME_BYTES = 255;

/** Windows drops a trailing dot or space, and treats a backslash as a separator. This also excludes "." and "..". */
function isValidFileName(fileName: string): boolean {
  return /^[^\\\p{Cc}]*[^\\\p{Cc}. ]$/u.test(fileName) && new Blob([fileName]).size <= MAX_FILE_NAME_BYTES;
}

export const relativePathSchema = z
  .string()
  .max(MAX_PATH_LENGTH)
  .refine((path) => path.split('/').length <= MAX_PATH_DEPTH, `must have at most ${MAX_PATH_DEPTH} segments`)
  .refine((path) => path.split('/').every(isValidFileName), 'must be a relative path of valid file names');

const jobFileSchema = z.strictObject({
  path: relativePathSchema,
  byteCount: z.int().nonnegative(),
  fileKey: z
    .union([contentKeySchema, sourceKeySchema])
    .optional()
    .describe('A stored file, which the job copies in place of an upload.'),
});
export type JobFile = z.infer<typeof jobFileSchema>;

export function calculateTotalBytes(files: readonly Pick<JobFile, 'byteCount'>[]): number {
  return calculateSum(files.map((file) => file.byteCount));
}

export const jobInputSchema = z.strictObject({
  name: nameSchema.describe("Shown on the job's card."),
  files: z
    .array(jobFileSchema)
    .min(1)
    .max(MAX_JOB_FILE_COUNT)
    .refine((files) => new Set(files.map(({ path }) => path)).size === files.length, 'must have distinct paths')
    .refine((files) => calculateTotalBytes(files) <= MAX_JOB_BYTES, `must total at most ${MAX_JOB_BYTES} bytes`),
  itemId: slugSchema
    .optional()
    .describe('The item whose files these replace. It keeps its details, and its cover unless a file is one.'),
  expectedFilesRevision: revisionSchema.optional().describe('The filesRevision of itemId that the editor changed.'),
  audioOrder: z
    .array(relativePathSchema)
    .max(MAX_JOB_FILE_COUNT)
    .optional()
    .describe("The paths of one title's audio files, in playing order."),
});
export type JobInput = z.infer<typeof jobInputSchema>;
