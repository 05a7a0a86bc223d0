import { z } from 'zod';

import type { PlanGrant, StoredGrants } from '@/domain/billing/entitlements';
import { PLANS } from '@/domain/billing/plans';
import { findPlanProduct, getProductTitleId } from '@/domain/billing/products';

import { storeEventSchema } from './store-event';
import { getAccessEnd, getCurrentStatus, getNextProductId } from './transaction-state';

/** A document of `users/{uid}/purchases`: the state of one title purchase or one subscription. */
export const transactionRecordSchema = storeEventSchema.extend({
  id: z.string(),
  userId: z.string(),
  store: z.string(),
  /** The status and product for which the member was last considered for an email. */
  notifiedOutcome: z.string().nullable(),
});
export type TransactionRecord = z.infer<typeof transactionRecordSchema>;

/** Derives everything that a member's store transactions grant. */
export function deriveStoreGrants(records: readonly TransactionRecord[]): StoredGrants {
  const planGrants: Record<string, PlanGrant> = {};
  const titleIds = new Set<string>();
  for (const record of records.filter(({ status }) => status === 'paid')) {
    const planProduct = findPlanProduct(record.productId);
    const titleId = getProductTitleId(record.productId);
    if (titleId) titleIds.add(titleId);
    if (planProduct && record.expiresAt !== null) {
      const { plan, planPeriod } = planProduct;
      planGrants[record.id] = {
        plan,
        planPeriod,
        expiresAt: getAccessEnd(record),
        willRenew: getNextProductId(record) !== null,
      };
    }
  }
  return { planGrants, purchasedTitleIds: [...titleIds].sort() };
}

function getPlanRank({ productId }: TransactionRecord): number {
  return PLANS.indexOf(findPlanProduct(productId)?.plan ?? 'none');
}

/** Sorts as `resolveEntitlements` does, so the first subscription is the one whose plan applies. */
export function listActiveSubscriptions(records: readonly TransactionRecord[], nowMs: number): TransactionRecord[] {
  return records
    .filter((record) => findPlanProduct(record.productId) && getCurrentStatus(record, nowMs) === 'paid')
    .sort((left, right) => getPlanRank(right) - getPlanRank(left) || getAccessEnd(right) - getAccessEnd(left));
}
