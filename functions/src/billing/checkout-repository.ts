import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { CheckoutRequest, CheckoutResult } from '@/domain/billing/billing';
import type { Clock } from '@/domain/common/clock';

import { getCheckoutCollection, readBillingRecords } from './billing-collections';
import { CHECKOUT_LIFETIMES_MS, type CheckoutRecord } from './checkout-records';
import { assertOrderPermitted } from './checkout-rules';
import { getStoreAccounts } from './store-lookups';

/** Stores each order from before its payment sheet opens until the store reports a transaction for it. */
export class CheckoutRepository {
  constructor(
    private readonly firestore: Firestore,
    private readonly clock: Clock,
  ) {}

  /** Reserves the product, and returns the member's account token. The App Store accepts only a UUID as that token. */
  openCheckout(uid: string, request: CheckoutRequest): Promise<string> {
    const { checkoutId: id = randomUUID(), store, productId } = request;
    const collection = getCheckoutCollection(this.firestore, uid);
    const storeAccount = getStoreAccounts(this.firestore).doc(uid);

    return this.firestore.runTransaction(async (transaction) => {
      // Every checkout of `uid` reads and writes `storeAccount`, which serializes those of different devices.
      const accountToken: string = (await transaction.get(storeAccount)).get('accountToken') ?? randomUUID();
      const { records, checkouts } = await readBillingRecords(this.firestore, transaction, uid);
      const nowMs = this.clock.getNowMs();
      const otherCheckouts = checkouts.filter((checkout) => checkout.id !== id);
      assertOrderPermitted({ records, checkouts: otherCheckouts }, request, nowMs);

      const expiresAt = nowMs + CHECKOUT_LIFETIMES_MS.open;
      const checkout: CheckoutRecord = { id, store, productId, status: 'open', orderedAt: nowMs, expiresAt };
      for (const other of otherCheckouts) {
        if (other.expiresAt <= nowMs) transaction.delete(collection.doc(other.id));
      }
      transaction.set(collection.doc(id), checkout);
      transaction.set(storeAccount, { accountToken });
      return accountToken;
    });
  }

  /** Only an `open` checkout becomes `pending`, so a repeated report, or one that follows the webhook, is harmless. */
  async closeCheckout(uid: string, checkoutId: string, result: CheckoutResult): Promise<void> {
    const document = getCheckoutCollection(this.firestore, uid).doc(checkoutId);
    await this.firestore.runTransaction(async (transaction) => {
      const isOpen = (await transaction.get(document)).get('status') === 'open';
      const expiresAt = this.clock.getNowMs() + CHECKOUT_LIFETIMES_MS.pending;
      if (result === 'ended') transaction.delete(document);
      else if (isOpen) transaction.update(document, { status: 'pending', expiresAt });
    });
  }

  async hasCheckout(uid: string, productId: string): Promise<boolean> {
    const { docs } = await getCheckoutCollection(this.firestore, uid).where('productId', '==', productId).get();
    return docs.some((document) => document.get('expiresAt') > this.clock.getNowMs());
  }
}
