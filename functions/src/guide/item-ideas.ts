import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { IdeaCitation, ItemIdeas } from '@/domain/guide/guide-endpoints';
import { isSampleAllowed } from '@/domain/sample/sample';

import { createQuotationCitation } from '../companion/replies/citations';
import { canQuoteInScope } from '../companion/replies/quoted-speech';
import { dependsOnContext } from '../companion/replies/sentence-style';
import type { TitleIndex } from '../companion/retrieval/title-index';

const SAMPLE_IDEA_COUNT = 2;

export function listIdeaCitations(item: TitleOrCourse, index: Pick<TitleIndex, 'chapters' | 'guide'>): IdeaCitation[] {
  const isAiDrafted = index.guide?.draftedBy === 'ai';
  const ideas = index.guide?.sections.flatMap((section) => section.ideas) ?? [];
  return ideas.map(({ id, isKey, headline, explanation, action, question, quotation }) => ({
    ...createQuotationCitation(item, index, quotation),
    idea: { id, isKey, headline, explanation, action, question, isAiDrafted },
  }));
}

/** Selects what a caller who is not entitled to the text of `item` may see of `citations`. */
export function selectSampleIdeas(item: TitleOrCourse, citations: readonly IdeaCitation[]): ItemIdeas {
  const keyCitations = citations.filter(({ idea }) => idea.isKey);
  const freeCount = isSampleAllowed(item) ? SAMPLE_IDEA_COUNT : 0;
  return {
    citations: keyCitations.slice(0, freeCount),
    lockedKeyIdeas: keyCitations.slice(freeCount).map(({ chapter, chapterName }) => ({ chapter, chapterName })),
  };
}

/** True for whole sentences in the author's own words that make sense without the text before them. */
export function canRepresentAuthor(index: TitleIndex, citation: IdeaCitation): boolean {
  const { snippet, isStartCut, isEndCut } = citation;
  return !isEndCut && !dependsOnContext({ text: snippet, isStartCut }) && canQuoteInScope('author', index, citation);
}
