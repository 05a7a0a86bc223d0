import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/api/api-error';
import { type Receipt, receiptSchema, type ReceiptStatus, submitReceiptEndpoint } from '@/domain/billing/billing';

import type { ApiClient } from '../api/api-client';
import type { Logger } from '../logging/logger';

/** Refusals that repeating the request cannot change. After any other failure the receipt is kept. */
const FINAL_ERROR_CODES = ['invalid_receipt', 'receipt_claimed'];

export const receiptQueueStateSchema = z.object({ receipts: z.array(receiptSchema) });
export type ReceiptQueueState = z.infer<typeof receiptQueueStateSchema>;

interface ReceiptListeners {
  /** A rejection keeps the receipt in the queue. */
  onSettled(productId: string, status: Exclude<ReceiptStatus, 'pending'>): Promise<void>;
  onRefused(productId: string, error: unknown): void;
}

export function isReceiptRefusal(error: unknown): boolean {
  return FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/** Keeps each receipt on the device until the server reports its outcome. */
export class ReceiptQueue {
  private isSubmitting = false;

  constructor(
    private readonly store: StoreApi<ReceiptQueueState>,
    private readonly api: ApiClient,
    private readonly logger: Logger,
    private readonly listeners: ReceiptListeners,
  ) {}

  /** Replaces an earlier receipt for the same product. */
  addReceipt(receipt: Receipt): void {
    this.store.setState(({ receipts }) => ({
      receipts: [...receipts.filter(({ productId }) => productId !== receipt.productId), receipt],
    }));
  }

  async submitReceipts(): Promise<void> {
    if (this.isSubmitting) return;
    this.isSubmitting = true;
    await Promise.all(this.store.getState().receipts.map((receipt) => this.submitReceipt(receipt)));
    this.isSubmitting = false;
  }

  private async submitReceipt(receipt: Receipt): Promise<void> {
    try {
      const { status } = await this.api.sendRequest(submitReceiptEndpoint, { body: receipt });
      if (status === 'pending') return;
      await this.listeners.onSettled(receipt.productId, status);
    } catch (error) {
      if (!isReceiptRefusal(error)) return this.logger.logBackgroundError('receipt submission', error);
      this.listeners.onRefused(receipt.productId, error);
    }
    this.store.setState(({ receipts }) => ({ receipts: receipts.filter((queued) => queued !== receipt) }));
  }
}
