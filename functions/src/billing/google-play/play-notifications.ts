import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { InvalidReceiptError, parseStoreData } from '../receipt-verifier';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const SUBSCRIPTION_PRODUCT_TYPE = 1;

export interface PlayPushOptions {
  packageName: string;
  /** The audience and the service account of the Pub/Sub push subscription. */
  pushAudience: string;
  pushServiceAccount: string;
  getPushSigningKey: JWTVerifyGetKey;
}

export interface PurchaseReference {
  purchaseToken: string;
  isSubscription: boolean;
  /** The order that was refunded or charged back. */
  voidedOrderId?: string;
}

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const changeSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  subscriptionNotification: changeSchema.optional(),
  oneTimeProductNotification: changeSchema.optional(),
  voidedPurchaseNotification: changeSchema.extend({ orderId: z.string(), productType: z.int() }).optional(),
});

export async function authenticatePush(options: PlayPushOptions, headers: Headers): Promise<void> {
  const token = headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const requirements = { algorithms: ['RS256'], issuer: GOOGLE_ISSUERS, audience: options.pushAudience };
  const { payload } = await jwtVerify(token, options.getPushSigningKey, requirements).catch((error: unknown) => {
    throw new InvalidReceiptError(`push token was rejected: ${error}`);
  });
  // Any Google account can obtain a token for any audience.
  if (payload.email !== options.pushServiceAccount || payload.email_verified !== true) {
    throw new InvalidReceiptError(`push token has the unexpected email "${payload.email}"`);
  }
}

function parseMessageData(data: string): unknown {
  try {
    return JSON.parse(Buffer.from(data, 'base64').toString());
  } catch {
    throw new InvalidReceiptError('message.data is not valid JSON');
  }
}

/** Returns the purchase that a real-time developer notification names, if any. */
export function readNotification(options: PlayPushOptions, body: unknown): PurchaseReference | null {
  const notification = parseStoreData(
    notificationSchema.extend({ packageName: z.literal(options.packageName) }),
    parseMessageData(parseStoreData(pushBodySchema, body).message.data),
  );

  if (notification.subscriptionNotification) return { ...notification.subscriptionNotification, isSubscription: true };
  if (notification.oneTimeProductNotification) {
    return { ...notification.oneTimeProductNotification, isSubscription: false };
  }
  if (!notification.voidedPurchaseNotification) return null;

  const { purchaseToken, orderId, productType } = notification.voidedPurchaseNotification;
  return { purchaseToken, isSubscription: productType === SUBSCRIPTION_PRODUCT_TYPE, voidedOrderId: orderId };
}
