import { createStore } from 'zustand/vanilla';

import { convertOffsetToPercent } from '@/domain/reader/ebook-position';
import type { LocationCause, ReaderEvent, ReaderLocation, ReaderTarget } from '@/domain/reader/reader-protocol';
import type { Progress } from '@/domain/sync/records';

import type { PageConnection } from './page-connection';
import {
  convertRecordToTarget,
  type EbookTitle,
  getLocationPercent,
  isLastMainTextPage,
  isLongJump,
} from './reading-position';
import { subscribeToNewerProgress } from '../progress/newer-progress';
import type { ProgressWriter } from '../progress/progress-writer';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { RecordService } from '../sync/record-service';

/** After this many page turns the member has settled, and the way back from a jump is no longer offered. */
const MAX_UNDO_TURN_COUNT = 10;
/** A stored CFI that resolves further than this from its stored percent belongs to an earlier content version. */
const MAX_RESUME_DRIFT_PERCENT = 3;

interface PositionTrackerDependencies {
  title: EbookTitle;
  page: PageConnection;
  records: RecordService;
  progressWriter: ProgressWriter;
}

interface PositionState {
  /** Null until the first page is shown. */
  location: ReaderLocation | null;
  /** Where `undoJump` leads. */
  returnTarget: Pick<ReaderLocation, 'cfi' | 'offset'> | null;
  /** A newer position from the audiobook or from another device. */
  offeredProgress: Progress | null;
  isEndShown: boolean;
}

/** Decides where the Reader goes and which of its locations are the member's progress. */
export class PositionTracker {
  private readonly state = createStore<PositionState>(() => ({
    location: null,
    returnTarget: null,
    offeredProgress: null,
    isEndShown: false,
  }));
  readonly store: ReadonlyStore<PositionState> = this.state;

  private target: ReaderTarget = {};
  /** `resumed`: showing the stored position. `visiting`: showing another one. Neither has changed the progress. */
  private phase: 'resumed' | 'visiting' | 'moved' = 'resumed';
  private turnCountSinceJump = 0;

  constructor(private readonly dependencies: PositionTrackerDependencies) {}

  /** Starts at the stored position. Returns the function that stops tracking. */
  startTracking(): () => void {
    const { page, records, title } = this.dependencies;
    this.target = this.getStoredTarget() ?? { offset: title.ebook.mainTextStartOffset };

    const unsubscribeFromPage = page.subscribeToEvents((event) => this.handleEvent(event));
    const unsubscribeFromRecords = subscribeToNewerProgress(
      records,
      { itemId: title.id, itemType: 'ebook' },
      (progress) => this.handleNewerProgress(progress),
    );
    return () => {
      unsubscribeFromPage();
      unsubscribeFromRecords();
    };
  }

  /** Where a page that starts now, or restarts, should open. */
  getOpeningTarget(): ReaderTarget {
    return this.target;
  }

  /** A `visit` shows a citation, a highlight or a search result and writes no progress. Both causes can be undone. */
  goToTarget(target: ReaderTarget, cause: 'visit' | 'jump'): void {
    const { location, returnTarget } = this.store.getState();
    // Several jumps in a row, as with the slider, are undone together.
    const isConsecutiveJump = returnTarget !== null && this.turnCountSinceJump === 0;
    if (!isConsecutiveJump) this.setReturnTarget(location ?? this.getStoredTarget());
    this.dismissOffer();
    if (this.phase === 'resumed') this.phase = 'visiting';
    this.sendTarget(target, cause);
  }

  undoJump(): void {
    const { returnTarget } = this.store.getState();
    if (!returnTarget) return;
    this.state.setState({ returnTarget: null });
    this.sendTarget(returnTarget, this.phase === 'moved' ? 'jump' : 'visit');
  }

  dismissOffer(): void {
    this.state.setState({ offeredProgress: null });
  }

  dismissEnd(): void {
    this.state.setState({ isEndShown: false });
  }

  private getStoredTarget(): PositionState['returnTarget'] {
    const { records, title } = this.dependencies;
    const progress = records.getProgress('ebook', title.id);
    return progress ? convertRecordToTarget(title.ebook, progress) : null;
  }

  private setReturnTarget(origin: PositionState['returnTarget']): void {
    this.state.setState({ returnTarget: origin && { cfi: origin.cfi, offset: origin.offset } });
    this.turnCountSinceJump = 0;
  }

  private sendTarget(target: ReaderTarget, cause: LocationCause): void {
    this.target = target;
    this.dependencies.page.sendCommand({ type: 'goToTarget', target, cause });
  }

  private handleNewerProgress(progress: Progress): void {
    if (progress.itemType === 'audio') return this.state.setState({ offeredProgress: progress });

    const target = convertRecordToTarget(this.dependencies.title.ebook, progress);
    if (this.phase === 'resumed') this.sendTarget(target, 'visit');
    if (this.phase === 'visiting') this.state.setState({ returnTarget: target });
    this.state.setState({ offeredProgress: this.phase === 'moved' ? progress : null });
  }

  private handleEvent(event: ReaderEvent): void {
    if (event.type === 'locationChanged') this.handleLocation(event.location, event.cause);
    if (event.type === 'endReached') this.handleBookEnd();
  }

  private handleLocation(location: ReaderLocation, cause: LocationCause): void {
    const previous = this.store.getState().location ?? location;
    this.target = { cfi: location.cfi, offset: location.offset };
    this.state.setState({ location });

    if (cause === 'visit' && this.phase === 'resumed') this.correctResumeDrift(location);
    if (cause === 'jump') this.saveLocation(location, false);
    if (cause === 'turn' || cause === 'narration') this.handleTurn(previous, location);
    if (cause === 'narration' && isLongJump(previous, location)) this.setReturnTarget(previous);
  }

  private correctResumeDrift(location: ReaderLocation): void {
    const { ebook } = this.dependencies.title;
    const { offset } = this.getStoredTarget() ?? location;
    const storedPercent = convertOffsetToPercent(ebook, offset);
    const driftPercent = Math.abs(convertOffsetToPercent(ebook, location.offset) - storedPercent);
    // "Mark as finished" stores 100 percent with the position at which the member stopped.
    if (storedPercent < 100 && driftPercent > MAX_RESUME_DRIFT_PERCENT) this.sendTarget({ offset }, 'visit');
  }

  private handleTurn(previous: ReaderLocation, location: ReaderLocation): void {
    const { mainTextEndOffset } = this.dependencies.title.ebook;
    const isFinished = previous.startOffset < mainTextEndOffset && mainTextEndOffset <= location.endOffset;
    this.saveLocation(location, isFinished);
    if (isFinished && location.startOffset >= mainTextEndOffset) this.state.setState({ isEndShown: true });

    this.turnCountSinceJump += 1;
    if (this.turnCountSinceJump === MAX_UNDO_TURN_COUNT) this.state.setState({ returnTarget: null });
  }

  /** The last page of the notes, reached by a link, is not the end of the main text. */
  private handleBookEnd(): void {
    const { title, records } = this.dependencies;
    const { location } = this.store.getState();
    const isCompleted = records.getProgress('ebook', title.id)?.completed;
    if (!location || !(isCompleted || isLastMainTextPage(title.ebook, location))) return;
    this.saveLocation(location, true);
    this.state.setState({ isEndShown: true });
  }

  private saveLocation(location: ReaderLocation, completed: boolean): void {
    const { title, progressWriter } = this.dependencies;
    this.phase = 'moved';
    if (this.store.getState().offeredProgress?.itemType === 'audio') this.dismissOffer();
    const percent = getLocationPercent(title.ebook, location);
    progressWriter.saveProgressAfterPull({
      itemId: title.id,
      itemType: 'ebook',
      position: location.cfi,
      percent,
      completed,
    });
  }
}
