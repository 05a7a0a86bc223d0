import { hasErrorCode, NetworkError } from '@/domain/api/api-error';
import type { Clock } from '@/domain/common/clock';

import type { PlaybackService } from './playback-service';
import { isPlaybackActive } from './playback-state';
import type { AccountService } from '../account/account-service';
import type { DeviceStatusStore } from '../device/device-status';

/** Covers a brief outage. After a longer one the member does not expect audio to start automatically. */
const AUTO_RESUME_WINDOW_MS = 5 * 60_000;

interface ReconnectionDependencies {
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  playback: PlaybackService;
}

/** Continues a stream that a lost connection interrupted. Returns the function that unsubscribes. */
export function resumeOnReconnection({ clock, deviceStatus, playback }: ReconnectionDependencies): () => void {
  let resumeDeadlineMs = 0;

  const unsubscribeFromPlayback = playback.store.subscribe((state, previous) => {
    const isInterruption =
      state.status === 'failed' && state.error instanceof NetworkError && isPlaybackActive(previous.status);
    resumeDeadlineMs = isInterruption ? clock.getNowMs() + AUTO_RESUME_WINDOW_MS : 0;
  });

  const unsubscribeFromNetwork = deviceStatus.subscribe(({ isOnline }, previous) => {
    if (!isOnline || previous.isOnline) return;
    const state = playback.store.getState();
    if (state.status !== 'failed') playback.reloadStalledTrack();
    else if (clock.getNowMs() < resumeDeadlineMs) playback.playSource(state.source);
    else playback.clearFailure();
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromPlayback();
  };
}

/** Asks again for a source that the server refused, because an upgrade or a purchase may have unlocked it. */
export function retryOnAccountChange(account: AccountService, playback: PlaybackService): () => void {
  return account.store.subscribe(() => {
    const state = playback.store.getState();
    if (state.status === 'failed' && hasErrorCode(state.error, 'entitlement_required')) playback.clearFailure();
  });
}
