import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import {
  InvalidReceiptError,
  parseStoreData,
  type ReceiptVerifier,
  type Verification,
} from '@/functions/src/billing/receipt-verifier';
import { type StoreEvent, storeEventSchema } from '@/functions/src/billing/store-event';

import { FAKE_STORE_NAME } from './fake-store-endpoints';

const webhookBodySchema = z.object({ payload: z.string() });

export function signFakeEvent(event: StoreEvent, signingKey: string): Promise<string> {
  return new SignJWT(event).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(signingKey));
}

/** Accepts what `signFakeEvent` signed with the same `signingKey`. */
export function createFakeStoreVerifier(signingKey: string, storeUrl: string): ReceiptVerifier {
  async function verifyPayload(payload: string): Promise<Verification> {
    const token = await jwtVerify(payload, Buffer.from(signingKey)).catch((error: unknown) => {
      throw new InvalidReceiptError(`payload was not signed by the fake store: ${error}`);
    });
    return { event: parseStoreData(storeEventSchema, token.payload) };
  }

  return {
    store: FAKE_STORE_NAME,
    verifyReceipt: ({ payload }) => verifyPayload(payload),
    verifyWebhook: (body) => verifyPayload(parseStoreData(webhookBodySchema, body).payload),
    getManagementUrl: () => storeUrl,
  };
}
