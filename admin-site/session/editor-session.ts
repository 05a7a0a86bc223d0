import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  AuthErrorCodes,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { createStore } from 'zustand';

import { hasErrorCode } from '@/domain/api/api-error';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { sendEndpointRequest } from '@/domain/api/endpoint-request';

/** Other methods have no timeout, because building a course or an index can take minutes. */
const GET_TIMEOUT_MS = 60_000;
const EXPIRED_AUTH_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

export interface Account {
  uid: string;
  email: string;
  name: string;
}

export type SessionState =
  | { status: 'loading' | 'signedOut'; account: null }
  /** While `expired`, the page stays mounted and requests wait for the next sign-in. */
  | { status: 'active' | 'expired' | 'notEditor'; account: Account };

interface EditorSessionDependencies {
  auth: Auth;
  apiUrl: string;
}

function isSignInExpired(error: unknown): boolean {
  if (error instanceof FirebaseError) return EXPIRED_AUTH_CODES.includes(error.code);
  return hasErrorCode(error, 'unauthenticated');
}

function readAccount({ uid, email, displayName }: User): Account {
  return { uid, email: email ?? '', name: displayName ?? email ?? '' };
}

export class EditorSession {
  readonly store = createStore<SessionState>(() => ({ status: 'loading', account: null }));

  constructor(private readonly dependencies: EditorSessionDependencies) {
    onAuthStateChanged(dependencies.auth, (user) => {
      if (user) void this.activate(user);
      else this.setStatus('expired');
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    await signInWithEmailAndPassword(this.dependencies.auth, email, password);
  }

  async signOut(): Promise<void> {
    this.store.setState({ status: 'signedOut', account: null });
    await signOut(this.dependencies.auth);
  }

  async sendPasswordReset(email: string): Promise<void> {
    try {
      await sendPasswordResetEmail(this.dependencies.auth, email);
    } catch (error) {
      // The page must not reveal whether `email` has an account.
      if (!(error instanceof FirebaseError && error.code === AuthErrorCodes.USER_DELETED)) throw error;
    }
  }

  /** Sends the request as the current account. If its sign-in has expired, the request is sent after the next one. */
  async sendRequest<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    signal?: AbortSignal,
  ): Promise<EndpointResponse<E>> {
    const { auth, apiUrl: baseUrl } = this.dependencies;
    const uid = this.store.getState().account?.uid;
    let forceRefresh = false;
    while (true) {
      const user = await this.waitForUser(uid);
      try {
        const idToken = await user.getIdToken(forceRefresh);
        const timeoutSignal = endpoint.method === 'get' ? AbortSignal.timeout(GET_TIMEOUT_MS) : undefined;
        return await sendEndpointRequest(endpoint, input, { fetch, baseUrl, idToken, signal: signal ?? timeoutSignal });
      } catch (error) {
        if (hasErrorCode(error, 'editor_required')) this.setStatus('notEditor');
        if (!isSignInExpired(error)) throw error;
        if (forceRefresh) await signOut(auth);
        forceRefresh = !forceRefresh;
      }
    }
  }

  private waitForUser(uid: string | undefined): Promise<User> {
    return new Promise((resolve) => {
      const unsubscribe = onAuthStateChanged(this.dependencies.auth, (user) => {
        if (!user || user.uid !== uid) return;
        unsubscribe();
        resolve(user);
      });
    });
  }

  /** The claim only chooses the page. The server checks it on every request. */
  private async activate(user: User): Promise<void> {
    // Offline, an old token cannot be refreshed, and the server's answer to the first request decides.
    const isEditor = await user.getIdTokenResult().then(
      ({ claims }) => claims.editor === true,
      () => true,
    );
    if (this.dependencies.auth.currentUser?.uid !== user.uid) return;
    this.store.setState({ status: isEditor ? 'active' : 'notEditor', account: readAccount(user) });
  }

  private setStatus(status: 'expired' | 'notEditor'): void {
    const { account } = this.store.getState();
    this.store.setState(account ? { status, account } : { status: 'signedOut', account: null });
  }
}
