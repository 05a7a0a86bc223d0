import type { ReplySources } from '@/functions/src/companion/replies/reply-context';
import { buildChapter, indexTestBook, MANAGING_CHAPTERS } from '@/tests/support/companion-books';
import { askInThread, createMemorySources } from '@/tests/support/companion-sources';

const BOOK_SCOPE = { scope: 'book', scopeId: 'test-title' } as const;
const ANGER_SENTENCE = 'Never make a decision in anger, because the anger passes and the decision stays.';

let sources: ReplySources;
const askBook = (...questions: string[]) => askInThread(sources, BOOK_SCOPE, ...questions);

beforeAll(async () => {
  const dedication = { ...buildChapter('Dedication', 'For my grandmother, who kept bees.'), type: 'frontmatter' };
  const endnotes = { ...buildChapter('Notes', 'See the survey of lighthouses.'), type: 'backmatter' };
  sources = createMemorySources([
    await indexTestBook([dedication, ...MANAGING_CHAPTERS, endnotes]),
    await indexTestBook([buildChapter('Tides', 'Reef the sails before the storm.')], { id: 'sailing' }),
  ]);
});

test.each([
  ['its own words', 'decisions made in anger'],
  ["today's words", "should I make big decisions when I'm mad?"],
  ['an idiom', 'I keep losing my temper'],
  ['a verb that only frames the topic', 'overcoming anger'],
  ['a typo', 'making a decison'],
  ['a typo of a stop word', 'shoud I be angry?'],
  ['chat abbreviations', 'idk why ppl get angry tbh'],
  ['incidental times', 'I got angry last Tuesday and again yesterday'],
  ['a feeling about the topic', 'I hate decisions'],
  ['swapped letters', 'agner'],
  ['capitals and punctuation', '  ANGER?!  '],
  ["the author's name", "What is Ada Stone's advice on anger?"],
  ["the author's misspelled name", 'What does Stnoe say about anger?'],
  ["the title's name", 'What does Handing Over say about anger?'],
])('finds the passage from %s', async (_description, question) => {
  expect((await askBook(question)).citations[0]?.snippet).toBe(ANGER_SENTENCE);
});

test('matches an American spelling to a British one', async () => {
  expect((await askBook('honor')).citations[0]?.snippet).toMatch(/^Honour the quiet colleague/);
});

test('names the author in the reply text', async () => {
  expect((await askBook('anger')).text).toBe('Here is what I found from Ada Stone.');
});

test('cites the title and the chapter', async () => {
  expect((await askBook('anger')).citations).toMatchObject([
    { titleId: 'test-title', chapter: 2, chapterName: 'Keeping Cool' },
  ]);
});

test.each([
  ['an absent topic', 'How do I bake sourdough bread?'],
  ['an absent topic that shares one word', 'Which team won the hockey championship?'],
  ['a business term whose words occur apart', 'What is team building?'],
  ["another book's topic", 'When should I reef the sails?'],
  ['front matter', 'grandmother'],
  ['notes', 'lighthouses'],
  ['a topic outside the named chapter', 'What does chapter 1 say about anger?'],
  ['no words', '???'],
  ['a property name of objects', 'constructor __proto__'],
])('gives the not-found reply for %s', async (_description, question) => {
  expect(await askBook(question)).toMatchObject({ text: "I couldn't find this in the library", citations: [] });
});

test('answers a greeting with a prompt', async () => {
  expect((await askBook('Hello!')).kind).toBe('notice');
});

describe('follow-ups', () => {
  const paragraphs = [
    'Praise should name the deed.',
    'Praise spoils when it is late.',
    'Praise costs a minute.',
    'Praise travels well in writing.',
    'I once gave praise to a driver, and he kept the note for years.',
  ];

  async function askAboutPraise(...questions: string[]) {
    const book = await indexTestBook(paragraphs.map((paragraph, index) => buildChapter(`Day ${index}`, paragraph)));
    return askInThread(createMemorySources([book]), BOOK_SCOPE, ...questions);
  }

  test.each(['tell me more', 'What else?', 'go on', 'why is that?'])(
    '"%s" gives passages not yet shown',
    async (text) => {
      const { citations } = await askAboutPraise('praise', text);

      expect(citations.map(({ snippet }) => snippet)).toEqual(paragraphs.slice(3));
    },
  );

  test('"an example?" gives a story', async () => {
    const { citations } = await askAboutPraise('praise', 'an example?');

    expect(citations.map(({ snippet }) => snippet)).toEqual([paragraphs[4]]);
  });

  test('says so when nothing is left', async () => {
    expect((await askAboutPraise('praise', 'more', 'more')).text).toBe('That’s everything I found on this.');
  });

  test('treats "more" with a new topic as a new question', async () => {
    expect((await askBook('trust', 'tell me more about anger')).citations[0]?.snippet).toBe(ANGER_SENTENCE);
  });

  test('answers a quoted passage with related ones and not with itself', async () => {
    const { citations } = await askBook(
      'Tell me more about “Trust grows each time a manager keeps a small promise to the team.”',
    );

    expect(citations[0]?.snippet).toBe('A broken promise should be named before anyone has to ask about it.');
  });
});

describe('summaries', () => {
  test('selects passages that span the book', async () => {
    expect((await askBook('Key takeaways')).citations.map(({ chapter }) => chapter)).toEqual([1, 1, 1, 2, 2, 3, 3]);
  });

  test.each([
    'What is this book about?',
    'summarise it',
    'Tell me about this book',
    'tl;dr',
    "What's Handing Over about?",
  ])('"%s" gives a cited summary', async (question) => {
    expect((await askBook(question)).text).toBe('Selected passages from Handing Over.');
  });

  test.each([
    'summarize chapter 2',
    'Summarize chapter two',
    'ch. II',
    'what is the second chapter about?',
    'recap Keeping Cool',
  ])('"%s" cites only that chapter', async (question) => {
    const { citations } = await askBook(question);

    expect([...new Set(citations.map(({ chapterName }) => chapterName))]).toEqual(['Keeping Cool']);
  });

  test('gives the not-found reply for a chapter that does not exist', async () => {
    expect((await askBook('summarize chapter 40')).kind).toBe('not-found');
  });

  test('gives the not-found reply for a summary of an absent topic', async () => {
    expect((await askBook('summarize the advice on sourdough')).kind).toBe('not-found');
  });
});
