import { useMemo } from 'react';

import type { DeletableRecord, RecordOfKind } from '@/domain/sync/records';

import { type FirstSync, useFirstSync } from '../sync/use-first-sync';
import { useRecords } from '../sync/use-records';

interface NewestRecords<Kind extends DeletableRecord['kind']> {
  /** Newest first. */
  records: RecordOfKind<Kind>[];
  /** True while a device that holds none waits for its first sync. */
  isLoading: boolean;
  failure: FirstSync['failure'];
}

export function useNewestRecords<Kind extends DeletableRecord['kind']>(kind: Kind): NewestRecords<Kind> {
  const { isLoading, failure } = useFirstSync();
  const unsortedRecords = useRecords(kind);
  const records = useMemo(
    () =>
      [...unsortedRecords].sort((left: DeletableRecord, right: DeletableRecord) => right.createdAt - left.createdAt),
    [unsortedRecords],
  );
  return { records, isLoading: isLoading && records.length === 0, failure };
}
