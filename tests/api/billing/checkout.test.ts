import { createFakeStoreVerifier } from '@/dev/fake-store/fake-store-verifier';
import { submitReceiptEndpoint } from '@/domain/billing/billing';
import { buildTitle } from '@/tests/support/catalog-builders';
import { buildPlanEvent, buildTitleEvent, TITLE_PRODUCT_ID } from '@/tests/support/store-event-builders';

import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

let store: TestStore;
let buyer: TestBuyer;

beforeEach(async () => {
  store = await createTestStore([
    { ...createFakeStoreVerifier('other-key', 'https://other.test'), store: 'other-store' },
  ]);
  buyer = await store.createBuyer();
});

test('refuses an unverified email', async () => {
  const member = await store.createMember({ emailVerified: false });

  await expect(store.createCheckout(member)).rejects.toMatchObject({ status: 403, code: 'email_unverified' });
});

test('accepts a token that was issued before the email was verified', async () => {
  const member = await store.createMember({ emailVerified: false });

  await store.dependencies.auth.updateUser(member.uid, { emailVerified: true });

  await expect(store.createCheckout(member)).resolves.toHaveProperty('accountToken');
});

test('gives a member the same account token each time', async () => {
  expect(await store.createCheckout(buyer)).toMatchObject({ accountToken: buyer.accountToken });
});

test('refuses a store whose receipts the server cannot verify', async () => {
  await expect(store.createCheckout(buyer, TITLE_PRODUCT_ID, 'app-store')).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test.each(['title.missing', 'title.test_course', 'title.', 'plan.emperor.annual'])(
  'refuses productId "%s"',
  async (productId) => {
    await expect(store.createCheckout(buyer, productId)).rejects.toMatchObject({ code: 'not_on_sale' });
  },
);

test.each([{ isListed: false }, { price: 0 }])('refuses a title with %j', async (overrides) => {
  await store.catalog.saveItems([buildTitle(overrides)]);

  await expect(store.createCheckout(buyer)).rejects.toMatchObject({ code: 'not_on_sale' });
});

test.each([buildTitleEvent, buildPlanEvent])('refuses to sell the product of %p twice', async (buildEvent) => {
  const event = buildEvent(store.clock.nowMs, { accountToken: buyer.accountToken });
  await store.sendWebhook(event);

  await expect(store.createCheckout(buyer, event.productId)).rejects.toMatchObject({ code: 'already_owned' });
});

test('refuses a second subscription through another store', async () => {
  await store.sendWebhook(buildPlanEvent(store.clock.nowMs, { accountToken: buyer.accountToken }));

  await expect(store.createCheckout(buyer, 'plan.visionary.annual', 'other-store')).rejects.toMatchObject({
    code: 'subscribed_in_other_store',
  });
});

test('refuses a receipt whose body also carries a plan', async () => {
  const body = { store: 'fake-store', productId: TITLE_PRODUCT_ID, payload: 'payload', plan: 'visionary' };

  await expect(store.sendRequest(submitReceiptEndpoint, { body }, buyer)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
