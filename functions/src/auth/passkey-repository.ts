import { hash } from 'node:crypto';

import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { passkeySchema } from '@/domain/auth/passkeys';

import type { ServerDependencies } from '../dependencies';

const COLLECTION_ID = 'passkeys';

const storedPasskeySchema = passkeySchema.extend({
  uid: z.string(),
  credentialId: z.string(),
  /** A COSE key in base64url. */
  publicKey: z.string(),
  signatureCount: z.int(),
  /** The sign-in time of the session that added the passkey to an unverified account, until `confirmPasskeys`. */
  unverifiedSignInAt: z.number().nullable(),
});
export type StoredPasskey = z.infer<typeof storedPasskeySchema>;

/** A credential ID can be too long for a URL segment or reserved as a Firestore document ID. */
export function getPasskeyId(credentialId: string): string {
  return hash('sha256', credentialId);
}

/** Passkeys are outside `users/{uid}`, because sign-in starts from the credential and not from a uid. */
export function getPasskeyDocument(firestore: Firestore, passkeyId: string): DocumentReference {
  return firestore.collection(COLLECTION_ID).doc(passkeyId);
}

async function readPasskeySnapshots(firestore: Firestore, uid: string): Promise<QueryDocumentSnapshot[]> {
  return (await firestore.collection(COLLECTION_ID).where('uid', '==', uid).get()).docs;
}

/**
 * Until the email is verified, a passkey ends with the session that added it. Otherwise whoever registered another
 * person's address would keep access after its owner reset the password.
 */
export function isPasskeyRevoked({ unverifiedSignInAt }: StoredPasskey, { tokensValidAfterTime }: UserRecord): boolean {
  if (unverifiedSignInAt === null || tokensValidAfterTime === undefined) return false;
  return unverifiedSignInAt < Date.parse(tokensValidAfterTime);
}

/** Clears `unverifiedSignInAt` once the email is verified, unless a revocation came first. */
export async function confirmPasskeys({ auth, firestore }: ServerDependencies, uid: string): Promise<void> {
  const unconfirmedPasskeys = (await readPasskeySnapshots(firestore, uid))
    .map((snapshot) => storedPasskeySchema.parse(snapshot.data()))
    .filter(({ unverifiedSignInAt }) => unverifiedSignInAt !== null);
  if (unconfirmedPasskeys.length === 0) return;

  const user = await auth.getUser(uid);
  if (!user.emailVerified) return;
  const validPasskeys = unconfirmedPasskeys.filter((passkey) => !isPasskeyRevoked(passkey, user));
  await Promise.all(
    validPasskeys.map(({ id }) => getPasskeyDocument(firestore, id).update({ unverifiedSignInAt: null })),
  );
}

export async function findPasskey(firestore: Firestore, passkeyId: string): Promise<StoredPasskey | null> {
  const snapshot = await getPasskeyDocument(firestore, passkeyId).get();
  return snapshot.exists ? storedPasskeySchema.parse(snapshot.data()) : null;
}

/** Returns the passkeys that can sign in, oldest first. */
export async function listPasskeys({ auth, firestore }: ServerDependencies, uid: string): Promise<StoredPasskey[]> {
  const [user, snapshots] = await Promise.all([auth.getUser(uid), readPasskeySnapshots(firestore, uid)]);
  return snapshots
    .map((snapshot) => storedPasskeySchema.parse(snapshot.data()))
    .filter((passkey) => !isPasskeyRevoked(passkey, user))
    .sort((left, right) => left.createdAt - right.createdAt);
}

export async function deleteAllPasskeys(firestore: Firestore, uid: string): Promise<void> {
  await Promise.all((await readPasskeySnapshots(firestore, uid)).map(({ ref }) => ref.delete()));
}
