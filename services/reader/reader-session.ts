import { BookLoader } from './book-loader';
import { PageConnection } from './page-connection';
import { PositionTracker } from './position-tracker';
import { ReadAlong } from './read-along';
import type { EbookTitle } from './reading-position';
import { type DeviceStatusStore, subscribeToBackground } from '../device/device-status';
import type { FileStore } from '../files/file-store';
import type { Logger } from '../logging/logger';
import type { ContentFiles } from '../media/content-files';
import type { PlaybackService } from '../playback/playback-service';
import { ProgressWriter } from '../progress/progress-writer';
import type { StepTracker } from '../storefront/step-tracker';
import type { RecordService } from '../sync/record-service';
import type { SyncService } from '../sync/sync-service';

interface ReaderSessionDependencies {
  contentFiles: ContentFiles;
  deviceStatus: DeviceStatusStore;
  fileStore: FileStore;
  logger: Logger;
  playback: PlaybackService;
  records: RecordService;
  stepTracker: StepTracker;
  sync: SyncService;
}

/** The parts that work together while one title is open in the Reader. */
export interface ReaderSession {
  title: EbookTitle;
  page: PageConnection;
  loader: BookLoader;
  position: PositionTracker;
  readAlong: ReadAlong;
  /** Returns the function that ends the session. */
  startSession(): () => void;
}

export function createReaderSession(dependencies: ReaderSessionDependencies, title: EbookTitle): ReaderSession {
  const { contentFiles, deviceStatus, fileStore, logger, playback, records, stepTracker, sync } = dependencies;
  const page = new PageConnection(logger);
  const progressWriter = new ProgressWriter({ records, sync });
  const position = new PositionTracker({ title, page, progressWriter, records });
  const loader = new BookLoader({
    title,
    page,
    contentFiles,
    fileStore,
    getOpeningNavigation: () => position.getOpeningNavigation(),
  });
  const readAlong = new ReadAlong({ title, page, playback, position });

  function startSession(): () => void {
    const stopFunctions = [
      position.startTracking(),
      loader.startLoading(),
      readAlong.subscribeToEvents(),
      stepTracker.startTrackingReader(title, page),
      subscribeToBackground(deviceStatus, () => progressWriter.flushProgress()),
    ];
    void progressWriter.pullProgress();
    return () => {
      for (const stop of stopFunctions) stop();
      progressWriter.flushProgress();
    };
  }

  return { title, page, loader, position, readAlong, startSession };
}
