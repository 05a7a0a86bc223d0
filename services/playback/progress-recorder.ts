import { convertToLocation, isAudiobookSample } from './playback-source';
import type { SourcePosition } from './playback-state';
import type { PlaybackVisit } from './playback-visit';
import { MAX_REWIND_SEC } from './rewind-rules';
import type { ProgressWriter } from '../progress/progress-writer';
import type { SyncService } from '../sync/sync-service';

/** In source time, so that a kill at 3× loses no more than a kill at 1×. */
const SAVE_INTERVAL_SEC = 5;
/** A smaller change of position is seek imprecision, and is not written. */
const MIN_MOVE_SEC = 1;
const MAX_REPLAY_SEC = MAX_REWIND_SEC.afterPause + MIN_MOVE_SEC;

interface ProgressRecorderDependencies {
  progressWriter: ProgressWriter;
  sync: SyncService;
  visit: PlaybackVisit;
}

/** Decides when the position of the loaded source is written as progress. */
export class ProgressRecorder {
  /** True from the first write after Play until the next pause. */
  private hasLocalMove = false;
  private baselineSec = 0;

  constructor(private readonly dependencies: ProgressRecorderDependencies) {}

  /** Sets the position that needs no write. */
  setBaseline(positionSec: number): void {
    this.baselineSec = positionSec;
    this.hasLocalMove = false;
  }

  /** Returns `baselineSec` while the seconds before it are replayed after a rewind, which never moves the progress back. */
  getFurthestSec(positionSec: number): number {
    const isReplay = positionSec < this.baselineSec && positionSec >= this.baselineSec - MAX_REPLAY_SEC;
    return isReplay ? this.baselineSec : positionSec;
  }

  canAdoptRemoteProgress(): boolean {
    return !this.hasLocalMove;
  }

  recordTick(position: SourcePosition): void {
    const { progressWriter, sync } = this.dependencies;
    const canWrite = this.hasLocalMove || !progressWriter.isPulling();
    if (canWrite && this.getDistanceSec(position) >= SAVE_INTERVAL_SEC) this.savePosition(position);
    sync.syncIfDue();
  }

  recordPause(position: SourcePosition): void {
    this.flushPosition(position);
    this.hasLocalMove = false;
  }

  /** Writes `position` if it differs from the baseline, and syncs at once. */
  flushPosition(position: SourcePosition): void {
    const { progressWriter } = this.dependencies;
    const distanceSec = this.getDistanceSec(position);
    const minMoveSec = progressWriter.isPulling() ? SAVE_INTERVAL_SEC : MIN_MOVE_SEC;
    if (this.hasLocalMove ? distanceSec > 0 : distanceSec >= minMoveSec) this.savePosition(position);
    progressWriter.flushProgress();
  }

  /** Does nothing during a visit. */
  savePosition(position: SourcePosition): void {
    if (this.dependencies.visit.isVisiting()) return;
    this.baselineSec = position.positionSec;
    this.hasLocalMove = true;
    this.writeProgress(position);
  }

  /** Also for a source that is not loaded. */
  writeProgress({ source, positionSec }: SourcePosition): void {
    const completed = positionSec >= source.durationSec && !isAudiobookSample(source);
    this.dependencies.progressWriter.saveProgress({
      ...convertToLocation(source, positionSec),
      completed,
      edition: source.item,
    });
  }

  private getDistanceSec({ positionSec }: SourcePosition): number {
    return Math.abs(this.getFurthestSec(positionSec) - this.baselineSec);
  }
}
