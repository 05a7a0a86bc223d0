import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';

import { ApiError } from '@/domain/api/api-error';
import type { EndpointResponse } from '@/domain/api/endpoint';
import type { Message } from '@/domain/companion/companion';
import {
  askQuestionEndpoint,
  deleteThreadEndpoint,
  getThreadEndpoint,
  getUsageEndpoint,
  listSuggestionsEndpoint,
  listThreadsEndpoint,
  reportAnswerEndpoint,
} from '@/domain/companion/companion-endpoints';

import { composeReply } from './replies/compose-reply';
import { createReplyContext, type ReplySources } from './replies/reply-context';
import { suggestQuestions } from './replies/suggestions';
import { Library } from './retrieval/library';
import { createConversation } from './threads/conversation';
import { ThreadRepository } from './threads/thread-repository';
import { assertQuestionAllowed, calculateUsage, type QuestionCounter } from './threads/usage';
import { readEntitlements } from '../account/user-document';
import type { ContentRepositories } from '../catalog/content-repositories';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Member, type Route, type RouteRequest } from '../http/route';

type AskEndpoint = typeof askQuestionEndpoint;

export function createCompanionRoutes(dependencies: ServerDependencies, repositories: ContentRepositories): Route[] {
  const library = new Library(repositories.indexes);
  // Concurrent transactions on one counter time out on its lock, so each member's questions queue first.
  const mutexByUid = new LRUCache<string, Mutex>({ max: 1000, memoMethod: () => new Mutex() });
  const createThreadRepository = ({ uid }: Member): ThreadRepository => new ThreadRepository(dependencies, uid);

  async function loadSources({ uid }: Member): Promise<ReplySources> {
    const [catalog, entitlements] = await Promise.all([
      repositories.catalog.loadIndex(),
      readEntitlements(dependencies, uid),
    ]);
    await library.refreshSketches(catalog);
    return { library, catalog, entitlements };
  }

  async function askQuestion({
    member,
    params,
    body,
  }: RouteRequest<AskEndpoint>): Promise<EndpointResponse<AskEndpoint>> {
    const { messageId, text: question, ...selection } = body;
    const threads = createThreadRepository(member);
    const readThreadState = (): Promise<[Message[], QuestionCounter]> =>
      Promise.all([threads.listMessages(params.threadId), threads.readQuestionCounter()]);
    const [sources, [history, previousCounter]] = await Promise.all([loadSources(member), readThreadState()]);
    const { plan } = sources.entitlements;

    if (!history.some(({ id }) => id === messageId)) {
      assertQuestionAllowed(previousCounter, plan);
      const context = createReplyContext(sources, selection);
      const reply = await composeReply(context, question, history);
      const exchange = { messageId, question, reply, selection, scopeName: context.scopeName };
      await threads.appendExchange(params.threadId, exchange, plan);
    }

    const [messages, counter] = await readThreadState();
    return { ...createConversation(sources, messages), usage: calculateUsage(counter, plan) };
  }

  return [
    createRoute(askQuestionEndpoint, (request) =>
      mutexByUid.memo(request.member.uid).runExclusive(() => askQuestion(request)),
    ),

    createRoute(getUsageEndpoint, async ({ member }) => {
      const [counter, { plan }] = await Promise.all([
        createThreadRepository(member).readQuestionCounter(),
        readEntitlements(dependencies, member.uid),
      ]);
      return calculateUsage(counter, plan);
    }),

    createRoute(listSuggestionsEndpoint, async ({ member, query }) => ({
      questions: await suggestQuestions(createReplyContext(await loadSources(member), query)),
    })),

    createRoute(listThreadsEndpoint, async ({ member }) => ({
      threads: await createThreadRepository(member).listThreads(),
    })),

    createRoute(getThreadEndpoint, async ({ member, params: { threadId } }) => {
      const [sources, messages] = await Promise.all([
        loadSources(member),
        createThreadRepository(member).listMessages(threadId),
      ]);
      if (messages.length === 0) throw new ApiError(404, 'not_found', `no thread has threadId "${threadId}"`);
      return createConversation(sources, messages);
    }),

    createRoute(deleteThreadEndpoint, async ({ member, params }) => {
      await createThreadRepository(member).deleteThread(params.threadId);
      return {};
    }),

    createRoute(reportAnswerEndpoint, async ({ member, params, body }) => {
      await createThreadRepository(member).reportReply(params.threadId, params.messageId, body.reason);
      return {};
    }),
  ];
}
