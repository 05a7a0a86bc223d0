import type { SignUpInput } from '@/domain/account/account-inputs';

/** Methods throw `ApiError` for a refusal by the sign-in service, and `NetworkError` when it does not respond. */
export interface AuthService {
  /** Reports the signed-in uid, or null, once the stored session is restored and after every change. */
  subscribeToUid(listener: (uid: string | null) => void): () => void;
  /** Returns null unless `uid` is the signed-in member. A revoked session throws the code `session_expired`. */
  getIdToken(uid: string, forceRefresh: boolean): Promise<string | null>;
  /** Refreshes the ID token if its `email_verified` claim is false. The claim otherwise stays stale for an hour. */
  refreshUnverifiedToken(): Promise<void>;
  /** Creates the account and signs in. It does not wait for the name to be saved or the verification email. */
  signUp(input: SignUpInput): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithCustomToken(customToken: string): Promise<void>;
  /** Succeeds whether or not `email` has an account. */
  sendPasswordResetEmail(email: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Sends a link to `newEmail`. The address changes when the member opens it. */
  requestEmailChange(newEmail: string): Promise<void>;
  /** An omitted field stays unchanged. A null `avatarUrl` removes the avatar. */
  updateProfile(changes: { displayName?: string; avatarUrl?: string | null }): Promise<void>;
  signOut(): Promise<void>;
}
