import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections, type Section } from '@/domain/catalog/sections';
import { normalizeTypography } from '@/domain/guide/quotation-finder';
import { isSectionFree } from '@/domain/sample/sample-sections';
import type { StepOption } from '@/domain/storefront/curation-endpoints';
import { MAX_SECTION_PATH_LENGTH } from '@/domain/storefront/storefront-definition';

import { listStepDefinitions, type StoredStorefront } from './resolve-storefront';
import { createStepId, findReferencedSection, formatSectionPath } from './step-sections';

/** Maps the `section` of each stored step of `itemId` to the section that it opens; undefined if that was removed. */
function resolveStoredNames(
  { definition, referenceByStepId }: StoredStorefront,
  itemId: string,
  sections: readonly Section[],
): Map<string, Section | undefined> {
  const steps = listStepDefinitions(definition).filter((step) => step.item === itemId);
  return new Map(
    steps.map((step) => {
      const reference = referenceByStepId[createStepId(step)];
      return [step.section, reference && findReferencedSection(sections, step.section, reference)];
    }),
  );
}

/**
 * Lists the sections of the main text, and any other that a stored step opens. A stored step's name comes first in
 * `stepNames`, so that a section has the same step ID on every page.
 */
export function listStepOptions(item: TitleOrCourse, stored: StoredStorefront): StepOption[] {
  const sections = listSections(item);
  const sectionByStoredName = resolveStoredNames(stored, item.id, sections);
  const storedNames = [...sectionByStoredName.keys()];
  const allNames = [...storedNames, ...sections.map((section) => formatSectionPath(sections, section))];
  const normalizedNames = allNames.map(normalizeTypography);

  function listStepNames(section: Section): string[] {
    const ownStoredNames = storedNames.filter((name) => sectionByStoredName.get(name) === section);
    if (ownStoredNames.length > 0) return ownStoredNames;
    const path = formatSectionPath(sections, section);
    const normalizedPath = normalizeTypography(path);
    const isUnique = normalizedNames.indexOf(normalizedPath) === normalizedNames.lastIndexOf(normalizedPath);
    return isUnique && path.length <= MAX_SECTION_PATH_LENGTH ? [path] : [];
  }

  const storedSections = new Set(sectionByStoredName.values());
  return sections
    .filter((section) => section.isMainText || storedSections.has(section))
    .map((section) => ({ ...section, stepNames: listStepNames(section), isFree: isSectionFree({ item, section }) }));
}
