import { z } from 'zod';

import type { Account } from '@/domain/account/account';
import { addExpiredGrants } from '@/domain/billing/end-times';
import { resolveEntitlements, storedGrantsSchema } from '@/domain/billing/entitlements';

import type { ServerDependencies } from '../dependencies';
import { getUserDocument } from './user-document';
import { fetchRecords } from '../billing/billing-collections';
import { readEndTimes } from '../billing/transaction-end-times';

const userFieldsSchema = storedGrantsSchema.extend({ phoneNumber: z.string().nullable().default(null) });

/** Joins the Firebase Auth user (identity and profile) with `users/{uid}` (grants and contact info). */
export async function readAccount({ auth, firestore, clock }: ServerDependencies, uid: string): Promise<Account> {
  const [user, snapshot] = await Promise.all([auth.getUser(uid), getUserDocument(firestore, uid).get()]);
  const userFields = userFieldsSchema.parse(snapshot.data() ?? {});
  const endTimes = await readEndTimes(snapshot, () => fetchRecords(firestore, uid));
  const checkedAt = clock.getNowMs();
  return {
    id: uid,
    email: user.email ?? '',
    emailVerified: user.emailVerified,
    displayName: user.displayName ?? '',
    avatarUrl: user.photoURL || null,
    phoneNumber: userFields.phoneNumber,
    createdAt: Date.parse(user.metadata.creationTime),
    checkedAt,
    ...resolveEntitlements(userFields, checkedAt),
    ...addExpiredGrants(endTimes, Object.values(userFields.planGrants), checkedAt),
  };
}
