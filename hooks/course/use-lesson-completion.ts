import { useServices } from '@/contexts/ServicesContext';
import { playSuccessHaptic } from '@/services/feedback/haptics';
import { convertToLocation, type PlaybackSource } from '@/services/playback/playback-source';
import { hasProgressBeyondSample } from '@/services/sample/edition';

import { useClearCompletion } from '../progress/use-clear-completion';

interface LessonCompletionActions {
  markAsComplete(): void;
  /** Offers Undo. */
  markAsUnfinished(): void;
}

export function useLessonCompletion(source: PlaybackSource): LessonCompletionActions {
  const { playback, records } = useServices();
  const clearCompletion = useClearCompletion();

  return {
    markAsComplete() {
      // Saving the position makes this the course's most recent lesson, also when its audio never played.
      if (!hasProgressBeyondSample(source.item, records.store.getState().progress)) {
        records.saveProgress(convertToLocation(source, playback.getPosition(source)));
      }
      records.setCompleted(source, true);
      playSuccessHaptic();
    },
    markAsUnfinished() {
      const progress = records.getProgress('lesson', source.itemId);
      if (progress) clearCompletion([progress]);
    },
  };
}
