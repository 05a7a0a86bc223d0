import { z } from 'zod';

import type { TransactionStatus } from '@/domain/billing/billing';

import type { StoreEvent } from '../store-event';

const NANOS_PER_UNIT = 1e9;
const ACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const STATUS_BY_SUBSCRIPTION_STATE: Record<string, TransactionStatus> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'failed',
  SUBSCRIPTION_STATE_ACTIVE: 'paid',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'paid',
  // A cancelled subscription runs until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: 'paid',
};

/** What a subscription and a one-time purchase have in common. */
export interface PlayPurchase {
  fields: Omit<StoreEvent, 'transactionId' | 'providerRef' | 'price' | 'signedAt'>;
  orderId: string | undefined;
  isTest: boolean;
  isAcknowledged: boolean;
}

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: timeSchema.optional(),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

/** `SubscriptionPurchaseV2` of the Google Play Developer API. */
export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  startTime: timeSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema }).optional(),
  testPurchase: z.object({}).optional(),
});

/** `ProductPurchaseV2` of the Google Play Developer API. */
export const productPurchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PENDING', 'PURCHASED', 'CANCELLED']) }),
  acknowledgementState: z.string().optional(),
  productLineItem: z.tuple([z.object({ productId: z.string() })]),
  orderId: z.string().optional(),
  purchaseCompletionTime: timeSchema.optional(),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

const moneySchema = z.object({
  currencyCode: z.string(),
  units: z.coerce.number().default(0),
  nanos: z.number().default(0),
});

export const orderSchema = z.object({ state: z.string(), total: moneySchema }).transform(({ state, total }) => ({
  price: { amount: (total.units * NANOS_PER_UNIT + total.nanos) / NANOS_PER_UNIT, currency: total.currencyCode },
  isRefunded: state === 'REFUNDED' || state === 'PENDING_REFUND',
}));

export function convertSubscriptionPurchase(
  purchase: z.infer<typeof subscriptionPurchaseSchema>,
  fetchedAt: number,
): PlayPurchase {
  const { lineItems, subscriptionState } = purchase;
  // A deferred downgrade lists both plans. The one that has not started has no expiry time.
  const item = lineItems.reduce((left, right) => ((right.expiryTime ?? 0) > (left.expiryTime ?? 0) ? right : left));
  const expiresAt = item.expiryTime ?? null;
  const willRenew = lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled);
  // A resubscription in the Play Store names the account only through the expired subscription.
  const account =
    purchase.externalAccountIdentifiers ?? purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

  return {
    orderId: item.latestSuccessfulOrderId,
    isTest: purchase.testPurchase !== undefined,
    isAcknowledged: purchase.acknowledgementState === ACKNOWLEDGED_STATE,
    fields: {
      replacedTransactionId: purchase.linkedPurchaseToken ?? null,
      accountToken: account?.obfuscatedExternalAccountId ?? null,
      productId: item.productId,
      status: STATUS_BY_SUBSCRIPTION_STATE[subscriptionState] ?? 'expired',
      purchasedAt: purchase.startTime ?? 0,
      expiresAt,
      renewal: {
        signedAt: fetchedAt,
        nextProductId: willRenew ? (item.deferredItemReplacement ?? item).productId : null,
        graceEndsAt: subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' ? expiresAt : null,
      },
    },
  };
}

export function convertProductPurchase(
  purchase: z.infer<typeof productPurchaseSchema>,
  fetchedAt: number,
): PlayPurchase {
  const { purchaseCompletionTime, purchaseStateContext } = purchase;
  const statusByState = {
    PENDING: 'pending',
    PURCHASED: 'paid',
    CANCELLED: purchaseCompletionTime === undefined ? 'failed' : 'refunded',
  } as const;

  return {
    orderId: purchase.orderId,
    isTest: purchase.testPurchaseContext !== undefined,
    isAcknowledged: purchase.acknowledgementState === ACKNOWLEDGED_STATE,
    fields: {
      replacedTransactionId: null,
      accountToken: purchase.obfuscatedExternalAccountId ?? null,
      productId: purchase.productLineItem[0].productId,
      status: statusByState[purchaseStateContext.purchaseState],
      purchasedAt: purchaseCompletionTime ?? fetchedAt,
      expiresAt: null,
      renewal: null,
    },
  };
}
