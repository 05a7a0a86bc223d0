import { type Purchase, purchaseStatusSchema } from '@/domain/billing/billing';
import { getProductTitleId } from '@/domain/billing/products';

import type { BillingRecords, CheckoutRecord } from './checkout-records';
import type { TransactionRecord } from './transaction-records';
import { getPendingExpiry } from './transaction-state';

type ProductPurchase = Omit<Purchase, 'userId' | 'titleId'> & { productId: string };

function convertRecord(record: TransactionRecord, nowMs: number): ProductPurchase {
  const { id, productId, price, providerRef, purchasedAt } = record;
  const { amount = null, currency = null } = price ?? {};
  const status = purchaseStatusSchema.parse(record.status);
  const isUnconfirmed = status === 'pending' && getPendingExpiry(record) <= nowMs;
  return { id, productId, amount, currency, status, isUnconfirmed, providerRef, purchasedAt };
}

function convertCheckout({ id, productId, orderedAt }: CheckoutRecord): ProductPurchase {
  const charge = { amount: null, currency: null, providerRef: '' };
  return { ...charge, id, productId, status: 'pending', isUnconfirmed: false, purchasedAt: orderedAt };
}

/** Lists the member's one-off purchases, newest first. An order that awaits approval is a pending purchase. */
export function listTitlePurchases(userId: string, { records, checkouts }: BillingRecords, nowMs: number): Purchase[] {
  const pendingCheckouts = checkouts.filter(({ status, expiresAt }) => status === 'pending' && expiresAt > nowMs);
  const titleRecords = records.filter(({ productId }) => getProductTitleId(productId) !== null);
  return [...pendingCheckouts.map(convertCheckout), ...titleRecords.map((record) => convertRecord(record, nowMs))]
    .flatMap(({ productId, ...purchase }) => {
      const titleId = getProductTitleId(productId);
      return titleId === null ? [] : { ...purchase, userId, titleId };
    })
    .sort((left, right) => right.purchasedAt - left.purchasedAt);
}
