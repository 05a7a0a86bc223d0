import { z } from 'zod';

import { answerSchema, leaderProfileSchema } from './assessment';
import type { CatalogItem } from './catalog';
import { getCompletedAt } from './learning-statistics';
import { idSchema, timestampSchema } from './primitives';
import type { Progress } from './records';

export const MAX_PATHWAY_ITEM_COUNT = 12;
/** How many seasons a list shows, and how many a device keeps while it cannot send them. */
export const MAX_PATHWAY_COUNT = 20;
/** Stored answers are not checked against the current questions, which a later release may change. */
const MAX_STORED_ANSWER_COUNT = 50;

export const seasonNameSchema = z.string().trim().min(1).max(120);
export const reasonSchema = z.string().trim().min(1).max(400);

const pathwayItemSchema = z.object({
  itemId: idSchema,
  itemType: z.enum(['title', 'course']),
  order: z.int(),
  reason: reasonSchema,
});
export type PathwayItem = z.infer<typeof pathwayItemSchema>;

export const pathwayDraftSchema = z.object({
  seasonName: seasonNameSchema,
  items: z.array(pathwayItemSchema).min(1).max(MAX_PATHWAY_ITEM_COUNT),
  /** Null for a learning path that the companion built. */
  assessment: leaderProfileSchema
    .extend({ answers: z.array(answerSchema).max(MAX_STORED_ANSWER_COUNT), takenAt: timestampSchema })
    .nullable(),
});
export type PathwayDraft = z.infer<typeof pathwayDraftSchema>;

/** A member's newest pathway is the current one, and every earlier one is archived. */
export const pathwaySchema = pathwayDraftSchema.extend({
  id: idSchema,
  skippedItemIds: z.array(idSchema).max(MAX_PATHWAY_ITEM_COUNT),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Pathway = z.infer<typeof pathwaySchema>;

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

/** Keeps the latest version of each pathway, newest season first. */
export function mergePathways(pathways: readonly Pathway[]): Pathway[] {
  const oldestVersionFirst = [...pathways].sort((left, right) => left.updatedAt - right.updatedAt);
  const latestVersions = new Map(oldestVersionFirst.map((pathway) => [pathway.id, pathway])).values();
  return [...latestVersions].sort((left, right) => right.createdAt - left.createdAt).slice(0, MAX_PATHWAY_COUNT);
}
