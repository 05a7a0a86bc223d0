import type { ReactElement } from 'react';

import { useAccount, useAccountQuery } from '@/hooks/account/use-account';

import { ErrorBanner } from '../ui/ErrorBanner';

/** Renders nothing unless the account failed to load on a device that has never stored it. */
export function AccountErrorBanner(): ReactElement | null {
  const account = useAccount();
  const { error, refetch } = useAccountQuery();
  if (account || !error) return null;
  return <ErrorBanner title="Your details didn’t load" error={error} onRetry={refetch} />;
}
