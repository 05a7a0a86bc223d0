import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** The mounted sheets and dialogs, oldest first. iOS drops a modal that is presented while another one is open. */
const overlayQueue = createStore<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Queues the calling overlay while it is mounted, and returns whether it is first in `overlayQueue`. */
export function useIsFirstOverlay(): boolean {
  const overlayId = useId();

  useLayoutEffect(() => {
    overlayQueue.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      overlayQueue.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
  }, [overlayId]);

  return useStore(overlayQueue, ({ overlayIds }) => overlayIds[0] === overlayId);
}

export function useIsOverlayOpen(): boolean {
  return useStore(overlayQueue, ({ overlayIds }) => overlayIds.length > 0);
}
