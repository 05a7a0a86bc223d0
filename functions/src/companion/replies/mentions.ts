import { LRUCache } from 'lru-cache';

import { normalizeSearchText } from '@/domain/common/text';

import { createReplyContext, type ReplyContext } from './reply-context';
import { isEnglishWord } from '../language/dictionary';
import { correctSpelling } from '../language/spelling';
import { splitWords } from '../language/terms';

const NAME_WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** A title is often an ordinary phrase, such as "the prince", so it is a mention only next to one of these cues. */
const TITLE_CUE_BEFORE_PATTERN = /(^|^what(['’]?s| is)|\b(in|of|from|does|to))\W*$/i;
const TITLE_CUE_AFTER_PATTERN = /^\W*($|(says?|teach(es)?|about|what|how|why)\b)/i;
/** A colleague can share an author's name, so it is a mention only at the start of a message or after one of these. */
const AUTHOR_CUE_BEFORE_PATTERN = /(^|\b(does|did|would|according to|by|from|of|was|is))\W*$/i;

interface Mention {
  textBefore: string;
  textAfter: string;
}

/** Each General question is compared with the name of every title and author. */
const nameWordsCache = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: (name) => name.match(NAME_WORD_PATTERN)?.map(normalizeSearchText) ?? [],
});

/** Returns a function that finds a name in `question` as whole words, ignoring case, accents and punctuation. */
function createMentionFinder(question: string): (name: string) => Mention | null {
  const matches = [...question.matchAll(NAME_WORD_PATTERN)];
  const words = matches.map(([word]) => normalizeSearchText(word));
  return (name) => {
    const nameWords = nameWordsCache.memo(name);
    if (!nameWords.every((word) => words.includes(word))) return null;
    const startIndex = words.findIndex((_, index) => nameWords.every((word, offset) => words[index + offset] === word));
    const first = matches[startIndex];
    const last = matches[startIndex + nameWords.length - 1];
    if (!first || !last) return null;
    const endOffset = last.index + last[0].length;
    return {
      textBefore: question.slice(0, first.index),
      textAfter: question.slice(endOffset).replace(/^['’]s\b/, ''),
    };
  };
}

function isTitleMention(mention: Mention | null): mention is Mention {
  return (
    mention !== null &&
    TITLE_CUE_BEFORE_PATTERN.test(mention.textBefore) &&
    TITLE_CUE_AFTER_PATTERN.test(mention.textAfter)
  );
}

function isAuthorMention(mention: Mention | null): boolean {
  return mention !== null && AUTHOR_CUE_BEFORE_PATTERN.test(mention.textBefore);
}

/** A General question that names a title or an author is answered in that scope. */
export function narrowScope(context: ReplyContext, question: string): ReplyContext {
  if (context.scope === 'book') return context;
  const findMention = createMentionFinder(question);
  const isDistinctive = (name: string): boolean => !isEnglishWord(normalizeSearchText(name));

  const title = context.items.find(({ name }) => isTitleMention(findMention(name)) && isDistinctive(name));
  if (title) return createReplyContext(context, { scope: 'book', scopeId: title.id });
  if (context.scope === 'author') return context;

  const author = context.catalog
    .listAuthors()
    .find(({ name }) =>
      [name, name.replace(/.* /, '')].some((form) => isAuthorMention(findMention(form)) && isDistinctive(form)),
    );
  return author ? createReplyContext(context, { scope: 'author', scopeId: author.id }) : context;
}

/** Removes the names of the scope's authors from `question`, because they are not part of its topic. */
export function removeAuthorNames({ scope, items }: ReplyContext, question: string): string {
  if (scope === 'general') return question;
  const names = items.flatMap(({ authors }) => authors.map(({ name }) => name));
  const nameVocabulary = splitWords(names.join(' '));
  const isNameWord = (word: string): boolean => nameVocabulary.includes(correctSpelling(word, nameVocabulary));
  return question.replace(/[\p{L}\p{M}'’]+/gu, (text) => (splitWords(text).some(isNameWord) ? '' : text));
}

export function removeTitleName({ scope, scopeName }: ReplyContext, question: string): string {
  const mention = scope === 'book' && scopeName ? createMentionFinder(question)(scopeName) : null;
  return isTitleMention(mention) ? mention.textBefore + mention.textAfter : question;
}
