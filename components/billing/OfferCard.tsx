import type { ComponentProps, ReactElement } from 'react';

import { calculateMonthlyPrice, type Offer } from '@/domain/offers';
import type { PlanPeriod } from '@/domain/plans';
import { formatPrice, type Price } from '@/domain/products';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PERIOD_SUFFIXES: Record<PlanPeriod, string> = { monthly: '/mo', annual: '/yr' };

const BADGE_BY_STATUS: Partial<Record<Offer['status'], ComponentProps<typeof Badge>>> = {
  current: { label: 'Current plan', icon: 'checkmark' },
  owned: { label: 'You own this', icon: 'checkmark' },
  scheduled: { label: 'Your next plan', icon: 'calendar-outline', tone: 'gold' },
  pending: { label: 'Processing', icon: 'time-outline', tone: 'gold' },
};

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onSelect(): void;
}

function PriceLines({ price, planPeriod }: { price: Price; planPeriod: PlanPeriod | null }): ReactElement {
  return (
    <>
      <Text variant="heading">
        {formatPrice(price)}
        <Text variant="captionStrong" color="secondaryText">
          {planPeriod && PERIOD_SUFFIXES[planPeriod]}
        </Text>
      </Text>
      {planPeriod === 'annual' && (
        <Text variant="caption" color="secondaryText">
          {formatPrice(calculateMonthlyPrice(price))} a month
        </Text>
      )}
    </>
  );
}

/** One choice of Plans. Without a price it only describes the plan. */
export function OfferCard({ offer, isSelected, onSelect }: OfferCardProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const { name, description, product, planPeriod, status } = offer;
  const badge = BADGE_BY_STATUS[status];
  const priceLines = product && <PriceLines price={product.price} planPeriod={planPeriod} />;
  const details = (
    <Column fill gap="xs" align="flex-start">
      <Text variant="heading">{name}</Text>
      <Text variant="caption" color="secondaryText">
        {description}
      </Text>
      {isNarrowWindow && priceLines && (
        <Row wrap gap="sm" align="baseline">
          {priceLines}
        </Row>
      )}
      {badge && <Badge {...badge} />}
    </Column>
  );
  if (!product) {
    return (
      <Card>
        <Row>{details}</Row>
      </Card>
    );
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card outline={isSelected ? 'gold' : undefined}>
        <Row gap="md" align="flex-start">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'goldText' : 'tertiaryText'}
          />
          {details}
          {!isNarrowWindow && (
            <Column gap="xs" align="flex-end">
              {priceLines}
            </Column>
          )}
        </Row>
      </Card>
    </Touchable>
  );
}
