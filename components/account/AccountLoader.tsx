import type { ReactElement } from 'react';

import { useAccountQuery } from '@/hooks/account/use-account';

import { AccountErrorBanner } from './AccountErrorBanner';
import { PROFILE_AVATAR_SIZE } from './ProfileSummary';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

/** The loading and error states of the account, on a device that has never stored it. */
export function AccountLoader(): ReactElement {
  if (useAccountQuery().isError) return <AccountErrorBanner />;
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
