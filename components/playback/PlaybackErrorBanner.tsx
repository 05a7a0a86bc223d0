import type { ReactElement } from 'react';

import { isItemGoneError } from '@/domain/api/api-error';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { usePlaybackError } from '@/hooks/playback/use-playback';
import { usePlaybackNotice } from '@/hooks/playback/use-playback-notice';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { Banner } from '../ui/Banner';

export function PlaybackErrorBanner({ source }: { source: PlaybackSource }): ReactElement | null {
  const notice = usePlaybackNotice(source);
  const isRetryable = !isItemGoneError(usePlaybackError(source));
  useAnnouncement(notice?.title);
  return (
    notice && (
      <Banner {...notice} action={isRetryable ? { label: 'Retry', onPress: notice.retryPlayback } : undefined} />
    )
  );
}
