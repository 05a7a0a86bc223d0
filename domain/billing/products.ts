import { z } from 'zod';

import { isPlanAtLeast, PAID_PLANS, type PaidPlan, type PlanPeriod, planPeriodSchema } from './plans';
import type { Title } from '../catalog/catalog';
import { idSchema } from '../common/primitives';

const TITLE_PRODUCT_PREFIX = 'title.';

/** The characters that both stores accept. */
export const productIdSchema = z.string().regex(/^[a-z0-9][a-z0-9._]{0,99}$/);

export const priceSchema = z.object({ amount: z.number().nonnegative(), currency: z.string().length(3) });
export type Price = z.infer<typeof priceSchema>;

/** Something that a store sells, at the price of the member's storefront. */
export const productSchema = z.object({ store: idSchema, productId: productIdSchema, price: priceSchema });
export type Product = z.infer<typeof productSchema>;

export interface PlanProduct {
  productId: string;
  plan: PaidPlan;
  planPeriod: PlanPeriod;
}

export function getPlanProductId(plan: PaidPlan, planPeriod: PlanPeriod): string {
  return `plan.${plan}.${planPeriod}`;
}

export const PLAN_PRODUCTS: readonly PlanProduct[] = PAID_PLANS.flatMap((plan) =>
  planPeriodSchema.options.map((planPeriod) => ({ productId: getPlanProductId(plan, planPeriod), plan, planPeriod })),
);

export function findPlanProduct(productId: string | null): PlanProduct | undefined {
  return PLAN_PRODUCTS.find((product) => product.productId === productId);
}

/** An upgrade applies at once. Any other change of plan or period applies when the paid period ends. */
export function isPlanUpgrade(currentProductId: string, productId: string): boolean {
  return !isPlanAtLeast(findPlanProduct(currentProductId)?.plan ?? 'none', findPlanProduct(productId)?.plan ?? 'none');
}

/** True when a pending order of one product blocks the other: both are plans, or they are the same title. */
export function areOrdersExclusive(leftProductId: string, rightProductId: string): boolean {
  return leftProductId === rightProductId || Boolean(findPlanProduct(leftProductId) && findPlanProduct(rightProductId));
}

/** Google Play allows no hyphen in a product ID, and a title's ID has no underscore, so the mapping is reversible. */
export function getTitleProductId(titleId: string): string {
  return TITLE_PRODUCT_PREFIX + titleId.replaceAll('-', '_');
}

/** Returns null for a product that is not a title. */
export function getProductTitleId(productId: string): string | null {
  if (!productId.startsWith(TITLE_PRODUCT_PREFIX)) return null;
  return idSchema.safeParse(productId.slice(TITLE_PRODUCT_PREFIX.length).replaceAll('_', '-')).data ?? null;
}

export function isTitleOnSale(title: Pick<Title, 'isListed' | 'price'>): boolean {
  return title.isListed && title.price > 0;
}

export function formatPrice({ amount, currency }: Price): string {
  return amount.toLocaleString(undefined, { style: 'currency', currency });
}
