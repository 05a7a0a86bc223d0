import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { startCountingReadingTime } from '@/services/progress/reading-time';
import type { ReaderSession } from '@/services/reader/reader-session';

/** While `isReading`, counts learning time and the duration of a visit, and keeps the screen awake. */
export function useReadingActivity({ page, position, title }: ReaderSession, isReading: boolean): void {
  const { clock, learningTime, logger } = useServices();
  const wakeLockTag = useId();

  useEffect(() => {
    if (!isReading) return undefined;
    const timer = startCountingReadingTime({ clock, learningTime }, title.id);
    const unsubscribe = page.subscribeToEvents(timer.recordActivity);
    return () => {
      unsubscribe();
      timer.stopCounting();
    };
  }, [isReading, clock, learningTime, page, title]);

  useEffect(() => (isReading ? position.startTimingVisit() : undefined), [isReading, position]);

  useEffect(() => {
    if (!isReading) return undefined;
    const logError = (error: unknown): void => logger.logBackgroundError('keeping the screen awake', error);
    const activation = activateKeepAwakeAsync(wakeLockTag).catch(logError);
    return () => void activation.then(() => deactivateKeepAwake(wakeLockTag)).catch(logError);
  }, [isReading, logger, wakeLockTag]);
}
