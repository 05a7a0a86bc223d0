import { hasErrorCode, NetworkError } from '@/domain/api/api-error';
import type { Clock } from '@/domain/common/clock';

import type { PlaybackService } from './playback-service';
import { isPlaybackActive } from './playback-state';
import type { AccountService } from '../account/account-service';
import type { DeviceStatusStore } from '../device/device-status';

/** A reconnection resumes playback only within this time of the failure. */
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

/** Loads a refused source again when the account changes, because a purchase may have unlocked it. */
export function retryOnAccountChange(account: AccountService, playback: PlaybackService): () => void {
  return account.store.subscribe(() => {
    const state = playback.store.getState();
    if (state.status === 'failed' && hasErrorCode(state.error, 'entitlement_required')) playback.clearFailure();
  });
}
