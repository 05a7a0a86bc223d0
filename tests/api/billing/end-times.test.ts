import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { parsePlanGrant, setOperatorGrant } from '@/admin/plan-grant';
import { getUserDocument } from '@/functions/src/account/user-document';
import type { StoreEvent } from '@/functions/src/billing/store-event';
import { buildLaterEvent, buildPlanEvent, buildTitleEvent } from '@/tests/support/store-event-builders';

import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

const START_MS = Date.parse('2027-03-01T00:00:00Z');

let store: TestStore;
let buyer: TestBuyer;

beforeEach(async () => {
  store = await createTestStore();
  buyer = await store.createBuyer();
  store.clock.nowMs = START_MS;
});

const getDayMs = (dayIndex: number) => START_MS + dayIndex * millisecondsInDay;

function getAccountOnDay(dayIndex: number) {
  store.clock.nowMs = getDayMs(dayIndex);
  return store.getAccount(buyer);
}

describe('a subscription of 30 days', () => {
  let period: StoreEvent;

  beforeEach(async () => {
    period = buildPlanEvent(START_MS, { accountToken: buyer.accountToken });
    await store.sendWebhook(period);
  });

  test('has no end time while it runs', async () => {
    expect((await getAccountOnDay(29)).planEndTimes).toEqual({});
  });

  test('ends at its expiry without a webhook', async () => {
    expect((await getAccountOnDay(60)).planEndTimes).toEqual({ strategist: getDayMs(30) });
  });

  test('ends at its expiry when the webhook is late', async () => {
    await store.sendWebhook(buildLaterEvent(period, { status: 'expired', signedAt: getDayMs(50) }));

    expect((await getAccountOnDay(60)).planEndTimes).toEqual({ strategist: getDayMs(30) });
  });

  test('ends at its refund, however often the store signs that again', async () => {
    await store.sendWebhook(buildLaterEvent(period, { status: 'refunded', signedAt: getDayMs(5) }));
    await store.submitReceipt(buyer, buildLaterEvent(period, { status: 'refunded', signedAt: getDayMs(20) }));

    expect((await getAccountOnDay(60)).planEndTimes).toEqual({ strategist: getDayMs(5) });
  });

  test('ends when it renews as a lower plan', async () => {
    const overrides = { accountToken: buyer.accountToken, productId: 'plan.explorer.monthly' };
    await store.sendWebhook(buildPlanEvent(getDayMs(30), overrides));

    expect(await getAccountOnDay(45)).toMatchObject({ plan: 'explorer', planEndTimes: { strategist: getDayMs(30) } });
  });

  test('that was refunded before end times were stored ends at that refund', async () => {
    await store.sendWebhook(buildLaterEvent(period, { status: 'refunded', signedAt: getDayMs(5) }));
    const deletion = { planEndTimes: FieldValue.delete(), titleEndTimes: FieldValue.delete() };

    await getUserDocument(store.dependencies.firestore, buyer.uid).update(deletion);

    expect((await getAccountOnDay(60)).planEndTimes).toEqual({ strategist: getDayMs(5) });
  });
});

test('a title ends at its refund', async () => {
  const payment = buildTitleEvent(START_MS, { accountToken: buyer.accountToken });
  await store.sendWebhook(payment);

  await store.sendWebhook(buildLaterEvent(payment, { status: 'refunded', signedAt: getDayMs(2) }));

  expect((await getAccountOnDay(60)).titleEndTimes).toEqual({ 'test-title': getDayMs(2) });
});

describe('an operator’s grant until March 10', () => {
  const buildGrant = (plan: string, until: string) => parsePlanGrant({ plan, until }, START_MS);

  beforeEach(() => setOperatorGrant(store.dependencies, buyer.email, buildGrant('visionary', '2027-03-10')));

  test('ends with that day', async () => {
    expect((await getAccountOnDay(60)).planEndTimes).toEqual({ visionary: getDayMs(10) - 1 });
  });

  test.each([
    ['revoked', null],
    ['replaced by a lower plan', buildGrant('explorer', '2027-12-31')],
  ])('ends when it is %s', async (_description, grant) => {
    store.clock.nowMs = getDayMs(3);

    await setOperatorGrant(store.dependencies, buyer.email, grant);

    expect((await getAccountOnDay(60)).planEndTimes).toEqual({ visionary: getDayMs(3) });
  });
});
