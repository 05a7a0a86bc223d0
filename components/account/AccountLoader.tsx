import type { ReactElement } from 'react';

import { useAccountQuery } from '@/hooks/account/use-account';

import { PROFILE_AVATAR_SIZE } from './ProfileSummary';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

/** Fetches the account on a device that has never stored it, with a loading and an error state. */
export function AccountLoader(): ReactElement {
  const { error, refetch } = useAccountQuery();

  if (error) return <ErrorBanner title="Your details didn’t load" error={error} onRetry={refetch} />;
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
