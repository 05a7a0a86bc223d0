import { randomUUID } from 'node:crypto';

import { FAKE_STORE_NAME } from '@/dev/fake-store/fake-store-endpoints';
import { createFakeStoreVerifier, signFakeEvent } from '@/dev/fake-store/fake-store-verifier';
import type { TestLogin } from '@/dev/test-logins';
import { getAccountEndpoint } from '@/domain/account/account';
import type { ApiError } from '@/domain/api/api-error';
import {
  type CheckoutResult,
  closeCheckoutEndpoint,
  createCheckoutEndpoint,
  listPendingOrdersEndpoint,
  listPurchasesEndpoint,
  receiveStoreWebhookEndpoint,
  submitReceiptEndpoint,
} from '@/domain/billing/billing';
import { listSections } from '@/domain/catalog/sections';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import type { ReceiptVerifier } from '@/functions/src/billing/receipt-verifier';
import type { StoreEvent } from '@/functions/src/billing/store-event';
import { createContentRepositories } from '@/functions/src/catalog/content-repositories';
import { buildCourse, buildTitle } from '@/tests/support/catalog-builders';
import { TITLE_PRODUCT_ID } from '@/tests/support/store-event-builders';

import { createTestServer, type TestMember } from './test-server';

const SIGNING_KEY = 'test-signing-key';

const FILE_KEY_BY_FORMAT = {
  ebook: 'content/test-title/ebook/book.epub',
  audio: 'content/test-title/audio/chapter0.m4a',
  course: 'content/test-course/course/narration1.m4a',
  worksheet: 'content/test-course/worksheet/guide.pdf',
};

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;
export type TestBuyer = Awaited<ReturnType<TestStore['createBuyer']>>;

/** Creates a test server that has one title and one course and trusts the fake store, besides `otherVerifiers`. */
export async function createTestStore(otherVerifiers: ReceiptVerifier[] = []) {
  const fakeVerifier = createFakeStoreVerifier(SIGNING_KEY, 'https://store.test');
  const server = createTestServer({ receiptVerifiers: [fakeVerifier, ...otherVerifiers] });
  const items = [buildTitle(), buildCourse()];
  const { indexes } = createContentRepositories(server.dependencies);
  await Promise.all(
    items.map((item) => indexes.saveIndex(item, { chapters: listSections(item), sentences: [], guide: null })),
  );
  await server.catalog.saveItems(items);

  async function createCheckout(member: TestMember, productId = TITLE_PRODUCT_ID, store = FAKE_STORE_NAME) {
    const body = { checkoutId: randomUUID(), store, productId };
    return { checkoutId: body.checkoutId, ...(await server.sendRequest(createCheckoutEndpoint, { body }, member)) };
  }

  async function closeCheckout(member: TestMember, checkoutId: string, result: CheckoutResult) {
    await server.sendRequest(closeCheckoutEndpoint, { params: { checkoutId }, body: { result } }, member);
  }

  return {
    ...server,
    createCheckout,
    closeCheckout,

    async createBuyer(login?: Partial<TestLogin>) {
      const member = await server.createMember(login);
      const { accountToken, checkoutId } = await createCheckout(member);
      await closeCheckout(member, checkoutId, 'ended');
      return { ...member, accountToken };
    },

    async submitReceipt(member: TestMember, event: StoreEvent, productId = event.productId) {
      const body = { store: FAKE_STORE_NAME, productId, payload: await signFakeEvent(event, SIGNING_KEY) };
      return (await server.sendRequest(submitReceiptEndpoint, { body }, member)).status;
    },

    async sendWebhook(event: StoreEvent, signingKey = SIGNING_KEY) {
      const body = { payload: await signFakeEvent(event, signingKey) };
      await server.sendRequest(receiveStoreWebhookEndpoint, { params: { store: FAKE_STORE_NAME }, body });
    },

    getAccount: (member: TestMember) => server.sendRequest(getAccountEndpoint, {}, member),

    listPurchases: async (member: TestMember) =>
      (await server.sendRequest(listPurchasesEndpoint, {}, member)).purchases,

    listPendingOrders: async (member: TestMember) =>
      (await server.sendRequest(listPendingOrdersEndpoint, {}, member)).orders,

    getMediaStatus: (member: TestMember, format: keyof typeof FILE_KEY_BY_FORMAT) =>
      server.sendRequest(createMediaUrlEndpoint, { body: { fileKey: FILE_KEY_BY_FORMAT[format] } }, member).then(
        () => 200,
        (error: ApiError) => error.status,
      ),
  };
}
