import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import { usePasskeys } from '@/hooks/auth/use-passkeys';

import { PasskeyRow } from './PasskeyRow';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const EXPLANATION = 'A passkey signs you in with your face or fingerprint. There’s nothing to type or remember.';

export function PasskeyList(): ReactElement {
  const { data, error, refetch } = usePasskeys();

  if (error && !data?.passkeys.length) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) {
    return (
      <Skeleton gap="md">
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={2 * SIZES.touchTarget} radius="card" />
      </Skeleton>
    );
  }
  if (data.passkeys.length === 0) {
    return <EmptyState icon="finger-print" title="Skip the password" message={EXPLANATION} />;
  }

  return (
    <>
      <Text color="secondaryText">{EXPLANATION}</Text>
      {error && <ErrorBanner title="This list may be out of date" error={error} onRetry={refetch} />}
      {data.passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
    </>
  );
}
