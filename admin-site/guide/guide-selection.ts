import type { DraftProblem, GuideDraft } from '@/domain/guide/guide-draft';

import { getItemPath } from '../item/item-path';

/** An idea, or else a section's own fields, or else the guide's. */
export type GuideSelection = Pick<DraftProblem, 'sectionIndex' | 'ideaId'>;

export function getGuidePath(itemId: string, { sectionIndex, ideaId }: GuideSelection): string {
  const searchParams = new URLSearchParams({
    ...(sectionIndex !== undefined && { section: String(sectionIndex) }),
    ...(ideaId !== undefined && { idea: ideaId }),
  });
  return `${getItemPath(itemId, 'guide')}?${searchParams}`;
}

export function selectFirstIdea(draft: GuideDraft, sectionIndex: number | undefined): GuideSelection {
  return { sectionIndex, ideaId: draft.sections.find(({ index }) => index === sectionIndex)?.ideas[0]?.id };
}

/** The inverse of `getGuidePath`. The idea takes precedence, because it may have moved to another section. */
export function readSelection(draft: GuideDraft, searchParams: URLSearchParams): GuideSelection {
  const ideaId = searchParams.get('idea') ?? undefined;
  const ideaSection = draft.sections.find(({ ideas }) => ideas.some(({ id }) => id === ideaId));
  if (ideaSection) return { sectionIndex: ideaSection.index, ideaId };
  const sectionParam = searchParams.get('section');
  return selectFirstIdea(draft, sectionParam === null ? draft.sections[0]?.index : Number(sectionParam));
}

export function isSameSelection(left: GuideSelection, right: GuideSelection): boolean {
  return left.sectionIndex === right.sectionIndex && left.ideaId === right.ideaId;
}
