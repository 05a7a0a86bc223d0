import { clampNumber } from '@/domain/common/math';
import type { Citation, Scope } from '@/domain/companion/companion';

import { createChapterFilter, findChapterByNumber } from './chapters';
import { createIdeaCitation, createPassageCitation, expandPassage } from './citations';
import { rateGenerality } from './generality';
import type { CompanionRequest } from './parse-request';
import { isQuotedSpeech } from './quoted-speech';
import type { TitleMatch } from './search-titles';
import { selectGreedily } from './select-greedily';
import { dependsOnContext, isExample } from './sentence-style';
import { MAX_SOURCE_COUNT } from './standard-replies';
import type { Sentence } from '../indexing/item-text';

const MAX_CANDIDATE_COUNT = 60;

/** The least score that a passage needs, as a share of the best passage's. */
const MIN_SCORE_RATIO = { first: 0.55, more: 0.4, example: 0.4, passage: 0.15 } as const;
const FRAGMENT_FACTOR = 0.93;
const GUIDE_IDEA_FACTOR = 1.3;
const SAME_CHAPTER_FACTOR = 0.8;
const SAME_AUTHOR_FACTOR = 0.75;
/** Keeps a passage's style a smaller influence than its relevance. */
const GENERALITY_EXPONENT = 0.3;
const GENERALITY_RANGE = [0.3, 1.8] as const;
const ADVICE_QUESTION_PATTERN = /\b(I|my|we|our|you|should|how to|makes?)\b/i;

interface Candidate {
  citation: Citation;
  authorId: string | undefined;
  sentences: Sentence[];
  score: number;
  titleWeight: number;
}

/** Weights a general statement above a narrative sentence when `topic` asks for advice. */
function calculateStyleFactor(sentences: readonly Sentence[], { topic, followUp }: CompanionRequest): number {
  const [first] = sentences;
  const fragmentConditions = [first?.isStartCut, first && dependsOnContext(first), sentences.at(-1)?.isEndCut];
  const penaltyCount = fragmentConditions.filter(Boolean).length;
  const asksForAdvice = followUp !== 'example' && ADVICE_QUESTION_PATTERN.test(topic);
  const generality = asksForAdvice ? clampNumber(Math.max(...sentences.map(rateGenerality)), ...GENERALITY_RANGE) : 1;
  return FRAGMENT_FACTOR ** penaltyCount * generality ** GENERALITY_EXPONENT;
}

function listCandidates(
  { title, index, sentenceMatches, weight }: TitleMatch,
  request: CompanionRequest,
  scope: Scope,
): Candidate[] {
  const chapter = request.chapterReference && findChapterByNumber(index.chapters, request.chapterReference);
  const isInChapter = chapter ? createChapterFilter(index.chapters, chapter) : () => true;
  return sentenceMatches
    .filter(({ sentenceIndex }) => isInChapter(index.getSentence(sentenceIndex).chapter))
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(({ sentenceIndex, relevance }) => {
      const passage = expandPassage(index, { firstIndex: sentenceIndex, lastIndex: sentenceIndex });
      const sentences = index.sentences.slice(passage.firstIndex, passage.lastIndex + 1);
      if (scope === 'author' && sentences.some((_, offset) => isQuotedSpeech(index, passage.firstIndex + offset))) {
        return [];
      }

      const { text } = index.getSentence(sentenceIndex);
      const idea = index.ideas.find(({ quotation }) => quotation.snippet.includes(text));
      const score = relevance * calculateStyleFactor(sentences, request) * (idea ? GUIDE_IDEA_FACTOR : 1);
      return {
        sentences,
        score,
        titleWeight: weight,
        authorId: title.authors[0]?.id,
        citation: idea ? createIdeaCitation(title, index, idea) : createPassageCitation(title, index, passage),
      };
    });
}

function repeatsText({ sentences }: Candidate, texts: readonly string[]): boolean {
  return sentences.some((sentence) =>
    texts.some((text) => text.includes(sentence.text) || sentence.text.includes(text)),
  );
}

/** Selects the best passages, preferring different authors and chapters and repeating nothing. */
export function selectCitations(matches: readonly TitleMatch[], request: CompanionRequest, scope: Scope): Citation[] {
  const allCandidates = matches.flatMap((match) => listCandidates(match, request, scope));
  const minScore =
    Math.max(...allCandidates.map(({ score }) => score)) *
    MIN_SCORE_RATIO[request.intent === 'passage' ? 'passage' : (request.followUp ?? 'first')];
  const candidates = allCandidates.filter(
    ({ score, sentences }) => score >= minScore && (request.followUp !== 'example' || sentences.some(isExample)),
  );

  const excludedTexts = request.followUp || request.intent === 'passage' ? request.seenTexts : [];

  function calculatePriority(candidate: Candidate, selected: readonly Candidate[]): number {
    if (repeatsText(candidate, [...excludedTexts, ...selected.map(({ citation }) => citation.snippet)])) return 0;
    const { titleId, chapter } = candidate.citation;
    const sameAuthor = selected.filter(({ authorId }) => authorId === candidate.authorId);
    const sameChapter = selected.filter(({ citation }) => citation.titleId === titleId && citation.chapter === chapter);
    return (
      candidate.score *
      candidate.titleWeight *
      SAME_AUTHOR_FACTOR ** sameAuthor.length *
      SAME_CHAPTER_FACTOR ** sameChapter.length
    );
  }

  return selectGreedily(candidates, MAX_SOURCE_COUNT, calculatePriority).map(({ citation }) => citation);
}
