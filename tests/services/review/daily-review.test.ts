import { buildIdeaCardId, buildInitialReview, type Review, reviewSchema } from '@/domain/review/review';
import { listIdeaCitations } from '@/functions/src/guide/item-ideas';
import { listCards, selectDailyReview } from '@/services/review/daily-review';
import { buildHighlight, buildReview, buildSchedule } from '@/tests/support/record-builders';
import { buildGuide, buildIdea, GUIDED_TITLE } from '@/tests/support/review-device';

const TODAY = '2027-03-01';

/** The highlights are "h1" to "h<highlightCount>", newest first. */
function selectReview({ ideaCount = 0, highlightCount = 0, reviews = [] as Review[] }) {
  const ideas = Array.from({ length: ideaCount }, (_, index) => buildIdea(index + 1));
  const citations = listIdeaCitations(GUIDED_TITLE, { chapters: [], guide: buildGuide(ideas) });
  const highlights = Array.from({ length: highlightCount }, (_, index) =>
    buildHighlight({ id: `h${index + 1}`, createdAt: 1000 - index }),
  );
  const highlightById = new Map(highlights.reverse().map((highlight) => [highlight.id, highlight]));
  const reviewById = new Map(reviews.map((review) => [review.id, review]));
  const review = selectDailyReview(listCards(citations, highlightById), reviewById, TODAY);
  return { ...review, cardIds: review.cards.map(({ id }) => id.replace('test-title:', '')) };
}

function buildDueReview(id: string, dueDate: string) {
  return buildReview({ id, schedule: buildSchedule({ reviewedDate: '2027-01-01', dueDate }) });
}

function buildAnsweredReview(id: string) {
  return buildReview({ id, schedule: buildSchedule({ reviewedDate: TODAY, dueDate: '2027-03-04' }) });
}

test('holds the five newest of many highlights', () => {
  expect(selectReview({ highlightCount: 9 }).cardIds).toEqual(['h1', 'h2', 'h3', 'h4', 'h5']);
});

test('alternates new ideas and highlights', () => {
  expect(selectReview({ ideaCount: 9, highlightCount: 9 }).cardIds).toEqual(['idea-1', 'h1', 'idea-2', 'h2', 'idea-3']);
});

test('keeps the remaining cards and their order after an answer', () => {
  const reviews = [buildAnsweredReview('test-title:idea-1')];

  expect(selectReview({ ideaCount: 9, highlightCount: 9, reviews }).cardIds).toEqual(['h1', 'idea-2', 'h2', 'idea-3']);
});

test('puts a due card before new ones', () => {
  expect(selectReview({ highlightCount: 3, reviews: [buildDueReview('h3', TODAY)] }).cardIds).toEqual([
    'h3',
    'h1',
    'h2',
  ]);
});

test('omits a card that is due later', () => {
  expect(selectReview({ highlightCount: 2, reviews: [buildDueReview('h1', '2027-03-02')] }).cardIds).toEqual(['h2']);
});

test('holds five cards after missed days, starting with the one that is due today', () => {
  const missedReviews = [1, 2, 3, 4, 5, 6].map((day) => buildDueReview(`h${day}`, `2027-02-0${day}`));
  const reviews = [...missedReviews, buildDueReview('h7', TODAY)];

  expect(selectReview({ highlightCount: 9, reviews }).cardIds).toEqual(['h7', 'h6', 'h5', 'h4', 'h3']);
});

test('omits a retired card', () => {
  const reviews = [buildReview({ id: 'h1', retiredDate: '2027-02-01' })];

  expect(selectReview({ highlightCount: 2, reviews }).cardIds).toEqual(['h2']);
});

test('does not replace a card that was retired today', () => {
  const reviews = [buildReview({ id: 'h1', retiredDate: TODAY })];

  expect(selectReview({ highlightCount: 9, reviews }).cardIds).toEqual(['h2', 'h3', 'h4', 'h5']);
});

test('has no card after two offline devices answered six between them', () => {
  const reviews = [
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(buildAnsweredReview),
    buildDueReview('h7', TODAY),
    buildDueReview('h8', TODAY),
  ];

  expect(selectReview({ highlightCount: 9, reviews })).toMatchObject({ cards: [], doneCount: 5 });
});

test('omits the due card of a deleted highlight', () => {
  expect(selectReview({ reviews: [buildDueReview('h1', TODAY)] }).cards).toEqual([]);
});

test('the next review is tomorrow while new cards remain', () => {
  const reviews = ['h1', 'h2', 'h3', 'h4', 'h5'].map(buildAnsweredReview);

  expect(selectReview({ highlightCount: 6, reviews }).nextDate).toBe('2027-03-02');
});

test('the next review is on the earliest due date once every card is scheduled', () => {
  const reviews = [buildDueReview('h1', '2027-03-20'), buildDueReview('h2', '2027-03-09')];

  expect(selectReview({ highlightCount: 2, reviews }).nextDate).toBe('2027-03-09');
});

test('the longest item and idea IDs give a valid record ID', () => {
  const review = buildInitialReview(buildIdeaCardId('a'.repeat(80), 'b'.repeat(80)));

  expect(reviewSchema.safeParse(review).success).toBe(true);
});
