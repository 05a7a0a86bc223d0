import { millisecondsInDay } from 'date-fns/constants';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import type { Plan } from '@/domain/billing/plans';
import {
  getDailyQuestionLimit,
  isCorrection,
  type Message,
  type Prompt,
  type Usage,
} from '@/domain/companion/companion';

import { getUserDocument } from '../../account/user-document';
import { parseSmallTalk } from '../replies/parse-message';

/** The content of the usage document. `questionCount` applies until `resetsAt`, the next midnight UTC. */
export interface QuestionCounter {
  questionCount: number;
  resetsAt: number;
}

export function getUsageDocument(firestore: Firestore, uid: string): DocumentReference {
  return getUserDocument(firestore, uid).collection('companionUsage').doc('current');
}

export function parseQuestionCounter(snapshot: DocumentSnapshot, nowMs: number): QuestionCounter {
  const resetsAt = (Math.floor(nowMs / millisecondsInDay) + 1) * millisecondsInDay;
  return { resetsAt, questionCount: snapshot.get('resetsAt') === resetsAt ? snapshot.get('questionCount') : 0 };
}

export function calculateUsage({ questionCount, resetsAt }: QuestionCounter, plan: Plan): Usage {
  const limit = getDailyQuestionLimit(plan);
  return { limit, remainingCount: Math.max(0, limit - questionCount), resetsAt };
}

/** False for a greeting, thanks and a "Not quite?" correction. Corrections are bounded by `remainingAlternatives`. */
export function countsAgainstLimit(prompt: Prompt, history: readonly Message[]): boolean {
  if (prompt.situationId === undefined) return parseSmallTalk(prompt.text) === undefined;
  return !isCorrection(
    prompt,
    history.findLast((message) => message.role === 'assistant'),
  );
}

export function assertQuestionAllowed(counter: QuestionCounter, plan: Plan): void {
  const { limit, remainingCount } = calculateUsage(counter, plan);
  if (remainingCount > 0) return;
  throw new ApiError(429, 'daily_limit_reached', `plan "${plan}" allows ${limit} questions per UTC day`);
}
