import { useMemo } from 'react';

import type { LocalDate } from '@/domain/common/primitives';
import { calculateStreak, type DurationSecByDate, sumSessionsByDate } from '@/services/progress/streaks';

import { useCurrentDate } from './use-current-date';
import { useRecords } from '../sync/use-records';

export interface LearningStatistics {
  currentDate: LocalDate;
  durationSecByDate: DurationSecByDate;
  todaySec: number;
  streakDayCount: number;
}

/** Computed on the device from learning sessions, so it is right offline. */
export function useLearningStatistics(): LearningStatistics {
  const sessions = useRecords('session');
  const currentDate = useCurrentDate();

  return useMemo(() => {
    const durationSecByDate = sumSessionsByDate(sessions);
    return {
      currentDate,
      durationSecByDate,
      todaySec: durationSecByDate.get(currentDate) ?? 0,
      streakDayCount: calculateStreak(durationSecByDate, currentDate),
    };
  }, [sessions, currentDate]);
}
