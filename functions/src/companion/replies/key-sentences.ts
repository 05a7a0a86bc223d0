import { calculateSum, clampNumber } from '@/domain/common/math';

import { rateGenerality } from './generality';
import { selectGreedily } from './select-greedily';
import type { Sentence } from '../indexing/item-text';
import { countTerms, getTerm, splitWords } from '../language/terms';
import { isThesaurusTerm } from '../language/thesaurus';
import { isTopicWord } from '../retrieval/concepts';

const MAX_CANDIDATE_COUNT = 200;
/** The weight of a term outside the thesaurus, which is usually a concrete noun. */
const CONCRETE_TERM_FACTOR = 0.6;
/** Added to a sentence's term count, so that a very short sentence cannot win with one frequent word. */
const TERM_COUNT_SMOOTHING = 3;
/** The weight of a sentence that is neither the first nor the last of its paragraph. */
const MID_PARAGRAPH_FACTOR = 0.8;
/** Matches the start of a sentence that contradicts the previous one. */
const REBUTTAL_PATTERN = /^\W*(but|yet|nevertheless|however|still|on the contrary)\b/i;
const REBUTTED_FACTOR = 0.2;
const REPEATED_TERM_FACTOR = 0.9;
const MIN_SPACING_FACTOR = 0.3;

interface Candidate {
  sentence: Sentence;
  /** From 0 at the start of the text to 1 at its end. */
  position: number;
  terms: string[];
  score: number;
}

/** Scores each sentence by how general it is and how often its terms recur in `sentences`. */
function listCandidates(sentences: readonly Sentence[]): Candidate[] {
  const sentenceTerms = sentences.map(({ text }) => [...new Set(splitWords(text).filter(isTopicWord).map(getTerm))]);
  const countByTerm = countTerms(sentenceTerms.flat());
  const scoreTerm = (term: string): number =>
    Math.log1p(countByTerm.get(term) ?? 0) * (isThesaurusTerm(term) ? 1 : CONCRETE_TERM_FACTOR);

  const candidates = sentences.map((sentence, index) => {
    const terms = sentenceTerms[index] ?? [];
    const isMidParagraph = [index - 1, index + 1].every(
      (other) => sentences[other]?.paragraphIndex === sentence.paragraphIndex,
    );
    const centrality = calculateSum(terms.map(scoreTerm)) / (terms.length + TERM_COUNT_SMOOTHING);
    const isRebutted = REBUTTAL_PATTERN.test(sentences[index + 1]?.text ?? '');
    const score =
      centrality *
      rateGenerality(sentence) *
      (isMidParagraph ? MID_PARAGRAPH_FACTOR : 1) *
      (isRebutted ? REBUTTED_FACTOR : 1);
    return { sentence, terms, score, position: index / sentences.length };
  });
  return candidates.sort((left, right) => right.score - left.score).slice(0, MAX_CANDIDATE_COUNT);
}

/** Selects the sentences that best state the recurring themes, spread over the text, in reading order. */
export function selectKeySentences(sentences: readonly Sentence[], count: number): Sentence[] {
  function calculatePriority({ sentence, position, terms, score }: Candidate, selected: readonly Candidate[]): number {
    if (selected.some((other) => other.sentence.text === sentence.text)) return 0;
    const distance = Math.min(...selected.map((other) => Math.abs(other.position - position)));
    const repeatedTerms = terms.filter((term) => selected.some((other) => other.terms.includes(term)));
    return (
      score * clampNumber(distance * (count + 2), MIN_SPACING_FACTOR, 1) * REPEATED_TERM_FACTOR ** repeatedTerms.length
    );
  }

  return selectGreedily(listCandidates(sentences.filter(({ isHeading }) => !isHeading)), count, calculatePriority)
    .sort((left, right) => left.position - right.position)
    .map(({ sentence }) => sentence);
}
