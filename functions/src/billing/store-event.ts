import { z } from 'zod';

import { transactionStatusSchema } from '@/domain/billing/billing';
import { priceSchema } from '@/domain/billing/products';
import { timestampSchema } from '@/domain/common/primitives';

const renewalSchema = z.object({
  signedAt: timestampSchema,
  /** What the next period will be; null after a cancellation. */
  nextProductId: z.string().nullable(),
  /** Set while the store retries a failed renewal and access continues. */
  graceEndsAt: timestampSchema.nullable(),
});
export type Renewal = z.infer<typeof renewalSchema>;

/** A store's verified statement of the whole state of one transaction at `signedAt`. */
export const storeEventSchema = z.object({
  /** The same for every period of a subscription. */
  transactionId: z.string(),
  /** The subscription that this one supersedes, for a store that gives a changed plan a new ID. */
  replacedTransactionId: z.string().nullable(),
  /** The token that `createCheckoutEndpoint` issued; null for a purchase made outside the app. */
  accountToken: z.string().nullable(),
  /** The order number in the store's reports. */
  providerRef: z.string(),
  productId: z.string(),
  price: priceSchema.nullable(),
  status: transactionStatusSchema,
  signedAt: timestampSchema,
  purchasedAt: timestampSchema,
  /** The end of the paid period; null for a title. */
  expiresAt: timestampSchema.nullable(),
  /** Null for a title, and for an App Store receipt, which says nothing about renewal. */
  renewal: renewalSchema.nullable(),
});
export type StoreEvent = z.infer<typeof storeEventSchema>;
