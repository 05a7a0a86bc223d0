import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/domain/common/primitives';
import { subscribeToResume } from '@/services/device/device-status';
import { getLocalDate } from '@/services/progress/local-date';

const CHECK_INTERVAL_MS = 30_000;

/** The local date, which changes at midnight and when the app returns in another time zone. */
export function useCurrentDate(): LocalDate {
  const { clock, deviceStatus } = useServices();

  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CHECK_INTERVAL_MS);
      const unsubscribeFromResume = subscribeToResume(deviceStatus, onChange);
      return () => {
        clearInterval(timer);
        unsubscribeFromResume();
      };
    },
    [deviceStatus],
  );

  return useSyncExternalStore(subscribeToDate, () => getLocalDate(clock.getNowMs()));
}
