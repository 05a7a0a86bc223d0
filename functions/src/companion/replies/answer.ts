import type { Citation, Reply } from '@/domain/companion/companion';

import type { CompanionRequest } from './parse-request';
import { listEbooks, type ReplyContext } from './reply-context';
import { searchTitles } from './search-titles';
import { selectCitations } from './select-citations';
import {
  createLockedReply,
  createReply,
  formatList,
  NO_EXAMPLE_REPLY,
  NOT_FOUND_REPLY,
  NOTHING_MORE_REPLY,
} from './standard-replies';

/** The least score that a locked title needs to be named, as a share of the best title's. */
const MIN_LOCKED_SCORE_RATIO = 0.65;
const MIN_CONFIDENT_RELEVANCE = 0.8;
const MAX_LOCKED_TITLE_COUNT = 2;
const FREQUENCY_PHRASES = ['here', 'twice', 'three times'];

function formatLeadIn(context: ReplyContext, { followUp }: CompanionRequest, citations: readonly Citation[]): string {
  if (followUp === 'example') return 'Here it is in a story or an example.';
  if (context.scope === 'author') {
    return `${followUp ? 'More in' : 'In'} ${context.scopeName}’s own words, from the books.`;
  }

  const titles = context.catalog.getEntries(citations.map(({ titleId }) => titleId));
  const authorNames = new Set(titles.flatMap(({ authors }) => authors.map(({ name }) => name)));
  const subject = formatList(authorNames);
  if (followUp) return `More on this from ${subject}.`;
  if (authorNames.size > 1 && new Set(titles).size > 1) return `${subject} each speak to this.`;
  return `${subject} ${authorNames.size > 1 ? 'speak' : 'speaks'} to this ${FREQUENCY_PHRASES[citations.length - 1]}.`;
}

export async function composeAnswer(context: ReplyContext, request: CompanionRequest): Promise<Reply> {
  const { readable, locked } = listEbooks(context);
  const [matches, lockedMatches] = await Promise.all([
    searchTitles(context, readable, request.topic),
    searchTitles(context, locked, request.topic),
  ]);
  const citations = selectCitations(matches, request);
  const minScore = ((matches[0] ?? lockedMatches[0])?.score ?? 0) * MIN_LOCKED_SCORE_RATIO;
  const lockedTitleIds = lockedMatches
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_LOCKED_TITLE_COUNT)
    .map(({ title }) => title.id);

  if (citations.length > 0) {
    const isConfident = matches.some(
      ({ sentenceMatches }) => (sentenceMatches[0]?.relevance ?? 0) >= MIN_CONFIDENT_RELEVANCE,
    );
    const text =
      isConfident || context.scope === 'author'
        ? formatLeadIn(context, request, citations)
        : 'This is the closest I found.';
    return createReply('answer', text, { citations, lockedTitleIds });
  }
  if (lockedTitleIds.length > 0) return createLockedReply(lockedTitleIds);
  if (matches.length === 0 || !request.followUp) return NOT_FOUND_REPLY;
  return request.followUp === 'example' ? NO_EXAMPLE_REPLY : NOTHING_MORE_REPLY;
}
