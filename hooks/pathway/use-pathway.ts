import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Pathway } from '@/domain/pathway/pathway';
import { calculatePathwayStatus, type PathwayStatus, type PathwayStep } from '@/services/pathway/pathway-status';
import { buildArchive } from '@/services/pathway/seasons';

import { useIsItemAvailable } from '../catalog/use-is-item-available';
import { useItemSummaries } from '../catalog/use-item-summaries';
import { useCompletionTimes } from '../progress/use-completion-times';

interface PathwayStatusResult {
  /** Null without a pathway, and until the device holds its titles and courses. */
  status: PathwayStatus | null;
  /** With a `status`, it means that a course's completion is unknown. */
  error: Error | null;
  refetch(): void;
}

export function useCurrentPathway(): Pathway | null {
  return useStore(useServices().pathways.store, (state) => state.currentPathway);
}

/** Without `endedAt` it follows progress, so finishing an item on any device advances the pathway. */
export function usePathwayStatus(pathway: Pathway | null, endedAt?: number): PathwayStatusResult {
  const itemIds = pathway?.items.map((item) => item.itemId) ?? [];
  const { itemById, ...summaries } = useItemSummaries(itemIds);
  const { completedAtByItemId, ...completion } = useCompletionTimes(pathway?.archive ? [] : itemIds);
  const isItemAvailable = useIsItemAvailable();
  const { error, refetch } = summaries.error ? summaries : completion;
  if (!pathway || summaries.error || summaries.isLoading || completion.isLoading) {
    return { status: null, error, refetch };
  }

  const facts =
    endedAt === undefined
      ? { completedAtByItemId, skippedItemIds: pathway.skippedItemIds, isItemAvailable }
      : {
          ...(pathway.archive ?? buildArchive({ pathway, endedAt }, completedAtByItemId)),
          isItemAvailable: () => true,
        };
  return { status: calculatePathwayStatus(pathway, { ...facts, itemById }), error, refetch };
}

interface StepActions {
  /** Offers Undo. */
  skipStep(step: PathwayStep): void;
  restoreStep(step: PathwayStep): void;
}

export function useStepActions(pathway: Pathway): StepActions {
  const { pathways, toasts } = useServices();
  const restoreStep = ({ itemId }: PathwayStep): void => pathways.setItemSkipped(pathway, itemId, false);

  function skipStep(step: PathwayStep): void {
    pathways.setItemSkipped(pathway, step.itemId, true);
    toasts.showToast({
      message: `Skipped ${step.item.name}`,
      action: { label: 'Undo', onPress: () => restoreStep(step) },
    });
  }

  return { skipStep, restoreStep };
}
