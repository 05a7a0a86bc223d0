import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { STORE_FAILURE_MESSAGE } from '@/constants/app-update';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenStore } from '@/hooks/app-update/use-open-store';

import { Banner } from '../ui/Banner';

/** Shown while the update's `status` is `postponed`, during which nothing syncs. */
export function UpdateBanner(): ReactElement | null {
  const { status } = useStore(useServices().appUpdate.store);
  const { openStore, hasFailed } = useOpenStore();
  if (status !== 'postponed') return null;

  return (
    <Banner
      icon="arrow-up-circle-outline"
      title="Update Cairnway"
      message={hasFailed ? STORE_FAILURE_MESSAGE : 'Until then, your changes stay on this phone.'}
      action={{ label: 'Update', onPress: openStore }}
    />
  );
}
