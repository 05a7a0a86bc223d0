import type { IdeaCitation, ItemIdeas } from '@/domain/guide/guide-endpoints';

import type { CatalogEntry } from '../catalog/catalog-index';
import type { ItemText } from '../companion/indexing/item-text';
import { createQuotationCitation } from '../companion/replies/citations';

const SAMPLE_IDEA_COUNT = 2;

export function listIdeaCitations(item: CatalogEntry, text: Pick<ItemText, 'chapters' | 'guide'>): IdeaCitation[] {
  const isAiDrafted = text.guide?.draftedBy === 'ai';
  const ideas = text.guide?.sections.flatMap((section) => section.ideas) ?? [];
  return ideas.map(({ id, isKey, headline, explanation, action, question, quotation }) => ({
    ...createQuotationCitation(item, text, quotation),
    idea: { id, isKey, headline, explanation, action, question, isAiDrafted },
  }));
}

/** Selects what a caller who is not entitled to the text of `item` may see of `citations`. */
export function selectSampleIdeas(item: CatalogEntry, citations: readonly IdeaCitation[]): ItemIdeas {
  const keyCitations = citations.filter(({ idea }) => idea.isKey);
  const freeCount = item.isListed ? SAMPLE_IDEA_COUNT : 0;
  return {
    citations: keyCitations.slice(0, freeCount),
    lockedKeyIdeas: keyCitations.slice(freeCount).map(({ chapter, chapterName }) => ({ chapter, chapterName })),
  };
}
