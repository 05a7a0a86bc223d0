import { ApiError } from '@/domain/api/api-error';
import {
  createAssertionOptionsEndpoint,
  type RegistrationOptions,
  signInWithPasskeyEndpoint,
} from '@/domain/auth/passkeys';
import { preparePasswordResetEndpoint, requestSignInCodeEndpoint, signInWithCodeEndpoint } from '@/domain/auth/sign-in';

import type { FakeServer } from './fake-server';

export const VALID_SIGN_IN_CODE = '123456';
export const STALE_SIGN_IN_ERROR = new ApiError(403, 'recent_sign_in_required', 'sign-in is too old');

export const ASSERTION_OPTIONS = {
  challenge: 'Y2hhbGxlbmdl',
  rpId: 'cairnway.test',
  userVerification: 'required',
} as const;
export const REGISTRATION_OPTIONS: RegistrationOptions = {
  challenge: 'Y2hhbGxlbmdl',
  rp: { id: 'cairnway.test', name: 'Cairnway' },
  user: { id: 'dWlk', name: 'maya@cairnway.test', displayName: 'maya@cairnway.test' },
  pubKeyCredParams: [{ alg: -7, type: 'public-key' }],
  excludeCredentials: [],
  authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
};

/** Makes any passkey, and `VALID_SIGN_IN_CODE`, sign in as `uid`. */
export function setSignInHandlers(server: FakeServer, uid: string) {
  server.setHandler(createAssertionOptionsEndpoint, () => ASSERTION_OPTIONS);
  server.setHandler(signInWithPasskeyEndpoint, () => ({ uid, customToken: uid }));
  server.setHandler(preparePasswordResetEndpoint, () => ({}));
  server.setHandler(requestSignInCodeEndpoint, () => ({}));
  server.setHandler(signInWithCodeEndpoint, ({ body }) => {
    if (body.code !== VALID_SIGN_IN_CODE) throw new ApiError(400, 'invalid_code', `code "${body.code}" is wrong`);
    return { customToken: uid, wereCredentialsRemoved: false };
  });
}
