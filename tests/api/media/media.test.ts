import { createMediaUrlEndpoint } from '@/domain/media/media';
import { getUserDocument } from '@/functions/src/account/user-document';

import { buildTitle } from '../../support/catalog-builders';
import { createTestServer, type TestMember, type TestServer } from '../support/test-server';

const EPUB_KEY = 'content/test-title/ebook/book.epub';
const AUDIO_KEY = 'content/test-title/audio/chapter0.m4a';

let server: TestServer;
let explorer: TestMember;

beforeEach(async () => {
  server = createTestServer();
  explorer = await server.createMember({ plan: 'explorer' });
  await server.catalog.saveItems([buildTitle()]);
  await server.dependencies.objectStore.writeObject(EPUB_KEY, '0123456789', 'application/epub+zip');
});

async function requestUrl(fileKey: string, member?: TestMember) {
  return (await server.sendRequest(createMediaUrlEndpoint, { body: { fileKey } }, member)).url;
}

test('a signed URL serves the file', async () => {
  const response = await server.fetch(await requestUrl(EPUB_KEY, explorer));

  expect(await response.text()).toBe('0123456789');
});

test('a signed URL serves a byte range', async () => {
  const response = await server.fetch(await requestUrl(EPUB_KEY, explorer), { headers: { Range: 'bytes=2-4' } });

  expect(await response.text()).toBe('234');
});

test('a signed URL expires after 15 minutes', async () => {
  const url = await requestUrl(EPUB_KEY, explorer);

  server.clock.advanceTime(15 * 60_000);

  expect((await server.fetch(url)).status).toBe(403);
});

test('a signature does not open another file', async () => {
  const url = await requestUrl(EPUB_KEY, explorer);

  expect((await server.fetch(url.replace(EPUB_KEY, AUDIO_KEY))).status).toBe(403);
});

test('answers 401 to a guest', async () => {
  await expect(requestUrl(EPUB_KEY)).rejects.toMatchObject({ status: 401 });
});

test('answers 403 for a format outside the plan', async () => {
  await expect(requestUrl(AUDIO_KEY, explorer)).rejects.toMatchObject({ status: 403, code: 'entitlement_required' });
});

test('answers 403 once the plan has expired', async () => {
  server.clock.advanceTime(367 * 24 * 60 * 60_000);

  await expect(requestUrl(EPUB_KEY, explorer)).rejects.toMatchObject({ code: 'entitlement_required' });
});

test('signs a free format for an account without a plan', async () => {
  await server.catalog.saveItems([buildTitle({ minTier: { ebook: 'none' } })]);

  expect(await requestUrl(EPUB_KEY, await server.createMember())).toContain(EPUB_KEY);
});

test('refuses an unlisted title to a subscriber', async () => {
  await server.catalog.saveItems([buildTitle({ isListed: false })]);

  await expect(requestUrl(EPUB_KEY, explorer)).rejects.toMatchObject({ code: 'item_unlisted' });
});

test('signs an unlisted title for its buyer', async () => {
  await server.catalog.saveItems([buildTitle({ isListed: false })]);
  await getUserDocument(server.dependencies.firestore, explorer.uid).update({ purchasedTitleIds: ['test-title'] });

  expect(await requestUrl(AUDIO_KEY, explorer)).toContain(AUDIO_KEY);
});

test.each([
  'content/test-title/ebook/../audio/chapter0.m4a',
  'content/test-title/index/passages.json',
  'uploads/book.epub',
])('answers 404 for fileKey "%s"', async (fileKey) => {
  await expect(requestUrl(fileKey, explorer)).rejects.toMatchObject({ status: 404 });
});
