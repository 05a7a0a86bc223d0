import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ReportStatus } from '@/domain/companion/insight-endpoints';

import { getUserDocument } from '../../account/user-document';

/** The status is not a field, because a query cannot match the reports of earlier releases, which would lack it. */
const COLLECTION_BY_STATUS = { open: 'companionReports', resolved: 'resolvedCompanionReports' };

export function getReportCollection(firestore: Firestore, status: ReportStatus): CollectionReference {
  return firestore.collection(COLLECTION_BY_STATUS[status]);
}

/** Each document has the ID of a report that the member made. The report itself names no member. */
export function getOwnReportCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserDocument(firestore, uid).collection('reportedAnswers');
}

export async function deleteReport(firestore: Firestore, reportId: string): Promise<void> {
  await firestore
    .batch()
    .delete(getReportCollection(firestore, 'open').doc(reportId))
    .delete(getReportCollection(firestore, 'resolved').doc(reportId))
    .commit();
}

export async function deleteOwnReports(firestore: Firestore, uid: string): Promise<void> {
  const documents = await getOwnReportCollection(firestore, uid).listDocuments();
  await Promise.all(documents.map(({ id }) => deleteReport(firestore, id)));
}
