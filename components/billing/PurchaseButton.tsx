import type { ReactElement } from 'react';

import type { Product } from '@/domain/billing/products';
import type { OfferSelection } from '@/hooks/billing/use-offers';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { Checkout } from '@/services/billing/checkout-presenter';
import { describeCharge, type Offer } from '@/services/billing/offers';

import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Text } from '../ui/Text';

const DISABLED_LABEL_BY_STATUS: Partial<Record<Offer['status'], string>> = {
  current: 'This is your plan',
  scheduled: 'This is your next plan',
  owned: 'You own this title',
  pending: 'Processing, we’ll notify you',
  blocked: 'Waiting for your other order',
};

interface PurchaseButtonProps {
  selection: OfferSelection;
  checkout: Checkout | null;
  onPurchase(product: Product): void;
  onClose(): void;
}

function Notice({ message, color = 'goldText' }: { message: string; color?: 'goldText' | 'danger' }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="captionStrong" color={color} align="center">
      {message}
    </Text>
  );
}

/** The main button of Plans, below the outcome of the last `checkout` of the selected offer. */
export function PurchaseButton({ selection, checkout, onPurchase, onClose }: PurchaseButtonProps): ReactElement {
  const { selectedOffer: offer, planCheck, subscription } = selection;
  const isNarrowWindow = useIsNarrowWindow();
  const product = offer?.product;
  if (!product) return <Button variant="secondary" label="Keep browsing" onPress={onClose} />;

  if (offer.planPeriod && planCheck.isChecking) {
    return (
      <Button
        isLoading
        variant="secondary"
        label="Checking your plan"
        onPress={planCheck.refetch}
        isSmall={isNarrowWindow}
      />
    );
  }
  if (offer.planPeriod && planCheck.error) {
    return <ErrorBanner title="We couldn’t check your plan" error={planCheck.error} onRetry={planCheck.refetch} />;
  }

  const disabledLabel = DISABLED_LABEL_BY_STATUS[offer.status];
  const attempt = checkout?.product.productId === product.productId ? checkout : null;
  return (
    <>
      {offer.status === 'insufficient' && <Notice message={`${offer.name} doesn’t unlock what you opened.`} />}
      {attempt?.status === 'cancelled' && <Notice message="Purchase cancelled. You haven’t been charged." />}
      {attempt?.status === 'failed' && !offer.pendingOrder && <Notice message={attempt.message} color="danger" />}
      <Button
        variant={disabledLabel ? 'secondary' : 'gold'}
        label={disabledLabel ?? describeCharge(offer, product, subscription).actionLabel}
        isSmall={isNarrowWindow}
        disabled={disabledLabel !== undefined}
        isLoading={checkout?.status === 'paying'}
        onPress={() => onPurchase(product)}
      />
    </>
  );
}
