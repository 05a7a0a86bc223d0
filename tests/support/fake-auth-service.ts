import type { SignUpInput } from '@/domain/account/account-inputs';
import type { AuthService } from '@/services/auth/auth-service';

/** The uid of an account is the part of its email before the "@". Its ID token and its custom token are its uid. */
export class FakeAuthService implements AuthService {
  readonly refreshUnverifiedToken = jest.fn(async () => {});
  readonly sendPasswordResetEmail = jest.fn(async (_email: string) => {});
  readonly sendVerificationEmail = jest.fn(async () => {});
  readonly requestEmailChange = jest.fn(async (_newEmail: string) => {});
  readonly updateProfile = jest.fn(async (_changes: { displayName?: string; avatarUrl?: string | null }) => {});

  private listener: (uid: string | null) => void = () => {};

  constructor(public uid: string | null) {}

  setUid(uid: string | null) {
    this.uid = uid;
    this.listener(uid);
  }

  subscribeToUid(listener: (uid: string | null) => void) {
    this.listener = listener;
    listener(this.uid);
    return () => {};
  }

  async getIdToken(uid: string, _forceRefresh: boolean) {
    return uid === this.uid ? uid : null;
  }

  signUp({ email, password }: SignUpInput) {
    return this.signInWithPassword(email, password);
  }

  async signInWithPassword(email: string, _password: string) {
    this.setUid(email.split('@')[0] ?? null);
  }

  async signInWithCustomToken(customToken: string) {
    this.setUid(customToken);
  }

  async signOut() {
    this.setUid(null);
  }
}
