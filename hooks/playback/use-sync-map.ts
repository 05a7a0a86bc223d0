import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Title } from '@/domain/catalog/catalog';
import { type SyncMap, syncMapSchema } from '@/domain/media/timed-text';

import { useIsFormatLocked } from '../billing/use-is-format-locked';

/** The query stays idle for a title that has no sync map, and while its audio is locked. */
export function useSyncMap(title: Title): UseQueryResult<SyncMap> {
  const { contentFiles, queryKeys } = useServices();
  const isFormatLocked = useIsFormatLocked();
  const fileKey = isFormatLocked(title, 'audio') ? null : title.syncMapKey;
  return useQuery({
    queryKey: queryKeys.getFilesKey([fileKey]),
    queryFn: fileKey === null ? skipToken : () => contentFiles.readJson(fileKey, syncMapSchema),
    // The bytes of a file key never change.
    staleTime: Infinity,
  });
}
