import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import type { CurrentPlan } from '@/hooks/billing/use-current-plan';
import { useRestorePurchases } from '@/hooks/billing/use-restore-purchases';

import { CurrentPlanCard } from './CurrentPlanCard';
import { RowGroup } from '../account/RowGroup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

interface SubscriptionDetailsProps extends CurrentPlan {
  onOpenPlans(): void;
  onOpenStorePage(url: string): void;
}

export function SubscriptionDetails({
  entitlements,
  subscription,
  onOpenPlans,
  onOpenStorePage,
}: SubscriptionDetailsProps): ReactElement {
  const restore = useRestorePurchases();
  const managementUrl = subscription?.managementUrl;
  return (
    <>
      {subscription?.isInGracePeriod && (
        <Banner
          icon="card-outline"
          title="Your last payment failed"
          message="Update your payment method in the store to keep your plan."
        />
      )}
      <CurrentPlanCard entitlements={entitlements} subscription={subscription} />
      <Button variant="gold" label={entitlements.plan === 'none' ? 'See plans' : 'Change plan'} onPress={onOpenPlans} />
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
