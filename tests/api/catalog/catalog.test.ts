import {
  type CatalogFilters,
  getAuthorEndpoint,
  getItemEndpoint,
  listNewestByAuthorsEndpoint,
  listTopicsEndpoint,
  lookUpItemsEndpoint,
  searchAuthorsEndpoint,
  searchCatalogEndpoint,
} from '@/domain/catalog/catalog-endpoints';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { createTestServer } from '../support/test-server';

const server = createTestServer();
const machiavelli = { id: 'machiavelli', name: 'Niccolò Machiavelli' };

beforeAll(async () => {
  await server.catalog.replaceAuthor(null, { ...machiavelli, bio: 'A Florentine diplomat.', photoUrl: null });
  await server.catalog.saveItems([
    buildTitle({ id: 'prince', name: 'The Prince', authors: [machiavelli], topics: ['Strategy'], publishedAt: 4 }),
    buildTitle({
      id: 'discourses',
      name: 'Discourses',
      authors: [machiavelli],
      topics: ['Strategy'],
      hasAudio: false,
      publishedAt: 3,
    }),
    buildTitle({ id: 'meditations', name: 'Meditations', topics: ['Resilience', 'Strategy'], publishedAt: 2 }),
    buildCourse({ id: 'feedback', topics: ['Feedback'], publishedAt: 1 }),
    buildTitle({ id: 'unlisted', name: 'Withdrawn Meditations', isListed: false }),
  ]);
});

async function searchIds(query: CatalogFilters, targetServer = server) {
  const { items } = await targetServer.sendRequest(searchCatalogEndpoint, { query });
  return items.map((item) => item.id);
}

describe('catalog search', () => {
  test('returns listed items newest first without filters', async () => {
    expect(await searchIds({})).toEqual(['prince', 'discourses', 'meditations', 'feedback']);
  });

  test.each([
    ['upper case', 'MEDITATIONS', ['meditations']],
    ['surrounding spaces', '  meditations ', ['meditations']],
    ['a prefix', 'medit', ['meditations']],
    ['a missing letter', 'meditatons', ['meditations']],
    ['two swapped letters', 'pirnce', ['prince']],
    ['a missing accent', 'niccolo prince', ['prince']],
    ['a topic', 'resilience', ['meditations']],
    ['an unknown word', 'zymurgy', []],
    ['only punctuation', '.*(', []],
  ])('handles %s', async (_description, text, expectedIds) => {
    expect(await searchIds({ text })).toEqual(expectedIds);
  });

  test('combines format, topic and author filters', async () => {
    expect(await searchIds({ format: 'audio', topic: 'Strategy', authorId: 'machiavelli' })).toEqual(['prince']);
  });

  test('filters courses by format', async () => {
    expect(await searchIds({ format: 'course' })).toEqual(['feedback']);
  });

  test('refuses text over 200 characters', async () => {
    await expect(searchIds({ text: 'a'.repeat(201) })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('query.text'),
    });
  });

  test('returns the remaining items on the last page', async () => {
    const pagedServer = createTestServer();
    await pagedServer.catalog.saveItems(
      Array.from({ length: 32 }, (_, index) => buildTitle({ id: `title-${index}`, publishedAt: index })),
    );

    const page = await pagedServer.sendRequest(searchCatalogEndpoint, { query: { offset: 30 } });

    expect(page).toMatchObject({ items: [{ id: 'title-1' }, { id: 'title-0' }], totalCount: 32, nextOffset: null });
  });

  test('a warm instance finds an item that another instance published', async () => {
    const warmServer = createTestServer();
    await searchIds({ text: 'handing' }, warmServer);

    await warmServer.catalog.saveItems([buildTitle()]);

    expect(await searchIds({ text: 'handing' }, warmServer)).toEqual(['test-title']);
  });
});

test('lists topics with the most used first', async () => {
  const { topics } = await server.sendRequest(listTopicsEndpoint, {});

  expect(topics.map(({ name, itemCount }) => `${name} ${itemCount}`)).toEqual([
    'Strategy 3',
    'Feedback 1',
    'Resilience 1',
  ]);
});

test('searches authors without regard to accents', async () => {
  const { authors } = await server.sendRequest(searchAuthorsEndpoint, { query: { text: 'NICCOLO' } });

  expect(authors).toEqual([{ ...machiavelli, itemCount: 2 }]);
});

test('looks up an unlisted item', async () => {
  const { items } = await server.sendRequest(lookUpItemsEndpoint, { body: { itemIds: ['unlisted'] } });

  expect(items.map((item) => item.id)).toEqual(['unlisted']);
});

test('omits an unknown ID from a lookup', async () => {
  const { items } = await server.sendRequest(lookUpItemsEndpoint, { body: { itemIds: ['prince', 'unknown'] } });

  expect(items.map((item) => item.id)).toEqual(['prince']);
});

test('lists the newest items of the given authors', async () => {
  const { items } = await server.sendRequest(listNewestByAuthorsEndpoint, { body: { authorIds: ['machiavelli'] } });

  expect(items.map((item) => item.id)).toEqual(['prince', 'discourses']);
});

test.each([
  ['prince', 'title'],
  ['feedback', 'course'],
])('returns item "%s" as a %s', async (itemId, kind) => {
  expect(await server.sendRequest(getItemEndpoint, { params: { itemId } })).toMatchObject({ id: itemId, kind });
});

test('answers 404 for an unknown item', async () => {
  await expect(server.sendRequest(getItemEndpoint, { params: { itemId: 'unknown' } })).rejects.toMatchObject({
    status: 404,
  });
});

test('returns an author', async () => {
  expect(await server.sendRequest(getAuthorEndpoint, { params: { authorId: 'machiavelli' } })).toMatchObject({
    bio: 'A Florentine diplomat.',
  });
});
