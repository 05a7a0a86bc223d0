import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { transactionStatusSchema } from '@/domain/billing/billing';
import { PLAN_PRODUCTS } from '@/domain/billing/products';
import type { StoreEvent } from '@/functions/src/billing/store-event';
import {
  applyEvent,
  createReplacementEvent,
  getReceiptStatus,
  restrictReceiptEvent,
} from '@/functions/src/billing/transaction-state';
import { buildLaterEvent, buildPlanEvent, buildTitleEvent } from '@/tests/support/store-event-builders';

const firstPeriod = buildPlanEvent(0);
const secondPeriod = buildPlanEvent(30 * millisecondsInDay);

function applyEvents(events: StoreEvent[]) {
  return events.reduce((state, event) => applyEvent(state, event));
}

const productIdArbitrary = fc.constantFrom(...PLAN_PRODUCTS.map(({ productId }) => productId));
const statementArbitrary = fc.record({
  status: fc.constantFrom(...transactionStatusSchema.options),
  productId: productIdArbitrary,
  purchasedAt: fc.nat(3),
  expiresAt: fc.option(fc.nat()),
  renewal: fc.option(fc.record({ nextProductId: fc.option(productIdArbitrary), graceEndsAt: fc.option(fc.nat()) })),
});
/** A history of one transaction, and a delivery of it that is shuffled and has duplicates. */
const deliveryArbitrary = fc.array(statementArbitrary, { minLength: 1, maxLength: 12 }).chain((statements) => {
  const history = statements.map(({ renewal, ...fields }, signedAt) =>
    buildTitleEvent(signedAt, { ...fields, renewal: renewal && { ...renewal, signedAt } }),
  );
  return fc
    .array(fc.constantFrom(...history))
    .map((duplicates) => [...history, ...duplicates])
    .chain((events) => fc.shuffledSubarray(events, { minLength: events.length }))
    .map((delivery) => ({ history, delivery }));
});

describe('applyEvent', () => {
  test('ends in the same state for events in any order and repeated', () => {
    fc.assert(
      fc.property(deliveryArbitrary, ({ history, delivery }) => {
        expect(applyEvents(delivery)).toEqual(applyEvents(history));
      }),
      { seed: 5, numRuns: 1000 },
    );
  });

  test('lets a refund win over a payment of the same millisecond', () => {
    expect(applyEvents([firstPeriod, { ...firstPeriod, status: 'refunded' }, firstPeriod]).status).toBe('refunded');
  });

  test('lets the store reverse a refund', () => {
    const refund = buildTitleEvent(0, { status: 'refunded' });

    expect(applyEvent(refund, buildLaterEvent(refund, { status: 'paid' })).status).toBe('paid');
  });

  test('does not return to pending', () => {
    expect(applyEvent(firstPeriod, { ...secondPeriod, status: 'pending' }).status).toBe('paid');
  });

  test('keeps the current period when an earlier one is refunded', () => {
    const refund = buildLaterEvent(firstPeriod, { status: 'refunded', signedAt: 40 * millisecondsInDay });

    expect(applyEvent(secondPeriod, refund)).toMatchObject({ status: 'paid', expiresAt: 60 * millisecondsInDay });
  });

  test('keeps a cancellation when a later event says nothing about renewal', () => {
    const cancellation = buildLaterEvent(firstPeriod, { renewal: { nextProductId: null } });

    const state = applyEvent(cancellation, { ...firstPeriod, signedAt: millisecondsInDay, renewal: null });

    expect(state.renewal).toMatchObject({ nextProductId: null });
  });
});

test.each(['pending', 'failed'] as const)('a %s upgrade does not replace the current subscription', (status) => {
  expect(createReplacementEvent({ ...secondPeriod, replacedTransactionId: 'previous', status })).toBeNull();
});

test.each([
  { signedAtMinute: 0, submittedAtMinute: 0, expectedStatus: 'pending' },
  { signedAtMinute: 0, submittedAtMinute: 60, expectedStatus: 'pending' },
  { signedAtMinute: 60, submittedAtMinute: 61, expectedStatus: 'paid' },
  { signedAtMinute: 60, submittedAtMinute: 75, expectedStatus: 'pending' },
])(
  'a receipt signed $signedAtMinute and submitted $submittedAtMinute minutes after its purchase is $expectedStatus',
  ({ signedAtMinute, submittedAtMinute, expectedStatus }) => {
    const receiptEvent = buildTitleEvent(0, { signedAt: signedAtMinute * millisecondsInMinute });

    expect(restrictReceiptEvent(receiptEvent, submittedAtMinute * millisecondsInMinute).status).toBe(expectedStatus);
  },
);

describe('getReceiptStatus', () => {
  test('is pending for a resubscription whose webhook has not arrived', () => {
    expect(getReceiptStatus(firstPeriod, secondPeriod, 'plan.strategist.monthly', 31 * millisecondsInDay)).toBe(
      'pending',
    );
  });

  test('is pending for a refunded title that was bought again', () => {
    const refund = buildTitleEvent(0, { status: 'refunded' });

    expect(getReceiptStatus(refund, buildTitleEvent(millisecondsInDay), refund.productId, millisecondsInDay)).toBe(
      'pending',
    );
  });

  test('is pending for a downgrade whose webhook has not arrived', () => {
    expect(getReceiptStatus(firstPeriod, firstPeriod, 'plan.explorer.monthly', millisecondsInDay)).toBe('pending');
  });

  test('is replaced once a later period has another product', () => {
    expect(getReceiptStatus(secondPeriod, firstPeriod, 'plan.explorer.monthly', 31 * millisecondsInDay)).toBe(
      'replaced',
    );
  });

  test('is expired after the paid period', () => {
    expect(getReceiptStatus(firstPeriod, firstPeriod, 'plan.strategist.monthly', 30 * millisecondsInDay)).toBe(
      'expired',
    );
  });
});
