import { z } from 'zod';

import { calculateTotalDurationSec, catalogItemSchema } from '../catalog/catalog';
import { sectionSchema } from '../catalog/sections';
import { formatCount, formatDuration } from '../common/format';
import { idSchema } from '../common/primitives';

const featuredItemSchema = z.object({ item: catalogItemSchema, tagline: z.string() });
export type FeaturedItem = z.infer<typeof featuredItemSchema>;

const shelfSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  items: z.array(catalogItemSchema),
});
export type Shelf = z.infer<typeof shelfSchema>;

const situationStepSchema = z.object({
  /** The same on every page that has this section, and in every version of `item`. */
  id: idSchema,
  groupName: z.string(),
  item: catalogItemSchema,
  section: sectionSchema,
});
export type SituationStep = z.infer<typeof situationStepSchema>;

export const situationPageSchema = z.object({
  id: idSchema,
  name: z.string(),
  shortName: z.string(),
  steps: z.array(situationStepSchema),
});
export type SituationPage = z.infer<typeof situationPageSchema>;

/** The editor's selection, resolved against the listed items. It has no shelf without items and no page without steps. */
export const storefrontSchema = z.object({
  featured: featuredItemSchema.nullable(),
  shelves: z.array(shelfSchema),
  situationPages: z.array(situationPageSchema),
});
export type Storefront = z.infer<typeof storefrontSchema>;

export function formatPageDuration({ steps }: SituationPage): string {
  return formatDuration(calculateTotalDurationSec(steps.map((step) => step.section)));
}

/** "7 steps · 19 min". */
export function formatPageLength(page: SituationPage): string {
  return `${formatCount(page.steps.length, 'step')} · ${formatPageDuration(page)}`;
}
