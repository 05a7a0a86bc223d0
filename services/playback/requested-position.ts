import type { PlaybackService } from './playback-service';
import type { PlaybackSource } from './playback-source';

interface PositionRequest {
  startSec?: number;
  /** It stays on the route after `startSec` has been consumed. */
  isVisit?: boolean;
}

/** Plays the position that a route names. Without one it resumes the stored position, also during a visit. */
export function playRequestedPosition(
  playback: PlaybackService,
  source: PlaybackSource,
  { startSec, isVisit }: PositionRequest,
): void {
  if (!isVisit) {
    if (startSec === undefined) playback.returnFromVisit(source);
    playback.playSource(source, startSec);
  } else if (startSec !== undefined) {
    playback.visitPosition(source, startSec);
  }
}
