import { hash, randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { SIGN_IN_CODE_LENGTH } from '@/domain/account/account-inputs';
import { ApiError } from '@/domain/api/api-error';
import { SIGN_IN_CODE_LIFETIME_MIN } from '@/domain/auth/sign-in';

import type { ServerDependencies } from '../dependencies';

const MAX_ATTEMPT_COUNT = 5;
const CODE_HASH_BYTES = 32;

interface StoredCode {
  codeHash: Buffer;
  salt: string;
  attemptCount: number;
  expireTime: Timestamp;
}

function getCodeDocument(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('signInCodes').doc(hash('sha256', email));
}

/** There are only a million codes, so a fast hash could be reversed within a code's lifetime. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, CODE_HASH_BYTES);
}

/** Returns a new code, which replaces any earlier one for `email`. */
export async function createSignInCode({ firestore, clock }: ServerDependencies, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomUUID();
  await getCodeDocument(firestore, email).set({
    codeHash: await hashCode(code, salt),
    salt,
    attemptCount: 0,
    expireTime: Timestamp.fromMillis(clock.getNowMs() + SIGN_IN_CODE_LIFETIME_MIN * 60_000),
  } satisfies StoredCode);
  return code;
}

/** Deletes the stored code if `code` matches it. Otherwise counts a failed attempt and throws. */
export async function consumeSignInCode(
  { firestore, clock }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const document = getCodeDocument(firestore, email);
  const isMatch = await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(document)).data() as StoredCode | undefined;
    if (!stored || stored.expireTime.toMillis() <= clock.getNowMs() || stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new ApiError(
        400,
        'code_expired',
        `email has no code that is unused, unexpired and below ${MAX_ATTEMPT_COUNT} attempts`,
      );
    }

    const areHashesEqual = timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash);
    if (areHashesEqual) transaction.delete(document);
    else transaction.update(document, { attemptCount: stored.attemptCount + 1 });
    return areHashesEqual;
  });
  // Thrown after the transaction, which would otherwise roll back the attempt count.
  if (!isMatch) throw new ApiError(400, 'invalid_code', 'code does not match the one that was sent');
}

export async function deleteSignInCode(firestore: Firestore, email: string): Promise<void> {
  await getCodeDocument(firestore, email).delete();
}
