import type { Pathway, PathwayArchive } from '@/domain/pathway/pathway';

export interface PastSeason {
  pathway: Pathway;
  endedAt: number;
}

export interface Seasons {
  currentPathway: Pathway | null;
  /** A season that replaces `currentPathway` only if the member confirms it. */
  offeredPathway: Pathway | null;
  /** Newest first. */
  pastSeasons: PastSeason[];
}

function compareOldestFirst(left: Pathway, right: Pathway): number {
  return left.createdAt - right.createdAt || left.id.localeCompare(right.id);
}

/** The current season is the newest one that is not archived, except that `needsConfirmation` never replaces another. */
export function groupSeasons(pathways: Iterable<Pathway>): Seasons {
  const oldestFirst = [...pathways].sort(compareOldestFirst);
  const openPathways = oldestFirst.filter(({ archive }) => archive === null);
  const currentIndex = Math.max(
    0,
    openPathways.findLastIndex(({ needsConfirmation }) => !needsConfirmation),
  );

  const pastSeasons = oldestFirst.flatMap((pathway) => {
    if (pathway.archive) return { pathway, endedAt: pathway.archive.archivedAt };
    const index = openPathways.indexOf(pathway);
    const successor = index < currentIndex ? openPathways[index + 1] : undefined;
    return successor ? { pathway, endedAt: successor.createdAt } : [];
  });
  return {
    currentPathway: openPathways[currentIndex] ?? null,
    offeredPathway: openPathways.slice(currentIndex + 1).at(-1) ?? null,
    pastSeasons: pastSeasons.reverse(),
  };
}

/** Returns a `createdAt` after that of all `pathways`, also when `nowMs` equals or precedes one of them. */
export function getNextCreationTime(pathways: Iterable<Pathway>, nowMs: number): number {
  return Math.max(nowMs, ...Array.from(pathways, ({ createdAt }) => createdAt + 1));
}

/** Returns the state of the season's steps at `endedAt`. */
export function buildArchive(
  { pathway, endedAt }: PastSeason,
  completedAtByItemId: Record<string, number>,
): PathwayArchive {
  const entries = Object.entries(completedAtByItemId).filter(
    ([itemId, completedAt]) => completedAt <= endedAt && pathway.items.some((item) => item.itemId === itemId),
  );
  return {
    archivedAt: endedAt,
    completedAtByItemId: Object.fromEntries(entries),
    skippedItemIds: pathway.skippedItemIds,
  };
}
