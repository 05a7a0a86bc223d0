import { z } from 'zod';

import { type GatedItem, getMinTier, isTitleFormat, type PlanGrant } from './entitlements';
import { type ContentFormat, isPlanAtLeast, PLANS, planSchema } from './plans';
import { timestampSchema } from '../common/primitives';

/** When the member last lost each plan and each purchased title. The grace period of downloads starts there. */
export const endTimesSchema = z.object({
  planEndTimes: z.partialRecord(planSchema, timestampSchema).default({}),
  titleEndTimes: z.record(z.string(), timestampSchema).default({}),
});
export type EndTimes = z.infer<typeof endTimesSchema>;

export const NO_END_TIMES: EndTimes = { planEndTimes: {}, titleEndTimes: {} };

/** Keeps the later of the stored time and `endedAt`. */
export function addPlanEnd(endTimes: EndTimes, plan: PlanGrant['plan'], endedAt: number): EndTimes {
  const { planEndTimes } = endTimes;
  return { ...endTimes, planEndTimes: { ...planEndTimes, [plan]: Math.max(planEndTimes[plan] ?? 0, endedAt) } };
}

export function addTitleEnd(endTimes: EndTimes, titleId: string, endedAt: number): EndTimes {
  const { titleEndTimes } = endTimes;
  return {
    ...endTimes,
    titleEndTimes: { ...titleEndTimes, [titleId]: Math.max(titleEndTimes[titleId] ?? 0, endedAt) },
  };
}

/** A grant expires without a write, so its end is added when it is read. */
export function addExpiredGrants(endTimes: EndTimes, planGrants: readonly PlanGrant[], nowMs: number): EndTimes {
  return planGrants
    .filter(({ expiresAt }) => expiresAt <= nowMs)
    .reduce((result, { plan, expiresAt }) => addPlanEnd(result, plan, expiresAt), endTimes);
}

/** Returns when the last entitlement that included `format` of `item` ended, or null when none is recorded. */
export function findAccessEnd(endTimes: EndTimes, item: GatedItem, format: ContentFormat): number | null {
  const includingPlans = PLANS.filter((plan) => isPlanAtLeast(plan, getMinTier(item, format)));
  const candidates = includingPlans.map((plan) => endTimes.planEndTimes[plan]);
  if (isTitleFormat(format)) candidates.push(endTimes.titleEndTimes[item.id]);
  const recordedTimes = candidates.filter((endedAt) => endedAt !== undefined);
  return recordedTimes.length > 0 ? Math.max(...recordedTimes) : null;
}
