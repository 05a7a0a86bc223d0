import { millisecondsInDay } from 'date-fns/constants';
import { type CollectionReference, type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MAX_PERIOD_DAY_COUNT, questionCountsSchema } from '@/domain/companion/insight-endpoints';

/** The longest period and the one before it. */
const RETAINED_DAY_COUNT = 2 * MAX_PERIOD_DAY_COUNT;

const dailyCountsSchema = questionCountsSchema.extend({
  /** UTC days since the Unix epoch. */
  dayIndex: z.int(),
  countsBySituationId: z.record(z.string(), questionCountsSchema),
});
/** The questions that one instance answered on one day. It holds no text and no uid. */
export type DailyCounts = z.infer<typeof dailyCountsSchema>;

export function getDayIndex(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInDay);
}

export function getCountCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('companionCounts');
}

export async function writeDailyCounts(document: DocumentReference, counts: DailyCounts): Promise<void> {
  const expireTime = Timestamp.fromMillis((counts.dayIndex + RETAINED_DAY_COUNT) * millisecondsInDay);
  await document.set({ ...counts, expireTime });
}

export async function readDailyCounts(firestore: Firestore, firstDayIndex: number): Promise<DailyCounts[]> {
  const { docs } = await getCountCollection(firestore).where('dayIndex', '>=', firstDayIndex).get();
  return docs.map((document) => dailyCountsSchema.parse(document.data()));
}
