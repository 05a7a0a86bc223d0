import type { ComponentProps, ReactElement } from 'react';

import type { PlansTrigger } from '@/domain/offers';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { OfferList } from './OfferList';
import { PlansHeadline } from './PlansHeadline';
import { PlansSkeleton } from './PlansSkeleton';
import { PurchaseFooter } from './PurchaseFooter';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';

interface PlansContentProps extends ComponentProps<typeof PurchaseFooter> {
  trigger: PlansTrigger;
  isLoading: boolean;
}

export function PlansContent({ trigger, isLoading, ...footerProps }: PlansContentProps): ReactElement {
  // With little room, a fixed footer would hide most of the offers.
  const isFooterScrolled = useIsNarrowWindow();
  if (isLoading) {
    return (
      <ScrollContent>
        <PlansSkeleton />
      </ScrollContent>
    );
  }

  const footer = <PurchaseFooter {...footerProps} />;
  return (
    <>
      <ScrollContent>
        <PlansHeadline trigger={trigger} />
        <OfferList selection={footerProps.selection} />
        {isFooterScrolled && footer}
      </ScrollContent>
      {!isFooterScrolled && <FixedContent>{footer}</FixedContent>}
    </>
  );
}
