import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildReceipt, buildSubscription } from '../../support/fake-billing-service';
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
  device.server.account.willRenew = false;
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
  device.billing.purchases = [
    {
      id: 'purchase-1',
      userId: 'member-1',
      titleId: 'test-title',
      amount: 6.99,
      currency: 'USD',
      status,
      providerRef: 'order-1',
      purchasedAt: 0,
    },
  ];

  await renderApp(PURCHASED_PATH, device);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
