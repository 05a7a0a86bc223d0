import { formatDate } from 'date-fns/format';

import type { Subscription } from '@/domain/billing/billing';
import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct } from '@/domain/billing/products';

import { PERIOD_NOUNS } from './offers';

/** Says what happens when the paid period ends. */
export function describeSubscription({ expiresAt, isInGracePeriod, nextProductId, productId }: Subscription): string {
  const date = formatDate(expiresAt, 'PP');
  const nextProduct = findPlanProduct(nextProductId);
  if (isInGracePeriod) return `Ends on ${date} unless the payment goes through.`;
  if (!nextProduct) return `Cancelled. Yours until ${date}.`;
  return nextProductId === productId
    ? `Billed each ${PERIOD_NOUNS[nextProduct.planPeriod]}. Renews on ${date}.`
    : `Changes to ${nextProduct.planPeriod} ${PLAN_NAMES[nextProduct.plan]} on ${date}.`;
}
