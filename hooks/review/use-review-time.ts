import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { startCountingReadingTime } from '@/services/progress/reading-time';

/** One review spans several titles, and is one session. */
const SESSION_ITEM_ID = 'daily-review';

/** Counts learning time while `isFocused`. The idle timeout starts again with each card, and when `isRevealed` changes. */
export function useReviewTime(isFocused: boolean, isRevealed: boolean): void {
  const { clock, deviceStatus, learningTime } = useServices();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined;
    const timer = startCountingReadingTime({ clock, learningTime }, SESSION_ITEM_ID);
    return () => timer.stopCounting();
  }, [isFocused, isForeground, isRevealed, clock, learningTime]);
}
