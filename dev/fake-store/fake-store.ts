import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { Receipt } from '@/domain/billing/billing';
import { findPlanProduct, isPlanUpgrade } from '@/domain/billing/products';
import type { Clock } from '@/domain/common/clock';
import type { StoreEvent } from '@/functions/src/billing/store-event';

import { FAKE_STORE_NAME, type FakeOrder } from './fake-store-endpoints';
import { signFakeEvent } from './fake-store-verifier';
import {
  type FakeTransaction,
  fakeTransactionSchema,
  getActionChange,
  getRenewalChange,
  type StoreAction,
} from './fake-transactions';

interface FakeStoreOptions {
  /** The JSON file in which transactions survive a restart. */
  filePath: string;
  signingKey: string;
  clock: Clock;
  sendWebhook(payload: string): void;
}

/** The server side of an app store: it keeps transactions, signs receipts and sends a webhook for each change. */
export class FakeStore {
  readonly transactions: FakeTransaction[];

  constructor(private readonly options: FakeStoreOptions) {
    const storedJson = existsSync(options.filePath) ? readFileSync(options.filePath, 'utf8') : '[]';
    this.transactions = fakeTransactionSchema.array().parse(JSON.parse(storedJson));
  }

  async createOrder(customerId: string, { product, accountToken, isPending }: FakeOrder): Promise<Receipt> {
    const { productId, price } = product;
    const nowMs = this.options.clock.getNowMs();
    const subscription = findPlanProduct(productId) && this.findSubscription(customerId, nowMs);
    if (subscription && !isPlanUpgrade(subscription.productId, productId)) {
      return { ...(await this.publishChange(subscription, getRenewalChange(productId, nowMs))), productId };
    }

    const transactionId = randomUUID();
    const transaction: FakeTransaction = {
      customerId,
      transactionId,
      replacedTransactionId: subscription?.transactionId ?? null,
      accountToken,
      providerRef: transactionId,
      productId,
      price,
      status: 'pending',
      signedAt: nowMs,
      purchasedAt: nowMs,
      expiresAt: null,
      renewal: null,
    };
    this.transactions.unshift(transaction);
    this.saveTransactions();
    return isPending ? this.signReceipt(transaction) : this.applyAction(transaction, 'settle');
  }

  listReceipts(customerId: string): Promise<Receipt[]> {
    return Promise.all(this.listTransactions(customerId).map((transaction) => this.signReceipt(transaction)));
  }

  settleOrders(customerId: string): Promise<Receipt[]> {
    const pendingTransactions = this.listTransactions(customerId).filter(({ status }) => status === 'pending');
    return Promise.all(pendingTransactions.map((transaction) => this.applyAction(transaction, 'settle')));
  }

  findTransaction(transactionId: string | null): FakeTransaction | undefined {
    return this.transactions.find((transaction) => transaction.transactionId === transactionId);
  }

  applyAction(transaction: FakeTransaction, action: StoreAction): Promise<Receipt> {
    const replacedTransaction = this.findTransaction(transaction.replacedTransactionId);
    if (replacedTransaction && action === 'settle') replacedTransaction.status = 'replaced';
    return this.publishChange(transaction, getActionChange(transaction, action, this.options.clock.getNowMs()));
  }

  private listTransactions(customerId: string): FakeTransaction[] {
    return this.transactions.filter((transaction) => transaction.customerId === customerId);
  }

  private findSubscription(customerId: string, nowMs: number): FakeTransaction | undefined {
    return this.listTransactions(customerId).find(
      ({ status, expiresAt }) => status === 'paid' && (expiresAt ?? 0) > nowMs,
    );
  }

  private async publishChange(transaction: FakeTransaction, change: Partial<StoreEvent>): Promise<Receipt> {
    Object.assign(transaction, change);
    this.saveTransactions();
    const receipt = await this.signReceipt(transaction);
    this.options.sendWebhook(receipt.payload);
    return receipt;
  }

  private async signReceipt(transaction: FakeTransaction): Promise<Receipt> {
    const { clock, signingKey } = this.options;
    const payload = await signFakeEvent({ ...transaction, signedAt: clock.getNowMs() }, signingKey);
    return { store: FAKE_STORE_NAME, productId: transaction.productId, payload };
  }

  private saveTransactions(): void {
    writeFileSync(this.options.filePath, JSON.stringify(this.transactions));
  }
}
