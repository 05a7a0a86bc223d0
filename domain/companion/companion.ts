import { z } from 'zod';

import type { Plan } from '../billing/plans';
import { catalogItemSchema } from '../catalog/catalog';
import { cfiSchema, idSchema, timestampSchema } from '../common/primitives';
import { truncateText } from '../common/text';

export const MAX_QUESTION_LENGTH = 500;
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

/** `scopeId` is a title's ID in Book scope, an author's ID in Author scope, and absent in General scope. */
export const scopeSelectionSchema = z.object({ scope: scopeSchema, scopeId: idSchema.optional() });
export type ScopeSelection = z.infer<typeof scopeSelectionSchema>;

export function isSelectionComplete({ scope, scopeId }: ScopeSelection): boolean {
  return (scope === 'general') === (scopeId === undefined);
}

const citationSchema = z.object({
  titleId: idSchema,
  /** The `index` of an entry in the title's table of contents. */
  chapter: z.int(),
  chapterName: z.string(),
  snippet: z.string().max(MAX_SNIPPET_LENGTH),
  cfiRange: cfiSchema,
  /** Where the narration of the snippet starts; null when the title has no sync map. */
  startSec: z.number().nullable(),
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

export const replySchema = z.object({
  kind: z.enum(['answer', 'summary', 'recommendations', 'learning-path', 'locked', 'not-found', 'notice']),
  text: z.string(),
  citations: z.array(citationSchema),
  recommendations: z.array(recommendationSchema),
  /** Titles that address the question and that the member's plan does not include. */
  lockedTitleIds: z.array(idSchema),
});
export type Reply = z.infer<typeof replySchema>;

const userMessageSchema = z.object({ id: idSchema, role: z.literal('user'), text: z.string() });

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
