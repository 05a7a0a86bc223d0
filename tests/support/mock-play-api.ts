import { Hono } from 'hono';
import { generateKeyPair, SignJWT } from 'jose';

import { createPlayVerifier, type PlayOptions } from '@/functions/src/billing/google-play/play-verifier';

import { FakeClock } from './fake-clock';
import { TITLE_PRODUCT_ID } from './store-event-builders';

const PACKAGE_NAME = 'app.cairnway.mobile';
const ACCESS_TOKEN = 'test-access-token';
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://api.test/v1/billing/webhooks/google-play',
  email: 'play-push@cairnway.test',
  email_verified: true,
};

export const PURCHASE_TOKEN = 'token.AO-J1Ox_1';
export const ORDER_ID = 'GPA.3300-0000-0000-00001';

const pushKeyPair = generateKeyPair('RS256');

/** An in-process Google Play Developer API that holds one purchase, and the Pub/Sub push that announces it. */
export class MockPlayApi {
  product: Record<string, unknown> = {
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    productLineItem: [{ productId: TITLE_PRODUCT_ID }],
    orderId: ORDER_ID,
    purchaseCompletionTime: '2027-03-01T11:59:58.123456789Z',
  };
  subscription: Record<string, unknown> = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: '2027-03-01T11:59:58Z',
    lineItems: [
      {
        productId: 'plan.strategist.monthly',
        expiryTime: '2027-04-01T12:00:00Z',
        latestSuccessfulOrderId: ORDER_ID,
        autoRenewingPlan: { autoRenewEnabled: true },
      },
    ],
  };
  order = { state: 'PROCESSED', total: { currencyCode: 'EUR', units: '7', nanos: 490_000_000 } };
  readonly acknowledgedPaths: string[] = [];

  private readonly app = new Hono()
    .basePath(`/androidpublisher/v3/applications/${PACKAGE_NAME}`)
    .use(async (context, next) =>
      context.req.header('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : context.body(null, 401),
    )
    .get(`/purchases/productsv2/tokens/${PURCHASE_TOKEN}`, () => Response.json(this.product))
    .get(`/purchases/subscriptionsv2/tokens/${PURCHASE_TOKEN}`, () => Response.json(this.subscription))
    .get(`/orders/${ORDER_ID}`, () => Response.json(this.order))
    .post('/purchases/*', (context) => {
      this.acknowledgedPaths.push(context.req.path.replace(/^.*\/purchases\//, ''));
      return context.body(null, 204);
    });

  createVerifier(overrides: Partial<PlayOptions> = {}) {
    return createPlayVerifier({
      packageName: PACKAGE_NAME,
      pushAudience: PUSH_CLAIMS.aud,
      pushServiceAccount: PUSH_CLAIMS.email,
      acceptsTestPurchases: false,
      apiUrl: 'https://play.test',
      fetch: async (url, init) => this.app.request(url, init),
      getAccessToken: async () => ACCESS_TOKEN,
      getPushSigningKey: async () => (await pushKeyPair).publicKey,
      clock: new FakeClock(),
      ...overrides,
    });
  }
}

/** Returns the body and headers of a Pub/Sub push request. */
export async function createPlayPush(notification: object, claims: object = {}, signingKey?: CryptoKey) {
  const token = await new SignJWT({ ...PUSH_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(signingKey ?? (await pushKeyPair).privateKey);
  const data = Buffer.from(JSON.stringify({ packageName: PACKAGE_NAME, ...notification })).toString('base64');
  return { body: { message: { data } }, headers: new Headers({ Authorization: `Bearer ${token}` }) };
}
