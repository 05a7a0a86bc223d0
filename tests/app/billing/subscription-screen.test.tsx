import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '@/domain/api/api-error';
import { getSubscriptionEndpoint, listPurchasesEndpoint } from '@/domain/billing/billing';

import { buildPendingOrder, buildPurchase, buildReceipt, buildSubscription } from '../../support/fake-billing-service';
import { pressControl, renderApp } from '../../support/render-app';
import { TITLE_PRODUCT_ID } from '../../support/store-event-builders';
import { TestDevice } from '../../support/test-device';

const SUBSCRIPTION_PATH = 'profile/subscription';
const PURCHASED_PATH = 'library?section=purchased';

let device: TestDevice;

beforeEach(() => {
  const subscription = buildSubscription();
  device = new TestDevice();
  device.billing.subscription = subscription;
  device.server.account = {
    plan: 'strategist',
    planPeriod: 'monthly',
    planRenewsAt: subscription.expiresAt,
    willRenew: true,
  };
});

test.each([
  ['Billed each month. Renews on Mar 31, 2027.', {}, {}],
  ['Changes to monthly Explorer on Mar 31, 2027.', {}, { nextProductId: 'plan.explorer.monthly' }],
  ['Ends on Mar 31, 2027 unless the payment goes through.', {}, { isInGracePeriod: true }],
  ['Provided by Cairnway until Mar 31, 2027.', { planPeriod: null }, {}],
])('shows "%s"', async (text, accountChanges, subscriptionChanges) => {
  Object.assign(device.server.account, accountChanges);
  device.billing.subscription = buildSubscription(subscriptionChanges);

  await renderApp(SUBSCRIPTION_PATH, device);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('opens the store’s management page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp(SUBSCRIPTION_PATH, device);

  await pressControl(/Manage in the store/, 'link');

  expect(openUrl).toHaveBeenCalledWith('https://store.test/subscriptions');
});

test('shows a cancellation on return from the store', async () => {
  await renderApp(SUBSCRIPTION_PATH, device);

  await act(() => device.updateStatus({ isForeground: false }));
  device.billing.subscription = buildSubscription({ nextProductId: null });
  await act(() => device.updateStatus({ isForeground: true }));

  expect(await screen.findByText('Cancelled. Yours until Mar 31, 2027.')).toBeOnTheScreen();
});

test.each([
  ['paid', 'Restored 1 purchase.'],
  ['pending', 'A purchase is still processing. We’ll notify you.'],
  ['refunded', 'This store account has no purchases to restore.'],
] as const)('Restore of a %s purchase says "%s"', async (receiptStatus, text) => {
  device.billing.restorableReceipts = [buildReceipt(TITLE_PRODUCT_ID)];
  device.billing.receiptStatus = receiptStatus;
  await renderApp(SUBSCRIPTION_PATH, device);

  await pressControl(/Restore purchases/);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  [SUBSCRIPTION_PATH, 'Change plan'],
  [PURCHASED_PATH, 'No purchases yet'],
])('%s recovers when the connection returns', async (path, text) => {
  await device.updateStatus({ isOnline: false });
  await renderApp(path, device);
  await screen.findByRole('heading', { name: 'You’re offline' });

  await act(() => device.updateStatus({ isOnline: true }));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['pending', 'Processing'],
  ['paid', 'Paid'],
  ['failed', 'Payment failed'],
  ['refunded', 'Refunded'],
] as const)('Purchased shows a %s purchase as "%s"', async (status, label) => {
  device.billing.purchases = [buildPurchase({ status })];

  await renderApp(PURCHASED_PATH, device);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('Purchased shows an expired pending purchase as not confirmed', async () => {
  device.billing.purchases = [buildPurchase({ status: 'pending', isUnconfirmed: true })];

  await renderApp(PURCHASED_PATH, device);

  expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
});

test('Purchased shows both payments for one title, and marks the second', async () => {
  device.billing.purchases = [buildPurchase({ id: 'purchase-2' }), buildPurchase()];

  await renderApp(PURCHASED_PATH, device);

  expect(await screen.findAllByText('Paid')).toHaveLength(2);
  expect(screen.getAllByText(/^You already owned this/)).toHaveLength(1);
});

test('Purchased updates when the order of another device settles', async () => {
  device.billing.purchases = [buildPurchase({ status: 'pending' })];
  device.billing.pendingOrders = [buildPendingOrder(TITLE_PRODUCT_ID)];
  await renderApp(PURCHASED_PATH, device);
  await screen.findByText('Processing');

  device.billing.purchases = [buildPurchase()];
  device.billing.pendingOrders = [];

  expect(await screen.findByText('Paid', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test.each([
  [SUBSCRIPTION_PATH, getSubscriptionEndpoint],
  [PURCHASED_PATH, listPurchasesEndpoint],
])('%s shows a 503 as a failure', async (path, endpoint) => {
  device.server.setHandler(endpoint, () => Promise.reject(new ApiError(503, 'unavailable', 'overloaded')));

  await renderApp(path, device);

  expect(await screen.findByRole('heading', { name: 'That didn’t load' })).toBeOnTheScreen();
});

test('shows a plan that another device has ordered', async () => {
  device.billing.pendingOrders = [buildPendingOrder('plan.visionary.annual')];

  await renderApp(SUBSCRIPTION_PATH, device);

  expect(await screen.findByText(/when Visionary is ready/)).toBeOnTheScreen();
});

test('shows both of two subscriptions', async () => {
  const productId = 'plan.explorer.annual';
  device.billing.otherSubscriptions = [buildSubscription({ productId, nextProductId: productId })];

  await renderApp(SUBSCRIPTION_PATH, device);

  expect(await screen.findByText('You’re paying for 2 subscriptions')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Strategist' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Explorer' })).toBeOnTheScreen();
});

describe.each([
  ['a cancellation', null],
  ['a scheduled downgrade', 'plan.explorer.monthly'],
])('undoing %s', (_description, nextProductId) => {
  beforeEach(async () => {
    device.billing.subscription = buildSubscription({ nextProductId });
    await renderApp(SUBSCRIPTION_PATH, device);
    await pressControl('Keep Strategist');
  });

  test('says that nothing is charged until the renewal', async () => {
    expect(await screen.findByText(/^No charge until Mar 31, 2027\./)).toBeOnTheScreen();
  });

  test('orders the current plan', async () => {
    await pressControl('Keep Strategist for $11.99 a month');

    expect(device.billing.orders).toMatchObject([{ productId: 'plan.strategist.monthly' }]);
  });
});
