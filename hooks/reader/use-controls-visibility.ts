import { useState } from 'react';

import type { ReaderSession } from '@/services/reader/reader-session';

import { useIsBookOpen, usePageEvents } from './use-reader-session';

export interface ControlsVisibility {
  areControlsShown: boolean;
  onShowControls(): void;
}

/** The controls hide when the member turns a page, and a tap toggles them. During narration a tap picks a sentence. */
export function useControlsVisibility(session: ReaderSession, isNarrating: boolean): ControlsVisibility {
  const isOpen = useIsBookOpen(session);
  const [areShown, setAreShown] = useState(true);

  usePageEvents(session, (event) => {
    if (isNarrating) return setAreShown(true);
    if (event.type === 'pageTapped') setAreShown(!areShown);
    if (event.type === 'locationChanged' && event.cause !== 'reflow') setAreShown(event.cause !== 'turn');
  });

  return { areControlsShown: areShown || isNarrating || !isOpen, onShowControls: () => setAreShown(true) };
}
