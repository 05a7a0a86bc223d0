import { NetworkError } from '@/domain/api-error';

import type { PlaybackService } from './playback-service';
import { isPlaybackActive } from './playback-state';
import type { CoreServices } from '../core-services';

/** Long enough for a tunnel. Any later, audio that starts by itself would be a surprise. */
const AUTO_RESUME_WINDOW_MS = 5 * 60_000;

/** Continues a stream that a lost connection interrupted, when the connection returns. */
export function resumeOnReconnection(
  { clock, deviceStatus, registerCleanup }: CoreServices,
  playback: PlaybackService,
): void {
  let resumeDeadlineMs = 0;

  const unsubscribeFromPlayback = playback.store.subscribe((state, previous) => {
    const isInterruption =
      state.status === 'failed' && state.error instanceof NetworkError && isPlaybackActive(previous.status);
    resumeDeadlineMs = isInterruption ? clock.getNowMs() + AUTO_RESUME_WINDOW_MS : 0;
  });

  const unsubscribeFromNetwork = deviceStatus.subscribe(({ isOnline }, previous) => {
    if (!isOnline || previous.isOnline) return;
    const state = playback.store.getState();
    if (state.status === 'failed' && clock.getNowMs() < resumeDeadlineMs) playback.playSource(state.source);
    else playback.reloadStalledTrack();
  });

  registerCleanup(unsubscribeFromPlayback);
  registerCleanup(unsubscribeFromNetwork);
}
