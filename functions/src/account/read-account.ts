import { z } from 'zod';

import type { Account } from '@/domain/account/account';
import { resolveEntitlements, storedGrantsSchema } from '@/domain/billing/entitlements';

import type { ServerDependencies } from '../dependencies';
import { getUserDocument } from './user-document';

const userFieldsSchema = storedGrantsSchema.extend({ phoneNumber: z.string().nullable().default(null) });

/** Joins the Firebase Auth user (identity and profile) with `users/{uid}` (grants and contact info). */
export async function readAccount({ auth, firestore, clock }: ServerDependencies, uid: string): Promise<Account> {
  const [user, snapshot] = await Promise.all([auth.getUser(uid), getUserDocument(firestore, uid).get()]);
  const userFields = userFieldsSchema.parse(snapshot.data() ?? {});
  return {
    id: uid,
    email: user.email ?? '',
    emailVerified: user.emailVerified,
    displayName: user.displayName ?? '',
    avatarUrl: user.photoURL || null,
    phoneNumber: userFields.phoneNumber,
    createdAt: Date.parse(user.metadata.creationTime),
    ...resolveEntitlements(userFields, clock.getNowMs()),
  };
}
