import { millisecondsInDay } from 'date-fns/constants';

import type { StoreEvent } from '@/functions/src/billing/store-event';

export const TITLE_PRODUCT_ID = 'title.test_title';

/** The title of `buildTitle`, paid for and signed at `nowMs`. */
export function buildTitleEvent(nowMs: number, overrides: Partial<StoreEvent> = {}): StoreEvent {
  return {
    transactionId: 'title-transaction',
    replacedTransactionId: null,
    accountToken: null,
    providerRef: 'order-1',
    productId: TITLE_PRODUCT_ID,
    price: { amount: 6.99, currency: 'USD' },
    status: 'paid',
    signedAt: nowMs,
    purchasedAt: nowMs,
    expiresAt: null,
    renewal: null,
    ...overrides,
  };
}

/** A renewing period of 30 days that starts at `nowMs`. */
export function buildPlanEvent(nowMs: number, overrides: Partial<StoreEvent> = {}): StoreEvent {
  const productId = overrides.productId ?? 'plan.strategist.monthly';
  return buildTitleEvent(nowMs, {
    transactionId: 'plan-transaction',
    productId,
    expiresAt: nowMs + 30 * millisecondsInDay,
    renewal: { signedAt: nowMs, nextProductId: productId, graceEndsAt: null },
    ...overrides,
  });
}

/** The store's next statement about the transaction of `event`, signed a second later. */
export function buildLaterEvent(
  event: StoreEvent,
  { renewal, ...changes }: Partial<Omit<StoreEvent, 'renewal'>> & { renewal?: Partial<StoreEvent['renewal']> } = {},
): StoreEvent {
  const signedAt = changes.signedAt ?? event.signedAt + 1000;
  return { ...event, ...changes, signedAt, renewal: event.renewal && { ...event.renewal, ...renewal, signedAt } };
}
