import { hash } from 'node:crypto';

import { z } from 'zod';

import type { Section } from '@/domain/catalog/sections';
import { normalizeTypography } from '@/domain/guide/quotation-finder';
import type { StepDefinition } from '@/domain/storefront/storefront-definition';

const STEP_ID_LENGTH = 24;
/** A renamed chapter's `durationSec` changes by less than this share, since only its heading differs. */
const MAX_RENAMED_DURATION_CHANGE = 0.03;

/** Describes a step's section when the storefront was published, so that a later version's section can be recognized. */
export const sectionReferenceSchema = z.object({
  lessonId: z.string().nullable(),
  index: z.int(),
  durationSec: z.number(),
  sectionCount: z.int(),
});
export type SectionReference = z.infer<typeof sectionReferenceSchema>;

export function createStepId({ item, section }: StepDefinition): string {
  return hash('sha256', `${item}/${normalizeTypography(section)}`).slice(0, STEP_ID_LENGTH);
}

/** Returns the name of `section` after the names of the sections that contain it: "Part Two > Summary". */
export function formatSectionPath(sections: readonly Section[], section: Section): string {
  const parent = sections.findLast(({ index, depth }) => index < section.index && depth < section.depth);
  return parent ? `${formatSectionPath(sections, parent)} > ${section.name}` : section.name;
}

/** `name` is a whole path or its end. A whole path takes precedence. Case and the style of quotation marks are ignored. */
export function findSectionsByName(sections: readonly Section[], name: string): Section[] {
  const expectedPath = normalizeTypography(name);
  const getPath = (section: Section): string => normalizeTypography(formatSectionPath(sections, section));
  const candidates = sections.filter((section) => expectedPath.endsWith(normalizeTypography(section.name)));
  const exactMatches = candidates.filter((section) => getPath(section) === expectedPath);
  if (exactMatches.length > 0) return exactMatches;
  return candidates.filter((section) => getPath(section).endsWith(normalizeTypography(` > ${name}`)));
}

export function createSectionReference(sections: readonly Section[], section: Section): SectionReference {
  const { index, durationSec, target } = section;
  const lessonId = target.kind === 'lesson' ? target.lessonId : null;
  return { lessonId, index, durationSec, sectionCount: sections.length };
}

function findRenamedChapter(sections: readonly Section[], reference: SectionReference): Section | undefined {
  const section = sections[reference.index];
  if (!section || sections.length !== reference.sectionCount) return undefined;
  const durationChange = Math.abs(section.durationSec - reference.durationSec);
  return durationChange <= MAX_RENAMED_DURATION_CHANGE * reference.durationSec ? section : undefined;
}

/** Finds a lesson by its ID, and a chapter by `name` or else by its index and length. Undefined when it was removed. */
export function findReferencedSection(
  sections: readonly Section[],
  name: string,
  reference: SectionReference,
): Section | undefined {
  if (reference.lessonId === null) {
    return findSectionsByName(sections, name)[0] ?? findRenamedChapter(sections, reference);
  }
  return sections.find(({ target }) => target.kind === 'lesson' && target.lessonId === reference.lessonId);
}
