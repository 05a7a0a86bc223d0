import { calculateSum } from '@/domain/common/math';
import type { AnchoredIdea, AnchoredSection } from '@/domain/guide/anchored-guide';

import { type Concept, extractConcepts, findBestSimilarity } from './concepts';
import type { IndexLoader } from './index-loader';
import type { SectionMatch } from './match-situation';
import type { TitleIndex } from './title-index';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { splitWords } from '../language/terms';
import { extractIndexTerms } from '../language/thesaurus';
import { selectCoveringSections } from '../situations/rank-sections';
import type { Classification } from '../situations/situation-model';

/** Bounds the indexes that one question loads, whatever the size of the catalog. */
const MAX_SECTION_COUNT = 6;

const SITUATION_WEIGHT = 1;
const WORD_WEIGHT = 1.5;
const KEY_IDEA_BONUS = 0.05;
/** A section's first idea is usually its first step. */
const FIRST_IDEA_BONUS = 0.05;
/** A guide lists an idea's main situation first. */
const LATER_SITUATION_FACTOR = 0.75;
/** The word score at which an idea gets half of `WORD_WEIGHT`. One rare shared word scores about 1. */
const HALF_WORD_SCORE = 1.5;

export interface RankedIdea {
  item: CatalogEntry;
  index: TitleIndex;
  section: AnchoredSection;
  idea: AnchoredIdea;
  /** From 0 to 1: how well the idea's own situations match the classification. */
  situationFit: number;
  score: number;
}

function calculateSituationFit(classification: Classification, idea: AnchoredIdea, section: AnchoredSection): number {
  const situationIds = idea.situations.length > 0 ? idea.situations : section.situations;
  const probabilities = situationIds.map(
    (id, index) => (classification.get(id) ?? 0) * (index === 0 ? 1 : LATER_SITUATION_FACTOR),
  );
  return Math.min(1, calculateSum(probabilities) / Math.max(...classification.values()));
}

function extractIdeaTerms({ headline, explanation, quotation, example, action, question }: AnchoredIdea): string[] {
  const texts = [headline, explanation, quotation.snippet, example?.snippet ?? '', action, question];
  return extractIndexTerms(splitWords(texts.join(' ')));
}

const termsByIdea = new WeakMap<AnchoredIdea, string[]>();

function getIdeaTerms(idea: AnchoredIdea): string[] {
  const terms = termsByIdea.get(idea) ?? extractIdeaTerms(idea);
  termsByIdea.set(idea, terms);
  return terms;
}

/** Returns a fit from 0 to 1 for each of `ideas`. A concept counts less the more of the ideas contain it. */
function calculateWordFits(concepts: readonly Concept[], ideas: readonly AnchoredIdea[]): number[] {
  const termLists = ideas.map(getIdeaTerms);
  const scoresByConcept = concepts.map((concept) => {
    const similarities = termLists.map((terms) => findBestSimilarity(concept, terms));
    const weight = concept.weight / Math.sqrt(Math.max(1, similarities.filter(Boolean).length));
    return similarities.map((similarity) => weight * similarity);
  });
  return ideas.map((_, index) => {
    const score = calculateSum(scoresByConcept.map((scores) => scores[index] ?? 0));
    return score / (score + HALF_WORD_SCORE);
  });
}

/** Orders the ideas of the best of `sections` by their section's score, their own situations and `message`'s words. */
export async function rankIdeas(
  indexLoader: Pick<IndexLoader, 'loadGuideIndex'>,
  { classification, sections }: { classification: Classification; sections: readonly SectionMatch[] },
  message: string,
): Promise<RankedIdea[]> {
  const ideaLists = await Promise.all(
    selectCoveringSections(classification, sections, MAX_SECTION_COUNT).map(
      async ({ score, section: { item, index: sectionIndex } }) => {
        const index = await indexLoader.loadGuideIndex(item);
        const section = index.guide?.sections.find((candidate) => candidate.index === sectionIndex);
        if (!section) return [];
        return section.ideas.map((idea) => ({
          item,
          index,
          section,
          idea,
          score,
          situationFit: calculateSituationFit(classification, idea, section),
        }));
      },
    ),
  );
  const candidates = ideaLists.flat();
  const wordFits = calculateWordFits(
    extractConcepts(message),
    candidates.map(({ idea }) => idea),
  );

  return candidates
    .map((candidate, index) => {
      const bonus =
        SITUATION_WEIGHT * candidate.situationFit +
        WORD_WEIGHT * (wordFits[index] ?? 0) +
        (candidate.idea.isKey ? KEY_IDEA_BONUS : 0) +
        (candidate.idea === candidate.section.ideas[0] ? FIRST_IDEA_BONUS : 0);
      return { ...candidate, score: candidate.score * (1 + bonus) };
    })
    .sort((left, right) => right.score - left.score);
}
