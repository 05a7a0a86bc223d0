import { calculateSum } from '@/domain/common/math';

import { calculateLabelCoverage, type Concept, extractConcepts } from './concepts';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { estimateTermCount, hashTerm, type TitleSketch } from '../indexing/term-sketch';

/** A term scores half when it makes up this share of a title, so long books have no advantage. */
const HALF_SCORE_TERM_SHARE = 1 / 500;

export interface RankedTitle {
  title: CatalogEntry;
  /** Up to 1 for the concepts in the title's text, plus up to 1 for those in its topics. */
  score: number;
}

function createConceptScorer({ similarityByTerm }: Concept): (titleSketch: TitleSketch) => number {
  const alternatives = Array.from(similarityByTerm, ([term, similarity]) => ({ hashes: hashTerm(term), similarity }));
  return ({ sketch, termCount }) =>
    alternatives.reduce((bestScore, { hashes, similarity }) => {
      const count = estimateTermCount(sketch, hashes);
      return Math.max(bestScore, (similarity * count) / (count + 1 + termCount * HALF_SCORE_TERM_SHARE));
    }, 0);
}

/** Orders `titles` by how likely each is to answer `question`, without loading any of their indexes. */
export function rankTitles(
  titles: readonly CatalogEntry[],
  sketchByTitleId: ReadonlyMap<string, TitleSketch>,
  question: string,
): RankedTitle[] {
  const concepts = extractConcepts(question);
  const totalWeight = calculateSum(concepts.map(({ weight }) => weight));
  const sketches = titles.map(({ id }) => sketchByTitleId.get(id));
  const scoresByConcept = concepts.map((concept) => {
    const scoreSketch = createConceptScorer(concept);
    const scores = sketches.map((sketch) => (sketch ? scoreSketch(sketch) : 0));
    // Scaling by the best title keeps a common concept from outweighing one that is rare in every title.
    const scale = concept.weight / totalWeight / Math.sqrt(Math.max(...scores) || 1);
    return scores.map((score) => score * scale);
  });
  return titles
    .map((title, index) => {
      const textScore = calculateSum(scoresByConcept.map((scores) => scores[index] ?? 0));
      return { title, score: textScore + calculateLabelCoverage(concepts, title.topics) };
    })
    .sort((left, right) => right.score - left.score);
}
