import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type { UserRecord } from 'firebase-admin/auth';

import { ApiError } from '@/domain/api/api-error';
import type { Assertion, AssertionOptions } from '@/domain/auth/passkeys';

import { consumeChallenge, saveChallenge, throwInvalidPasskey } from './passkey-challenges';
import { findPasskey, getPasskeyDocument, getPasskeyId, isPasskeyRevoked } from './passkey-repository';
import { findUser } from '../account/auth-users';
import type { ServerDependencies } from '../dependencies';

export async function createAssertionOptions(dependencies: ServerDependencies): Promise<AssertionOptions> {
  const rpId = dependencies.accountSettings.passkeyDomain;
  const { challenge } = await generateAuthenticationOptions({ rpID: rpId });
  await saveChallenge(dependencies, 'signIn', challenge);
  return { challenge, rpId, userVerification: 'required' };
}

/** Returns the user whose passkey signed `assertion`. */
export async function verifyAssertion(dependencies: ServerDependencies, assertion: Assertion): Promise<UserRecord> {
  const { auth, firestore, clock } = dependencies;
  const expectations = await consumeChallenge(dependencies, 'signIn', assertion.response.clientDataJSON);

  const passkey = await findPasskey(firestore, getPasskeyId(assertion.id));
  const user = passkey && (await findUser(auth, passkey.uid));
  if (!user || isPasskeyRevoked(passkey, user)) {
    throw new ApiError(400, 'unknown_passkey', 'credential ID does not belong to an account');
  }

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations,
    response: { ...assertion, rawId: assertion.id, clientExtensionResults: {} },
    credential: {
      id: passkey.credentialId,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch(throwInvalidPasskey);
  if (!verified) throwInvalidPasskey('signature is invalid');

  await getPasskeyDocument(firestore, passkey.id).update({
    signatureCount: authenticationInfo.newCounter,
    lastUsedAt: clock.getNowMs(),
  });
  return user;
}
