import { hash, randomUUID } from 'node:crypto';

import type { CollectionReference, Firestore, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import { type StoredGrants, storedGrantsSchema } from '@/domain/billing/entitlements';

import type { StoreEvent } from './store-event';
import { getStoreAccounts, getTransactionOwners } from './store-lookups';
import { deriveStoreGrants, type TransactionRecord, transactionRecordSchema } from './transaction-records';
import { applyEvent, type TransactionState } from './transaction-state';
import { getUserDocument } from '../account/user-document';

interface RecordChange {
  id: string;
  store: string;
  previous: TransactionRecord | undefined;
  state: TransactionState;
  /** The account that made the newest payment, or else the one that holds the transaction already. */
  ownerUid: string | undefined;
}

/** A store's own ID is opaque, so it may not be a valid document ID. */
function getRecordId(store: string, transactionId: string): string {
  return hash('sha256', `${store}/${transactionId}`);
}

function parseRecords(snapshot: QuerySnapshot): TransactionRecord[] {
  return snapshot.docs.map((document) => transactionRecordSchema.parse(document.data()));
}

/** Stores transactions, and keeps the grants in `users/{uid}` equal to what those transactions give. */
export class TransactionRepository {
  constructor(private readonly firestore: Firestore) {}

  /** Returns the member's transactions, newest first. */
  async listRecords(uid: string): Promise<TransactionRecord[]> {
    return parseRecords(await this.getRecordCollection(uid).orderBy('purchasedAt', 'desc').get());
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
      const change = await this.prepareChange(transaction, store, event);
      return change.ownerUid ? this.writeChange(transaction, change, change.ownerUid) : null;
    });
  }

  /** Applies the event of a receipt that `uid` submitted. Throws a 409 when the transaction is another account's. */
  claimEvent(uid: string, store: string, event: StoreEvent): Promise<TransactionState> {
    return this.firestore.runTransaction(async (transaction) => {
      const change = await this.prepareChange(transaction, store, event);
      if ((change.ownerUid ?? uid) === uid) return this.writeChange(transaction, change, uid);

      const isPayer = (await this.findTokenUid(transaction, event)) === uid;
      const isAwaitingTransfer = isPayer && event.status === 'pending' && event.purchasedAt > change.state.purchasedAt;
      if (isAwaitingTransfer) return event;
      throw new ApiError(409, 'receipt_claimed', `the transaction does not belong to uid "${uid}"`);
    });
  }

  /** Sets `notifiedOutcome` only if it still has the value in `record`, and returns whether it did. */
  swapNotifiedOutcome(record: TransactionRecord, notifiedOutcome: string | null): Promise<boolean> {
    const document = this.getRecordCollection(record.userId).doc(record.id);
    return this.firestore.runTransaction(async (transaction) => {
      const isUnchanged = (await transaction.get(document)).get('notifiedOutcome') === record.notifiedOutcome;
      if (isUnchanged) transaction.update(document, { notifiedOutcome });
      return isUnchanged;
    });
  }

  private getRecordCollection(uid: string): CollectionReference {
    return getUserDocument(this.firestore, uid).collection('purchases');
  }

  private async findTokenUid(transaction: Transaction, { accountToken }: StoreEvent): Promise<string | undefined> {
    const accounts = await transaction.get(getStoreAccounts(this.firestore).where('accountToken', '==', accountToken));
    return accounts.docs[0]?.id;
  }

  private async findRecord(transaction: Transaction, id: string): Promise<TransactionRecord | undefined> {
    const owner = await transaction.get(getTransactionOwners(this.firestore).doc(id));
    if (!owner.exists) return undefined;
    return transactionRecordSchema
      .optional()
      .parse((await transaction.get(this.getRecordCollection(owner.get('uid')).doc(id))).data());
  }

  private async prepareChange(transaction: Transaction, store: string, event: StoreEvent): Promise<RecordChange> {
    const id = getRecordId(store, event.transactionId);
    const previous = await this.findRecord(transaction, id);
    const state = applyEvent(previous, event);
    // The App Store keeps a subscription's ID when a second account pays for it with the same Apple Account.
    const ownerUid = (await this.findTokenUid(transaction, state)) ?? previous?.userId;
    return { id, store, previous, state, ownerUid };
  }

  /** Returns the grants that `uid` has once `record` is stored, whether or not the record is theirs. */
  private async calculateGrants(
    transaction: Transaction,
    uid: string,
    record: TransactionRecord,
  ): Promise<StoredGrants> {
    const user = await transaction.get(getUserDocument(this.firestore, uid));
    const otherRecords = parseRecords(await transaction.get(this.getRecordCollection(uid))).filter(
      ({ id }) => id !== record.id,
    );
    const grants = deriveStoreGrants(record.userId === uid ? [record, ...otherRecords] : otherRecords);
    const { operator } = storedGrantsSchema.parse(user.data() ?? {}).planGrants;
    if (operator) grants.planGrants.operator = operator;
    return grants;
  }

  private async writeChange(
    transaction: Transaction,
    change: RecordChange,
    userId: string,
  ): Promise<TransactionRecord> {
    const { id, store, previous, state } = change;
    const formerUid = previous?.userId === userId ? undefined : previous?.userId;
    const notifiedOutcome = previous && !formerUid ? previous.notifiedOutcome : null;
    const record = { ...state, id, userId, store, notifiedOutcome };

    const grantsByUid = { [userId]: await this.calculateGrants(transaction, userId, record) };
    if (formerUid) {
      grantsByUid[formerUid] = await this.calculateGrants(transaction, formerUid, record);
      transaction.delete(this.getRecordCollection(formerUid).doc(id));
    }
    transaction.set(getTransactionOwners(this.firestore).doc(id), { uid: userId });
    transaction.set(this.getRecordCollection(userId).doc(id), record);
    for (const [uid, grants] of Object.entries(grantsByUid)) {
      transaction.set(getUserDocument(this.firestore, uid), grants, { mergeFields: Object.keys(grants) });
    }
    return record;
  }
}
