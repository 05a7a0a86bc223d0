import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ReportStatus } from '@/domain/companion/insight-endpoints';

/** The status is not a field, because a query cannot match the reports of earlier releases, which would lack it. */
const COLLECTION_BY_STATUS = { open: 'companionReports', resolved: 'resolvedCompanionReports' };

export function getReportCollection(firestore: Firestore, status: ReportStatus): CollectionReference {
  return firestore.collection(COLLECTION_BY_STATUS[status]);
}
