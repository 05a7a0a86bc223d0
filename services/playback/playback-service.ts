import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';
import { clampNumber } from '@/domain/common/math';

import type { AudioEngine } from './audio-engine';
import { ListeningTimeRecorder } from './listening-time-recorder';
import { DEFAULT_RATE, isLongJump, rateSchema } from './playback-settings';
import {
  formatPlaybackPosition,
  getResumePosition,
  getTrackAtPosition,
  getTrackRemainingSec,
  type PlaybackSource,
} from './playback-source';
import { isPlaybackActive, type PlaybackState, selectSourceState, type SourcePosition } from './playback-state';
import { ProgressRecorder } from './progress-recorder';
import { SleepTimer } from './sleep-timer';
import { type TrackEvent, TrackPlayer } from './track-player';
import type { TrackUris } from './track-uris';
import { type DeviceStatusStore, subscribeToBackground } from '../device/device-status';
import type { ToastService } from '../feedback/toast-service';
import type { LearningTimeService } from '../progress/learning-time-service';
import { ProgressWriter } from '../progress/progress-writer';
import { loadPersistedCollection, type PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import type { RecordService } from '../sync/record-service';
import type { SyncService } from '../sync/sync-service';

interface PlaybackDependencies {
  audioEngine: AudioEngine;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  learningTime: LearningTimeService;
  records: RecordService;
  storage: StorageNamespace;
  sync: SyncService;
  toasts: ToastService;
  trackUris: TrackUris;
}

/** Plays one audiobook or lesson at a time. It runs on the engine's status events and uses no timers. */
export class PlaybackService {
  private readonly state = createStore<PlaybackState>(() => ({ status: 'idle' }));
  readonly store: ReadonlyStore<PlaybackState> = this.state;
  /** The chosen rate of each title and course. */
  readonly rateStore: ReadonlyStore<ReadonlyMap<string, number>>;
  readonly sleepTimer: SleepTimer;

  private readonly trackPlayer: TrackPlayer;
  private readonly progressWriter: ProgressWriter;
  private readonly progress: ProgressRecorder;
  private readonly listeningTime: ListeningTimeRecorder;

  constructor(
    private readonly dependencies: PlaybackDependencies,
    private readonly rates: PersistedCollection<number>,
  ) {
    const { audioEngine, clock, learningTime, records, sync, trackUris } = dependencies;
    this.rateStore = rates.store;
    this.trackPlayer = new TrackPlayer(audioEngine, trackUris, (event) => this.handleTrackEvent(event));
    this.sleepTimer = new SleepTimer(audioEngine, clock, () => this.pausePlayback());
    this.progressWriter = new ProgressWriter({ records, sync });
    this.progress = new ProgressRecorder({ progressWriter: this.progressWriter, sync });
    this.listeningTime = new ListeningTimeRecorder({ clock, learningTime });
  }

  /** Returns the function that stops playback and unsubscribes. */
  subscribeToEvents(): () => void {
    const { audioEngine, deviceStatus } = this.dependencies;
    const unsubscribeFromEngine = audioEngine.subscribeToStatus((status) => this.trackPlayer.handleStatus(status));
    const unsubscribeFromBackground = subscribeToBackground(deviceStatus, () => this.flushRecords());
    return () => {
      this.stopPlayback();
      unsubscribeFromBackground();
      unsubscribeFromEngine();
    };
  }

  /** Plays `source` from `startSec`, or resumes it. Any other source is paused and saved first. */
  playSource(source: PlaybackSource, startSec?: number): void {
    const state = selectSourceState(this.store.getState(), source);
    const isActive = state !== null && isPlaybackActive(state.status);
    if (isActive && startSec === undefined) return;

    const previousSec = this.getPosition(source);
    const requestedSec = startSec ?? previousSec;
    const positionSec = requestedSec < source.durationSec ? requestedSec : 0;
    if (!state) this.releaseSource();
    if (!isActive) void this.progressWriter.pullProgress();
    this.progress.setBaseline(positionSec, { isExplicit: startSec !== undefined });
    this.dependencies.audioEngine.setRate(this.getRate(source));
    this.moveToPosition({ source, positionSec }, true);
    if (startSec !== undefined && previousSec > 0) this.offerUndo(source, previousSec);
  }

  /** Shows `source` as paused at its stored position. Its audio is not requested until it plays or seeks. */
  restoreSource(source: PlaybackSource): void {
    const positionSec = this.getPosition(source);
    this.progress.setBaseline(positionSec);
    this.dependencies.audioEngine.setRate(this.getRate(source));
    this.setState({ source, positionSec, status: 'paused' });
  }

  /** Also ends a failure, so that a reconnection does not resume the source. */
  pausePlayback(): void {
    const state = this.store.getState();
    if (state.status === 'failed')
      this.setState({ source: state.source, positionSec: state.positionSec, status: 'paused' });
    if (state.status === 'idle' || !isPlaybackActive(state.status)) return;
    this.progress.recordPause(state);
    this.moveToPosition(state, false);
  }

  togglePlayback(source: PlaybackSource): void {
    const state = selectSourceState(this.store.getState(), source);
    if (state && isPlaybackActive(state.status)) this.pausePlayback();
    else this.playSource(source);
  }

  /** Saves and unloads the source, which removes the mini player and the lock-screen controls. */
  stopPlayback(): void {
    if (this.store.getState().status === 'idle') return;
    this.releaseSource();
    this.trackPlayer.unloadFile();
    this.setState({ status: 'idle' });
  }

  /** Keeps playing or stays paused. For a source that is not loaded it only stores the position. */
  seekToPosition(source: PlaybackSource, positionSec: number): void {
    const previousSec = this.getPosition(source);
    this.applySeek({ source, positionSec: clampNumber(positionSec, 0, source.durationSec) });
    this.offerUndo(source, previousSec);
  }

  /** Moves to another device's position and writes nothing. Returns false if the member has moved since Play. */
  adoptPosition({ source, positionSec }: SourcePosition): boolean {
    if (!this.progress.canAdoptRemoteProgress()) return false;
    const previousSec = this.getPosition(source);
    this.progress.setBaseline(positionSec);
    this.moveToPosition({ source, positionSec }, isPlaybackActive(this.store.getState().status));
    this.offerUndo(source, previousSec, 'Caught up with your other device');
    return true;
  }

  /** Loads a failed source again, paused. */
  clearFailure(): void {
    const state = this.store.getState();
    if (state.status === 'failed') this.moveToPosition(state, false);
  }

  /** A stream that stalled on a lost connection does not always continue by itself. */
  reloadStalledTrack(): void {
    if (this.store.getState().status === 'buffering') void this.trackPlayer.loadFile();
  }

  /** Returns the live position of the loaded source, and the stored position of any other. */
  getPosition(source: PlaybackSource): number {
    const state = selectSourceState(this.store.getState(), source);
    if (state) return state.positionSec;
    return getResumePosition(source, this.dependencies.records.getProgress(source.itemType, source.itemId));
  }

  getRate({ item }: PlaybackSource): number {
    return this.rates.store.getState().get(item.id) ?? DEFAULT_RATE;
  }

  setRate({ item }: PlaybackSource, rate: number): void {
    void this.rates.setValues({ [item.id]: rate });
    const state = this.store.getState();
    if (state.status !== 'idle' && state.source.item.id === item.id) this.dependencies.audioEngine.setRate(rate);
  }

  private setState(state: PlaybackState): void {
    this.state.setState(state, true);
    this.listeningTime.handleState(state);
    if (state.status === 'idle') return;
    const chapterRemainingSec = getTrackRemainingSec(state.source, state.positionSec) / this.getRate(state.source);
    this.sleepTimer.handleStatus(state.status === 'playing', chapterRemainingSec);
  }

  private moveToPosition({ source, positionSec }: SourcePosition, shouldPlay: boolean): void {
    this.setState({ source, positionSec, status: shouldPlay ? 'buffering' : 'paused' });
    // The sleep timer can expire on that change of state.
    this.trackPlayer.applyTarget({ source, positionSec, shouldPlay: isPlaybackActive(this.store.getState().status) });
  }

  private applySeek(position: SourcePosition): void {
    const state = selectSourceState(this.store.getState(), position.source);
    if (!state) return this.progress.writeProgress(position);
    if (position.positionSec >= position.source.durationSec) return this.finishSource(position.source);
    this.saveAndMove(position, isPlaybackActive(state.status));
  }

  private saveAndMove(position: SourcePosition, shouldPlay: boolean): void {
    this.progress.savePosition(position);
    if (!shouldPlay) this.progress.recordPause(position);
    this.moveToPosition(position, shouldPlay);
  }

  private offerUndo(source: PlaybackSource, previousSec: number, message?: string): void {
    const positionSec = this.getPosition(source);
    if (!isLongJump(previousSec, positionSec)) return;
    this.dependencies.toasts.showToast({
      message: message ?? `Moved to ${formatPlaybackPosition(source, positionSec)}`,
      action: { label: 'Undo', onPress: () => this.applySeek({ source, positionSec: previousSec }) },
    });
  }

  private handleTrackEvent(event: TrackEvent): void {
    const isFinished = this.store.getState().status === 'finished';
    if (isFinished && event.status !== 'playing') return;
    if (event.status === 'ended') return this.advanceTrack(event, event.shouldContinue);

    if (event.status === 'playing') this.progress.recordTick(event);
    else if (event.status !== 'buffering') this.progress.recordPause(event);
    this.setState(event);
  }

  private advanceTrack({ source, positionSec }: SourcePosition, shouldContinue: boolean): void {
    const { index, startSec, durationSec } = getTrackAtPosition(source, positionSec);
    if (index === source.tracks.length - 1) return this.finishSource(source);

    const shouldSleep = this.sleepTimer.store.getState().mode === 'endOfChapter';
    if (shouldSleep) this.sleepTimer.cancelTimer();
    this.saveAndMove({ source, positionSec: startSec + durationSec }, shouldContinue && !shouldSleep);
  }

  /** The end of the last file is the end of the source, even when the file is shorter than declared. */
  private finishSource(source: PlaybackSource): void {
    const position = { source, positionSec: source.durationSec };
    this.releaseSource();
    this.progress.savePosition(position);
    this.progress.recordPause(position);
    this.setState({ ...position, status: 'finished' });
  }

  private releaseSource(): void {
    this.pausePlayback();
    this.sleepTimer.cancelTimer();
  }

  private flushRecords(): void {
    const state = this.store.getState();
    if (state.status === 'idle' || !isPlaybackActive(state.status)) return;
    this.listeningTime.flushInterval();
    this.progress.flushPosition(state);
  }
}

export async function loadPlaybackService(dependencies: PlaybackDependencies): Promise<PlaybackService> {
  return new PlaybackService(
    dependencies,
    await loadPersistedCollection(dependencies.storage, 'playbackRates', rateSchema),
  );
}
