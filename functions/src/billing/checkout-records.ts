import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { type PendingOrder, pendingOrderSchema } from '@/domain/billing/billing';

import type { TransactionRecord } from './transaction-records';
import { getNextProductId, getPendingExpiry, type TransactionState } from './transaction-state';

/** How long a checkout blocks other orders when its device reports nothing more. Ask to Buy expires after a day. */
export const CHECKOUT_LIFETIMES_MS: Record<PendingOrder['status'], number> = {
  open: 10 * millisecondsInMinute,
  pending: millisecondsInDay,
};

const ORDER_OUTCOME_STATUSES: TransactionState['status'][] = ['pending', 'paid', 'failed'];

/** A document of `users/{uid}/checkouts`: an order of which no store transaction is known yet. */
export const checkoutRecordSchema = pendingOrderSchema.extend({ store: z.string() });
export type CheckoutRecord = z.infer<typeof checkoutRecordSchema>;

/** A member's transactions and checkouts at one moment. */
export interface BillingRecords {
  /** Newest first. */
  records: TransactionRecord[];
  checkouts: CheckoutRecord[];
}

/** True when the change from `previous` to `state` is the store's answer to an order for `productId`. */
export function isOrderAnswered(
  productId: string,
  previous: TransactionState | undefined,
  state: TransactionState,
): boolean {
  const isForProduct = state.productId === productId || getNextProductId(state) === productId;
  if (!isForProduct || !ORDER_OUTCOME_STATUSES.includes(state.status)) return false;
  return (
    previous?.status !== state.status ||
    previous.productId !== state.productId ||
    (state.expiresAt !== null && state.purchasedAt > previous.purchasedAt) ||
    (getNextProductId(state) === productId && getNextProductId(previous) !== productId)
  );
}

/** Lists the orders that are neither settled nor expired. */
export function listPendingOrders({ records, checkouts }: BillingRecords, nowMs: number): PendingOrder[] {
  const transactionOrders = records
    .filter(({ status }) => status === 'pending')
    .map((record): PendingOrder => {
      const { id, productId, purchasedAt, signedAt } = record;
      // Google Play gives a pending subscription no start time.
      const orderedAt = purchasedAt || signedAt;
      return { id, productId, status: 'pending', orderedAt, expiresAt: getPendingExpiry(record) };
    });
  const checkoutOrders = checkouts.map((checkout) => pendingOrderSchema.parse(checkout));
  return [...checkoutOrders, ...transactionOrders].filter(({ expiresAt }) => expiresAt > nowMs);
}
