import { type Auth, type DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';
import { LRUCache } from 'lru-cache';

import { ApiError } from '@/domain/api/api-error';
import type { Clock } from '@/domain/common/clock';

import type { Member, Route } from './route';
import { logError } from '../log-error';

const SESSION_CACHE_TTL_MS = 60_000;
const MAX_CACHED_SESSION_COUNT = 10_000;

const TOKEN_ERROR_CODES = [
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** firebase-admin also reports a failed fetch of Google's keys as `auth/argument-error`, in a message without "ID token". */
function isTokenError(error: unknown): error is FirebaseAuthError {
  if (!(error instanceof FirebaseAuthError)) return false;
  if (error.code === 'auth/argument-error') return error.message.includes('ID token');
  return TOKEN_ERROR_CODES.includes(error.code);
}

/** Lets `route` accept a revoked, disabled or deleted session for up to `SESSION_CACHE_TTL_MS`, to save Auth's quota. */
export function allowCachedSession(route: Route): Route {
  return { ...route, allowsCachedSession: true };
}

export class Authenticator {
  private readonly sessionByIdToken = new LRUCache<string, { claims: Promise<DecodedIdToken>; verifiedAt: number }>({
    max: MAX_CACHED_SESSION_COUNT,
  });

  constructor(
    private readonly auth: Auth,
    private readonly clock: Clock,
  ) {}

  async authenticateRequest({ endpoint, allowsCachedSession }: Route, headers: Headers): Promise<Member | null> {
    if (endpoint.access === 'public') return null;

    const idToken = headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
    if (!idToken) throw new ApiError(401, 'unauthenticated', 'header "Authorization" has no Bearer token');

    const cachedClaims = allowsCachedSession ? this.findCachedClaims(idToken) : undefined;
    const claims = await (cachedClaims ?? this.verifyAndCacheIdToken(idToken));
    if (endpoint.access === 'editor' && claims.editor !== true) {
      throw new ApiError(403, 'editor_required', `uid "${claims.uid}" does not have the "editor" claim`);
    }

    return {
      uid: claims.uid,
      email: claims.email ?? '',
      emailVerified: claims.email_verified === true,
      authenticatedAt: claims.auth_time * 1000,
    };
  }

  private findCachedClaims(idToken: string): Promise<DecodedIdToken> | undefined {
    const session = this.sessionByIdToken.get(idToken);
    return session && this.clock.getNowMs() - session.verifiedAt < SESSION_CACHE_TTL_MS ? session.claims : undefined;
  }

  /** Caches the promise, so that the concurrent requests of a launch share one lookup. */
  private verifyAndCacheIdToken(idToken: string): Promise<DecodedIdToken> {
    const checkRevoked = true;
    const claims = this.auth.verifyIdToken(idToken, checkRevoked).catch((error: unknown) => {
      this.sessionByIdToken.delete(idToken);
      if (isTokenError(error)) {
        throw new ApiError(401, 'unauthenticated', `ID token was rejected with code "${error.code}"`);
      }
      logError('verifying an ID token failed', error);
      throw new ApiError(503, 'unavailable', 'Firebase Auth is unavailable; retry the request');
    });
    this.sessionByIdToken.set(idToken, { claims, verifiedAt: this.clock.getNowMs() });
    return claims;
  }
}
