import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';

import type { AudioEngine } from './audio-engine';
import { ListeningTimeRecorder } from './listening-time-recorder';
import { getTrackAtPosition, getTrackRemainingSec, type PlaybackSource } from './playback-source';
import { isPlaybackActive, type PlaybackState, selectSourceState, type SourcePosition } from './playback-state';
import type { PlaybackVisit } from './playback-visit';
import type { ProgressRecorder } from './progress-recorder';
import type { ResumeRewind } from './resume-rewind';
import { SleepTimer } from './sleep-timer';
import { type TrackEvent, TrackPlayer } from './track-player';
import type { TrackUris } from './track-uris';
import { type DeviceStatusStore, subscribeToBackground } from '../device/device-status';
import type { LearningTimeService } from '../progress/learning-time-service';
import type { ReadonlyStore } from '../storage/readonly-store';

/** Sentences that arrive after this much audio has played no longer correct the position of a resume. */
const MAX_CORRECTION_DELAY_SEC = 1;

interface SourcePlayerDependencies {
  audioEngine: AudioEngine;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  learningTime: LearningTimeService;
  progress: ProgressRecorder;
  rewind: ResumeRewind;
  trackUris: TrackUris;
  visit: PlaybackVisit;
  getRate(source: PlaybackSource): number;
  /** The last file has ended, even if it is shorter than declared. */
  onSourceEnd(source: PlaybackSource): void;
}

/** Holds the playback state, plays the loaded source across its tracks, and reports each change to the recorders. */
export class SourcePlayer {
  private readonly state = createStore<PlaybackState>(() => ({ status: 'idle' }));
  readonly store: ReadonlyStore<PlaybackState> = this.state;
  readonly sleepTimer: SleepTimer;
  readonly trackPlayer: TrackPlayer;

  private readonly listeningTime: ListeningTimeRecorder;

  constructor(private readonly dependencies: SourcePlayerDependencies) {
    const { audioEngine, clock, learningTime, trackUris } = dependencies;
    this.trackPlayer = new TrackPlayer(audioEngine, trackUris, (event) => this.handleTrackEvent(event));
    this.sleepTimer = new SleepTimer(audioEngine, clock, () => this.pauseSource());
    this.listeningTime = new ListeningTimeRecorder({ clock, learningTime });
  }

  /** Returns the function that unsubscribes. */
  subscribeToEvents(): () => void {
    const { audioEngine, deviceStatus } = this.dependencies;
    const unsubscribeFromEngine = audioEngine.subscribeToStatus((status) => this.trackPlayer.handleStatus(status));
    const unsubscribeFromBackground = subscribeToBackground(deviceStatus, () => this.flushRecords());
    return () => {
      unsubscribeFromBackground();
      unsubscribeFromEngine();
    };
  }

  /** Shows a position without loading its audio. It is `finished` at the end of the source. */
  showPosition({ source, positionSec }: SourcePosition): void {
    this.setState({ source, positionSec, status: positionSec < source.durationSec ? 'paused' : 'finished' });
  }

  moveToPosition({ source, positionSec }: SourcePosition, shouldPlay: boolean): void {
    this.setState({ source, positionSec, status: shouldPlay ? 'buffering' : 'paused' });
    // The sleep timer can expire on that change of state.
    this.trackPlayer.applyTarget({ source, positionSec, shouldPlay: isPlaybackActive(this.store.getState().status) });
  }

  saveAndMove(position: SourcePosition, shouldPlay: boolean): void {
    const { progress } = this.dependencies;
    progress.savePosition(position);
    if (!shouldPlay) progress.recordPause(position);
    this.moveToPosition(position, shouldPlay);
  }

  /** Plays from `position`, or from shortly before it after a long pause. */
  resumeAtPosition(position: SourcePosition): void {
    if (!this.rewindPosition(position)) this.moveToPosition(position, true);
  }

  pauseSource(): void {
    const state = this.store.getState();
    if (state.status === 'idle' || !isPlaybackActive(state.status)) return;
    this.dependencies.progress.recordPause(state);
    this.moveToPosition(state, false);
  }

  /** Pauses and saves the loaded source, and ends its sleep timer and its visit. */
  releaseSource(): void {
    this.pauseSource();
    this.sleepTimer.cancelTimer();
    this.dependencies.visit.endVisit();
  }

  unloadSource(): void {
    this.releaseSource();
    this.trackPlayer.unloadFile();
    this.setState({ status: 'idle' });
  }

  flushRecords(): void {
    const state = this.store.getState();
    if (state.status === 'idle' || !isPlaybackActive(state.status)) return;
    this.listeningTime.flushInterval();
    this.dependencies.progress.flushPosition(state);
  }

  private setState(state: PlaybackState): void {
    const { getRate, rewind, visit } = this.dependencies;
    visit.recordStatus(state.status === 'playing');
    rewind.handleState(state);
    this.listeningTime.handleState(state);
    this.state.setState(state, true);
    if (state.status === 'idle') return;
    const chapterRemainingSec = getTrackRemainingSec(state.source, state.positionSec) / getRate(state.source);
    this.sleepTimer.handleStatus(state.status === 'playing', chapterRemainingSec);
  }

  /** Returns whether the pause was long enough for a rewind, which plays at once and does not wait for the sentences. */
  private rewindPosition({ source, positionSec }: SourcePosition): boolean {
    const { progress, rewind, visit } = this.dependencies;
    const range = visit.isVisiting()
      ? null
      : rewind.findRange({ source, positionSec }, progress.getFurthestSec(positionSec));
    if (!range) return false;

    this.moveToPosition({ source, positionSec: range.preferredSec }, true);
    void rewind.findSentenceStartSec(source, range).then((startSec) => {
      const state = selectSourceState(this.store.getState(), source);
      if (!state || !isPlaybackActive(state.status) || startSec === range.preferredSec) return;
      const isInTime = Math.abs(state.positionSec - range.preferredSec) <= MAX_CORRECTION_DELAY_SEC;
      if (isInTime) this.moveToPosition({ source, positionSec: startSec }, true);
    });
    return true;
  }

  private handleTrackEvent(event: TrackEvent): void {
    const { progress } = this.dependencies;
    const { status } = this.store.getState();
    if (status === 'finished' && event.status !== 'playing') return;
    if (event.status === 'ended') return this.advanceTrack(event, event.shouldContinue);

    // The lock screen, headphones and the end of a call resume the engine directly.
    const isExternalResume = status === 'paused' && isPlaybackActive(event.status);
    if (isExternalResume && this.rewindPosition(event)) return;

    if (event.status === 'playing') progress.recordTick(event);
    else if (event.status !== 'buffering') progress.recordPause(event);
    this.setState(event);
  }

  private advanceTrack({ source, positionSec }: SourcePosition, shouldContinue: boolean): void {
    const { index, startSec, durationSec } = getTrackAtPosition(source, positionSec);
    if (index === source.tracks.length - 1) return this.dependencies.onSourceEnd(source);

    const shouldSleep = this.sleepTimer.store.getState().mode === 'endOfChapter';
    if (shouldSleep) this.sleepTimer.cancelTimer();
    this.saveAndMove({ source, positionSec: startSec + durationSec }, shouldContinue && !shouldSleep);
  }
}
