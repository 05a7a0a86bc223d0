import { convertToLocation } from './playback-source';
import type { SourcePosition } from './playback-state';
import type { CoreServices } from '../core-services';

/** In source time, so that a kill at 3× loses no more than a kill at 1×. */
const SAVE_INTERVAL_SEC = 5;
/** A smaller change is the imprecision of a seek, not a move by the member. */
const MIN_MOVE_SEC = 1;

/** Decides when the position of the loaded source is written as progress. */
export class ProgressRecorder {
  /** True from the first write after Play until the next pause. */
  hasMoved = false;

  private baselineSec = 0;
  private isAwaitingSync = false;

  constructor(private readonly core: Pick<CoreServices, 'records' | 'sync'>) {}

  /** Sets the position that needs no write, because the member has not moved from it. */
  setBaseline(positionSec: number): void {
    this.baselineSec = positionSec;
    this.hasMoved = false;
  }

  /** Periodic writes wait for this sync. An earlier write would win over another device's newer position. */
  async fetchRemoteProgress(): Promise<void> {
    this.isAwaitingSync = true;
    await this.core.sync.syncRecords();
    this.isAwaitingSync = false;
  }

  recordTick(position: SourcePosition): void {
    if (!this.isAwaitingSync && this.getDistanceSec(position) >= SAVE_INTERVAL_SEC) this.savePosition(position);
    this.core.sync.syncIfDue();
  }

  recordPause(position: SourcePosition): void {
    this.flushPosition(position);
    this.hasMoved = false;
  }

  /** Writes the position if the member has moved, and sends it at once. */
  flushPosition(position: SourcePosition): void {
    const distanceSec = this.getDistanceSec(position);
    const minMoveSec = this.isAwaitingSync ? SAVE_INTERVAL_SEC : MIN_MOVE_SEC;
    if (this.hasMoved ? distanceSec > 0 : distanceSec >= minMoveSec) this.savePosition(position);
    void this.core.sync.flushPendingRecords();
  }

  savePosition(position: SourcePosition): void {
    this.baselineSec = position.positionSec;
    this.hasMoved = true;
    this.writeProgress(position);
  }

  /** Also for a source that is not loaded. */
  writeProgress({ source, positionSec }: SourcePosition): void {
    const completed = positionSec >= source.durationSec;
    this.core.records.saveProgress({ ...convertToLocation(source, positionSec), completed });
  }

  private getDistanceSec({ positionSec }: SourcePosition): number {
    return Math.abs(positionSec - this.baselineSec);
  }
}
