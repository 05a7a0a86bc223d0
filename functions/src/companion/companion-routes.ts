import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';

import { ApiError } from '@/domain/api/api-error';
import type { EndpointResponse } from '@/domain/api/endpoint';
import { type Message, promptSchema, scopeSelectionSchema } from '@/domain/companion/companion';
import {
  askQuestionEndpoint,
  deleteThreadEndpoint,
  getThreadEndpoint,
  getUsageEndpoint,
  listSuggestionsEndpoint,
  listThreadsEndpoint,
  reportAnswerEndpoint,
} from '@/domain/companion/companion-endpoints';

import { QuestionStatistics } from './insights/question-statistics';
import { composeReply } from './replies/compose-reply';
import { createReplyContext, NEW_LEARNER, type ReplySources } from './replies/reply-context';
import { listSuggestions } from './replies/suggestions';
import { IndexLoader } from './retrieval/index-loader';
import { type Access, createConversation } from './threads/conversation';
import { ThreadRepository } from './threads/thread-repository';
import { assertQuestionAllowed, calculateUsage, countsAgainstLimit, type QuestionCounter } from './threads/usage';
import { readEntitlements } from '../account/user-document';
import { moveCitations } from '../anchors/move-citations';
import type { ContentRepositories } from '../catalog/content-repositories';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Member, type Route, type RouteRequest } from '../http/route';

type AskEndpoint = typeof askQuestionEndpoint;

export function createCompanionRoutes(dependencies: ServerDependencies, repositories: ContentRepositories): Route[] {
  const indexLoader = new IndexLoader(repositories.indexes);
  const statistics = new QuestionStatistics(dependencies);
  // Concurrent transactions on one counter time out on its lock, so each member's questions queue first.
  const mutexByUid = new LRUCache<string, Mutex>({ max: 1000, memoMethod: () => new Mutex() });
  const createThreadRepository = ({ uid }: Member): ThreadRepository => new ThreadRepository(dependencies, uid);

  async function loadAccess({ uid }: Member): Promise<Access> {
    const [catalog, entitlements] = await Promise.all([
      repositories.catalog.loadIndex(),
      readEntitlements(dependencies, uid),
    ]);
    return { catalog, entitlements };
  }

  async function loadSources(member: Member, learner = NEW_LEARNER): Promise<ReplySources> {
    const access = await loadAccess(member);
    return { ...access, indexLoader, learner, outlines: await repositories.outlines.loadOutlines(access.catalog) };
  }

  async function askQuestion({
    member,
    params,
    body,
  }: RouteRequest<AskEndpoint>): Promise<EndpointResponse<AskEndpoint>> {
    const [prompt, selection] = [promptSchema.parse(body), scopeSelectionSchema.parse(body)];
    const { messageId } = body;
    const threads = createThreadRepository(member);
    const readThreadState = (): Promise<[Message[], QuestionCounter]> =>
      Promise.all([threads.listMessages(params.threadId), threads.readQuestionCounter()]);
    const [sources, [history, previousCounter]] = await Promise.all([
      loadSources(member, body.learner),
      readThreadState(),
    ]);
    const { plan } = sources.entitlements;

    if (!history.some(({ id }) => id === messageId)) {
      const isCounted = countsAgainstLimit(prompt, history);
      if (isCounted) assertQuestionAllowed(previousCounter, plan);
      const context = createReplyContext(sources, selection);
      const reply = await composeReply(context, prompt, history);
      const exchange = { messageId, prompt, reply, selection, isCounted, scopeName: context.scopeName };
      const isNew = await threads.appendExchange(params.threadId, exchange, plan);
      if (isNew && isCounted) statistics.recordQuestion(prompt, history, reply);
    }

    const [messages, counter] = await readThreadState();
    const conversation = await moveCitations(repositories, createConversation(sources, messages));
    return { ...conversation, usage: calculateUsage(counter, plan) };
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

    createRoute(listSuggestionsEndpoint, async ({ member, query }) =>
      listSuggestions(createReplyContext(await loadSources(member), query)),
    ),

    createRoute(listThreadsEndpoint, async ({ member }) => ({
      threads: await createThreadRepository(member).listThreads(),
    })),

    createRoute(getThreadEndpoint, async ({ member, params: { threadId } }) => {
      const [access, messages] = await Promise.all([
        loadAccess(member),
        createThreadRepository(member).listMessages(threadId),
      ]);
      if (messages.length === 0) throw new ApiError(404, 'not_found', `no thread has threadId "${threadId}"`);
      return moveCitations(repositories, createConversation(access, messages));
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
