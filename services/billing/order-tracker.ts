import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import {
  type CheckoutResult,
  checkoutResultSchema,
  closeCheckoutEndpoint,
  listPendingOrdersEndpoint,
  pendingOrderSchema,
} from '@/domain/billing/billing';

import type { ApiClient } from '../api/api-client';

const trackedOrderSchema = pendingOrderSchema.pick({ id: true, productId: true, status: true });
export type TrackedOrder = z.infer<typeof trackedOrderSchema>;

export const orderTrackerStateSchema = z.object({
  /** The unsettled orders of every device, without the payment sheet that is open on this one. */
  orders: z.array(trackedOrderSchema),
  /** The results that the server has not acknowledged. */
  resultByCheckoutId: z.record(z.string(), checkoutResultSchema),
});
export type OrderTrackerState = z.infer<typeof orderTrackerStateSchema>;

/** Reports how this device's payment sheets closed, and follows the member's unsettled orders on the server. */
export class OrderTracker {
  private readonly openCheckoutIds = new Set<string>();
  private activeRefresh: Promise<void> | null = null;

  constructor(
    private readonly store: StoreApi<OrderTrackerState>,
    private readonly api: ApiClient,
    /** Called with the orders that the server no longer lists. A rejection keeps them for the next refresh. */
    private readonly onOrdersEnded: (orders: TrackedOrder[]) => Promise<void>,
  ) {}

  /** Sends earlier results first, because the server refuses an order while a cancelled sheet still counts as open. */
  async trackCheckout(checkoutId: string): Promise<void> {
    while (this.listSendableResults().length > 0) await this.refreshOrders();
    this.openCheckoutIds.add(checkoutId);
    // The next launch sends this result if the app is killed while the sheet is open.
    this.saveResult(checkoutId, 'ended');
  }

  closeCheckout(checkoutId: string, productId: string, result: CheckoutResult): void {
    this.openCheckoutIds.delete(checkoutId);
    if (result === 'ordered') {
      this.store.setState(({ orders }) => ({ orders: [...orders, { id: checkoutId, productId, status: 'pending' }] }));
    }
    this.saveResult(checkoutId, result);
  }

  /** Ends the pending orders of `productId`, for a receipt whose outcome is final. */
  endOrders(productId: string): void {
    const { orders } = this.store.getState();
    const endedOrders = orders.filter((order) => order.productId === productId && order.status === 'pending');
    for (const { id } of endedOrders) this.saveResult(id, 'ended');
    this.store.setState({ orders: orders.filter((order) => !endedOrders.includes(order)) });
  }

  needsRefresh(): boolean {
    return this.store.getState().orders.length > 0 || this.listSendableResults().length > 0;
  }

  /** Concurrent callers share one refresh. */
  refreshOrders(): Promise<void> {
    this.activeRefresh ??= this.sendResults()
      .then(() => this.fetchOrders())
      .finally(() => (this.activeRefresh = null));
    return this.activeRefresh;
  }

  private saveResult(checkoutId: string, result: CheckoutResult): void {
    this.store.setState(({ resultByCheckoutId }) => ({
      resultByCheckoutId: { ...resultByCheckoutId, [checkoutId]: result },
    }));
  }

  private listSendableResults(): [string, CheckoutResult][] {
    return Object.entries(this.store.getState().resultByCheckoutId).filter(([id]) => !this.openCheckoutIds.has(id));
  }

  private async sendResults(): Promise<void> {
    for (const [checkoutId, result] of this.listSendableResults()) {
      await this.api.sendRequest(closeCheckoutEndpoint, { params: { checkoutId }, body: { result } });
      const { [checkoutId]: currentResult, ...resultByCheckoutId } = this.store.getState().resultByCheckoutId;
      if (currentResult === result) this.store.setState({ resultByCheckoutId });
    }
  }

  private async fetchOrders(): Promise<void> {
    const { orders: serverOrders } = await this.api.sendRequest(listPendingOrdersEndpoint, {});
    // A checkout and the transaction that replaces it have different IDs, so orders are compared by product.
    const productIds = this.mergeOrders(serverOrders).map(({ productId }) => productId);
    const endedOrders = this.store.getState().orders.filter(({ productId }) => !productIds.includes(productId));
    if (endedOrders.length > 0) await this.onOrdersEnded(endedOrders);
    this.store.setState({ orders: this.mergeOrders(serverOrders) });
  }

  /** The local state of an order takes precedence while its ID is in `resultByCheckoutId`. */
  private mergeOrders(serverOrders: readonly TrackedOrder[]): TrackedOrder[] {
    const { orders, resultByCheckoutId } = this.store.getState();
    const hasUnsentResult = ({ id }: TrackedOrder): boolean => id in resultByCheckoutId;
    return [...orders.filter(hasUnsentResult), ...serverOrders.filter((order) => !hasUnsentResult(order))];
  }
}
