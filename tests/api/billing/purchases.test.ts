import { millisecondsInDay } from 'date-fns/constants';

import { deleteAccountEndpoint } from '@/domain/account/account-endpoints';
import { ApiError } from '@/domain/api/api-error';
import { syncEndpoint } from '@/domain/sync/sync';
import type { StoreEvent } from '@/functions/src/billing/store-event';
import { buildHighlight } from '@/tests/support/record-builders';
import { buildLaterEvent, buildTitleEvent } from '@/tests/support/store-event-builders';

import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

let store: TestStore;
let buyer: TestBuyer;
let payment: StoreEvent;
let refund: StoreEvent;

beforeEach(async () => {
  store = await createTestStore();
  buyer = await store.createBuyer({ plan: 'explorer' });
  payment = buildTitleEvent(store.clock.nowMs, { accountToken: buyer.accountToken });
  refund = buildLaterEvent(payment, { status: 'refunded' });
});

/** Advances a day and returns the receipt that Restore would then obtain. */
function signReceiptNextDay() {
  store.clock.advanceTime(millisecondsInDay);
  return { ...payment, signedAt: store.clock.nowMs };
}

test('a receipt alone leaves the purchase pending', async () => {
  expect(await store.submitReceipt(buyer, payment)).toBe('pending');
  expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'pending' }]);
});

test('the webhook makes a pending purchase paid', async () => {
  await store.submitReceipt(buyer, payment);

  await store.sendWebhook(payment);

  expect(await store.listPurchases(buyer)).toMatchObject([
    { userId: buyer.uid, titleId: 'test-title', amount: 6.99, currency: 'USD', status: 'paid', providerRef: 'order-1' },
  ]);
});

test('a receipt that follows its webhook is paid at once', async () => {
  await store.sendWebhook(payment);

  expect(await store.submitReceipt(buyer, buildLaterEvent(payment))).toBe('paid');
});

test('two concurrent receipts and two webhooks for one transaction make one purchase and one confirmation', async () => {
  const deliveries = [payment, buildLaterEvent(payment)];

  await Promise.all(deliveries.map((event) => store.submitReceipt(buyer, event)));
  await Promise.all(deliveries.map((event) => store.sendWebhook(event)));

  expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'paid' }]);
  expect(store.sentMail).toMatchObject([{ to: buyer.email, subject: 'Purchase confirmed: Handing Over' }]);
});

test('a refund survives Restore and a replay of the paid webhook', async () => {
  await store.sendWebhook(payment);
  await store.sendWebhook(refund);

  await store.submitReceipt(buyer, payment);
  await store.sendWebhook(payment);

  expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'refunded' }]);
  expect(await store.getMediaStatus(buyer, 'audio')).toBe(403);
  expect(await store.getMediaStatus(buyer, 'ebook')).toBe(200);
});

test('a refund does not revoke a second purchase of the same title', async () => {
  await store.sendWebhook(payment);
  await store.sendWebhook({ ...payment, transactionId: 'second-transaction' });

  await store.sendWebhook(refund);

  expect(await store.getMediaStatus(buyer, 'audio')).toBe(200);
});

test('a refund keeps the highlights of the title', async () => {
  const highlight = buildHighlight({ updatedAt: store.clock.nowMs });
  await store.sendWebhook(payment);
  await store.sendRequest(syncEndpoint, { body: { cursor: 0, records: [highlight] } }, buyer);

  await store.sendWebhook(refund);

  const { changes } = await store.sendRequest(syncEndpoint, { body: { cursor: 0, records: [] } }, buyer);
  expect(changes).toEqual([highlight]);
});

test('the product comes from the signed data and not from the request', async () => {
  await store.submitReceipt(buyer, signReceiptNextDay(), 'plan.visionary.annual');

  expect(await store.getAccount(buyer)).toMatchObject({ plan: 'explorer', purchasedTitleIds: ['test-title'] });
});

test('a newly signed receipt confirms a purchase whose webhook was lost', async () => {
  await store.submitReceipt(buyer, payment);

  expect(await store.submitReceipt(buyer, signReceiptNextDay())).toBe('paid');
});

test('a webhook with a forged signature changes nothing', async () => {
  await expect(store.sendWebhook(payment, 'another-key')).rejects.toMatchObject({ code: 'invalid_receipt' });
  expect(await store.listPurchases(buyer)).toEqual([]);
});

test('a paid receipt is accepted from an account whose email is not verified', async () => {
  const member = await store.createMember({ emailVerified: false });

  expect(await store.submitReceipt(member, { ...signReceiptNextDay(), accountToken: null })).toBe('paid');
});

describe('email', () => {
  test.each([
    ['failed', 'Payment not completed: Handing Over'],
    ['refunded', 'Purchase refunded: Handing Over'],
  ] as const)('reports status "%s"', async (status, subject) => {
    await store.sendWebhook({ ...payment, status });

    expect(store.sentMail).toMatchObject([{ subject }]);
  });

  test('is sent by the repeated webhook after the mail server failed', async () => {
    jest.spyOn(store.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new ApiError(503, 'unavailable', 'SMTP'));
    await expect(store.sendWebhook(payment)).rejects.toMatchObject({ status: 503 });

    await store.sendWebhook(payment);

    expect(store.sentMail).toHaveLength(1);
  });
});

describe('another member', () => {
  let otherBuyer: TestBuyer;

  beforeEach(async () => {
    otherBuyer = await store.createBuyer();
  });

  test('cannot claim a receipt before its buyer submits it', async () => {
    await expect(store.submitReceipt(otherBuyer, payment)).rejects.toMatchObject({ code: 'receipt_claimed' });
  });

  test('cannot claim a transaction without a token once it has an owner', async () => {
    const receiptEvent = { ...signReceiptNextDay(), accountToken: null };
    await store.submitReceipt(buyer, receiptEvent);

    await expect(store.submitReceipt(otherBuyer, receiptEvent)).rejects.toMatchObject({ code: 'receipt_claimed' });
  });

  test('does not see the purchase', async () => {
    await store.sendWebhook(payment);

    expect(await store.listPurchases(otherBuyer)).toEqual([]);
  });

  test('cannot open the title', async () => {
    await store.sendWebhook(payment);

    expect(await store.getMediaStatus(otherBuyer, 'audio')).toBe(403);
  });
});

describe('after the account is deleted', () => {
  beforeEach(async () => {
    await store.sendWebhook(payment);
    await store.sendRequest(deleteAccountEndpoint, {}, buyer);
  });

  test('a webhook writes nothing', async () => {
    await store.sendWebhook(refund);

    const { firestore } = store.dependencies;
    const snapshots = await Promise.all(
      ['users', 'purchases', 'storeAccounts', 'storeTransactions'].map((name) => firestore.collectionGroup(name).get()),
    );
    expect(snapshots.map(({ size }) => size)).toEqual([0, 0, 0, 0]);
  });

  test('a new account restores the purchase', async () => {
    const newMember = await store.createMember();

    expect(await store.submitReceipt(newMember, signReceiptNextDay())).toBe('paid');
  });

  test('a receipt kept from before a refund grants a new account nothing', async () => {
    const staleReceipt = signReceiptNextDay();
    store.clock.advanceTime(millisecondsInDay);

    expect(await store.submitReceipt(await store.createMember(), staleReceipt)).toBe('pending');
  });
});
