import { hasErrorCode } from '@/domain/api/api-error';
import { createCheckoutEndpoint } from '@/domain/billing/billing';
import { canAccessFormat } from '@/domain/billing/entitlements';
import { getProductTitleId, isTitleOnSale, type Product } from '@/domain/billing/products';

import type { BillingService, BillingServiceFactory, PurchaseResult } from './billing-service';
import { getCheckoutErrorMessage, PAYMENT_FAILED_MESSAGE } from './checkout-messages';
import type { Checkout, CheckoutPresenter } from './checkout-presenter';
import type { RestoreResult, SettlementService } from './settlement-service';
import type { AccountService } from '../account/account-service';
import type { ApiClient } from '../api/api-client';
import type { ItemCache } from '../catalog/item-cache';
import { listItemFormats } from '../downloads/downloads';
import type { ToastService } from '../feedback/toast-service';
import type { ReadonlyStore } from '../storage/readonly-store';

const STEP_BY_PURCHASE_STATUS = { ordered: 'confirming', deferred: 'processing', cancelled: 'cancelled' } as const;

interface CheckoutDependencies {
  account: AccountService;
  api: ApiClient;
  createBillingService: BillingServiceFactory;
  createId(): string;
  itemCache: ItemCache;
  presenter: CheckoutPresenter;
  settlement: SettlementService;
  toasts: ToastService;
  uid: string | null;
}

/** Talks to the phone's store: it lists and orders products, and hands each order to `SettlementService`. */
export class CheckoutService {
  readonly store: ReadonlyStore<{ checkout: Checkout | null }>;

  private readonly billing: BillingService;
  private accountToken: string | null = null;

  constructor(private readonly dependencies: CheckoutDependencies) {
    const { createBillingService, itemCache, presenter, uid } = dependencies;
    this.store = presenter.store;
    this.billing = createBillingService({
      uid,
      getAccountToken: () => this.accountToken,
      getTitlesOnSale: () =>
        [...itemCache.detailStore.getState().values()].filter((item) => item.kind === 'title').filter(isTitleOnSale),
    });
  }

  /** Confirms the receipts that the store delivers outside a checkout. Returns the function that stops it. */
  subscribeToStore(): () => void {
    return this.billing.onEntitlementChange((receipt) => this.dependencies.settlement.confirmReceipt(receipt));
  }

  listProducts(): Promise<Product[]> {
    return this.billing.listProducts();
  }

  /** A guest chooses without seeing the account's plan, so with `isGuestChoice` nothing that it covers is ordered. */
  async startCheckout(product: Product, { isGuestChoice = false } = {}): Promise<void> {
    const { account, createId, presenter, settlement, toasts } = this.dependencies;
    const { productId } = product;
    const currentStatus = this.store.getState().checkout?.status;
    if (currentStatus === 'paying' || currentStatus === 'confirming') return;

    presenter.showCheckout(product);
    try {
      if (isGuestChoice && (await this.isCoveredByPlan(product))) {
        presenter.hideCheckout();
        toasts.showToast({ message: 'This account already has a plan, so nothing was ordered.' });
      } else {
        const checkoutId = createId();
        await settlement.followCheckout(checkoutId, productId, () => this.placeOrder(checkoutId, product));
      }
    } catch (error) {
      if (hasErrorCode(error, 'email_unverified')) {
        presenter.updateCheckout(productId, { status: 'verificationRequired' });
      } else presenter.reportFailure(productId, getCheckoutErrorMessage(error));
      if (hasErrorCode(error, 'already_owned')) account.refreshInBackground();
    }
  }

  /** Clears the displayed checkout. A completed payment is still confirmed. */
  dismissCheckout(): void {
    this.dependencies.presenter.hideCheckout();
  }

  async restorePurchases(): Promise<RestoreResult> {
    return this.dependencies.settlement.restoreReceipts(await this.billing.restore());
  }

  private async isCoveredByPlan({ productId }: Product): Promise<boolean> {
    const account = await this.dependencies.account.refreshAccount();
    if (account.plan === 'none') return false;
    const titleId = getProductTitleId(productId);
    if (!titleId) return true;
    const title = await this.dependencies.itemCache.fetchDetail(titleId);
    return listItemFormats(title).every((format) => canAccessFormat(account, title, format));
  }

  private async placeOrder(checkoutId: string, { store, productId }: Product): Promise<PurchaseResult> {
    const { api, presenter } = this.dependencies;
    const { accountToken } = await api.sendRequest(createCheckoutEndpoint, { body: { checkoutId, store, productId } });
    this.accountToken = accountToken;
    if (!presenter.isOnScreen(productId)) return { status: 'cancelled' };

    const result = await this.billing.purchase(productId);
    if (result.status === 'failed') presenter.reportFailure(productId, PAYMENT_FAILED_MESSAGE);
    else presenter.updateCheckout(productId, { status: STEP_BY_PURCHASE_STATUS[result.status] });
    return result;
  }
}
