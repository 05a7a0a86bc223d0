import { createStore } from 'zustand/vanilla';

import { clampNumber } from '@/domain/common/math';
import { findSentenceIndex, type SyncMap, type SyncMarker } from '@/domain/media/timed-text';
import { isCfiVisible } from '@/domain/reader/cfi';
import type { LocationCause, ReaderEvent } from '@/domain/reader/reader-protocol';
import { findMarkerAtCfi } from '@/domain/reader/sync-map';

import type { PageConnection } from './page-connection';
import type { PositionTracker } from './position-tracker';
import { convertLocationToAudioSec, type EbookTitle } from './reading-position';
import type { PlaybackService } from '../playback/playback-service';
import { createAudiobookSource, type PlaybackSource } from '../playback/playback-source';
import { isPlaybackActive, selectSourceState } from '../playback/playback-state';
import type { ReadonlyStore } from '../storage/readonly-store';

interface ReadAlongDependencies {
  title: EbookTitle;
  page: PageConnection;
  position: PositionTracker;
  playback: PlaybackService;
}

/** Marks the narrated sentence, keeps it in view, and plays from a tapped sentence. */
export class ReadAlong {
  /** `isFollowing` is false after the member has moved away from the narrated sentence. */
  private readonly state = createStore(() => ({ isFollowing: true }));
  readonly store: ReadonlyStore<{ isFollowing: boolean }> = this.state;
  readonly source: PlaybackSource;

  private markedSentence: SyncMarker | undefined;
  /** Set while `markedSentence` is left from a pause, to detect when the audio moves to another sentence. */
  private pausedSyncMap: SyncMap | null = null;

  constructor(private readonly dependencies: ReadAlongDependencies) {
    this.source = createAudiobookSource(dependencies.title);
  }

  /** Returns the function that unsubscribes. */
  subscribeToEvents(): () => void {
    const { page, playback, position } = this.dependencies;
    const unsubscribeFromPage = page.subscribeToEvents((event) => {
      if (event.type === 'locationChanged') this.cancelOutdatedPlayback(event.cause);
    });
    const unsubscribeFromPlayback = playback.store.subscribe(() => this.removeOutdatedMark());
    const unsubscribeFromPosition = position.store.subscribe(({ isVisiting, returnTarget }, previous) => {
      // A visit that ends with a `returnTarget` has become the reading position.
      const isVisitConfirmed = previous.isVisiting && !isVisiting && returnTarget !== null;
      if (isVisitConfirmed && playback.isVisiting(this.source)) playback.continueFromVisit();
    });
    return () => {
      unsubscribeFromPosition();
      unsubscribeFromPage();
      unsubscribeFromPlayback();
    };
  }

  /** Returns the audio position of the visible page, or undefined to resume a narration that is paused on it. */
  findStartSec(syncMap: SyncMap): number | undefined {
    const { title, position } = this.dependencies;
    const { location } = position.store.getState();
    const spoken = this.findSpokenSentence(syncMap);
    if (!location || (spoken && isCfiVisible(spoken.sentence.cfiRange, location))) return undefined;
    return convertLocationToAudioSec(title, syncMap, location);
  }

  playFromPage(syncMap: SyncMap): void {
    this.playNarration(this.findStartSec(syncMap));
  }

  setFollowing(isFollowing: boolean): void {
    this.state.setState({ isFollowing });
  }

  /** Returns the function that stops marking. A paused sentence keeps its mark. */
  startMarking(syncMap: SyncMap): () => void {
    const { page, playback } = this.dependencies;
    const unsubscribeFromPage = page.subscribeToEvents((event) => this.handleEvent(event, syncMap));
    const unsubscribeFromPlayback = playback.store.subscribe(() => this.showSpokenSentence(syncMap));
    this.pausedSyncMap = null;
    this.markedSentence = undefined;
    this.showSpokenSentence(syncMap);
    return () => {
      unsubscribeFromPage();
      unsubscribeFromPlayback();
      if (isPlaybackActive(playback.store.getState().status)) return this.markSentence(undefined);
      this.pausedSyncMap = syncMap;
      this.sendMark();
    };
  }

  /** During a visit in the Reader, the narration is a visit too. */
  private playNarration(startSec: number | undefined): void {
    const { playback, position } = this.dependencies;
    this.setFollowing(true);
    if (startSec !== undefined && position.store.getState().isVisiting) playback.visitPosition(this.source, startSec);
    else playback.playSource(this.source, startSec);
  }

  private cancelOutdatedPlayback(cause: LocationCause): void {
    const { playback } = this.dependencies;
    // After a page turn or a jump without audio, a reconnection must not start the audio.
    const isMove = cause !== 'reflow' && cause !== 'narration';
    if (isMove && playback.store.getState().status === 'failed') playback.pausePlayback();

    // Ends the narration's visit too, or it would scroll the page away from the reading position.
    if (cause === 'resume' && playback.isVisiting(this.source)) {
      playback.pausePlayback();
      playback.returnFromVisit(this.source);
    }
  }

  private removeOutdatedMark(): void {
    if (this.pausedSyncMap && this.findSpokenSentence(this.pausedSyncMap)?.sentence !== this.markedSentence) {
      this.markSentence(undefined);
    }
  }

  private findSpokenSentence(syncMap: SyncMap): { sentence: SyncMarker; fraction: number } | null {
    const state = selectSourceState(this.dependencies.playback.store.getState(), this.source);
    const sentence = state && syncMap[findSentenceIndex(syncMap, state.positionSec)];
    if (!state || !sentence) return null;
    const fraction = (state.positionSec - sentence.startSec) / (sentence.endSec - sentence.startSec || 1);
    return { sentence, fraction: clampNumber(fraction, 0, 1) };
  }

  private markSentence(sentence: SyncMarker | undefined): void {
    if (sentence === this.markedSentence) return;
    this.markedSentence = sentence;
    this.sendMark();
  }

  private sendMark(): void {
    const cfiRange = this.markedSentence?.cfiRange ?? null;
    this.dependencies.page.sendCommand({ type: 'markSpokenSentence', cfiRange, isPaused: this.pausedSyncMap !== null });
  }

  private showSpokenSentence(syncMap: SyncMap): void {
    const { page, position } = this.dependencies;
    const { location } = position.store.getState();
    const spoken = this.findSpokenSentence(syncMap);
    this.markSentence(spoken?.sentence);
    if (!spoken || !location || !this.store.getState().isFollowing) return;
    const narration = { cfiRange: spoken.sentence.cfiRange, fraction: spoken.fraction, expectedCfi: location.cfi };
    page.sendCommand({ type: 'followNarration', narration });
  }

  /** A jump also seeks the narration. A page turn or a visit does not. */
  private handleEvent(event: ReaderEvent, syncMap: SyncMap): void {
    if (event.type === 'pageTapped' && event.cfi !== null) this.playSentenceAtCfi(event.cfi, syncMap);
    if (event.type !== 'locationChanged' || event.cause === 'narration' || event.cause === 'reflow') return;

    this.setFollowing(!this.markedSentence || isCfiVisible(this.markedSentence.cfiRange, event.location));
    if (event.cause === 'jump') this.playSentenceAtCfi(event.location.cfi, syncMap);
  }

  private playSentenceAtCfi(cfi: string, syncMap: SyncMap): void {
    const { location } = this.dependencies.position.store.getState();
    const sentence = findMarkerAtCfi(syncMap, cfi);
    // On a page that is not narrated, the nearest sentence can be chapters away.
    if (!sentence || !location || !isCfiVisible(sentence.cfiRange, location)) return;
    this.playNarration(sentence.startSec);
  }
}
