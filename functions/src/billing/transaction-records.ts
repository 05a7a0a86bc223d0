import { z } from 'zod';

import { type Purchase, purchaseStatusSchema } from '@/domain/billing/billing';
import type { PlanGrant, StoredGrants } from '@/domain/billing/entitlements';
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

export function findActiveSubscription(
  records: readonly TransactionRecord[],
  nowMs: number,
): TransactionRecord | undefined {
  return records.find((record) => findPlanProduct(record.productId) && getCurrentStatus(record, nowMs) === 'paid');
}

export function selectTitlePurchases(records: readonly TransactionRecord[]): Purchase[] {
  return records.flatMap(({ id, userId, productId, price, status, providerRef, purchasedAt }) => {
    const titleId = getProductTitleId(productId);
    if (!titleId) return [];
    const { amount = null, currency = null } = price ?? {};
    return {
      id,
      userId,
      titleId,
      amount,
      currency,
      status: purchaseStatusSchema.parse(status),
      providerRef,
      purchasedAt,
    };
  });
}
