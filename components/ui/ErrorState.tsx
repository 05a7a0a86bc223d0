import type { ReactElement } from 'react';

import { hasErrorCode, NetworkError } from '@/domain/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Pick<EmptyStateProps, 'secondaryAction'> {
  error: unknown;
  onRetry(): void;
}

const OFFLINE_STATE: EmptyStateProps = {
  icon: 'cloud-offline-outline',
  title: 'You’re offline',
  message: 'Your downloads still work, and your progress will sync when you’re back.',
};

export function ErrorState({ error, onRetry, secondaryAction }: ErrorStateProps): ReactElement {
  const state: EmptyStateProps =
    error instanceof NetworkError
      ? OFFLINE_STATE
      : { icon: 'alert-circle-outline', title: 'That didn’t load', message: getErrorMessage(error) };
  return (
    <EmptyState
      {...state}
      action={hasErrorCode(error, 'not_found') ? undefined : { label: 'Retry', icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
