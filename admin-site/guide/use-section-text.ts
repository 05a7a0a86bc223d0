import type { UseQueryResult } from '@tanstack/react-query';

import { getSectionTextEndpoint } from '@/domain/guide/draft-endpoints';
import type { DraftSection, SectionText } from '@/domain/guide/guide-draft';
import { normalizeTypography } from '@/domain/guide/quotation-finder';

import { useGuide } from './GuideContext';
import { useEndpointQuery } from '../hooks/use-endpoint-query';

/** The result is dropped when the section closes, because new files change the text. */
export function useSectionText(sectionIndex: number): UseQueryResult<SectionText> {
  const params = { itemId: useGuide().item.id, sectionIndex };
  return useEndpointQuery(getSectionTextEndpoint, { params }, { staleTime: 'static', gcTime: 0 });
}

function isQuoted({ ideas }: DraftSection, sentence: string): boolean {
  const normalizedSentence = normalizeTypography(sentence);
  return ideas
    .map(({ quotation }) => normalizeTypography(quotation))
    .filter((quotation) => quotation !== '')
    .some((quotation) => quotation.includes(normalizedSentence) || normalizedSentence.includes(quotation));
}

/** Leaves out the suggestions that `section` has accepted or dismissed. */
export function useSuggestions(section: DraftSection): { quotations: string[]; situationIds: string[] } {
  const { suggestedQuotations = [], suggestedSituationIds = [] } = useSectionText(section.index).data ?? {};
  const decidedValues = [...section.situations, ...section.relatedSituations, ...section.dismissedSuggestions];
  return {
    quotations: suggestedQuotations.filter(
      (quotation) => !decidedValues.includes(quotation) && !isQuoted(section, quotation),
    ),
    situationIds: suggestedSituationIds.filter((id) => !decidedValues.includes(id)),
  };
}
