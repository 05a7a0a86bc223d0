import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { NetworkError } from '@/domain/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import type { PlaybackSource } from '@/services/playback/playback-source';
import { StalledStreamError } from '@/services/playback/stall-timeout';

import { useIsStalled } from './use-is-stalled';
import { usePlaybackError } from './use-playback';

interface PlaybackNotice {
  icon: 'cloud-offline-outline' | 'alert-circle-outline';
  title: string;
  message: string;
  retryPlayback(): void;
}

const OFFLINE_NOTICE = {
  icon: 'cloud-offline-outline',
  title: 'You’re offline',
  message: 'Your place is saved.',
} as const;

const STALLED_NOTICE = {
  icon: 'alert-circle-outline',
  title: 'The audio isn’t loading',
  message: 'Your place is saved.',
} as const;

/** Says why `source` is silent although the member pressed Play, or returns null. */
export function usePlaybackNotice(source: PlaybackSource): PlaybackNotice | null {
  const { deviceStatus, playback } = useServices();
  const isOnline = useStore(deviceStatus, (status) => status.isOnline);
  const isStalled = useIsStalled(source);
  const error = usePlaybackError(source);

  // Without a connection iOS keeps buffering and reports no error.
  if (isStalled && !isOnline) return { ...OFFLINE_NOTICE, retryPlayback: () => playback.reloadStalledTrack() };
  if (!error) return null;

  const retryPlayback = (): void => playback.playSource(source);
  if (error instanceof StalledStreamError) return { ...STALLED_NOTICE, retryPlayback };
  if (error instanceof NetworkError) return { ...OFFLINE_NOTICE, retryPlayback };
  return { icon: 'alert-circle-outline', title: 'This didn’t play', message: getErrorMessage(error), retryPlayback };
}
