import type { ReactElement } from 'react';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import { hasErrorCode, isItemGoneError, NetworkError } from '@/domain/api/api-error';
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

const UNLISTED_STATE: EmptyStateProps = {
  icon: 'archive-outline',
  tone: 'gold',
  title: UNLISTED_LABEL,
  message: 'It can’t be opened any more. Your progress and notes are kept.',
};

function describeError(error: unknown): EmptyStateProps {
  if (error instanceof NetworkError) return OFFLINE_STATE;
  if (hasErrorCode(error, 'item_unlisted')) return UNLISTED_STATE;
  return { icon: 'alert-circle-outline', title: 'That didn’t load', message: getErrorMessage(error) };
}

export function ErrorState({ error, onRetry, secondaryAction }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...describeError(error)}
      action={isItemGoneError(error) ? undefined : { label: 'Retry', icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
