import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Pathway } from '@/domain/pathway/pathway';
import { calculatePathwayStatus, type PathwayStatus } from '@/services/pathway/pathway-status';

import { useItemSummaries } from '../catalog/use-item-summaries';
import { useRecords } from '../sync/use-records';

interface PathwayStatusResult {
  /** Null without a pathway, and until the device holds its titles and courses. */
  status: PathwayStatus | null;
  error: Error | null;
  refetch(): void;
}

export function useCurrentPathway(): Pathway | null {
  return useStore(useServices().pathways.store, (state) => state.currentPathway);
}

export function usePathwayStatus(pathway: Pathway | null): PathwayStatusResult {
  const progressRecords = useRecords('progress');
  const { itemById, isLoading, error, refetch } = useItemSummaries(pathway?.items.map((item) => item.itemId) ?? []);
  const isReady = pathway !== null && !isLoading && !error;
  return { status: isReady ? calculatePathwayStatus(pathway, itemById, progressRecords) : null, error, refetch };
}
