import { type Citation, MAX_SNIPPET_LENGTH } from '@/domain/companion/companion';
import type { AnchoredIdea, Quotation } from '@/domain/guide/anchored-guide';
import { joinCfiRanges } from '@/domain/reader/cfi';

import { formatChapterName } from './chapters';
import { dependsOnContext, hasBalancedQuotes } from './sentence-style';
import type { CatalogEntry } from '../../catalog/catalog-index';
import type { TitleIndex } from '../retrieval/title-index';

/** A shorter passage is extended with its adjacent sentences. */
const MIN_PASSAGE_LENGTH = 90;

/** Consecutive sentences of one paragraph. Both indexes are inclusive. */
export interface SentenceRange {
  firstIndex: number;
  lastIndex: number;
}

function getPassageText(index: TitleIndex, { firstIndex, lastIndex }: SentenceRange): string {
  const sentences = index.sentences.slice(firstIndex, lastIndex + 1);
  return sentences.reduce((snippet, { separator, text }) => snippet + separator + text, '').trim();
}

function fitsInSnippet(index: TitleIndex, passage: SentenceRange): boolean {
  const first = index.sentences[passage.firstIndex];
  const last = index.sentences[passage.lastIndex];
  return first?.paragraphIndex === last?.paragraphIndex && getPassageText(index, passage).length <= MAX_SNIPPET_LENGTH;
}

/** Adds the neighbouring sentences that `passage` needs in order to make sense, as far as they fit. */
export function expandPassage(index: TitleIndex, passage: SentenceRange): SentenceRange {
  const { firstIndex, lastIndex } = passage;
  const text = getPassageText(index, passage);
  const isShort = text.length < MIN_PASSAGE_LENGTH;
  const isUnfinished = /[?:]$/.test(text) || index.getSentence(lastIndex).isEndCut || !hasBalancedQuotes(text);
  const next = index.sentences[lastIndex + 1];
  const withPrevious = { firstIndex: firstIndex - 1, lastIndex };
  const withNext = { firstIndex, lastIndex: lastIndex + 1 };

  const candidates: SentenceRange[] = [];
  if (dependsOnContext(index.getSentence(firstIndex))) candidates.push(withPrevious);
  if (isShort || isUnfinished || (next && dependsOnContext(next))) candidates.push(withNext);
  if (isShort) candidates.push(withPrevious);
  const expandedPassage = candidates.find((candidate) => fitsInSnippet(index, candidate));
  return expandedPassage ? expandPassage(index, expandedPassage) : passage;
}

export function createQuotationCitation(
  item: CatalogEntry,
  index: Pick<TitleIndex, 'chapters'>,
  quotation: Quotation,
): Citation {
  const target = index.chapters[quotation.chapter]?.target;
  return {
    ...quotation,
    titleId: item.id,
    contentVersion: item.contentVersion,
    chapterName: formatChapterName(index.chapters, quotation.chapter),
    ...(target?.kind === 'lesson' && { lessonId: target.lessonId }),
  };
}

export function createIdeaCitation(item: CatalogEntry, index: TitleIndex, idea: AnchoredIdea): Citation {
  const { id, headline, explanation, action, quotation } = idea;
  const isAiDrafted = index.guide?.draftedBy === 'ai';
  return {
    ...createQuotationCitation(item, index, quotation),
    idea: { id, headline, explanation, action, isAiDrafted },
  };
}

export function createPassageCitation(item: CatalogEntry, index: TitleIndex, passage: SentenceRange): Citation {
  const first = index.getSentence(passage.firstIndex);
  const last = index.getSentence(passage.lastIndex);
  return createQuotationCitation(item, index, {
    chapter: first.chapter,
    snippet: getPassageText(index, passage),
    cfiRange: first.cfiRange && last.cfiRange && joinCfiRanges(first.cfiRange, last.cfiRange),
    startSec: first.startSec,
    isStartCut: first.isStartCut,
    isEndCut: last.isEndCut,
  });
}
