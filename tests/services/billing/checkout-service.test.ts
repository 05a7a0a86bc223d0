import { ApiError } from '@/domain/api/api-error';
import { submitReceiptEndpoint } from '@/domain/billing/billing';
import { advanceSeconds, TITLE_PRODUCT } from '@/tests/support/checkout-helpers';
import { ACCOUNT_TOKEN, buildReceipt } from '@/tests/support/fake-billing-service';
import { MEMBER_UID } from '@/tests/support/fake-server';
import { flushPromises } from '@/tests/support/flush-promises';
import { TITLE_PRODUCT_ID } from '@/tests/support/store-event-builders';
import { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  device = await new TestDevice().launchApp();
  await device.services.itemCache.fetchDetail('test-title');
});

afterEach(() => jest.useRealTimers());

const getCheckout = () => device.services.checkout.store.getState().checkout;
const getToast = () => device.services.toasts.store.getState().toast;
const countSubmissions = () => device.server.getRequests(submitReceiptEndpoint).length;

async function buyTitle() {
  await device.services.checkout.startCheckout(TITLE_PRODUCT);
  await flushPromises();
}

function confirmPayment() {
  device.billing.receiptStatus = 'paid';
  device.server.account = { purchasedTitleIds: ['test-title'] };
}

test('attaches the server’s account token to the order', async () => {
  await buyTitle();

  expect(device.billing.orders).toEqual([{ productId: TITLE_PRODUCT_ID, accountToken: ACCOUNT_TOKEN }]);
});

test('a double tap makes one order', async () => {
  await Promise.all([buyTitle(), buyTitle()]);

  expect(device.billing.orders).toHaveLength(1);
});

test('does not open the store for an unverified email', async () => {
  device.server.account = { emailVerified: false };

  await buyTitle();

  expect(getCheckout()?.status).toBe('verificationRequired');
  expect(device.billing.orders).toEqual([]);
});

test('does not open the store while the server is unreachable', async () => {
  await device.updateStatus({ isOnline: false });

  await buyTitle();

  expect(getCheckout()).toMatchObject({ status: 'failed', message: expect.stringContaining('You’re offline') });
  expect(device.billing.orders).toEqual([]);
});

test('does not open the store after the member has left the checkout', async () => {
  const purchase = buyTitle();

  device.services.checkout.dismissCheckout();
  await purchase;

  expect(device.billing.orders).toEqual([]);
});

test.each([
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
  ['deferred', 'processing'],
] as const)('a %s order leaves the checkout %s', async (purchaseStatus, expectedStatus) => {
  device.billing.purchaseStatus = purchaseStatus;

  await buyTitle();

  expect(getCheckout()?.status).toBe(expectedStatus);
});

test('polls every 3 seconds', async () => {
  await buyTitle();

  await advanceSeconds(9);

  expect(countSubmissions()).toBe(4);
});

test.each([
  [59, 'confirming'],
  [60, 'processing'],
])('after %d seconds without confirmation the checkout is %s', async (durationSec, expectedStatus) => {
  await buyTitle();

  await advanceSeconds(durationSec);

  expect(getCheckout()?.status).toBe(expectedStatus);
});

test('polls every 10 seconds after the first 60', async () => {
  await buyTitle();

  await advanceSeconds(120);

  expect(countSubmissions()).toBe(26);
});

test('stops polling after 60 seconds in the background', async () => {
  await buyTitle();
  await device.updateStatus({ isForeground: false });

  await advanceSeconds(120);

  expect(countSubmissions()).toBe(20);
});

test('succeeds when the webhook arrives after ten minutes and the app stayed open', async () => {
  await buyTitle();
  await advanceSeconds(600);

  confirmPayment();
  await advanceSeconds(10);

  expect(getCheckout()?.status).toBe('succeeded');
});

test('succeeds with the new entitlement at the poll after the webhook', async () => {
  await buyTitle();

  confirmPayment();
  await advanceSeconds(3);

  expect(getCheckout()?.status).toBe('succeeded');
  expect(device.services.account.store.getState().account?.purchasedTitleIds).toEqual(['test-title']);
});

test.each(['failed', 'refunded'] as const)('fails when the server reports the receipt as %s', async (receiptStatus) => {
  device.billing.receiptStatus = receiptStatus;

  await buyTitle();

  expect(getCheckout()?.status).toBe('failed');
});

test('does not repeat a receipt that belongs to another account', async () => {
  device.server.setHandler(submitReceiptEndpoint, () =>
    Promise.reject(new ApiError(409, 'receipt_claimed', 'claimed')),
  );

  await buyTitle();
  await advanceSeconds(6);

  expect(getCheckout()).toMatchObject({ message: expect.stringContaining('another Cairnway account') });
  expect(countSubmissions()).toBe(1);
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    await buyTitle();
    await advanceSeconds(60);
    device.services.checkout.dismissCheckout();
    confirmPayment();
  });

  test('is announced at the next launch', async () => {
    await device.launchApp();

    expect(getToast()?.message).toBe('Handing Over is yours to keep.');
  });

  test('is announced only once', async () => {
    await device.launchApp();

    await device.launchApp();

    expect(getToast()).toBeNull();
  });

  test('is announced when the connection returns after an offline launch', async () => {
    await device.updateStatus({ isOnline: false });
    await device.launchApp();
    await advanceSeconds(60);

    await device.updateStatus({ isOnline: true });

    expect(getToast()?.message).toBe('Handing Over is yours to keep.');
  });

  test('is announced when the store reports the change', async () => {
    device.billing.listeners.forEach((listener) => listener(buildReceipt(TITLE_PRODUCT_ID)));
    await flushPromises();

    expect(getToast()?.message).toBe('Handing Over is yours to keep.');
  });

  test('waits for its own account while another is signed in', async () => {
    await device.switchAccount('member-2');
    expect(getToast()).toBeNull();

    await device.switchAccount(MEMBER_UID);

    expect(getToast()?.message).toBe('Handing Over is yours to keep.');
  });
});
