import type { LocalDate } from '@/domain/common/primitives';
import type { IdeaCitation } from '@/domain/guide/guide-endpoints';
import { buildIdeaCardId, type Review, type ReviewSchedule } from '@/domain/review/review';
import type { Highlight } from '@/domain/sync/records';

import { shiftDate } from '../progress/local-date';

export const DAILY_CARD_LIMIT = 5;

/** `id` is that of the card's `review` record, and `itemId` that of its title or course. */
export type ReviewCard = { id: string; itemId: string } & (
  { kind: 'idea'; citation: IdeaCitation } | { kind: 'highlight'; highlight: Highlight }
);

export interface DailyReview {
  /** The cards that remain today, in order. */
  cards: ReviewCard[];
  /** The number of cards that were answered or retired today, on any device. */
  doneCount: number;
  /** The first later date with a card; null when there is none. */
  nextDate: LocalDate | null;
}

type HighlightById = ReadonlyMap<string, Highlight>;

interface ScheduledCard {
  card: ReviewCard;
  schedule: ReviewSchedule;
}

/** Home and the review share the sorted cards until a highlight changes, which replaces the map that is their key. */
const highlightCardsCache = new WeakMap<HighlightById, ReviewCard[]>();

function listHighlightCards(highlightById: HighlightById): ReviewCard[] {
  const cards =
    highlightCardsCache.get(highlightById) ??
    [...highlightById.values()]
      .sort((left, right) => right.createdAt - left.createdAt || compareText(left.id, right.id))
      .map((highlight): ReviewCard => ({ kind: 'highlight', id: highlight.id, itemId: highlight.titleId, highlight }));
  highlightCardsCache.set(highlightById, cards);
  return cards;
}

/** Returns the key ideas in the order of `citations`, and then the highlights, newest first. */
export function listCards(citations: readonly IdeaCitation[], highlightById: HighlightById): ReviewCard[] {
  const ideaCards = citations.map((citation): ReviewCard => ({
    kind: 'idea',
    id: buildIdeaCardId(citation.titleId, citation.idea.id),
    itemId: citation.titleId,
    citation,
  }));
  return ideaCards.concat(listHighlightCards(highlightById));
}

/** Unlike `localeCompare`, it gives the same order on every device. */
function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** The latest `dueDate` comes first, so a card returns when it was promised and missed ones only fill the rest. */
function compareDueCards({ schedule: left }: ScheduledCard, { schedule: right }: ScheduledCard): number {
  return compareText(right.dueDate, left.dueDate) || left.stability - right.stability;
}

/** Fills the day from `firstIndex` on: an even index with an idea and an odd one with a highlight, while both last. */
function selectNewCards(newCards: readonly ReviewCard[], firstIndex: number): ReviewCard[] {
  const ideas = newCards.filter(({ kind }) => kind === 'idea');
  const highlights = newCards.filter(({ kind }) => kind === 'highlight');
  const selectedCards: ReviewCard[] = [];
  for (let index = firstIndex; index < DAILY_CARD_LIMIT; index += 1) {
    const card = index % 2 === 0 ? (ideas.shift() ?? highlights.shift()) : (highlights.shift() ?? ideas.shift());
    if (card) selectedCards.push(card);
  }
  return selectedCards;
}

/** Depends only on its arguments, so devices that hold the same records select the same cards. */
export function selectDailyReview(
  allCards: readonly ReviewCard[],
  reviewById: ReadonlyMap<string, Review>,
  currentDate: LocalDate,
): DailyReview {
  const doneCount = [...reviewById.values()].filter(
    ({ schedule, retiredDate }) => schedule?.reviewedDate === currentDate || retiredDate === currentDate,
  ).length;

  const newCards: ReviewCard[] = [];
  const dueCards: ScheduledCard[] = [];
  const laterDates: LocalDate[] = [];
  for (const card of allCards) {
    const { schedule, retiredDate } = reviewById.get(card.id) ?? {};
    if (retiredDate) continue;
    if (!schedule) newCards.push(card);
    else if (schedule.dueDate <= currentDate) dueCards.push({ card, schedule });
    else laterDates.push(schedule.dueDate);
  }

  const cards = [
    ...dueCards.sort(compareDueCards).map(({ card }) => card),
    ...selectNewCards(newCards, doneCount + dueCards.length),
  ].slice(0, Math.max(0, DAILY_CARD_LIMIT - doneCount));
  const hasDeferredCards = dueCards.length + newCards.length > cards.length;

  return {
    cards,
    doneCount: Math.min(doneCount, DAILY_CARD_LIMIT),
    nextDate: hasDeferredCards ? shiftDate(currentDate, 1) : (laterDates.sort()[0] ?? null),
  };
}
