import { ApiError } from '@/domain/api/api-error';
import type { CheckoutRequest } from '@/domain/billing/billing';
import { areOrdersExclusive, findPlanProduct, isTitleOnSale } from '@/domain/billing/products';

import type { BillingContext } from './billing-context';
import { type BillingRecords, listPendingOrders } from './checkout-records';
import { findProductTitle } from './product-title';
import { listActiveSubscriptions, type TransactionRecord } from './transaction-records';
import { getNextProductId } from './transaction-state';
import type { Member } from '../http/route';

export async function assertEmailVerified({ auth }: BillingContext, { uid, emailVerified }: Member): Promise<void> {
  // The token's claim stays false for up to an hour after the member follows the verification link.
  if (emailVerified || (await auth.getUser(uid)).emailVerified) return;
  throw new ApiError(403, 'email_unverified', `the email of uid "${uid}" is not verified`);
}

export async function assertProductOnSale({ catalog }: BillingContext, productId: string): Promise<void> {
  if (findPlanProduct(productId)) return;
  const title = await findProductTitle(catalog, productId);
  if (!title || !isTitleOnSale(title)) {
    throw new ApiError(404, 'not_on_sale', `productId "${productId}" is not on sale`);
  }
}

/** Ordering the current plan is permitted when it would not renew: that undoes a cancellation or a downgrade. */
function assertPlanPermitted(subscriptions: readonly TransactionRecord[], { store, productId }: CheckoutRequest): void {
  const [subscription] = subscriptions;
  if (subscription && subscription.store !== store) {
    throw new ApiError(409, 'subscribed_in_other_store', `the subscription is in store "${subscription.store}"`);
  }
  if (subscriptions.some((record) => getNextProductId(record) === productId)) {
    throw new ApiError(409, 'already_owned', `a subscription will renew as productId "${productId}"`);
  }
}

/** Runs before the store's payment sheet opens, so that a refused `request` is never charged. */
export function assertOrderPermitted(billingRecords: BillingRecords, request: CheckoutRequest, nowMs: number): void {
  const { records } = billingRecords;
  const { productId } = request;
  if (findPlanProduct(productId)) {
    assertPlanPermitted(listActiveSubscriptions(records, nowMs), request);
  } else if (records.some((record) => record.productId === productId && record.status === 'paid')) {
    throw new ApiError(409, 'already_owned', `productId "${productId}" is already paid for`);
  }

  const order = listPendingOrders(billingRecords, nowMs).find((other) =>
    areOrdersExclusive(other.productId, productId),
  );
  if (order) {
    throw new ApiError(409, 'order_pending', `an order of productId "${order.productId}" has status "${order.status}"`);
  }
}
