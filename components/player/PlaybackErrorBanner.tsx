import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { NetworkError } from '@/domain/api-error';
import type { PlaybackSource } from '@/domain/playback-source';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { usePlaybackError } from '@/hooks/playback/use-playback';
import { getErrorMessage } from '@/services/api/error-messages';

import { Banner } from '../ui/Banner';

export function PlaybackErrorBanner({ source }: { source: PlaybackSource }): ReactElement | null {
  const { playback } = useServices();
  const error = usePlaybackError(source);
  const isOffline = error instanceof NetworkError;
  const title = isOffline ? 'You’re offline' : 'This didn’t play';
  useAnnouncement(error ? title : null);
  if (!error) return null;

  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={isOffline ? 'Your place is saved.' : getErrorMessage(error)}
      action={{ label: 'Retry', onPress: () => playback.playSource(source) }}
    />
  );
}
