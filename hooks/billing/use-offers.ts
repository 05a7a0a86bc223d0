import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Subscription } from '@/domain/billing/billing';
import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { PlanPeriod } from '@/domain/billing/plans';
import {
  calculateAnnualSavingPercent,
  getDefaultOfferId,
  listOffers,
  type Offer,
  type OfferContext,
  type OfferId,
  type PlansTrigger,
} from '@/services/billing/offers';

import { useCurrentPlan } from './use-current-plan';
import { useProducts } from './use-products';
import { useAccount } from '../account/use-account';

export interface OfferSelection {
  offers: Offer[];
  selectedOffer: Offer | undefined;
  selectOffer(offerId: OfferId): void;
  planPeriod: PlanPeriod;
  selectPeriod(planPeriod: PlanPeriod): void;
  annualSavingPercent: number;
  subscription: Subscription | null;
  isLoading: boolean;
  refetch(): void;
}

export function useOffers(trigger: PlansTrigger): OfferSelection {
  const { receipts } = useStore(useServices().checkout.receiptStore);
  const entitlements = useAccount() ?? NO_ENTITLEMENTS;
  const subscription = useCurrentPlan().currentPlan?.subscription ?? null;
  const { data: products = [], isPending, refetch } = useProducts(trigger.item?.id);
  const [chosenOfferId, selectOffer] = useState<OfferId>();
  const [chosenPeriod, selectPeriod] = useState<PlanPeriod>();

  const pendingProductIds = receipts.map(({ productId }) => productId);
  const context: OfferContext = { ...trigger, entitlements, subscription, products, pendingProductIds };
  const planPeriod = chosenPeriod ?? entitlements.planPeriod ?? 'annual';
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
    isLoading: isPending,
    refetch: () => void refetch(),
  };
}
