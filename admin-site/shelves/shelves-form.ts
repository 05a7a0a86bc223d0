import { z } from 'zod';

import { slugSchema } from '@/domain/admin/admin-ids';
import {
  featuredDefinitionSchema,
  MAX_SHELF_ITEM_COUNT,
  type ShelfDefinition,
  shelfDefinitionSchema,
} from '@/domain/storefront/storefront-definition';

import { createEntryId } from '../curation/list-edits';

export const shelfFormSchema = shelfDefinitionSchema.extend({
  items: z.array(slugSchema).min(1, 'Add at least one title or course.').max(MAX_SHELF_ITEM_COUNT),
});

export const shelvesFormSchema = z.object({
  featured: featuredDefinitionSchema.nullable(),
  shelves: z.array(shelfFormSchema),
});
export type ShelvesForm = z.infer<typeof shelvesFormSchema>;

export function createShelf(): ShelfDefinition {
  return { id: createEntryId(), name: '', description: '', items: [] };
}

export function listItemIds({ featured, shelves }: ShelvesForm): string[] {
  return [...(featured ? [featured.item] : []), ...shelves.flatMap((shelf) => shelf.items)];
}
