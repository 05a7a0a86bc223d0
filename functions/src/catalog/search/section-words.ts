import { calculateSum } from '@/domain/common/math';

import { WHOLE_NAME_SCORE } from './match-words';
import { splitSearchWords } from './search-words';
import { FIELD_WEIGHTS, type QueryWord } from './word-index';
import { getTerm } from '../../companion/language/terms';
import type { OutlineSection } from '../outline';

/** A guide that has every word of the query outranks a situation that only just reaches its minimum score. */
export const GUIDE_WORD_WEIGHT = 0.4;

/** The terms of the content words, each between spaces as in `OutlineSection.guideTerms`. */
function listPaddedTerms(queryWords: readonly QueryWord[]): string[] {
  return queryWords.filter(({ isContent }) => isContent).map(({ word }) => ` ${getTerm(word)} `);
}

/** Scans instead of indexing: guides hold five times the words of everything else, and few searches need them. */
export function findSectionsByGuide(
  sections: readonly OutlineSection[],
  queryWords: readonly QueryWord[],
): OutlineSection[] {
  const terms = listPaddedTerms(queryWords);
  return terms.length > 0 ? sections.filter(({ guideTerms }) => terms.every((term) => guideTerms.includes(term))) : [];
}

/** Returns 0 unless the section's name or guide has every content word, and most when the query is its whole name. */
export function scoreSectionWords({ name, guideTerms }: OutlineSection, queryWords: readonly QueryWord[]): number {
  const nameWords = splitSearchWords(name);
  if (nameWords.join() === queryWords.map(({ word }) => word).join()) return WHOLE_NAME_SCORE;

  const nameTerms = ` ${nameWords.map(getTerm).join(' ')} `;
  const weights = listPaddedTerms(queryWords).map((term) => {
    if (nameTerms.includes(term)) return FIELD_WEIGHTS.description;
    return guideTerms.includes(term) ? GUIDE_WORD_WEIGHT : 0;
  });
  return weights.length > 0 && !weights.includes(0) ? calculateSum(weights) / weights.length : 0;
}
