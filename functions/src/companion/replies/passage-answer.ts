import type { Citation, Reply } from '@/domain/companion/companion';

import type { CompanionRequest } from './parse-request';
import { MORE_PROMPT } from './prompts';
import { canQuoteItem, type ReplyContext } from './reply-context';
import type { TitleMatch } from './search-titles';
import { selectCitations } from './select-citations';
import {
  createLockedReply,
  createReply,
  formatList,
  MAX_SOURCE_COUNT,
  NO_EXAMPLE_REPLY,
  NOTHING_MORE_REPLY,
} from './standard-replies';

/** The least score that a locked title needs to be named, as a share of the best title's. */
const MIN_LOCKED_SCORE_RATIO = 0.65;
const MIN_CERTAIN_RELEVANCE = 0.9;
const MAX_LOCKED_TITLE_COUNT = 2;

function formatLeadIn(
  context: ReplyContext,
  { followUp }: CompanionRequest,
  { citations, isCertain }: { citations: readonly Citation[]; isCertain: boolean },
): string {
  if (followUp === 'example') return 'Here is an example.';
  const titles = context.catalog.getEntries(citations.map(({ titleId }) => titleId));
  const authorNames = formatList(new Set(titles.flatMap(({ authors }) => authors.map(({ name }) => name))));
  if (followUp) return `More on this from ${authorNames}.`;
  if (!isCertain) return 'This is the closest I found.';
  return context.scope === 'author'
    ? `In ${context.scopeName}’s own words.`
    : `Here is what I found from ${authorNames}.`;
}

/** Answers with the passages that word search found. Returns null when none of them can be quoted or named. */
export function composePassageAnswer(
  context: ReplyContext,
  request: CompanionRequest,
  matches: readonly TitleMatch[],
): Reply | null {
  const readableMatches = matches.filter(({ title }) => canQuoteItem(context.entitlements, title));
  const citations = selectCitations(readableMatches, request, context.scope);
  const minScore = ((readableMatches[0] ?? matches[0])?.score ?? 0) * MIN_LOCKED_SCORE_RATIO;
  const lockedTitleIds = matches
    .filter((match) => !readableMatches.includes(match) && match.score >= minScore)
    .slice(0, Math.min(MAX_LOCKED_TITLE_COUNT, MAX_SOURCE_COUNT - citations.length))
    .map(({ title }) => title.id);

  if (citations.length > 0) {
    const isCertain = (readableMatches[0]?.sentenceMatches[0]?.relevance ?? 0) >= MIN_CERTAIN_RELEVANCE;
    const followUps = citations.length === MAX_SOURCE_COUNT ? [MORE_PROMPT] : [];
    const text = formatLeadIn(context, request, { citations, isCertain });
    return createReply('answer', text, { citations, lockedTitleIds, followUps });
  }
  if (lockedTitleIds.length > 0) return createLockedReply(lockedTitleIds);
  if (matches.length === 0 || !request.followUp) return null;
  return request.followUp === 'example' ? NO_EXAMPLE_REPLY : NOTHING_MORE_REPLY;
}
