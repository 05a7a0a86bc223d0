import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getAccountEndpoint } from '@/domain/account';
import { getEndpointQueryKey } from '@/hooks/api/use-endpoint-query';
import { getErrorMessage } from '@/services/api/error-messages';

import { PROFILE_AVATAR_SIZE } from './ProfileSummary';
import { Banner } from '../ui/Banner';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

/** Stands in for the account on a device that has never fetched it, and fetches it. */
export function AccountLoader(): ReactElement {
  const { account, uid } = useServices();
  const { error, isFetching, refetch } = useQuery({
    queryKey: getEndpointQueryKey(getAccountEndpoint, uid),
    queryFn: () => account.refreshAccount(),
  });

  if (error && !isFetching) {
    return (
      <Banner
        icon="cloud-offline-outline"
        tone="accent"
        title="Your details didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} radius="round" />
        <Column fill gap="sm">
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="70%" />
        </Column>
      </Row>
    </Skeleton>
  );
}
