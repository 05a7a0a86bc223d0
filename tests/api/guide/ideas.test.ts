import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { type ItemIdeas, listIdeasEndpoint, listSampleIdeasEndpoint } from '@/domain/guide/guide-endpoints';

import { buildEpub } from '../../support/epub-builder';
import { buildGuideFile, GUIDE_QUOTATIONS, GUIDE_WORD, GUIDED_CHAPTERS } from '../../support/study-guide-builder';
import { createTestEditor, type TestEditor } from '../support/test-editor';
import type { TestMember } from '../support/test-server';

const params = { itemId: 'handing-over' };
const LOCKED_IDEA = { chapter: 0, chapterName: 'Letting Go' };

let editor: TestEditor;

const listIdeas = (member: TestMember) => editor.server.sendRequest(listIdeasEndpoint, { params }, member);
const listSampleIdeas = () => editor.server.sendRequest(listSampleIdeasEndpoint, { params });
const getIdeaIds = ({ citations }: ItemIdeas) => citations.map(({ idea }) => idea.id);
const updateTitle = (body: { isListed?: boolean; sample?: boolean }) =>
  editor.client.sendRequest(updateTitleEndpoint, { params, body });

async function createBuyer() {
  const member = await editor.server.createMember();
  const userDocument = editor.server.dependencies.firestore.doc(`users/${member.uid}`);
  await userDocument.set({ purchasedTitleIds: [params.itemId] }, { merge: true });
  return member;
}

beforeAll(async () => {
  editor = await createTestEditor();
  await editor.publishFiles({
    'book.epub': buildEpub({ chapters: GUIDED_CHAPTERS }),
    'title.yaml': 'id: handing-over',
    'study-guide.yaml': buildGuideFile(),
  });
});

beforeEach(() => updateTitle({ isListed: true, sample: true }));

test('a member whose plan includes the text gets every idea', async () => {
  const ideas = await listIdeas(await editor.server.createMember({ plan: 'explorer' }));

  expect(getIdeaIds(ideas)).toEqual(['idea-1', 'idea-2', 'idea-3', 'idea-4', 'idea-5']);
  expect(ideas.lockedKeyIdeas).toEqual([]);
});

test('an idea comes with its anchored passage', async () => {
  expect((await listSampleIdeas()).citations[0]).toMatchObject({
    titleId: 'handing-over',
    contentVersion: expect.any(String),
    chapter: 0,
    snippet: 'Delegate the outcome and leave the method alone.',
    cfiRange: expect.stringMatching(/^epubcfi\(/),
    idea: { isKey: true, headline: 'Be a lighthouse', question: 'What does a lighthouse do?', isAiDrafted: true },
  });
});

describe.each([
  ['a guest', listSampleIdeas],
  ['a member without a plan', async () => listIdeas(await editor.server.createMember())],
])('%s', (_caller, requestIdeas) => {
  test('gets the first two key ideas', async () => {
    expect(getIdeaIds(await requestIdeas())).toEqual(['idea-1', 'idea-2']);
  });

  test('gets only the section of each locked idea', async () => {
    expect((await requestIdeas()).lockedKeyIdeas).toEqual([LOCKED_IDEA, LOCKED_IDEA, LOCKED_IDEA]);
  });

  test('gets no passage of a locked idea', async () => {
    expect(JSON.stringify(await requestIdeas())).not.toMatch(new RegExp(GUIDE_QUOTATIONS.slice(2).join('|')));
  });

  test.each([{ isListed: false }, { sample: false }])('gets no guide text of a title with %j', async (body) => {
    await updateTitle(body);

    expect(JSON.stringify(await requestIdeas())).not.toContain(GUIDE_WORD);
  });
});

test('a subscriber gets no idea of an unlisted title', async () => {
  await updateTitle({ isListed: false });

  expect(getIdeaIds(await listIdeas(await editor.server.createMember({ plan: 'visionary' })))).toEqual([]);
});

test('a buyer keeps the ideas of an unlisted title', async () => {
  await updateTitle({ isListed: false });

  expect((await listIdeas(await createBuyer())).citations).toHaveLength(5);
});

test('an unknown item is not found', async () => {
  const request = editor.server.sendRequest(listSampleIdeasEndpoint, { params: { itemId: 'missing' } });

  await expect(request).rejects.toMatchObject({ status: 404 });
});
