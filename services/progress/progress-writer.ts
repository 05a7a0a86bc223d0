import type { ProgressUpdate, RecordService } from '../sync/record-service';
import type { SyncService } from '../sync/sync-service';

interface ProgressWriterDependencies {
  records: RecordService;
  sync: SyncService;
}

/**
 * Writes the progress of one open book or audio source, and pulls records first. A write during the pull would be the
 * latest one, and would replace another device's position before that position could be offered.
 */
export class ProgressWriter {
  private isPullInFlight = false;
  private deferredUpdate: ProgressUpdate | null = null;

  constructor(private readonly dependencies: ProgressWriterDependencies) {}

  async pullProgress(): Promise<void> {
    this.isPullInFlight = true;
    await this.dependencies.records.pullRecords();
    this.isPullInFlight = false;
    this.saveDeferredUpdate();
  }

  isPulling(): boolean {
    return this.isPullInFlight;
  }

  /** Writes `update` at once, also during the pull. */
  saveProgress(update: ProgressUpdate): void {
    this.deferUpdate(update);
    this.saveDeferredUpdate();
  }

  saveProgressAfterPull(update: ProgressUpdate): void {
    this.deferUpdate(update);
    if (!this.isPullInFlight) this.saveDeferredUpdate();
  }

  /** Writes `deferredUpdate` without waiting for the pull, and sends every pending record. */
  flushProgress(): void {
    this.saveDeferredUpdate();
    void this.dependencies.sync.flushPendingRecords();
  }

  private deferUpdate(update: ProgressUpdate): void {
    this.deferredUpdate = { ...update, completed: update.completed || this.deferredUpdate?.completed };
  }

  private saveDeferredUpdate(): void {
    if (this.deferredUpdate) this.dependencies.records.saveProgress(this.deferredUpdate);
    this.deferredUpdate = null;
  }
}
