import { z } from 'zod';

import { searchLastIndex } from '../common/binary-search';
import { cfiSchema } from '../common/primitives';

/** A seek to the start of a sentence can land a few milliseconds before it. */
const SEEK_TOLERANCE_SEC = 0.05;

const timedSentenceSchema = z.object({
  text: z.string(),
  startSec: z.number().nonnegative(),
  endSec: z.number().nonnegative(),
});
export type TimedSentence = z.infer<typeof timedSentenceSchema>;

/** A lesson's sentences, ordered by `startSec`. */
export const transcriptSchema = z.array(timedSentenceSchema);
export type Transcript = z.infer<typeof transcriptSchema>;

const syncMarkerSchema = timedSentenceSchema.extend({
  cfiRange: cfiSchema,
  /** True when automatic alignment had low confidence in this sentence's chapter. */
  isApproximate: z.boolean().optional(),
});
export type SyncMarker = z.infer<typeof syncMarkerSchema>;

/** A title's narrated sentences in whole-book seconds, ordered by `startSec`. */
export const syncMapSchema = z.array(syncMarkerSchema);
export type SyncMap = z.infer<typeof syncMapSchema>;

/** Returns the index of the last sentence that starts at or before `positionSec`, or -1 when there is none. */
export function findSentenceIndex(sentences: readonly TimedSentence[], positionSec: number): number {
  return searchLastIndex(sentences, (sentence) => sentence.startSec <= positionSec + SEEK_TOLERANCE_SEC);
}

/** A chapter with a lower share of matched text has approximate times. */
export const MIN_ALIGNMENT_CONFIDENCE = 0.8;
