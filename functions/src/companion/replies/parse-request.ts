import type { Message } from '@/domain/companion/companion';

import { type ChapterReference, parseChapterReference } from './chapters';
import { splitWords } from '../language/terms';
import { extractConcepts, hasTopic } from '../retrieval/concepts';

/** The first pattern that matches decides. What it matches is not part of the topic. */
const INTENT_PATTERNS = [
  [
    'learning-path',
    /\b((build|create|design|plan) (me )?(an? |my )?)?(learning|reading|study) (path(way)?|plan|list)\b/gi,
  ],
  [
    'recommendations',
    /\b(should|can|could) I (read|listen to)( next| first)?(?=\W*$| (about|on|to|for|if|as|when|before|after)\b)|\bwhat to read( next)?\b|\b(recommend|suggest)( me)?( an?| some| any)?( good)? (book|title|course|audiobook|reading)s?\b|\b(any|best|good|which|what) (book|title|course)s? (on|about|for|covers?|should I \w+)\b/gi,
  ],
  [
    'takeaways',
    /\b((key|top|main) )?take[- ]?aways?\b|\b(key|main|big|biggest|core|central|top|most important) (idea|point|lesson|message|theme|insight|argument)s?\b|\bwhat (can|will|would) I learn\b/gi,
  ],
  [
    'summary',
    /\b(summar(y|i[sz]e)|sum (it |this )?up|overview|recap|gist|tl;?dr|in a nutshell)\b|\b(about|describe|explain|who wrote|author of) (this|the) book\W*$|^what(['’]?s| is| are)\b(?=.* about\W*$)/gi,
  ],
] as const;

const SUMMARY_FILLER_PATTERN = /\b(brief(ly)?|quick(ly)?|short|entire|overall|books|titles?|chapter|essay|library)\b/gi;
const FOLLOW_UP_PATTERN =
  /\b(more|else|another|others?|go on|go deeper|keep going|continue|elaborate|expand|further|details?|how so|how come|what do you mean)\b|\b(that|this|it|why|how|and)\W*$/gi;
const EXAMPLE_PATTERN = /\b((give|show) me )?((concrete|real|specific) )?(examples?|for instance|story|like what)\b/gi;
const QUOTATION_PATTERN = /["“](.+)["”]/s;
const MIN_QUOTED_PASSAGE_WORD_COUNT = 8;

export interface CompanionRequest {
  intent: (typeof INTENT_PATTERNS)[number][0] | 'answer';
  /** The question without the words that state its intent or its chapter. */
  topic: string;
  chapterReference: ChapterReference | null;
  /** Set when the request continues an earlier one, or a passage that the member quoted. */
  followUp: 'more' | 'example' | 'passage' | null;
  /** Text that the member has already seen and that the reply must not repeat. */
  seenTexts: string[];
}

function parseFollowUp(question: string): CompanionRequest['followUp'] {
  const remainder = question.replace(EXAMPLE_PATTERN, ' ').replace(FOLLOW_UP_PATTERN, ' ');
  if (remainder === question || hasTopic(remainder) || extractConcepts(remainder).length > 1) return null;
  return question.match(EXAMPLE_PATTERN) ? 'example' : 'more';
}

function parseQuestion(question: string): CompanionRequest {
  const passage = question.match(QUOTATION_PATTERN)?.[1] ?? '';
  if (splitWords(passage).length >= MIN_QUOTED_PASSAGE_WORD_COUNT) {
    return { intent: 'answer', topic: passage, chapterReference: null, followUp: 'passage', seenTexts: [passage] };
  }

  const chapterReference = parseChapterReference(question);
  const text = question.replace(chapterReference?.text ?? '', '');
  const request = { chapterReference, followUp: null, seenTexts: [] };
  for (const [intent, pattern] of INTENT_PATTERNS) {
    const topic = text.replace(pattern, ' ');
    if (topic !== text) return { ...request, intent, topic: topic.replace(SUMMARY_FILLER_PATTERN, ' ') };
  }
  return { ...request, intent: chapterReference && !hasTopic(text) ? 'summary' : 'answer', topic: text };
}

/** Interprets `question` in the light of the thread's earlier messages. */
export function parseRequest(question: string, history: readonly Message[]): CompanionRequest {
  const request = parseQuestion(question);
  const previousQuestion = history.findLast(({ role, text }) => role === 'user' && !parseFollowUp(text));
  if (!previousQuestion) return request;

  const previousRequest = parseQuestion(previousQuestion.text);
  const replies = history.filter((message) => message.role === 'assistant');
  const followUp = parseFollowUp(question);
  if (followUp) {
    const snippets = replies.flatMap(({ citations }) => citations.map(({ snippet }) => snippet));
    return { ...previousRequest, followUp, seenTexts: [...previousRequest.seenTexts, ...snippets] };
  }

  const asksForTitles = request.intent === 'learning-path' || request.intent === 'recommendations';
  const inheritsTopic = asksForTitles && !hasTopic(request.topic) && replies.at(-1)?.kind !== 'not-found';
  return inheritsTopic ? { ...request, topic: previousRequest.topic } : request;
}
