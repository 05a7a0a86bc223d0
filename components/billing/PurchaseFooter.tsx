import type { ReactElement } from 'react';

import { describeCharge, type Offer } from '@/domain/offers';
import type { Product } from '@/domain/products';
import type { OfferSelection } from '@/hooks/billing/use-offers';
import type { Checkout } from '@/services/billing/checkout-service';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const DISABLED_LABEL_BY_STATUS: Partial<Record<Offer['status'], string>> = {
  current: 'This is your plan',
  scheduled: 'This is your next plan',
  owned: 'You own this title',
  pending: 'Processing, we’ll notify you',
};

interface PurchaseFooterProps {
  selection: OfferSelection;
  checkout: Checkout | null;
  onPurchase(product: Product): void;
  onOpenLegal(document: 'terms' | 'privacy'): void;
}

function getNotice(offer: Offer, checkout: Checkout | null): string | null {
  if (offer.status === 'insufficient') return `${offer.name} doesn’t unlock what you opened.`;
  return checkout?.status === 'cancelled' ? 'Purchase cancelled. You haven’t been charged.' : null;
}

/** The main button, with what it charges, how the last attempt ended, and the legal links. */
export function PurchaseFooter({
  selection,
  checkout,
  onPurchase,
  onOpenLegal,
}: PurchaseFooterProps): ReactElement | null {
  const { selectedOffer: offer, subscription } = selection;
  const product = offer?.product;
  if (!product) return null;

  const { actionLabel, terms } = describeCharge(offer, product, subscription);
  const disabledLabel = DISABLED_LABEL_BY_STATUS[offer.status];
  const notice = getNotice(offer, checkout);
  return (
    <Column gap="sm">
      {checkout?.status === 'failed' && <ErrorText message={checkout.message} />}
      {notice && (
        <Text role="status" variant="captionStrong" color="goldText" align="center">
          {notice}
        </Text>
      )}
      <Button
        variant={disabledLabel ? 'secondary' : 'gold'}
        label={disabledLabel ?? actionLabel}
        disabled={disabledLabel !== undefined}
        isLoading={checkout?.status === 'paying'}
        onPress={() => onPurchase(product)}
      />
      <Column>
        {!disabledLabel && (
          <Text variant="footnote" color="secondaryText" align="center">
            {terms}
          </Text>
        )}
        <Row gap="lg" justify="center">
          <TextButton isSmall role="link" color="secondaryText" label="Terms" onPress={() => onOpenLegal('terms')} />
          <TextButton
            isSmall
            role="link"
            color="secondaryText"
            label="Privacy"
            onPress={() => onOpenLegal('privacy')}
          />
        </Row>
      </Column>
    </Column>
  );
}
