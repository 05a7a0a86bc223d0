import { convertToLocation } from './playback-source';
import type { SourcePosition } from './playback-state';
import type { ProgressWriter } from '../progress/progress-writer';
import type { SyncService } from '../sync/sync-service';

/** In source time, so that a kill at 3× loses no more than a kill at 1×. */
const SAVE_INTERVAL_SEC = 5;
/** A smaller change is the imprecision of a seek, not a move by the member. */
const MIN_MOVE_SEC = 1;

interface ProgressRecorderDependencies {
  progressWriter: ProgressWriter;
  sync: SyncService;
}

/** Decides when the position of the loaded source is written as progress. */
export class ProgressRecorder {
  /** True from an explicit start or the first write after Play until the next pause. */
  private hasLocalMove = false;
  private baselineSec = 0;

  constructor(private readonly dependencies: ProgressRecorderDependencies) {}

  /** Sets the position that needs no write. With `isExplicit` it takes precedence over remote progress. */
  setBaseline(positionSec: number, { isExplicit = false } = {}): void {
    this.baselineSec = positionSec;
    this.hasLocalMove = isExplicit;
  }

  canAdoptRemoteProgress(): boolean {
    return !this.hasLocalMove;
  }

  recordTick(position: SourcePosition): void {
    const { progressWriter, sync } = this.dependencies;
    if (!progressWriter.isPulling() && this.getDistanceSec(position) >= SAVE_INTERVAL_SEC) this.savePosition(position);
    sync.syncIfDue();
  }

  recordPause(position: SourcePosition): void {
    this.flushPosition(position);
    this.hasLocalMove = false;
  }

  /** Writes the position if the member has moved, and sends it at once. */
  flushPosition(position: SourcePosition): void {
    const { progressWriter } = this.dependencies;
    const distanceSec = this.getDistanceSec(position);
    const minMoveSec = progressWriter.isPulling() ? SAVE_INTERVAL_SEC : MIN_MOVE_SEC;
    if (this.hasLocalMove ? distanceSec > 0 : distanceSec >= minMoveSec) this.savePosition(position);
    progressWriter.flushProgress();
  }

  savePosition(position: SourcePosition): void {
    this.baselineSec = position.positionSec;
    this.hasLocalMove = true;
    this.writeProgress(position);
  }

  /** Also for a source that is not loaded. */
  writeProgress({ source, positionSec }: SourcePosition): void {
    const completed = positionSec >= source.durationSec;
    this.dependencies.progressWriter.saveProgress({ ...convertToLocation(source, positionSec), completed });
  }

  private getDistanceSec({ positionSec }: SourcePosition): number {
    return Math.abs(positionSec - this.baselineSec);
  }
}
