import type { Reply } from '@/domain/companion/companion';
import type { Quotation } from '@/domain/guide/anchored-guide';

import { createIdeaCitation } from './citations';
import type { CompanionRequest } from './parse-request';
import { EXAMPLE_PROMPT, listAlternatives, listNextQuestions, MORE_PROMPT } from './prompts';
import { canQuoteInScope } from './quoted-speech';
import { canQuoteItem, type ReplyContext } from './reply-context';
import { selectGreedily } from './select-greedily';
import { createLockedReply, createReply, MAX_SOURCE_COUNT, NOTHING_MORE_REPLY } from './standard-replies';
import type { NamedMatch, SectionMatch } from '../retrieval/match-situation';
import { type RankedIdea, rankIdeas } from '../retrieval/rank-ideas';
import { calculateNovelty } from '../situations/rank-sections';
import type { Classification } from '../situations/situation-model';

/** The least score that a section needs, as a share of the best section's. */
const MIN_SCORE_RATIO = { quoted: 0.05, locked: 0.65 } as const;
/** The minimum `situationFit` of each idea after the first. */
const MIN_SITUATION_FIT = 0.04;
const SAME_ITEM_FACTOR = 0.8;
const MAX_LOCKED_ITEM_COUNT = 2;

/** Splits the sections that reach `MIN_SCORE_RATIO` into quotable and locked ones. */
export function splitByAccess(
  { entitlements }: ReplyContext,
  sections: readonly SectionMatch[],
): { readableSections: SectionMatch[]; lockedItemIds: string[] } {
  const bestScore = sections[0]?.score ?? 0;
  const listSections = (isReadable: boolean, minRatio: number): SectionMatch[] =>
    sections.filter(
      ({ section, score }) => score >= bestScore * minRatio && canQuoteItem(entitlements, section.item) === isReadable,
    );
  const lockedIds = new Set(listSections(false, MIN_SCORE_RATIO.locked).map(({ section }) => section.item.id));
  return {
    readableSections: listSections(true, MIN_SCORE_RATIO.quoted),
    lockedItemIds: [...lockedIds].slice(0, MAX_LOCKED_ITEM_COUNT),
  };
}

/** Takes at most one idea from a section, and prefers other items and other probable situations than those shown. */
function selectIdeas(
  classification: Classification,
  main: RankedIdea,
  candidates: readonly RankedIdea[],
): RankedIdea[] {
  const others = selectGreedily(candidates, MAX_SOURCE_COUNT - 1, (candidate, selected) => {
    const shown = [main, ...selected];
    const shownSections = shown.map(({ section }) => section);
    if (shownSections.includes(candidate.section)) return 0;
    const sameItemCount = shown.filter(({ item }) => item === candidate.item).length;
    const novelty = calculateNovelty(classification, candidate.section, shownSections);
    return candidate.score * novelty * SAME_ITEM_FACTOR ** sameItemCount;
  });
  return [main, ...others];
}

function formatLeadIn(request: CompanionRequest, { situation: { id, name }, isCertain }: NamedMatch): string {
  if (request.followUp || request.previousReply?.situation?.id === id) return `More on ${name}.`;
  if (request.chosenSituation) return `On ${name}, start here.`;
  return isCertain ? `This sounds like ${name}.` : `I’m not sure, but this may be about ${name}.`;
}

/** Returns the parts of a reply that name the situation and offer others. */
function describeSituation(
  request: CompanionRequest,
  match: NamedMatch,
): Pick<Reply, 'situation' | 'alternatives' | 'followUps'> {
  const { id, name } = match.situation;
  const followUps = listNextQuestions(match, request.discussedSituationIds);
  const isClassified = !request.chosenSituation && !request.followUp;
  const alternatives = request.remainingAlternatives ?? (isClassified ? listAlternatives(match, followUps) : []);
  return { situation: { id, name }, alternatives, followUps };
}

/** Answers with the ideas of study guides. Returns null when the scope allows none of them to be quoted or named. */
export async function composeGuidedAnswer(
  context: ReplyContext,
  request: CompanionRequest,
  match: NamedMatch,
): Promise<Reply | null> {
  const { readableSections, lockedItemIds } = splitByAccess(context, match.sections);
  const rankedIdeas = await rankIdeas(context.indexLoader, { ...match, sections: readableSections }, request.topic);
  const candidates = rankedIdeas.filter(({ index, idea }) => canQuoteInScope(context.scope, index, idea.quotation));
  const description = describeSituation(request, match);
  const leadIn = formatLeadIn(request, match);

  const [best] = candidates;
  if (!best) {
    if (lockedItemIds.length === 0) return null;
    const lockedReply = createLockedReply(lockedItemIds);
    const text = request.chosenSituation || request.followUp ? lockedReply.text : `${leadIn} ${lockedReply.text}`;
    return { ...lockedReply, ...description, text };
  }

  const isUnseen = ({ snippet }: Quotation): boolean => !request.seenTexts.includes(snippet);
  const unseenIdeas = candidates.filter(
    ({ idea, situationFit }) => isUnseen(idea.quotation) && situationFit >= MIN_SITUATION_FIT,
  );
  // A new question gets its best section, even if the thread has shown all of that section's ideas.
  const main = request.followUp
    ? unseenIdeas[0]
    : (unseenIdeas.find(({ section }) => section === best.section) ?? best);
  if (!main) return { ...NOTHING_MORE_REPLY, followUps: description.followUps };

  const ideas = selectIdeas(match.classification, main, unseenIdeas);
  const { example, quotation } = main.idea;
  const hasExample = example !== null && isUnseen(example) && canQuoteInScope(context.scope, main.index, example);
  const hasMore = unseenIdeas.some((candidate) => !ideas.includes(candidate));
  const isRepeated = request.previousReply?.citations[0]?.snippet === quotation.snippet;
  return createReply('answer', isRepeated ? `This is still the best I have on ${match.situation.name}.` : leadIn, {
    ...description,
    citations: ideas.map(({ item, index, idea }) => createIdeaCitation(item, index, idea)),
    lockedTitleIds: lockedItemIds.slice(0, MAX_SOURCE_COUNT - ideas.length),
    followUps: [...description.followUps, ...(hasExample ? [EXAMPLE_PROMPT] : []), ...(hasMore ? [MORE_PROMPT] : [])],
  });
}
