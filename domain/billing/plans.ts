import { z } from 'zod';

export const PAID_PLANS = ['explorer', 'strategist', 'visionary'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

/** In ascending order: each plan includes everything in the plans before it. */
export const PLANS = ['none', ...PAID_PLANS] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export const planPeriodSchema = z.enum(['monthly', 'annual']);
export type PlanPeriod = z.infer<typeof planPeriodSchema>;

export const PLAN_NAMES: Record<Plan, string> = {
  none: 'No plan',
  explorer: 'Explorer',
  strategist: 'Strategist',
  visionary: 'Visionary',
};

export const contentFormatSchema = z.enum(['ebook', 'audio', 'course', 'worksheet']);
export type ContentFormat = z.infer<typeof contentFormatSchema>;

/** An editor may lower an item's `minTier` from these values and may not raise it. */
export const DEFAULT_MIN_TIERS: Record<ContentFormat, Plan> = {
  ebook: 'explorer',
  audio: 'strategist',
  course: 'strategist',
  worksheet: 'visionary',
};

export function isPlanAtLeast(plan: Plan, minTier: Plan): boolean {
  return PLANS.indexOf(plan) >= PLANS.indexOf(minTier);
}
