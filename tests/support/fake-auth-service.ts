import type { AuthService } from '@/services/auth/auth-service';

/** The uid of an account is the part of its email before the "@", and its ID token is its uid. */
export class FakeAuthService implements AuthService {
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

  async signInWithPassword(email: string, _password: string) {
    this.setUid(email.split('@')[0] ?? null);
  }

  async signOut() {
    this.setUid(null);
  }
}
