import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { ReaderEvent, ReaderLocation } from '@/domain/reader/reader-protocol';
import type { ReaderSession } from '@/services/reader/reader-session';
import type { EbookTitle } from '@/services/reader/reading-position';

/**
 * The session keeps the first `title`. Give the calling component a new key to open another content version. A prepared
 * page shows the reading position, so it is not used when the route `hasTarget`.
 */
export function useReaderSession(title: EbookTitle, hasTarget: boolean): ReaderSession {
  const { reader } = useServices();
  const [session] = useState(
    () => (hasTarget ? null : reader.findPreparedSession(title)) ?? reader.createSession(title),
  );
  useEffect(() => reader.openSession(session), [reader, session]);
  return session;
}

export function usePageEvents({ page }: ReaderSession, listener: (event: ReaderEvent) => void): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => page.subscribeToEvents((event) => handleEvent(event)), [page]);
}

export function useIsBookOpen({ loader }: ReaderSession): boolean {
  return useStore(loader.store, ({ status }) => status === 'open');
}

export function useReaderLocation({ position }: ReaderSession): ReaderLocation | null {
  return useStore(position.store, ({ location }) => location);
}
