import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatTimecode } from '@/domain/common/format';
import { useVisitReturnSec } from '@/hooks/playback/use-playback';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { VisitButtons } from '../progress/VisitButtons';

/** Shows while a citation or a bookmark plays. */
export function PlaybackVisitBar({ source }: { source: PlaybackSource }): ReactElement | null {
  const { playback } = useServices();
  const returnSec = useVisitReturnSec(source);
  if (returnSec === null) return null;

  // The scrubber counts from the start of the chapter, so a time in another chapter would be ambiguous.
  const percentText = `${Math.floor((returnSec / source.durationSec) * 100)}%`;
  return (
    <VisitButtons
      positionText={source.tracks.length > 1 ? percentText : formatTimecode(returnSec)}
      onReturn={() => playback.returnFromVisit(source)}
      onContinue={() => playback.continueFromVisit()}
    />
  );
}
