import type { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import type { Receipt } from '@/domain/billing/billing';
import { formatValidationError } from '@/domain/common/validation';

import type { StoreEvent } from './store-event';

export interface Verification {
  event: StoreEvent;
  /** Tells the store that the member has the product. It runs after the grant is stored. */
  acknowledgePurchase?(): Promise<void>;
}

/** Turns one store's receipts and notifications into events. Both methods throw `InvalidReceiptError`. */
export interface ReceiptVerifier {
  /** The `store` of a receipt, and the last segment of the webhook's path. */
  readonly store: string;
  verifyReceipt(receipt: Receipt): Promise<Verification>;
  /** Returns null for an authentic notification that is not about a transaction, or that can never be verified. */
  verifyWebhook(body: unknown, headers: Headers): Promise<Verification | null>;
  getManagementUrl(productId: string): string;
}

/** A receipt or notification that is forged, malformed, or meant for another app or environment. */
export class InvalidReceiptError extends ApiError {
  constructor(message: string) {
    super(400, 'invalid_receipt', message);
  }
}

export function parseStoreData<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw new InvalidReceiptError(`store data is invalid: ${formatValidationError(result.error)}`);
  return result.data;
}
