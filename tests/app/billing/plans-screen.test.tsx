import { act, screen } from '@testing-library/react-native';

import { createUnavailableBillingService } from '@/services/billing/unavailable-billing-service';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildReceipt, buildSubscription } from '../../support/fake-billing-service';
import { MEMBER_UID } from '../../support/fake-server';
import { pressControl, renderApp } from '../../support/render-app';
import { TITLE_PRODUCT_ID } from '../../support/store-event-builders';
import { TestDevice } from '../../support/test-device';

const LOCKED_AUDIO_PATH = 'plans?itemId=test-title&format=audio';
const SAMPLE_END_PATH = 'plans?itemId=test-title&format=ebook&reason=sampleEnd';
const BUY_ONCE_PATH = 'plans?itemId=test-title';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.items = [buildTitle(), buildCourse()];
});

function confirmPurchases(account: typeof device.server.account = { purchasedTitleIds: ['test-title'] }) {
  device.billing.receiptStatus = 'paid';
  device.server.account = account;
}

test.each([
  ['plans', 'Choose your plan', 'Get Strategist for $95.99 a year'],
  ['plans?itemId=test-title&format=ebook', 'Read Handing Over', 'Get Explorer for $47.99 a year'],
  [LOCKED_AUDIO_PATH, 'Listen to Handing Over', 'Get Strategist for $95.99 a year'],
  [
    'plans?itemId=test-course&format=worksheet',
    'Get the worksheets for Giving Feedback',
    'Get Visionary for $159.99 a year',
  ],
  ['plans?reason=companionLimit', 'Ask more questions', 'Get Visionary for $159.99 a year'],
  [BUY_ONCE_PATH, 'Unlock Handing Over', 'Buy for $6.99'],
  [`${SAMPLE_END_PATH}&nextSectionIndex=1`, 'Next: Chapter 2', 'Get Explorer for $47.99 a year'],
  [SAMPLE_END_PATH, 'Keep going with Handing Over', 'Get Explorer for $47.99 a year'],
  ['plans?itemId=missing&format=vinyl', 'Choose your plan', 'Get Strategist for $95.99 a year'],
])('%s has the headline "%s" and preselects "%s"', async (path, headline, actionLabel) => {
  await renderApp(path, device);

  expect(await screen.findByRole('heading', { name: headline })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: actionLabel })).toBeEnabled();
});

test('states the annual saving', async () => {
  await renderApp('plans', device);

  expect(await screen.findByRole('radio', { name: 'Annual · save 33%' })).toBeChecked();
});

test('orders the selected plan and period', async () => {
  await renderApp('plans', device);

  await pressControl('Monthly', 'radio');
  await pressControl(/^Visionary/, 'radio');
  await pressControl('Get Visionary for $19.99 a month');

  expect(device.billing.orders).toMatchObject([{ productId: 'plan.visionary.monthly' }]);
});

test('warns when the selected plan does not unlock the format', async () => {
  await renderApp(LOCKED_AUDIO_PATH, device);

  await pressControl(/^Explorer/, 'radio');

  expect(screen.getByText('Explorer doesn’t unlock what you opened.')).toBeOnTheScreen();
});

test('does not offer a free title for sale', async () => {
  device.server.items = [buildTitle({ price: 0 })];
  await renderApp(LOCKED_AUDIO_PATH, device);
  await screen.findByText('Explorer');

  expect(screen.queryByText('Buy this title once')).not.toBeOnTheScreen();
});

test('does not sell a title twice', async () => {
  device.server.account = { purchasedTitleIds: ['test-title'] };

  await renderApp(BUY_ONCE_PATH, device);

  expect(await screen.findByRole('button', { name: 'You own this title' })).toBeDisabled();
});

describe('for a Strategist subscriber', () => {
  beforeEach(async () => {
    device.server.account = { plan: 'strategist', planPeriod: 'monthly' };
    device.billing.subscription = buildSubscription();
    await renderApp('plans', device);
  });

  test('does not sell the current plan', async () => {
    await pressControl(/Your plan$/, 'radio');

    expect(screen.getByRole('button', { name: 'This is your plan' })).toBeDisabled();
  });

  test('says that an upgrade applies today', async () => {
    expect(await screen.findByText(/^Replaces your plan today\./)).toBeOnTheScreen();
  });

  test('says when a downgrade starts', async () => {
    await pressControl(/^Explorer/, 'radio');

    expect(screen.getByText(/^Starts on Mar 31, 2027\./)).toBeOnTheScreen();
  });
});

test('a confirmed purchase plays the locked audiobook from the requested position', async () => {
  await renderApp(`${LOCKED_AUDIO_PATH}&startSec=70`, device);
  await pressControl(/^Buy this title once/, 'radio');

  confirmPurchases();
  await pressControl('Buy for $6.99');

  await screen.findByRole('button', { name: 'Pause' });
  expect(device.services.playback.store.getState()).toMatchObject({ positionSec: 70 });
});

test('a confirmed plan that does not unlock the format returns to the previous screen', async () => {
  await renderApp(LOCKED_AUDIO_PATH, device);
  await pressControl(/^Explorer/, 'radio');

  confirmPurchases({ plan: 'explorer' });
  await pressControl(/^Get Explorer/);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('Restore opens what it unlocked', async () => {
  device.billing.restorableReceipts = [buildReceipt(TITLE_PRODUCT_ID)];
  await renderApp(LOCKED_AUDIO_PATH, device);

  confirmPurchases();
  await pressControl('Restore purchases');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test.each([
  ['ordered', 'Confirming your payment'],
  ['deferred', 'Processing, we’ll notify you'],
  ['failed', 'Payment failed. You haven’t been charged.'],
  ['cancelled', 'Purchase cancelled. You haven’t been charged.'],
] as const)('the store result "%s" shows "%s"', async (purchaseStatus, text) => {
  device.billing.purchaseStatus = purchaseStatus;
  await renderApp(BUY_ONCE_PATH, device);

  await pressControl('Buy for $6.99');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('for an unverified email', () => {
  beforeEach(async () => {
    device.server.account = { emailVerified: false };
    await renderApp(BUY_ONCE_PATH, device);
    await pressControl('Buy for $6.99');
  });

  test('keeps the store closed until the link has been opened', async () => {
    await pressControl('I’ve opened the link');

    expect(screen.getByText(/^Your email isn’t verified yet/)).toBeOnTheScreen();
    expect(device.billing.orders).toEqual([]);
  });

  test('resumes the purchase after the member returns verified', async () => {
    await act(() => device.updateStatus({ isForeground: false }));
    device.server.account = { emailVerified: true };
    await act(() => device.updateStatus({ isForeground: true }));

    await pressControl('Continue to payment');

    expect(device.billing.orders).toHaveLength(1);
  });
});

describe('a guest who starts a purchase', () => {
  beforeEach(async () => {
    device.auth.setUid(null);
    await renderApp('plans', device);
    await pressControl(/^Visionary/, 'radio');
    await pressControl(/^Get Visionary/);
  });

  test('is asked to create an account', async () => {
    expect(await screen.findByRole('heading', { name: 'Create an account' })).toBeOnTheScreen();
  });

  test('can sign in instead', async () => {
    await pressControl('Sign in');

    expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  test('continues with the chosen plan', async () => {
    await act(() => device.switchAccount(MEMBER_UID));
    await screen.findByText('Confirming your payment');

    expect(device.billing.orders).toMatchObject([{ productId: 'plan.visionary.annual' }]);
  });
});

test('a guest signs in and the purchase continues', async () => {
  device.auth.setUid(null);
  await renderApp(BUY_ONCE_PATH, device);
  await pressControl('Buy for $6.99');

  await act(() => device.switchAccount(MEMBER_UID));

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test.each([
  ['plans', 'explorer', 0],
  ['plans', 'none', 1],
  [BUY_ONCE_PATH, 'strategist', 0],
  [BUY_ONCE_PATH, 'explorer', 1],
] as const)(
  'a guest’s choice on %s, after signing in with plan "%s", makes %i orders',
  async (path, plan, orderCount) => {
    device.auth.setUid(null);
    device.server.account = { plan };
    await renderApp(path, device);
    await pressControl(/^(Get Strategist|Buy for)/);

    await act(() => device.switchAccount(MEMBER_UID));
    await screen.findByText(/^(Confirming your payment|This account already has a plan)/);

    expect(device.billing.orders).toHaveLength(orderCount);
  },
);

test('without a store it describes the plans and sells nothing', async () => {
  device.adapterOverrides = { createBillingService: createUnavailableBillingService };

  await renderApp(LOCKED_AUDIO_PATH, device);

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Strategist, Ebooks, audiobooks, courses, 20 questions a day')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});
