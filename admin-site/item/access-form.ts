import { z } from 'zod';

import { titleFieldsSchema } from '@/domain/admin/admin-inputs';
import { type ContentFormat, contentFormatSchema, DEFAULT_MIN_TIERS, planSchema } from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { ItemUpdate } from './use-item-form';

const { price, currency, sample } = titleFieldsSchema.required().shape;

export const accessSchema = z.object({
  minTier: z.partialRecord(contentFormatSchema, planSchema),
  sample,
  /** Null for a course, which is never sold. An empty number field holds "". */
  sale: z.object({ price: z.union([z.number(), z.string()]).pipe(price), currency }).nullable(),
});

export function listTieredFormats(item: TitleOrCourse): ContentFormat[] {
  if (item.kind === 'course') return ['course', 'worksheet'];
  return (['ebook', 'audio'] as const).filter((format) => (format === 'ebook' ? item.hasEbook : item.hasAudio));
}

export function readAccess(item: TitleOrCourse): z.input<typeof accessSchema> {
  const tierEntries = listTieredFormats(item).map((format) => [
    format,
    item.minTier[format] ?? DEFAULT_MIN_TIERS[format],
  ]);
  return {
    minTier: Object.fromEntries(tierEntries),
    sample: item.isSampleEnabled,
    sale: item.kind === 'title' ? { price: item.price, currency: item.currency } : null,
  };
}

export function createAccessUpdate({ sale, ...values }: z.output<typeof accessSchema>): ItemUpdate {
  return { ...values, ...sale };
}
