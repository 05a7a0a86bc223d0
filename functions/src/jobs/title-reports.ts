import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import type { Title } from '@/domain/catalog/catalog';
import { chapterSummarySchema, type JobResult } from '@/domain/jobs/job';
import type { TitleFiles } from '@/domain/jobs/job-endpoints';

import type { AdminContext } from '../admin/admin-context';

/** What a job measured, which members' copy of a title does not hold. */
const titleReportSchema = z.object({
  /** A version that the command has published since then has other files. */
  fileKeys: z.array(z.string()),
  audioChapters: z.array(chapterSummarySchema),
  doubts: z.array(z.string()),
});

function getReportDocument({ firestore }: AdminContext, itemId: string): DocumentReference {
  return firestore.collection('titleReports').doc(itemId);
}

function listFileKeys({ epubKey, audioChapters }: Title): string[] {
  return [epubKey ?? '', ...audioChapters.map((chapter) => chapter.audioKey)];
}

/** Does nothing unless `result` has just published a title. */
export async function saveTitleReport(context: AdminContext, result: JobResult): Promise<void> {
  const { itemId, outcome, audioChapters, doubts } = result;
  if (!itemId || outcome === 'pending' || outcome === 'failed' || audioChapters.length === 0) return;
  const title = await context.catalog.findItem('title', itemId);
  if (title) await getReportDocument(context, itemId).set({ fileKeys: listFileKeys(title), audioChapters, doubts });
}

export async function deleteTitleReport(context: AdminContext, itemId: string): Promise<void> {
  await getReportDocument(context, itemId).delete();
}

export async function getTitleFiles(context: AdminContext, itemId: string): Promise<TitleFiles> {
  const title = await context.catalog.findItem('title', itemId);
  if (!title) throw new ApiError(404, 'not_found', `no title has itemId "${itemId}"`);

  const storedReport = titleReportSchema.safeParse((await getReportDocument(context, itemId).get()).data()).data;
  const report = storedReport?.fileKeys.join() === listFileKeys(title).join() ? storedReport : undefined;
  return {
    audioChapters: title.audioChapters.map(({ name, durationSec, audioKey }, index) => ({
      fileKey: audioKey,
      name,
      durationSec,
      fileName: report?.audioChapters[index]?.fileName ?? null,
      confidence: report?.audioChapters[index]?.confidence ?? null,
    })),
    doubts: report?.doubts ?? [],
  };
}
