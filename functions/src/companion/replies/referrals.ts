import type { Reply } from '@/domain/companion/companion';

import type { CompanionRequest } from './parse-request';
import type { ReplyContext } from './reply-context';
import { NOT_FOUND_REPLY } from './standard-replies';
import { isPersonal } from '../retrieval/concepts';
import { isUnmistakable, type SituationMatch } from '../retrieval/match-situation';
import { classifyConversation } from '../situations/classifier';
import { rankSituations } from '../situations/rank-sections';
import { findSafetySituation } from '../situations/safety';
import type { Classification } from '../situations/situation-model';

const MISTREATMENT_REFERRAL =
  'Take this to your HR team, a union or an employment lawyer, and write down what happened and when.\n\nIf anyone is in danger, call your local emergency number.';

const REFERRAL_BY_SITUATION_ID = new Map([
  [
    'self-harm',
    'If you or someone else may be at risk, call your local emergency number now.\n\nYou can also talk to someone at any hour:\nUS and Canada: call or text 988\nUK and Ireland: call 116 123\nElsewhere: findahelpline.com',
  ],
  [
    'violence',
    'If anyone is in danger, get to a safe place and call your local emergency number now. Then tell your HR or security team, and write down what happened.\n\nIf you fear that you may hurt someone, step away and call a crisis line or your doctor.',
  ],
]);

const THIRD_PERSON_PATTERN = /\b(he|him|his|she|her|they|them|their)\b/i;
const MAX_FOLLOW_UP_LENGTH = 100;

/** Books describe violence, so a question about a book's content needs a higher probability for a referral. */
function asksAboutContent({ scope }: ReplyContext, { topic }: CompanionRequest, match: SituationMatch): boolean {
  if (scope === 'general' || match.coveredIds.size > 0) return false;
  return isPersonal(topic) ? !match.isCertain : !isUnmistakable(match);
}

/** Prefers a false positive, because the classifier can miss what a pattern matched in the previous message. */
async function continuesPreviousTopic(
  { topic, topicMessages }: CompanionRequest,
  classification: Classification,
): Promise<boolean> {
  if (topic.length <= MAX_FOLLOW_UP_LENGTH && THIRD_PERSON_PATTERN.test(topic)) return true;
  const previous = await classifyConversation(topicMessages.slice(0, -1));
  return rankSituations(previous)[0]?.situation === rankSituations(classification)[0]?.situation;
}

async function findReferral(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<string | undefined> {
  const classification = asksAboutContent(context, request, match) ? new Map() : match.classification;
  const situation = findSafetySituation(request.topic, classification);
  if (situation) return REFERRAL_BY_SITUATION_ID.get(situation.id) ?? MISTREATMENT_REFERRAL;

  const previousReferral = request.previousReply?.referral;
  return previousReferral && (await continuesPreviousTopic(request, match.classification))
    ? previousReferral
    : undefined;
}

/** Returns the reply to a message about self-harm, violence, harassment or discrimination, or null for any other. */
export async function findReferralReply(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<Reply | null> {
  const referral = await findReferral(context, request, match);
  return referral === undefined ? null : { ...NOT_FOUND_REPLY, referral };
}
