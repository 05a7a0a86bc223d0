import type { SectionResult } from '@/domain/catalog/catalog-endpoints';
import { getTextFormat } from '@/domain/catalog/sections';

/** Whether `section` is the sample of `item`, which opens for everyone. A sample that is not cut yet is number 1. */
export function isSectionFree({ item, section }: SectionResult): boolean {
  if (!item.sampleFormats.includes(getTextFormat(item))) return false;
  return item.sampleSectionIndex === null ? section.number === 1 : section.index === item.sampleSectionIndex;
}
