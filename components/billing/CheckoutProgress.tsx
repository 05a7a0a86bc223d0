import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import type { Checkout } from '@/services/billing/checkout-presenter';

import { VerificationPrompt } from './VerificationPrompt';
import { Celebration } from '../ui/Celebration';
import { CenteredMessage, type CenteredMessageProps } from '../ui/CenteredMessage';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { Column } from '../ui/Stack';

const SUCCESS_DURATION_MS = 1800;
const FULL_SCREEN_STATUSES: Checkout['status'][] = ['verificationRequired', 'confirming', 'processing', 'succeeded'];

interface CheckoutProgressProps {
  checkout: Checkout;
  onClose(): void;
}

/** True for the steps that `CheckoutProgress` shows in place of the offers. */
export function isFullScreenStep(checkout: Checkout): boolean {
  return FULL_SCREEN_STATUSES.includes(checkout.status);
}

function StatusMessage(props: CenteredMessageProps): ReactElement {
  useAnnouncement(`${props.title}. ${props.message}`);
  return (
    <Column fill justify="center">
      <CenteredMessage {...props} />
    </Column>
  );
}

function SuccessMessage({ message, onShown }: { message: string; onShown(): void }): ReactElement {
  const handleShown = useEffectEvent(onShown);
  useEffect(() => {
    const timer = setTimeout(() => handleShown(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <StatusMessage title="You’re all set" message={message} illustration={<Celebration icon="lock-open" />} />;
}

export function CheckoutProgress({ checkout, onClose }: CheckoutProgressProps): ReactElement {
  const { goldText, goldTint } = usePalette();
  return (
    <ScrollContent>
      {checkout.status === 'verificationRequired' && <VerificationPrompt product={checkout.product} />}
      {checkout.status === 'confirming' && (
        <StatusMessage
          title="Confirming your payment"
          message="This usually takes a few seconds."
          illustration={
            <ActivityIndicator
              aria-hidden
              size="large"
              color={goldText}
              style={[styles.spinner, { backgroundColor: goldTint }]}
            />
          }
        />
      )}
      {checkout.status === 'processing' && (
        <EmptyState
          icon="time-outline"
          tone="gold"
          title="Processing, we’ll notify you"
          message="The store hasn’t confirmed your payment yet. We’ll tell you here and by email when it does. You don’t need to pay again."
          action={{ label: 'Done', onPress: onClose }}
        />
      )}
      {checkout.status === 'succeeded' && <SuccessMessage message={checkout.message} onShown={onClose} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 2 * SIZES.touchTarget, aspectRatio: 1, borderRadius: RADII.round },
});
