import { generateKeyPair } from 'jose';

import { signFakeEvent } from '@/dev/fake-store/fake-store-verifier';
import type { PlayOptions } from '@/functions/src/billing/google-play/play-verifier';
import { createPlayPush, MockPlayApi, ORDER_ID, PURCHASE_TOKEN } from '@/tests/support/mock-play-api';
import { buildTitleEvent, TITLE_PRODUCT_ID } from '@/tests/support/store-event-builders';

jest.mock('@/functions/src/log-error');

const PRODUCT_NOTIFICATION = { oneTimeProductNotification: { purchaseToken: PURCHASE_TOKEN } };
const SUBSCRIPTION_NOTIFICATION = { subscriptionNotification: { purchaseToken: PURCHASE_TOKEN } };
const EXPIRES_AT = Date.parse('2027-04-01T12:00:00Z');

let play: MockPlayApi;

beforeEach(() => {
  play = new MockPlayApi();
});

function verifyReceipt(payload: string, overrides?: Partial<PlayOptions>) {
  return play.createVerifier(overrides).verifyReceipt({ store: 'google-play', productId: 'title.requested', payload });
}

async function verifyPush(...pushArguments: Parameters<typeof createPlayPush>) {
  const { body, headers } = await createPlayPush(...pushArguments);
  return play.createVerifier().verifyWebhook(body, headers);
}

async function fetchEvent(notification: object) {
  return (await verifyPush(notification))?.event;
}

describe('a receipt', () => {
  test('takes the product, the price and the account from Google Play', async () => {
    play.product.obfuscatedExternalAccountId = 'account-token';

    expect((await verifyReceipt(PURCHASE_TOKEN)).event).toMatchObject({
      productId: TITLE_PRODUCT_ID,
      price: { amount: 7.49, currency: 'EUR' },
      accountToken: 'account-token',
      providerRef: ORDER_ID,
      status: 'paid',
    });
  });

  test.each([
    ['is unknown', 'unknown-token'],
    ['is a path to another resource', `../../../orders/${ORDER_ID}`],
    ['comes from the fake store', signFakeEvent(buildTitleEvent(0), 'signing-key')],
  ])('is rejected when its token %s', async (_description, payload) => {
    await expect(verifyReceipt(await payload)).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  test('can be retried when Google Play refuses the server’s credentials', async () => {
    await expect(verifyReceipt(PURCHASE_TOKEN, { getAccessToken: async () => 'expired' })).rejects.toMatchObject({
      status: 503,
    });
  });

  test('of a licence tester is refused by default', async () => {
    play.product.testPurchaseContext = { fopType: 'TEST' };

    await expect(verifyReceipt(PURCHASE_TOKEN)).rejects.toThrow('is a test purchase');
  });

  test('of a licence tester is accepted with acceptsTestPurchases', async () => {
    play.product.testPurchaseContext = { fopType: 'TEST' };

    expect((await verifyReceipt(PURCHASE_TOKEN, { acceptsTestPurchases: true })).event.status).toBe('paid');
  });
});

describe('a one-time purchase', () => {
  test.each([
    ['PENDING', undefined, 'pending'],
    ['CANCELLED', undefined, 'failed'],
    ['CANCELLED', '2027-03-01T11:00:00Z', 'refunded'],
  ])('in state %s with completion time %s is %s', async (purchaseState, purchaseCompletionTime, status) => {
    Object.assign(play.product, { purchaseStateContext: { purchaseState }, purchaseCompletionTime });

    expect(await fetchEvent(PRODUCT_NOTIFICATION)).toMatchObject({ status });
  });

  test('is refunded by a voided-purchase notification', async () => {
    const voidedPurchaseNotification = { purchaseToken: PURCHASE_TOKEN, orderId: ORDER_ID, productType: 2 };

    expect(await fetchEvent({ voidedPurchaseNotification })).toMatchObject({
      productId: TITLE_PRODUCT_ID,
      status: 'refunded',
    });
  });

  test('is refunded when its order is, although the purchase was not revoked', async () => {
    play.order.state = 'REFUNDED';

    expect(await fetchEvent(PRODUCT_NOTIFICATION)).toMatchObject({ status: 'refunded' });
  });
});

describe('a subscription', () => {
  test.each([
    ['PENDING', 'pending'],
    ['PENDING_PURCHASE_CANCELED', 'failed'],
    ['ACTIVE', 'paid'],
    ['IN_GRACE_PERIOD', 'paid'],
    ['CANCELED', 'paid'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('in state %s is %s', async (state, status) => {
    play.subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    expect(await fetchEvent(SUBSCRIPTION_NOTIFICATION)).toMatchObject({ status, expiresAt: EXPIRES_AT });
  });

  test('names the purchase that it replaces', async () => {
    play.subscription.linkedPurchaseToken = 'previous-token';

    expect(await fetchEvent(SUBSCRIPTION_NOTIFICATION)).toMatchObject({ replacedTransactionId: 'previous-token' });
  });

  test('keeps its plan during a deferred downgrade', async () => {
    play.subscription.lineItems = [
      { productId: 'plan.explorer.monthly', autoRenewingPlan: { autoRenewEnabled: true } },
      {
        productId: 'plan.strategist.monthly',
        expiryTime: '2027-04-01T12:00:00Z',
        autoRenewingPlan: {},
        deferredItemReplacement: { productId: 'plan.explorer.monthly' },
      },
    ];

    expect(await fetchEvent(SUBSCRIPTION_NOTIFICATION)).toMatchObject({
      productId: 'plan.strategist.monthly',
      renewal: { nextProductId: 'plan.explorer.monthly' },
    });
  });

  test('that was renewed in the Play Store takes the account of the expired one', async () => {
    play.subscription.outOfAppPurchaseContext = {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
    };

    expect(await fetchEvent(SUBSCRIPTION_NOTIFICATION)).toMatchObject({ accountToken: 'account-token' });
  });

  test('stays paid when the order of an earlier period is voided', async () => {
    const voidedPurchaseNotification = { purchaseToken: PURCHASE_TOKEN, orderId: 'GPA.earlier', productType: 1 };

    expect(await fetchEvent({ voidedPurchaseNotification })).toMatchObject({
      productId: 'plan.strategist.monthly',
      status: 'paid',
    });
  });

  test('of a licence tester gives no event', async () => {
    play.subscription.testPurchase = {};

    expect(await verifyPush(SUBSCRIPTION_NOTIFICATION)).toBeNull();
  });

  test('is acknowledged under its product ID', async () => {
    await (await verifyPush(SUBSCRIPTION_NOTIFICATION))?.acknowledgePurchase?.();

    expect(play.acknowledgedPaths).toEqual([
      `subscriptions/plan.strategist.monthly/tokens/${PURCHASE_TOKEN}:acknowledge`,
    ]);
  });
});

describe('a notification', () => {
  test('that only tests the connection gives no event', async () => {
    expect(await verifyPush({ testNotification: { version: '1.0' } })).toBeNull();
  });

  test('for an unknown purchase token gives no event', async () => {
    expect(await verifyPush({ subscriptionNotification: { purchaseToken: 'unknown-token' } })).toBeNull();
  });

  test('fails with 503 while Google Play refuses the server’s credentials', async () => {
    const { body, headers } = await createPlayPush(PRODUCT_NOTIFICATION);
    const verifier = play.createVerifier({ getAccessToken: async () => 'expired' });

    await expect(verifier.verifyWebhook(body, headers)).rejects.toMatchObject({ status: 503 });
  });

  test('for another package gives no event', async () => {
    expect(await verifyPush({ ...PRODUCT_NOTIFICATION, packageName: 'com.example.other' })).toBeNull();
  });

  test.each([
    { iss: 'https://issuer.test' },
    { aud: 'https://other.test' },
    { email: 'other@example.com' },
    { email_verified: false },
    { exp: 1 },
  ])('is rejected when its token has %j', async (claims) => {
    await expect(verifyPush(PRODUCT_NOTIFICATION, claims)).rejects.toThrow('push token');
  });

  test('is rejected when another key signed its token', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    await expect(verifyPush(PRODUCT_NOTIFICATION, {}, privateKey)).rejects.toThrow('signature verification failed');
  });

  test('is rejected without a token', async () => {
    const { body } = await createPlayPush(PRODUCT_NOTIFICATION);

    await expect(play.createVerifier().verifyWebhook(body, new Headers())).rejects.toThrow('push token');
  });
});
