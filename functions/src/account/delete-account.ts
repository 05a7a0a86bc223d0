import { ApiError } from '@/domain/api/api-error';

import { findUser } from './auth-users';
import { deleteAllAvatars } from './avatars';
import { getUserDocument } from './user-document';
import { deleteAllPasskeys } from '../auth/passkey-repository';
import { deleteSignInCode } from '../auth/sign-in-codes';
import { deleteBillingData } from '../billing/store-lookups';
import type { ServerDependencies } from '../dependencies';
import type { Member, Route } from '../http/route';
import { getSyncStateDocument } from '../sync/firestore-record-repository';

interface AccountKeys {
  uid: string;
  email?: string;
}

async function deleteAccountData(
  { firestore, objectStore }: ServerDependencies,
  { uid, email }: AccountKeys,
): Promise<void> {
  // First, so that a store webhook finds no owner and writes nothing.
  await deleteBillingData(firestore, uid);
  await Promise.all([
    deleteAllAvatars(objectStore, uid),
    deleteAllPasskeys(firestore, uid),
    email && deleteSignInCode(firestore, email),
    firestore.recursiveDelete(getUserDocument(firestore, uid)),
  ]);
}

/** Deletes the data of a Firebase user that no longer exists. Repeating it changes nothing. */
export async function deleteRemainingData(dependencies: ServerDependencies, account: AccountKeys): Promise<void> {
  // First, so that each later sync creates the state document again and therefore calls `assertAccountExists`.
  await getSyncStateDocument(dependencies.firestore, account.uid).delete();
  await deleteAccountData(dependencies, account);
}

export async function deleteAccount(dependencies: ServerDependencies, { uid, email }: Member): Promise<void> {
  // The data is deleted before the user, so that after a failure the member can still sign in and repeat the request.
  await deleteAccountData(dependencies, { uid, email });
  await dependencies.auth.deleteUser(uid);
  // Other devices could write until the previous line. `assertAccountExists` covers writes that finish later.
  await deleteRemainingData(dependencies, { uid });
}

export async function assertAccountExists(dependencies: ServerDependencies, uid: string): Promise<void> {
  if (await findUser(dependencies.auth, uid)) return;
  await deleteRemainingData(dependencies, { uid });
  throw new ApiError(401, 'unauthenticated', `uid "${uid}" was deleted during the request`);
}

/** Undoes and refuses a write that was authenticated before its account was deleted and finished afterwards. */
export function guardAgainstDeletion(dependencies: ServerDependencies, route: Route): Route {
  const { endpoint, handleRequest } = route;
  if (endpoint.method === 'get' || endpoint.method === 'delete') return route;
  return {
    ...route,
    handleRequest: (request) =>
      handleRequest(request).finally(() => request.member && assertAccountExists(dependencies, request.member.uid)),
  };
}
