import type { SectionResult } from '../catalog/catalog-endpoints';
import { getTextFormat } from '../catalog/sections';

/** Whether `section` is the sample of `item`, which opens for everyone. */
export function isSectionFree({ item, section }: SectionResult): boolean {
  if (!item.sampleFormats.includes(getTextFormat(item))) return false;
  if (item.sampleSectionIndex !== null) return section.index === item.sampleSectionIndex;

  // The server cuts this sample when it is first opened. `number` is null in a title whose names hold their numbers.
  return section.number === 1 || (section.index === 0 && section.isMainText);
}
