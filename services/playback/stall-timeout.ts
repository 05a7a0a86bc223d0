import { NetworkError } from '@/domain/api/api-error';
import type { Clock } from '@/domain/common/clock';

import type { PlaybackService } from './playback-service';
import { isSameSource } from './playback-source';
import type { PlaybackState } from './playback-state';
import type { DeviceStatusStore } from '../device/device-status';

const STALL_TIMEOUT_MS = 20_000;

/** A stream that delivered no audio although the device reports a connection. */
export class StalledStreamError extends NetworkError {}

interface StallTimeoutDependencies {
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  playback: PlaybackService;
}

function isSameStall(state: PlaybackState, previous: PlaybackState): boolean {
  if (state.status !== 'buffering' || previous.status !== 'buffering') return false;
  return isSameSource(state.source, previous.source) && state.positionSec === previous.positionSec;
}

/**
 * Fails a stream that buffers at one position for `STALL_TIMEOUT_MS`. A stalled player can send no status and Android
 * suspends timers in the background, so a timer, each status and each device event all check `deadlineMs`.
 * Returns the function that unsubscribes.
 */
export function failStalledStreams({ clock, deviceStatus, playback }: StallTimeoutDependencies): () => void {
  let deadlineMs = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function failStream(): void {
    const message = `the stream delivered no audio within STALL_TIMEOUT_MS ${STALL_TIMEOUT_MS}`;
    playback.failStalledTrack(
      deviceStatus.getState().isOnline ? new StalledStreamError(message) : new NetworkError(message),
    );
  }

  function resetDeadline(): void {
    const isBuffering = playback.store.getState().status === 'buffering';
    clearTimeout(timer);
    deadlineMs = isBuffering ? clock.getNowMs() + STALL_TIMEOUT_MS : Infinity;
    timer = isBuffering ? setTimeout(failStream, STALL_TIMEOUT_MS) : undefined;
  }

  function checkDeadline(): void {
    if (clock.getNowMs() >= deadlineMs) failStream();
  }

  const unsubscribeFromPlayback = playback.store.subscribe((state, previous) => {
    if (isSameStall(state, previous)) checkDeadline();
    else resetDeadline();
  });

  const unsubscribeFromDevice = deviceStatus.subscribe(({ isOnline }, previous) => {
    // A reconnection reloads the stream, which then gets the full timeout.
    if (isOnline && !previous.isOnline) resetDeadline();
    else checkDeadline();
  });

  return () => {
    unsubscribeFromDevice();
    unsubscribeFromPlayback();
    clearTimeout(timer);
  };
}
