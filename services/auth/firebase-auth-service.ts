import { FirebaseError } from 'firebase/app';
import { type Auth, AuthErrorCodes, onAuthStateChanged, signInWithEmailAndPassword } from 'firebase/auth';

import { NetworkError } from '@/domain/api-error';

import type { AuthService } from './auth-service';

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    subscribeToUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async getIdToken(uid, forceRefresh) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) return null;
      try {
        return await auth.currentUser.getIdToken(forceRefresh);
      } catch (error) {
        if (error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED) {
          throw new NetworkError('ID token refresh received no response', { cause: error });
        }
        throw error;
      }
    },

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password);
    },

    signOut: () => auth.signOut(),
  };
}
