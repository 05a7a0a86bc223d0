import { setTimeout } from 'node:timers/promises';

import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { html } from 'hono/html';

import { sendEndpointRequest } from '@/domain/api/endpoint-request';
import { receiveStoreWebhookEndpoint } from '@/domain/billing/billing';
import { formatPrice } from '@/domain/billing/products';
import { systemClock } from '@/domain/common/clock';

import { FakeStore } from './fake-store';
import { FAKE_STORE_NAME, fakeOrderSchema } from './fake-store-endpoints';
import { type FakeTransaction, listAvailableActions, storeActionSchema } from './fake-transactions';

/** The first delay lets the app see its purchase as pending. The others are retries, as a real store makes. */
const WEBHOOK_DELAYS_MS = [1500, 5000, 20_000];

interface FakeStoreSettings {
  filePath: string;
  signingKey: string;
  apiUrl: string;
}

async function deliverWebhook(apiUrl: string, payload: string): Promise<void> {
  const request = { params: { store: FAKE_STORE_NAME }, body: { payload } };
  for (const delayMs of WEBHOOK_DELAYS_MS) {
    await setTimeout(delayMs);
    try {
      await sendEndpointRequest(receiveStoreWebhookEndpoint, request, { fetch, baseUrl: apiUrl });
      return;
    } catch (error) {
      console.warn(`fake store webhook to apiUrl "${apiUrl}" failed: ${error}`);
    }
  }
}

function renderRow(transaction: FakeTransaction): ReturnType<typeof html> {
  const { customerId, price, productId, renewal, status, transactionId } = transaction;
  const details = [status, price && formatPrice(price), renewal && `next: ${renewal.nextProductId ?? 'none'}`];
  const buttons = listAvailableActions(transaction).map(
    (action) => html`<button formaction="/transactions/${transactionId}/${action}">${action}</button> `,
  );
  const summary = details.filter(Boolean).join(', ');
  return html`<p><b>${productId}</b>: ${summary}<br /><small>uid ${customerId}</small><br />${buttons}</p>`;
}

/** Serves the endpoints that dev/billing.fake.ts calls, and at `/` a page that settles, renews and refunds. */
export function createFakeStoreApp({ apiUrl, ...settings }: FakeStoreSettings): Hono {
  const store = new FakeStore({
    ...settings,
    clock: systemClock,
    sendWebhook: (payload) => void deliverWebhook(apiUrl, payload),
  });

  return new Hono()
    .use(cors())
    .post('/customers/:customerId/orders', async ({ req: request }) =>
      Response.json(await store.createOrder(request.param('customerId'), fakeOrderSchema.parse(await request.json()))),
    )
    .get('/customers/:customerId/receipts', async ({ req: request }) =>
      Response.json({ receipts: await store.listReceipts(request.param('customerId')) }),
    )
    .post('/customers/:customerId/settlements', async ({ req: request }) =>
      Response.json({ receipts: await store.settleOrders(request.param('customerId')) }),
    )
    .post('/transactions/:transactionId/:action', async (context) => {
      const transaction = store.findTransaction(context.req.param('transactionId'));
      if (!transaction) return context.notFound();
      await store.applyAction(transaction, storeActionSchema.parse(context.req.param('action')));
      return context.redirect('/', 303);
    })
    .get('/', (context) =>
      context.html(
        html`<!doctype html>
          <meta name="viewport" content="width=device-width" />
          <title>Fake store</title>
          <h1>Fake store</h1>
          <form method="post">${store.transactions.map(renderRow)}</form>`,
      ),
    );
}
