import { type RequestOptions, sendEndpointRequest } from '@/domain/api/endpoint-request';
import type { Receipt } from '@/domain/billing/billing';
import type { PaidPlan, PlanPeriod } from '@/domain/billing/plans';
import { getTitleProductId, PLAN_PRODUCTS, type Product } from '@/domain/billing/products';
import type { Title } from '@/domain/catalog/catalog';
import type { BillingService, BillingSession, PurchaseResult } from '@/services/billing/billing-service';

import {
  createFakeOrderEndpoint,
  FAKE_STORE_NAME,
  listFakeReceiptsEndpoint,
  settleFakeOrdersEndpoint,
} from './fake-store/fake-store-endpoints';

const PLAN_PRICES_USD: Record<PaidPlan, Record<PlanPeriod, number>> = {
  explorer: { monthly: 5.99, annual: 47.99 },
  strategist: { monthly: 11.99, annual: 95.99 },
  visionary: { monthly: 19.99, annual: 159.99 },
};

export const FAKE_PURCHASE_OUTCOMES = ['succeed', 'fail', 'pending', 'cancel'] as const;

/** The plans at fixed prices, and each title at its catalog price. */
export function listFakeProducts(titles: readonly Title[]): Product[] {
  const planProducts = PLAN_PRODUCTS.map(({ productId, plan, planPeriod }) => ({
    productId,
    price: { amount: PLAN_PRICES_USD[plan][planPeriod], currency: 'USD' },
  }));
  const titleProducts = titles.map(({ id, price, currency }) => ({
    productId: getTitleProductId(id),
    price: { amount: price, currency },
  }));
  return [...planProducts, ...titleProducts].map((product) => ({ ...product, store: FAKE_STORE_NAME }));
}

/** The phone's side of the fake store in dev/fake-store/. One instance serves each session in turn. */
export class FakeBilling {
  /** How the next purchase on this client ends. */
  outcome: (typeof FAKE_PURCHASE_OUTCOMES)[number] = 'succeed';

  private readonly listeners = new Set<(receipt: Receipt) => void>();
  private readonly listedProductById = new Map<string, Product>();
  private readonly requestOptions: RequestOptions;
  private params = { customerId: 'guest' };

  constructor(storeUrl: string) {
    this.requestOptions = { baseUrl: storeUrl, fetch };
  }

  readonly createBillingService = (session: BillingSession): BillingService => {
    this.params = { customerId: session.uid ?? 'guest' };
    return {
      listProducts: async () => {
        const products = listFakeProducts(session.getTitlesOnSale());
        for (const product of products) this.listedProductById.set(product.productId, product);
        return products;
      },
      purchase: (productId) => this.orderProduct(session, productId),
      restore: async () =>
        (await sendEndpointRequest(listFakeReceiptsEndpoint, { params: this.params }, this.requestOptions)).receipts,
      onEntitlementChange: (listener) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
      },
    };
  };

  /** Completes the payment of the signed-in member's pending purchases. */
  async settlePendingPurchases(): Promise<void> {
    const { receipts } = await sendEndpointRequest(
      settleFakeOrdersEndpoint,
      { params: this.params },
      this.requestOptions,
    );
    for (const receipt of receipts) this.listeners.forEach((listener) => listener(receipt));
  }

  private async orderProduct(session: BillingSession, productId: string): Promise<PurchaseResult> {
    const product = this.listedProductById.get(productId);
    if (this.outcome === 'cancel') return { status: 'cancelled' };
    if (this.outcome === 'fail' || !product) return { status: 'failed' };

    const body = { product, accountToken: session.getAccountToken(), isPending: this.outcome === 'pending' };
    const receipt = await sendEndpointRequest(
      createFakeOrderEndpoint,
      { params: this.params, body },
      this.requestOptions,
    );
    return { status: 'ordered', receipt };
  }
}
