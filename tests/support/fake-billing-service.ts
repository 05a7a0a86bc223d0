import { listFakeProducts } from '@/dev/billing.fake';
import { ApiError } from '@/domain/api/api-error';
import {
  closeCheckoutEndpoint,
  createCheckoutEndpoint,
  getSubscriptionEndpoint,
  listPendingOrdersEndpoint,
  listPurchasesEndpoint,
  type PendingOrder,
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

export function buildPendingOrder(productId: string, overrides: Partial<PendingOrder> = {}): PendingOrder {
  return {
    id: 'order-1',
    productId,
    status: 'pending',
    orderedAt: 0,
    expiresAt: Date.parse('2027-03-04'),
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    id: 'purchase-1',
    userId: 'member-1',
    titleId: 'test-title',
    amount: 6.99,
    currency: 'USD',
    status: 'paid',
    isUnconfirmed: false,
    providerRef: 'order-1',
    purchasedAt: 0,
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
  otherSubscriptions: Subscription[] = [];
  /** The server's list. A checkout joins it, and a test removes it as a webhook would. */
  pendingOrders: PendingOrder[] = [];
  readonly orders: { productId: string; accountToken: string | null }[] = [];
  readonly listeners = new Set<(receipt: Receipt) => void>();

  constructor(server: FakeServer) {
    server.setHandler(createCheckoutEndpoint, ({ body }) => {
      if (server.account.emailVerified === false) throw new ApiError(403, 'email_unverified', 'email is not verified');
      this.pendingOrders.push(buildPendingOrder(body.productId, { id: body.checkoutId, status: 'open' }));
      return { accountToken: ACCOUNT_TOKEN };
    });
    server.setHandler(closeCheckoutEndpoint, ({ params, body }) => {
      this.pendingOrders = this.pendingOrders.flatMap((order) => {
        if (order.id !== params.checkoutId) return order;
        return body.result === 'ordered' ? { ...order, status: 'pending' } : [];
      });
      return {};
    });
    server.setHandler(listPendingOrdersEndpoint, () => ({ orders: this.pendingOrders }));
    server.setHandler(submitReceiptEndpoint, () => ({ status: this.receiptStatus }));
    server.setHandler(listPurchasesEndpoint, () => ({ purchases: this.purchases }));
    server.setHandler(getSubscriptionEndpoint, () => ({
      subscription: this.subscription,
      otherSubscriptions: this.otherSubscriptions,
    }));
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
