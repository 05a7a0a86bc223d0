import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { reportSchema } from '@/domain/companion/companion';
import { deleteReportEndpoint, listReportsEndpoint } from '@/domain/companion/companion-endpoints';

import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

const MAX_LISTED_REPORT_COUNT = 200;

export function getReportCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('companionReports');
}

/** The editors' routes for reported answers. */
export function createReportRoutes({ firestore }: Pick<ServerDependencies, 'firestore'>): Route[] {
  const reports = getReportCollection(firestore);
  return [
    createRoute(listReportsEndpoint, async () => {
      const snapshot = await reports.orderBy('createdAt', 'desc').limit(MAX_LISTED_REPORT_COUNT).get();
      return { reports: snapshot.docs.map((document) => reportSchema.parse(document.data())) };
    }),

    createRoute(deleteReportEndpoint, async ({ params }) => {
      await reports.doc(params.reportId).delete();
      return {};
    }),
  ];
}
