import { Mutex } from 'async-mutex';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Message, Prompt, Reply } from '@/domain/companion/companion';
import type { QuestionCounts } from '@/domain/companion/insight-endpoints';

import { type DailyCounts, getCountCollection, getDayIndex, writeDailyCounts } from './daily-counts';
import type { ServerDependencies } from '../../dependencies';
import { logError } from '../../log-error';
import { parseRequest } from '../replies/parse-request';
import { classifyConversation } from '../situations/classifier';
import { CONFIDENT_PROBABILITY, rankSituations } from '../situations/rank-sections';

interface DayState {
  document: DocumentReference;
  counts: DailyCounts;
  /** The `questionCount` of the last successful write. */
  savedCount: number;
}

/** `reply.situation` is always a covered one, so this uses the classification that composing the reply has cached. */
async function findSituationId(prompt: Prompt, history: readonly Message[]): Promise<string | undefined> {
  const { chosenSituation, topicMessages } = parseRequest(prompt, history);
  if (chosenSituation) return chosenSituation.id;
  const [best] = rankSituations(await classifyConversation(topicMessages));
  return best && best.probability >= CONFIDENT_PROBABILITY ? best.situation.id : undefined;
}

function incrementCounts(counts: QuestionCounts, reply: Reply): void {
  counts.questionCount += 1;
  if (reply.kind === 'not-found') counts.notFoundCount += 1;
}

/**
 * Counts this instance's questions in memory and writes the totals to a document of its own for each day. A document
 * therefore has one writer, and a write that fails is made up for by the next.
 */
export class QuestionStatistics {
  private readonly writeMutex = new Mutex();
  private day?: DayState;

  constructor(private readonly dependencies: Pick<ServerDependencies, 'firestore' | 'clock'>) {}

  /** Returns at once and never throws, so it cannot delay or fail a reply. */
  recordQuestion(prompt: Prompt, history: readonly Message[], reply: Reply): void {
    this.countQuestion(prompt, history, reply).catch((error: unknown) => logError('counting a question failed', error));
  }

  private async countQuestion(prompt: Prompt, history: readonly Message[], reply: Reply): Promise<void> {
    const situationId = reply.referral ? undefined : await findSituationId(prompt, history);
    const day = this.getCurrentDay();
    const { countsBySituationId } = day.counts;
    incrementCounts(day.counts, reply);
    if (situationId) {
      incrementCounts((countsBySituationId[situationId] ??= { questionCount: 0, notFoundCount: 0 }), reply);
    }
    await this.writeMutex.runExclusive(() => this.saveDay(day));
  }

  /** One write covers every question that was counted while the previous write ran. */
  private async saveDay(day: DayState): Promise<void> {
    const { questionCount } = day.counts;
    if (questionCount === day.savedCount) return;
    await writeDailyCounts(day.document, day.counts);
    day.savedCount = questionCount;
  }

  private getCurrentDay(): DayState {
    const { firestore, clock } = this.dependencies;
    const dayIndex = getDayIndex(clock.getNowMs());
    if (this.day?.counts.dayIndex !== dayIndex) {
      const counts = { dayIndex, questionCount: 0, notFoundCount: 0, countsBySituationId: {} };
      this.day = { document: getCountCollection(firestore).doc(), counts, savedCount: 0 };
    }
    return this.day;
  }
}
