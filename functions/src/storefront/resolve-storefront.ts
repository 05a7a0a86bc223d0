import { z } from 'zod';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Section } from '@/domain/catalog/sections';
import type { SituationStep, Storefront } from '@/domain/storefront/storefront';
import {
  type PagesDefinition,
  type StepDefinition,
  type StorefrontDefinition,
  storefrontDefinitionSchema,
} from '@/domain/storefront/storefront-definition';

import { createStepId, findReferencedSection, sectionReferenceSchema } from './step-sections';
import type { CatalogIndex } from '../catalog/catalog-index';

export const storedStorefrontSchema = z.object({
  definition: storefrontDefinitionSchema,
  referenceByStepId: z.record(z.string(), sectionReferenceSchema),
});
export type StoredStorefront = z.infer<typeof storedStorefrontSchema>;

/** The current catalog, with the sections of each published item that a step names. */
export interface StorefrontCatalog {
  index: CatalogIndex;
  sectionsByItemId: ReadonlyMap<string, readonly Section[]>;
}

export function listStepDefinitions({ situationPages }: PagesDefinition): StepDefinition[] {
  return situationPages.flatMap((page) => page.groups.flatMap((group) => group.steps));
}

export function listDefinitionItemIds(definition: StorefrontDefinition): string[] {
  const { featured, shelves } = definition;
  const itemIds = new Set([
    ...(featured ? [featured.item] : []),
    ...shelves.flatMap((shelf) => shelf.items),
    ...listStepDefinitions(definition).map((step) => step.item),
  ]);
  return [...itemIds];
}

/** Omits unlisted items and removed sections, and then each shelf and page that is empty. */
export function resolveStorefront(
  { definition, referenceByStepId }: StoredStorefront,
  { index, sectionsByItemId }: StorefrontCatalog,
): Storefront {
  const getListedItems = (itemIds: readonly string[]): CatalogItem[] =>
    index.getEntries(itemIds).filter((entry) => entry.isListed);

  function resolveStep(step: StepDefinition, groupName: string): SituationStep[] {
    const id = createStepId(step);
    const [item] = getListedItems([step.item]);
    const reference = referenceByStepId[id];
    const section = reference && findReferencedSection(sectionsByItemId.get(step.item) ?? [], step.section, reference);
    return item && section ? [{ id, groupName, item, section }] : [];
  }

  const { featured } = definition;
  const [featuredItem] = getListedItems(featured ? [featured.item] : []);
  const shelves = definition.shelves.map((shelf) => ({ ...shelf, items: getListedItems(shelf.items) }));
  const situationPages = definition.situationPages.map(({ id, name, shortName, groups }) => ({
    id,
    name,
    shortName,
    steps: groups.flatMap((group) => group.steps.flatMap((step) => resolveStep(step, group.name))),
  }));
  return {
    featured: featured && featuredItem ? { item: featuredItem, tagline: featured.tagline } : null,
    shelves: shelves.filter((shelf) => shelf.items.length > 0),
    situationPages: situationPages.filter((page) => page.steps.length > 0),
  };
}
