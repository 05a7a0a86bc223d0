import { isLongJump } from './playback-settings';
import { formatPlaybackPosition } from './playback-source';
import type { SourcePosition } from './playback-state';
import type { ToastService } from '../feedback/toast-service';
import type { RecordService } from '../sync/record-service';

interface SeekUndoDependencies {
  records: RecordService;
  toasts: ToastService;
}

interface Seek {
  from: SourcePosition;
  toSec: number;
  message?: string;
  restorePosition(): void;
}

/** Offers Undo for a long seek, or one to the end. Call it before the seek, because Undo also restores the completion. */
export function offerSeekUndo({ records, toasts }: SeekUndoDependencies, seek: Seek): void {
  const { from, toSec, restorePosition } = seek;
  const { itemId, itemType, courseId, durationSec } = from.source;
  const isSeekToEnd = toSec >= durationSec && from.positionSec < durationSec;
  if (!isSeekToEnd && !isLongJump(from.positionSec, toSec)) return;

  const isCompleted = (): boolean => records.getProgress(itemType, itemId)?.completed ?? false;
  const wasCompleted = isCompleted();

  function undoSeek(): void {
    restorePosition();
    if (isCompleted() && !wasCompleted) records.setCompleted({ itemId, itemType, courseId }, false);
  }

  const destination = isSeekToEnd ? 'the end' : formatPlaybackPosition(from.source, toSec);
  toasts.showToast({
    message: seek.message ?? `Moved to ${destination}`,
    action: { label: 'Undo', onPress: undoSeek },
  });
}
