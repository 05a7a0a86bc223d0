import { clampNumber } from '@/domain/common/math';

import type { AudioEngine, EngineStatus, TrackRequest } from './audio-engine';
import { formatSourceCredit, getTrackAtPosition, isSameSource, type LocatedTrack } from './playback-source';
import type { SourcePosition } from './playback-state';
import type { TrackUris } from './track-uris';
import type { ContentUri } from '../media/content-files';

const PREFETCH_DISTANCE_SEC = 45;
/** Two engine errors within this distance mean that a new URL did not help. */
const REPEATED_ERROR_DISTANCE_SEC = 5;
/** Keeps the position inside a track whose file is longer than its declared duration. */
const TRACK_END_MARGIN_SEC = 0.001;

interface PlaybackTarget extends SourcePosition {
  shouldPlay: boolean;
}

export type TrackEvent = SourcePosition &
  (
    | { status: 'buffering' | 'playing' | 'paused' }
    | { status: 'ended'; shouldContinue: boolean }
    | { status: 'failed'; error: unknown }
  );

type TrackFile = { state: 'missing' | 'requested' } | { state: 'loaded'; contentUri: ContentUri };

function getTargetTrack({ source, positionSec }: SourcePosition): LocatedTrack {
  return getTrackAtPosition(source, positionSec);
}

function isSameTrack(left: SourcePosition, right: SourcePosition): boolean {
  const [leftTrack, rightTrack] = [getTargetTrack(left), getTargetTrack(right)];
  const isSameFile = leftTrack.index === rightTrack.index && leftTrack.audioKey === rightTrack.audioKey;
  return isSameFile && isSameSource(left.source, right.source);
}

/** Keeps the engine on the file that holds a source's position, with a valid URL, and reports in source seconds. */
export class TrackPlayer {
  private target: PlaybackTarget | null = null;
  private file: TrackFile = { state: 'missing' };
  private lastErrorPositionSec = Infinity;
  /** `target.shouldPlay` cannot say this, because iOS also reports a pause just before the end of a file. */
  private isPauseRequested = false;

  constructor(
    private readonly engine: AudioEngine,
    private readonly uris: TrackUris,
    private readonly onEvent: (event: TrackEvent) => void,
  ) {}

  applyTarget(target: PlaybackTarget): void {
    const previous = this.target;
    this.target = target;
    this.isPauseRequested = !target.shouldPlay;
    this.lastErrorPositionSec = Infinity;

    const isFileUnusable = this.file.state === 'missing' || (target.shouldPlay && this.isFileExpired());
    if (!previous || !isSameTrack(previous, target) || isFileUnusable) {
      void this.loadFile();
    } else if (this.file.state === 'loaded') {
      if (target.positionSec !== previous.positionSec) {
        this.engine.seekToOffset(target.positionSec - getTargetTrack(target).startSec);
      }
      this.engine.setPlaying(target.shouldPlay);
    }
  }

  /** Gets a new URI for the target's track, and loads it at the target as it is by then. */
  async loadFile(): Promise<void> {
    if (!this.target) return;
    const request: TrackFile = { state: 'requested' };
    this.file = request;
    this.engine.setPlaying(false);
    try {
      const contentUri = await this.uris.resolveUri(getTargetTrack(this.target).audioKey);
      if (this.file !== request) return;
      this.file = { state: 'loaded', contentUri };
      this.engine.loadTrack(this.buildTrackRequest(contentUri.uri, this.target));
    } catch (error) {
      if (this.file === request) this.reportFailure(this.target, error);
    }
  }

  unloadFile(): void {
    this.target = null;
    this.file = { state: 'missing' };
    this.engine.unloadTrack();
  }

  /** Silences a file that does not load, so that it cannot start later, and reports `error`. */
  abortFile(error: unknown): void {
    if (!this.target) return;
    this.reportFailure(this.target, error);
    this.engine.setPlaying(false);
  }

  handleStatus(status: EngineStatus): void {
    const { target } = this;
    if (!target) return;
    if (status.state === 'playing') this.isPauseRequested = false;

    if (this.file.state !== 'loaded') {
      // The lock screen started whichever file the engine still holds.
      if (status.state === 'playing') this.reloadFile({ ...target, shouldPlay: true });
    } else if (status.state === 'failed') {
      this.recoverFromError(target, status.message);
    } else if (status.state === 'ended') {
      this.onEvent({ ...target, status: 'ended', shouldContinue: !this.isPauseRequested });
    } else if (status.state === 'buffering' && this.isFileExpired()) {
      // iOS reports no error for an expired URL and buffers forever.
      this.reloadFile({ ...target, shouldPlay: true });
    } else {
      this.reportOffset(target, status.state, status.offsetSec);
    }
  }

  private buildTrackRequest(uri: string, { source, positionSec, shouldPlay }: PlaybackTarget): TrackRequest {
    const track = getTrackAtPosition(source, positionSec);
    const metadata = {
      title: track.name,
      // Lock screens show `title` and `artist` only, so `artist` also names the book.
      artist: formatSourceCredit(source),
      albumTitle: source.item.name,
      artworkUrl: this.uris.getCoverUri(source.item),
    };
    return { uri, offsetSec: positionSec - track.startSec, shouldPlay, metadata };
  }

  private isFileExpired(): boolean {
    return this.file.state === 'loaded' && this.uris.isExpired(this.file.contentUri);
  }

  private reportOffset(target: PlaybackTarget, status: 'buffering' | 'playing' | 'paused', offsetSec: number): void {
    const { source } = target;
    const track = getTargetTrack(target);
    const nextTrack = source.tracks[track.index + 1];
    if (nextTrack && status === 'playing' && track.durationSec - offsetSec <= PREFETCH_DISTANCE_SEC) {
      void this.uris.prefetchUri(nextTrack.audioKey);
    }

    const positionSec = track.startSec + clampNumber(offsetSec, 0, track.durationSec - TRACK_END_MARGIN_SEC);
    this.target = { source, positionSec, shouldPlay: status !== 'paused' };
    this.onEvent({ source, positionSec, status });
  }

  private recoverFromError(target: PlaybackTarget, message: string): void {
    const isRepeated = Math.abs(target.positionSec - this.lastErrorPositionSec) < REPEATED_ERROR_DISTANCE_SEC;
    this.lastErrorPositionSec = target.positionSec;
    if (!isRepeated) return this.reloadFile(target);
    this.reportFailure(target, new Error(`audioKey "${getTargetTrack(target).audioKey}" failed to play: ${message}`));
  }

  private reloadFile({ shouldPlay, ...position }: PlaybackTarget): void {
    this.target = { ...position, shouldPlay };
    void this.loadFile();
    if (shouldPlay) this.onEvent({ ...position, status: 'buffering' });
  }

  private reportFailure({ source, positionSec }: SourcePosition, error: unknown): void {
    this.file = { state: 'missing' };
    this.onEvent({ source, positionSec, status: 'failed', error });
  }
}
