import { type Edition, getOpenSample, hasProgressBeyondSample } from '../sample/edition';
import type { ProgressUpdate, RecordService } from '../sync/record-service';
import type { SyncService } from '../sync/sync-service';

/** `edition` is the title or course in which the position was reached. */
type EditionUpdate = ProgressUpdate & { edition: Edition };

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
  private deferredUpdate: EditionUpdate | null = null;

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
  saveProgress(update: EditionUpdate): void {
    this.deferUpdate(update);
    this.saveDeferredUpdate();
  }

  saveProgressAfterPull(update: EditionUpdate): void {
    this.deferUpdate(update);
    if (!this.isPullInFlight) this.saveDeferredUpdate();
  }

  /** Writes `deferredUpdate` without waiting for the pull, and sends every pending record. */
  flushProgress(): void {
    this.saveDeferredUpdate();
    void this.dependencies.sync.flushPendingRecords();
  }

  private deferUpdate(update: EditionUpdate): void {
    this.deferredUpdate = { ...update, completed: update.completed || this.deferredUpdate?.completed };
  }

  private saveDeferredUpdate(): void {
    if (!this.deferredUpdate) return;
    const { edition, ...update } = this.deferredUpdate;
    if (this.canWrite(edition)) this.dependencies.records.saveProgress(update);
    this.deferredUpdate = null;
  }

  /** A sample never replaces a position beyond it, which is unknown until the first sync is done. */
  private canWrite(edition: Edition): boolean {
    const { records, sync } = this.dependencies;
    if (!getOpenSample(edition)) return true;
    return (
      sync.store.getState().firstSync === 'done' && !hasProgressBeyondSample(edition, records.store.getState().progress)
    );
  }
}
