import { findMostSimilar } from './similarity';
import type { GuideProblem, StudyGuide } from './study-guide';
import { clampNumber } from '../common/math';

export const MIN_KEY_IDEA_COUNT = 5;
export const MAX_KEY_IDEA_COUNT = 7;

/** The fields of the taxonomy that validation uses. */
export type KnownSituations = readonly { id: string; label: string }[];

export function describeUnknownSituation(situationId: string, situations: KnownSituations): string {
  const idsAndLabels = situations.flatMap(({ id, label }) => [id, label]);
  const nearestText = findMostSimilar(situationId, idsAndLabels);
  const suggestion = situations.find(({ id, label }) => id === nearestText || label === nearestText);
  const fix = suggestion
    ? `Did you mean "${suggestion.id}" (${suggestion.label})?`
    : 'List the situations with "npm run manage:catalog -- situations".';
  return `"${situationId}" is not a situation. ${fix}`;
}

function findUnknownSituations({ sections }: StudyGuide, situations: KnownSituations): GuideProblem[] {
  const knownIds = new Set(situations.map(({ id }) => id));
  const checkList = (situationIds: readonly string[], ...path: PropertyKey[]): GuideProblem[] =>
    situationIds.flatMap((id, index) =>
      knownIds.has(id) ? [] : { path: ['sections', ...path, index], message: describeUnknownSituation(id, situations) },
    );
  return sections.flatMap((section, sectionIndex) => [
    ...checkList(section.situations, sectionIndex, 'situations'),
    ...checkList(section.relatedSituations, sectionIndex, 'relatedSituations'),
    ...section.ideas.flatMap((idea, index) => checkList(idea.situations, sectionIndex, 'ideas', index, 'situations')),
  ]);
}

function findDuplicateIds({ sections }: StudyGuide): GuideProblem[] {
  const entries = sections.flatMap(({ ideas }, sectionIndex) =>
    ideas.map(({ id }, index) => ({ id, path: ['sections', sectionIndex, 'ideas', index, 'id'] })),
  );
  const ids = entries.map(({ id }) => id);
  return entries
    .filter(({ id }, index) => ids.indexOf(id) < index)
    .map(({ id, path }) => ({ path, message: `an earlier idea also has the id "${id}". Give this one its own.` }));
}

/** In a guide with fewer than `MIN_KEY_IDEA_COUNT` ideas, each is a key idea. */
function checkKeyIdeaCount({ sections }: StudyGuide): GuideProblem[] {
  const ideas = sections.flatMap((section) => section.ideas);
  const keyCount = ideas.filter(({ key }) => key).length;
  if (keyCount >= clampNumber(ideas.length, 1, MIN_KEY_IDEA_COUNT) && keyCount <= MAX_KEY_IDEA_COUNT) return [];
  const fix = ideas.length < MIN_KEY_IDEA_COUNT ? 'all of them' : `${MIN_KEY_IDEA_COUNT} to ${MAX_KEY_IDEA_COUNT}`;
  const message = `"key: true" marks ${keyCount} of the ideas. Mark ${fix}.`;
  return [{ path: ['sections'], message }];
}

/** Applies the rules that need no text of the item. */
export function checkGuide(guide: StudyGuide, situations: KnownSituations): GuideProblem[] {
  return [...checkKeyIdeaCount(guide), ...findDuplicateIds(guide), ...findUnknownSituations(guide, situations)];
}
