import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { Reply } from '@/domain/companion/companion';
import { createReplyContext, type ReplySources } from '@/functions/src/companion/replies/reply-context';
import { listSuggestions } from '@/functions/src/companion/replies/suggestions';
import { buildCourse, buildTitle } from '@/tests/support/catalog-builders';
import { buildChapter, indexTestBook, MANAGING_CHAPTERS } from '@/tests/support/companion-books';
import { askInThread, createMemorySources } from '@/tests/support/companion-sources';

const GENERAL_SCOPE = { scope: 'general' } as const;
const OKAFOR = [{ id: 'ben-okafor', name: 'Ben Okafor' }];

let sources: ReplySources;
const askLibrary = (...questions: string[]) => askInThread(sources, GENERAL_SCOPE, ...questions);
const listCitedIds = ({ citations }: Reply) => [...new Set(citations.map(({ titleId }) => titleId))].sort();
const listRecommendedIds = ({ recommendations }: Reply) => recommendations.map(({ itemId }) => itemId);
const createBuyerSources = (...purchasedTitleIds: string[]) => ({
  ...sources,
  entitlements: { ...NO_ENTITLEMENTS, purchasedTitleIds },
});

beforeAll(async () => {
  sources = createMemorySources([
    await indexTestBook(MANAGING_CHAPTERS, { id: 'handing-over' }),
    await indexTestBook([buildChapter('Doors', 'Build trust in private.', 'Build trust daily.')], {
      id: 'open-doors',
      name: 'Open Doors',
      topics: ['Trust'],
    }),
    await indexTestBook([buildChapter('Crews', 'A crew gives its trust slowly.')], {
      id: 'at-sea',
      name: 'At Sea',
      authors: OKAFOR,
      topics: ['Resilience'],
    }),
    await indexTestBook([buildChapter('Hives', 'Bees swarm in May.')], {
      id: 'unlisted',
      name: 'Hives',
      isListed: false,
    }),
    { item: buildTitle({ id: 'audio-only', name: 'Spoken Words', hasEbook: false, topics: [] }) },
    { item: buildCourse({ id: 'trust-course', topics: ['Trust'] }) },
  ]);
});

test('names each cited author in the reply text', async () => {
  expect((await askLibrary('trust')).text).toBe('Here is what I found from Ada Stone and Ben Okafor.');
});

test("Author scope cites all of that author's titles and no others", async () => {
  const reply = await askInThread(sources, { scope: 'author', scopeId: 'ada-stone' }, 'trust');

  expect(listCitedIds(reply)).toEqual(['handing-over', 'open-doors']);
});

test('Author scope says whose words they are', async () => {
  const reply = await askInThread(sources, { scope: 'author', scopeId: 'ben-okafor' }, 'What do you think of trust?');

  expect(reply.text).toBe('In Ben Okafor’s own words.');
});

test.each(['What does Okafor say about trust?', 'what does at sea say about trust'])(
  'narrows "%s" to what it names',
  async (question) => {
    expect(listCitedIds(await askLibrary(question))).toEqual(['at-sea']);
  },
);

test('finds nothing in an audiobook without a transcript', async () => {
  const reply = await askInThread(sources, { scope: 'book', scopeId: 'audio-only' }, 'trust');

  expect(reply.kind).toBe('not-found');
});

test('suggests only questions that the book answers', async () => {
  const context = createReplyContext(sources, { scope: 'book', scopeId: 'open-doors' });

  expect((await listSuggestions(context)).starters.map(({ text }) => text)).toEqual([
    'What is this book about?',
    'How do I build trust?',
  ]);
});

test('loads five titles of a large catalog, including the one that answers', async () => {
  const { text } = await indexTestBook(MANAGING_CHAPTERS);
  const largeSources = createMemorySources([
    ...Array.from({ length: 50 }, (_, index) => ({ item: buildTitle({ id: `volume-${index}` }), text })),
    await indexTestBook([buildChapter('Hives', 'Bees swarm in May.')], { id: 'hives' }),
  ]);
  const loadIndex = jest.spyOn(largeSources.indexLoader, 'loadIndex');

  const reply = await askInThread(largeSources, GENERAL_SCOPE, 'bees');

  expect([listCitedIds(reply), loadIndex.mock.calls.length]).toEqual([['hives'], 5]);
});

test('fails instead of answering "not found" when no index can be read', async () => {
  const indexLoader = { ...sources.indexLoader, loadIndex: () => Promise.reject(new Error('object store is down')) };

  await expect(askInThread({ ...sources, indexLoader }, GENERAL_SCOPE, 'trust')).rejects.toThrow(
    'object store is down',
  );
});

describe('access', () => {
  test.each(['trust', 'Key takeaways', 'summarize chapter 1'])(
    'answers "%s" about a locked title without its text',
    async (question) => {
      const reply = await askInThread(createBuyerSources(), { scope: 'book', scopeId: 'at-sea' }, question);

      expect(reply).toMatchObject({ kind: 'locked', citations: [], lockedTitleIds: ['at-sea'] });
    },
  );

  test('quotes a purchased title and only names the locked ones', async () => {
    const reply = await askInThread(createBuyerSources('at-sea'), GENERAL_SCOPE, 'trust');

    expect(reply).toMatchObject({ citations: [{ titleId: 'at-sea' }], lockedTitleIds: ['open-doors', 'handing-over'] });
  });

  test('excludes an unlisted title', async () => {
    expect((await askLibrary('bees')).kind).toBe('not-found');
  });

  test('quotes an unlisted title to its buyer', async () => {
    expect(listCitedIds(await askInThread(createBuyerSources('unlisted'), GENERAL_SCOPE, 'bees'))).toEqual([
      'unlisted',
    ]);
  });
});

describe('recommendations', () => {
  test('recommends the closest title first, with a reason', async () => {
    const { recommendations } = await askLibrary('What should I read about trust?');

    expect(recommendations[0]).toEqual({ itemId: 'open-doors', reason: 'On trust.' });
  });

  test('recommends nothing on an absent topic', async () => {
    expect((await askLibrary('What should I read about sourdough?')).kind).toBe('not-found');
  });

  test("starts a learning path with a title on the thread's topic", async () => {
    expect(listRecommendedIds(await askLibrary('how do I delegate?', 'Build learning path'))[0]).toBe('handing-over');
  });

  test('builds a learning path from the book in scope', async () => {
    const reply = await askInThread(sources, { scope: 'book', scopeId: 'open-doors' }, 'Build learning path');

    expect(listRecommendedIds(reply)).toEqual(['open-doors', 'trust-course']);
  });
});
