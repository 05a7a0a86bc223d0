export interface LockScreenMetadata {
  title: string;
  albumTitle: string;
  artist: string;
  artworkUrl?: string;
}

export interface TrackRequest {
  uri: string;
  offsetSec: number;
  shouldPlay: boolean;
  metadata: LockScreenMetadata;
}

export type EngineStatus =
  | { state: 'buffering' | 'playing' | 'paused'; offsetSec: number }
  | { state: 'ended' }
  | { state: 'failed'; message: string };

/** The app's only audio player. It holds one file at a time. */
export interface AudioEngine {
  loadTrack(request: TrackRequest): void;
  /** Also removes the lock-screen controls. */
  unloadTrack(): void;
  setPlaying(shouldPlay: boolean): void;
  seekToOffset(offsetSec: number): void;
  /** The rate also applies to tracks that are loaded later. */
  setRate(rate: number): void;
  setVolume(volume: number): void;
  /**
   * Statuses arrive several times a second while playing, also in the background, and when the system or the lock
   * screen pauses or resumes. None describes a previous track, or the offset before a seek.
   */
  subscribeToStatus(listener: (status: EngineStatus) => void): () => void;
}
