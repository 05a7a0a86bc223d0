import { truncateText } from '@/domain/common/text';
import type { ReaderEvent, ReaderLocation } from '@/domain/reader/reader-protocol';
import type { SituationStep } from '@/domain/storefront/storefront';
import { MAX_LABEL_LENGTH } from '@/domain/sync/records';

import { listDoneStepIds, type StepRecords } from './step-progress';
import { findSectionEndOffset, findSectionEndSec } from './step-ranges';
import type { StorefrontCache } from './storefront-cache';
import type { PlaybackService } from '../playback/playback-service';
import { SKIP_SEC } from '../playback/playback-settings';
import { type PlaybackState, selectSourceState } from '../playback/playback-state';
import type { PageConnection } from '../reader/page-connection';
import { type EbookTitle, isLongJump } from '../reader/reading-position';
import type { RecordService } from '../sync/record-service';
import type { ServerClock } from '../sync/server-clock';

/** A page's `endOffset` stops at its last visible character, before the white space that precedes the next section. */
const END_MARGIN_CHARACTER_COUNT = 80;

interface StepTrackerDependencies {
  playback: PlaybackService;
  records: RecordService;
  serverClock: ServerClock;
  storefrontCache: StorefrontCache;
}

type StepEndListener = (step: SituationStep) => void;

/** Marks a step as done when the member reads or listens through its end. Opening it, or jumping past it, does not. */
export class StepTracker {
  private readonly listeners = new Set<StepEndListener>();

  constructor(private readonly dependencies: StepTrackerDependencies) {}

  /** Calls `listener` when the member has left a step's last page, heard its end, or completed its lesson. */
  subscribeToStepEnd(listener: StepEndListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Follows audiobooks and lessons. Returns the function that stops. */
  startTracking(): () => void {
    const { playback, records } = this.dependencies;
    const unsubscribeFromPlayback = playback.store.subscribe((state, previous) => this.handlePlayback(state, previous));
    const unsubscribeFromRecords = records.store.subscribe((state, previous) => this.handleRecords(state, previous));
    return () => {
      unsubscribeFromPlayback();
      unsubscribeFromRecords();
    };
  }

  /** Follows one open book. Returns the function that stops. */
  startTrackingReader(title: EbookTitle, page: PageConnection): () => void {
    let location: ReaderLocation | undefined;
    return page.subscribeToEvents((event: ReaderEvent) => {
      const previous = location;
      if (event.type === 'locationChanged') location = event.location;
      if (!previous) return;

      if (event.type === 'endReached') {
        this.handlePageTurn(title, previous, null);
      } else if (event.type === 'locationChanged' && (event.cause === 'turn' || event.cause === 'narration')) {
        const isForwardTurn =
          event.location.startOffset > previous.startOffset && !isLongJump(previous, event.location);
        if (isForwardTurn) this.handlePageTurn(title, previous, event.location);
      }
    });
  }

  /** `to` is null for a turn on the last page of the book or the sample. */
  private handlePageTurn(title: EbookTitle, from: ReaderLocation, to: ReaderLocation | null): void {
    for (const step of this.listSteps(title.id)) {
      const endOffset = findSectionEndOffset(title.ebook, step.section);
      if (endOffset === null || endOffset <= from.startOffset) continue;
      if (endOffset > (to ?? from).endOffset + END_MARGIN_CHARACTER_COUNT) continue;
      this.saveCompletion(step);
      if (!to || endOffset <= to.startOffset) this.notifyListeners(step);
    }
  }

  private handlePlayback(state: PlaybackState, previous: PlaybackState): void {
    if (state.status === 'idle') return;
    const from = selectSourceState(previous, state.source);
    const isListening = from?.status === 'playing' || state.status === 'finished';
    if (!from || !isListening || state.positionSec - from.positionSec > SKIP_SEC.forward) return;

    for (const step of this.listSteps(state.source.item.id)) {
      const endSec = findSectionEndSec(state.source, step.section);
      if (endSec === null || endSec <= from.positionSec || endSec > state.positionSec) continue;
      if (state.source.itemType === 'audio') this.saveCompletion(step);
      this.notifyListeners(step);
    }
  }

  private handleRecords(state: StepRecords, previous: StepRecords): void {
    if (state.progress === previous.progress) return;
    const lessonSteps = this.listSteps().filter(({ item }) => item.kind === 'course');
    const previousIds = listDoneStepIds(lessonSteps, previous);
    const newIds = listDoneStepIds(lessonSteps, state).filter((id) => !previousIds.includes(id));
    for (const step of lessonSteps.filter(({ id }) => newIds.includes(id))) this.notifyListeners(step);
  }

  /** Lists the steps of every page, or only those in `itemId`. */
  private listSteps(itemId?: string): SituationStep[] {
    const pages = this.dependencies.storefrontCache.store.getState().storefront?.situationPages ?? [];
    return pages.flatMap((page) => page.steps).filter(({ item }) => itemId === undefined || item.id === itemId);
  }

  private saveCompletion({ id, item, section }: SituationStep): void {
    const { records, serverClock } = this.dependencies;
    if (records.store.getState().stepCompletion.has(id)) return;
    const sectionName = truncateText(section.name, MAX_LABEL_LENGTH);
    records.saveRecord({
      kind: 'stepCompletion',
      id,
      titleId: item.id,
      sectionName,
      completedAt: serverClock.getNowMs(),
    });
  }

  private notifyListeners(step: SituationStep): void {
    for (const listener of this.listeners) listener(step);
  }
}
