import type { ReactElement } from 'react';

import type { Subscription } from '@/domain/billing/billing';
import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct } from '@/domain/billing/products';
import { describeSubscription } from '@/services/billing/subscription-wording';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface OtherSubscriptionCardProps {
  subscription: Subscription;
  onOpenStorePage(url: string): void;
}

/** A subscription that a store bills although another one, or an operator's grant, gives the current plan. */
export function OtherSubscriptionCard({ subscription, onOpenStorePage }: OtherSubscriptionCardProps): ReactElement {
  const { managementUrl, productId } = subscription;
  const planName = PLAN_NAMES[findPlanProduct(productId)?.plan ?? 'none'];
  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="label" color="goldText">
          Also subscribed
        </Text>
        <Text role="heading" variant="title">
          {planName}
        </Text>
        <Text color="secondaryText">{describeSubscription(subscription)}</Text>
      </Column>
      {managementUrl && (
        <Button
          isSmall
          role="link"
          variant="secondary"
          icon="open-outline"
          label={`Manage ${planName}`}
          onPress={() => onOpenStorePage(managementUrl)}
        />
      )}
    </Card>
  );
}
