import { type Auth, type DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';

import { ApiError } from '@/domain/api/api-error';
import type { EndpointAccess } from '@/domain/api/endpoint';

import type { Member } from './route';

/** Codes that mean the token is unacceptable. Any other failure is an outage and must not sign the member out. */
const TOKEN_ERROR_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifyIdToken(auth: Auth, idToken: string): Promise<DecodedIdToken> {
  try {
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (error instanceof FirebaseAuthError && TOKEN_ERROR_CODES.includes(error.code)) {
      throw new ApiError(401, 'unauthenticated', `ID token was rejected with code "${error.code}"`);
    }
    throw error;
  }
}

export async function authenticateRequest(
  auth: Auth,
  access: EndpointAccess,
  headers: Headers,
): Promise<Member | null> {
  if (access === 'public') return null;

  const idToken = headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) throw new ApiError(401, 'unauthenticated', 'header "Authorization" has no Bearer token');

  const claims = await verifyIdToken(auth, idToken);
  if (access === 'editor' && claims.editor !== true) {
    throw new ApiError(403, 'editor_required', `uid "${claims.uid}" does not have the "editor" claim`);
  }

  return {
    uid: claims.uid,
    email: claims.email ?? '',
    emailVerified: claims.email_verified === true,
    authenticatedAt: claims.auth_time * 1000,
  };
}
