import { NOT_FOUND_TEXT, type Reply } from '@/domain/companion/companion';

/** Quoted and locked sources of one answer together. */
export const MAX_SOURCE_COUNT = 3;

export function createReply(kind: Reply['kind'], text: string, content: Partial<Reply> = {}): Reply {
  return {
    kind,
    text,
    citations: [],
    recommendations: [],
    lockedTitleIds: [],
    alternatives: [],
    followUps: [],
    ...content,
  };
}

export function createLockedReply(lockedTitleIds: string[]): Reply {
  const subject = lockedTitleIds.length === 1 ? 'a title that isn’t' : 'titles that aren’t';
  return createReply('locked', `The answer is in ${subject} part of your plan.`, { lockedTitleIds });
}

export const NOT_FOUND_REPLY = createReply('not-found', NOT_FOUND_TEXT);
export const NOTHING_MORE_REPLY = createReply('notice', 'That’s everything I found on this.');
export const NO_EXAMPLE_REPLY = createReply('notice', 'I didn’t find an example of this.');
export const GREETING_REPLY = createReply(
  'notice',
  'Tell me what you’re facing, and I’ll find what the books and courses say.',
);
export const THANKS_REPLY = createReply('notice', 'You’re welcome. Ask again whenever you like.');

/** Formats names for a sentence: "A, B and C". */
export function formatList(names: Iterable<string>): string {
  return new Intl.ListFormat('en-GB').format(names);
}
