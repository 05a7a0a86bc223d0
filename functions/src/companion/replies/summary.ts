import type { Section } from '@/domain/catalog/sections';
import type { Citation, Reply } from '@/domain/companion/companion';
import type { AnchoredIdea } from '@/domain/guide/anchored-guide';

import { composeAnswer } from './answer';
import { createChapterFilter, findChapterByName, findChapterByNumber } from './chapters';
import { createIdeaCitation, createPassageCitation } from './citations';
import { splitByAccess } from './guided-answer';
import { selectKeySentences } from './key-sentences';
import type { CompanionRequest } from './parse-request';
import { listNextQuestions } from './prompts';
import { canQuoteInScope, isQuotedSpeech } from './quoted-speech';
import { findGoalItems, sampleTopics } from './related-items';
import { canQuoteItem, type ReplyContext } from './reply-context';
import { selectGreedily } from './select-greedily';
import { createLockedReply, createReply, formatList, NOT_FOUND_REPLY, NOTHING_MORE_REPLY } from './standard-replies';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { hasGuide } from '../retrieval/guided-sections';
import { type NamedMatch, isCovered, type SituationMatch } from '../retrieval/match-situation';
import { rankIdeas } from '../retrieval/rank-ideas';
import type { TitleIndex } from '../retrieval/title-index';

const CITATION_COUNTS = { takeaways: 7, summary: 3, topic: 5 } as const;
const MAX_SUMMARIZED_ITEM_COUNT = 3;
const SAME_SECTION_FACTOR = 0.7;

interface Subject {
  item: CatalogEntry;
  index: TitleIndex;
  /** Undefined for the whole item. */
  chapter?: Section;
}

function createSummaryReply({ followUp }: CompanionRequest, text: string, content: Partial<Reply>): Reply {
  if (content.citations?.length) return createReply('summary', text, content);
  return followUp ? NOTHING_MORE_REPLY : NOT_FOUND_REPLY;
}

/** Excludes `seenTexts` only for a `followUp`, because a first summary must include the main idea. */
function listExcludedTexts({ followUp, seenTexts }: CompanionRequest): string[] {
  return followUp ? seenTexts : [];
}

/** Returns a chapter's ideas or an item's key ideas. A follow-up goes on to the other ideas. */
function listIdeas({ scope }: ReplyContext, request: CompanionRequest, { index, chapter }: Subject): AnchoredIdea[] {
  const excludedTexts = listExcludedTexts(request);
  const isInChapter = chapter && createChapterFilter(index.chapters, chapter);
  return index.ideas
    .filter(({ isKey, quotation }) => isInChapter?.(quotation.chapter) ?? (isKey || request.followUp !== null))
    .filter(({ quotation }) => !excludedTexts.includes(quotation.snippet) && canQuoteInScope(scope, index, quotation));
}

function selectPassages(context: ReplyContext, request: CompanionRequest, subject: Subject, count: number): Citation[] {
  const { item, index, chapter } = subject;
  const excludedTexts = listExcludedTexts(request);
  const isInChapter = chapter ? createChapterFilter(index.chapters, chapter) : () => true;
  const sentences = index.sentences.filter(
    (sentence, sentenceIndex) =>
      isInChapter(sentence.chapter) &&
      !excludedTexts.includes(sentence.text) &&
      (context.scope !== 'author' || !isQuotedSpeech(index, sentenceIndex)),
  );
  return selectKeySentences(sentences, count).map((sentence) => {
    const sentenceIndex = index.sentences.indexOf(sentence);
    return createPassageCitation(item, index, { firstIndex: sentenceIndex, lastIndex: sentenceIndex });
  });
}

/** Summarizes one item or one of its chapters. The ideas in the sections that `match` ranks come first. */
function summarizeItem(
  context: ReplyContext,
  request: CompanionRequest,
  subject: Subject,
  match: SituationMatch,
): Reply {
  const { item, index, chapter } = subject;
  const name = chapter ? `“${chapter.name}”` : item.name;
  const count = CITATION_COUNTS[request.intent === 'takeaways' ? 'takeaways' : 'summary'];
  const ideas = listIdeas(context, request, subject);
  if (!index.guide || ideas.length === 0) {
    const citations = selectPassages(context, request, subject, count);
    return createSummaryReply(request, `Selected passages from ${name}.`, { citations });
  }

  const isOnTopic = ({ quotation }: AnchoredIdea): boolean => quotation.chapter === match.sections[0]?.section.index;
  const citations = [...ideas.filter(isOnTopic), ...ideas.filter((idea) => !isOnTopic(idea))]
    .slice(0, chapter ? CITATION_COUNTS.takeaways : count)
    .map((idea) => createIdeaCitation(item, index, idea));
  if (request.followUp) return createSummaryReply(request, `More ideas from ${name}.`, { citations });

  const { summary, sections, draftedBy } = index.guide;
  const text = chapter ? sections.find((section) => section.index === chapter.index)?.summary : summary;
  if (request.intent === 'takeaways' || text === undefined) {
    return createSummaryReply(request, `The key ideas of ${name}.`, { citations });
  }
  const guideSummary = { text, isAiDrafted: draftedBy === 'ai' };
  return createSummaryReply(request, `${name} in brief.`, { citations, guideSummary });
}

async function summarizeSituation(context: ReplyContext, request: CompanionRequest, match: NamedMatch): Promise<Reply> {
  const { readableSections, lockedItemIds } = splitByAccess(context, match.sections);
  if (readableSections.length === 0) return createLockedReply(lockedItemIds);

  const excludedTexts = listExcludedTexts(request);
  const candidates = (await rankIdeas(context.indexLoader, { ...match, sections: readableSections }, request.topic))
    .filter(({ index, idea }) => canQuoteInScope(context.scope, index, idea.quotation))
    .filter(({ idea }) => !excludedTexts.includes(idea.quotation.snippet));
  const citations = selectGreedily(candidates, CITATION_COUNTS.topic, (candidate, selected) => {
    const sameSectionCount = selected.filter(({ section }) => section === candidate.section).length;
    return selected.includes(candidate) ? 0 : candidate.score * SAME_SECTION_FACTOR ** sameSectionCount;
  }).map(({ item, index, idea }) => createIdeaCitation(item, index, idea));
  const { id, name } = match.situation;
  return createSummaryReply(request, `${request.followUp ? 'More' : 'The key'} ideas on ${name}.`, {
    citations,
    situation: { id, name },
    followUps: listNextQuestions(match, request.discussedSituationIds),
  });
}

/** Without a topic or a book, takes the guided items of an author, or those for the member's goals. */
function listDefaultItems(context: ReplyContext): CatalogEntry[] {
  const relatedItems = [...findGoalItems(context), ...sampleTopics(context)];
  const preferredItems = context.scope === 'general' ? relatedItems.map(({ item }) => item) : [];
  const items = [...new Set([...preferredItems, ...context.items])];
  const guidedItems = items.filter((item) => hasGuide(context.outlines, item));
  return guidedItems.length > 0 ? guidedItems : items;
}

async function summarizeItems(context: ReplyContext, request: CompanionRequest, items: CatalogEntry[]): Promise<Reply> {
  const count = Math.floor(CITATION_COUNTS.takeaways / items.length);
  const citationLists = await Promise.all(
    items.map(async (item) => {
      const index = await context.indexLoader.loadIndex(item);
      if (!index.guide) return selectPassages(context, request, { item, index }, count);
      const ideas = listIdeas(context, request, { item, index }).slice(0, count);
      return ideas.map((idea) => createIdeaCitation(item, index, idea));
    }),
  );
  const citations = citationLists.flat();
  const label = citations.every(({ idea }) => idea) ? 'Key ideas' : 'Selected passages';
  return createSummaryReply(request, `${label} from ${formatList(items.map(({ name }) => name))}.`, { citations });
}

/** Summarizes the chapter or the book in scope, the conversation's situation or book, or else a few items. */
export async function composeSummary(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<Reply> {
  const { chapterReference, isTopicInherited, previousReply, topic, topicMessages } = request;
  const isBookScope = context.scope === 'book';
  if (!isBookScope && chapterReference) {
    return createReply('notice', 'Choose a book first, then ask about its chapters.');
  }
  if (!isBookScope && isCovered(match)) return summarizeSituation(context, request, match);

  const discussedItem = context.items.find(({ id }) => id === previousReply?.citations[0]?.titleId);
  const items = isTopicInherited && discussedItem ? [discussedItem] : listDefaultItems(context);
  const readableItems = items.filter((item) => canQuoteItem(context.entitlements, item));
  const [item] = readableItems;
  const namesTopic = topicMessages.length > 0 && !isTopicInherited;
  if (namesTopic && !(isBookScope && item)) return composeAnswer(context, request, match);
  if (!item) return createLockedReply(items.slice(0, MAX_SUMMARIZED_ITEM_COUNT).map(({ id }) => id));
  if (readableItems.length > 1) {
    return summarizeItems(context, request, readableItems.slice(0, MAX_SUMMARIZED_ITEM_COUNT));
  }

  const index = await context.indexLoader.loadIndex(item);
  const namedChapter = namesTopic ? findChapterByName(index.chapters, topic) : undefined;
  const chapter = chapterReference ? findChapterByNumber(index.chapters, chapterReference) : namedChapter;
  if (!chapter && chapterReference) return NOT_FOUND_REPLY;
  if (!chapter && namesTopic) {
    return isCovered(match) ? summarizeSituation(context, request, match) : composeAnswer(context, request, match);
  }
  return summarizeItem(context, request, { item, index, chapter }, match);
}
