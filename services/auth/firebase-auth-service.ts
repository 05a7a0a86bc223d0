import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updateProfile,
  type User,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';

import { ApiError, hasErrorCode, NetworkError } from '@/domain/api/api-error';

import type { AuthService } from './auth-service';
import { rejectOnAbort, REQUEST_TIMEOUT_MS } from '../api/request-timeout';
import type { Logger } from '../logging/logger';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, string> = {
  [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN]: 'recent_sign_in_required',
  [AuthErrorCodes.EMAIL_EXISTS]: 'email_in_use',
  [AuthErrorCodes.INVALID_EMAIL]: 'invalid_email',
  [AuthErrorCodes.TOKEN_EXPIRED]: 'session_expired',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'rate_limited',
  [AuthErrorCodes.USER_DISABLED]: 'account_disabled',
  [AuthErrorCodes.WEAK_PASSWORD]: 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  // A project with email enumeration protection reports the first of these three in place of the other two.
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'invalid_credentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'invalid_credentials',
  [AuthErrorCodes.USER_DELETED]: 'invalid_credentials',
};

function throwConvertedError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  if (error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED) {
    throw new NetworkError('Firebase Auth request received no response', { cause: error });
  }
  // The SDK hides the HTTP status. A code that is not a known refusal counts as an outage, so a query retries it.
  const refusalCode = ERROR_CODE_BY_FIREBASE_CODE[error.code];
  throw new ApiError(refusalCode ? 400 : 502, refusalCode ?? error.code, error.message);
}

/** Applies the app's timeout and error types. The SDK's own timeout is 60 s on a phone and has no setting. */
function awaitResponse<T>(request: Promise<T>): Promise<T> {
  const message = `Firebase Auth request exceeded the timeout of ${REQUEST_TIMEOUT_MS} ms`;
  const timeout = rejectOnAbort(AbortSignal.timeout(REQUEST_TIMEOUT_MS), message);
  return Promise.race([request.catch(throwConvertedError), timeout]);
}

/** Unlike an outage, these mean that the refresh token will never work again. */
const INVALID_SESSION_CODES = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  'auth/invalid-refresh-token',
];

function throwRefreshError(error: unknown): never {
  if (error instanceof FirebaseError && INVALID_SESSION_CODES.includes(error.code)) {
    throw new ApiError(401, 'session_expired', `ID token refresh failed with code "${error.code}"`);
  }
  throwConvertedError(error);
}

export function createFirebaseAuthService(auth: Auth, logger: Logger): AuthService {
  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new ApiError(401, 'unauthenticated', 'Firebase Auth has no current user');
    return auth.currentUser;
  }

  /** The name goes first because the email greets by it. `SignUpName` and the banner's Resend repeat a failed step. */
  async function completeSignUp(user: User, displayName: string): Promise<void> {
    await awaitResponse(updateProfile(user, { displayName })).catch((error: unknown) =>
      logger.logBackgroundError('name update', error),
    );
    await awaitResponse(sendEmailVerification(user)).catch((error: unknown) =>
      logger.logBackgroundError('verification email', error),
    );
  }

  return {
    subscribeToUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async getIdToken(uid, forceRefresh) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) return null;
      return auth.currentUser.getIdToken(forceRefresh).catch(throwRefreshError);
    },

    async refreshUnverifiedToken() {
      const user = auth.currentUser;
      if (!user) return;
      const { claims } = await awaitResponse(user.getIdTokenResult());
      if (claims.email_verified !== true) await awaitResponse(user.getIdToken(true));
    },

    async signUp({ displayName, email, password }) {
      // `completeSignUp` also runs when the response arrives after the timeout.
      const request = createUserWithEmailAndPassword(auth, email, password);
      await awaitResponse(request.then(({ user }) => void completeSignUp(user, displayName)));
    },

    async signInWithPassword(email, password) {
      await awaitResponse(signInWithEmailAndPassword(auth, email, password));
    },

    async signInWithCustomToken(customToken) {
      await awaitResponse(signInWithCustomToken(auth, customToken));
    },

    async sendPasswordResetEmail(email) {
      try {
        await awaitResponse(sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_credentials')) throw error;
      }
    },

    async sendVerificationEmail() {
      await awaitResponse(getCurrentUser().then(sendEmailVerification));
    },

    async requestEmailChange(newEmail) {
      await awaitResponse(getCurrentUser().then((user) => verifyBeforeUpdateEmail(user, newEmail)));
    },

    async updateProfile({ displayName, avatarUrl }) {
      // The REST API ignores a null photo URL and clears an empty one.
      const profile = { displayName, photoURL: avatarUrl === null ? '' : avatarUrl };
      await awaitResponse(getCurrentUser().then((user) => updateProfile(user, profile)));
    },

    signOut: () => auth.signOut(),
  };
}
