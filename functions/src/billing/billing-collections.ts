import type { CollectionReference, Firestore, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

import { type BillingRecords, checkoutRecordSchema } from './checkout-records';
import { type TransactionRecord, transactionRecordSchema } from './transaction-records';
import { getUserDocument } from '../account/user-document';

export function getRecordCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserDocument(firestore, uid).collection('purchases');
}

export function getCheckoutCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserDocument(firestore, uid).collection('checkouts');
}

function parseRecords(snapshot: QuerySnapshot): TransactionRecord[] {
  return snapshot.docs.map((document) => transactionRecordSchema.parse(document.data()));
}

export async function readBillingRecords(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<BillingRecords> {
  const [records, checkouts] = await Promise.all([
    transaction.get(getRecordCollection(firestore, uid).orderBy('purchasedAt', 'desc')),
    transaction.get(getCheckoutCollection(firestore, uid)),
  ]);
  return {
    records: parseRecords(records),
    checkouts: checkouts.docs.map((document) => checkoutRecordSchema.parse(document.data())),
  };
}

export async function fetchRecords(firestore: Firestore, uid: string): Promise<TransactionRecord[]> {
  return parseRecords(await getRecordCollection(firestore, uid).get());
}

/** Reads both collections in one snapshot, because a store event replaces a checkout with a transaction. */
export function fetchBillingRecords(firestore: Firestore, uid: string): Promise<BillingRecords> {
  return firestore.runTransaction((transaction) => readBillingRecords(firestore, transaction, uid), { readOnly: true });
}
