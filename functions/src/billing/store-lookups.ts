import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** `storeAccounts/{uid}` holds the `accountToken` by which a store names the member. */
export function getStoreAccounts(firestore: Firestore): CollectionReference {
  return firestore.collection('storeAccounts');
}

/** `storeTransactions/{id}` holds the `uid` of the one account that a transaction belongs to. */
export function getTransactionOwners(firestore: Firestore): CollectionReference {
  return firestore.collection('storeTransactions');
}

/** Deletes the member's billing documents outside `users/{uid}`. From then on a webhook finds no account to write to. */
export async function deleteBillingData(firestore: Firestore, uid: string): Promise<void> {
  await getStoreAccounts(firestore).doc(uid).delete();
  const owners = await getTransactionOwners(firestore).where('uid', '==', uid).get();
  await Promise.all(owners.docs.map((owner) => owner.ref.delete()));
}
