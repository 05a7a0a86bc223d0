import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useAccount } from '@/hooks/account/use-account';

import { Banner } from '../ui/Banner';

/** Renders nothing unless the server has refused a record with `limit_exceeded`. */
export function StorageLimitBanner(): ReactElement | null {
  const { sync } = useServices();
  const isLimitExceeded = useStore(sync.store, (status) => status.isLimitExceeded);
  const account = useAccount();
  if (!isLimitExceeded) return null;

  const remedy = account?.emailVerified ? 'Contact us from Profile for more room.' : 'Verify your email for more room.';
  return (
    <Banner
      icon="cloud-offline-outline"
      title="Your account’s storage is full"
      message={`Your latest changes are safe on this phone, but not backed up. ${remedy}`}
      action={{ label: 'Retry', onPress: () => sync.retryRejectedRecords() }}
    />
  );
}
