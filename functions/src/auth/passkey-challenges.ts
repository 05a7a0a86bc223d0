import { hash } from 'node:crypto';

import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';

import type { ServerDependencies } from '../dependencies';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;

/** A challenge is valid only in the scope for which it was issued. */
type ChallengeScope = 'signIn' | `registration/${string}`;

export interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

function getChallengeDocument(firestore: Firestore, scope: ChallengeScope, challenge: string): DocumentReference {
  return firestore.collection('passkeyChallenges').doc(hash('sha256', `${scope} ${challenge}`));
}

export function throwInvalidPasskey(cause: unknown): never {
  throw new ApiError(400, 'invalid_passkey', `passkey verification failed: ${cause}`);
}

function readChallenge(clientDataJSON: string): string {
  try {
    return decodeClientDataJSON(clientDataJSON).challenge;
  } catch (error) {
    throwInvalidPasskey(error);
  }
}

export async function saveChallenge(
  { firestore, clock }: ServerDependencies,
  scope: ChallengeScope,
  challenge: string,
): Promise<void> {
  const expireTime = Timestamp.fromMillis(clock.getNowMs() + CHALLENGE_LIFETIME_MS);
  await getChallengeDocument(firestore, scope, challenge).set({ expireTime });
}

/** Deletes the challenge in `clientDataJSON`, and returns the values against which to verify the response. */
export async function consumeChallenge(
  { firestore, clock, accountSettings }: ServerDependencies,
  scope: ChallengeScope,
  clientDataJSON: string,
): Promise<Expectations> {
  const challenge = readChallenge(clientDataJSON);
  const document = getChallengeDocument(firestore, scope, challenge);
  await firestore.runTransaction(async (transaction) => {
    const expiresAt = (await transaction.get(document)).get('expireTime')?.toMillis() ?? 0;
    if (expiresAt <= clock.getNowMs()) throwInvalidPasskey('challenge is unknown, used or expired');
    transaction.delete(document);
  });
  return {
    expectedChallenge: challenge,
    expectedOrigin: accountSettings.passkeyOrigins,
    expectedRPID: accountSettings.passkeyDomain,
  };
}
