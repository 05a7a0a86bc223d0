import { createHash, randomUUID } from 'node:crypto';

import { ApiError } from '@/domain/api-error';
import { storedGrantsSchema } from '@/domain/entitlements';
import type { CollectionReference, Firestore, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

import type { StoreEvent } from './store-event';
import { getStoreAccounts, getTransactionOwners } from './store-lookups';
import { deriveStoreGrants, type TransactionRecord, transactionRecordSchema } from './transaction-records';
import { applyEvent } from './transaction-state';
import { getUserDocument } from '../account/user-document';

/** A Google Play purchase token is too long for a document ID. */
function getRecordId(store: string, transactionId: string): string {
  return createHash('sha256').update(`${store}/${transactionId}`).digest('hex');
}

function parseRecords(snapshot: QuerySnapshot): TransactionRecord[] {
  return snapshot.docs.map((document) => transactionRecordSchema.parse(document.data()));
}

/** Stores transactions, and keeps the grants in `users/{uid}` equal to what those transactions give. */
export class TransactionRepository {
  constructor(private readonly firestore: Firestore) {}

  /** Returns the member's transactions, newest first. */
  async listRecords(uid: string): Promise<TransactionRecord[]> {
    return parseRecords(await this.getRecords(uid).orderBy('purchasedAt', 'desc').get());
  }

  /** Returns the member's token, which is created on first use. The App Store accepts only a UUID. */
  issueAccountToken(uid: string): Promise<string> {
    const document = getStoreAccounts(this.firestore).doc(uid);
    return this.firestore.runTransaction(async (transaction) => {
      const accountToken: string = (await transaction.get(document)).get('accountToken') ?? randomUUID();
      transaction.set(document, { accountToken });
      return accountToken;
    });
  }

  /** Applies a webhook's event. Returns null, having written nothing, when the transaction belongs to no account. */
  saveEvent(store: string, event: StoreEvent): Promise<TransactionRecord | null> {
    return this.firestore.runTransaction(async (transaction) => {
      const uid = await this.findOwnerUid(transaction, store, event);
      return uid === null ? null : this.writeEvent(transaction, uid, store, event);
    });
  }

  /** Applies the event of a receipt that `uid` submitted. Throws a 409 when the transaction is another account's. */
  claimEvent(uid: string, store: string, event: StoreEvent): Promise<TransactionRecord> {
    return this.firestore.runTransaction(async (transaction) => {
      const ownerUid = (await this.findOwnerUid(transaction, store, event)) ?? uid;
      if (ownerUid !== uid)
        throw new ApiError(409, 'receipt_claimed', `the transaction does not belong to uid "${uid}"`);
      return this.writeEvent(transaction, uid, store, event);
    });
  }

  /** Sets `notifiedOutcome` only if it still has the value in `record`, and returns whether it did. */
  swapNotifiedOutcome(record: TransactionRecord, notifiedOutcome: string | null): Promise<boolean> {
    const document = this.getRecords(record.userId).doc(record.id);
    return this.firestore.runTransaction(async (transaction) => {
      const isUnchanged = (await transaction.get(document)).get('notifiedOutcome') === record.notifiedOutcome;
      if (isUnchanged) transaction.update(document, { notifiedOutcome });
      return isUnchanged;
    });
  }

  private getRecords(uid: string): CollectionReference {
    return getUserDocument(this.firestore, uid).collection('purchases');
  }

  private async findOwnerUid(transaction: Transaction, store: string, event: StoreEvent): Promise<string | null> {
    const owner = await transaction.get(
      getTransactionOwners(this.firestore).doc(getRecordId(store, event.transactionId)),
    );
    if (owner.exists) return owner.get('uid');
    if (event.accountToken === null) return null;

    const accounts = await transaction.get(
      getStoreAccounts(this.firestore).where('accountToken', '==', event.accountToken),
    );
    return accounts.docs[0]?.id ?? null;
  }

  private async writeEvent(
    transaction: Transaction,
    uid: string,
    store: string,
    event: StoreEvent,
  ): Promise<TransactionRecord> {
    const id = getRecordId(store, event.transactionId);
    const userDocument = getUserDocument(this.firestore, uid);
    const storedGrants = storedGrantsSchema.parse((await transaction.get(userDocument)).data() ?? {});
    const records = parseRecords(await transaction.get(this.getRecords(uid)));

    const previous = records.find((candidate) => candidate.id === id);
    const record = {
      ...applyEvent(previous, event),
      id,
      userId: uid,
      store,
      notifiedOutcome: previous?.notifiedOutcome ?? null,
    };
    const grants = deriveStoreGrants([record, ...records.filter((other) => other !== previous)]);
    if (storedGrants.planGrants.operator) grants.planGrants.operator = storedGrants.planGrants.operator;

    transaction.set(getTransactionOwners(this.firestore).doc(id), { uid });
    transaction.set(this.getRecords(uid).doc(id), record);
    transaction.set(userDocument, grants, { mergeFields: Object.keys(grants) });
    return record;
  }
}
