import { useEffect, useEffectEvent } from 'react';

import type { ReaderTarget } from '@/domain/reader/reader-protocol';
import type { ReaderSession } from '@/services/reader/reader-session';
import { convertAudioToTarget, convertHighlightToTarget } from '@/services/reader/reading-position';

import { useTitleHighlights } from './use-page-highlights';
import { useSyncMap } from '../playback/use-sync-map';

interface TargetRequest {
  cfi?: string;
  markedCfiRange?: string;
  audioSec?: number;
}

/** Visits the position that the route asks for, each time the route is navigated to. */
export function useRequestedTarget({ title, position, readAlong }: ReaderSession, request: TargetRequest): void {
  const { data: syncMap = [] } = useSyncMap(title);
  const highlights = useTitleHighlights(title.id);

  function findTarget({ cfi, markedCfiRange, audioSec }: TargetRequest): ReaderTarget | null {
    if (markedCfiRange) return { cfi: markedCfiRange, isMarked: true };
    if (audioSec !== undefined) return convertAudioToTarget(title, syncMap, audioSec);
    if (!cfi) return null;
    const highlight = highlights.find(({ cfiRange }) => cfiRange === cfi);
    return highlight ? convertHighlightToTarget(title, highlight) : { cfi };
  }

  const visitTarget = useEffectEvent(() => {
    const target = findTarget(request);
    if (!target) return;
    readAlong.setFollowing(request.audioSec !== undefined);
    position.goToTarget(target, 'visit');
  });

  useEffect(() => visitTarget(), [request]);
}
