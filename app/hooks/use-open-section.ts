import type { SectionResult } from '@/domain/catalog/catalog-endpoints';
import type { Section } from '@/domain/catalog/sections';

import { type ContentTarget, useOpenContent } from './use-open-content';

function convertToContentTarget({ target }: Section): ContentTarget {
  if (target.kind === 'ebook') return { format: 'ebook', params: { cfi: target.cfi } };
  if (target.kind === 'audio') return { format: 'audio', params: { startSec: target.startSec, isVisit: true } };
  return { format: 'course', params: { lessonId: target.lessonId } };
}

/** Opens a chapter as a visit, which keeps the member's position in its title, or opens a lesson. */
export function useOpenSection(): (result: SectionResult) => void {
  const openContent = useOpenContent();
  return ({ item, section }) => openContent(item, convertToContentTarget(section));
}
