import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/contexts/PaletteContext';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import type { Checkout } from '@/services/billing/checkout-service';

import { VerificationPrompt } from './VerificationPrompt';
import { Celebration } from '../ui/Celebration';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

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

function StatusMessage({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Column fill gap="md" justify="center">
      {children}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  );
}

function SuccessMessage({ message, onShown }: { message: string; onShown(): void }): ReactElement {
  const handleShown = useEffectEvent(onShown);
  useEffect(() => {
    const timer = setTimeout(() => handleShown(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <StatusMessage title="You’re all set" message={message}>
      <Celebration icon="lock-open" />
    </StatusMessage>
  );
}

export function CheckoutProgress({ checkout, onClose }: CheckoutProgressProps): ReactElement {
  const { goldText } = usePalette();
  return (
    <ScrollContent>
      {checkout.status === 'verificationRequired' && <VerificationPrompt product={checkout.product} />}
      {checkout.status === 'confirming' && (
        <StatusMessage title="Confirming your payment" message="This usually takes a few seconds.">
          <ActivityIndicator aria-hidden size="large" color={goldText} />
        </StatusMessage>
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
