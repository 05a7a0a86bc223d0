import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { isEbookTitle } from '@/services/reader/reading-position';

import { useAccount } from '../account/use-account';
import { useIsFormatLocked } from '../billing/use-is-format-locked';

/** Longer than a screen's transition and entrance, so that neither of them nor the launch competes with the page. */
export const PREPARATION_DELAY_MS = 800;

/** Prepares the Reader for `item` on a screen that opens it with one tap, if the member may read all of it. */
export function usePreparedReader(item: TitleOrCourse | undefined, isFocused: boolean): void {
  const { deviceStatus, logger, reader, records } = useServices();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const hasAccount = useAccount() !== null;
  const isFormatLocked = useIsFormatLocked();
  const isReadable = hasAccount && item?.kind === 'title' && isEbookTitle(item) && !isFormatLocked(item, 'ebook');
  const title = isReadable && isFocused && isForeground ? item : undefined;
  const position = useStore(records.store, () => title && records.getProgress('ebook', title.id)?.position);

  useEffect(() => {
    if (!title) return undefined;
    const logError = (error: unknown): void => logger.logBackgroundError('preparing the Reader', error);
    const timer = setTimeout(() => reader.prepareSession(title).catch(logError), PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [logger, reader, title, position]);
}
