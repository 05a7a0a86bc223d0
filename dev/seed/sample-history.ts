import type { Commitment } from '@/domain/practice/commitment';
import { buildIdeaCardId } from '@/domain/review/review';
import type { HighlightColor } from '@/domain/sync/records';

/** Minutes of learning per day, from today backwards. */
export const DAILY_MINUTES = [
  3, 32, 18, 41, 12, 26, 22, 9, 35, 14, 28, 7, 19, 0, 11, 24, 0, 0, 16, 21, 38, 8, 13, 27, 6, 17, 31, 10, 23, 15, 44,
  12, 9, 20, 29, 6, 14, 0, 4, 25, 18, 7,
];

/** Sentences of "your-first-team". */
export const HIGHLIGHTS: { textPrefix: string; color: HighlightColor; note: string | null }[] = [
  { textPrefix: 'Tell people whether you are thinking aloud', color: 'yellow', note: 'Say this at Monday’s planning.' },
  { textPrefix: 'Before you grant a favour', color: 'blue', note: null },
  { textPrefix: 'Choose three people outside the team', color: 'green', note: 'Finance, Sales and the night shift.' },
  { textPrefix: 'You will be tempted to agree', color: 'pink', note: null },
  { textPrefix: 'A manager is measured by', color: 'yellow', note: null },
];

/** Each takes its passage and action from the item's key idea at `ideaIndex`. */
export const COMMITMENTS: (Pick<Commitment, 'outcome' | 'note'> & {
  itemId: string;
  ideaIndex: number;
  daysAgo: number;
})[] = [
  { itemId: 'say-the-hard-thing', ideaIndex: 3, daysAgo: 0, outcome: null, note: '' },
  {
    itemId: 'feedback-that-lands',
    ideaIndex: 0,
    daysAgo: 3,
    outcome: 'mixed',
    note: 'I had the facts, but rushed on before he could answer.',
  },
  { itemId: 'the-quiet-hour', ideaIndex: 0, daysAgo: 6, outcome: 'well', note: 'Nobody came to get me.' },
  {
    itemId: 'your-first-team',
    ideaIndex: 0,
    daysAgo: 10,
    outcome: 'well',
    note: 'Easier than I feared. Do it sooner next time.',
  },
  { itemId: 'the-quiet-hour', ideaIndex: 1, daysAgo: 18, outcome: 'skipped', note: '' },
  {
    itemId: 'say-the-hard-thing',
    ideaIndex: 0,
    daysAgo: 28,
    outcome: 'well',
    note: 'She had been waiting for me to bring it up.',
  },
];

export const SAVED_ITEM_IDS = ['decide-by-friday', 'steady-under-load', 'better-one-to-ones'];

/** Answers to the assessment, in question order. */
export const SEASONS = [
  { daysAgo: 41, answerValues: [1, 0, 1, 0, 1, 1, 1, 1, 1, 2, 2, 1] },
  { daysAgo: 12, answerValues: [1, 0, 1, 1, 2, 3, 0, 2, 1, 3, 2, 2] },
];

/** The review cards that are due today: two key ideas and the first highlight. */
export const DUE_CARD_IDS = [
  buildIdeaCardId('say-the-hard-thing', 'open-with-the-point'),
  buildIdeaCardId('the-quiet-hour', 'keep-one-regular-hour'),
  'sample-0',
];
