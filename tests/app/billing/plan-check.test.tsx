import { act, screen } from '@testing-library/react-native';

import { getAccountEndpoint } from '@/domain/account/account';
import { ApiError } from '@/domain/api/api-error';
import { getSubscriptionEndpoint } from '@/domain/billing/billing';
import { createMediaUrlEndpoint } from '@/domain/media/media';

import { buildPendingOrder, buildSubscription } from '../../support/fake-billing-service';
import { pressControl, renderApp } from '../../support/render-app';
import { TITLE_PRODUCT_ID } from '../../support/store-event-builders';
import { TestDevice } from '../../support/test-device';

const TITLE_PATH = 'titles/test-title';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

describe('a tap on a format that the stored account locks', () => {
  beforeEach(() => renderApp(TITLE_PATH, device));

  test('plays a title that another device has bought', async () => {
    device.server.account = { purchasedTitleIds: ['test-title'] };

    await pressControl(/^Listen/);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('shows no price during the first second of the check', async () => {
    device.server.setHandler(getAccountEndpoint, () => new Promise(() => {}));

    await pressControl(/^Listen/);
    await act(() => jest.advanceTimersByTimeAsync(900));

    expect(screen.queryByText(/\$95\.99/)).not.toBeOnTheScreen();
  });

  test('shows the plans, and sells none yet, when the check takes longer', async () => {
    device.server.setHandler(getAccountEndpoint, () => new Promise(() => {}));

    await pressControl(/^Listen/);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('heading', { name: 'Listen to Handing Over' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Checking your plan' })).toBeDisabled();
  });

  test('opens Plans offline', async () => {
    await act(() => device.updateStatus({ isOnline: false }));

    await pressControl(/^Listen/);

    expect(await screen.findByRole('heading', { name: 'Listen to Handing Over' })).toBeOnTheScreen();
  });
});

test('Plans stays open when the server refuses a format that the account includes', async () => {
  device.server.account = { plan: 'strategist' };
  device.server.setHandler(createMediaUrlEndpoint, () =>
    Promise.reject(new ApiError(403, 'entitlement_required', 'refused')),
  );
  await renderApp(TITLE_PATH, device);

  await pressControl(/^Listen/);

  expect(await screen.findByRole('heading', { name: 'Listen to Handing Over' })).toBeOnTheScreen();
});

describe('after a 503 from the subscription route', () => {
  beforeEach(async () => {
    device.server.account = { plan: 'strategist', planPeriod: 'monthly' };
    device.server.setHandler(getSubscriptionEndpoint, () => Promise.reject(new ApiError(503, 'unavailable', 'busy')));
    await renderApp('plans', device);
    await screen.findByText('We couldn’t check your plan');
  });

  test('Plans states no terms and sells no plan', () => {
    expect(screen.queryByText(/Renews each/)).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Get / })).not.toBeOnTheScreen();
  });

  test('Retry shows the terms of an upgrade', async () => {
    const response = { subscription: buildSubscription(), otherSubscriptions: [] };
    device.server.setHandler(getSubscriptionEndpoint, () => response);

    await pressControl('Retry');

    expect(await screen.findByText(/^Replaces your plan today\./)).toBeOnTheScreen();
  });
});

describe('while another device’s order of a plan is pending', () => {
  beforeEach(async () => {
    device.billing.pendingOrders = [buildPendingOrder('plan.explorer.monthly')];
    await renderApp('plans?itemId=test-title&format=audio', device);
  });

  test('Plans preselects it', async () => {
    expect(await screen.findByRole('radio', { name: /^Explorer, \$5\.99 a month.*Processing$/ })).toBeChecked();
  });

  test('no other plan is sold', async () => {
    await pressControl(/^Visionary/, 'radio');

    expect(screen.getByRole('button', { name: 'Waiting for your other order' })).toBeDisabled();
  });

  test('the title is still sold', async () => {
    await pressControl(/^Buy this title once/, 'radio');

    expect(screen.getByRole('button', { name: 'Buy for $6.99' })).toBeEnabled();
  });
});

test('a title that another device has ordered is not sold again', async () => {
  device.billing.pendingOrders = [buildPendingOrder(TITLE_PRODUCT_ID)];
  await renderApp(TITLE_PATH, device);

  await pressControl('Processing');

  expect(await screen.findByRole('button', { name: 'Processing, we’ll notify you' })).toBeDisabled();
});

test('Plans says when a payment sheet is open on another device', async () => {
  device.billing.pendingOrders = [buildPendingOrder('plan.explorer.monthly', { status: 'open' })];

  await renderApp('plans', device);

  expect(await screen.findByText('Checkout is open elsewhere')).toBeOnTheScreen();
});
