import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import { type Report, reportSchema } from '@/domain/companion/companion';
import {
  deleteReportEndpoint,
  listReportsEndpoint,
  type ReportStatus,
  setReportStatusEndpoint,
} from '@/domain/companion/insight-endpoints';

import { getReportCollection } from './report-storage';
import type { AdminContext } from '../../admin/admin-context';
import { createRoute, type Route } from '../../http/route';

const PAGE_SIZE = 8;

/** A cursor is `<createdAt>.<id>` of a page's last report, so it stays valid after that report is resolved. */
async function readPage(
  firestore: Firestore,
  status: ReportStatus,
  cursor: string | undefined,
): Promise<{ reports: Report[]; nextCursor?: string }> {
  const query = getReportCollection(firestore, status)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE + 1);
  const [createdAt, reportId] = cursor?.split('.') ?? [];
  const { docs } = await (cursor ? query.startAfter(Number(createdAt), reportId) : query).get();

  const reports = docs.slice(0, PAGE_SIZE).map((document) => reportSchema.parse(document.data()));
  const lastReport = docs.length > PAGE_SIZE ? reports.at(-1) : undefined;
  return { reports, nextCursor: lastReport && `${lastReport.createdAt}.${lastReport.id}` };
}

async function setReportStatus(firestore: Firestore, reportId: string, status: ReportStatus): Promise<void> {
  const source = getReportCollection(firestore, status === 'open' ? 'resolved' : 'open').doc(reportId);
  const target = getReportCollection(firestore, status).doc(reportId);
  await firestore.runTransaction(async (transaction) => {
    const [sourceSnapshot, targetSnapshot] = await transaction.getAll(source, target);
    const report = sourceSnapshot?.data();
    if (report) transaction.set(target, report).delete(source);
    else if (!targetSnapshot?.exists) throw new ApiError(404, 'not_found', `no report has reportId "${reportId}"`);
  });
}

function listItemIds({ reply }: Report): string[] {
  return [
    ...reply.citations.map(({ titleId }) => titleId),
    ...reply.recommendations.map(({ itemId }) => itemId),
    ...reply.lockedTitleIds,
  ];
}

/** The editors' routes for reported answers. */
export function createReportRoutes({ firestore, catalog }: Pick<AdminContext, 'firestore' | 'catalog'>): Route[] {
  return [
    createRoute(listReportsEndpoint, async ({ query }) => {
      const [page, openReports, index] = await Promise.all([
        readPage(firestore, query.status, query.cursor),
        getReportCollection(firestore, 'open').count().get(),
        catalog.loadIndex(),
      ]);
      const items = index.getEntries([...new Set(page.reports.flatMap(listItemIds))]);
      return { ...page, items, openCount: openReports.data().count };
    }),

    createRoute(setReportStatusEndpoint, async ({ params, body }) => {
      await setReportStatus(firestore, params.reportId, body.status);
      return {};
    }),

    createRoute(deleteReportEndpoint, async ({ params }) => {
      await firestore
        .batch()
        .delete(getReportCollection(firestore, 'open').doc(params.reportId))
        .delete(getReportCollection(firestore, 'resolved').doc(params.reportId))
        .commit();
      return {};
    }),
  ];
}
