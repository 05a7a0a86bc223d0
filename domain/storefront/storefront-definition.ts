import { z } from 'zod';

import { slugSchema } from '../admin/admin-ids';

export const MAX_SHELF_COUNT = 12;
export const MAX_SHELF_ITEM_COUNT = 24;
export const MAX_PAGE_COUNT = 24;
export const MAX_STEP_COUNT = 12;
export const MAX_SITUATION_COUNT = 20;
export const MAX_ENTRY_NAME_LENGTH = 60;
export const MAX_SHORT_NAME_LENGTH = 30;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_TAGLINE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_SECTION_PATH_LENGTH = 300;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength, `is longer than ${maxLength} characters; shorten it`);
}

function createListSchema<Entry extends z.ZodType>(entrySchema: Entry, maxCount: number): z.ZodArray<Entry> {
  return z.array(entrySchema).max(maxCount, `has more than ${maxCount} entries; remove some`);
}

function reportDuplicates(values: readonly string[], context: z.RefinementCtx): void {
  for (const value of new Set(values.filter((candidate, index) => values.indexOf(candidate) < index))) {
    context.addIssue(`"${value}" occurs twice; remove or change one`);
  }
}

function reportDuplicateIds(entries: readonly { id: string }[], context: z.RefinementCtx): void {
  reportDuplicates(
    entries.map(({ id }) => id),
    context,
  );
}

export const featuredDefinitionSchema = z.strictObject({
  item: slugSchema,
  tagline: createTextSchema(MAX_TAGLINE_LENGTH),
});

export const shelfDefinitionSchema = z.strictObject({
  id: slugSchema,
  name: createTextSchema(MAX_ENTRY_NAME_LENGTH),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  items: createListSchema(slugSchema, MAX_SHELF_ITEM_COUNT)
    .min(1, 'is empty; add an item ID')
    .superRefine(reportDuplicates),
});
export type ShelfDefinition = z.infer<typeof shelfDefinitionSchema>;

export const stepDefinitionSchema = z.strictObject({
  item: slugSchema,
  section: createTextSchema(MAX_SECTION_PATH_LENGTH).describe(
    'The name of a chapter or lesson. "Part Two > Summary" selects a nested one.',
  ),
});
export type StepDefinition = z.infer<typeof stepDefinitionSchema>;

export const groupDefinitionSchema = z.strictObject({
  name: createTextSchema(MAX_GROUP_NAME_LENGTH),
  steps: createListSchema(stepDefinitionSchema, MAX_STEP_COUNT).min(1, 'is empty; add a step'),
});

export const pageDefinitionSchema = z.strictObject({
  id: slugSchema,
  name: createTextSchema(MAX_ENTRY_NAME_LENGTH),
  shortName: createTextSchema(MAX_SHORT_NAME_LENGTH).describe('The name on the tile on Home.'),
  situations: createListSchema(slugSchema, MAX_SITUATION_COUNT)
    .default([])
    .describe('The situations for which search offers the page.'),
  groups: createListSchema(groupDefinitionSchema, MAX_STEP_COUNT)
    .min(1, 'is empty; add a group')
    .superRefine((groups, context) => {
      const steps = groups.flatMap((group) => group.steps.map(({ item, section }) => `${item}: ${section}`));
      if (steps.length > MAX_STEP_COUNT) context.addIssue(`has more than ${MAX_STEP_COUNT} steps; remove some`);
      reportDuplicates(steps, context);
    }),
});
export type PageDefinition = z.infer<typeof pageDefinitionSchema>;

/** What an editor writes in storefront.yaml. Every list is in the order that members see. */
export const storefrontDefinitionSchema = z.strictObject({
  featured: featuredDefinitionSchema.optional(),
  shelves: createListSchema(shelfDefinitionSchema, MAX_SHELF_COUNT).superRefine(reportDuplicateIds).default([]),
  situationPages: createListSchema(pageDefinitionSchema, MAX_PAGE_COUNT).superRefine(reportDuplicateIds).default([]),
});
export type StorefrontDefinition = z.infer<typeof storefrontDefinitionSchema>;

/** The two parts of the storefront that the editors' site saves independently. */
export const shelvesDefinitionSchema = storefrontDefinitionSchema.pick({ featured: true, shelves: true });
export type ShelvesDefinition = z.infer<typeof shelvesDefinitionSchema>;

export const pagesDefinitionSchema = storefrontDefinitionSchema.pick({ situationPages: true });
export type PagesDefinition = z.infer<typeof pagesDefinitionSchema>;
