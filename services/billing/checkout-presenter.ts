import { createStore } from 'zustand/vanilla';

import type { Product } from '@/domain/billing/products';

import type { ToastService } from '../feedback/toast-service';
import type { ReadonlyStore } from '../storage/readonly-store';

type CheckoutOutcome = { status: 'succeeded' | 'failed'; message: string };
type CheckoutStep = { status: 'verificationRequired' | 'paying' | 'confirming' | 'processing' | 'cancelled' };

export type Checkout = (CheckoutStep | CheckoutOutcome) & { product: Product };

/** Holds the checkout on screen. The outcome of any other purchase is shown as a toast. */
export class CheckoutPresenter {
  private readonly state = createStore<{ checkout: Checkout | null }>(() => ({ checkout: null }));
  readonly store: ReadonlyStore<{ checkout: Checkout | null }> = this.state;

  /** The server and the store can each report the same success, in either order. */
  private lastSuccessMessage: string | null = null;
  private isStopped = false;

  constructor(private readonly toasts: ToastService) {}

  showCheckout(product: Product): void {
    this.lastSuccessMessage = null;
    this.state.setState({ checkout: { status: 'paying', product } });
  }

  hideCheckout(): void {
    this.state.setState({ checkout: null });
  }

  isOnScreen(productId: string): boolean {
    return this.store.getState().checkout?.product.productId === productId;
  }

  /** Does nothing unless `productId` is on screen. */
  updateCheckout(productId: string, update: CheckoutStep | CheckoutOutcome): void {
    const { checkout } = this.store.getState();
    if (checkout?.product.productId === productId) {
      this.state.setState({ checkout: { ...update, product: checkout.product } });
    }
  }

  reportSuccess(productId: string, message: string): void {
    if (message === this.lastSuccessMessage) return;
    this.lastSuccessMessage = message;
    this.reportOutcome(productId, { status: 'succeeded', message });
  }

  reportFailure(productId: string, message: string): void {
    this.reportOutcome(productId, { status: 'failed', message });
  }

  /** Stops reporting outcomes, so that a late one does not reach the next account's session. */
  stopReporting(): void {
    this.isStopped = true;
  }

  private reportOutcome(productId: string, outcome: CheckoutOutcome): void {
    if (this.isStopped) return;
    if (this.isOnScreen(productId)) this.updateCheckout(productId, outcome);
    else this.toasts.showToast({ message: outcome.message, isError: outcome.status === 'failed' });
  }
}
