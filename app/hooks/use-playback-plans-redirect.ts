import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { usePlaybackError } from '@/hooks/playback/use-playback';
import { getSourceFormat, type PlaybackSource } from '@/services/playback/playback-source';

import { usePlansRedirect } from './use-plans-redirect';

/** As `usePlansRedirect`. It also unloads a refused source, whose error would otherwise outlast an upgrade. */
export function usePlaybackPlansRedirect(source: PlaybackSource, loadError?: unknown): boolean {
  const { playback } = useServices();
  const error = usePlaybackError(source);
  const isLocked = usePlansRedirect(source.item, getSourceFormat(source), error ?? loadError);

  useEffect(() => {
    if (isLocked && error) playback.stopPlayback();
  }, [isLocked, error, playback]);

  return isLocked;
}
