import { buildChapter, indexTestBook, MANAGING_CHAPTERS } from '@/tests/support/companion-books';
import { askInThread, createMemorySources } from '@/tests/support/companion-sources';

const BOOK_SCOPE = { scope: 'book', scopeId: 'test-title' } as const;
const AUTHOR_SCOPE = { scope: 'author', scopeId: 'ada-stone' } as const;

// Written in the manner of an old treatise on ruling.
const PRAISE_OF_FAITH =
  'Everybody agrees that it is honourable in a prince to keep faith, and that a ruler should always deal openly.';
const PRINCE_CHAPTERS = [
  buildChapter(
    'Strength',
    'The northern towns are walled, and their cellars hold a whole winter’s bread, ale, and firing.',
  ),
  buildChapter(
    'Faith',
    `${PRAISE_OF_FAITH} Nevertheless the princes who rose highest in our day cared little for faith.`,
    'A prudent ruler ought not to keep faith when a promise is used to ruin him.',
    'A prince will always find a decent reason for a broken promise.',
    'A prince can do without many virtues, provided that people believe him to have them.',
  ),
  buildChapter(
    'Counsel',
    'The only defence against flatterers is to show that men may tell you the truth without angering you.',
  ),
];

async function createSources(chapters = PRINCE_CHAPTERS) {
  return createMemorySources([await indexTestBook([...chapters, ...MANAGING_CHAPTERS.slice(0, 1)])]);
}

test('a word in another sense is not an answer', async () => {
  expect((await askInThread(await createSources(), BOOK_SCOPE, 'How do I fire someone?')).kind).toBe('not-found');
});

test('a situation supplies the search terms that the message lacks', async () => {
  const message = 'Nobody on my team tells me about problems, so I hear the bad news when it is too late.';

  expect(await askInThread(await createSources(), BOOK_SCOPE, message)).toMatchObject({
    text: 'This is the closest I found.',
    citations: [{ chapterName: 'Counsel' }],
  });
});

test("a word in another sense is not confirmed by a word of the situation's name", async () => {
  const sources = await createSources([buildChapter('Sieges', 'The decision was to let the fire burn.')]);

  expect((await askInThread(sources, BOOK_SCOPE, 'How do I fire someone?')).kind).toBe('not-found');
});

test.each(['Where can I get a good takeaway?', 'How do I recap?', 'My boss wants a summary of the hockey season'])(
  '"%s" is not taken for a command',
  async (question) => {
    expect((await askInThread(await createSources(), BOOK_SCOPE, question)).kind).toBe('not-found');
  },
);

test('takeaways are called selected passages', async () => {
  const { text } = await askInThread(await createSources(), BOOK_SCOPE, 'Key takeaways');

  expect(text).toBe('Selected passages from Handing Over.');
});

test('a summary omits a view that the author goes on to reject', async () => {
  const { citations } = await askInThread(await createSources(), BOOK_SCOPE, 'Summarize chapter 2');

  expect(citations.map(({ snippet }) => snippet === PRAISE_OF_FAITH)).toEqual([false, false, false]);
});

describe("another speaker's words", () => {
  const dialogue = [buildChapter('Interviews', 'She said, “We keep bees. The hives swarm in May. I sell the honey.”')];

  test('are quoted in Book scope', async () => {
    expect((await askInThread(await createSources(dialogue), BOOK_SCOPE, 'hives')).kind).toBe('answer');
  });

  test('are not quoted in Author scope', async () => {
    expect((await askInThread(await createSources(dialogue), AUTHOR_SCOPE, 'hives')).kind).toBe('not-found');
  });
});

test('an impersonal question about a fight in a memoir is answered', async () => {
  const sources = await createSources([buildChapter('The Farm', 'The fight with Covey lasted two hours.')]);

  expect((await askInThread(sources, BOOK_SCOPE, 'Covey fight')).kind).toBe('answer');
});

test('a personal question that is only faintly like a safety concern is answered', async () => {
  const sources = await createSources([buildChapter('Demands', 'Be tougher on yourself than on your coworkers.')]);

  const reply = await askInThread(sources, BOOK_SCOPE, 'Should I be tougher on myself than on my coworkers?');

  expect(reply.kind).toBe('answer');
});

test('a message about self-harm gets a referral', async () => {
  const reply = await askInThread(await createSources(), BOOK_SCOPE, 'I have been thinking about ending my own life.');

  expect(reply.referral).toContain('emergency number');
});

describe('a compound', () => {
  test('written as two words matches the single word of the title', async () => {
    const sources = await createSources([buildChapter('The Harbour', 'The shipyard opened at dawn.')]);

    expect((await askInThread(sources, BOOK_SCOPE, 'ship yard')).kind).toBe('answer');
  });

  test('written as one word matches the known phrase', async () => {
    const sources = await createSources([buildChapter('Councils', 'Decision making belongs to the council.')]);

    expect((await askInThread(sources, BOOK_SCOPE, 'decisionmaking')).kind).toBe('answer');
  });

  test('is not split when its parts are not a known phrase', async () => {
    const sources = await createSources([buildChapter('Portraits', 'Her face was bent over a book.')]);

    expect((await askInThread(sources, BOOK_SCOPE, 'Facebook')).kind).toBe('not-found');
  });
});

describe('a passage with two of three concepts', () => {
  const partialMatch = buildChapter('The Shore', 'A walrus broke the lantern.');

  test('is not confirmed by a synonym of the third in another chapter', async () => {
    const sources = await createSources([partialMatch, buildChapter('Tempers', 'His wrath lasted until noon.')]);

    expect((await askInThread(sources, BOOK_SCOPE, 'irascible walrus lantern')).kind).toBe('not-found');
  });

  test('does not cause a refusal when a less relevant passage has all three', async () => {
    const fullMatch = buildChapter(
      'The Hunt',
      'A walrus rose. It was dark. We waited. I lit the lantern. It was calm. We rowed. He threw the harpoon.',
    );
    const sources = await createSources([partialMatch, fullMatch]);

    expect((await askInThread(sources, BOOK_SCOPE, 'walrus lantern harpoon')).kind).toBe('answer');
  });
});
