export interface AuthService {
  /** Reports the signed-in uid, or null, once the stored session is restored and after every change. */
  subscribeToUid(listener: (uid: string | null) => void): () => void;
  /** Returns null unless `uid` is the signed-in member. Throws `NetworkError` when a refresh cannot reach the server. */
  getIdToken(uid: string, forceRefresh: boolean): Promise<string | null>;
  signInWithPassword(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
}
