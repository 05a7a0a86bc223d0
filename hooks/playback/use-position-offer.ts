import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { SyncMap } from '@/domain/media/timed-text';
import { findMarkerAtCfi } from '@/domain/reader/sync-map';
import type { Progress } from '@/domain/sync/records';
import { isLongJump } from '@/services/playback/playback-settings';
import { getResumePosition, isSameSource, type PlaybackSource } from '@/services/playback/playback-source';
import { subscribeToNewerProgress } from '@/services/progress/newer-progress';

export interface PositionOffer {
  origin: 'ebook' | 'device';
  positionSec: number;
  dismissOffer(): void;
}

interface NewerEbookProgress {
  ebookProgress: Progress;
  /** The audio progress that `ebookProgress` superseded. Playback replaces the stored record within seconds. */
  audioProgress: Progress | undefined;
}

function useNewerEbookProgress({ item, itemId }: PlaybackSource): NewerEbookProgress | null {
  const { records } = useServices();
  const [newerProgress, setNewerProgress] = useState<NewerEbookProgress | null>(null);
  useEffect(
    () =>
      subscribeToNewerProgress(records, { item, itemId, itemType: 'audio' }, (progress) => {
        const audioProgress = records.getProgress('audio', itemId);
        setNewerProgress(progress.itemType === 'ebook' ? { ebookProgress: progress, audioProgress } : null);
      }),
    [records, item, itemId],
  );
  return newerProgress;
}

function useEbookOffer(source: PlaybackSource, syncMap: SyncMap = []): PositionOffer | null {
  const newerProgress = useNewerEbookProgress(source);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !newerProgress) return null;

  const { ebookProgress, audioProgress } = newerProgress;
  const marker = ebookProgress.percent < 100 ? findMarkerAtCfi(syncMap, ebookProgress.position) : undefined;
  if (!marker || !isLongJump(getResumePosition(source, audioProgress), marker.startSec)) return null;
  return { origin: 'ebook', positionSec: marker.startSec, dismissOffer: () => setIsDismissed(true) };
}

function useDeviceOffer(source: PlaybackSource): PositionOffer | null {
  const { remoteAudioPosition } = useServices();
  const { offer } = useStore(remoteAudioPosition.store);
  if (!offer || !isSameSource(offer.source, source)) return null;
  return {
    origin: 'device',
    positionSec: offer.positionSec,
    dismissOffer: () => remoteAudioPosition.dismissOffer(),
  };
}

/** Returns a newer position from another device or, unless the route names a start position, from the ebook. */
export function usePositionOffer(
  source: PlaybackSource,
  syncMap: SyncMap | undefined,
  hasStartPosition: boolean,
): PositionOffer | null {
  const ebookOffer = useEbookOffer(source, syncMap);
  return useDeviceOffer(source) ?? (hasStartPosition ? null : ebookOffer);
}
