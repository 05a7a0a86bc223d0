import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

import { ApiError } from '@/domain/api/api-error';

import type { Member } from '../http/route';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

export function findUser(auth: Auth, uid: string): Promise<UserRecord | null> {
  return auth.getUser(uid).catch(ignoreMissingUser);
}

export function findUserByEmail(auth: Auth, email: string): Promise<UserRecord | null> {
  return auth.getUserByEmail(email).catch(ignoreMissingUser);
}

export async function findMissingUids(auth: Auth, uids: readonly string[]): Promise<string[]> {
  const { users } = await auth.getUsers(uids.map((uid) => ({ uid })));
  return uids.filter((uid) => !users.some((user) => user.uid === uid));
}

/** Takes a record and not a uid, because a custom token for a deleted uid would create the account again. */
export async function createSignInToken(auth: Auth, user: UserRecord): Promise<string> {
  if (user.disabled) throw new ApiError(403, 'account_disabled', `uid "${user.uid}" is disabled`);
  return auth.createCustomToken(user.uid);
}

export function assertRecentSignIn({ authenticatedAt }: Member, nowMs: number): void {
  const ageMs = nowMs - authenticatedAt;
  if (ageMs > MAX_SIGN_IN_AGE_MS) {
    throw new ApiError(
      403,
      'recent_sign_in_required',
      `sign-in is ${ageMs} ms old; the limit is ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }
}
