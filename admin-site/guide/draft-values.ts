import type { Section } from '@/domain/catalog/sections';
import type { DraftIdea, DraftProblem, DraftSection, GuideDraft } from '@/domain/guide/guide-draft';

type SectionKey = `section${number}`;

/** `useDraftForm` merges by top-level field, so each section is one: two editors can work on different sections. */
export type GuideValues = Pick<GuideDraft, 'draftedBy' | 'summary'> & Record<SectionKey, DraftSection | undefined>;

export function getSectionKey(sectionIndex: number): SectionKey {
  return `section${sectionIndex}`;
}

export function convertToValues({ sections, ...fields }: GuideDraft): GuideValues {
  return { ...fields, ...Object.fromEntries(sections.map((section) => [getSectionKey(section.index), section])) };
}

export function convertToDraft({ draftedBy, summary, ...sectionByKey }: GuideValues): GuideDraft {
  const sections = Object.values(sectionByKey).filter((section) => section !== undefined);
  return { draftedBy, summary, sections: sections.sort((left, right) => left.index - right.index) };
}

/** Returns an empty section when `draft` has none for the item's section. */
export function getDraftSection(draft: GuideDraft, { index, name }: Pick<Section, 'index' | 'name'>): DraftSection {
  const section = draft.sections.find((other) => other.index === index);
  return (
    section ?? { index, name, summary: '', situations: [], relatedSituations: [], ideas: [], dismissedSuggestions: [] }
  );
}

export function listIdeas(draft: GuideDraft): DraftIdea[] {
  return draft.sections.flatMap(({ ideas }) => ideas);
}

/** Returns the value in `draft` that `problem` is about. */
export function getProblemValue(draft: GuideDraft, { sectionIndex, ideaId, field }: DraftProblem): unknown {
  if (field === 'sections') return listIdeas(draft).map(({ key }) => key);
  const section = draft.sections.find(({ index }) => index === sectionIndex);
  const idea = section?.ideas.find(({ id }) => id === ideaId);
  const sectionOrGuide = sectionIndex === undefined ? draft : section;
  const owner: Record<string, unknown> | undefined = ideaId === undefined ? sectionOrGuide : idea;
  return owner?.[field];
}

export function findProblemMessage(problems: readonly DraftProblem[], field: string): string | undefined {
  return problems.find((problem) => problem.field === field)?.message;
}
