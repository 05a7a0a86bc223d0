import { createStore } from 'zustand/vanilla';

import { isCfiVisible } from '@/domain/reader/cfi';
import type {
  LocationCause,
  PageNavigation,
  ReaderEvent,
  ReaderLocation,
  ReaderTarget,
} from '@/domain/reader/reader-protocol';
import type { Progress } from '@/domain/sync/records';

import type { PageConnection } from './page-connection';
import { ReaderVisit } from './reader-visit';
import {
  type EbookTitle,
  getLocationPercent,
  isAfterMainText,
  isLastMainTextPage,
  isLongJump,
  isTargetVisible,
  type ReadingPosition,
} from './reading-position';
import { subscribeToNewerProgress } from '../progress/newer-progress';
import type { ProgressWriter } from '../progress/progress-writer';
import { getOpenSample } from '../sample/edition';
import { findOpeningPosition, isTargetLocked } from '../sample/sample-text';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { RecordService } from '../sync/record-service';

/** A jump can be undone until this many page turns have followed it. */
const MAX_UNDO_TURN_COUNT = 10;
const VISIT_TICK_SEC = 1;

interface PositionTrackerDependencies {
  title: EbookTitle;
  page: PageConnection;
  records: RecordService;
  progressWriter: ProgressWriter;
}

interface PositionState {
  /** Null until the first page is shown. */
  location: ReaderLocation | null;
  /** True while `location` is a visit, which writes no progress. */
  isVisiting: boolean;
  /** The reading position during a visit, and the previous one after a jump. */
  returnTarget: ReadingPosition | null;
  /** A newer position from the audiobook or from another device. */
  offeredProgress: Progress | null;
  isEndShown: boolean;
  /** The last requested target outside a sample, or `sampleEnd` for a turn past its last page. */
  lockedTarget: ReaderTarget | 'sampleEnd' | null;
}

/** Navigates the Reader, and determines which of its locations become the reading position. */
export class PositionTracker {
  private readonly state = createStore<PositionState>(() => ({
    location: null,
    isVisiting: false,
    returnTarget: null,
    offeredProgress: null,
    isEndShown: false,
    lockedTarget: null,
  }));
  readonly store: ReadonlyStore<PositionState> = this.state;

  private readingPosition: ReadingPosition;
  private navigation: PageNavigation;
  private visit: ReaderVisit | null = null;
  /** False until the first turn or jump. Until then remote progress replaces `readingPosition`. */
  private hasLocalMove = false;
  private isLastMoveBySlider = false;
  private turnCountSinceJump = 0;

  constructor(private readonly dependencies: PositionTrackerDependencies) {
    const { records, title } = dependencies;
    this.readingPosition = findOpeningPosition(title, records.getProgress('ebook', title.id));
    this.navigation = { target: this.readingPosition, cause: 'resume' };
  }

  /** Returns the function that stops tracking. */
  startTracking(): () => void {
    const { page, records, title } = this.dependencies;
    const unsubscribeFromPage = page.subscribeToEvents((event) => this.handleEvent(event));
    const unsubscribeFromRecords = subscribeToNewerProgress(
      records,
      { item: title, itemId: title.id, itemType: 'ebook' },
      (progress) => this.handleNewerProgress(progress),
    );
    return () => {
      unsubscribeFromPage();
      unsubscribeFromRecords();
    };
  }

  /** Counts the duration of a visit while the page is on screen. Returns the function that stops counting. */
  startTimingVisit(): () => void {
    const timer = setInterval(() => {
      this.visit?.recordDuration(VISIT_TICK_SEC);
      if (this.visit?.isThresholdReached()) this.continueFromLocation();
    }, VISIT_TICK_SEC * 1000);
    return () => clearInterval(timer);
  }

  /** The navigation for a page that starts or restarts. */
  getOpeningNavigation(): PageNavigation {
    return this.navigation;
  }

  /** Jumps to a narrated sentence, and keeps the current page if a part of the sentence is on it. */
  jumpToSentence(target: ReaderTarget): void {
    const { location } = this.store.getState();
    const { cfi } = location ?? this.readingPosition;
    const isOnPage = target.cfi && cfi && isCfiVisible(target.cfi, location ?? { startCfi: cfi, endCfi: cfi });
    this.goToTarget(isOnPage ? { ...target, pageCfi: cfi } : target, 'jump');
  }

  /** A `visit` keeps the reading position. A `jump` moves it and can be undone. */
  goToTarget(target: ReaderTarget, cause: 'visit' | 'jump'): void {
    if (isTargetLocked(this.dependencies.title, target, cause)) return this.state.setState({ lockedTarget: target });
    if (cause === 'jump') this.prepareJump(target);
    this.isLastMoveBySlider = false;
    this.dismissOffer();
    this.sendNavigation({ target, cause });
  }

  /** A jump by the slider. Successive ones are undone together. */
  slideToOffset(offset: number): void {
    const isSuccessive = this.isLastMoveBySlider && this.store.getState().returnTarget !== null;
    if (isSuccessive) this.sendNavigation({ target: { offset }, cause: 'jump' });
    else this.goToTarget({ offset }, 'jump');
    this.isLastMoveBySlider = true;
  }

  /** Leaves a visit, or undoes a jump. */
  goToReturnTarget(): void {
    const { returnTarget, isVisiting } = this.store.getState();
    if (!returnTarget) return;
    this.isLastMoveBySlider = false;
    this.state.setState({ returnTarget: null });
    this.sendNavigation({ target: returnTarget, cause: isVisiting ? 'resume' : 'jump' });
  }

  /** Makes the visited location the reading position, which can be undone like a jump. */
  continueFromLocation(): void {
    const { location, isVisiting } = this.store.getState();
    if (!location || !isVisiting) return;
    this.setReturnTarget(this.readingPosition);
    this.handleJump(location);
  }

  dismissOffer(): void {
    this.state.setState({ offeredProgress: null });
  }

  dismissEnd(): void {
    this.state.setState({ isEndShown: false });
  }

  clearLockedTarget(): void {
    this.state.setState({ lockedTarget: null });
  }

  private prepareJump(target: ReaderTarget): void {
    const { location, isVisiting } = this.store.getState();
    const isSamePage = location !== null && !isVisiting && isTargetVisible(target, location);
    if (!isSamePage) this.setReturnTarget(this.readingPosition);
    this.hasLocalMove = true;
  }

  private setReturnTarget(returnTarget: ReadingPosition): void {
    this.state.setState({ returnTarget });
    this.turnCountSinceJump = 0;
  }

  private sendNavigation(navigation: PageNavigation): void {
    this.navigation = navigation;
    this.dependencies.page.sendCommand({ type: 'goToTarget', ...navigation });
  }

  private handleNewerProgress(progress: Progress): void {
    if (progress.itemType === 'audio' || this.hasLocalMove) return this.state.setState({ offeredProgress: progress });

    this.dismissOffer();
    this.readingPosition = findOpeningPosition(this.dependencies.title, progress);
    if (this.visit || this.navigation.cause === 'visit') this.setReturnTarget(this.readingPosition);
    else this.sendNavigation({ target: this.readingPosition, cause: 'resume' });
  }

  private handleEvent(event: ReaderEvent): void {
    if (event.type === 'locationChanged') this.handleLocation(event.location, event.cause);
    if (event.type === 'endReached') this.handleBookEnd();
  }

  private handleLocation(location: ReaderLocation, cause: LocationCause): void {
    const previous = this.store.getState().location ?? location;
    const position = { cfi: location.cfi, offset: location.offset };
    // A restarted page shows the same location, which changes neither the reading position nor a visit.
    this.navigation = { target: position, cause: 'reflow' };
    this.state.setState({ location });

    if (cause === 'resume') {
      this.readingPosition = position;
      this.endVisit();
    } else if (cause === 'visit') {
      if (isTargetVisible(this.readingPosition, location)) this.endVisit();
      else this.startVisit();
    } else if (cause === 'jump') {
      this.handleJump(location);
    } else if (cause === 'narration' && isLongJump(previous, location)) {
      this.setReturnTarget(this.readingPosition);
      this.handleJump(location);
    } else if (cause !== 'reflow') {
      this.isLastMoveBySlider = false;
      if (this.visit) this.handleVisitTurn(this.visit, previous, location);
      else this.handleTurn(previous, location);
    }
  }

  private startVisit(): void {
    this.visit = new ReaderVisit();
    this.state.setState({ isVisiting: true, returnTarget: this.readingPosition });
  }

  private endVisit(returnTarget: ReadingPosition | null = null): void {
    if (!this.visit) return;
    this.visit = null;
    this.state.setState({ isVisiting: false, returnTarget });
  }

  private handleJump(location: ReaderLocation): void {
    if (isAfterMainText(this.dependencies.title.ebook, location)) return this.startVisit();
    this.endVisit(this.readingPosition);
    this.saveLocation(location, false);
  }

  private handleVisitTurn(visit: ReaderVisit, previous: ReaderLocation, location: ReaderLocation): void {
    if (isTargetVisible(this.readingPosition, location)) return this.endVisit();
    if (isAfterMainText(this.dependencies.title.ebook, location)) return this.startVisit();
    visit.recordTurn(previous, location);
    if (visit.isThresholdReached()) this.continueFromLocation();
  }

  private handleTurn(previous: ReaderLocation, location: ReaderLocation): void {
    const { ebook } = this.dependencies.title;
    const isFinished = previous.startOffset < ebook.mainTextEndOffset && ebook.mainTextEndOffset <= location.endOffset;
    if (!isAfterMainText(ebook, location)) this.saveLocation(location, isFinished);
    else if (isFinished) this.showEnd(previous);

    this.turnCountSinceJump += 1;
    if (this.turnCountSinceJump === MAX_UNDO_TURN_COUNT) this.state.setState({ returnTarget: null });
  }

  /** The last page of the notes is not the end of the main text. */
  private handleBookEnd(): void {
    const { title, records } = this.dependencies;
    const { location } = this.store.getState();
    if (location && getOpenSample(title) && !isAfterMainText(title.ebook, location)) {
      return this.state.setState({ lockedTarget: 'sampleEnd' });
    }
    if (!location || this.visit) return;
    if (isLastMainTextPage(title.ebook, location)) this.showEnd(location);
    else if (records.getProgress('ebook', title.id)?.completed) this.state.setState({ isEndShown: true });
  }

  /** The reading position stays on `lastLocation`, in the main text. */
  private showEnd(lastLocation: ReaderLocation): void {
    this.saveLocation({ ...lastLocation, endOffset: this.dependencies.title.ebook.mainTextEndOffset }, true);
    this.state.setState({ isEndShown: true });
  }

  private saveLocation(location: ReaderLocation, completed: boolean): void {
    const { title, progressWriter } = this.dependencies;
    this.readingPosition = { cfi: location.cfi, offset: location.offset };
    this.hasLocalMove = true;
    if (this.store.getState().offeredProgress?.itemType === 'audio') this.dismissOffer();
    const percent = getLocationPercent(title.ebook, location);
    progressWriter.saveProgressAfterPull({
      edition: title,
      itemId: title.id,
      itemType: 'ebook',
      contentVersion: title.contentVersion,
      position: location.cfi,
      percent,
      completed,
    });
  }
}
