import { z } from 'zod';

import { productIdSchema } from './products';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema, idSchema, timestampSchema } from '../common/primitives';

/** An App Store transaction with its three certificates has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

/** A store's proof of a purchase. */
export const receiptSchema = z.strictObject({
  store: idSchema,
  /** The product that the member asked for. The server grants only what the store confirms. */
  productId: productIdSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  payload: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseStatusSchema = z.enum(['pending', 'paid', 'failed', 'refunded']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** Only a subscription becomes `expired`, or `replaced` by a later one. */
export const transactionStatusSchema = z.enum([...purchaseStatusSchema.options, 'expired', 'replaced']);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

/** `scheduled` is a change of plan that applies at the end of the current period. */
const receiptStatusSchema = z.enum([...transactionStatusSchema.options, 'scheduled']);
export type ReceiptStatus = z.infer<typeof receiptStatusSchema>;

/** A one-off purchase of a title. */
const purchaseSchema = z.object({
  id: idSchema,
  userId: z.string(),
  titleId: idSchema,
  /** Null until the store has charged. */
  amount: z.number().nullable(),
  currency: z.string().nullable(),
  status: purchaseStatusSchema,
  providerRef: z.string(),
  purchasedAt: timestampSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

const subscriptionSchema = z.object({
  store: idSchema,
  productId: productIdSchema,
  expiresAt: timestampSchema,
  /** What the store charges for at `expiresAt`; null after a cancellation. */
  nextProductId: productIdSchema.nullable(),
  /** True while the store retries a failed renewal and access continues. */
  isInGracePeriod: z.boolean(),
  /** The store's own page for cancelling and for payment methods. */
  managementUrl: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const createCheckoutEndpoint = {
  method: 'post',
  path: '/v1/billing/checkouts',
  access: 'member',
  summary: 'Check that the member may buy a product, and get the token that names the account to the store',
  request: z.object({ body: receiptSchema.pick({ store: true, productId: true }) }),
  response: z.object({ accountToken: z.uuid() }),
} satisfies Endpoint;

export const submitReceiptEndpoint = {
  method: 'post',
  path: '/v1/billing/receipts',
  access: 'member',
  summary: 'Record a store receipt and get its status; the app repeats the request while that is pending',
  request: z.object({ body: receiptSchema }),
  response: z.object({ status: receiptStatusSchema }),
} satisfies Endpoint;

export const listPurchasesEndpoint = {
  method: 'get',
  path: '/v1/billing/purchases',
  access: 'member',
  summary: 'List one-off purchases, newest first',
  request: emptyObjectSchema,
  response: z.object({ purchases: z.array(purchaseSchema) }),
} satisfies Endpoint;

export const getSubscriptionEndpoint = {
  method: 'get',
  path: '/v1/billing/subscription',
  access: 'member',
  summary: 'Get the active store subscription',
  request: emptyObjectSchema,
  response: z.object({ subscription: subscriptionSchema.nullable() }),
} satisfies Endpoint;

export const receiveStoreWebhookEndpoint = {
  method: 'post',
  path: '/v1/billing/webhooks/{store}',
  access: 'public',
  summary: 'Receive a notification that a store has signed',
  request: z.object({ params: z.object({ store: idSchema }), body: z.unknown() }),
  response: emptyObjectSchema,
} satisfies Endpoint;
