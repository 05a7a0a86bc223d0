import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getRetryDelayMs, isTransientError } from '@/services/api/retry-policy';
import { subscribeToResume } from '@/services/device/device-status';

/** Gives a load that is not a query the same retries: `retryLoading` runs after each transient `error`, and on resume. */
export function useAutomaticRetry(error: unknown, retryLoading: () => void): void {
  const { deviceStatus } = useServices();
  const failureCountRef = useRef(0);
  const retryIfActive = useEffectEvent(() => {
    const { isOnline, isForeground } = deviceStatus.getState();
    if (isOnline && isForeground) retryLoading();
  });

  useEffect(() => {
    if (!isTransientError(error)) return undefined;
    failureCountRef.current += 1;
    const timer = setTimeout(() => retryIfActive(), getRetryDelayMs(failureCountRef.current));
    const unsubscribe = subscribeToResume(deviceStatus, () => retryIfActive());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [deviceStatus, error]);
}
