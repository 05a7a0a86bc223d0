import type { Receipt } from '@/domain/billing/billing';
import type { Product } from '@/domain/billing/products';
import type { Title } from '@/domain/catalog/catalog';

export type PurchaseResult =
  /** The store accepted the order. Its payment may still be pending. */
  | { status: 'ordered'; receipt: Receipt }
  /** The order awaits approval, as with Ask to Buy. Its receipt arrives through `onEntitlementChange`. */
  | { status: 'deferred' }
  | { status: 'cancelled' }
  | { status: 'failed' };

/**
 * The phone's app store. Its methods reject with `StoreUnavailableError` when there is none to reach. `listProducts`
 * rejects with `NetworkError` for an outage, and is then retried.
 */
export interface BillingService {
  listProducts(): Promise<Product[]>;
  /**
   * Opens the store's payment sheet and resolves when it closes. For the plan that the member already has, it turns
   * renewal of that plan back on and charges nothing.
   */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns a current receipt for each purchase of the store account. */
  restore(): Promise<Receipt[]>;
  /** Reports purchases that change outside `purchase`. Returns the function that unsubscribes. */
  onEntitlementChange(listener: (receipt: Receipt) => void): () => void;
}

/** What a store needs to know and the methods of `BillingService` do not pass. */
export interface BillingSession {
  uid: string | null;
  /** The titles that `listProducts` prices besides the plans: those on sale that this device has opened. */
  getTitlesOnSale(): Title[];
  /** The UUID that `purchase` attaches to the order, by which a webhook finds the account. */
  getAccountToken(): string | null;
}

export type BillingServiceFactory = (session: BillingSession) => BillingService;

export class StoreUnavailableError extends Error {
  override readonly name = 'StoreUnavailableError';
}
