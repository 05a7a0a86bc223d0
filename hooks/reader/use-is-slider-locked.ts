import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';
import type { ReaderSession } from '@/services/reader/reader-session';

/** True just after a button beside the slider has disappeared, when a double tap would land on the wider slider. */
export function useIsSliderLocked({ position }: ReaderSession): boolean {
  const [isLocked, setIsLocked] = useState(false);

  useEffect(
    () =>
      position.store.subscribe(({ isVisiting, returnTarget }, previous) => {
        if ((previous.isVisiting && !isVisiting) || (previous.returnTarget && !returnTarget)) setIsLocked(true);
      }),
    [position],
  );

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  return isLocked;
}
