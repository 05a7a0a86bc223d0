import type { ComponentProps, ReactElement } from 'react';

import type { PlansTriggerResult } from '@/hooks/billing/use-plans-trigger';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { PlansTrigger } from '@/services/billing/offers';

import { OfferList } from './OfferList';
import { PendingOrderBanner } from './PendingOrderBanner';
import { PlansHeadline } from './PlansHeadline';
import { PlansSkeleton } from './PlansSkeleton';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseTerms } from './PurchaseTerms';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';

interface PlansContentProps extends ComponentProps<typeof PurchaseButton>, ComponentProps<typeof PurchaseTerms> {
  trigger: PlansTrigger;
  itemFailure: PlansTriggerResult['itemFailure'];
  isLoading: boolean;
}

export function PlansContent({
  trigger,
  itemFailure,
  isLoading,
  selection,
  onOpenLegal,
  ...buttonProps
}: PlansContentProps): ReactElement {
  // In a narrow window, fixed terms would cover most of the offers.
  const areTermsScrolled = useIsNarrowWindow();
  if (isLoading) {
    return (
      <ScrollContent>
        <PlansSkeleton />
      </ScrollContent>
    );
  }

  const pendingOrder = selection.offers.map((offer) => offer.pendingOrder).find(Boolean);
  const terms = <PurchaseTerms selection={selection} onOpenLegal={onOpenLegal} />;
  return (
    <>
      <ScrollContent>
        <PlansHeadline trigger={trigger} />
        {itemFailure && <ErrorBanner title="This title’s offers didn’t load" {...itemFailure} />}
        {pendingOrder && <PendingOrderBanner order={pendingOrder} />}
        <OfferList selection={selection} isTitleFirst={trigger.format === undefined} />
        {areTermsScrolled && terms}
      </ScrollContent>
      <FixedContent>
        <PurchaseButton selection={selection} {...buttonProps} />
        {!areTermsScrolled && terms}
      </FixedContent>
    </>
  );
}
