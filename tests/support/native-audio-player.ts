import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { flushPromises } from './flush-promises';

const IS_IOS = Platform.OS === 'ios';

/** expo-audio's native player, modelled on ios/AudioPlayer.swift and on AudioPlayer.kt and BaseAudioPlayer.kt. */
export class NativeAudioPlayer {
  uri: string | null = null;
  volume = 1;
  currentTime = 0;
  /** A non-zero AVPlayer rate, or ExoPlayer's `playWhenReady`. */
  isPlayRequested = false;
  /** Android refuses audio focus during a call. */
  isFocusRefused = false;

  readonly setPlaybackRate = jest.fn();
  readonly setActiveForLockScreen = jest.fn();
  readonly updateLockScreenMetadata = jest.fn();
  readonly clearLockScreenControls = jest.fn();
  readonly play = jest.fn(() => void (this.isPlayRequested = !this.isFocusRefused));
  readonly pause = jest.fn(() => void (this.isPlayRequested = false));
  readonly seekTo = jest.fn(async (seconds: number) => {
    await Promise.resolve();
    this.currentTime = seconds;
  });

  private loadState: 'loading' | 'ready' | 'stalled' = 'loading';
  private listener = (_status: Partial<AudioStatus>) => {};

  get isAudible() {
    return this.isPlayRequested && this.loadState === 'ready';
  }

  get isLoaded() {
    return IS_IOS ? this.loadState !== 'loading' : this.loadState === 'ready';
  }

  get paused() {
    return IS_IOS ? !this.isPlayRequested : !this.isAudible;
  }

  get currentStatus(): Partial<AudioStatus> {
    const isBuffering = this.loadState !== 'ready';
    const status = {
      currentTime: this.currentTime,
      isLoaded: this.isLoaded,
      isBuffering,
      didJustFinish: false,
      error: null,
    };
    if (IS_IOS) return { ...status, playing: this.isAudible, playbackState: 'readyToPlay' };
    return {
      ...status,
      playing: this.isAudible || this.loadState === 'stalled',
      playbackState: isBuffering ? 'buffering' : 'ready',
    };
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
  }

  /** Both platforms carry on playing into the new source. */
  replace(source: { uri: string } | null) {
    this.uri = source?.uri ?? null;
    this.currentTime = 0;
    this.loadState = 'loading';
  }

  setLoadState(loadState: 'ready' | 'stalled') {
    this.loadState = loadState;
    return this.emitStatus();
  }

  async emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.listener({ ...this.currentStatus, ...overrides });
    await flushPromises();
  }
}
