import type { CatalogItem } from './catalog';

const MAIN_FORMATS = ['ebook', 'audio', 'course'] as const;

/** Lists the formats in which `item` can be opened. A worksheet is not one. */
export function listMainFormats({
  kind,
  hasEbook,
  hasAudio,
}: Pick<CatalogItem, 'kind' | 'hasEbook' | 'hasAudio'>): (typeof MAIN_FORMATS)[number][] {
  const hasFormat = { ebook: hasEbook, audio: hasAudio, course: kind === 'course' };
  return MAIN_FORMATS.filter((format) => hasFormat[format]);
}
