import { ApiError } from '@/domain/api/api-error';
import { createAssertionOptionsEndpoint, signInWithPasskeyEndpoint } from '@/domain/auth/passkeys';
import { type CodeSignInInput, signInWithCodeEndpoint } from '@/domain/auth/sign-in';

import type { CoreServices } from '../core-services';

export async function signInWithCode({ api, auth, toasts }: CoreServices, input: CodeSignInInput): Promise<void> {
  const { customToken, wereCredentialsRemoved } = await api.sendRequest(signInWithCodeEndpoint, { body: input });
  await auth.signInWithCustomToken(customToken);
  if (wereCredentialsRemoved) {
    toasts.showToast({ message: 'Email verified. For your safety, we removed the old password and passkeys.' });
  }
}

/** For a member this renews the sign-in, so a passkey of another account is refused. */
export async function signInWithPasskey({ api, auth, passkeyClient, uid }: CoreServices): Promise<void> {
  const options = await api.sendRequest(createAssertionOptionsEndpoint, {});
  const assertion = await passkeyClient.createAssertion(options);
  const result = await api.sendRequest(signInWithPasskeyEndpoint, { body: assertion });
  if (uid !== null && result.uid !== uid) {
    throw new ApiError(403, 'account_mismatch', `passkey belongs to uid "${result.uid}", expected "${uid}"`);
  }
  await auth.signInWithCustomToken(result.customToken);
}
