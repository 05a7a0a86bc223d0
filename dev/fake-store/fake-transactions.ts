import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { z } from 'zod';

import { findPlanProduct } from '@/domain/billing/products';
import { type StoreEvent, storeEventSchema } from '@/functions/src/billing/store-event';

import { getFakePlanPrice } from './fake-prices';

export const fakeTransactionSchema = storeEventSchema.extend({ customerId: z.string() });
export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

export const storeActionSchema = z.enum(['settle', 'decline', 'refund', 'renew', 'cancel', 'resume', 'expire']);
export type StoreAction = z.infer<typeof storeActionSchema>;

export function listAvailableActions({ status, productId, renewal }: FakeTransaction): StoreAction[] {
  if (status === 'pending') return ['settle', 'decline'];
  if (status !== 'paid') return [];
  if (!renewal) return ['refund'];
  if (renewal.nextProductId === null) return ['resume', 'expire', 'refund'];
  return renewal.nextProductId === productId
    ? ['renew', 'cancel', 'expire', 'refund']
    : ['renew', 'cancel', 'resume', 'expire', 'refund'];
}

export function getRenewalChange(nextProductId: string | null, nowMs: number): Partial<StoreEvent> {
  return { renewal: { signedAt: nowMs, nextProductId, graceEndsAt: null } };
}

function getPaymentChange(productId: string, nowMs: number): Partial<StoreEvent> {
  const payment = { productId, status: 'paid', purchasedAt: nowMs } as const;
  const planProduct = findPlanProduct(productId);
  if (!planProduct) return payment;

  const { plan, planPeriod } = planProduct;
  const expiresAt = addMonths(nowMs, planPeriod === 'annual' ? monthsInYear : 1).getTime();
  return { ...payment, ...getRenewalChange(productId, nowMs), price: getFakePlanPrice(plan, planPeriod), expiresAt };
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
    case 'resume':
      return getRenewalChange(transaction.productId, nowMs);
    case 'expire':
      return { status: 'expired', expiresAt: nowMs };
  }
}
