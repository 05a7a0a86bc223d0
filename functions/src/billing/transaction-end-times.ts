import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { addPlanEnd, addTitleEnd, type EndTimes, endTimesSchema } from '@/domain/billing/end-times';
import { findPlanProduct, getProductTitleId } from '@/domain/billing/products';

import { getAccessEnd, type TransactionState } from './transaction-state';

function addProductEnd(endTimes: EndTimes, productId: string, endedAt: number): EndTimes {
  const planProduct = findPlanProduct(productId);
  if (planProduct) return addPlanEnd(endTimes, planProduct.plan, endedAt);
  const titleId = getProductTitleId(productId);
  return titleId === null ? endTimes : addTitleEnd(endTimes, titleId, endedAt);
}

/** Returns when `state` stopped the transaction's earlier product: at its expiry, or else when the store signed it. */
function getChangeTime(state: TransactionState): number {
  return state.status === 'expired' ? Math.min(getAccessEnd(state), state.signedAt) : state.signedAt;
}

/** Records the end of what `previous` granted. Only the first event to end it counts, so a repeat extends nothing. */
export function addTransactionEnd(endTimes: EndTimes, previous: TransactionState, state: TransactionState): EndTimes {
  if (previous.status !== 'paid') return endTimes;
  return addProductEnd(endTimes, previous.productId, Math.min(getAccessEnd(previous), getChangeTime(state)));
}

/**
 * Reads the end times of `users/{uid}`. A document with `purchasedTitleIds` and no `titleEndTimes` predates them, so
 * they are derived from its transactions until the next store event writes them.
 */
export async function readEndTimes(
  user: DocumentSnapshot,
  listRecords: () => Promise<readonly TransactionState[]>,
): Promise<EndTimes> {
  const endTimes = endTimesSchema.parse(user.data() ?? {});
  if (user.get('purchasedTitleIds') === undefined || user.get('titleEndTimes') !== undefined) return endTimes;

  return (await listRecords())
    .filter(({ status }) => status === 'expired' || status === 'refunded')
    .reduce(
      (result, record) => addProductEnd(result, record.productId, Math.min(getAccessEnd(record), record.signedAt)),
      endTimes,
    );
}
