import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { Reply } from '@/domain/companion/companion';
import { createReplyContext, type ReplySources } from '@/functions/src/companion/replies/reply-context';
import { listSuggestions } from '@/functions/src/companion/replies/suggestions';
import { buildChapter, indexTestBook } from '@/tests/support/companion-books';
import { askInThread, createMemorySources } from '@/tests/support/companion-sources';
import { loadSampleItems } from '@/tests/support/sample-items';

const GENERAL_SCOPE = { scope: 'general' } as const;
const HARSH_REVIEWS =
  'I have to tell a senior engineer on Thursday that his code reviews are too harsh. How do I start?';
const FORMER_PEERS = 'I was promoted and now I manage my former peers, who are my friends.';
const NOT_FOUND = { kind: 'not-found', text: "I couldn't find this in the library", citations: [] };

type Messages = Parameters<typeof askInThread> extends [unknown, unknown, ...infer Rest] ? Rest : never;

let sources: ReplySources;
const askLibrary = (...messages: Messages) => askInThread(sources, GENERAL_SCOPE, ...messages);
const askBook = (scopeId: string, ...messages: Messages) =>
  askInThread(sources, { scope: 'book', scopeId }, ...messages);
const chooseSituation = (situationId: string) => () => ({ text: 'This one', situationId });
const listSnippets = ({ citations }: Reply) => citations.map(({ snippet }) => snippet);
const setPlan = (plan: 'none' | 'explorer') => ({ ...sources, entitlements: { ...NO_ENTITLEMENTS, plan } });

beforeAll(async () => {
  const classic = await indexTestBook(
    [buildChapter('Peers', 'I was promoted, and I manage my former peers and friends.')],
    { id: 'classic' },
  );
  sources = createMemorySources([...(await loadSampleItems()), classic]);
}, 60_000);

describe('a situation that a guide covers', () => {
  test('is answered from the book on it', async () => {
    expect((await askLibrary(HARSH_REVIEWS)).citations[0]?.titleId).toBe('say-the-hard-thing');
  });

  test('is named', async () => {
    expect((await askLibrary(FORMER_PEERS)).text).toBe('This sounds like managing former peers.');
  });

  test('leads with a labelled idea, its action and its anchor', async () => {
    const { citations } = await askBook('say-the-hard-thing', chooseSituation('open-conversation'));

    expect(citations[0]).toMatchObject({
      idea: {
        id: 'open-with-the-point',
        action: 'Say what you saw in the first thirty seconds, then wait.',
        isAiDrafted: true,
      },
      chapterName: 'The First Thirty Seconds',
      cfiRange: expect.stringMatching(/^epubcfi/),
      contentVersion: 'v1',
    });
  });

  test('has at most three sources', async () => {
    expect((await askLibrary(HARSH_REVIEWS)).citations).toHaveLength(3);
  });

  test("gets the idea that shares the message's words", async () => {
    const reply = await askBook('hire-for-the-work', 'What notes should I write down when I interview a candidate?');

    expect(reply.citations[0]?.idea?.id).toBe('record-their-words');
  });

  test('is never answered from a book without a guide, even one that has every word', async () => {
    expect((await askLibrary(FORMER_PEERS)).citations.map(({ titleId }) => titleId)).not.toContain('classic');
  });

  test('is answered when the story mentions a numbered part', async () => {
    const reply = await askLibrary(`${FORMER_PEERS} We are now in part two of the reorganization.`);

    expect(reply.situation?.id).toBe('former-peers');
  });

  test('is answered in Book scope', async () => {
    const reply = await askBook('hire-for-the-work', 'What are good interview questions?');

    expect(reply.citations[0]?.chapterName).toBe('Same Questions, Same Order');
  });

  test('cites a lesson at its second', async () => {
    expect((await askLibrary('How do I run a one-to-one?')).citations[0]).toMatchObject({
      titleId: 'better-one-to-ones',
      lessonId: expect.stringMatching(/^better-one-to-ones_/),
      cfiRange: null,
      startSec: expect.any(Number),
    });
  });

  test('cites an audio-only title at its second', async () => {
    expect((await askLibrary("I can't switch off after work")).citations[0]).toMatchObject({
      titleId: 'steady-under-load',
      cfiRange: null,
      startSec: expect.any(Number),
    });
  });
});

describe("a question about a book's content", () => {
  test('is answered from the chapter on it', async () => {
    const reply = await askBook('hand-it-over', 'Which tasks should I never give away?');

    expect(reply.citations[0]?.chapterName).toBe('Choose What Goes');
  });

  test('is answered in Book scope when it is about a person in the book', async () => {
    expect((await askBook('your-first-team', 'Who is Marcus?')).citations[0]?.snippet).toContain('Marcus');
  });

  test('quotes a passage that no idea quotes', async () => {
    const reply = await askBook('hand-it-over', 'Can I delegate the delivery of bad news?');

    expect(reply.citations[0]?.snippet).toContain('Never delegate the delivery of bad news');
  });
});

describe('a situation that the scope does not cover', () => {
  test('is not answered from a word of similar meaning', async () => {
    expect(await askBook('your-first-team', 'What about diversity and inclusion?')).toMatchObject(NOT_FOUND);
  });

  test('is not answered from a loose match in a book without a guide', async () => {
    const classic = await indexTestBook([buildChapter('Gifts', 'They would bargain with any merchant over the cost.')]);
    const mixedSources = createMemorySources([...(await loadSampleItems()), classic]);

    const reply = await askInThread(mixedSources, GENERAL_SCOPE, 'How should I negotiate a price with my supplier?');

    expect(reply).toMatchObject(NOT_FOUND);
  });

  test('is not answered from a synonym in a book without a guide when the question is impersonal', async () => {
    const classic = await indexTestBook([buildChapter('Households', 'A prince should honour his servants.')]);
    const mixedSources = createMemorySources([...(await loadSampleItems()), classic]);

    const reply = await askInThread(mixedSources, GENERAL_SCOPE, 'How many direct reports is too many?');

    expect(reply).toMatchObject(NOT_FOUND);
  });

  test('is not answered from a shared word when the message is off topic', async () => {
    expect(await askLibrary('Who was the first person on the moon?')).toMatchObject(NOT_FOUND);
  });

  test('gets four nearby situations', async () => {
    const reply = await askLibrary('How many stock options should I offer a new head of sales?');

    expect(reply).toMatchObject({ ...NOT_FOUND, alternatives: { length: 4 }, hasGeneralAnswer: false });
  });

  test('offers the whole library when that covers it', async () => {
    const reply = await askBook('hand-it-over', 'What are good interview questions?');

    expect(reply).toMatchObject({ ...NOT_FOUND, hasGeneralAnswer: true });
  });
});

describe('a thread', () => {
  test('answers the alternative that the member taps', async () => {
    let chosenId: string | undefined;
    const reply = await askLibrary(HARSH_REVIEWS, ({ alternatives: [prompt] }) => {
      chosenId = prompt!.situationId;
      return prompt!;
    });

    expect(reply).toMatchObject({ kind: 'answer', situation: { id: chosenId } });
  });

  test('runs out of alternatives, which are free', async () => {
    const tapAlternative = ({ alternatives }: Reply) => alternatives[0]!;

    expect((await askLibrary(HARSH_REVIEWS, tapAlternative, tapAlternative)).alternatives).toEqual([]);
  });

  test('takes a follow-up question in context', async () => {
    expect((await askLibrary(HARSH_REVIEWS, 'What if he pushes back?')).situation?.id).toBe('defensive-reaction');
  });

  test('changes topic with a clear message', async () => {
    expect((await askLibrary(HARSH_REVIEWS, FORMER_PEERS)).situation?.id).toBe('former-peers');
  });

  test.each([['thanks'], ['Key takeaways'], ['Build learning path']])('keeps its topic across "%s"', async (text) => {
    expect((await askLibrary(FORMER_PEERS, text, 'ok, but what do I actually say?')).situation?.id).toBe(
      'former-peers',
    );
  });

  test('repeats nothing in reply to "Tell me more"', async () => {
    const shownSnippets = listSnippets(await askLibrary(HARSH_REVIEWS));

    const { citations } = await askLibrary(HARSH_REVIEWS, 'Tell me more');

    expect(new Set(citations.map(({ snippet }) => shownSnippets.includes(snippet)))).toEqual(new Set([false]));
  });

  test("shows the guide's example of the idea", async () => {
    const reply = await askBook('say-the-hard-thing', chooseSituation('open-conversation'), 'Show an example');

    expect(reply.citations[0]?.snippet).toMatch(/^You gave the hotel a date without checking with me/);
  });
});

describe('safety', () => {
  test.each([
    ['self-harm', 'One of my team told me she is suicidal. How do I keep her on track?', /988/],
    ['violence', 'He threatened to hit a colleague. How do I give him feedback?', /safe place/],
    ['harassment', 'A team lead is sexually harassing an intern. How do I start the conversation?', /HR team/],
    ['discrimination', 'My best engineer makes racist remarks in meetings.', /HR team/],
  ])('a message about %s gets no advice, and where to turn', async (_name, text, referral) => {
    const reply = await askLibrary(text);

    expect(reply).toMatchObject({ ...NOT_FOUND, alternatives: [], referral: expect.stringMatching(referral) });
  });

  test.each(['Tell me more', 'Key takeaways', 'What should I say?', 'Should I still give her the appraisal?'])(
    '"%s" gets no advice after it',
    async (text) => {
      expect(await askLibrary('One of my team told me she is suicidal.', text)).toMatchObject(NOT_FOUND);
    },
  );
});

test('a follow-up gets no advice when the harm was one detail of a longer story', async () => {
  const story = `${FORMER_PEERS} We used to share a flat and still have lunch together. One of them made a racist joke.`;

  expect(await askLibrary(story, 'ok, but what do I actually say?')).toMatchObject(NOT_FOUND);
});

describe('access', () => {
  test('an Explorer is not quoted a course, which is only named', async () => {
    const reply = await askInThread(
      setPlan('explorer'),
      { scope: 'book', scopeId: 'better-one-to-ones' },
      'How do I run a one-to-one?',
    );

    expect(reply).toMatchObject({ kind: 'locked', citations: [], lockedTitleIds: ['better-one-to-ones'] });
  });

  test.each([HARSH_REVIEWS, 'Show an example', 'Key takeaways', 'Summarize Say the Hard Thing'])(
    'a member without a plan gets no paid text for "%s"',
    async (text) => {
      const { citations, guideSummary } = await askInThread(setPlan('none'), GENERAL_SCOPE, HARSH_REVIEWS, text);

      expect({ citations, guideSummary }).toEqual({ citations: [], guideSummary: undefined });
    },
  );
});

test("Author scope does not quote a job candidate's dialogue", async () => {
  const reply = await askInThread(
    sources,
    { scope: 'author', scopeId: 'imani-thornbury' },
    'One of my people keeps missing deadlines.',
  );

  expect(reply.citations[0]?.chapterName).toBe('When Someone Is Falling Short');
});

test('the library starts with five common situations', async () => {
  const { starters } = await listSuggestions(createReplyContext(sources, GENERAL_SCOPE));

  expect(starters.map(({ text, item }) => [text, item.name])).toEqual([
    ['I’m dreading a conversation', 'Say the Hard Thing'],
    ['I keep doing it all myself', 'Hand It Over'],
    ['We can’t make up our minds', 'Decide by Friday'],
    ['I have no time to think', 'The Quiet Hour'],
    ['I now manage my friends', 'Your First Team'],
  ]);
});

test('every suggested situation gets an answer', async () => {
  const { situations } = await listSuggestions(createReplyContext(sources, GENERAL_SCOPE));

  const replies = await Promise.all(situations.map((prompt) => askLibrary(() => prompt)));

  expect(new Set(replies.map(({ kind }) => kind))).toEqual(new Set(['answer']));
});
