import { calculateSum } from '@/domain/common/math';
import type { SituationPage } from '@/domain/storefront/storefront';
import type { PageDefinition } from '@/domain/storefront/storefront-definition';

import type { LoadedStorefront } from './storefront-repository';
import { classifySearch } from '../catalog/search/classify-search';
import { isContentWord, isRequestWord, splitSearchWords } from '../catalog/search/search-words';
import { getTerm } from '../companion/language/terms';

/** The least total probability of a page's `situations`. A query that consists of words of its names adds 1. */
const MIN_SCORE = 0.5;

/** Returns the page that best matches the search `text`, if any does. */
export function matchSituationPage(
  { definition, storefront }: LoadedStorefront,
  text: string,
): SituationPage | undefined {
  const words = splitSearchWords(text).filter((word) => !isRequestWord(word));
  const terms = words.filter(isContentWord).map(getTerm);
  if (terms.length === 0 || storefront.situationPages.length === 0) return undefined;

  const classification = classifySearch(words);
  function scorePage({ name, shortName, situations }: PageDefinition): number {
    const nameTerms = splitSearchWords(`${name} ${shortName}`).map(getTerm);
    const nameScore = terms.every((term) => nameTerms.includes(term)) ? 1 : 0;
    return nameScore + calculateSum(situations.map((situationId) => classification.get(situationId) ?? 0));
  }

  const [bestPage] = definition.situationPages
    .map((page) => ({ id: page.id, score: scorePage(page) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((left, right) => right.score - left.score)
    .flatMap(({ id }) => storefront.situationPages.find((page) => page.id === id) ?? []);
  return bestPage;
}
