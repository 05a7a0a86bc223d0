import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioEngine, EngineStatus, LockScreenMetadata, TrackRequest } from './audio-engine';
import { DEFAULT_RATE, SKIP_SEC } from './playback-settings';

/** Often enough for a smooth fade and for read-along to keep up with the voice. */
const STATUS_INTERVAL_MS = 250;

const LOCK_SCREEN_OPTIONS = {
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SKIP_SEC.back,
  seekForwardIntervalSeconds: SKIP_SEC.forward,
};

export class ExpoAudioEngine implements AudioEngine {
  // Without `keepAudioSessionActive`, iOS suspends a backgrounded app between two tracks.
  private readonly player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  private readonly listeners = new Set<(status: EngineStatus) => void>();
  private phase: 'empty' | 'loading' | 'seeking' | 'ready' = 'empty';
  private targetOffsetSec = 0;
  private shouldPlay = false;
  private rate = DEFAULT_RATE;

  constructor() {
    // `doNotMix` takes transient focus on Android, which lets another app resume by itself at a pause.
    void setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMixPersistent',
    });
    this.player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
  }

  loadTrack({ uri, offsetSec, shouldPlay, metadata }: TrackRequest): void {
    // A pause between two chapters would give up Android's audio focus, so a track that needs no seek plays at once.
    const isImmediateStart = shouldPlay && offsetSec === 0;
    this.showOnLockScreen(metadata);
    this.phase = 'loading';
    this.targetOffsetSec = offsetSec;
    this.shouldPlay = shouldPlay;

    if (!isImmediateStart) this.player.pause();
    this.player.replace({ uri });
    this.setRate(this.rate);
    if (isImmediateStart) this.player.play();
  }

  unloadTrack(): void {
    this.phase = 'empty';
    this.setPlaying(false);
    this.player.clearLockScreenControls();
    this.player.replace(null);
  }

  setPlaying(shouldPlay: boolean): void {
    if (shouldPlay === this.shouldPlay) return;
    this.shouldPlay = shouldPlay;
    if (!shouldPlay) this.player.pause();
    else if (this.phase === 'ready') this.applyPlayState();
  }

  seekToOffset(offsetSec: number): void {
    this.targetOffsetSec = offsetSec;
    if (this.phase !== 'loading') void this.seekToTarget();
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player.setPlaybackRate(rate, 'high');
  }

  setVolume(volume: number): void {
    this.player.volume = volume;
  }

  subscribeToStatus(listener: (status: EngineStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Android stops background audio after about 3 minutes unless the player is active on the lock screen. */
  private showOnLockScreen(metadata: LockScreenMetadata): void {
    if (this.phase === 'empty') this.player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    else this.player.updateLockScreenMetadata(metadata);
  }

  private handleStatus(status: AudioStatus): void {
    if (this.phase === 'empty') return;

    if (status.error) {
      this.phase = 'ready';
      this.setPlaying(false);
      this.emitStatus({ state: 'failed', message: status.error });
    } else if (this.phase === 'loading') {
      // Events of the previous track can still be queued, so the player confirms the event.
      if (status.isLoaded && this.player.isLoaded) this.startLoadedTrack();
    } else if (status.didJustFinish) {
      this.shouldPlay = false;
      this.emitStatus({ state: 'ended' });
    } else if (this.phase === 'ready') {
      this.reportPlayState(status);
    }
  }

  private startLoadedTrack(): void {
    if (this.targetOffsetSec > 0) void this.seekToTarget();
    else this.applyPlayState();
  }

  private async seekToTarget(): Promise<void> {
    const offsetSec = this.targetOffsetSec;
    this.phase = 'seeking';
    // Without zero tolerances, iOS lands wherever is cheapest to decode.
    await this.player.seekTo(offsetSec, 0, 0);
    if (this.phase === 'seeking' && offsetSec === this.targetOffsetSec) this.applyPlayState();
  }

  private applyPlayState(): void {
    this.phase = 'ready';
    if (this.shouldPlay) this.player.play();
    else this.player.pause();
    // During a call Android refuses audio focus, and sends no event to say that nothing plays.
    this.reportPlayState(this.player.currentStatus);
  }

  private reportPlayState({ playing, isBuffering, playbackState, currentTime }: AudioStatus): void {
    // Calls, headphones and the lock screen only change `playing`, and so does a stall on iOS. `paused` tells them
    // apart, except on Android while `playbackState` is "buffering", when it is always true.
    if (playing !== this.shouldPlay && playbackState !== 'buffering') this.shouldPlay = !this.player.paused;

    const activeState = playing && !isBuffering ? 'playing' : 'buffering';
    this.emitStatus({ state: this.shouldPlay ? activeState : 'paused', offsetSec: currentTime });
  }

  private emitStatus(status: EngineStatus): void {
    for (const listener of this.listeners) listener(status);
  }
}
