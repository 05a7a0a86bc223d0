import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway, PathwayItem } from '@/domain/pathway/pathway';
import type { Progress } from '@/domain/sync/records';

import { getCompletedAt } from '../progress/learning-statistics';

export interface PathwayStep extends PathwayItem {
  item: CatalogItem;
  /** Finished or skipped. */
  done: boolean;
  completedAt: number | null;
}

export interface PathwayStatus {
  steps: PathwayStep[];
  /** -1 once the season is over. */
  currentIndex: number;
  doneCount: number;
}

/** Derives each step's state from progress records, so finishing an item on any device advances the pathway. */
export function calculatePathwayStatus(
  pathway: Pathway,
  itemById: ReadonlyMap<string, CatalogItem>,
  progressRecords: readonly Progress[],
): PathwayStatus {
  const steps = pathway.items.flatMap((pathwayItem) => {
    const item = itemById.get(pathwayItem.itemId);
    if (!item) return [];
    const completedAt = getCompletedAt(item, progressRecords);
    return {
      ...pathwayItem,
      item,
      completedAt,
      done: completedAt !== null || pathway.skippedItemIds.includes(item.id),
    };
  });
  return {
    steps,
    currentIndex: steps.findIndex((step) => !step.done),
    doneCount: steps.filter((step) => step.done).length,
  };
}
