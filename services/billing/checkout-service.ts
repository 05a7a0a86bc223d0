import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/api/api-error';
import {
  createCheckoutEndpoint,
  getSubscriptionEndpoint,
  listPurchasesEndpoint,
  type Receipt,
  type ReceiptStatus,
  submitReceiptEndpoint,
} from '@/domain/billing/billing';
import { canAccessFormat } from '@/domain/billing/entitlements';
import { getProductTitleId, isTitleOnSale, type Product } from '@/domain/billing/products';

import type { BillingService, BillingServiceFactory } from './billing-service';
import {
  getCheckoutErrorMessage,
  getConfirmationMessage,
  PAYMENT_FAILED_MESSAGE,
  PURCHASE_ENDED_MESSAGE,
} from './checkout-messages';
import { isReceiptRefusal, ReceiptQueue, receiptQueueStateSchema, type ReceiptQueueStore } from './receipt-queue';
import type { CoreServices } from '../core-services';
import { subscribeToResume } from '../device/device-status';
import { listItemFormats } from '../downloads/downloads';
import { loadPersistedStore } from '../storage/persisted-store';

type CheckoutOutcome = { status: 'succeeded' | 'failed'; message: string };
type CheckoutStep = { status: 'verificationRequired' | 'paying' | 'confirming' | 'processing' | 'cancelled' };

export type Checkout = (CheckoutStep | CheckoutOutcome) & { product: Product };

export interface RestoreResult {
  statuses: ReceiptStatus[];
  refusals: unknown[];
}

/** Takes a product from the store's payment sheet to the server's confirmation, across relaunches if need be. */
export class CheckoutService {
  /** The checkout on screen. The outcome of any other purchase is shown as a toast. */
  readonly store = createStore<{ checkout: Checkout | null }>(() => ({ checkout: null }));
  readonly billing: BillingService;
  readonly receiptQueue: ReceiptQueue;

  private accountToken: string | null = null;
  private isStopped = false;

  constructor(
    private readonly core: CoreServices,
    createBillingService: BillingServiceFactory,
    receiptStore: ReceiptQueueStore,
  ) {
    this.billing = createBillingService({
      uid: core.uid,
      getAccountToken: () => this.accountToken,
      getTitlesOnSale: () =>
        [...core.itemCache.details.store.getState().values()]
          .filter((item) => item.kind === 'title')
          .filter(isTitleOnSale),
    });
    this.receiptQueue = new ReceiptQueue(receiptStore, core.api, {
      onSettled: (productId, status) => this.handleSettlement(productId, status),
      onRefused: (productId, error) => this.reportFailure(productId, getCheckoutErrorMessage(error)),
      onTimeout: () => this.handleTimeout(),
    });
  }

  /** Confirms stored receipts now and whenever the app or the connection returns. Returns the function that stops it. */
  startConfirming(): () => void {
    const unsubscribeFromStore = this.billing.onEntitlementChange((receipt) => this.confirmReceipt(receipt));
    const unsubscribeFromResume = subscribeToResume(this.core.deviceStatus, () => this.receiptQueue.startPolling());
    this.receiptQueue.startPolling();
    return () => {
      this.isStopped = true;
      unsubscribeFromStore();
      unsubscribeFromResume();
      this.receiptQueue.stopPolling();
    };
  }

  /** A guest chooses without seeing the account's plan, so with `isGuestChoice` nothing that it covers is ordered. */
  async startCheckout(product: Product, { isGuestChoice = false } = {}): Promise<void> {
    const currentStatus = this.store.getState().checkout?.status;
    if (currentStatus === 'paying' || currentStatus === 'confirming') return;

    this.store.setState({ checkout: { status: 'paying', product } });
    try {
      if (isGuestChoice && (await this.isCoveredByPlan(product))) {
        this.dismissCheckout();
        this.core.toasts.showToast({ message: 'This account already has a plan, so nothing was ordered.' });
      } else {
        await this.orderProduct(product);
      }
    } catch (error) {
      if (hasErrorCode(error, 'email_unverified')) {
        this.updateCheckout(product.productId, { status: 'verificationRequired' });
      } else this.reportFailure(product.productId, getCheckoutErrorMessage(error));
      if (hasErrorCode(error, 'already_owned')) this.core.account.refreshInBackground();
    }
  }

  /** Takes the checkout off the screen. A payment that was made is still confirmed. */
  dismissCheckout(): void {
    this.store.setState({ checkout: null });
  }

  async restorePurchases(): Promise<RestoreResult> {
    const result: RestoreResult = { statuses: [], refusals: [] };
    for (const receipt of await this.billing.restore()) {
      try {
        const { status } = await this.core.api.sendRequest(submitReceiptEndpoint, { body: receipt });
        if (status === 'pending') this.confirmReceipt(receipt);
        result.statuses.push(status);
      } catch (error) {
        if (!isReceiptRefusal(error)) throw error;
        result.refusals.push(error);
      }
    }
    await this.refreshEntitlements();
    return result;
  }

  private async isCoveredByPlan({ productId }: Product): Promise<boolean> {
    const account = await this.core.account.refreshAccount();
    if (account.plan === 'none') return false;
    const titleId = getProductTitleId(productId);
    if (!titleId) return true;
    const title = await this.core.itemCache.fetchDetail(titleId);
    return listItemFormats(title).every((format) => canAccessFormat(account, title, format));
  }

  private async orderProduct({ store, productId }: Product): Promise<void> {
    const { accountToken } = await this.core.api.sendRequest(createCheckoutEndpoint, { body: { store, productId } });
    this.accountToken = accountToken;
    if (!this.isOnScreen(productId)) return;

    const result = await this.billing.purchase(productId);
    switch (result.status) {
      case 'ordered':
        this.updateCheckout(productId, { status: 'confirming' });
        return this.confirmReceipt(result.receipt);
      case 'deferred':
        return this.updateCheckout(productId, { status: 'processing' });
      case 'cancelled':
        return this.updateCheckout(productId, { status: 'cancelled' });
      case 'failed':
        return this.reportFailure(productId, PAYMENT_FAILED_MESSAGE);
    }
  }

  private confirmReceipt(receipt: Receipt): void {
    // A receipt that arrives after sign-out is stored for that account's next session.
    this.receiptQueue.addReceipt(receipt);
    if (!this.isStopped) this.receiptQueue.startPolling();
  }

  private async handleSettlement(productId: string, status: ReceiptStatus): Promise<void> {
    await this.refreshEntitlements();
    if (status === 'paid' || status === 'scheduled') {
      const title = this.core.itemCache.summaries.store.getState().get(getProductTitleId(productId) ?? '');
      const message = getConfirmationMessage(productId, status, title?.name);
      this.reportOutcome(productId, { status: 'succeeded', message });
    } else if (status === 'failed') {
      this.reportFailure(productId, PAYMENT_FAILED_MESSAGE);
    } else {
      this.updateCheckout(productId, { status: 'failed', message: PURCHASE_ENDED_MESSAGE });
    }
  }

  private handleTimeout(): void {
    const { checkout } = this.store.getState();
    if (checkout?.status === 'confirming') this.updateCheckout(checkout.product.productId, { status: 'processing' });
    this.invalidateQueries();
  }

  private async refreshEntitlements(): Promise<void> {
    await this.core.account.refreshAccount();
    this.invalidateQueries();
  }

  private invalidateQueries(): void {
    for (const { path } of [listPurchasesEndpoint, getSubscriptionEndpoint]) {
      void this.core.queryClient.invalidateQueries({ queryKey: [this.core.uid, path] });
    }
  }

  private reportFailure(productId: string, message: string): void {
    this.reportOutcome(productId, { status: 'failed', message });
  }

  private reportOutcome(productId: string, outcome: CheckoutOutcome): void {
    if (this.isStopped) return;
    if (this.isOnScreen(productId)) this.updateCheckout(productId, outcome);
    else this.core.toasts.showToast({ message: outcome.message, isError: outcome.status === 'failed' });
  }

  private isOnScreen(productId: string): boolean {
    return this.store.getState().checkout?.product.productId === productId;
  }

  private updateCheckout(productId: string, update: CheckoutStep | CheckoutOutcome): void {
    const { checkout } = this.store.getState();
    if (checkout?.product.productId === productId) {
      this.store.setState({ checkout: { ...update, product: checkout.product } });
    }
  }
}

export async function loadCheckoutService(
  core: CoreServices,
  createBillingService: BillingServiceFactory,
): Promise<CheckoutService> {
  const receiptStore = await loadPersistedStore(core.storage, 'pendingReceipts', receiptQueueStateSchema, {
    receipts: [],
  });
  const service = new CheckoutService(core, createBillingService, receiptStore);
  if (core.uid !== null) core.registerCleanup(service.startConfirming());
  return service;
}
