import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { isEbookTitle } from '@/services/reader/reading-position';

import { useAccount } from '../account/use-account';
import { useIsFormatLocked } from '../billing/use-is-format-locked';

/** Longer than a screen's transition and entrance, so that neither of them nor the launch competes with the page. */
export const PREPARATION_DELAY_MS = 800;

export interface PreparedBookOptions {
  /** The book that the screen most likely opens. It is laid out if the member may read all of it. */
  item?: TitleOrCourse;
  /** The largest `item` that is fetched on a metered connection. */
  maxMeteredBytes?: number;
}

/** While `isActive`, prepares the Reader on a screen that opens a book with one tap: `item`, and an empty page. */
export function usePreparedReader(isActive: boolean, { item, maxMeteredBytes }: PreparedBookOptions): void {
  const { deviceStatus, logger, reader, records } = useServices();
  const shouldPrepare = useStore(deviceStatus, (status) => status.isForeground) && isActive;
  const hasAccount = useAccount() !== null;
  const isFormatLocked = useIsFormatLocked();
  const isReadable = hasAccount && item?.kind === 'title' && isEbookTitle(item) && !isFormatLocked(item, 'ebook');
  const title = isReadable && shouldPrepare ? item : undefined;
  const position = useStore(records.store, () => title && records.getProgress('ebook', title.id)?.position);

  useEffect(() => {
    if (!shouldPrepare) return undefined;
    const logError = (error: unknown): void => logger.logBackgroundError('preparing the Reader', error);
    const timer = setTimeout(() => {
      if (title) reader.prepareSession(title, maxMeteredBytes).catch(logError);
      reader.startEmptyPage();
    }, PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [logger, reader, shouldPrepare, title, position, maxMeteredBytes]);
}
