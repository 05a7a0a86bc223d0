import { useServices } from '@/contexts/ServicesContext';
import type { Title } from '@/domain/catalog/catalog';
import { truncateText } from '@/domain/common/text';
import { findSentenceIndex, type SyncMap, type SyncMarker } from '@/domain/media/timed-text';
import { containsCfiRange } from '@/domain/reader/cfi';
import { findMarkerChapter } from '@/domain/reader/sync-map';
import { MAX_HIGHLIGHT_TEXT_LENGTH, MAX_LABEL_LENGTH } from '@/domain/sync/records';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { useAccountAction } from '../sample/use-account-action';
import { useAddRecord } from '../sync/use-add-record';
import { useRecords } from '../sync/use-records';

/** A press within this time of a sentence's start selects the previous sentence. */
const REACTION_TIME_SEC = 0.8;
const TOAST_QUOTE_LENGTH = 48;

export function useIsSentenceHighlighted(titleId: string): (marker: SyncMarker) => boolean {
  const highlights = useRecords('highlight');
  return (marker) =>
    highlights.some((record) => record.titleId === titleId && containsCfiRange(record.cfiRange, marker.cfiRange));
}

/** Returns the action that saves the sentence just heard as an ordinary text highlight. */
export function useHighlightSentence(title: Title, syncMap: SyncMap = []): () => void {
  const { playback, toasts } = useServices();
  const addRecord = useAccountAction('highlight', useAddRecord());
  const isHighlighted = useIsSentenceHighlighted(title.id);

  function findSpokenMarker(): SyncMarker | undefined {
    const source = createAudiobookSource(title);
    const isPlaying = playback.store.getState().status === 'playing';
    const spokenSec = playback.getPosition(source) - (isPlaying ? REACTION_TIME_SEC * playback.getRate(source) : 0);
    return syncMap[Math.max(0, findSentenceIndex(syncMap, spokenSec))];
  }

  return () => {
    const marker = findSpokenMarker();
    if (!marker || !title.ebook) return toasts.showError('The text of this book hasn’t loaded yet.');
    if (isHighlighted(marker)) return toasts.showToast({ message: 'Already highlighted' });

    addRecord(
      {
        kind: 'highlight',
        titleId: title.id,
        contentVersion: title.contentVersion,
        cfiRange: marker.cfiRange,
        chapterName: truncateText(findMarkerChapter(title.ebook, marker)?.name ?? '', MAX_LABEL_LENGTH),
        text: truncateText(marker.text, MAX_HIGHLIGHT_TEXT_LENGTH),
        color: 'yellow',
        note: null,
      },
      `Highlighted “${truncateText(marker.text, TOAST_QUOTE_LENGTH)}”`,
    );
  };
}
