import { type RequestOptions, sendEndpointRequest } from '@/domain/api/endpoint-request';
import type { Receipt } from '@/domain/billing/billing';
import { getTitleProductId, PLAN_PRODUCTS, type Product } from '@/domain/billing/products';
import type { Title } from '@/domain/catalog/catalog';
import type { BillingService, BillingSession, PurchaseResult } from '@/services/billing/billing-service';

import { getFakePlanPrice } from './fake-store/fake-prices';
import {
  createFakeOrderEndpoint,
  FAKE_STORE_NAME,
  listFakeReceiptsEndpoint,
  settleFakeOrdersEndpoint,
} from './fake-store/fake-store-endpoints';

export const FAKE_PURCHASE_OUTCOMES = ['succeed', 'fail', 'pending', 'defer', 'cancel'] as const;

/** The plans at fixed prices, and each title at its catalog price. */
export function listFakeProducts(titles: readonly Title[]): Product[] {
  const planProducts = PLAN_PRODUCTS.map(({ productId, plan, planPeriod }) => ({
    productId,
    price: getFakePlanPrice(plan, planPeriod),
  }));
  const titleProducts = titles.map(({ id, price, currency }) => ({
    productId: getTitleProductId(id),
    price: { amount: price, currency },
  }));
  return [...planProducts, ...titleProducts].map((product) => ({ ...product, store: FAKE_STORE_NAME }));
}

/** The phone's side of the fake store in dev/fake-store/. One instance serves each session in turn. */
export class FakeBilling {
  /** How the next purchase on this client ends. `defer` is a pending order without a receipt, as with Ask to Buy. */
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

    const body = { product, accountToken: session.getAccountToken(), isPending: this.outcome !== 'succeed' };
    const receipt = await sendEndpointRequest(
      createFakeOrderEndpoint,
      { params: this.params, body },
      this.requestOptions,
    );
    return this.outcome === 'defer' ? { status: 'deferred' } : { status: 'ordered', receipt };
  }
}
