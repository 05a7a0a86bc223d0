import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { refreshQueries } from '@/domain/api/refresh-queries';
import {
  getSubscriptionEndpoint,
  listPurchasesEndpoint,
  type Receipt,
  type ReceiptStatus,
  submitReceiptEndpoint,
} from '@/domain/billing/billing';
import { getProductTitleId } from '@/domain/billing/products';

import type { PurchaseResult } from './billing-service';
import {
  getCheckoutErrorMessage,
  getConfirmationMessage,
  PAYMENT_FAILED_MESSAGE,
  PURCHASE_ENDED_MESSAGE,
  PURCHASE_UNCONFIRMED_MESSAGE,
} from './checkout-messages';
import type { CheckoutPresenter } from './checkout-presenter';
import { OrderTracker, type OrderTrackerState, type TrackedOrder } from './order-tracker';
import { isReceiptRefusal, ReceiptQueue, type ReceiptQueueState } from './receipt-queue';
import { SettlementPoller } from './settlement-poller';
import type { AccountService } from '../account/account-service';
import type { ApiClient } from '../api/api-client';
import type { QueryKeys } from '../api/query-keys';
import type { ItemCache } from '../catalog/item-cache';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import type { Logger } from '../logging/logger';
import type { ReadonlyStore } from '../storage/readonly-store';

export interface RestoreResult {
  statuses: ReceiptStatus[];
  refusals: unknown[];
}

interface SettlementDependencies {
  account: AccountService;
  api: ApiClient;
  deviceStatus: DeviceStatusStore;
  itemCache: ItemCache;
  logger: Logger;
  orderStore: StoreApi<OrderTrackerState>;
  presenter: CheckoutPresenter;
  queryClient: QueryClient;
  queryKeys: QueryKeys;
  receiptStore: StoreApi<ReceiptQueueState>;
}

/** Follows each order, made on any device, until the server reports its outcome, across relaunches if need be. */
export class SettlementService {
  readonly orderStore: ReadonlyStore<OrderTrackerState>;
  /** The receipts whose outcome the server has not reported. */
  readonly receiptStore: ReadonlyStore<ReceiptQueueState>;

  private readonly orderTracker: OrderTracker;
  private readonly receiptQueue: ReceiptQueue;
  private readonly poller: SettlementPoller;
  private isStopped = false;

  constructor(private readonly dependencies: SettlementDependencies) {
    const { api, deviceStatus, logger, orderStore, presenter, receiptStore } = dependencies;
    this.orderStore = orderStore;
    this.receiptStore = receiptStore;
    this.orderTracker = new OrderTracker(orderStore, api, (orders) => this.handleEndedOrders(orders));
    this.receiptQueue = new ReceiptQueue(receiptStore, api, logger, {
      onSettled: async (productId, status) => {
        await this.refreshEntitlements();
        this.orderTracker.endOrders(productId);
        this.reportStatus(productId, status);
      },
      onRefused: (productId, error) => {
        this.orderTracker.endOrders(productId);
        presenter.reportFailure(productId, getCheckoutErrorMessage(error));
      },
    });
    this.poller = new SettlementPoller(deviceStatus, {
      hasUnsettledOrders: () => receiptStore.getState().receipts.length > 0 || this.orderTracker.needsRefresh(),
      pollServer: () => this.pollServer(),
      onFastPhaseEnd: () => this.showProcessing(),
    });
  }

  /** Polls now, on reconnecting and on entering the foreground. Returns the function that stops it. */
  startSettling(): () => void {
    const unsubscribeFromResume = subscribeToResume(this.dependencies.deviceStatus, () => this.restartPolling());
    this.restartPolling();
    return () => {
      this.isStopped = true;
      unsubscribeFromResume();
      this.poller.stopPolling();
      this.dependencies.presenter.stopReporting();
    };
  }

  /** Runs `placeOrder`, which opens `checkoutId` and the payment sheet, and follows the order that results. */
  async followCheckout(
    checkoutId: string,
    productId: string,
    placeOrder: () => Promise<PurchaseResult>,
  ): Promise<void> {
    await this.orderTracker.trackCheckout(checkoutId);
    let isOrdered = false;
    try {
      const result = await placeOrder();
      isOrdered = result.status === 'ordered' || result.status === 'deferred';
      if (result.status === 'ordered') this.receiptQueue.addReceipt(result.receipt);
    } finally {
      this.orderTracker.closeCheckout(checkoutId, productId, isOrdered ? 'ordered' : 'ended');
      this.restartPolling();
    }
  }

  confirmReceipt(receipt: Receipt): void {
    this.receiptQueue.addReceipt(receipt);
    this.restartPolling();
  }

  /** Fetches the orders of the member's other devices, and follows any that it finds. */
  async refreshOrders(): Promise<void> {
    await this.orderTracker.refreshOrders();
    if (!this.poller.isPolling()) this.restartPolling();
  }

  async restoreReceipts(receipts: readonly Receipt[]): Promise<RestoreResult> {
    const result: RestoreResult = { statuses: [], refusals: [] };
    for (const receipt of receipts) {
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

  private restartPolling(): void {
    // A receipt or result that arrives after sign-out stays stored for that account's next session.
    if (!this.isStopped) this.poller.startPolling();
  }

  private pollServer(): void {
    void this.receiptQueue.submitReceipts();
    this.orderTracker
      .refreshOrders()
      .catch((error: unknown) => this.dependencies.logger.logBackgroundError('refresh of pending orders', error));
  }

  private showProcessing(): void {
    const { presenter } = this.dependencies;
    const { checkout } = presenter.store.getState();
    if (checkout?.status === 'confirming') {
      presenter.updateCheckout(checkout.product.productId, { status: 'processing' });
    }
    this.refreshBillingQueries();
  }

  /** An order with a queued receipt is reported through that receipt, whose status is more precise. */
  private async handleEndedOrders(orders: readonly TrackedOrder[]): Promise<void> {
    const { receipts } = this.receiptStore.getState();
    const unreportedOrders = orders.filter(({ productId }) => receipts.every((other) => other.productId !== productId));
    if (unreportedOrders.length === 0) return;

    await this.refreshEntitlements();
    for (const { productId, status } of unreportedOrders) {
      if (status === 'pending') this.reportStatus(productId, await this.fetchProductStatus(productId));
    }
  }

  private async fetchProductStatus(productId: string): Promise<'paid' | 'scheduled' | 'unconfirmed'> {
    const { account, api } = this.dependencies;
    const titleId = getProductTitleId(productId);
    if (titleId !== null) {
      return account.store.getState().account?.purchasedTitleIds.includes(titleId) ? 'paid' : 'unconfirmed';
    }

    const { subscription, otherSubscriptions } = await api.sendRequest(getSubscriptionEndpoint, {});
    const renewing = [subscription, ...otherSubscriptions].find((other) => other?.nextProductId === productId);
    if (!renewing) return 'unconfirmed';
    return renewing.productId === productId ? 'paid' : 'scheduled';
  }

  private reportStatus(productId: string, status: ReceiptStatus): void {
    const { itemCache, presenter } = this.dependencies;
    if (status === 'paid' || status === 'scheduled') {
      const title = itemCache.summaryStore.getState().get(getProductTitleId(productId) ?? '');
      presenter.reportSuccess(productId, getConfirmationMessage(productId, status, title?.name));
    } else if (status === 'failed') {
      presenter.reportFailure(productId, PAYMENT_FAILED_MESSAGE);
    } else if (status === 'unconfirmed') {
      presenter.reportFailure(productId, PURCHASE_UNCONFIRMED_MESSAGE);
    } else {
      presenter.updateCheckout(productId, { status: 'failed', message: PURCHASE_ENDED_MESSAGE });
    }
  }

  private async refreshEntitlements(): Promise<void> {
    await this.dependencies.account.refreshAccount();
    this.refreshBillingQueries();
  }

  private refreshBillingQueries(): void {
    const { queryClient, queryKeys } = this.dependencies;
    for (const endpoint of [listPurchasesEndpoint, getSubscriptionEndpoint]) {
      void refreshQueries(queryClient, queryKeys.getEndpointKey(endpoint));
    }
  }
}
