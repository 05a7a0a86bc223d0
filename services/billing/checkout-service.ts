import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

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
import { isReceiptRefusal, ReceiptQueue, type ReceiptQueueState, receiptQueueStateSchema } from './receipt-queue';
import type { AccountService } from '../account/account-service';
import type { ApiClient } from '../api/api-client';
import type { QueryKeys } from '../api/query-keys';
import type { ItemCache } from '../catalog/item-cache';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import { listItemFormats } from '../downloads/downloads';
import type { ToastService } from '../feedback/toast-service';
import type { Logger } from '../logging/logger';
import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

type CheckoutOutcome = { status: 'succeeded' | 'failed'; message: string };
type CheckoutStep = { status: 'verificationRequired' | 'paying' | 'confirming' | 'processing' | 'cancelled' };

export type Checkout = (CheckoutStep | CheckoutOutcome) & { product: Product };

export interface RestoreResult {
  statuses: ReceiptStatus[];
  refusals: unknown[];
}

interface CheckoutDependencies {
  account: AccountService;
  api: ApiClient;
  createBillingService: BillingServiceFactory;
  deviceStatus: DeviceStatusStore;
  itemCache: ItemCache;
  logger: Logger;
  queryClient: QueryClient;
  storage: StorageNamespace;
  toasts: ToastService;
  uid: string | null;
  queryKeys: QueryKeys;
}

/** Takes a product from the store's payment sheet to the server's confirmation, across relaunches if need be. */
export class CheckoutService {
  /** The checkout on screen. The outcome of any other purchase is shown as a toast. */
  private readonly state = createStore<{ checkout: Checkout | null }>(() => ({ checkout: null }));
  readonly store: ReadonlyStore<{ checkout: Checkout | null }> = this.state;
  /** The receipts whose outcome the server has not reported. */
  readonly receiptStore: ReadonlyStore<ReceiptQueueState>;

  private readonly billing: BillingService;
  private readonly receiptQueue: ReceiptQueue;
  private accountToken: string | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: CheckoutDependencies,
    receiptStore: StoreApi<ReceiptQueueState>,
  ) {
    const { api, createBillingService, itemCache, logger, uid } = dependencies;
    this.receiptStore = receiptStore;
    this.billing = createBillingService({
      uid,
      getAccountToken: () => this.accountToken,
      getTitlesOnSale: () =>
        [...itemCache.detailStore.getState().values()].filter((item) => item.kind === 'title').filter(isTitleOnSale),
    });
    this.receiptQueue = new ReceiptQueue(receiptStore, api, logger, {
      onSettled: (productId, status) => this.handleSettlement(productId, status),
      onRefused: (productId, error) => this.reportFailure(productId, getCheckoutErrorMessage(error)),
      onTimeout: () => this.handleTimeout(),
    });
  }

  /** Confirms stored receipts now and whenever the app or the connection returns. Returns the function that stops it. */
  startConfirming(): () => void {
    const unsubscribeFromStore = this.billing.onEntitlementChange((receipt) => this.confirmReceipt(receipt));
    const unsubscribeFromResume = subscribeToResume(this.dependencies.deviceStatus, () =>
      this.receiptQueue.startPolling(),
    );
    this.receiptQueue.startPolling();
    return () => {
      this.isStopped = true;
      unsubscribeFromStore();
      unsubscribeFromResume();
      this.receiptQueue.stopPolling();
    };
  }

  listProducts(): Promise<Product[]> {
    return this.billing.listProducts();
  }

  /** A guest chooses without seeing the account's plan, so with `isGuestChoice` nothing that it covers is ordered. */
  async startCheckout(product: Product, { isGuestChoice = false } = {}): Promise<void> {
    const currentStatus = this.store.getState().checkout?.status;
    if (currentStatus === 'paying' || currentStatus === 'confirming') return;

    this.state.setState({ checkout: { status: 'paying', product } });
    try {
      if (isGuestChoice && (await this.isCoveredByPlan(product))) {
        this.dismissCheckout();
        this.dependencies.toasts.showToast({ message: 'This account already has a plan, so nothing was ordered.' });
      } else {
        await this.orderProduct(product);
      }
    } catch (error) {
      if (hasErrorCode(error, 'email_unverified')) {
        this.updateCheckout(product.productId, { status: 'verificationRequired' });
      } else this.reportFailure(product.productId, getCheckoutErrorMessage(error));
      if (hasErrorCode(error, 'already_owned')) this.dependencies.account.refreshInBackground();
    }
  }

  /** Takes the checkout off the screen. A payment that was made is still confirmed. */
  dismissCheckout(): void {
    this.state.setState({ checkout: null });
  }

  async restorePurchases(): Promise<RestoreResult> {
    const result: RestoreResult = { statuses: [], refusals: [] };
    for (const receipt of await this.billing.restore()) {
      try {
        const { status } = await this.dependencies.api.sendRequest(submitReceiptEndpoint, { body: receipt });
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
    const account = await this.dependencies.account.refreshAccount();
    if (account.plan === 'none') return false;
    const titleId = getProductTitleId(productId);
    if (!titleId) return true;
    const title = await this.dependencies.itemCache.fetchDetail(titleId);
    return listItemFormats(title).every((format) => canAccessFormat(account, title, format));
  }

  private async orderProduct({ store, productId }: Product): Promise<void> {
    const { accountToken } = await this.dependencies.api.sendRequest(createCheckoutEndpoint, {
      body: { store, productId },
    });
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
      const title = this.dependencies.itemCache.summaryStore.getState().get(getProductTitleId(productId) ?? '');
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
    await this.dependencies.account.refreshAccount();
    this.invalidateQueries();
  }

  private invalidateQueries(): void {
    const { queryClient, queryKeys } = this.dependencies;
    for (const endpoint of [listPurchasesEndpoint, getSubscriptionEndpoint]) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.getEndpointKey(endpoint) });
    }
  }

  private reportFailure(productId: string, message: string): void {
    this.reportOutcome(productId, { status: 'failed', message });
  }

  private reportOutcome(productId: string, outcome: CheckoutOutcome): void {
    if (this.isStopped) return;
    if (this.isOnScreen(productId)) this.updateCheckout(productId, outcome);
    else this.dependencies.toasts.showToast({ message: outcome.message, isError: outcome.status === 'failed' });
  }

  private isOnScreen(productId: string): boolean {
    return this.store.getState().checkout?.product.productId === productId;
  }

  private updateCheckout(productId: string, update: CheckoutStep | CheckoutOutcome): void {
    const { checkout } = this.store.getState();
    if (checkout?.product.productId === productId) {
      this.state.setState({ checkout: { ...update, product: checkout.product } });
    }
  }
}

export async function loadCheckoutService(dependencies: CheckoutDependencies): Promise<CheckoutService> {
  const receiptStore = await loadPersistedStore(dependencies.storage, 'pendingReceipts', receiptQueueStateSchema, {
    receipts: [],
  });
  return new CheckoutService(dependencies, receiptStore);
}
