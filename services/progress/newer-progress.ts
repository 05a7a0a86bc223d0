import { hasPosition, type Progress } from '@/domain/sync/records';

import { findNewestTitleProgress } from './progress-summary';
import { type Edition, isBeyondSample } from '../sample/edition';
import type { RecordService } from '../sync/record-service';

/**
 * Calls `listener` with each record that is newer than this device's position in the given format: that format's
 * progress from another device, or the progress of the title's other format, which may already be the newest.
 * Progress beyond a sample edition is left out. Returns the function that unsubscribes.
 */
export function subscribeToNewerProgress(
  records: RecordService,
  { item, itemId, itemType }: Pick<Progress, 'itemId' | 'itemType'> & { item: Edition },
  listener: (progress: Progress) => void,
): () => void {
  function findOtherFormatProgress(): Progress | undefined {
    const newest = findNewestTitleProgress(itemId, records.store.getState().progress);
    return newest && newest.itemType !== itemType && hasPosition(newest) ? newest : undefined;
  }

  function reportProgress(progress: Progress): void {
    if (!isBeyondSample(item, progress)) listener(progress);
  }

  const initialProgress = findOtherFormatProgress();
  if (initialProgress) reportProgress(initialProgress);

  return records.store.subscribe((_state, previous) => {
    const ownFormatProgress = records.getProgress(itemType, itemId);
    const remoteProgress =
      ownFormatProgress && hasPosition(ownFormatProgress) && records.isRemoteRecord(ownFormatProgress)
        ? ownFormatProgress
        : undefined;
    for (const progress of [remoteProgress, findOtherFormatProgress()]) {
      if (progress && progress.updatedAt !== previous.progress.get(progress.id)?.updatedAt) reportProgress(progress);
    }
  });
}
