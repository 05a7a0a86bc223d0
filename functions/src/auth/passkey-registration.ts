import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';

import { ApiError } from '@/domain/api/api-error';
import { MAX_PASSKEY_COUNT, type Passkey, type Registration, type RegistrationOptions } from '@/domain/auth/passkeys';

import { consumeChallenge, type Expectations, saveChallenge, throwInvalidPasskey } from './passkey-challenges';
import { findPasskey, getPasskeyDocument, getPasskeyId, listPasskeys, type StoredPasskey } from './passkey-repository';
import { assertRecentSignIn } from '../account/auth-users';
import type { ServerDependencies } from '../dependencies';
import type { Member } from '../http/route';

/** ES256 and RS256. The library's default list depends on the Node.js version. */
const ALGORITHM_IDS = [-7, -257];
const AUTHENTICATOR_SELECTION = {
  residentKey: 'required',
  requireResidentKey: true,
  userVerification: 'required',
} as const;

function assertBelowPasskeyLimit(passkeys: readonly Passkey[]): void {
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError(409, 'passkey_limit_reached', `account has reached the limit of ${MAX_PASSKEY_COUNT} passkeys`);
  }
}

async function verifyRegistration(registration: Registration, expectations: Expectations): Promise<WebAuthnCredential> {
  // No attestation is requested, and verifying a certificate chain would fetch URLs that the caller put in it.
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(registration.response.attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttested = format === 'packed' && !attestation.get('attStmt').get('x5c');
  if (format !== 'none' && !isSelfAttested) throw new Error(`attestation of format "${format}" has certificates`);

  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations,
    response: { ...registration, rawId: registration.id, clientExtensionResults: {} },
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  if (!registrationInfo) throw new Error('attestation is invalid');
  return registrationInfo.credential;
}

export async function createRegistrationOptions(
  dependencies: ServerDependencies,
  member: Member,
): Promise<RegistrationOptions> {
  assertRecentSignIn(member, dependencies.clock.getNowMs());
  const passkeys = await listPasskeys(dependencies, member.uid);
  assertBelowPasskeyLimit(passkeys);

  const relyingParty = { id: dependencies.accountSettings.passkeyDomain, name: 'Cairnway' };
  const { challenge, user, pubKeyCredParams } = await generateRegistrationOptions({
    rpID: relyingParty.id,
    rpName: relyingParty.name,
    userID: new TextEncoder().encode(member.uid),
    userName: member.email,
    userDisplayName: member.email,
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  await saveChallenge(dependencies, `registration/${member.uid}`, challenge);
  return {
    challenge,
    rp: relyingParty,
    user,
    pubKeyCredParams,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId, type: 'public-key' })),
    authenticatorSelection: AUTHENTICATOR_SELECTION,
  };
}

export async function registerPasskey(
  dependencies: ServerDependencies,
  member: Member,
  { deviceName, registration }: { deviceName: string; registration: Registration },
): Promise<Passkey> {
  const { firestore, clock } = dependencies;
  assertBelowPasskeyLimit(await listPasskeys(dependencies, member.uid));

  const { clientDataJSON } = registration.response;
  const expectations = await consumeChallenge(dependencies, `registration/${member.uid}`, clientDataJSON);
  const credential = await verifyRegistration(registration, expectations).catch(throwInvalidPasskey);
  const passkey: StoredPasskey = {
    id: getPasskeyId(credential.id),
    uid: member.uid,
    deviceName,
    credentialId: credential.id,
    publicKey: isoBase64URL.fromBuffer(credential.publicKey),
    signatureCount: credential.counter,
    createdAt: clock.getNowMs(),
    lastUsedAt: null,
    unverifiedSignInAt: member.emailVerified ? null : member.authenticatedAt,
  };
  if (await findPasskey(firestore, passkey.id)) throwInvalidPasskey('credential ID is already registered');
  await getPasskeyDocument(firestore, passkey.id).create(passkey);
  return passkey;
}
