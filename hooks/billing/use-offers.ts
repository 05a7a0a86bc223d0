import { useEffect, useState } from 'react';

import type { Subscription } from '@/domain/billing/billing';
import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { PlanPeriod } from '@/domain/billing/plans';
import {
  calculateAnnualSavingPercent,
  getDefaultOfferId,
  getDefaultPeriod,
  listOffers,
  type Offer,
  type OfferContext,
  type OfferId,
  type PlansTrigger,
} from '@/services/billing/offers';

import { useCurrentPlan } from './use-current-plan';
import { usePendingOrders } from './use-pending-orders';
import { useProducts } from './use-products';
import { useAccount } from '../account/use-account';
import { useCurrentPathway, usePathwayStatus } from '../pathway/use-pathway';

/** How long Plans shows its skeleton while it loads the plan and the pathway. After that only the purchase button waits. */
const PLAN_CHECK_SKELETON_MS = 1000;

export interface OfferSelection {
  offers: Offer[];
  selectedOffer: Offer | undefined;
  selectOffer(offerId: OfferId): void;
  planPeriod: PlanPeriod;
  selectPeriod(planPeriod: PlanPeriod): void;
  annualSavingPercent: number;
  subscription: Subscription | null;
  /** The terms of a plan depend on `subscription`, so none is sold while it is being checked or failed to load. */
  planCheck: { isChecking: boolean; error: Error | null; refetch(): void };
  isLoading: boolean;
  refetch(): void;
}

function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

/** Also refreshes the entitlements, because every paywall calls this hook. */
export function useOffers(trigger: PlansTrigger): OfferSelection {
  const pendingOrders = usePendingOrders();
  const entitlements = useAccount() ?? NO_ENTITLEMENTS;
  const { currentPlan, ...planCheck } = useCurrentPlan();
  const pathway = useCurrentPathway();
  const { status: pathwayStatus, error: pathwayError } = usePathwayStatus(pathway);
  const isPlanCheckSlow = useHasElapsed(PLAN_CHECK_SKELETON_MS);
  const { data: products = [], isPending, refetch } = useProducts(trigger.item?.id);
  const [chosenOfferId, selectOffer] = useState<OfferId>();
  const [chosenPeriod, selectPeriod] = useState<PlanPeriod>();

  const subscription = currentPlan?.subscription ?? null;
  const pathwaySteps = pathwayStatus?.steps.filter(({ state }) => state !== 'unavailable') ?? [];
  const isPathwayLoading = pathway !== null && !pathwayStatus && !pathwayError;
  const context: OfferContext = { ...trigger, entitlements, subscription, products, pendingOrders, pathwaySteps };
  const planPeriod = chosenPeriod ?? getDefaultPeriod(context);
  const offers = listOffers(context, planPeriod);
  const selectedOfferId = chosenOfferId ?? getDefaultOfferId(context);

  return {
    offers,
    selectedOffer: offers.find(({ id }) => id === selectedOfferId),
    selectOffer,
    planPeriod,
    selectPeriod,
    annualSavingPercent: calculateAnnualSavingPercent(products),
    subscription,
    planCheck,
    isLoading: isPending || ((planCheck.isChecking || isPathwayLoading) && !isPlanCheckSlow),
    refetch: () => void refetch(),
  };
}
