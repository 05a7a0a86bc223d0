import { millisecondsInDay } from 'date-fns/constants';

import type { ReceiptStatus, TransactionStatus } from '@/domain/billing/billing';

import type { Renewal, StoreEvent } from './store-event';

/** How long a receipt counts as current, and how long after a purchase its webhook counts as lost. */
const WEBHOOK_TIMEOUT_MS = 15 * 60_000;

/** How long a payment counts as pending after the store last signed it as such. */
const PENDING_LIFETIME_MS = 3 * millisecondsInDay;

/** Decides between events of the same millisecond: the later status in this list wins. */
const STATUS_ORDER: TransactionStatus[] = ['pending', 'failed', 'paid', 'expired', 'refunded', 'replaced'];

/** The state of a transaction has the shape of an event: its newest statement plus its newest renewal. */
export type TransactionState = StoreEvent;

function getPeriodStart({ expiresAt, purchasedAt }: StoreEvent): number {
  return expiresAt === null ? 0 : purchasedAt;
}

/**
 * `replaced` is final and nothing returns to `pending`. A later period outranks a later signature, so the refund of
 * an earlier period leaves the current one alone.
 */
function compareEvents(left: StoreEvent, right: StoreEvent): number {
  return (
    Number(left.status === 'replaced') - Number(right.status === 'replaced') ||
    Number(left.status !== 'pending') - Number(right.status !== 'pending') ||
    getPeriodStart(left) - getPeriodStart(right) ||
    left.signedAt - right.signedAt ||
    STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status)
  );
}

function selectNewestRenewal(preferred: Renewal | null, other: Renewal | null): Renewal | null {
  return (other?.signedAt ?? -1) > (preferred?.signedAt ?? -1) ? other : preferred;
}

/** The transition function. Its result depends on neither the order of events nor how often each arrives. */
export function applyEvent(state: TransactionState | undefined, event: StoreEvent): TransactionState {
  if (!state) return event;
  const [newest, oldest] = compareEvents(event, state) > 0 ? [event, state] : [state, event];
  return { ...newest, renewal: selectNewestRenewal(newest.renewal, oldest.renewal) };
}

/** Returns the event that retires the subscription that `event` supersedes, once `event` has been paid for. */
export function createReplacementEvent(event: StoreEvent): StoreEvent | null {
  const { replacedTransactionId, status } = event;
  if (replacedTransactionId === null || status === 'pending' || status === 'failed') return null;
  return { ...event, transactionId: replacedTransactionId, replacedTransactionId: null, status: 'replaced' };
}

/**
 * A paid receipt counts as pending, because the phone may have kept it from before a refund. The exception is a receipt
 * that the store has just signed for an earlier purchase, so Restore also repairs a lost webhook.
 */
export function restrictReceiptEvent(event: StoreEvent, nowMs: number): StoreEvent {
  const isCurrent = nowMs - event.signedAt < WEBHOOK_TIMEOUT_MS;
  const isWebhookOverdue = event.signedAt - event.purchasedAt > WEBHOOK_TIMEOUT_MS;
  return event.status === 'paid' && !(isCurrent && isWebhookOverdue) ? { ...event, status: 'pending' } : event;
}

/** Returns when access ends, grace period included. A title's never does. */
export function getAccessEnd({ expiresAt, renewal }: TransactionState): number {
  return Math.max(expiresAt ?? Infinity, renewal?.graceEndsAt ?? 0);
}

/** Returns when a pending `state` stops blocking a second order. */
export function getPendingExpiry({ signedAt }: TransactionState): number {
  return signedAt + PENDING_LIFETIME_MS;
}

/** A subscription renews as itself until the store says otherwise. */
export function getNextProductId({ renewal, productId }: TransactionState): string | null {
  return renewal ? renewal.nextProductId : productId;
}

export function getCurrentStatus(state: TransactionState, nowMs: number): TransactionStatus {
  return state.status === 'paid' && getAccessEnd(state) <= nowMs ? 'expired' : state.status;
}

/** Returns the status of the order for `productId` that `receiptEvent` came from. */
export function getReceiptStatus(
  state: TransactionState,
  receiptEvent: StoreEvent,
  productId: string,
  nowMs: number,
): ReceiptStatus {
  const status = getCurrentStatus(state, nowMs);
  if (status === 'paid' && state.productId === productId) return 'paid';

  const unsettledStatus = nowMs < getPendingExpiry(receiptEvent) ? 'pending' : 'unconfirmed';
  if (status === 'pending' || receiptEvent.purchasedAt > state.purchasedAt) return unsettledStatus;
  if (status !== 'paid') return status;
  if (getNextProductId(state) === productId) return 'scheduled';
  return receiptEvent.purchasedAt < state.purchasedAt ? 'replaced' : unsettledStatus;
}
