import type { SignUpInput } from '@/domain/account/account-inputs';
import { ApiError } from '@/domain/api/api-error';
import { createAssertionOptionsEndpoint, signInWithPasskeyEndpoint } from '@/domain/auth/passkeys';
import { type CodeSignInInput, preparePasswordResetEndpoint, signInWithCodeEndpoint } from '@/domain/auth/sign-in';

import type { AuthService } from './auth-service';
import type { PasskeyClient } from './passkey-client';
import type { AccountService } from '../account/account-service';
import type { SignUpName } from '../account/sign-up-name';
import type { ApiClient } from '../api/api-client';
import type { ToastService } from '../feedback/toast-service';
import type { PlaybackService } from '../playback/playback-service';
import type { SyncService } from '../sync/sync-service';

interface SignInDependencies {
  account: AccountService;
  api: ApiClient;
  auth: AuthService;
  passkeyClient: PasskeyClient;
  playback: PlaybackService;
  signUpName: SignUpName;
  sync: SyncService;
  toasts: ToastService;
  uid: string | null;
}

/** The ways to sign in and out that take more than one call to `AuthService`. */
export class SignInService {
  constructor(private readonly dependencies: SignInDependencies) {}

  async signUp(input: SignUpInput): Promise<void> {
    const { auth, signUpName } = this.dependencies;
    await signUpName.saveName(input);
    await auth.signUp(input);
  }

  async sendPasswordResetEmail(email: string): Promise<void> {
    const { api, auth } = this.dependencies;
    await api.sendRequest(preparePasswordResetEndpoint, { body: { email } });
    await auth.sendPasswordResetEmail(email);
  }

  async signInWithCode(input: CodeSignInInput): Promise<void> {
    const { account, api, auth, toasts } = this.dependencies;
    const { customToken, wereCredentialsRemoved } = await api.sendRequest(signInWithCodeEndpoint, { body: input });
    await auth.signInWithCustomToken(customToken);
    if (wereCredentialsRemoved) {
      // A member who confirms by code keeps the uid, so no new session fetches the verified account.
      account.refreshInBackground();
      toasts.showToast({ message: 'Email verified. For your safety, we removed the old password and passkeys.' });
    }
  }

  /** For a member this renews the sign-in, so a passkey of another account is refused. */
  async signInWithPasskey(): Promise<void> {
    const { api, auth, passkeyClient, uid } = this.dependencies;
    const options = await api.sendRequest(createAssertionOptionsEndpoint, {});
    const assertion = await passkeyClient.createAssertion(options);
    const result = await api.sendRequest(signInWithPasskeyEndpoint, { body: assertion });
    if (uid !== null && result.uid !== uid) {
      throw new ApiError(403, 'account_mismatch', `passkey belongs to uid "${result.uid}", expected "${uid}"`);
    }
    await auth.signInWithCustomToken(result.customToken);
  }

  async signOut(): Promise<void> {
    const { auth, playback, sync } = this.dependencies;
    // Stopping saves the position, so that it is sent while the token is still valid.
    playback.stopPlayback();
    await sync.flushPendingRecords();
    await auth.signOut();
  }
}
