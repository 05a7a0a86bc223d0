import { useNavigation } from '@react-navigation/native';

import type { SectionResult } from '@/domain/catalog/catalog-endpoints';
import { getTextFormat } from '@/domain/catalog/sections';
import { isSectionFree } from '@/domain/sample/sample-sections';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';

import { useOpenContent } from './use-open-content';
import { navigateToSample } from './use-open-sample';
import type { ContentTarget } from '../navigation/content-target';
import type { StackNavigation } from '../navigation/routes';

function convertToContentTarget({ item: { contentVersion }, section: { target } }: SectionResult): ContentTarget {
  if (target.kind === 'ebook') return { format: 'ebook', params: { cfi: target.cfi, contentVersion } };
  if (target.kind === 'audio') {
    return { format: 'audio', params: { startSec: target.startSec, isVisit: true, contentVersion } };
  }
  return { format: 'course', params: { lessonId: target.lessonId } };
}

/**
 * Opens a chapter as a visit, which keeps the member's position in its title, or opens a lesson. A locked section that
 * is the item's sample resumes that sample.
 */
export function useOpenSection(): (result: SectionResult) => void {
  const navigation = useNavigation<StackNavigation>();
  const openContent = useOpenContent();
  const listSampleFormats = useSampleFormats();

  return ({ item, section }) => {
    const { target } = section;
    const format = getTextFormat(item);
    if (isSectionFree({ item, section }) && listSampleFormats(item).includes(format)) {
      navigateToSample(navigation, item.id, format, target.kind === 'lesson' ? target.lessonId : undefined);
    } else {
      openContent(item, convertToContentTarget({ item, section }));
    }
  };
}
