import { monthsInYear } from 'date-fns/constants';
import { formatDate } from 'date-fns/format';

import type { Subscription } from '@/domain/billing/billing';
import { type Entitlements, getMinTier } from '@/domain/billing/entitlements';
import {
  type ContentFormat,
  DEFAULT_MIN_TIERS,
  isPlanAtLeast,
  PAID_PLANS,
  type PaidPlan,
  type Plan,
  PLAN_NAMES,
  type PlanPeriod,
} from '@/domain/billing/plans';
import {
  formatPrice,
  getPlanProductId,
  getTitleProductId,
  isPlanUpgrade,
  type Price,
  type Product,
} from '@/domain/billing/products';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { getDailyQuestionLimit } from '@/domain/companion/companion';

export const PERIOD_NOUNS: Record<PlanPeriod, string> = { monthly: 'month', annual: 'year' };

const PLAN_DESCRIPTIONS: Record<PaidPlan, string> = {
  explorer: 'Every ebook',
  strategist: 'Ebooks, audiobooks and courses',
  visionary: `Strategist, plus worksheets and ${getDailyQuestionLimit('visionary')} questions a day`,
};

/** What brought the member to Plans. */
export interface PlansTrigger {
  item?: CatalogItem;
  format?: ContentFormat;
  reason?: 'companionLimit';
}

export interface OfferContext extends PlansTrigger {
  entitlements: Entitlements;
  subscription: Subscription | null;
  products: readonly Product[];
  pendingProductIds: readonly string[];
}

export type OfferId = PaidPlan | 'title';

export interface Offer {
  id: OfferId;
  name: string;
  description: string;
  /** Null for a title. */
  planPeriod: PlanPeriod | null;
  /** Undefined when the store does not list it. */
  product: Product | undefined;
  /** An `insufficient` plan can be bought, and does not unlock what the member came for. */
  status: 'available' | 'insufficient' | 'current' | 'scheduled' | 'owned' | 'pending';
}

/** Returns the lowest plan that unlocks what the member came for. */
export function getRequiredPlan({ item, format, reason }: PlansTrigger): Plan {
  if (reason === 'companionLimit') return 'visionary';
  if (!format) return 'none';
  return item ? getMinTier(item, format) : DEFAULT_MIN_TIERS[format];
}

function findProduct(products: readonly Product[], productId: string): Product | undefined {
  return products.find((product) => product.productId === productId);
}

function getPlanStatus(context: OfferContext, plan: PaidPlan, planPeriod: PlanPeriod): Offer['status'] {
  const { entitlements, pendingProductIds, subscription } = context;
  const productId = getPlanProductId(plan, planPeriod);
  if (entitlements.plan === plan && (entitlements.planPeriod ?? planPeriod) === planPeriod) return 'current';
  if (subscription?.nextProductId === productId) return 'scheduled';
  if (pendingProductIds.includes(productId)) return 'pending';
  return isPlanAtLeast(plan, getRequiredPlan(context)) ? 'available' : 'insufficient';
}

function describeFormats({ hasEbook, hasAudio }: CatalogItem): string {
  if (hasEbook && hasAudio) return 'Ebook and audio';
  return hasEbook ? 'Ebook' : 'Audiobook';
}

function createTitleOffer(context: OfferContext, item: CatalogItem): Offer {
  const productId = getTitleProductId(item.id);
  const unownedStatus = context.pendingProductIds.includes(productId) ? 'pending' : 'available';
  return {
    id: 'title',
    name: 'Buy this title once',
    description: `${describeFormats(item)}, yours to keep`,
    planPeriod: null,
    product: findProduct(context.products, productId),
    status: context.entitlements.purchasedTitleIds.includes(item.id) ? 'owned' : unownedStatus,
  };
}

/** Lists the three plans, and then the title in context if the store sells it. */
export function listOffers(context: OfferContext, planPeriod: PlanPeriod): Offer[] {
  const planOffers = PAID_PLANS.map((plan): Offer => ({
    id: plan,
    name: PLAN_NAMES[plan],
    description: PLAN_DESCRIPTIONS[plan],
    planPeriod,
    product: findProduct(context.products, getPlanProductId(plan, planPeriod)),
    status: getPlanStatus(context, plan, planPeriod),
  }));
  const titleOffer = context.item && createTitleOffer(context, context.item);
  return titleOffer?.product ? [...planOffers, titleOffer] : planOffers;
}

/** Preselects what the member asked for, or else the cheapest plan that unlocks it. */
export function getDefaultOfferId(context: OfferContext): OfferId {
  const { entitlements, format, item, products } = context;
  if (item && !format && findProduct(products, getTitleProductId(item.id))) return 'title';

  const requiredPlan = getRequiredPlan(context);
  if (requiredPlan !== 'none') return requiredPlan;
  return isPlanAtLeast(entitlements.plan, 'strategist') ? 'visionary' : 'strategist';
}

export function calculateMonthlyPrice(annualPrice: Price): Price {
  return { ...annualPrice, amount: annualPrice.amount / monthsInYear };
}

/** Returns the saving that holds for every plan, rounded down. */
export function calculateAnnualSavingPercent(products: readonly Product[]): number {
  const savingRatios = PAID_PLANS.map((plan) => {
    const monthly = findProduct(products, getPlanProductId(plan, 'monthly'));
    const annual = findProduct(products, getPlanProductId(plan, 'annual'));
    return monthly && annual ? 1 - calculateMonthlyPrice(annual.price).amount / monthly.price.amount : 0;
  });
  return Math.floor(100 * Math.min(...savingRatios));
}

/** Formats a price with its period, if it has one: "$5.99 a month". */
export function formatCharge(price: Price, planPeriod: PlanPeriod | null): string {
  return planPeriod ? `${formatPrice(price)} a ${PERIOD_NOUNS[planPeriod]}` : formatPrice(price);
}

/** States what the member will be charged, and when. */
export function describeCharge(
  { name, planPeriod }: Offer,
  { productId, price }: Product,
  subscription: Subscription | null,
): { actionLabel: string; terms: string } {
  if (!planPeriod) return { actionLabel: `Buy for ${formatPrice(price)}`, terms: 'One payment. No subscription.' };

  const charge = `${name} for ${formatCharge(price, planPeriod)}`;
  const terms = `Renews each ${PERIOD_NOUNS[planPeriod]} until you cancel.`;
  if (!subscription) return { actionLabel: `Get ${charge}`, terms };
  return isPlanUpgrade(subscription.productId, productId)
    ? { actionLabel: `Get ${charge}`, terms: `Replaces your plan today. ${terms}` }
    : { actionLabel: `Switch to ${charge}`, terms: `Starts on ${formatDate(subscription.expiresAt, 'PP')}. ${terms}` };
}
