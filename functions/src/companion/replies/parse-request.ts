import {
  isCorrection,
  type Message,
  type Prompt,
  type Reply,
  type SituationPrompt,
} from '@/domain/companion/companion';
import { findSituation, type Situation } from '@/domain/situations/taxonomy';

import { type ParsedMessage, parseMessage } from './parse-message';
import { splitWords } from '../language/terms';
import { hasTopic, isContentWord } from '../retrieval/concepts';

/** A member's message, with its reply if it has one. */
interface Turn extends ParsedMessage {
  chosenSituation: Situation | undefined;
  reply?: Reply;
}

export interface CompanionRequest extends ParsedMessage {
  /** Set when the request continues an earlier one, whose intent and topic it then has. */
  followUp: 'more' | 'example' | null;
  /** True for a message that names no topic and takes the conversation's. */
  isTopicInherited: boolean;
  /** The messages that state a topic, oldest first and ending with `topic`. Empty when there is no topic. */
  topicMessages: string[];
  /** The situation that the member tapped, which replaces classification. */
  chosenSituation: Situation | undefined;
  /** After a tap on "Not quite?", the alternatives that are still untried. */
  remainingAlternatives: SituationPrompt[] | null;
  /** The newest reply that is not a notice. */
  previousReply: Reply | undefined;
  /** The situations that earlier replies addressed. */
  discussedSituationIds: string[];
  /** Passages that the member has already seen. */
  seenTexts: string[];
}

function parseTurn({ text, situationId }: Prompt, reply?: Reply): Turn {
  const chosenSituation = situationId === undefined ? undefined : findSituation(situationId);
  if (!chosenSituation) return { ...parseMessage(text), chosenSituation, reply };
  return { intent: 'question', topic: chosenSituation.label, chapterReference: null, chosenSituation, reply };
}

function parseHistory(history: readonly Message[]): Turn[] {
  return history.flatMap((message, index) => {
    const reply = history[index + 1];
    return message.role === 'user' && reply?.role === 'assistant' ? parseTurn(message, reply) : [];
  });
}

function isFollowUp(intent: Turn['intent']): intent is 'more' | 'example' {
  return intent === 'more' || intent === 'example';
}

function isSmallTalk({ intent }: Turn): boolean {
  return intent === 'greeting' || intent === 'thanks';
}

/** A question of nothing but stop words, such as "What should I say to her?", keeps the topic. */
function statesTopic({ intent, topic }: Turn): boolean {
  return intent === 'question' ? splitWords(topic).some(isContentWord) : hasTopic(topic);
}

/** False after a not-found `reply`, unless it has a referral, which a later command must repeat. */
function canInheritTopic({ reply }: Turn): boolean {
  return reply?.kind !== 'not-found' || reply.referral !== undefined;
}

/** Interprets `prompt` in the light of the thread's earlier messages. */
export function parseRequest(prompt: Prompt, history: readonly Message[]): CompanionRequest {
  const previousTurns = parseHistory(history);
  const replies = previousTurns.flatMap(({ reply }) => reply ?? []);
  const currentTurn = parseTurn(prompt);
  const followUp = isFollowUp(currentTurn.intent) ? currentTurn.intent : null;
  const turns = [...previousTurns, currentTurn].filter((turn) => !isFollowUp(turn.intent) && !isSmallTalk(turn));
  const turn = (followUp && turns.at(-1)) ?? currentTurn;

  const topicTurns = turns.filter(statesTopic);
  const lastTopicTurn = topicTurns.at(-1);
  const topicTurn =
    lastTopicTurn && (lastTopicTurn === turn || canInheritTopic(lastTopicTurn)) ? lastTopicTurn : undefined;
  const correctedReply = isCorrection(prompt, replies.at(-1)) ? replies.at(-1) : undefined;
  // A correction has only `chosenSituation`, so the ideas are ranked by the topic of the message that it corrects.
  const correctedTopic = correctedReply && topicTurns.findLast(({ chosenSituation }) => !chosenSituation)?.topic;

  return {
    intent: turn.intent,
    topic: correctedTopic ?? (topicTurn ?? turn).topic,
    chapterReference: turn.chapterReference,
    followUp,
    isTopicInherited: topicTurn !== undefined && topicTurn !== turn,
    topicMessages: topicTurn ? topicTurns.map(({ topic }) => topic) : [],
    chosenSituation: topicTurn?.chosenSituation,
    remainingAlternatives:
      correctedReply?.alternatives.filter(({ situationId }) => situationId !== prompt.situationId) ?? null,
    previousReply: replies.findLast(({ kind }) => kind !== 'notice'),
    discussedSituationIds: replies.flatMap(({ situation }) => situation?.id ?? []),
    seenTexts: [
      ...(turn.intent === 'passage' ? [turn.topic] : []),
      ...replies.flatMap(({ citations }) => citations.map(({ snippet }) => snippet)),
    ],
  };
}
