import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { z } from 'zod';

import { findPlanProduct } from '@/domain/billing/products';
import { type StoreEvent, storeEventSchema } from '@/functions/src/billing/store-event';

export const fakeTransactionSchema = storeEventSchema.extend({ customerId: z.string() });
export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

export const storeActionSchema = z.enum(['settle', 'decline', 'refund', 'renew', 'cancel', 'expire']);
export type StoreAction = z.infer<typeof storeActionSchema>;

export function listAvailableActions({ status, renewal }: FakeTransaction): StoreAction[] {
  if (status === 'pending') return ['settle', 'decline'];
  if (status !== 'paid') return [];
  return renewal ? ['renew', 'cancel', 'expire', 'refund'] : ['refund'];
}

export function getRenewalChange(nextProductId: string | null, nowMs: number): Partial<StoreEvent> {
  return { renewal: { signedAt: nowMs, nextProductId, graceEndsAt: null } };
}

function getPaymentChange(productId: string, nowMs: number): Partial<StoreEvent> {
  const payment = { productId, status: 'paid', purchasedAt: nowMs } as const;
  const planProduct = findPlanProduct(productId);
  if (!planProduct) return payment;

  const expiresAt = addMonths(nowMs, planProduct.planPeriod === 'annual' ? monthsInYear : 1).getTime();
  return { ...payment, ...getRenewalChange(productId, nowMs), expiresAt };
}

export function getActionChange(transaction: FakeTransaction, action: StoreAction, nowMs: number): Partial<StoreEvent> {
  switch (action) {
    case 'settle':
    case 'renew':
      return getPaymentChange(transaction.renewal?.nextProductId ?? transaction.productId, nowMs);
    case 'decline':
      return { status: 'failed' };
    case 'refund':
      return { status: 'refunded' };
    case 'cancel':
      return getRenewalChange(null, nowMs);
    case 'expire':
      return { status: 'expired', expiresAt: nowMs };
  }
}
