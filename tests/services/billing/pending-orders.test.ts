import { ApiError } from '@/domain/api/api-error';
import { listPendingOrdersEndpoint, submitReceiptEndpoint } from '@/domain/billing/billing';
import { advanceSeconds, TITLE_PRODUCT } from '@/tests/support/checkout-helpers';
import { buildPendingOrder, buildReceipt, buildSubscription } from '@/tests/support/fake-billing-service';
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

const getToastMessage = () => device.services.toasts.store.getState().toast?.message;

async function buyTitle(purchaseStatus: typeof device.billing.purchaseStatus) {
  device.billing.purchaseStatus = purchaseStatus;
  await device.services.checkout.startCheckout(TITLE_PRODUCT);
  await flushPromises();
}

/** Relaunches with a store whose payment sheet runs `purchase`. */
function launchWithSheet(purchase: () => Promise<{ status: 'cancelled' }>) {
  const { createBillingService } = device.billing;
  device.adapterOverrides = { createBillingService: (session) => ({ ...createBillingService(session), purchase }) };
  return device.launchApp();
}

test.each(['cancelled', 'failed'] as const)('a %s payment sheet leaves no order on the server', async (status) => {
  await buyTitle(status);

  expect(device.billing.pendingOrders).toEqual([]);
});

test('a sheet that was cancelled offline leaves no order once the connection returns', async () => {
  await launchWithSheet(async () => {
    await device.updateStatus({ isOnline: false });
    return { status: 'cancelled' };
  });
  await buyTitle('cancelled');

  await device.updateStatus({ isOnline: true });

  expect(device.billing.pendingOrders).toEqual([]);
});

describe('while the payment sheet is open', () => {
  beforeEach(async () => {
    await launchWithSheet(() => new Promise(() => {}));
    void device.services.checkout.startCheckout(TITLE_PRODUCT);
    await flushPromises();
  });

  test('a refresh leaves the reservation on the server', async () => {
    await device.services.settlement.refreshOrders();

    expect(device.billing.pendingOrders).toMatchObject([{ status: 'open' }]);
  });

  test('a killed app ends the reservation at its next launch', async () => {
    await device.launchApp();

    expect(device.billing.pendingOrders).toEqual([]);
  });
});

test('a refused receipt leaves no order on the server', async () => {
  device.server.setHandler(submitReceiptEndpoint, () =>
    Promise.reject(new ApiError(409, 'receipt_claimed', 'claimed')),
  );

  await buyTitle('ordered');
  await advanceSeconds(3);

  expect(device.billing.pendingOrders).toEqual([]);
});

describe('a deferred order', () => {
  beforeEach(async () => {
    await buyTitle('deferred');
    await advanceSeconds(120);
  });

  function approveOrder() {
    device.billing.pendingOrders = [];
    device.billing.receiptStatus = 'paid';
    device.server.account = { purchasedTitleIds: ['test-title'] };
  }

  test('is pending on the server', () => {
    expect(device.billing.pendingOrders).toMatchObject([{ productId: TITLE_PRODUCT_ID, status: 'pending' }]);
  });

  test('succeeds on screen without a receipt', async () => {
    approveOrder();

    await advanceSeconds(10);

    expect(device.services.checkout.store.getState().checkout?.status).toBe('succeeded');
  });

  test('is announced after a relaunch', async () => {
    approveOrder();

    await device.launchApp();

    expect(getToastMessage()).toBe('Handing Over is yours to keep.');
  });

  test('is not announced again when its receipt follows', async () => {
    approveOrder();
    await advanceSeconds(10);
    device.services.checkout.dismissCheckout();

    device.billing.listeners.forEach((listener) => listener(buildReceipt(TITLE_PRODUCT_ID)));
    await flushPromises();

    expect(getToastMessage()).toBeUndefined();
  });

  test('is reported when it expires', async () => {
    device.services.checkout.dismissCheckout();
    device.billing.pendingOrders = [];

    await advanceSeconds(10);

    expect(getToastMessage()).toBe('Your purchase didn’t go through. If you were charged, tap Restore purchases.');
  });
});

test('a plan that another device ordered is announced when it settles', async () => {
  device.billing.pendingOrders = [buildPendingOrder('plan.strategist.monthly')];
  await device.services.settlement.refreshOrders();
  await advanceSeconds(120);

  device.billing.pendingOrders = [];
  device.billing.subscription = buildSubscription();
  await advanceSeconds(10);

  expect(getToastMessage()).toBe('Your Strategist plan is active.');
});

test('a sheet that another device cancels is not announced', async () => {
  device.billing.pendingOrders = [buildPendingOrder(TITLE_PRODUCT_ID, { status: 'open' })];
  await device.services.settlement.refreshOrders();

  device.billing.pendingOrders = [];
  await advanceSeconds(3);

  expect([device.services.settlement.orderStore.getState().orders, getToastMessage()]).toEqual([[], undefined]);
});

test('nothing is polled while no order is pending', async () => {
  await advanceSeconds(120);

  expect(device.server.getRequests(listPendingOrdersEndpoint)).toEqual([]);
});
