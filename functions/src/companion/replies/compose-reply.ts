import type { Message, Prompt, Reply } from '@/domain/companion/companion';

import { composeAnswer } from './answer';
import { narrowScope, removeAuthorNames, removeTitleName } from './mentions';
import { type CompanionRequest, parseRequest } from './parse-request';
import { composeLearningPath, composeRecommendations } from './recommendations';
import { findReferralReply } from './referrals';
import type { ReplyContext } from './reply-context';
import { GREETING_REPLY, THANKS_REPLY } from './standard-replies';
import { composeSummary } from './summary';
import { hasTopic } from '../retrieval/concepts';
import { hasGuide, listGuidedSections } from '../retrieval/guided-sections';
import { matchSituation } from '../retrieval/match-situation';
import { classifyConversation } from '../situations/classifier';
import type { Classification } from '../situations/situation-model';

const DEFINITION_PATTERN = /^what(['’]?s| is)\b/i;

/** Removes the names of the scope's title and authors from `request.topic`. */
function removeScopeNames(context: ReplyContext, request: CompanionRequest): CompanionRequest {
  const topic = removeAuthorNames(context, removeTitleName(context, request.topic));
  if (topic === request.topic) return request;
  if (hasTopic(topic)) return { ...request, topic, topicMessages: [...request.topicMessages.slice(0, -1), topic] };
  if (request.intent !== 'question') return { ...request, topic, topicMessages: [] };

  // The question consists of a name, as in "What is the quiet hour?". A guide's summary answers that best.
  const asksForSummary =
    DEFINITION_PATTERN.test(topic) &&
    context.scope === 'book' &&
    context.items.every((item) => hasGuide(context.outlines, item));
  return asksForSummary ? { ...request, intent: 'summary', topic, topicMessages: [] } : request;
}

async function classifyRequest({ chosenSituation, topicMessages }: CompanionRequest): Promise<Classification> {
  if (chosenSituation) return new Map([[chosenSituation.id, 1]]);
  return topicMessages.length > 0 ? classifyConversation(topicMessages) : new Map();
}

export async function composeReply(
  threadContext: ReplyContext,
  prompt: Prompt,
  history: readonly Message[] = [],
): Promise<Reply> {
  const parsedRequest = parseRequest(prompt, history);
  if (parsedRequest.intent === 'thanks') {
    return { ...THANKS_REPLY, followUps: parsedRequest.previousReply?.followUps ?? [] };
  }
  // `more` and `example` remain as intents only when the thread has nothing to continue.
  if (['greeting', 'more', 'example'].includes(parsedRequest.intent)) return GREETING_REPLY;

  const context = parsedRequest.chosenSituation ? threadContext : narrowScope(threadContext, parsedRequest.topic);
  const request = removeScopeNames(context, parsedRequest);
  const match = matchSituation(await classifyRequest(request), listGuidedSections(context.outlines, context.items));
  const referralReply = await findReferralReply(context, request, match);
  if (referralReply) return referralReply;

  const { intent, followUp } = request;
  // A follow-up to a list of titles is answered with passages on the same topic.
  if (intent === 'learning-path' && !followUp) return composeLearningPath(context, request, match);
  if (intent === 'recommendations' && !followUp) return composeRecommendations(context, request, match);
  if ((intent === 'summary' || intent === 'takeaways') && followUp !== 'example') {
    return composeSummary(context, request, match);
  }
  return composeAnswer(context, request, match);
}
