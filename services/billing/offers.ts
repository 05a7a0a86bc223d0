import { monthsInYear } from 'date-fns/constants';
import { formatDate } from 'date-fns/format';

import type { PendingOrder, Subscription } from '@/domain/billing/billing';
import { canAccessFormat, type Entitlements, getMinTier } from '@/domain/billing/entitlements';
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
  areOrdersExclusive,
  findPlanProduct,
  formatPrice,
  getPlanProductId,
  getTitleProductId,
  isPlanUpgrade,
  type PlanProduct,
  type Price,
  type Product,
} from '@/domain/billing/products';
import type { CatalogItem, TitleOrCourse } from '@/domain/catalog/catalog';

import {
  describeFeatures,
  getPathwayPlan,
  listPlanFeatures,
  type PathwayAccess,
  type PlanFeature,
} from './plan-comparison';

export const PERIOD_NOUNS: Record<PlanPeriod, string> = { monthly: 'month', annual: 'year' };
const PERIOD_SUFFIXES: Record<PlanPeriod, string> = { monthly: '/mo', annual: '/yr' };

export const OFFER_STATUS_LABELS: Partial<Record<Offer['status'], string>> = {
  current: 'Your plan',
  resumable: 'Your plan',
  owned: 'Owned',
  scheduled: 'Next plan',
  pending: 'Processing',
};

/** The content or the reason for which Plans was opened. */
export interface PlansTrigger {
  item?: TitleOrCourse;
  format?: ContentFormat;
  /**
   * `resume` preselects the subscription whose cancellation or downgrade the member wants to undo. `sampleEnd` comes
   * with the `item` and the `format` of the sample that ended.
   */
  reason?: 'companionLimit' | 'resume' | 'sampleEnd';
  /** With `sampleEnd`, the index in `listSections(item)` of the section that holds the first text after the sample. */
  nextSectionIndex?: number;
}

export type UnsettledOrder = Pick<PendingOrder, 'productId' | 'status'>;

export interface OfferContext extends PlansTrigger, PathwayAccess {
  subscription: Subscription | null;
  products: readonly Product[];
  pendingOrders: readonly UnsettledOrder[];
}

export type OfferId = PaidPlan | 'title';

export interface Offer {
  id: OfferId;
  name: string;
  description: string;
  /** Empty for a title. */
  features: PlanFeature[];
  /** Null for a title. */
  planPeriod: PlanPeriod | null;
  /** Undefined when the store does not list it. */
  product: Product | undefined;
  /**
   * An `insufficient` plan can be bought, and does not unlock what the member came for. `resumable` is the current
   * subscription while it is cancelled or about to change. `blocked` waits for the order in `pendingOrder`.
   */
  status: 'available' | 'insufficient' | 'current' | 'resumable' | 'scheduled' | 'owned' | 'pending' | 'blocked';
  /** The unsettled order of this title, or of any plan. */
  pendingOrder: UnsettledOrder | undefined;
}

/** Returns the lowest plan that satisfies `reason`, or that includes `format` of `item`. */
export function getRequiredPlan({ item, format, reason }: PlansTrigger): Plan {
  if (reason === 'companionLimit') return 'visionary';
  if (!format) return 'none';
  return item ? getMinTier(item, format) : DEFAULT_MIN_TIERS[format];
}

/** True when `entitlements` include the format or the limit that opened Plans. */
export function isTriggerUnlocked({ item, format, reason }: PlansTrigger, entitlements: Entitlements): boolean {
  if (reason === 'companionLimit') return entitlements.plan === 'visionary';
  return item !== undefined && format !== undefined && canAccessFormat(entitlements, item, format);
}

export function isResumable({ productId, nextProductId }: Subscription): boolean {
  return nextProductId !== productId;
}

function findPendingOrder({ pendingOrders }: OfferContext, productId: string): UnsettledOrder | undefined {
  return pendingOrders.find((order) => areOrdersExclusive(order.productId, productId));
}

function getPendingStatus(order: UnsettledOrder, productId: string): Offer['status'] {
  return order.productId === productId && order.status === 'pending' ? 'pending' : 'blocked';
}

function findProduct(products: readonly Product[], productId: string): Product | undefined {
  return products.find((product) => product.productId === productId);
}

function getPlanStatus(context: OfferContext, plan: PaidPlan, planPeriod: PlanPeriod): Offer['status'] {
  const { entitlements, subscription } = context;
  const productId = getPlanProductId(plan, planPeriod);
  const pendingOrder = findPendingOrder(context, productId);
  if (subscription?.productId === productId && isResumable(subscription)) {
    return pendingOrder ? getPendingStatus(pendingOrder, productId) : 'resumable';
  }
  if (entitlements.plan === plan && (entitlements.planPeriod ?? planPeriod) === planPeriod) return 'current';
  if (subscription?.nextProductId === productId) return subscription.productId === productId ? 'current' : 'scheduled';
  if (pendingOrder) return getPendingStatus(pendingOrder, productId);
  return isPlanAtLeast(plan, getRequiredPlan(context)) ? 'available' : 'insufficient';
}

function describeFormats({ hasEbook, hasAudio }: CatalogItem): string {
  if (hasEbook && hasAudio) return 'Ebook and audio';
  return hasEbook ? 'Ebook' : 'Audiobook';
}

function createTitleOffer(context: OfferContext, item: CatalogItem): Offer {
  const productId = getTitleProductId(item.id);
  const pendingOrder = findPendingOrder(context, productId);
  const unownedStatus = pendingOrder ? getPendingStatus(pendingOrder, productId) : 'available';
  return {
    id: 'title',
    name: 'Buy this title once',
    description: `${describeFormats(item)}, yours to keep`,
    features: [],
    planPeriod: null,
    product: findProduct(context.products, productId),
    status: context.entitlements.purchasedTitleIds.includes(item.id) ? 'owned' : unownedStatus,
    pendingOrder,
  };
}

function createPlanOffer(context: OfferContext, plan: PaidPlan, planPeriod: PlanPeriod): Offer {
  const productId = getPlanProductId(plan, planPeriod);
  const features = listPlanFeatures(context, plan);
  return {
    id: plan,
    name: PLAN_NAMES[plan],
    description: describeFeatures(features),
    features,
    planPeriod,
    product: findProduct(context.products, productId),
    status: getPlanStatus(context, plan, planPeriod),
    pendingOrder: findPendingOrder(context, productId),
  };
}

/** Lists the three plans, and then the title in context if the store sells it. */
export function listOffers(context: OfferContext, planPeriod: PlanPeriod): Offer[] {
  const planOffers = PAID_PLANS.map((plan) => createPlanOffer(context, plan, planPeriod));
  const titleOffer = context.item && createTitleOffer(context, context.item);
  return titleOffer?.product ? [...planOffers, titleOffer] : planOffers;
}

/** Returns the plan of a pending order, or that of `subscription` when `reason` is to resume it. */
function findFeaturedPlan({ pendingOrders, reason, subscription }: OfferContext): PlanProduct | undefined {
  const pendingPlan = pendingOrders.map(({ productId }) => findPlanProduct(productId)).find(Boolean);
  return pendingPlan ?? (reason === 'resume' ? findPlanProduct(subscription?.productId ?? null) : undefined);
}

export function getDefaultPeriod(context: OfferContext): PlanPeriod {
  return findFeaturedPlan(context)?.planPeriod ?? context.entitlements.planPeriod ?? 'annual';
}

/** True when `item` is a step of the pathway, or when Plans was opened without an item or a reason. */
function isForPathway({ item, format, reason, pathwaySteps }: OfferContext): boolean {
  return item ? pathwaySteps.some((step) => step.item.id === item.id) : !format && !reason;
}

/** Preselects the requested or pending offer, or else the cheapest plan that unlocks the requested content. */
export function getDefaultOfferId(context: OfferContext): OfferId {
  const { entitlements, format, item, products } = context;
  if (item && findProduct(products, getTitleProductId(item.id))) {
    const isTitleRequested = !format || findPendingOrder(context, getTitleProductId(item.id)) !== undefined;
    if (isTitleRequested) return 'title';
  }
  const featuredPlan = findFeaturedPlan(context);
  if (featuredPlan) return featuredPlan.plan;

  const requiredPlan = getRequiredPlan(context);
  const pathwayPlan = isForPathway(context) ? getPathwayPlan(context) : 'none';
  const needsPathwayPlan = !isPlanAtLeast(entitlements.plan, pathwayPlan) && isPlanAtLeast(pathwayPlan, requiredPlan);
  const cheapestPlan = needsPathwayPlan ? pathwayPlan : requiredPlan;
  if (cheapestPlan !== 'none') return cheapestPlan;
  return isPlanAtLeast(entitlements.plan, 'strategist') ? 'visionary' : 'strategist';
}

/** Returns the saving that holds for every plan, rounded down. */
export function calculateAnnualSavingPercent(products: readonly Product[]): number {
  const savingRatios = PAID_PLANS.map((plan) => {
    const monthly = findProduct(products, getPlanProductId(plan, 'monthly'));
    const annual = findProduct(products, getPlanProductId(plan, 'annual'));
    return monthly && annual ? 1 - annual.price.amount / monthsInYear / monthly.price.amount : 0;
  });
  return Math.floor(100 * Math.min(...savingRatios));
}

/** Formats a price with its period, if it has one: "$5.99 a month". */
export function formatCharge(price: Price, planPeriod: PlanPeriod | null): string {
  return planPeriod ? `${formatPrice(price)} a ${PERIOD_NOUNS[planPeriod]}` : formatPrice(price);
}

/** "$5.99/mo" */
export function formatShortCharge(price: Price, planPeriod: PlanPeriod | null): string {
  return formatPrice(price) + (planPeriod ? PERIOD_SUFFIXES[planPeriod] : '');
}

/** The whole offer in one line, for a screen reader. */
export function describeOffer({ name, product, planPeriod, description, status }: Offer): string {
  const charge = product && formatCharge(product.price, planPeriod);
  return [name, charge, description, OFFER_STATUS_LABELS[status]].filter(Boolean).join(', ');
}

/** States what the member will be charged, and when. */
export function describeCharge(
  { name, planPeriod, status }: Offer,
  { productId, price }: Product,
  subscription: Subscription | null,
): { actionLabel: string; terms: string } {
  if (!planPeriod) return { actionLabel: `Buy for ${formatPrice(price)}`, terms: 'One payment. No subscription.' };

  const charge = `${name} for ${formatCharge(price, planPeriod)}`;
  const terms = `Renews each ${PERIOD_NOUNS[planPeriod]} until you cancel.`;
  if (!subscription) return { actionLabel: `Get ${charge}`, terms };

  const date = formatDate(subscription.expiresAt, 'PP');
  if (status === 'resumable') {
    const resumeTerms = `No charge until ${date}. Then renews each ${PERIOD_NOUNS[planPeriod]}.`;
    return { actionLabel: `Keep ${charge}`, terms: resumeTerms };
  }
  return isPlanUpgrade(subscription.productId, productId)
    ? { actionLabel: `Get ${charge}`, terms: `Replaces your plan today. ${terms}` }
    : { actionLabel: `Switch to ${charge}`, terms: `Starts on ${date}. ${terms}` };
}
