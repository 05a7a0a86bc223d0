import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct } from '@/domain/billing/products';
import type { CurrentPlan } from '@/hooks/billing/use-current-plan';
import { usePendingOrders } from '@/hooks/billing/use-pending-orders';
import { useRestorePurchases } from '@/hooks/billing/use-restore-purchases';
import { isResumable } from '@/services/billing/offers';

import { CurrentPlanCard } from './CurrentPlanCard';
import { OtherSubscriptionCard } from './OtherSubscriptionCard';
import { PendingOrderBanner } from './PendingOrderBanner';
import { RowGroup } from '../account/RowGroup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

interface SubscriptionDetailsProps extends CurrentPlan {
  onOpenPlans(): void;
  onResumePlan(): void;
  onOpenStorePage(url: string): void;
}

export function SubscriptionDetails({
  entitlements,
  subscription,
  otherSubscriptions,
  onOpenPlans,
  onResumePlan,
  onOpenStorePage,
}: SubscriptionDetailsProps): ReactElement {
  const restore = useRestorePurchases();
  const pendingOrder = usePendingOrders().find(({ productId }) => findPlanProduct(productId));
  const subscriptions = subscription ? [subscription, ...otherSubscriptions] : [];
  // `planPeriod` is null when an operator's grant outranks every subscription.
  const planSubscription = entitlements.planPeriod === null ? null : subscription;
  const managementUrl = planSubscription?.managementUrl;
  const renewingCount = subscriptions.filter(({ nextProductId }) => nextProductId !== null).length;
  const canResume = planSubscription !== null && isResumable(planSubscription) && !pendingOrder;

  return (
    <>
      {pendingOrder && <PendingOrderBanner order={pendingOrder} />}
      {renewingCount > 1 && (
        <Banner
          icon="alert-circle-outline"
          title={`You’re paying for ${renewingCount} subscriptions`}
          message="You only need one. Cancel the other in its store, where you can also ask for a refund."
        />
      )}
      {subscription?.isInGracePeriod && (
        <Banner
          icon="card-outline"
          title="Your last payment failed"
          message="Update your payment method in the store to keep your plan."
        />
      )}
      <CurrentPlanCard entitlements={entitlements} subscription={planSubscription} />
      {subscriptions
        .filter((other) => other !== planSubscription)
        .map((other, index) => (
          <OtherSubscriptionCard key={index} subscription={other} onOpenStorePage={onOpenStorePage} />
        ))}
      {canResume && <Button variant="gold" label={`Keep ${PLAN_NAMES[entitlements.plan]}`} onPress={onResumePlan} />}
      <Button
        variant={canResume ? 'secondary' : 'gold'}
        label={entitlements.plan === 'none' ? 'See plans' : 'Change plan'}
        onPress={onOpenPlans}
      />
      <RowGroup>
        {managementUrl && (
          <ListRow
            role="link"
            icon="storefront-outline"
            label="Manage in the store"
            description="Cancel, resume or change how you pay"
            accessory={<Icon name="open-outline" size="sm" color="tertiaryText" />}
            onPress={() => onOpenStorePage(managementUrl)}
          />
        )}
        <ListRow
          icon="refresh"
          label="Restore purchases"
          description="If something you paid for is missing"
          accessory={null}
          disabled={restore.isPending}
          onPress={restore.mutate}
        />
      </RowGroup>
    </>
  );
}

export function SubscriptionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={5 * SIZES.control} radius="card" />
      <SkeletonBlock height={SIZES.control} radius="control" />
      <SkeletonBlock height={2 * SIZES.control} radius="card" />
    </Skeleton>
  );
}
