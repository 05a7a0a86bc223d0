import type { Clock } from '@/domain/common/clock';
import { clampNumber } from '@/domain/common/math';
import type { Progress } from '@/domain/sync/records';

import type { AudioEngine } from './audio-engine';
import { DEFAULT_RATE, isLongJump, rateSchema } from './playback-settings';
import { getResumePosition, getStoredPosition, type PlaybackSource, selectPlayablePosition } from './playback-source';
import { isPlaybackActive, type PlaybackState, selectSourceState, type SourcePosition } from './playback-state';
import { PlaybackVisit } from './playback-visit';
import { ProgressRecorder } from './progress-recorder';
import type { ResumeRewind } from './resume-rewind';
import { offerSeekUndo } from './seek-undo';
import type { SleepTimer } from './sleep-timer';
import { SourcePlayer } from './source-player';
import type { TrackUris } from './track-uris';
import type { DeviceStatusStore } from '../device/device-status';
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
  rewind: ResumeRewind;
  storage: StorageNamespace;
  sync: SyncService;
  toasts: ToastService;
  trackUris: TrackUris;
}

/** The commands for the loaded audiobook or lesson. They determine which seeks write progress. */
export class PlaybackService {
  readonly store: ReadonlyStore<PlaybackState>;
  readonly visitStore: ReadonlyStore<{ isVisiting: boolean }>;
  /** The chosen rate of each title and course. */
  readonly rateStore: ReadonlyStore<ReadonlyMap<string, number>>;
  readonly sleepTimer: SleepTimer;

  private readonly player: SourcePlayer;
  private readonly progressWriter: ProgressWriter;
  private readonly progress: ProgressRecorder;
  private readonly visit: PlaybackVisit;

  constructor(
    private readonly dependencies: PlaybackDependencies,
    private readonly rates: PersistedCollection<number>,
  ) {
    const { audioEngine, clock, deviceStatus, learningTime, records, rewind, sync, trackUris } = dependencies;
    this.visit = new PlaybackVisit(clock);
    this.progressWriter = new ProgressWriter({ records, sync });
    this.progress = new ProgressRecorder({ progressWriter: this.progressWriter, sync, visit: this.visit });
    this.player = new SourcePlayer({
      audioEngine,
      clock,
      deviceStatus,
      learningTime,
      progress: this.progress,
      rewind,
      trackUris,
      visit: this.visit,
      getRate: (source) => this.getRate(source),
      onSourceEnd: (source) => this.finishSource(source),
    });
    this.store = this.player.store;
    this.visitStore = this.visit.store;
    this.rateStore = rates.store;
    this.sleepTimer = this.player.sleepTimer;
  }

  /** Returns the function that stops playback and unsubscribes. */
  subscribeToEvents(): () => void {
    const unsubscribeFromDevice = this.player.subscribeToEvents();
    const unsubscribeFromState = this.store.subscribe(() => {
      if (this.visit.isThresholdReached()) this.continueFromVisit();
    });
    return () => {
      this.stopPlayback();
      unsubscribeFromState();
      unsubscribeFromDevice();
    };
  }

  /** Plays `source` from `startSec`, which is stored at once, or resumes it. Any other source is saved first. */
  playSource(source: PlaybackSource, startSec?: number): void {
    const state = selectSourceState(this.store.getState(), source);
    if (state && isPlaybackActive(state.status) && startSec === undefined) return;

    this.prepareSource(source);
    const requestedSec = startSec ?? this.getPosition(source);
    const position = { source, positionSec: selectPlayablePosition(source, requestedSec) };
    if (startSec === undefined) {
      if (!state || state.status === 'finished') this.progress.setBaseline(position.positionSec);
      return this.player.resumeAtPosition(position);
    }
    if (this.getListeningPosition(source) > source.startSec) this.offerUndo(position);
    this.visit.endVisit();
    this.player.saveAndMove(position, true);
  }

  /** Plays a citation or a bookmark, and keeps the stored position until `continueFromVisit` or `VISIT_THRESHOLD`. */
  visitPosition(source: PlaybackSource, startSec: number): void {
    this.player.flushRecords();
    this.prepareSource(source);
    this.visit.startVisit();
    this.player.moveToPosition({ source, positionSec: selectPlayablePosition(source, startSec) }, true);
  }

  /** Makes the visited position the stored one. */
  continueFromVisit(): void {
    const state = this.store.getState();
    if (state.status === 'idle' || !this.visit.isVisiting()) return;
    if (this.getListeningPosition(state.source) > state.source.startSec) this.offerUndo(state);
    this.visit.endVisit();
    this.progress.savePosition(state);
    if (!isPlaybackActive(state.status)) this.progress.recordPause(state);
  }

  /** Returns from a visit of `source` to its stored position, and keeps playing or stays paused. */
  returnFromVisit(source: PlaybackSource): void {
    const state = selectSourceState(this.store.getState(), source);
    if (!state || !this.visit.isVisiting()) return;
    const positionSec = this.getListeningPosition(source);
    this.visit.endVisit();
    this.progress.setBaseline(positionSec);
    this.player.moveToPosition({ source, positionSec }, isPlaybackActive(state.status));
  }

  /** Shows `source` at its stored position. Its audio is not requested until it plays or seeks. */
  restoreSource(source: PlaybackSource): void {
    const positionSec = getStoredPosition(source, this.getProgress(source));
    this.progress.setBaseline(positionSec);
    this.dependencies.audioEngine.setRate(this.getRate(source));
    this.player.showPosition({ source, positionSec });
  }

  /** Also ends a failure, so that a reconnection does not resume the source. */
  pausePlayback(): void {
    const state = this.store.getState();
    if (state.status === 'failed') this.player.showPosition(state);
    else this.player.pauseSource();
  }

  togglePlayback(source: PlaybackSource): void {
    const state = selectSourceState(this.store.getState(), source);
    if (state && isPlaybackActive(state.status)) this.pausePlayback();
    else this.playSource(source);
  }

  /** Saves and unloads the source, which removes the mini player and the lock-screen controls. */
  stopPlayback(): void {
    if (this.store.getState().status !== 'idle') this.player.unloadSource();
  }

  /** Keeps playing or stays paused. A long jump ends a visit. For a source that is not loaded it only stores. */
  seekToPosition(source: PlaybackSource, positionSec: number): void {
    const position = { source, positionSec: clampNumber(positionSec, source.startSec, source.durationSec) };
    const isWithinVisit = this.isVisiting(source) && !isLongJump(this.getPosition(source), position.positionSec);
    if (!isWithinVisit) {
      this.offerUndo(position);
      if (this.isVisiting(source)) this.visit.endVisit();
    }
    this.applySeek(position);
  }

  /** Seeks to another device's `position` without writing progress. Returns false after a local seek since Play. */
  adoptPosition(position: SourcePosition): boolean {
    // A visit's return position is read from the progress record.
    if (this.visit.isVisiting()) return true;
    if (!this.progress.canAdoptRemoteProgress()) return false;

    const isFinished = position.positionSec >= position.source.durationSec;
    if (isFinished) this.player.releaseSource();
    else this.offerUndo(position, 'Caught up with your other device');
    this.progress.setBaseline(position.positionSec);
    this.dependencies.rewind.clearLastPlayed();

    if (isFinished) this.player.showPosition(position);
    else if (isPlaybackActive(this.store.getState().status)) this.player.resumeAtPosition(position);
    else this.player.moveToPosition(position, false);
    return true;
  }

  /** Loads a failed source again, paused. */
  clearFailure(): void {
    const state = this.store.getState();
    if (state.status === 'failed') this.player.moveToPosition(state, false);
  }

  /** A stream that stalled on a lost connection does not always continue by itself. */
  reloadStalledTrack(): void {
    if (this.store.getState().status === 'buffering') void this.player.trackPlayer.loadFile();
  }

  failStalledTrack(error: Error): void {
    if (this.store.getState().status === 'buffering') this.player.trackPlayer.abortFile(error);
  }

  isVisiting(source: PlaybackSource): boolean {
    return this.visit.isVisiting() && selectSourceState(this.store.getState(), source) !== null;
  }

  /** Returns the live position of the loaded source, and the stored position of any other. */
  getPosition(source: PlaybackSource): number {
    const state = selectSourceState(this.store.getState(), source);
    return state?.positionSec ?? getResumePosition(source, this.getProgress(source));
  }

  /** As `getPosition`, but during a visit it returns the stored position. */
  getListeningPosition(source: PlaybackSource): number {
    return this.isVisiting(source) ? getResumePosition(source, this.getProgress(source)) : this.getPosition(source);
  }

  getRate({ item }: PlaybackSource): number {
    return this.rates.store.getState().get(item.id) ?? DEFAULT_RATE;
  }

  setRate({ item }: PlaybackSource, rate: number): void {
    void this.rates.setValues({ [item.id]: rate });
    const state = this.store.getState();
    if (state.status !== 'idle' && state.source.item.id === item.id) this.dependencies.audioEngine.setRate(rate);
  }

  private getProgress({ itemType, itemId }: PlaybackSource): Progress | undefined {
    return this.dependencies.records.getProgress(itemType, itemId);
  }

  private prepareSource(source: PlaybackSource): void {
    const state = selectSourceState(this.store.getState(), source);
    if (!state) this.player.releaseSource();
    if (!state || !isPlaybackActive(state.status)) void this.progressWriter.pullProgress();
    this.dependencies.audioEngine.setRate(this.getRate(source));
  }

  private applySeek(position: SourcePosition): void {
    const state = selectSourceState(this.store.getState(), position.source);
    if (!state) return this.progress.writeProgress(position);
    if (position.positionSec >= position.source.durationSec) return this.finishSource(position.source);
    this.player.saveAndMove(position, isPlaybackActive(state.status));
  }

  private offerUndo({ source, positionSec: toSec }: SourcePosition, message?: string): void {
    const from = { source, positionSec: this.getListeningPosition(source) };
    const wasActive = isPlaybackActive(this.store.getState().status);
    const restorePosition = (): void => {
      const isFinished = selectSourceState(this.store.getState(), source)?.status === 'finished';
      if (this.isVisiting(source)) this.visit.endVisit();
      this.applySeek(from);
      if (isFinished && wasActive) this.playSource(source);
    };
    offerSeekUndo(this.dependencies, { from, toSec, message, restorePosition });
  }

  /** A visit that reaches the end completes nothing, and pauses at the stored position. */
  private finishSource(source: PlaybackSource): void {
    if (this.visit.isVisiting()) {
      this.player.pauseSource();
      return this.returnFromVisit(source);
    }
    const position = { source, positionSec: source.durationSec };
    this.player.releaseSource();
    this.progress.savePosition(position);
    this.progress.recordPause(position);
    this.player.showPosition(position);
  }
}

export async function loadPlaybackService(dependencies: PlaybackDependencies): Promise<PlaybackService> {
  return new PlaybackService(
    dependencies,
    await loadPersistedCollection(dependencies.storage, 'playbackRates', rateSchema),
  );
}
