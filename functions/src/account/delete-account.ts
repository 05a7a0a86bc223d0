import { ApiError } from '@/domain/api/api-error';

import { findUser } from './auth-users';
import { deleteAllAvatars } from './avatars';
import { getUserDocument } from './user-document';
import { deleteAllPasskeys } from '../auth/passkey-repository';
import { deleteSignInCode } from '../auth/sign-in-codes';
import { deleteBillingData } from '../billing/store-lookups';
import { deleteOwnReports } from '../companion/insights/report-storage';
import type { ServerDependencies } from '../dependencies';
import type { Member, Route } from '../http/route';

async function deleteMemberData({ firestore, objectStore }: ServerDependencies, uid: string): Promise<void> {
  // First, so that a store webhook finds no owner and writes nothing.
  await deleteBillingData(firestore, uid);
  // Before the user document, which holds the IDs of the reports.
  await deleteOwnReports(firestore, uid);
  await Promise.all([
    deleteAllAvatars(objectStore, uid),
    deleteAllPasskeys(firestore, uid),
    firestore.recursiveDelete(getUserDocument(firestore, uid)),
  ]);
}

/** Deletes everything but the Firebase user. Repeating it changes nothing. */
export async function deleteAccountData(
  dependencies: ServerDependencies,
  { uid, email }: { uid: string; email?: string },
): Promise<void> {
  await Promise.all([deleteMemberData(dependencies, uid), email && deleteSignInCode(dependencies.firestore, email)]);
}

export async function deleteAccount(dependencies: ServerDependencies, { uid, email }: Member): Promise<void> {
  // The data goes first, so that after a failure the member can still sign in and try again.
  await deleteAccountData(dependencies, { uid, email });
  await dependencies.auth.deleteUser(uid);
  // Other devices could write until the previous line. `guardAgainstDeletion` covers writes that finish later.
  await deleteMemberData(dependencies, uid);
}

async function assertAccountExists(dependencies: ServerDependencies, uid: string): Promise<void> {
  if (await findUser(dependencies.auth, uid)) return;
  await deleteMemberData(dependencies, uid);
  throw new ApiError(401, 'unauthenticated', `uid "${uid}" was deleted during the request`);
}

/** Undoes and refuses a write that was authenticated before its account was deleted and finished afterwards. */
export function guardAgainstDeletion(dependencies: ServerDependencies, route: Route): Route {
  const { endpoint, handleRequest } = route;
  if (endpoint.method === 'get' || endpoint.method === 'delete') return route;
  return {
    endpoint,
    handleRequest: (request) =>
      handleRequest(request).finally(() => request.member && assertAccountExists(dependencies, request.member.uid)),
  };
}
