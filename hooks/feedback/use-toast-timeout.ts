import { useEffect } from 'react';

import { TOAST_DURATIONS_MS } from '@/constants/motion';
import { useServices } from '@/contexts/ServicesContext';

/** Dismisses each toast after its duration. Call it at the root, because a toast moves between hosts. */
export function useToastTimeout(): void {
  const { toasts } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      const { toast } = toasts.store.getState();
      const durationMs = toast?.action ? TOAST_DURATIONS_MS.withAction : TOAST_DURATIONS_MS.message;
      clearTimeout(timer);
      if (toast) timer = setTimeout(() => toasts.dismissToast(), durationMs);
    }

    restartTimer();
    const unsubscribe = toasts.store.subscribe(restartTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [toasts]);
}
