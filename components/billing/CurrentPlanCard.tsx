import { formatDate } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { Subscription } from '@/domain/billing/billing';
import type { Entitlements } from '@/domain/billing/entitlements';
import { DEFAULT_MIN_TIERS, isPlanAtLeast, PLAN_NAMES } from '@/domain/billing/plans';
import { getDailyQuestionLimit } from '@/domain/companion/companion';
import { describeSubscription } from '@/services/billing/subscription-wording';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BENEFITS = [
  { label: 'Every ebook', minTier: DEFAULT_MIN_TIERS.ebook },
  { label: 'Every audiobook', minTier: DEFAULT_MIN_TIERS.audio },
  { label: 'Guided courses', minTier: DEFAULT_MIN_TIERS.course },
  { label: 'Worksheets and study guides', minTier: DEFAULT_MIN_TIERS.worksheet },
];

interface CurrentPlanCardProps {
  entitlements: Entitlements;
  /** The subscription that gives the plan. Null for an operator's grant. */
  subscription: Subscription | null;
}

function describeRenewal({ entitlements: { planRenewsAt }, subscription }: CurrentPlanCardProps): string {
  if (planRenewsAt === null) return 'Your pathway and the titles you buy need no plan.';
  return subscription
    ? describeSubscription(subscription)
    : `Provided by Cairnway until ${formatDate(planRenewsAt, 'PP')}.`;
}

function BenefitRow({ label, isIncluded }: { label: string; isIncluded: boolean }): ReactElement {
  return (
    <Row accessible role="listitem" aria-label={isIncluded ? label : `${label}, not included`} gap="sm">
      <Icon
        name={isIncluded ? 'checkmark-circle' : 'lock-closed-outline'}
        color={isIncluded ? 'accent' : 'tertiaryText'}
      />
      <Text color={isIncluded ? 'primaryText' : 'tertiaryText'}>{label}</Text>
    </Row>
  );
}

export function CurrentPlanCard(props: CurrentPlanCardProps): ReactElement {
  const { plan } = props.entitlements;
  return (
    <Card gap="lg" outline={plan === 'none' ? undefined : 'gold'}>
      <Column gap="xs">
        <Row gap="md">
          <Column fill gap="xs">
            <Text variant="label" color="goldText">
              Current plan
            </Text>
            <Text isCompact role="heading" variant="largeTitle">
              {PLAN_NAMES[plan]}
            </Text>
          </Column>
          <IconCircle tone="gold" icon={plan === 'none' ? 'diamond-outline' : 'diamond'} />
        </Row>
        <Text color="secondaryText">{describeRenewal(props)}</Text>
      </Column>
      <Column role="list" gap="sm">
        <BenefitRow isIncluded label={`${getDailyQuestionLimit(plan)} daily Companion questions`} />
        {BENEFITS.map(({ label, minTier }) => (
          <BenefitRow key={label} label={label} isIncluded={isPlanAtLeast(plan, minTier)} />
        ))}
      </Column>
    </Card>
  );
}
