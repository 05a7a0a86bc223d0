import { BookLoader } from './book-loader';
import type { BookSourceDependencies } from './book-source';
import type { PageConnection } from './page-connection';
import { PositionTracker } from './position-tracker';
import { ReadAlong } from './read-along';
import type { EbookTitle } from './reading-position';
import { type DeviceStatusStore, subscribeToBackground } from '../device/device-status';
import type { PlaybackService } from '../playback/playback-service';
import { ProgressWriter } from '../progress/progress-writer';
import type { StepTracker } from '../storefront/step-tracker';
import type { RecordService } from '../sync/record-service';
import type { SyncService } from '../sync/sync-service';

export interface ReaderSessionDependencies extends BookSourceDependencies {
  deviceStatus: DeviceStatusStore;
  playback: PlaybackService;
  records: RecordService;
  stepTracker: StepTracker;
  sync: SyncService;
}

/** The collaborating objects of one title that is open in the Reader. */
export interface ReaderSession {
  title: EbookTitle;
  page: PageConnection;
  loader: BookLoader;
  position: PositionTracker;
  readAlong: ReadAlong;
  /** Opens the book in the page, which writes no record. Returns the function that stops loading. */
  startLoading(): () => void;
  /** Starts the work that waits for a Reader screen. Returns the function that stops it. */
  startReading(): () => void;
}

export function createReaderSession(
  dependencies: ReaderSessionDependencies,
  title: EbookTitle,
  page: PageConnection,
): ReaderSession {
  const { deviceStatus, playback, records, stepTracker, sync, ...sourceDependencies } = dependencies;
  const progressWriter = new ProgressWriter({ records, sync });
  const position = new PositionTracker({ title, page, progressWriter, records });
  const loader = new BookLoader({
    title,
    page,
    sourceDependencies,
    getOpeningNavigation: () => position.getOpeningNavigation(),
  });
  const readAlong = new ReadAlong({ title, page, playback, position });

  function startLoading(): () => void {
    const stopFunctions = [
      position.startTracking(),
      loader.startLoading(),
      stepTracker.startTrackingReader(title, page),
    ];
    return () => {
      for (const stop of stopFunctions) stop();
    };
  }

  function startReading(): () => void {
    const stopFunctions = [
      loader.startFetchingRemainder(),
      readAlong.subscribeToEvents(),
      subscribeToBackground(deviceStatus, () => progressWriter.flushProgress()),
    ];
    void progressWriter.pullProgress();
    return () => {
      for (const stop of stopFunctions) stop();
      progressWriter.flushProgress();
    };
  }

  return { title, page, loader, position, readAlong, startLoading, startReading };
}
