import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeJwt } from 'jose';

import { FakeStore } from '@/dev/fake-store/fake-store';
import type { StoreAction } from '@/dev/fake-store/fake-transactions';
import { FakeClock } from '@/tests/support/fake-clock';

let directory: string;
let webhookEvents: object[];

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'cairnway-store-'));
  webhookEvents = [];
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Each call restarts the store from its file. */
function startStore() {
  return new FakeStore({
    filePath: path.join(directory, 'store.json'),
    signingKey: 'signing-key',
    clock: new FakeClock(),
    sendWebhook: (payload) => webhookEvents.push(decodeJwt(payload)),
  });
}

function orderProduct(productId: string, isPending = false) {
  const product = { store: 'fake-store', productId, price: { amount: 5.99, currency: 'USD' } };
  return startStore().createOrder('member-1', { product, accountToken: null, isPending });
}

test('a pending order sends no webhook', async () => {
  await orderProduct('title.test_title', true);

  expect(webhookEvents).toEqual([]);
});

test('a pending order can be settled after a restart', async () => {
  await orderProduct('title.test_title', true);

  await startStore().settleOrders('member-1');

  expect(webhookEvents).toMatchObject([{ productId: 'title.test_title', status: 'paid' }]);
});

test('an upgrade replaces the subscription', async () => {
  await orderProduct('plan.explorer.monthly');

  await orderProduct('plan.visionary.monthly');

  expect(startStore().transactions).toMatchObject([
    { productId: 'plan.visionary.monthly', status: 'paid' },
    { productId: 'plan.explorer.monthly', status: 'replaced' },
  ]);
});

test('a downgrade changes only the next period', async () => {
  await orderProduct('plan.visionary.monthly');

  await orderProduct('plan.explorer.monthly');

  expect(startStore().transactions).toMatchObject([
    { productId: 'plan.visionary.monthly', renewal: { nextProductId: 'plan.explorer.monthly' } },
  ]);
});

function applyAction(action: StoreAction) {
  const store = startStore();
  return store.applyAction(store.transactions[0]!, action);
}

test('a downgrade renews at the price of the lower plan', async () => {
  await orderProduct('plan.visionary.annual');
  await orderProduct('plan.explorer.annual');

  await applyAction('renew');

  expect(webhookEvents.at(-1)).toMatchObject({ productId: 'plan.explorer.annual', price: { amount: 47.99 } });
});

test.each([
  ['the resume action', () => applyAction('resume')],
  ['ordering the same plan', () => orderProduct('plan.visionary.monthly')],
])('%s undoes a cancellation', async (_description, resumePlan) => {
  await orderProduct('plan.visionary.monthly');
  await applyAction('cancel');

  await resumePlan();

  expect(startStore().transactions).toMatchObject([{ renewal: { nextProductId: 'plan.visionary.monthly' } }]);
});
