import { BookLoader } from './book-loader';
import { PageConnection } from './page-connection';
import { PositionTracker } from './position-tracker';
import { ReadAlong } from './read-along';
import type { EbookTitle } from './reading-position';
import { subscribeToBackground } from '../device/device-status';
import { ProgressWriter } from '../progress/progress-writer';
import type { Services } from '../services';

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

export function createReaderSession(services: Services, title: EbookTitle): ReaderSession {
  const page = new PageConnection();
  const progressWriter = new ProgressWriter(services);
  const position = new PositionTracker({ ...services, title, page, progressWriter });
  const loader = new BookLoader({ ...services, title, page, getOpeningTarget: () => position.getOpeningTarget() });
  const readAlong = new ReadAlong({ ...services, title, page, position });

  function startSession(): () => void {
    const stopFunctions = [
      position.startTracking(),
      loader.startLoading(),
      subscribeToBackground(services.deviceStatus, () => progressWriter.flushProgress()),
    ];
    void progressWriter.pullProgress();
    return () => {
      for (const stop of stopFunctions) stop();
      progressWriter.flushProgress();
    };
  }

  return { title, page, loader, position, readAlong, startSession };
}
