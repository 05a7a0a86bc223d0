import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct } from '@/domain/billing/products';

import { StoreUnavailableError } from './billing-service';
import { getErrorMessage } from '../api/error-messages';

export const PAYMENT_FAILED_MESSAGE = 'Payment failed. You haven’t been charged.';
export const PURCHASE_ENDED_MESSAGE = 'The store reports that this purchase has ended or was refunded.';
export const PURCHASE_UNCONFIRMED_MESSAGE =
  'Your purchase didn’t go through. If you were charged, tap Restore purchases.';
const STORE_UNAVAILABLE_MESSAGE = 'The store isn’t available right now.';

const MESSAGE_BY_CODE = {
  already_owned: 'You already have this, so there’s nothing to pay.',
  invalid_receipt: 'We couldn’t verify this purchase. If you were charged, contact us from your profile.',
  not_on_sale: 'This title is no longer on sale.',
  order_pending: 'An earlier order is still in progress, so nothing more was ordered.',
  receipt_claimed: 'This purchase belongs to another Cairnway account. Sign in to that account to use it.',
  store_unavailable: STORE_UNAVAILABLE_MESSAGE,
  subscribed_in_other_store: 'Your plan is billed by another app store. Change it there, so you don’t pay twice.',
};

export function getCheckoutErrorMessage(error: unknown): string {
  return error instanceof StoreUnavailableError ? STORE_UNAVAILABLE_MESSAGE : getErrorMessage(error, MESSAGE_BY_CODE);
}

export function getConfirmationMessage(
  productId: string,
  status: 'paid' | 'scheduled',
  titleName = 'Your new title',
): string {
  const product = findPlanProduct(productId);
  if (!product) return `${titleName} is yours to keep.`;
  const planName = PLAN_NAMES[product.plan];
  return status === 'paid'
    ? `Your ${planName} plan is active.`
    : `Your ${product.planPeriod} ${planName} plan starts when the current period ends.`;
}
