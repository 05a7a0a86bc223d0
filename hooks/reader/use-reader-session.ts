import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { ReaderEvent, ReaderLocation } from '@/domain/reader/reader-protocol';
import type { ReaderSession } from '@/services/reader/reader-session';
import type { EbookTitle } from '@/services/reader/reading-position';

/** The session keeps the first `title`. Give the calling component a new key to open another content version. */
export function useReaderSession(title: EbookTitle): ReaderSession {
  const { createReaderSession } = useServices();
  const [session] = useState(() => createReaderSession(title));
  useEffect(() => session.startSession(), [session]);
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
