import type { Message, Reply } from '@/domain/companion/companion';

import { composeAnswer } from './answer';
import { narrowScope, removeAuthorNames, removeTitleName } from './mentions';
import { type CompanionRequest, parseRequest } from './parse-request';
import { composeLearningPath, composeRecommendations } from './recommendations';
import type { ReplyContext } from './reply-context';
import { NO_TEXT_REPLY, SMALL_TALK_REPLY } from './standard-replies';
import { composeSummary } from './summary';
import { extractConcepts } from '../retrieval/concepts';

const SMALL_TALK_PATTERN = /^(hi|hello|hey|thanks|thank you|ok|okay|help|what can you do)\W*$/i;

/** A question that consists of a name, such as "What is the quiet hour?", is about that name and keeps it. */
function removeScopeNames(context: ReplyContext, request: CompanionRequest): CompanionRequest {
  const topic = removeAuthorNames(context, removeTitleName(context, request.topic));
  return request.intent === 'answer' && extractConcepts(topic).length === 0 ? request : { ...request, topic };
}

export async function composeReply(
  threadContext: ReplyContext,
  question: string,
  history: readonly Message[] = [],
): Promise<Reply> {
  if (SMALL_TALK_PATTERN.test(question)) return SMALL_TALK_REPLY;

  const parsedRequest = parseRequest(question, history);
  const context = narrowScope(threadContext, parsedRequest.topic);
  const request = removeScopeNames(context, parsedRequest);
  const { intent, followUp } = request;

  // A follow-up to a list of titles is answered with passages on the same topic.
  if (intent === 'learning-path' && !followUp) return composeLearningPath(context, request);
  if (intent === 'recommendations' && !followUp) return composeRecommendations(context, request);
  if (context.scope !== 'general' && !context.items.some(({ hasEbook }) => hasEbook)) return NO_TEXT_REPLY;
  if (intent === 'summary' || intent === 'takeaways') return composeSummary(context, request);
  return composeAnswer(context, request);
}
