import { useEffect, useEffectEvent } from 'react';

import type { ReaderTarget } from '@/domain/reader/reader-protocol';
import type { ReaderSession } from '@/services/reader/reader-session';
import { convertAudioToTarget } from '@/services/reader/reading-position';

import { useSyncMap } from '../playback/use-sync-map';

interface TargetRequest {
  cfi?: string;
  markedCfiRange?: string;
  startCfi?: string;
  audioSec?: number;
}

export function hasRequestedTarget({ cfi, markedCfiRange, startCfi, audioSec }: TargetRequest): boolean {
  return [cfi, markedCfiRange, startCfi, audioSec].some((value) => value !== undefined);
}

/** Goes to the position that the route asks for, each time the route is navigated to. */
export function useRequestedTarget({ title, position, readAlong }: ReaderSession, request: TargetRequest): void {
  const { data: syncMap = [] } = useSyncMap(title);

  function findVisitTarget({ cfi, markedCfiRange }: TargetRequest): ReaderTarget | null {
    if (markedCfiRange) return { cfi: markedCfiRange, isMarked: true };
    return cfi ? { cfi } : null;
  }

  const goToRequestedTarget = useEffectEvent(() => {
    const { startCfi, audioSec } = request;
    const visitTarget = findVisitTarget(request);
    if (visitTarget) {
      readAlong.setFollowing(false);
      position.goToTarget(visitTarget, 'visit');
    } else if (audioSec !== undefined) {
      readAlong.setFollowing(true);
      position.jumpToSentence(convertAudioToTarget(title, syncMap, audioSec));
    } else if (startCfi) {
      readAlong.setFollowing(false);
      position.goToTarget({ cfi: startCfi }, 'jump');
    }
  });

  useEffect(() => goToRequestedTarget(), [request]);
}
