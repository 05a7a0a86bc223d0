import type { ReactElement } from 'react';

import { useAccount } from '@/hooks/account/use-account';
import { useResendVerification } from '@/hooks/account/use-resend-verification';

import { Banner } from '../ui/Banner';

/** Renders nothing for a guest or a verified member. */
export function VerifyEmailBanner(): ReactElement | null {
  const account = useAccount();
  const { mutate: resendVerification, isPending } = useResendVerification();
  if (!account || account.emailVerified) return null;

  return (
    <Banner
      icon="mail-unread-outline"
      title="Verify your email"
      message="You’ll need it to buy or subscribe."
      action={{ label: 'Resend', disabled: isPending, onPress: resendVerification }}
    />
  );
}
