import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { usePlaybackNotice } from '@/hooks/playback/use-playback-notice';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { Banner } from '../ui/Banner';

export function PlaybackErrorBanner({ source }: { source: PlaybackSource }): ReactElement | null {
  const notice = usePlaybackNotice(source);
  useAnnouncement(notice?.title);
  return notice && <Banner {...notice} action={{ label: 'Retry', onPress: notice.retryPlayback }} />;
}
