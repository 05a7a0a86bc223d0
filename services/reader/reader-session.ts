import { BookLoader } from './book-loader';
import { PageConnection } from './page-connection';
import { PositionTracker } from './position-tracker';
import { ProgressWriter } from './progress-writer';
import { ReadAlong } from './read-along';
import type { EbookTitle } from './reading-position';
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
    const stopFunctions = [position.startTracking(), loader.startLoading(), progressWriter.startSyncing()];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { title, page, loader, position, readAlong, startSession };
}
