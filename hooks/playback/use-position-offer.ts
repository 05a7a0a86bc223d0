import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { SyncMap } from '@/domain/media/timed-text';
import { buildProgressId, type Progress } from '@/domain/sync/records';
import { isLongJump } from '@/services/playback/playback-settings';
import { getResumePosition, isSameSource, type PlaybackSource } from '@/services/playback/playback-source';
import { findMarkerAtCfi } from '@/services/reader/sync-map';

import { useRecord } from '../sync/use-records';

export interface PositionOffer {
  origin: 'ebook' | 'device';
  positionSec: number;
  dismissOffer(): void;
}

/** The audio progress without what this device has saved since mounting, which would always be the newest. */
function usePriorAudioProgress(titleId: string): Progress | undefined {
  const { deviceId, records } = useServices();
  const [priorProgress, setPriorProgress] = useState(() => records.getProgress('audio', titleId));
  const remoteProgress = useStore(records.store, () => {
    const progress = records.getProgress('audio', titleId);
    return progress?.deviceId === deviceId ? undefined : progress;
  });
  if (remoteProgress && remoteProgress !== priorProgress) setPriorProgress(remoteProgress);
  return priorProgress;
}

function useEbookOffer(source: PlaybackSource, syncMap: SyncMap = []): PositionOffer | null {
  const ebookProgress = useRecord('progress', buildProgressId('ebook', source.itemId));
  const audioProgress = usePriorAudioProgress(source.itemId);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !ebookProgress) return null;

  const isNewerAndUnfinished = ebookProgress.updatedAt > (audioProgress?.updatedAt ?? 0) && ebookProgress.percent < 100;
  const marker = isNewerAndUnfinished ? findMarkerAtCfi(syncMap, ebookProgress.position) : undefined;
  if (!marker || !isLongJump(getResumePosition(source, audioProgress), marker.startSec)) return null;
  return { origin: 'ebook', positionSec: marker.startSec, dismissOffer: () => setIsDismissed(true) };
}

function useDeviceOffer(source: PlaybackSource): PositionOffer | null {
  const { remoteAudioPosition } = useServices();
  const { offer } = useStore(remoteAudioPosition);
  if (!offer || !isSameSource(offer.source, source)) return null;
  return {
    origin: 'device',
    positionSec: offer.positionSec,
    dismissOffer: () => remoteAudioPosition.setState({ offer: null }),
  };
}

/** Returns a newer position from another device or, unless the member chose where to start, from the ebook. */
export function usePositionOffer(
  source: PlaybackSource,
  syncMap: SyncMap | undefined,
  hasStartPosition: boolean,
): PositionOffer | null {
  const ebookOffer = useEbookOffer(source, syncMap);
  return useDeviceOffer(source) ?? (hasStartPosition ? null : ebookOffer);
}
