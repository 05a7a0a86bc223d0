import { millisecondsInDay } from 'date-fns/constants';
import type { Auth } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { addPlanEnd, endTimesSchema } from '@/domain/billing/end-times';
import { type PlanGrant, storedGrantsSchema } from '@/domain/billing/entitlements';
import { PAID_PLANS } from '@/domain/billing/plans';
import type { Clock } from '@/domain/common/clock';
import { formatValidationError } from '@/domain/common/validation';

import { assertEmailVerified, getAccountByEmail } from './command/accounts';

const grantOptionsSchema = z.object({
  plan: z.string().trim().toLowerCase().pipe(z.enum(PAID_PLANS)),
  until: z.iso.date('must be a date written as YYYY-MM-DD'),
});

/** Builds a grant that lasts through the whole UTC day `until`. */
export function parsePlanGrant(options: { plan?: string; until?: string }, nowMs: number): PlanGrant {
  const result = grantOptionsSchema.safeParse(options);
  if (!result.success) throw new Error(formatValidationError(result.error));

  const { plan, until } = result.data;
  const expiresAt = Date.parse(until) + millisecondsInDay - 1;
  if (expiresAt <= nowMs) throw new Error(`until "${until}" is in the past`);
  return { plan, planPeriod: null, expiresAt, willRenew: false };
}

/** Replaces the account's operator grant, or removes it when `grant` is null. Store purchases are untouched. */
export async function setOperatorGrant(
  { auth, clock, firestore }: { auth: Auth; clock: Clock; firestore: Firestore },
  email: string,
  grant: PlanGrant | null,
): Promise<void> {
  const user = await getAccountByEmail(auth, email);
  if (grant) assertEmailVerified(user);

  const document = firestore.collection('users').doc(user.uid);
  await firestore.runTransaction(async (transaction) => {
    const fields = (await transaction.get(document)).data() ?? {};
    const previousGrant = storedGrantsSchema.parse(fields).planGrants.operator;
    transaction.set(document, { planGrants: { operator: grant ?? FieldValue.delete() } }, { merge: true });
    if (!previousGrant || previousGrant.plan === grant?.plan) return;

    const endedAt = Math.min(previousGrant.expiresAt, clock.getNowMs());
    const { planEndTimes } = addPlanEnd(endTimesSchema.parse(fields), previousGrant.plan, endedAt);
    transaction.update(document, { planEndTimes });
  });
}
