import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { FAKE_STORE_NAME } from '@/dev/fake-store/fake-store-endpoints';
import { createCheckoutEndpoint } from '@/domain/billing/billing';
import { buildTitle } from '@/tests/support/catalog-builders';
import {
  buildLaterEvent,
  buildPlanEvent,
  buildTitleEvent,
  TITLE_PRODUCT_ID,
} from '@/tests/support/store-event-builders';

import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

const PLAN_PRODUCT_ID = 'plan.strategist.monthly';
const OTHER_PLAN_PRODUCT_ID = 'plan.visionary.annual';

let store: TestStore;
let buyer: TestBuyer;

beforeEach(async () => {
  store = await createTestStore();
  buyer = await store.createBuyer();
});

function attemptCheckout(productId = TITLE_PRODUCT_ID) {
  return store.createCheckout(buyer, productId).then(
    () => 'accepted',
    (error: { code: string }) => error.code,
  );
}

async function placeOrder(productId = TITLE_PRODUCT_ID) {
  const { checkoutId } = await store.createCheckout(buyer, productId);
  await store.closeCheckout(buyer, checkoutId, 'ordered');
}

function buildPendingPayment() {
  return buildTitleEvent(store.clock.nowMs, { accountToken: buyer.accountToken, status: 'pending' });
}

test.each([
  [TITLE_PRODUCT_ID, TITLE_PRODUCT_ID],
  [PLAN_PRODUCT_ID, OTHER_PLAN_PRODUCT_ID],
])('of two simultaneous checkouts of %s and %s, one is refused', async (...productIds) => {
  const results = await Promise.all(productIds.map((productId) => attemptCheckout(productId)));

  expect(results.sort()).toEqual(['accepted', 'order_pending']);
});

describe('an open payment sheet', () => {
  let checkoutId: string;

  beforeEach(async () => {
    ({ checkoutId } = await store.createCheckout(buyer));
  });

  test('blocks nothing once it is cancelled', async () => {
    await store.closeCheckout(buyer, checkoutId, 'ended');

    expect(await attemptCheckout()).toBe('accepted');
  });

  test.each([
    [10 * millisecondsInMinute - 1, 'order_pending'],
    [10 * millisecondsInMinute, 'accepted'],
  ])('whose device is silent for %i ms leaves a second checkout %s', async (elapsedMs, expectedResult) => {
    store.clock.advanceTime(elapsedMs);

    expect(await attemptCheckout()).toBe(expectedResult);
  });

  test.each(['title.other_title', PLAN_PRODUCT_ID])('does not block productId "%s"', async (productId) => {
    await store.catalog.saveItems([buildTitle({ id: 'other-title' })]);

    expect(await attemptCheckout(productId)).toBe('accepted');
  });

  test('is not listed as a purchase', async () => {
    expect(await store.listPurchases(buyer)).toEqual([]);
  });

  test('is not made pending by a report that follows the webhook', async () => {
    await store.sendWebhook({ ...buildPendingPayment(), status: 'paid' });

    await store.closeCheckout(buyer, checkoutId, 'ordered');

    expect(await store.listPendingOrders(buyer)).toEqual([]);
  });
});

describe('a deferred order', () => {
  beforeEach(() => placeOrder());

  test('is listed as a pending purchase', async () => {
    expect(await store.listPurchases(buyer)).toMatchObject([{ titleId: 'test-title', status: 'pending' }]);
  });

  test.each([
    [millisecondsInDay - 1, 'order_pending'],
    [millisecondsInDay, 'accepted'],
  ])('after %i ms leaves a second checkout %s', async (elapsedMs, expectedResult) => {
    store.clock.advanceTime(elapsedMs);

    expect(await attemptCheckout()).toBe(expectedResult);
  });

  test('makes one purchase when it is approved', async () => {
    await store.sendWebhook({ ...buildPendingPayment(), status: 'paid' });

    expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'paid' }]);
  });
});

describe('a pending payment for a title', () => {
  let payment: ReturnType<typeof buildPendingPayment>;

  beforeEach(async () => {
    await placeOrder();
    payment = buildPendingPayment();
    await store.submitReceipt(buyer, payment);
  });

  test('is listed once', async () => {
    expect(await store.listPendingOrders(buyer)).toMatchObject([{ productId: TITLE_PRODUCT_ID, status: 'pending' }]);
  });

  test.each([
    [3 * millisecondsInDay - 1, 'order_pending'],
    [3 * millisecondsInDay, 'accepted'],
  ])('after %i ms leaves a second checkout %s', async (elapsedMs, expectedResult) => {
    store.clock.advanceTime(elapsedMs);

    expect(await attemptCheckout()).toBe(expectedResult);
  });

  test('blocks nothing once it is declined', async () => {
    await store.sendWebhook(buildLaterEvent(payment, { status: 'failed' }));

    expect(await attemptCheckout()).toBe('accepted');
  });

  test('is reported as unconfirmed once it has expired', async () => {
    store.clock.advanceTime(3 * millisecondsInDay);

    expect(await store.submitReceipt(buyer, payment)).toBe('unconfirmed');
    expect(await store.listPurchases(buyer)).toMatchObject([{ isUnconfirmed: true }]);
  });

  test('is still granted when the store settles it after its expiry', async () => {
    store.clock.advanceTime(4 * millisecondsInDay);

    await store.sendWebhook({ ...payment, status: 'paid', signedAt: store.clock.nowMs });

    expect(await store.getMediaStatus(buyer, 'audio')).toBe(200);
  });
});

test('a pending payment for a plan blocks every other plan', async () => {
  await store.submitReceipt(buyer, buildPlanEvent(store.clock.nowMs, { accountToken: buyer.accountToken }));

  expect(await attemptCheckout(OTHER_PLAN_PRODUCT_ID)).toBe('order_pending');
});

describe('a pending change of a subscription that keeps its transaction ID', () => {
  let period: ReturnType<typeof buildPlanEvent>;

  beforeEach(async () => {
    period = buildPlanEvent(store.clock.nowMs, { accountToken: buyer.accountToken });
    await store.sendWebhook(period);
    await placeOrder(OTHER_PLAN_PRODUCT_ID);
    store.clock.advanceTime(millisecondsInMinute);
  });

  test('persists after a renewal of the current plan', async () => {
    await store.sendWebhook(buildPlanEvent(store.clock.nowMs, { accountToken: buyer.accountToken }));

    expect(await store.listPendingOrders(buyer)).toHaveLength(1);
  });

  test('is settled by the webhook that schedules it', async () => {
    await store.sendWebhook(buildLaterEvent(period, { renewal: { nextProductId: OTHER_PLAN_PRODUCT_ID } }));

    expect(await store.listPendingOrders(buyer)).toEqual([]);
  });
});

test('a title that the store delivers twice is listed twice', async () => {
  const payment = { ...buildPendingPayment(), status: 'paid' } as const;

  await store.sendWebhook(payment);
  await store.sendWebhook({ ...payment, transactionId: 'second-transaction' });

  expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
});

test('a checkout without a checkoutId reserves its product', async () => {
  const body = { store: FAKE_STORE_NAME, productId: TITLE_PRODUCT_ID };

  await store.sendRequest(createCheckoutEndpoint, { body }, buyer);

  expect(await attemptCheckout()).toBe('order_pending');
});
