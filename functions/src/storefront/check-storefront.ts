import { ApiError } from '@/domain/api/api-error';
import type { Section } from '@/domain/catalog/sections';
import { describeUnknownSituation } from '@/domain/guide/check-guide';
import { findMostSimilar } from '@/domain/guide/similarity';
import { findSituation, SITUATIONS } from '@/domain/situations/taxonomy';
import type { PageDefinition, StepDefinition, StorefrontDefinition } from '@/domain/storefront/storefront-definition';

import { listStepDefinitions, type StoredStorefront, type StorefrontCatalog } from './resolve-storefront';
import { createSectionReference, createStepId, findSectionsByName, formatSectionPath } from './step-sections';

function checkItemId(itemId: string, { index }: StorefrontCatalog): string[] {
  if (index.getEntries([itemId]).length > 0) return [];
  const publishedIds = index.listAllEntries().map(({ id }) => id);
  const suggestion = findMostSimilar(itemId, publishedIds);
  const fix = suggestion ? `Did you mean "${suggestion}"?` : 'List the IDs with "npm run manage:catalog -- list".';
  return [`no title or course has the ID "${itemId}". ${fix}`];
}

function checkSectionName({ item, section: name }: StepDefinition, sections: readonly Section[]): string[] {
  const paths = findSectionsByName(sections, name).map((section) => formatSectionPath(sections, section));
  if (paths.length === 1) return [];
  if (paths.length > 1) {
    const fix = new Set(paths).size > 1 ? `Write its path, such as "${paths.at(-1)}".` : 'Rename one of them.';
    return [`"${item}" has ${paths.length} sections named "${name}". ${fix}`];
  }
  const names = sections.filter(({ isMainText }) => isMainText).map((section) => section.name);
  const suggestion = findMostSimilar(name, names);
  const fix = suggestion ? `Did you mean "${suggestion}"?` : `Use a name as it is listed, such as "${names[0]}".`;
  return [`"${item}" has no chapter or lesson named "${name}". ${fix}`];
}

function checkPage({ id, situations, groups }: PageDefinition, catalog: StorefrontCatalog): string[] {
  const situationProblems = situations
    .filter((situationId) => !findSituation(situationId))
    .map((situationId) => `situation page "${id}": ${describeUnknownSituation(situationId, SITUATIONS)}`);
  const stepProblems = groups
    .flatMap((group) => group.steps)
    .flatMap((step, index) => {
      const sections = catalog.sectionsByItemId.get(step.item);
      const problems = sections ? checkSectionName(step, sections) : checkItemId(step.item, catalog);
      return problems.map((problem) => `situation page "${id}", step ${index + 1}: ${problem}`);
    });
  return [...situationProblems, ...stepProblems];
}

function listProblems(definition: StorefrontDefinition, catalog: StorefrontCatalog): string[] {
  const { featured, shelves, situationPages } = definition;
  const checkItemIds = (location: string, itemIds: readonly string[]): string[] =>
    itemIds.flatMap((itemId) => checkItemId(itemId, catalog)).map((problem) => `${location}: ${problem}`);
  return [
    ...checkItemIds('featured', featured ? [featured.item] : []),
    ...shelves.flatMap((shelf) => checkItemIds(`shelf "${shelf.id}"`, shelf.items)),
    ...situationPages.flatMap((page) => checkPage(page, catalog)),
  ];
}

/** Locates the section of each step. Throws an `invalid_storefront` error with a line and a fix for each problem. */
export function createStoredStorefront(definition: StorefrontDefinition, catalog: StorefrontCatalog): StoredStorefront {
  const problems = listProblems(definition, catalog);
  if (problems.length > 0) throw new ApiError(422, 'invalid_storefront', problems.join('\n'));

  const references = listStepDefinitions(definition).flatMap((step) => {
    const sections = catalog.sectionsByItemId.get(step.item) ?? [];
    return findSectionsByName(sections, step.section).map(
      (section) => [createStepId(step), createSectionReference(sections, section)] as const,
    );
  });
  return { definition, referenceByStepId: Object.fromEntries(references) };
}
