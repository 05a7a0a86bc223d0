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

/**
 * `scheduled` is a change of plan that applies at the end of the current period. `unconfirmed` is an order that expired
 * while it was pending.
 */
const receiptStatusSchema = z.enum([...transactionStatusSchema.options, 'scheduled', 'unconfirmed']);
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
  /** True for a `pending` purchase that expired. The store can still settle it. */
  isUnconfirmed: z.boolean(),
  /** Empty until the store has given the order a number. */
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

/** An order that blocks a second one of the same title, or of any plan, until it is settled or `expiresAt` passes. */
export const pendingOrderSchema = z.object({
  id: idSchema,
  productId: productIdSchema,
  /** `open` while its payment sheet is on a device's screen, and `pending` once the store has the order. */
  status: z.enum(['open', 'pending']),
  orderedAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type PendingOrder = z.infer<typeof pendingOrderSchema>;

/** The device chooses `checkoutId`, so it can also close a checkout whose response it never received. Without one, the checkout only expires. */
const checkoutRequestSchema = receiptSchema
  .pick({ store: true, productId: true })
  .extend({ checkoutId: idSchema.optional() });
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

/** `ordered` includes an order that awaits approval. `ended` is a cancelled or failed sheet, or a final receipt. */
export const checkoutResultSchema = z.enum(['ordered', 'ended']);
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;

export const createCheckoutEndpoint = {
  method: 'post',
  path: '/v1/billing/checkouts',
  access: 'member',
  summary: 'Reserve a product that the member may buy, and get the token that names the account to the store',
  request: z.object({ body: checkoutRequestSchema }),
  response: z.object({ accountToken: z.uuid() }),
} satisfies Endpoint;

export const closeCheckoutEndpoint = {
  method: 'put',
  path: '/v1/billing/checkouts/{checkoutId}/result',
  access: 'member',
  summary: 'Report how the payment sheet closed',
  request: z.object({
    params: z.object({ checkoutId: idSchema }),
    body: z.strictObject({ result: checkoutResultSchema }),
  }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const listPendingOrdersEndpoint = {
  method: 'get',
  path: '/v1/billing/pending-orders',
  access: 'member',
  summary: 'List the orders of every device that are neither settled nor expired',
  request: emptyObjectSchema,
  response: z.object({ orders: z.array(pendingOrderSchema) }),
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
  summary: 'Get the active store subscription with the highest plan, and any others that a store also bills',
  request: emptyObjectSchema,
  response: z.object({ subscription: subscriptionSchema.nullable(), otherSubscriptions: z.array(subscriptionSchema) }),
} satisfies Endpoint;

export const receiveStoreWebhookEndpoint = {
  method: 'post',
  path: '/v1/billing/webhooks/{store}',
  access: 'public',
  summary: 'Receive a notification that a store has signed',
  request: z.object({ params: z.object({ store: idSchema }), body: z.unknown() }),
  response: emptyObjectSchema,
} satisfies Endpoint;
