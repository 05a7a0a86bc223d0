import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { PlanPeriod } from '@/domain/billing/plans';
import { formatPrice, type Price } from '@/domain/billing/products';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { calculateMonthlyPrice, formatCharge, type Offer, type OfferId } from '@/services/billing/offers';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PERIOD_SUFFIXES: Record<PlanPeriod, string> = { monthly: '/mo', annual: '/yr' };

const ICON_BY_OFFER_ID: Record<OfferId, IconName> = {
  explorer: 'book',
  strategist: 'headset',
  visionary: 'sparkles',
  title: 'bag-handle',
};

const BADGE_BY_STATUS: Partial<Record<Offer['status'], ComponentProps<typeof Badge>>> = {
  current: { label: 'Your plan' },
  resumable: { label: 'Your plan' },
  owned: { label: 'Owned' },
  scheduled: { label: 'Next plan', tone: 'gold' },
  pending: { label: 'Processing', tone: 'gold' },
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
          {formatCharge(calculateMonthlyPrice(price), 'monthly')}
        </Text>
      )}
    </>
  );
}

function OfferSummary({ offer, children }: { offer: Offer; children?: ReactNode }): ReactElement {
  const badge = BADGE_BY_STATUS[offer.status];
  return (
    <Column fill gap="xs">
      <Row wrap gap="sm">
        <Text variant="heading">{offer.name}</Text>
        {badge && <Badge {...badge} />}
      </Row>
      <Text variant="caption" color="secondaryText">
        {offer.description}
      </Text>
      {children}
    </Column>
  );
}

/** One choice of Plans. Without a price it only describes the plan. */
export function OfferCard({ offer, isSelected, onSelect }: OfferCardProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const { name, description, product, planPeriod, status } = offer;
  if (!product) {
    return (
      <Card style={[styles.card, styles.centered]}>
        <IconCircle tone="gold" icon={ICON_BY_OFFER_ID[offer.id]} />
        <OfferSummary offer={offer} />
      </Card>
    );
  }

  const priceLines = <PriceLines price={product.price} planPeriod={planPeriod} />;
  const labelParts = [name, formatCharge(product.price, planPeriod), description, BADGE_BY_STATUS[status]?.label];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onSelect}
    >
      <Card outline={isSelected ? 'gold' : undefined} style={styles.card}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'goldText' : 'tertiaryText'}
        />
        <OfferSummary offer={offer}>
          {isNarrowWindow && (
            <Row wrap gap="sm" align="baseline">
              {priceLines}
            </Row>
          )}
        </OfferSummary>
        {!isNarrowWindow && (
          <Column gap="xs" align="flex-end">
            {priceLines}
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: SPACING.md },
  centered: { alignItems: 'center' },
});
