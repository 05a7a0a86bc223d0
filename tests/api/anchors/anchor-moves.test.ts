import { type Anchor, moveAnchorsEndpoint, versionFilesSchema } from '@/domain/anchors/anchor';
import type { Title } from '@/domain/catalog/catalog';
import { readEpub } from '@/epub/read-epub';
import { buildManuscriptEpub, locateText } from '@/tests/support/book-versions';

import { createTestEditor, type TestEditor } from '../support/test-editor';
import type { TestMember } from '../support/test-server';

const TITLE_ID = 'handing-over-ada-stone';
const SENTENCE = 'Agree on a date for the first review.';
const ORIGINAL = { 'Letting Go': [`Name the outcome. ${SENTENCE}`] };
const CORRECTED = { 'Letting Go': ['A new paragraph.', `Name the outcome. ${SENTENCE}`] };
const EXTENDED = { 'Before You Start': ['Read this first.'], ...CORRECTED };

let editor: TestEditor;
let member: TestMember;
let firstVersion: Title;
let latestVersion: Title;
let anchor: Anchor;

async function publishVersion(manuscript: Record<string, string[]>) {
  await editor.publishFiles({ 'book.epub': buildManuscriptEpub(manuscript) });
  return editor.getTitle(TITLE_ID);
}

function sendMoveRequest(body: object, sender = member) {
  const { contentVersion } = latestVersion;
  const input = { body: { titleId: TITLE_ID, contentVersion, anchors: [anchor], ...body } };
  return editor.server.sendRequest(moveAnchorsEndpoint, input, sender);
}

beforeAll(async () => {
  editor = await createTestEditor();
  member = await editor.server.createMember({ plan: 'explorer' });
  firstVersion = await publishVersion(ORIGINAL);
  await publishVersion(CORRECTED);
  latestVersion = await publishVersion(EXTENDED);
  const { cfiRange } = locateText(await readEpub(buildManuscriptEpub(ORIGINAL)), SENTENCE);
  anchor = { format: 'ebook', contentVersion: firstVersion.contentVersion, position: cfiRange };
});

test('an anchor moves across two published versions, and the response holds no text of the book', async () => {
  expect((await sendMoveRequest({})).anchors).toEqual([
    {
      position: 'epubcfi(/6/4!/4/6,/1:18,/1:55)',
      percent: expect.closeTo(68, 0),
      chapterIndex: 1,
      chapterName: 'Letting Go',
    },
  ]);
});

test('an anchor moves back to a version that was replaced', async () => {
  const { anchors } = await sendMoveRequest({
    contentVersion: firstVersion.contentVersion,
    anchors: [{ ...anchor, contentVersion: latestVersion.contentVersion, position: 'epubcfi(/6/4!/4/6/1:18)' }],
  });

  expect(anchors).toMatchObject([{ position: 'epubcfi(/6/2!/4/4/1:18)' }]);
});

test.each(['ebook', 'audio'] as const)('a member whose plan lacks the %s is refused', async (format) => {
  const sender = format === 'audio' ? member : await editor.server.createMember({ plan: 'none' });

  await expect(sendMoveRequest({ anchors: [{ ...anchor, format }] }, sender)).rejects.toMatchObject({
    code: 'entitlement_required',
  });
});

test('an unknown content version is not found', async () => {
  await expect(sendMoveRequest({ contentVersion: 'unknown' })).rejects.toMatchObject({ status: 404 });
});

test('the files of another title are refused', async () => {
  const files = { ...versionFilesSchema.parse(firstVersion), epubKey: 'content/other/ebook/book.epub' };

  await expect(sendMoveRequest({ contentVersion: 'unknown', files })).rejects.toMatchObject({ status: 400 });
});

test('more than 200 anchors are refused', async () => {
  await expect(sendMoveRequest({ anchors: Array(201).fill(anchor) })).rejects.toMatchObject({ status: 400 });
});
