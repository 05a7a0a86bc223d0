import { NOT_FOUND_TEXT, type Reply } from '@/domain/companion/companion';

export function createReply(kind: Reply['kind'], text: string, content: Partial<Reply> = {}): Reply {
  return { kind, text, citations: [], recommendations: [], lockedTitleIds: [], ...content };
}

export function createLockedReply(lockedTitleIds: string[]): Reply {
  const subject = lockedTitleIds.length === 1 ? 'a title that isn’t' : 'titles that aren’t';
  return createReply('locked', `The answer is in ${subject} part of your plan.`, { lockedTitleIds });
}

export const NOT_FOUND_REPLY = createReply('not-found', NOT_FOUND_TEXT);
export const NOTHING_MORE_REPLY = createReply('notice', 'That’s everything I found on this.');
export const NO_EXAMPLE_REPLY = createReply('notice', 'I didn’t find an example of this.');
export const SMALL_TALK_REPLY = createReply(
  'notice',
  'Ask me about a problem or an idea, and I’ll find what the books say.',
);
export const NO_TEXT_REPLY = createReply('notice', 'I answer from ebooks, and there isn’t one here to quote.');

/** Formats names for a sentence: "A, B and C". */
export function formatList(names: Iterable<string>): string {
  return new Intl.ListFormat('en-GB').format(names);
}
