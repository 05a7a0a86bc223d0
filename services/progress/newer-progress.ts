import { hasPosition, type Progress } from '@/domain/sync/records';

import { findNewestTitleProgress } from './progress-summary';
import type { RecordService } from '../sync/record-service';

/**
 * Calls `listener` with each record that is newer than this device's position in the given format: that format's
 * progress from another device, or the progress of the title's other format, which may already be the newest.
 * Returns the function that unsubscribes.
 */
export function subscribeToNewerProgress(
  records: RecordService,
  { itemId, itemType }: Pick<Progress, 'itemId' | 'itemType'>,
  listener: (progress: Progress) => void,
): () => void {
  function findOtherFormatProgress(): Progress | undefined {
    const newest = findNewestTitleProgress(itemId, records.store.getState().progress);
    return newest && newest.itemType !== itemType && hasPosition(newest) ? newest : undefined;
  }

  const initialProgress = findOtherFormatProgress();
  if (initialProgress) listener(initialProgress);

  return records.store.subscribe((_state, previous) => {
    const ownFormatProgress = records.getProgress(itemType, itemId);
    const remoteProgress =
      ownFormatProgress && hasPosition(ownFormatProgress) && records.isRemoteRecord(ownFormatProgress)
        ? ownFormatProgress
        : undefined;
    for (const progress of [remoteProgress, findOtherFormatProgress()]) {
      if (progress && progress.updatedAt !== previous.progress.get(progress.id)?.updatedAt) listener(progress);
    }
  });
}
