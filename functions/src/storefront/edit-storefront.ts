import { ApiError } from '@/domain/api/api-error';
import { findSituation } from '@/domain/situations/taxonomy';
import type { PagesDefinition, ShelvesDefinition } from '@/domain/storefront/storefront-definition';

import { listStepDefinitions, type StoredStorefront, type StorefrontCatalog } from './resolve-storefront';
import { createSectionReference, createStepId, findSectionsByName, type SectionReference } from './step-sections';
import type { CatalogIndex } from '../catalog/catalog-index';

export function getShelves({ definition: { featured, shelves } }: StoredStorefront): ShelvesDefinition {
  return { ...(featured && { featured }), shelves };
}

export function getPages({ definition: { situationPages } }: StoredStorefront): PagesDefinition {
  return { situationPages };
}

function assertNoInvalidFields(fieldPaths: string[]): void {
  if (fieldPaths.length === 0) return;
  const message = `these fields name an unknown item, section or situation: ${fieldPaths.join(', ')}`;
  throw new ApiError(422, 'invalid_storefront', message, fieldPaths);
}

function listItemFields({ featured, shelves }: ShelvesDefinition): { path: string; itemId: string }[] {
  return [
    ...(featured ? [{ path: 'featured.item', itemId: featured.item }] : []),
    ...shelves.flatMap(({ items }, shelfIndex) =>
      items.map((itemId, itemIndex) => ({ path: `shelves.${shelfIndex}.items.${itemIndex}`, itemId })),
    ),
  ];
}

export function replaceShelves(
  stored: StoredStorefront,
  shelves: ShelvesDefinition,
  index: CatalogIndex,
): StoredStorefront {
  const invalidFields = listItemFields(shelves).filter(({ itemId }) => index.getEntries([itemId]).length === 0);
  assertNoInvalidFields(invalidFields.map(({ path }) => path));
  return { ...stored, definition: { ...shelves, ...getPages(stored) } };
}

/** A step that `stored` already has keeps its ID, and so members' completion, also if its section was renamed or removed. */
export function replacePages(
  stored: StoredStorefront,
  pages: PagesDefinition,
  { sectionsByItemId }: StorefrontCatalog,
): StoredStorefront {
  const referenceByStepId: Record<string, SectionReference> = {};
  for (const step of listStepDefinitions(pages)) {
    const stepId = createStepId(step);
    const sections = sectionsByItemId.get(step.item) ?? [];
    const [section, ...otherSections] = findSectionsByName(sections, step.section);
    const newReference = section && otherSections.length === 0 ? createSectionReference(sections, section) : undefined;
    const reference = stored.referenceByStepId[stepId] ?? newReference;
    if (reference) referenceByStepId[stepId] = reference;
  }

  assertNoInvalidFields(
    pages.situationPages.flatMap(({ situations, groups }, pageIndex) => [
      ...(situations.every(findSituation) ? [] : [`situationPages.${pageIndex}.situations`]),
      ...groups.flatMap(({ steps }, groupIndex) =>
        steps.flatMap((step, stepIndex) =>
          referenceByStepId[createStepId(step)]
            ? []
            : `situationPages.${pageIndex}.groups.${groupIndex}.steps.${stepIndex}`,
        ),
      ),
    ]),
  );
  return { definition: { ...getShelves(stored), ...pages }, referenceByStepId };
}
