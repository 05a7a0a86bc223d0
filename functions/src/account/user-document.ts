import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { type Entitlements, resolveEntitlements, storedGrantsSchema } from '@/domain/billing/entitlements';

import type { ServerDependencies } from '../dependencies';

/** Everything that belongs to one member is in or under this document. It exists only once a field has been set. */
export function getUserDocument(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}

export async function readEntitlements(
  { firestore, clock }: Pick<ServerDependencies, 'firestore' | 'clock'>,
  uid: string,
): Promise<Entitlements> {
  const snapshot = await getUserDocument(firestore, uid).get();
  return resolveEntitlements(storedGrantsSchema.parse(snapshot.data() ?? {}), clock.getNowMs());
}
