import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/domain/account/account';
import type { Product } from '@/domain/billing/products';
import { useAccount, useRefreshAccount } from '@/hooks/account/use-account';
import { useResendVerification } from '@/hooks/account/use-resend-verification';

import { EmptyState } from '../ui/EmptyState';

/** Asks the member to verify their email address, and then resumes the purchase of `product`. */
export function VerificationPrompt({ product }: { product: Product }): ReactElement {
  const { checkout, toasts } = useServices();
  const account = useAccount();
  const resend = useResendVerification();
  const recheck = useRefreshAccount();

  function resumeCheckout({ emailVerified }: Account): void {
    if (emailVerified) void checkout.startCheckout(product);
    else toasts.showError('Your email isn’t verified yet. Open the link we sent you.');
  }

  if (account?.emailVerified) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Email verified"
        message="You can finish your purchase now."
        action={{ label: 'Continue to payment', variant: 'gold', onPress: () => resumeCheckout(account) }}
      />
    );
  }
  return (
    <EmptyState
      icon="mail-unread-outline"
      tone="gold"
      title="Verify your email to buy"
      message={`Open the link we sent to ${account?.email ?? 'you'}, then come back. It keeps your purchases tied to you.`}
      action={{
        label: 'I’ve opened the link',
        isLoading: recheck.isPending,
        onPress: () => recheck.mutate(undefined, { onSuccess: resumeCheckout }),
      }}
      secondaryAction={{ label: 'Send a new link', isLoading: resend.isPending, onPress: resend.mutate }}
    />
  );
}
