import { hash } from 'node:crypto';

import { Mutex } from 'async-mutex';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';

import { ApiError } from '@/domain/api/api-error';
import type { EndTimes } from '@/domain/billing/end-times';
import { type PlanGrant, storedGrantsSchema } from '@/domain/billing/entitlements';

import { getCheckoutCollection, getRecordCollection, readBillingRecords } from './billing-collections';
import { type BillingRecords, isOrderAnswered } from './checkout-records';
import type { StoreEvent } from './store-event';
import { getStoreAccounts, getTransactionOwners } from './store-lookups';
import { addTransactionEnd, readEndTimes } from './transaction-end-times';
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

interface MemberState extends BillingRecords {
  uid: string;
  operatorGrant: PlanGrant | undefined;
  endTimes: EndTimes;
}

/** A store's own ID is opaque, so it may not be a valid document ID. */
function getRecordId(store: string, transactionId: string): string {
  return hash('sha256', `${store}/${transactionId}`);
}

/** Stores transactions, and keeps the grants in `users/{uid}` equal to what those transactions give. */
export class TransactionRepository {
  private readonly mutexByRecordId = new LRUCache<string, Mutex>({ max: 1000, memoMethod: () => new Mutex() });

  constructor(private readonly firestore: Firestore) {}

  /** Applies a webhook's event. Returns null, having written nothing, when the transaction belongs to no account. */
  saveEvent(store: string, event: StoreEvent): Promise<TransactionRecord | null> {
    return this.runQueuedTransaction(getRecordId(store, event.transactionId), async (transaction) => {
      const change = await this.prepareChange(transaction, store, event);
      return change.ownerUid ? this.writeChange(transaction, change, change.ownerUid) : null;
    });
  }

  /** Applies the event of a receipt that `uid` submitted. Throws a 409 when the transaction is another account's. */
  claimEvent(uid: string, store: string, event: StoreEvent): Promise<TransactionState> {
    return this.runQueuedTransaction(getRecordId(store, event.transactionId), async (transaction) => {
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
    const document = getRecordCollection(this.firestore, record.userId).doc(record.id);
    return this.runQueuedTransaction(record.id, async (transaction) => {
      const isUnchanged = (await transaction.get(document)).get('notifiedOutcome') === record.notifiedOutcome;
      if (isUnchanged) transaction.update(document, { notifiedOutcome });
      return isUnchanged;
    });
  }

  /** A receipt and its webhook arrive together and would time out on each other's locks, so they queue by `recordId`. */
  private runQueuedTransaction<Result>(
    recordId: string,
    update: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutexByRecordId.memo(recordId).runExclusive(() => this.firestore.runTransaction(update));
  }

  private async findTokenUid(transaction: Transaction, { accountToken }: StoreEvent): Promise<string | undefined> {
    const accounts = await transaction.get(getStoreAccounts(this.firestore).where('accountToken', '==', accountToken));
    return accounts.docs[0]?.id;
  }

  private async findRecord(transaction: Transaction, id: string): Promise<TransactionRecord | undefined> {
    const owner = await transaction.get(getTransactionOwners(this.firestore).doc(id));
    if (!owner.exists) return undefined;
    const snapshot = await transaction.get(getRecordCollection(this.firestore, owner.get('uid')).doc(id));
    return transactionRecordSchema.optional().parse(snapshot.data());
  }

  private async prepareChange(transaction: Transaction, store: string, event: StoreEvent): Promise<RecordChange> {
    const id = getRecordId(store, event.transactionId);
    const previous = await this.findRecord(transaction, id);
    const state = applyEvent(previous, event);
    // The App Store keeps a subscription's ID when a second account pays for it with the same Apple Account.
    const ownerUid = (await this.findTokenUid(transaction, state)) ?? previous?.userId;
    return { id, store, previous, state, ownerUid };
  }

  private async readMember(transaction: Transaction, uid: string): Promise<MemberState> {
    const user = await transaction.get(getUserDocument(this.firestore, uid));
    const billingRecords = await readBillingRecords(this.firestore, transaction, uid);
    const { operator } = storedGrantsSchema.parse(user.data() ?? {}).planGrants;
    const endTimes = await readEndTimes(user, async () => billingRecords.records);
    return { ...billingRecords, uid, operatorGrant: operator, endTimes };
  }

  /** Writes the grants and end times that `member` has once `record` is stored, whether or not the record is theirs. */
  private writeGrants(transaction: Transaction, member: MemberState, record: TransactionRecord): void {
    const { uid, records, operatorGrant } = member;
    const previous = records.find(({ id }) => id === record.id);
    const otherRecords = records.filter(({ id }) => id !== record.id);
    const isOwner = record.userId === uid;
    const grants = deriveStoreGrants(isOwner ? [record, ...otherRecords] : otherRecords);
    if (operatorGrant) grants.planGrants.operator = operatorGrant;

    const isStillGranted = isOwner && record.status === 'paid' && record.productId === previous?.productId;
    const endTimes =
      previous && !isStillGranted ? addTransactionEnd(member.endTimes, previous, record) : member.endTimes;
    const fields = { ...grants, ...endTimes };
    transaction.set(getUserDocument(this.firestore, uid), fields, { mergeFields: Object.keys(fields) });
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
    const owner = await this.readMember(transaction, userId);

    if (formerUid) {
      this.writeGrants(transaction, await this.readMember(transaction, formerUid), record);
      transaction.delete(getRecordCollection(this.firestore, formerUid).doc(id));
    }
    this.writeGrants(transaction, owner, record);
    transaction.set(getTransactionOwners(this.firestore).doc(id), { uid: userId });
    transaction.set(getRecordCollection(this.firestore, userId).doc(id), record);
    for (const checkout of owner.checkouts) {
      if (checkout.store === store && isOrderAnswered(checkout.productId, previous, state)) {
        transaction.delete(getCheckoutCollection(this.firestore, userId).doc(checkout.id));
      }
    }
    return record;
  }
}
