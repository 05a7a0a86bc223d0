import { useNavigation } from '@react-navigation/native';

import type { KeyIdeaActions } from '@/components/guide/KeyIdeas';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { getTextFormat } from '@/domain/catalog/sections';
import type { Citation } from '@/domain/companion/companion';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';
import { suggestFromIdea } from '@/services/practice/suggestions';

import { useOpenContent } from './use-open-content';
import { useTryThis } from './use-try-this';
import { convertCitationToTarget, navigateToContent } from '../navigation/content-target';
import type { StackNavigation } from '../navigation/routes';

/** False for every passage of a section that the sample holds only in part. */
function isInSample({ sample }: TitleOrCourse, { chapter }: Citation): boolean {
  if (!sample) return false;
  return chapter >= sample.sectionIndex && chapter < (sample.nextSectionIndex ?? Infinity);
}

export function useKeyIdeaActions(item: TitleOrCourse): KeyIdeaActions {
  const navigation = useNavigation<StackNavigation>();
  const openContent = useOpenContent();
  const tryThis = useTryThis();
  const sampleFormats = useSampleFormats()(item);

  function openPassage(citation: Citation): void {
    const target = convertCitationToTarget(citation);
    const { format, params } = target;
    if (!sampleFormats.includes(format)) openContent(item, target);
    else if (isInSample(item, citation)) navigateToContent(navigation, item.id, target, { isSample: true });
    else navigation.navigate('Plans', { ...params, itemId: item.id, format });
  }

  return {
    onOpenPassage: openPassage,
    onTryThis: (citation) => tryThis(suggestFromIdea(item, citation)),
    onUnlock: () => navigation.navigate('Plans', { itemId: item.id, format: getTextFormat(item) }),
  };
}
