import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { formatTimecode } from '@/domain/common/format';

/** Returns the minutes of a countdown, or else the timer's mode. */
export function useSleepTimerSetting(): number | 'endOfChapter' | 'off' {
  const { store } = useServices().playback.sleepTimer;
  return useStore(store, (timer) => (timer.mode === 'countdown' ? timer.durationMinutes : timer.mode));
}

/** Returns the time that remains as a timecode, or null when there is no countdown. */
export function useSleepCountdown(): string | null {
  const { store } = useServices().playback.sleepTimer;
  return useStore(store, (timer) =>
    timer.mode === 'countdown' ? formatTimecode(Math.ceil(timer.remainingSec)) : null,
  );
}
