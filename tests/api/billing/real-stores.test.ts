import { signFakeEvent } from '@/dev/fake-store/fake-store-verifier';
import { submitReceiptEndpoint } from '@/domain/billing/billing';
import { type AppStoreSigner, createAppStoreSigner } from '@/tests/support/app-store-signer';
import { createPlayPush, MockPlayApi, PURCHASE_TOKEN } from '@/tests/support/mock-play-api';
import { buildTitleEvent, TITLE_PRODUCT_ID } from '@/tests/support/store-event-builders';

import { createTestServer } from '../support/test-server';
import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

let signer: AppStoreSigner;
let play: MockPlayApi;
let store: TestStore;
let buyer: TestBuyer;

beforeEach(async () => {
  signer = await createAppStoreSigner();
  play = new MockPlayApi();
  store = await createTestStore([signer.createVerifier(), play.createVerifier()]);
  buyer = await store.createBuyer();
  play.product.obfuscatedExternalAccountId = buyer.accountToken;
});

async function postWebhook(storeName: string, body: object, headers?: Headers) {
  const init = { method: 'POST', body: JSON.stringify(body), headers };
  return (await store.fetch(`http://api.test/v1/billing/webhooks/${storeName}`, init)).status;
}

async function sendAppStoreWebhook(overrides: object = {}, { signNotification, signTransaction } = signer) {
  const signedTransactionInfo = await signTransaction({ appAccountToken: buyer.accountToken, ...overrides });
  return postWebhook('app-store', await signNotification({ signedTransactionInfo, ...overrides }));
}

async function sendPlayWebhook(overrides: object = {}, claims: object = {}) {
  const notification = { oneTimeProductNotification: { purchaseToken: PURCHASE_TOKEN }, ...overrides };
  const { body, headers } = await createPlayPush(notification, claims);
  return postWebhook('google-play', body, headers);
}

function sendPlayTestPurchase() {
  play.product.testPurchaseContext = { fopType: 'TEST' };
  return sendPlayWebhook();
}

test('an App Store receipt and its notification make one paid purchase', async () => {
  const body = { store: 'app-store', productId: TITLE_PRODUCT_ID, payload: await signer.signTransaction() };
  await store.sendRequest(submitReceiptEndpoint, { body }, buyer);

  await sendAppStoreWebhook();

  expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'paid', amount: 6.99, currency: 'USD' }]);
});

test('a Google Play notification makes a paid purchase', async () => {
  await sendPlayWebhook();

  expect(await store.listPurchases(buyer)).toMatchObject([{ status: 'paid', amount: 7.49, currency: 'EUR' }]);
});

test('a paid Google Play purchase is acknowledged', async () => {
  await sendPlayWebhook();

  expect(play.acknowledgedPaths).toEqual([`products/title.test_title/tokens/${PURCHASE_TOKEN}:acknowledge`]);
});

test.each([
  ['is acknowledged already', { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' }],
  ['is pending', { purchaseStateContext: { purchaseState: 'PENDING' } }],
  ['belongs to no account', { obfuscatedExternalAccountId: 'unknown' }],
])('a Google Play purchase is not acknowledged when it %s', async (_description, overrides) => {
  Object.assign(play.product, overrides);

  expect(await sendPlayWebhook()).toBe(200);
  expect(play.acknowledgedPaths).toEqual([]);
});

test.each([
  ['forged App Store', 400, async () => sendAppStoreWebhook({}, await createAppStoreSigner())],
  ['wrong-app App Store', 400, () => sendAppStoreWebhook({ bundleId: 'com.example.other' })],
  ['wrong-environment App Store', 400, () => sendAppStoreWebhook({ environment: 'Sandbox' })],
  ['forged Google Play', 400, () => sendPlayWebhook({}, { email: 'other@example.com' })],
  ['wrong-app Google Play', 200, () => sendPlayWebhook({ packageName: 'com.example.other' })],
  ['wrong-environment Google Play', 200, sendPlayTestPurchase],
])('a %s notification gets status %i and changes nothing', async (_description, expectedStatus, sendWebhook) => {
  expect(await sendWebhook()).toBe(expectedStatus);
  expect(await store.listPurchases(buyer)).toEqual([]);
  expect(await store.getMediaStatus(buyer, 'ebook')).toBe(403);
});

test.each([
  ['fake-store', 'store_unavailable'],
  ['app-store', 'invalid_receipt'],
  ['google-play', 'invalid_receipt'],
])('a server with only the real verifiers rejects a fake store receipt sent as "%s"', async (storeName, code) => {
  const server = createTestServer({ receiptVerifiers: [signer.createVerifier(), play.createVerifier()] });
  const payload = await signFakeEvent(buildTitleEvent(server.clock.nowMs), 'signing-key');
  const body = { store: storeName, productId: TITLE_PRODUCT_ID, payload };

  await expect(server.sendRequest(submitReceiptEndpoint, { body }, buyer)).rejects.toMatchObject({ code });
});
