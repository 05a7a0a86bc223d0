import { formatAuthorNames } from '@/domain/catalog/catalog';
import type { Section } from '@/domain/catalog/sections';
import type { Citation, Reply } from '@/domain/companion/companion';

import { composeAnswer } from './answer';
import { createChapterFilter, findChapterByName, findChapterByNumber } from './chapters';
import { createCitation } from './citations';
import { selectKeySentences } from './key-sentences';
import type { CompanionRequest } from './parse-request';
import { listEbooks, type ReplyContext } from './reply-context';
import { createLockedReply, createReply, formatList, NOT_FOUND_REPLY, NOTHING_MORE_REPLY } from './standard-replies';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { hasTopic } from '../retrieval/concepts';

const SENTENCE_COUNTS = { takeaways: 6, summary: 4, chapter: 3 } as const;
const MAX_SUMMARIZED_TITLE_COUNT = 3;

async function citeKeySentences(
  { library }: ReplyContext,
  { seenTexts }: CompanionRequest,
  { title, chapter, count }: { title: CatalogEntry; chapter?: Section; count: number },
): Promise<Citation[]> {
  const index = await library.loadIndex(title);
  const isInChapter = chapter ? createChapterFilter(index.chapters, chapter) : () => true;
  const sentences = index.sentences.filter(
    (sentence) => isInChapter(sentence.chapter) && !seenTexts.includes(sentence.text),
  );
  return selectKeySentences(sentences, count).map((sentence) => {
    const sentenceIndex = index.sentences.indexOf(sentence);
    return createCitation(title.id, index, { firstIndex: sentenceIndex, lastIndex: sentenceIndex });
  });
}

function createSummaryReply({ followUp }: CompanionRequest, subject: string, citations: Citation[]): Reply {
  if (citations.length === 0) return followUp ? NOTHING_MORE_REPLY : NOT_FOUND_REPLY;
  return createReply('summary', `${followUp ? 'More' : 'The key'} ideas of ${subject}.`, { citations });
}

async function findRequestedChapter(
  { library }: ReplyContext,
  { chapterReference, topic }: CompanionRequest,
  title: CatalogEntry,
): Promise<Section | undefined> {
  const { chapters } = await library.loadIndex(title);
  return chapterReference ? findChapterByNumber(chapters, chapterReference) : findChapterByName(chapters, topic);
}

/** Summarizes a chapter, a book or the newest books in the scope. A summary of a topic is an ordinary answer. */
export async function composeSummary(context: ReplyContext, request: CompanionRequest): Promise<Reply> {
  const { readable, locked } = listEbooks(context);
  const titles = readable
    .sort((left, right) => right.publishedAt - left.publishedAt)
    .slice(0, MAX_SUMMARIZED_TITLE_COUNT);
  const [title] = titles;

  const chapter = title && context.scope === 'book' && (await findRequestedChapter(context, request, title));
  if (chapter) {
    const citations = await citeKeySentences(context, request, { title, chapter, count: SENTENCE_COUNTS.chapter });
    return createSummaryReply(request, `“${chapter.name}”`, citations);
  }
  if (hasTopic(request.topic)) return composeAnswer(context, request);
  if (!title) return createLockedReply(locked.slice(0, MAX_SUMMARIZED_TITLE_COUNT).map(({ id }) => id));
  if (request.chapterReference) {
    return context.scope === 'book'
      ? NOT_FOUND_REPLY
      : createReply('notice', 'Choose a book first, then ask about its chapters.');
  }

  const count = Math.ceil(SENTENCE_COUNTS[request.intent === 'takeaways' ? 'takeaways' : 'summary'] / titles.length);
  const citations = await Promise.all(
    titles.map((entry) => citeKeySentences(context, request, { title: entry, count })),
  );
  const subject =
    titles.length === 1 ? `${title.name}, by ${formatAuthorNames(title)}` : formatList(titles.map(({ name }) => name));
  return createSummaryReply(request, subject, citations.flat());
}
