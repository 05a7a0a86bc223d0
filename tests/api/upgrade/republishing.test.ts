import { hash } from 'node:crypto';

import { publishTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { getThreadEndpoint } from '@/domain/companion/companion-endpoints';
import { readEpub } from '@/epub/read-epub';
import type { RecordService } from '@/services/sync/record-service';
import { buildManuscriptEpub } from '@/tests/support/book-versions';
import { createReleaseDevice } from '@/tests/support/release-fixtures';

import { createReleaseServer } from '../support/release-server';
import { createTestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over';
const FOREWORD = Array.from({ length: 30 }, (_value, index) => `The mill thanks its reader number ${index}.`);

let release: Awaited<ReturnType<typeof createReleaseServer>>;

/** Publishes the stored book again with a narrated foreword of 30 seconds in front. */
async function publishForeword() {
  const { objectStore } = release.server.dependencies;
  const editor = await createTestEditor(release.server);
  const { epubKey, syncMapKey, audioChapters } = await editor.getTitle(TITLE_ID);
  const oldBook = await readEpub((await objectStore.readObject(epubKey!))!);
  const listParagraphs = (index: number) =>
    oldBook.paragraphs.filter(({ chapterIndex, isHeading }) => chapterIndex === index && !isHeading);
  const chapters = oldBook.structure.chapters.map(({ name, index }) => [
    name,
    listParagraphs(index).map(({ text }) => text),
  ]);
  const epub = buildManuscriptEpub({ Foreword: FOREWORD, ...Object.fromEntries(chapters) });

  const sentences = (await readEpub(epub)).paragraphs.flatMap((paragraph) => paragraph.sentences);
  const oldSyncMap: { text: string; startSec: number; endSec: number }[] = JSON.parse(
    Buffer.from((await objectStore.readObject(syncMapKey!))!).toString(),
  );
  const syncMap = oldSyncMap.map(({ text, startSec, endSec }) => ({
    text,
    startSec: startSec + 30,
    endSec: endSec + 30,
    cfiRange: sentences.find((sentence) => sentence.text === text)!.cfiRange,
  }));

  async function storeFile(prefix: string, content: Uint8Array | string, extension: string) {
    const fileKey = `${prefix}/${hash('sha256', content)}.${extension}`;
    await objectStore.writeObject(fileKey, content, 'application/octet-stream');
    return fileKey;
  }
  const audioPrefix = `content/${TITLE_ID}/audio`;
  const foreword = { name: 'Foreword', durationSec: 30, audioKey: await storeFile(audioPrefix, 'foreword', 'm4a') };
  const body = {
    epubKey: await storeFile('sources', epub, 'epub'),
    syncMapKey: await storeFile(audioPrefix, JSON.stringify(syncMap), 'json'),
    audioChapters: [foreword, ...audioChapters.map(({ index: _index, ...chapter }) => chapter)],
  };
  await editor.client.sendRequest(publishTitleEndpoint, { params: { itemId: TITLE_ID }, body });
}

beforeAll(async () => {
  release = await createReleaseServer();
  await publishForeword();
});

describe('the phone of release 1.0, once its download is removed', () => {
  let records: RecordService;

  beforeAll(async () => {
    const device = release.connectDevice(createReleaseDevice('member', { uid: release.member.uid }));
    const fetch = jest.fn(release.server.fetch);
    device.adapterOverrides.fetch = fetch;
    const { services } = await device.launchApp();
    await services.itemCache.fetchDetail(TITLE_ID);
    services.downloads.deleteDownload(TITLE_ID);
    await services.records.pullRecords();
    records = services.records;
    device.killApp();
    // The launch's other requests must end before the server closes.
    await Promise.allSettled(fetch.mock.results.map(({ value }) => value));
  });

  test('has its reading position on the same sentence', () => {
    expect(records.getProgress('ebook', TITLE_ID)?.position).toBe('epubcfi(/6/4!/4/4/1:63)');
  });

  test('has its unsent audio position on the same sentence', () => {
    expect(Number(records.getProgress('audio', TITLE_ID)?.position)).toBeCloseTo(42);
  });

  test('has both bookmarks on the same sentences', () => {
    const bookmarks = [...records.store.getState().bookmark.values()];

    expect(bookmarks.map(({ position }) => position).sort()).toEqual(['41', 'epubcfi(/6/6!/4/6/1:63)']);
  });

  test('has its highlight on the same words', () => {
    const highlights = [...records.store.getState().highlight.values()];

    expect(highlights.find(({ color }) => color === 'yellow')?.cfiRange).toBe('epubcfi(/6/4!/4/4,/1:0,/1:62)');
  });
});

test('a citation stored by release 1.0 points at the same passage, chapter and narration', async () => {
  const params = { threadId: 'thread-1' };

  const { messages } = await release.server.sendRequest(getThreadEndpoint, { params }, release.member);

  expect(messages.flatMap((message) => (message.role === 'user' ? [] : message.citations))[0]).toMatchObject({
    cfiRange: 'epubcfi(/6/4!/4/4,/1:0,/1:133)',
    chapter: 1,
    chapterName: 'Letting Go',
    startSec: 31,
  });
});
