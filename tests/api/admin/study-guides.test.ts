import { publishGuideEndpoint, removeGuideEndpoint } from '@/domain/admin/admin-endpoints';
import { askQuestionEndpoint } from '@/domain/companion/companion-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { createContentRepositories } from '@/functions/src/catalog/content-repositories';
import { buildChapter } from '@/tests/support/companion-books';
import { buildCourseFiles, type EditorFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import {
  buildGuideFile,
  GUIDE_QUOTATIONS,
  GUIDE_WORD,
  GUIDED_CHAPTERS,
  GUIDED_WEBVTT,
} from '@/tests/support/study-guide-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const GUIDE = { 'study-guide.yaml': buildGuideFile() };
/** An empty MP4 box, which makes a different file of the same audio. */
const FREE_BOX = Buffer.from('\0\0\0\x08free');

let editor: TestEditor;

beforeAll(async () => {
  editor = await createTestEditor();
});

async function publishSource(files: EditorFiles) {
  return (await editor.publishFiles(files))[0];
}

function publishBook(id: string, otherFiles: EditorFiles = {}, chapters = GUIDED_CHAPTERS) {
  return publishSource({ 'book.epub': buildEpub({ chapters }), 'title.yaml': `id: ${id}\nname: ${id}`, ...otherFiles });
}

function publishAudiobook(id: string, otherFiles: EditorFiles = {}) {
  const metadata = `id: ${id}\nname: ${id}\nauthors: [Ada Stone]`;
  return publishSource({ '01 Letting Go.m4a': SILENT_M4A, 'title.yaml': metadata, ...otherFiles });
}

async function loadIndex(itemId: string) {
  const { catalog, indexes } = createContentRepositories(editor.server.dependencies);
  return indexes.loadIndex(await catalog.getItem(itemId));
}

async function listQuotations(itemId: string) {
  const { guide } = await loadIndex(itemId);
  return guide?.sections.flatMap(({ ideas }) => ideas.map(({ quotation }) => quotation)) ?? [];
}

describe('a guide with its item', () => {
  test('anchors the quotations of a book to their CFIs', async () => {
    await publishBook('anchored', GUIDE);

    expect((await listQuotations('anchored'))[0]?.cfiRange).toBe('epubcfi(/6/2!/4/4,/1:0,/1:48)');
  });

  test('anchors the quotations of a course to their seconds', async () => {
    await publishSource({ ...(await buildCourseFiles(['Letting Go'])), 'transcript.vtt': GUIDED_WEBVTT, ...GUIDE });

    expect((await listQuotations('coaching')).map(({ startSec }) => startSec)).toEqual([1, 2, 3, 4, 5]);
  });

  test('anchors the quotations of an audiobook to their seconds', async () => {
    await publishAudiobook('spoken', { 'transcript.vtt': GUIDED_WEBVTT, ...GUIDE });

    expect((await listQuotations('spoken')).map(({ startSec }) => startSec)).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('a guide on its own', () => {
  test('is published by the command', async () => {
    await publishBook('alone');

    const result = await publishSource({ 'study-guide.yaml': `id: alone\n${buildGuideFile()}` });

    expect(result).toMatchObject({ outcome: 'updated', name: 'alone' });
    expect(await listQuotations('alone')).toHaveLength(5);
  });

  test('keeps the content version, so that downloads stay current', async () => {
    await publishBook('downloaded');
    const { contentVersion } = await editor.getTitle('downloaded');

    await publishSource({ 'title.yaml': 'id: downloaded', ...GUIDE });

    expect(await editor.getTitle('downloaded')).toMatchObject({ contentVersion, guideHash: expect.any(String) });
  });

  test('is unchanged when it is published twice', async () => {
    await publishBook('twice', GUIDE);

    expect(await publishSource({ 'title.yaml': 'id: twice', ...GUIDE })).toMatchObject({ outcome: 'unchanged' });
  });

  test('is refused by the API with the line, and the published guide stays', async () => {
    await publishBook('refused', GUIDE);
    const guideFile = buildGuideFile().replace('Delegate the outcome', 'Zebras graze');

    const request = editor.client.sendRequest(publishGuideEndpoint, {
      params: { itemId: 'refused' },
      body: { guideFile },
    });

    await expect(request).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('line 12: this quotation'),
    });
    expect(await listQuotations('refused')).toHaveLength(5);
  });

  test('is refused for an item that is not published', async () => {
    expect(await publishSource({ 'title.yaml': 'id: unknown', ...GUIDE })).toMatchObject({
      message: 'no title or course has itemId "unknown"',
    });
  });

  test('can be removed', async () => {
    await publishBook('removed', GUIDE);

    await editor.client.sendRequest(removeGuideEndpoint, { params: { itemId: 'removed' } });

    expect((await loadIndex('removed')).guide).toBeNull();
  });

  test('is replaced when the earlier directory is published again', async () => {
    await publishBook('reverted', GUIDE);
    await publishSource({
      'title.yaml': 'id: reverted',
      'study-guide.yaml': buildGuideFile().replace(': ai', ': editor'),
    });

    await publishBook('reverted', GUIDE);

    expect((await loadIndex('reverted')).guide?.draftedBy).toBe('ai');
  });
});

describe('republishing without the guide', () => {
  const shortenedChapters = [buildChapter('Letting Go', ...GUIDE_QUOTATIONS.slice(1))];

  test('anchors the guide in the new text', async () => {
    await publishBook('moved', GUIDE);

    await publishBook('moved', {}, [buildChapter('Letting Go', 'A new opening.', ...GUIDE_QUOTATIONS)]);

    expect((await listQuotations('moved'))[0]?.cfiRange).toBe('epubcfi(/6/2!/4/6,/1:0,/1:48)');
  });

  test('hides an idea whose quotation is gone, and says so', async () => {
    await publishBook('shortened', GUIDE);

    const result = await publishBook('shortened', {}, shortenedChapters);

    expect(result).toMatchObject({
      details: expect.arrayContaining([expect.stringContaining('study guide: idea "idea-1" is hidden')]),
    });
    expect(await listQuotations('shortened')).toHaveLength(4);
  });

  test('shows the idea again when its quotation returns', async () => {
    await publishBook('restored', GUIDE);
    await publishBook('restored', {}, shortenedChapters);

    await publishBook('restored');

    expect(await listQuotations('restored')).toHaveLength(5);
  });
});

describe('republishing an audiobook without its transcript', () => {
  test('keeps the transcript when the audio is the same', async () => {
    await publishAudiobook('same-audio', { 'transcript.vtt': GUIDED_WEBVTT });

    await publishAudiobook('same-audio');

    expect((await loadIndex('same-audio')).sentences).toHaveLength(5);
  });

  test('removes the transcript when the audio has changed, and says so', async () => {
    await publishAudiobook('new-audio', { 'transcript.vtt': GUIDED_WEBVTT });

    const result = await publishAudiobook('new-audio', { '02 More.m4a': Buffer.concat([SILENT_M4A, FREE_BOX]) });

    expect(result).toMatchObject({ details: expect.arrayContaining([expect.stringContaining('transcript: removed')]) });
  });
});

describe('paid text', () => {
  const PAID_TEXT_PATTERN = new RegExp(`${GUIDE_WORD}|Delegate the outcome`, 'i');

  beforeAll(async () => {
    await publishBook('guarded', GUIDE);
    await publishAudiobook('guarded-audio', { 'transcript.vtt': GUIDED_WEBVTT, ...GUIDE });
  });

  test.each([
    '/v1/catalog',
    `/v1/catalog?text=${GUIDE_WORD}`,
    '/v1/catalog?text=micromanaging',
    '/v1/catalog/guarded',
    '/v1/catalog/guarded-audio',
  ])('is absent from %s', async (path) => {
    const body = await (await editor.server.fetch(`http://api.test${path}`)).text();

    expect(body).toContain('"id":"');
    expect(body).not.toMatch(PAID_TEXT_PATTERN);
  });

  test("is absent from the companion's reply to a member without a plan", async () => {
    const body = { scope: 'book', scopeId: 'guarded', messageId: 'q', text: 'How do I stop micromanaging?' } as const;
    const member = await editor.server.createMember();

    const response = await editor.server.sendRequest(askQuestionEndpoint, { params: { threadId: 't' }, body }, member);

    expect(JSON.stringify(response)).not.toMatch(PAID_TEXT_PATTERN);
  });

  test('is in no object that is public or that the media route signs', async () => {
    const { objectStore } = editor.server.dependencies;
    const member = await editor.server.createMember({ plan: 'visionary' });
    const fileKeys = await objectStore.listKeys('');
    const paidKeys: string[] = [];
    for (const fileKey of fileKeys.filter((key) => !key.startsWith('content/coaching/course/'))) {
      const content = new TextDecoder().decode((await objectStore.readObject(fileKey))!);
      if (fileKey.endsWith('.json') && PAID_TEXT_PATTERN.test(content)) paidKeys.push(fileKey);
    }

    const results = await Promise.allSettled(
      paidKeys.map((fileKey) => editor.server.sendRequest(createMediaUrlEndpoint, { body: { fileKey } }, member)),
    );

    expect(new Set(paidKeys.map((key) => key.split('/')[0]))).toEqual(
      new Set(['companion', 'guides', 'samples', 'sources', 'texts']),
    );
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['rejected']));
  });
});
