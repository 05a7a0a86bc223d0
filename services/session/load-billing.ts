import type { QueryClient } from '@tanstack/react-query';

import type { AccountService } from '../account/account-service';
import type { ApiClient } from '../api/api-client';
import type { QueryKeys } from '../api/query-keys';
import type { BillingServiceFactory } from '../billing/billing-service';
import { CheckoutPresenter } from '../billing/checkout-presenter';
import { CheckoutService } from '../billing/checkout-service';
import { orderTrackerStateSchema } from '../billing/order-tracker';
import { receiptQueueStateSchema } from '../billing/receipt-queue';
import { SettlementService } from '../billing/settlement-service';
import type { ItemCache } from '../catalog/item-cache';
import type { DeviceStatusStore } from '../device/device-status';
import type { ToastService } from '../feedback/toast-service';
import type { Logger } from '../logging/logger';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

interface BillingDependencies {
  account: AccountService;
  api: ApiClient;
  createBillingService: BillingServiceFactory;
  createId(): string;
  deviceStatus: DeviceStatusStore;
  itemCache: ItemCache;
  logger: Logger;
  queryClient: QueryClient;
  queryKeys: QueryKeys;
  storage: StorageNamespace;
  toasts: ToastService;
  uid: string | null;
}

export async function loadBilling(
  dependencies: BillingDependencies,
): Promise<{ checkout: CheckoutService; settlement: SettlementService }> {
  const { account, api, createBillingService, createId, deviceStatus, itemCache, logger } = dependencies;
  const { queryClient, queryKeys, storage, toasts, uid } = dependencies;
  const [orderStore, receiptStore] = await Promise.all([
    loadPersistedStore(storage, 'pendingOrders', orderTrackerStateSchema, { orders: [], resultByCheckoutId: {} }),
    loadPersistedStore(storage, 'pendingReceipts', receiptQueueStateSchema, { receipts: [] }),
  ]);
  const presenter = new CheckoutPresenter(toasts);
  const settlement = new SettlementService({
    account,
    api,
    deviceStatus,
    itemCache,
    logger,
    orderStore,
    presenter,
    queryClient,
    queryKeys,
    receiptStore,
  });
  const checkout = new CheckoutService({
    account,
    api,
    createBillingService,
    createId,
    itemCache,
    presenter,
    settlement,
    toasts,
    uid,
  });
  return { checkout, settlement };
}
