import { composeReply } from './compose-reply';
import { listEbooks, type ReplyContext } from './reply-context';
import suggestedQuestions from './suggested-questions.json';

const SUGGESTION_COUNT = 3;
const MAX_ATTEMPT_COUNT = 5;
const OVERVIEW_QUESTION = 'What is this book about?';

/** Tries the questions that best fit the scope, and offers only those that get an answer with citations. */
export async function suggestQuestions(context: ReplyContext): Promise<string[]> {
  const { readable } = listEbooks(context);
  if (readable.length === 0) return [];

  const candidates = suggestedQuestions
    .map((question) => ({ question, score: context.library.rankTitles(readable, question)[0]?.score ?? 0 }))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_ATTEMPT_COUNT);

  const questions = context.scope === 'book' ? [OVERVIEW_QUESTION] : [];
  for (const { question } of candidates) {
    if (questions.length === SUGGESTION_COUNT) break;
    const { citations } = await composeReply({ ...context, items: readable }, question);
    if (citations.length > 1) questions.push(question);
  }
  return questions;
}
