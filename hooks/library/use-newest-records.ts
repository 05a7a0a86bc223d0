import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { DeletableRecord, RecordOfKind } from '@/domain/sync/records';

import { useRecords } from '../sync/use-records';

interface NewestRecords<Kind extends DeletableRecord['kind']> {
  /** Newest first. */
  records: RecordOfKind<Kind>[];
  /** True while a device that holds none waits for its first sync. */
  isLoading: boolean;
}

export function useNewestRecords<Kind extends DeletableRecord['kind']>(kind: Kind): NewestRecords<Kind> {
  const { isFirstSync } = useStore(useServices().sync.store);
  const unsortedRecords = useRecords(kind);
  const records = useMemo(
    () =>
      [...unsortedRecords].sort((left: DeletableRecord, right: DeletableRecord) => right.createdAt - left.createdAt),
    [unsortedRecords],
  );
  return { records, isLoading: isFirstSync && records.length === 0 };
}
