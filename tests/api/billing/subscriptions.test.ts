import { millisecondsInDay } from 'date-fns/constants';

import { getSubscriptionEndpoint } from '@/domain/billing/billing';
import type { StoreEvent } from '@/functions/src/billing/store-event';
import { buildLaterEvent, buildPlanEvent, buildTitleEvent } from '@/tests/support/store-event-builders';

import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

let store: TestStore;
let buyer: TestBuyer;
let firstPeriod: StoreEvent;

beforeEach(async () => {
  store = await createTestStore();
  buyer = await store.createBuyer();
  firstPeriod = await startPeriod();
});

async function startPeriod(overrides: Partial<StoreEvent> = {}) {
  const event = buildPlanEvent(store.clock.nowMs, { accountToken: buyer.accountToken, ...overrides });
  await store.sendWebhook(event);
  return event;
}

async function getPlanOnDay(dayIndex: number) {
  store.clock.nowMs = firstPeriod.purchasedAt + dayIndex * millisecondsInDay;
  return (await store.getAccount(buyer)).plan;
}

test('a subscription sets the plan, its period and its renewal date', async () => {
  expect(await store.getAccount(buyer)).toMatchObject({
    plan: 'strategist',
    planPeriod: 'monthly',
    planRenewsAt: firstPeriod.expiresAt,
    willRenew: true,
  });
});

test('the subscription names its store’s management page', async () => {
  const { subscription } = await store.sendRequest(getSubscriptionEndpoint, {}, buyer);

  expect(subscription).toMatchObject({ productId: 'plan.strategist.monthly', managementUrl: 'https://store.test' });
});

test('the plan ends on time when no webhook arrives', async () => {
  expect(await getPlanOnDay(30)).toBe('none');
});

test('a renewal extends the plan', async () => {
  store.clock.advanceTime(30 * millisecondsInDay);

  await startPeriod();

  expect(await getPlanOnDay(59)).toBe('strategist');
});

test('a renewal sends no second email', async () => {
  store.clock.advanceTime(30 * millisecondsInDay);

  await startPeriod();

  expect(store.sentMail).toHaveLength(1);
});

test('an upgrade applies at once', async () => {
  store.clock.advanceTime(millisecondsInDay);

  await startPeriod({ productId: 'plan.visionary.monthly' });

  expect(await getPlanOnDay(1)).toBe('visionary');
});

test('an upgrade under a new transaction ID permanently replaces the previous one', async () => {
  const upgrade = await startPeriod({
    productId: 'plan.visionary.monthly',
    transactionId: 'upgrade-transaction',
    replacedTransactionId: firstPeriod.transactionId,
  });

  await store.sendWebhook(buildLaterEvent(upgrade, { status: 'refunded' }));
  await store.sendWebhook(buildLaterEvent(firstPeriod));

  expect(await getPlanOnDay(1)).toBe('none');
});

test('a downgrade is scheduled for the end of the paid period', async () => {
  await store.sendWebhook(buildLaterEvent(firstPeriod, { renewal: { nextProductId: 'plan.explorer.monthly' } }));

  expect(await store.submitReceipt(buyer, firstPeriod, 'plan.explorer.monthly')).toBe('scheduled');
  expect(await getPlanOnDay(29)).toBe('strategist');
});

test('a cancellation applies at the end of the period', async () => {
  await store.sendWebhook(buildLaterEvent(firstPeriod, { renewal: { nextProductId: null } }));

  expect(await store.getAccount(buyer)).toMatchObject({ willRenew: false });
  expect([await getPlanOnDay(29), await getPlanOnDay(30)]).toEqual(['strategist', 'none']);
});

describe.each([
  ['a cancellation', null],
  ['a scheduled downgrade', 'plan.explorer.monthly'],
])('undoing %s', (_description, nextProductId) => {
  let change: StoreEvent;

  beforeEach(async () => {
    change = buildLaterEvent(firstPeriod, { renewal: { nextProductId } });
    await store.sendWebhook(change);
    await store.createCheckout(buyer, firstPeriod.productId);
  });

  test('is pending while the receipt says nothing about renewal', async () => {
    expect(await store.submitReceipt(buyer, { ...firstPeriod, renewal: null })).toBe('pending');
  });

  test('is paid once the plan renews as itself', async () => {
    await store.sendWebhook(buildLaterEvent(change, { renewal: { nextProductId: firstPeriod.productId } }));

    expect(await store.submitReceipt(buyer, { ...firstPeriod, renewal: null })).toBe('paid');
    expect(await store.listPendingOrders(buyer)).toEqual([]);
  });
});

test('two delivered subscriptions are both listed, the higher plan first', async () => {
  store.clock.advanceTime(millisecondsInDay);
  await startPeriod({ productId: 'plan.explorer.annual', transactionId: 'second-transaction' });

  expect(await store.sendRequest(getSubscriptionEndpoint, {}, buyer)).toMatchObject({
    subscription: { productId: 'plan.strategist.monthly' },
    otherSubscriptions: [{ productId: 'plan.explorer.annual' }],
  });
});

test('a grace period keeps the plan until it ends', async () => {
  await store.sendWebhook(
    buildLaterEvent(firstPeriod, { renewal: { graceEndsAt: store.clock.nowMs + 46 * millisecondsInDay } }),
  );

  expect([await getPlanOnDay(45), await getPlanOnDay(46)]).toEqual(['strategist', 'none']);
});

test('a refund ends the plan at once and keeps a purchased title', async () => {
  await store.sendWebhook(buildTitleEvent(store.clock.nowMs, { accountToken: buyer.accountToken }));

  await store.sendWebhook(buildLaterEvent(firstPeriod, { status: 'refunded' }));

  expect(await store.getAccount(buyer)).toMatchObject({ plan: 'none', purchasedTitleIds: ['test-title'] });
});

describe('when a second account pays for a later period of the same transaction', () => {
  let secondBuyer: TestBuyer;
  let laterPeriod: StoreEvent;

  beforeEach(async () => {
    secondBuyer = await store.createBuyer();
    store.clock.advanceTime(millisecondsInDay);
    laterPeriod = buildPlanEvent(store.clock.nowMs, {
      accountToken: secondBuyer.accountToken,
      productId: 'plan.visionary.monthly',
    });
  });

  test('its receipt is pending until the webhook', async () => {
    expect(await store.submitReceipt(secondBuyer, laterPeriod)).toBe('pending');
  });

  test('the plan moves to that account, despite a replay of the first webhook', async () => {
    await store.sendWebhook(laterPeriod);
    await store.sendWebhook(firstPeriod);

    expect([await store.getAccount(buyer), await store.getAccount(secondBuyer)]).toMatchObject([
      { plan: 'none' },
      { plan: 'visionary' },
    ]);
  });

  test('the first account cannot restore it', async () => {
    await store.sendWebhook(laterPeriod);

    await expect(store.submitReceipt(buyer, { ...firstPeriod, signedAt: store.clock.nowMs })).rejects.toMatchObject({
      code: 'receipt_claimed',
    });
  });
});
