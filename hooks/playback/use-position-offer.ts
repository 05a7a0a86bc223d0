import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { isLongJump } from '@/domain/playback-settings';
import { isSameSource, type PlaybackSource } from '@/domain/playback-source';
import { buildProgressId } from '@/domain/records';
import { findMarkerAtCfi } from '@/domain/sync-map';
import type { SyncMap } from '@/domain/timed-text';

import { useRecord } from '../records/use-records';

export interface PositionOffer {
  origin: 'ebook' | 'device';
  positionSec: number;
  dismissOffer(): void;
}

/** Compares with the audio progress as it was on opening, because playing soon makes the audio the newer one. */
function useEbookOffer(source: PlaybackSource, syncMap: SyncMap = []): PositionOffer | null {
  const { playback, records } = useServices();
  const ebookProgress = useRecord('progress', buildProgressId('ebook', source.itemId));
  const [isDismissed, setIsDismissed] = useState(false);
  const [initialAudio] = useState(() => ({
    positionSec: playback.getPosition(source),
    updatedAt: records.getProgress('audio', source.itemId)?.updatedAt ?? 0,
  }));
  if (isDismissed || !ebookProgress) return null;

  const isNewerAndUnfinished = ebookProgress.updatedAt > initialAudio.updatedAt && ebookProgress.percent < 100;
  const marker = isNewerAndUnfinished ? findMarkerAtCfi(syncMap, ebookProgress.position) : undefined;
  if (!marker || !isLongJump(initialAudio.positionSec, marker.startSec)) return null;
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
  isStartChosen: boolean,
): PositionOffer | null {
  const ebookOffer = useEbookOffer(source, syncMap);
  return useDeviceOffer(source) ?? (isStartChosen ? null : ebookOffer);
}
