import type { Learner, Reply } from '@/domain/companion/companion';
import type { ReplySources } from '@/functions/src/companion/replies/reply-context';
import { askInThread, createMemorySources } from '@/tests/support/companion-sources';
import { loadSampleItems } from '@/tests/support/sample-items';

const GENERAL_SCOPE = { scope: 'general' } as const;
const BOOK_SCOPE = { scope: 'book', scopeId: 'say-the-hard-thing' } as const;
const FEEDBACK_QUESTION = 'What if he gets defensive when I give him feedback?';

let sources: ReplySources;
const listCitedIds = ({ citations }: Reply) => [...new Set(citations.map(({ titleId }) => titleId))].sort();

async function buildPath(learner: Partial<Learner>, ...messages: string[]) {
  const learnerSources = { ...sources, learner: { ...sources.learner, ...learner } };
  const reply = await askInThread(learnerSources, GENERAL_SCOPE, ...messages, 'Build learning path');
  return reply.recommendations.map(({ itemId }) => itemId);
}

beforeAll(async () => {
  sources = createMemorySources(await loadSampleItems());
}, 60_000);

describe('key takeaways', () => {
  test("of a book are its guide's key ideas", async () => {
    const { citations } = await askInThread(sources, BOOK_SCOPE, 'Key takeaways');

    expect(citations.map(({ idea }) => idea?.id)).toEqual([
      'assume-they-do-not-know',
      'describe-what-they-did',
      'know-your-request',
      'open-with-the-point',
      'wait-for-the-second-reaction',
      'agree-what-changes',
    ]);
  });

  test("of a book start with the conversation's topic", async () => {
    const { citations } = await askInThread(sources, BOOK_SCOPE, FEEDBACK_QUESTION, 'Key takeaways');

    expect(citations[0]?.idea?.id).toBe('wait-for-the-second-reaction');
  });

  test('in General scope follow the conversation', async () => {
    const reply = await askInThread(sources, GENERAL_SCOPE, FEEDBACK_QUESTION, 'thanks', 'Key takeaways');

    expect(listCitedIds(reply)).toEqual(['feedback-that-lands', 'say-the-hard-thing']);
  });

  test("without a topic follow the member's goals", async () => {
    const learner: Learner = { goals: ['delegation'], finishedItemIds: [] };

    const { citations } = await askInThread({ ...sources, learner }, GENERAL_SCOPE, 'Key takeaways');

    expect(citations[0]?.titleId).toBe('hand-it-over');
  });
});

describe('a summary', () => {
  test("of a book is its guide's, labelled and with passages", async () => {
    expect(await askInThread(sources, BOOK_SCOPE, 'What is this book about?')).toMatchObject({
      guideSummary: { text: expect.stringMatching(/^The conversation you are avoiding/), isAiDrafted: true },
      citations: { length: 3 },
    });
  });

  test("of a chapter is that chapter's", async () => {
    const { guideSummary } = await askInThread(sources, BOOK_SCOPE, 'Summarize chapter 3');

    expect(guideSummary?.text).toMatch(/^Name the subject when you ask to talk/);
  });

  test("of a lesson is that lesson's", async () => {
    const reply = await askInThread(sources, { scope: 'book', scopeId: 'feedback-that-lands' }, 'Summarize lesson 3');

    expect(reply.text).toBe('“Say it in four lines” in brief.');
  });

  test("answers a question that is only a title's name", async () => {
    expect((await askInThread(sources, GENERAL_SCOPE, 'What is the quiet hour?')).text).toBe(
      'The Quiet Hour in brief.',
    );
  });
});

describe('a learning path', () => {
  test("starts with the conversation's topic", async () => {
    expect((await buildPath({ goals: ['focus'] }, 'What are good interview questions?'))[0]).toBe('hire-for-the-work');
  });

  test("goes on to the member's goals", async () => {
    expect(await buildPath({ goals: ['focus'] }, 'What are good interview questions?')).toContain('the-quiet-hour');
  });

  test('omits finished items', async () => {
    const itemIds = await buildPath({ finishedItemIds: ['say-the-hard-thing'] }, FEEDBACK_QUESTION);

    expect([itemIds[0], itemIds.includes('say-the-hard-thing')]).toEqual(['feedback-that-lands', false]);
  });

  test('says so when the member has finished everything', async () => {
    const learner = { goals: [], finishedItemIds: sources.catalog.listedEntries.map(({ id }) => id) };

    const reply = await askInThread({ ...sources, learner }, GENERAL_SCOPE, 'Build learning path');

    expect(reply.text).toBe('You’ve finished everything that I would suggest for this.');
  });
});
