import { useEffect, useState } from 'react';

import { BUFFERING_INDICATOR_DELAY_MS } from '@/constants/playback';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { usePlaybackStatus } from './use-playback';

/** True once `source` has been buffering for long enough to show it. */
export function useIsStalled(source: PlaybackSource): boolean {
  const isBuffering = usePlaybackStatus(source) === 'buffering';
  const [isStalled, setIsStalled] = useState(false);

  useEffect(() => {
    if (!isBuffering) return undefined;
    const timer = setTimeout(() => setIsStalled(true), BUFFERING_INDICATOR_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsStalled(false);
    };
  }, [isBuffering]);

  return isStalled;
}
