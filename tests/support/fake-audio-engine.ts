import type { AudioEngine, EngineStatus, TrackRequest } from '@/services/playback/audio-engine';

import type { FakeClock } from './fake-clock';
import { flushPromises } from './flush-promises';

const STATUS_INTERVAL_SEC = 0.5;

/** An audio player whose time passes only in `advanceTime`. It uses no timers, like a phone in the background. */
export class FakeAudioEngine implements AudioEngine {
  track: TrackRequest | null = null;
  isPlaying = false;
  offsetSec = 0;
  rate = 1;
  volume = 1;
  /** The true length of every file, which may differ from the declared one. */
  fileDurationSec = 60;

  private readonly listeners = new Set<(status: EngineStatus) => void>();

  constructor(private readonly clock: FakeClock) {}

  loadTrack(request: TrackRequest) {
    this.track = request;
    this.offsetSec = request.offsetSec;
    this.isPlaying = request.shouldPlay;
    this.queuePlayState();
  }

  unloadTrack() {
    this.track = null;
    this.isPlaying = false;
  }

  /** A test also calls it in the role of the lock screen, a phone call or unplugged headphones. */
  setPlaying(shouldPlay: boolean) {
    if (shouldPlay === this.isPlaying) return;
    this.isPlaying = shouldPlay;
    this.queuePlayState();
  }

  seekToOffset(offsetSec: number) {
    this.offsetSec = offsetSec;
    this.queuePlayState();
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  setVolume(volume: number) {
    this.volume = volume;
  }

  subscribeToStatus(listener: (status: EngineStatus) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Advances the clock by `realSec`, with the status events of that time. */
  async advanceTime(realSec: number) {
    await flushPromises();
    for (let elapsedSec = 0; elapsedSec < realSec; elapsedSec += STATUS_INTERVAL_SEC) {
      this.clock.advanceTime(STATUS_INTERVAL_SEC * 1000);
      if (this.isPlaying) this.advanceOffset();
      await flushPromises();
    }
  }

  async failTrack(message = 'Source error') {
    this.isPlaying = false;
    this.emitStatus({ state: 'failed', message });
    await flushPromises();
  }

  /** Runs out of data, and stays so until the next command. */
  async stallTrack() {
    this.isPlaying = false;
    this.emitStatus({ state: 'buffering', offsetSec: this.offsetSec });
    await flushPromises();
  }

  private advanceOffset() {
    this.offsetSec = Math.min(this.offsetSec + STATUS_INTERVAL_SEC * this.rate, this.fileDurationSec);
    this.isPlaying = this.offsetSec < this.fileDurationSec;
    this.emitStatus(this.isPlaying ? { state: 'playing', offsetSec: this.offsetSec } : { state: 'ended' });
  }

  private queuePlayState() {
    void Promise.resolve().then(() => {
      if (this.track) this.emitStatus({ state: this.isPlaying ? 'playing' : 'paused', offsetSec: this.offsetSec });
    });
  }

  emitStatus(status: EngineStatus) {
    for (const listener of this.listeners) listener(status);
  }
}
