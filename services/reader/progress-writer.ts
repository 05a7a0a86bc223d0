import type { CoreServices } from '../core-services';
import { subscribeToBackground } from '../device/device-status';
import type { ProgressUpdate } from '../sync/record-service';

/**
 * Pulls records when the Reader opens and sends them when it closes. Progress is held back during the pull: as the
 * latest write it would replace another device's position before that position could be offered.
 */
export class ProgressWriter {
  private isPulling = false;
  private unsavedUpdate: ProgressUpdate | null = null;

  constructor(private readonly dependencies: Pick<CoreServices, 'records' | 'sync' | 'deviceStatus'>) {}

  /** Returns the function to call when the Reader closes. */
  startSyncing(): () => void {
    const { sync, deviceStatus } = this.dependencies;
    this.isPulling = true;
    void sync.syncRecords().then(() => {
      this.isPulling = false;
      this.saveUnsavedUpdate();
    });

    const unsubscribe = subscribeToBackground(deviceStatus, () => this.flushProgress());
    return () => {
      unsubscribe();
      this.flushProgress();
    };
  }

  saveProgress(update: ProgressUpdate): void {
    this.unsavedUpdate = { ...update, completed: update.completed || this.unsavedUpdate?.completed };
    if (!this.isPulling) this.saveUnsavedUpdate();
  }

  private saveUnsavedUpdate(): void {
    if (this.unsavedUpdate) this.dependencies.records.saveProgress(this.unsavedUpdate);
    this.unsavedUpdate = null;
  }

  private flushProgress(): void {
    this.saveUnsavedUpdate();
    void this.dependencies.sync.flushPendingRecords();
  }
}
