import { z } from 'zod';

import type { Plan } from '../billing/plans';
import { catalogItemSchema } from '../catalog/catalog';
import { cfiSchema, idSchema, timestampSchema } from '../common/primitives';
import { truncateText } from '../common/text';
import { goalSchema } from '../pathway/assessment-questions';
import { finishedItemIdsSchema } from '../pathway/pathway';

export const MAX_QUESTION_LENGTH = 1000;
export const MAX_SNIPPET_LENGTH = 300;

export const NOT_FOUND_TEXT = "I couldn't find this in the library";

/** The two actions are sent as questions, so typing them has the same effect as tapping them. */
export const TAKEAWAYS_QUESTION = 'Key takeaways';
export const LEARNING_PATH_QUESTION = 'Build learning path';

export function getDailyQuestionLimit(plan: Plan): number {
  return plan === 'visionary' ? 200 : 20;
}

export const questionTextSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

/** Turns text selected in the Reader into a question that fits `MAX_QUESTION_LENGTH`. */
export function formatPassageQuestion(passage: string): string {
  return `Tell me more about “${truncateText(passage.replace(/\s+/g, ' ').trim(), MAX_SNIPPET_LENGTH)}”`;
}

const scopeSchema = z.enum(['book', 'author', 'general']);
export type Scope = z.infer<typeof scopeSchema>;

/** `scopeId` is a title's or a course's ID in Book scope, an author's ID in Author scope, and absent in General scope. */
export const scopeSelectionSchema = z.object({ scope: scopeSchema, scopeId: idSchema.optional() });
export type ScopeSelection = z.infer<typeof scopeSelectionSchema>;

export function isSelectionComplete({ scope, scopeId }: ScopeSelection): boolean {
  return (scope === 'general') === (scopeId === undefined);
}

/** What a study guide says about a passage. It is part of the citation, so it is never sent without the passage. */
export const citedIdeaSchema = z.object({
  id: z.string(),
  headline: z.string(),
  explanation: z.string(),
  action: z.string(),
  isAiDrafted: z.boolean(),
});

export const citationSchema = z.object({
  /** The ID of a title or a course. */
  titleId: idSchema,
  /** The version that `cfiRange` and `startSec` refer to. Citations stored by release 1.0 have none. */
  contentVersion: z.string().optional(),
  /** The index of a table-of-contents entry, of an audio-only title's chapter, or of a lesson. */
  chapter: z.int(),
  chapterName: z.string(),
  lessonId: idSchema.optional(),
  snippet: z.string().max(MAX_SNIPPET_LENGTH),
  /** Null in a transcript. */
  cfiRange: cfiSchema.nullable(),
  /** Where the narration of the snippet starts, in the lesson or the whole book; null without a sync map. */
  startSec: z.number().nullable(),
  idea: citedIdeaSchema.optional(),
  /** Whether the snippet omits the start or the end of a sentence that exceeds `MAX_SNIPPET_LENGTH`. */
  isStartCut: z.boolean(),
  isEndCut: z.boolean(),
});
export type Citation = z.infer<typeof citationSchema>;

/** Puts a snippet in quotation marks, with an ellipsis at each cut. Its own quotation marks become single ones. */
export function formatQuotation({
  snippet,
  isStartCut,
  isEndCut,
}: Pick<Citation, 'snippet' | 'isStartCut' | 'isEndCut'>): string {
  const text = snippet.replace(/“/g, '‘').replace(/”/g, '’');
  return `“${isStartCut ? '…\u00a0' : ''}${text}${isEndCut ? '\u00a0…' : ''}”`;
}

const recommendationSchema = z.object({ itemId: idSchema, reason: z.string() });

/** A suggested message, which one tap sends. */
export const promptSchema = z.object({
  text: z.string(),
  /** Takes precedence over the classification of `text`. */
  situationId: idSchema.optional(),
});
export type Prompt = z.infer<typeof promptSchema>;

export const situationPromptSchema = promptSchema.extend({ situationId: idSchema, group: z.string() });
export type SituationPrompt = z.infer<typeof situationPromptSchema>;

export const replySchema = z.object({
  kind: z.enum(['answer', 'summary', 'recommendations', 'learning-path', 'locked', 'not-found', 'notice']),
  text: z.string(),
  /** The first is the main one. */
  citations: z.array(citationSchema),
  recommendations: z.array(recommendationSchema),
  /** Titles and courses that address the question and that the member's plan does not include. */
  lockedTitleIds: z.array(idSchema),
  /** The situation that the reply addresses. */
  situation: z.object({ id: idSchema, name: z.string() }).optional(),
  /** A study guide's summary of the one item that `citations` quote. */
  guideSummary: z.object({ text: z.string(), isAiDrafted: z.boolean() }).optional(),
  /** Other candidate situations or, in a not-found reply, the nearest ones that the scope covers. */
  alternatives: z.array(situationPromptSchema).default([]),
  followUps: z.array(promptSchema).default([]),
  /** True in a not-found reply when General scope has an answer. */
  hasGeneralAnswer: z.boolean().optional(),
  /**
   * The advice to seek help, in a not-found reply to a message about self-harm, violence, harassment or discrimination.
   */
  referral: z.string().optional(),
});
export type Reply = z.infer<typeof replySchema>;

/** True when `prompt` is a "Not quite?" alternative of `reply`, which does not count against the daily limit. */
export function isCorrection({ situationId }: Prompt, reply: Reply | undefined): boolean {
  if (!reply || reply.kind === 'not-found') return false;
  return reply.alternatives.some((alternative) => alternative.situationId === situationId);
}

/** The inputs of a learning path. The device supplies them, since its records may not have synced yet. */
export const learnerSchema = z.object({
  goals: z.array(goalSchema).max(goalSchema.options.length),
  finishedItemIds: finishedItemIdsSchema,
});
export type Learner = z.infer<typeof learnerSchema>;

const userMessageSchema = promptSchema.extend({ id: idSchema, role: z.literal('user') });

const assistantMessageSchema = replySchema.extend({
  id: idSchema,
  role: z.literal('assistant'),
  isReported: z.boolean(),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const messageSchema = z.discriminatedUnion('role', [userMessageSchema, assistantMessageSchema]);
export type Message = z.infer<typeof messageSchema>;

export const threadSummarySchema = scopeSelectionSchema.extend({
  id: idSchema,
  /** The name of the title or the author; null in General scope. */
  scopeName: z.string().nullable(),
  firstQuestion: z.string(),
  updatedAt: timestampSchema,
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

/** A thread's messages, oldest first, with every title and course that they refer to. */
export const conversationSchema = z.object({ messages: z.array(messageSchema), items: z.array(catalogItemSchema) });
export type Conversation = z.infer<typeof conversationSchema>;

export const suggestionsSchema = z.object({
  /** First messages, each with the item that answers it. */
  starters: z.array(promptSchema.extend({ item: catalogItemSchema })),
  /** Every situation that a study guide in the scope covers. */
  situations: z.array(situationPromptSchema),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const usageSchema = z.object({ limit: z.int(), remainingCount: z.int(), resetsAt: timestampSchema });
export type Usage = z.infer<typeof usageSchema>;

export const reportReasonSchema = z.enum(['irrelevant', 'misleading', 'offensive']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** Holds nothing that identifies the member who made it. */
export const reportSchema = scopeSelectionSchema.extend({
  id: idSchema,
  reason: reportReasonSchema,
  question: z.string(),
  reply: replySchema,
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
