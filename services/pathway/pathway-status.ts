import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount, formatDuration } from '@/domain/common/format';
import { calculateSum } from '@/domain/common/math';
import type { Pathway, PathwayArchive, PathwayItem } from '@/domain/pathway/pathway';

type StepState = 'open' | 'finished' | 'skipped' | 'unavailable';

export interface PathwayStep extends PathwayItem {
  item: CatalogItem;
  state: StepState;
  completedAt: number | null;
}

export interface PathwayStatus {
  steps: PathwayStep[];
  /** The first open step; -1 when there is none. */
  currentIndex: number;
  finishedCount: number;
  skippedCount: number;
  /** Leaves out unavailable steps, which the member cannot finish. */
  stepCount: number;
}

interface StepFacts extends Omit<PathwayArchive, 'archivedAt'> {
  itemById: ReadonlyMap<string, CatalogItem>;
  isItemAvailable(item: CatalogItem): boolean;
}

function getStepState(
  item: CatalogItem,
  { completedAtByItemId, skippedItemIds, isItemAvailable }: StepFacts,
): StepState {
  if (completedAtByItemId[item.id] !== undefined) return 'finished';
  if (!isItemAvailable(item)) return 'unavailable';
  return skippedItemIds.includes(item.id) ? 'skipped' : 'open';
}

export function calculatePathwayStatus({ items }: Pathway, facts: StepFacts): PathwayStatus {
  const steps = items.flatMap((pathwayItem) => {
    const item = facts.itemById.get(pathwayItem.itemId);
    if (!item) return [];
    const completedAt = facts.completedAtByItemId[item.id] ?? null;
    return { ...pathwayItem, item, completedAt, state: getStepState(item, facts) };
  });
  const countSteps = (state: StepState): number => steps.filter((step) => step.state === state).length;

  return {
    steps,
    currentIndex: steps.findIndex(({ state }) => state === 'open'),
    finishedCount: countSteps('finished'),
    skippedCount: countSteps('skipped'),
    stepCount: steps.length - countSteps('unavailable'),
  };
}

/** Numbers the step at `index` from 1, among the steps that `stepCount` counts. */
export function getStepNumber({ steps }: PathwayStatus, index: number): number {
  return steps.slice(0, index + 1).filter(({ state }) => state !== 'unavailable').length;
}

/** A season that ends with a skipped step, or without a finished one, is over but not complete. */
export function isSeasonComplete({ finishedCount, stepCount }: PathwayStatus): boolean {
  return finishedCount > 0 && finishedCount === stepCount;
}

/** "1 of 3 done", or "1 of 3 done · 2 skipped". */
export function formatStepCounts({ finishedCount, skippedCount, stepCount }: PathwayStatus): string {
  return `${finishedCount} of ${stepCount} done${skippedCount > 0 ? ` · ${skippedCount} skipped` : ''}`;
}

/** "6 steps · about 1 h 10 min", counting a title by its reading time. The time is left out if a length is unknown. */
export function formatSeasonLength({ steps, stepCount }: PathwayStatus): string {
  const lengthsSec = steps
    .filter(({ state }) => state !== 'unavailable')
    .map(({ item }) => item.readingSec || item.durationSec);
  const countText = formatCount(stepCount, 'step');
  if (stepCount === 0 || lengthsSec.includes(0)) return countText;
  return `${countText} · about ${formatDuration(calculateSum(lengthsSec))}`;
}
