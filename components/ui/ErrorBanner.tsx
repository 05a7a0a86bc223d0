import type { ReactElement } from 'react';

import { isItemGoneError } from '@/domain/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';

import { Banner } from './Banner';

interface ErrorBannerProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

/** The error state of one section of a screen. */
export function ErrorBanner({ title, error, onRetry }: ErrorBannerProps): ReactElement {
  return (
    <Banner
      tone="accent"
      icon="cloud-offline-outline"
      title={title}
      message={getErrorMessage(error)}
      action={isItemGoneError(error) ? undefined : { label: 'Retry', onPress: onRetry }}
    />
  );
}
