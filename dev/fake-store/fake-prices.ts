import type { PaidPlan, PlanPeriod } from '@/domain/billing/plans';
import type { Price } from '@/domain/billing/products';

const PLAN_PRICES_USD: Record<PaidPlan, Record<PlanPeriod, number>> = {
  explorer: { monthly: 5.99, annual: 47.99 },
  strategist: { monthly: 11.99, annual: 95.99 },
  visionary: { monthly: 19.99, annual: 159.99 },
};

export function getFakePlanPrice(plan: PaidPlan, planPeriod: PlanPeriod): Price {
  return { amount: PLAN_PRICES_USD[plan][planPeriod], currency: 'USD' };
}
