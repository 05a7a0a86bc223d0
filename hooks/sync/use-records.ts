import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { RecordKind, RecordOfKind } from '@/domain/sync/records';

/** Every record of one kind, in no particular order. */
export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordOfKind<Kind>[] {
  const recordById = useStore(useServices().records.store, (state) => state[kind]);
  return useMemo(() => [...recordById.values()], [recordById]);
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordOfKind<Kind> | undefined {
  return useStore(useServices().records.store, (state) => state[kind].get(id));
}
