import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { describeOffer, formatShortCharge, type Offer, OFFER_STATUS_LABELS } from '@/services/billing/offers';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onSelect(): void;
}

function OfferSummary({ offer }: { offer: Offer }): ReactElement {
  const { name, description, product, planPeriod, status } = offer;
  const statusLabel = OFFER_STATUS_LABELS[status];
  return (
    <Column fill>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="bodyStrong">{name}</Text>
        {product && <Text variant="bodyStrong">{formatShortCharge(product.price, planPeriod)}</Text>}
      </Row>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
        {statusLabel && <Badge label={statusLabel} />}
      </Row>
    </Column>
  );
}

/** The one-off purchase, or a plan where `PlanTable` does not fit. Without a price it only describes the plan. */
export function OfferCard({ offer, isSelected, onSelect }: OfferCardProps): ReactElement {
  if (!offer.product) {
    return (
      <Card padding="md" style={styles.card}>
        <OfferSummary offer={offer} />
      </Card>
    );
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} aria-label={describeOffer(offer)} onPress={onSelect}>
      <Card padding="md" outline={isSelected ? 'gold' : undefined} style={styles.card}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'goldText' : 'tertiaryText'}
        />
        <OfferSummary offer={offer} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { columnGap: SPACING.sm },
});
