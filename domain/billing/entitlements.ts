import { z } from 'zod';

import {
  type ContentFormat,
  DEFAULT_MIN_TIERS,
  isPlanAtLeast,
  type Plan,
  planPeriodSchema,
  PLANS,
  planSchema,
} from './plans';
import { idSchema, timestampSchema } from '../common/primitives';

/** One source of a plan: a store subscription or an operator's grant. */
const planGrantSchema = z.object({
  plan: planSchema,
  /** Null for an operator's grant. */
  planPeriod: planPeriodSchema.nullable(),
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
});
export type PlanGrant = z.infer<typeof planGrantSchema>;

/** The fields of `users/{uid}` that decide access. Only billing code and the operator command write them. */
export const storedGrantsSchema = z.object({
  planGrants: z.record(z.string(), planGrantSchema).default({}),
  purchasedTitleIds: z.array(idSchema).default([]),
});
export type StoredGrants = z.infer<typeof storedGrantsSchema>;

export const entitlementsSchema = z.object({
  plan: planSchema,
  planPeriod: planPeriodSchema.nullable(),
  /** When the plan renews, or ends if `willRenew` is false. */
  planRenewsAt: timestampSchema.nullable(),
  willRenew: z.boolean(),
  purchasedTitleIds: z.array(idSchema),
});
export type Entitlements = z.infer<typeof entitlementsSchema>;

export const NO_ENTITLEMENTS: Entitlements = {
  plan: 'none',
  planPeriod: null,
  planRenewsAt: null,
  willRenew: false,
  purchasedTitleIds: [],
};

export interface GatedItem {
  id: string;
  minTier: Partial<Record<ContentFormat, Plan>>;
}

/** Selects the highest unexpired grant. It runs on each request, so a lost webhook cannot extend a plan. */
export function resolveEntitlements({ planGrants, purchasedTitleIds }: StoredGrants, nowMs: number): Entitlements {
  const [grant] = Object.values(planGrants)
    .filter(({ expiresAt }) => expiresAt > nowMs)
    .sort((left, right) => PLANS.indexOf(right.plan) - PLANS.indexOf(left.plan) || right.expiresAt - left.expiresAt);
  if (!grant) return { ...NO_ENTITLEMENTS, purchasedTitleIds };

  const { plan, planPeriod, expiresAt, willRenew } = grant;
  return { plan, planPeriod, planRenewsAt: expiresAt, willRenew, purchasedTitleIds };
}

export function getMinTier(item: GatedItem, format: ContentFormat): Plan {
  return item.minTier[format] ?? DEFAULT_MIN_TIERS[format];
}

/** True for the formats that buying a title unlocks. */
export function isTitleFormat(format: ContentFormat): boolean {
  return format === 'ebook' || format === 'audio';
}

export function canAccessFormat(entitlements: Entitlements, item: GatedItem, format: ContentFormat): boolean {
  if (isTitleFormat(format) && entitlements.purchasedTitleIds.includes(item.id)) return true;
  return isPlanAtLeast(entitlements.plan, getMinTier(item, format));
}
