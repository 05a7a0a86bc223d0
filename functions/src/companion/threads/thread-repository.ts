import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import type { Plan } from '@/domain/billing/plans';
import {
  type Message,
  messageSchema,
  type Prompt,
  type Reply,
  replySchema,
  type Report,
  type ReportReason,
  type ScopeSelection,
  scopeSelectionSchema,
  type ThreadSummary,
  threadSummarySchema,
} from '@/domain/companion/companion';

import { assertQuestionAllowed, getUsageDocument, parseQuestionCounter, type QuestionCounter } from './usage';
import { getUserDocument } from '../../account/user-document';
import type { ServerDependencies } from '../../dependencies';
import { getReportCollection } from '../insights/report-storage';

const MAX_LISTED_THREAD_COUNT = 100;
const MAX_LISTED_MESSAGE_COUNT = 200;

export interface Exchange {
  messageId: string;
  prompt: Prompt;
  reply: Reply;
  selection: ScopeSelection;
  scopeName: string | null;
  /** Whether it counts against the daily limit. */
  isCounted: boolean;
}

/** One member's threads. Every path starts at `users/{uid}`, so another member's IDs name nothing. */
export class ThreadRepository {
  private readonly threads: CollectionReference;
  private readonly usageDocument: DocumentReference;

  constructor(
    private readonly dependencies: Pick<ServerDependencies, 'firestore' | 'clock'>,
    uid: string,
  ) {
    this.threads = getUserDocument(dependencies.firestore, uid).collection('companionThreads');
    this.usageDocument = getUsageDocument(dependencies.firestore, uid);
  }

  async readQuestionCounter(): Promise<QuestionCounter> {
    return parseQuestionCounter(await this.usageDocument.get(), this.dependencies.clock.getNowMs());
  }

  async listThreads(): Promise<ThreadSummary[]> {
    const snapshot = await this.threads.orderBy('updatedAt', 'desc').limit(MAX_LISTED_THREAD_COUNT).get();
    return snapshot.docs.map((document) => threadSummarySchema.parse(document.data()));
  }

  /** Returns the newest messages, oldest first. A thread that does not exist has none. */
  async listMessages(threadId: string): Promise<Message[]> {
    const snapshot = await this.getMessageCollection(threadId)
      .orderBy('index')
      .limitToLast(MAX_LISTED_MESSAGE_COUNT)
      .get();
    return snapshot.docs.map((document) => messageSchema.parse(document.data()));
  }

  /** Stores a question with its reply and counts it, in one transaction. Returns false if `messageId` was stored. */
  async appendExchange(threadId: string, exchange: Exchange, plan: Plan): Promise<boolean> {
    const { messageId, prompt, reply, selection, scopeName, isCounted } = exchange;
    const threadDocument = this.threads.doc(threadId);
    const questionDocument = this.getMessageCollection(threadId).doc(messageId);
    const replyDocument = this.getMessageCollection(threadId).doc();

    return this.dependencies.firestore.runTransaction(async (transaction) => {
      const updatedAt = this.dependencies.clock.getNowMs();
      const counter = parseQuestionCounter(await transaction.get(this.usageDocument), updatedAt);
      const [thread, storedQuestion] = await Promise.all([
        transaction.get(threadDocument),
        transaction.get(questionDocument),
      ]);
      if (storedQuestion.exists) return false;
      if (isCounted) assertQuestionAllowed(counter, plan);
      if (thread.exists && (thread.get('scope') !== selection.scope || thread.get('scopeId') !== selection.scopeId)) {
        throw new ApiError(409, 'scope_mismatch', `threadId "${threadId}" has a different scope or scopeId`);
      }

      const index: number = thread.get('messageCount') ?? 0;
      const firstQuestion: string = thread.get('firstQuestion') ?? prompt.text;
      if (isCounted) transaction.set(this.usageDocument, { ...counter, questionCount: counter.questionCount + 1 });
      transaction.set(threadDocument, {
        ...selection,
        id: threadId,
        scopeName,
        firstQuestion,
        updatedAt,
        messageCount: index + 2,
      });
      transaction.set(questionDocument, { ...prompt, id: messageId, index, role: 'user' });
      transaction.set(replyDocument, {
        ...reply,
        id: replyDocument.id,
        index: index + 1,
        role: 'assistant',
        question: prompt.text,
        isReported: false,
      });
      return true;
    });
  }

  async deleteThread(threadId: string): Promise<void> {
    const messages = await this.getMessageCollection(threadId).select().get();
    const batch = this.dependencies.firestore.batch().delete(this.threads.doc(threadId));
    for (const message of messages.docs) batch.delete(message.ref);
    await batch.commit();
  }

  /** The report takes the reply's random ID. A repeated request changes nothing, so it cannot reopen the report. */
  async reportReply(threadId: string, messageId: string, reason: ReportReason): Promise<void> {
    const { firestore, clock } = this.dependencies;
    const [thread, message] = await Promise.all([
      this.threads.doc(threadId).get(),
      this.getMessageCollection(threadId).doc(messageId).get(),
    ]);
    if (message.get('role') !== 'assistant') {
      throw new ApiError(404, 'not_found', `threadId "${threadId}" has no reply with messageId "${messageId}"`);
    }
    if (message.get('isReported')) return;

    const report: Report = {
      ...scopeSelectionSchema.parse(thread.data()),
      id: messageId,
      reason,
      question: message.get('question'),
      reply: replySchema.parse(message.data()),
      createdAt: clock.getNowMs(),
    };
    await firestore
      .batch()
      .set(getReportCollection(firestore, 'open').doc(messageId), report)
      .update(message.ref, { isReported: true })
      .commit();
  }

  private getMessageCollection(threadId: string): CollectionReference {
    return this.threads.doc(threadId).collection('messages');
  }
}
