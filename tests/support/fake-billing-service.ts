import { listFakeProducts } from '@/dev/billing.fake';
import { ApiError } from '@/domain/api/api-error';
import {
  createCheckoutEndpoint,
  getSubscriptionEndpoint,
  listPurchasesEndpoint,
  type Purchase,
  type Receipt,
  type ReceiptStatus,
  submitReceiptEndpoint,
  type Subscription,
} from '@/domain/billing/billing';
import type { BillingService, BillingSession, PurchaseResult } from '@/services/billing/billing-service';

import type { FakeServer } from './fake-server';

export const ACCOUNT_TOKEN = '7d0c5a3e-6f1b-4c52-9a47-2f8e1b6d3c90';

export function buildReceipt(productId: string): Receipt {
  return { store: 'fake-store', productId, payload: `receipt of ${productId}` };
}

export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    store: 'fake-store',
    productId: 'plan.strategist.monthly',
    nextProductId: 'plan.strategist.monthly',
    expiresAt: new Date(2027, 2, 31, 12).getTime(),
    isInGracePeriod: false,
    managementUrl: 'https://store.test/subscriptions',
    ...overrides,
  };
}

/** An in-memory store. It also answers the billing endpoints of `server` from its fields. */
export class FakeBillingService {
  purchaseStatus: PurchaseResult['status'] = 'ordered';
  restorableReceipts: Receipt[] = [];
  receiptStatus: ReceiptStatus = 'pending';
  purchases: Purchase[] = [];
  subscription: Subscription | null = null;
  readonly orders: { productId: string; accountToken: string | null }[] = [];
  readonly listeners = new Set<(receipt: Receipt) => void>();

  constructor(server: FakeServer) {
    server.setHandler(createCheckoutEndpoint, () => {
      if (server.account.emailVerified === false) throw new ApiError(403, 'email_unverified', 'email is not verified');
      return { accountToken: ACCOUNT_TOKEN };
    });
    server.setHandler(submitReceiptEndpoint, () => ({ status: this.receiptStatus }));
    server.setHandler(listPurchasesEndpoint, () => ({ purchases: this.purchases }));
    server.setHandler(getSubscriptionEndpoint, () => ({ subscription: this.subscription }));
  }

  readonly createBillingService = (session: BillingSession): BillingService => ({
    listProducts: async () => listFakeProducts(session.getTitlesOnSale()),
    purchase: async (productId) => {
      this.orders.push({ productId, accountToken: session.getAccountToken() });
      return { status: this.purchaseStatus, receipt: buildReceipt(productId) };
    },
    restore: async () => this.restorableReceipts,
    onEntitlementChange: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  });
}
