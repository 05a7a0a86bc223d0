import { publishGuideEndpoint } from '@/domain/admin/admin-endpoints';
import {
  discardGuideDraftEndpoint,
  getGuideDraftEndpoint,
  getSectionTextEndpoint,
  publishGuideDraftEndpoint,
  saveGuideDraftEndpoint,
} from '@/domain/guide/draft-endpoints';
import type { GuideDraft } from '@/domain/guide/guide-draft';
import { listSampleIdeasEndpoint } from '@/domain/guide/guide-endpoints';
import { buildChapter, MANAGING_CHAPTERS } from '@/tests/support/companion-books';
import type { EditorFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildDraft, buildGuideFile, GUIDE_QUOTATIONS, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const GUIDE = { 'study-guide.yaml': buildGuideFile() };

let editor: TestEditor;
let params = { itemId: '' };
let bookCount = 0;

beforeAll(async () => {
  editor = await createTestEditor();
});

beforeEach(() => {
  bookCount += 1;
  params = { itemId: `book-${bookCount}` };
});

function publishBook(otherFiles: EditorFiles = {}, chapters = GUIDED_CHAPTERS) {
  return editor.publishFiles({
    'book.epub': buildEpub({ chapters }),
    'title.yaml': `id: ${params.itemId}`,
    ...otherFiles,
  });
}

const getState = () => editor.client.sendRequest(getGuideDraftEndpoint, { params });

async function saveDraft(draft: GuideDraft, revision?: string) {
  const body = { draft, expectedRevision: revision ?? (await getState()).revision };
  return editor.client.sendRequest(saveGuideDraftEndpoint, { params, body });
}

async function publishDraft(revision?: string) {
  const body = { expectedRevision: revision ?? (await getState()).revision };
  return editor.client.sendRequest(publishGuideDraftEndpoint, { params, body });
}

function publishGuideFile() {
  return editor.client.sendRequest(publishGuideEndpoint, { params, body: { guideFile: buildGuideFile() } });
}

async function listMemberHeadlines() {
  const { citations } = await editor.server.sendRequest(listSampleIdeasEndpoint, { params });
  return citations.map(({ idea }) => idea.headline);
}

describe('a title without a guide', () => {
  beforeEach(() => publishBook());

  test('has an empty draft and its chapters', async () => {
    expect(await getState()).toMatchObject({
      status: 'none',
      draft: { sections: [] },
      itemSections: [{ name: 'Letting Go' }],
    });
  });

  test('stores an incomplete draft', async () => {
    await saveDraft(buildDraft({ headline: '' }));

    expect(await getState()).toMatchObject({ status: 'changed', draft: buildDraft({ headline: '' }) });
  });

  test('shows members nothing of a draft', async () => {
    await saveDraft(buildDraft());

    expect(await listMemberHeadlines()).toEqual([]);
  });

  test('publishes a guide with one idea', async () => {
    await saveDraft(buildDraft());

    await publishDraft();

    expect(await listMemberHeadlines()).toEqual(['Name the result']);
  });

  test('returns the current revision from publishing', async () => {
    await saveDraft(buildDraft());

    const { revision } = await publishDraft();

    expect(await getState()).toMatchObject({ status: 'published', revision });
  });

  test('publishes nothing of a draft with a problem', async () => {
    await saveDraft(buildDraft({ action: '' }));

    expect((await publishDraft()).problems).toMatchObject([{ field: 'action' }]);
    expect(await listMemberHeadlines()).toEqual([]);
  });

  test('refuses to overwrite the draft of another editor', async () => {
    const { revision } = await getState();
    await saveDraft(buildDraft({ headline: 'First' }), revision);

    await expect(saveDraft(buildDraft({ headline: 'Second' }), revision)).rejects.toMatchObject({
      code: 'revision_conflict',
    });
  });

  test('accepts a repeated save', async () => {
    const { revision } = await getState();
    const expectedResult = await saveDraft(buildDraft(), revision);

    expect(await saveDraft(buildDraft(), revision)).toEqual(expectedResult);
  });

  test('refuses to publish a draft that another editor has changed', async () => {
    const { revision } = await saveDraft(buildDraft());
    await saveDraft(buildDraft({ headline: 'Unreviewed' }));

    await expect(publishDraft(revision)).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  test('marks a draft as outdated when the command publishes a guide', async () => {
    await saveDraft(buildDraft());

    await publishGuideFile();

    expect(await getState()).toMatchObject({ status: 'outdated', draft: buildDraft() });
  });

  test('opens the guide that the command published after the site', async () => {
    await saveDraft(buildDraft());
    await publishDraft();

    await publishGuideFile();

    expect(await getState()).toMatchObject({ status: 'published', draft: { summary: 'The book of the lighthouse.' } });
  });
});

describe('a guide from YAML', () => {
  beforeEach(() => publishBook(GUIDE));

  test('is unchanged when the site publishes it as it is', async () => {
    const { guideHash } = await editor.getTitle(params.itemId);

    await publishDraft();

    expect(await editor.getTitle(params.itemId)).toMatchObject({ guideHash });
  });

  test('opens with an idea whose quotation has left the text', async () => {
    await publishBook({}, [buildChapter('Letting Go', ...GUIDE_QUOTATIONS.slice(1))]);

    const { draft, hiddenIdeaIds } = await getState();

    expect(hiddenIdeaIds).toEqual(['idea-1']);
    expect(draft.sections[0]?.ideas).toHaveLength(5);
  });

  test('returns after the draft is discarded', async () => {
    const { revision } = await saveDraft(buildDraft());

    await editor.client.sendRequest(discardGuideDraftEndpoint, { params, query: { expectedRevision: revision } });

    expect(await getState()).toMatchObject({ status: 'published', draft: { summary: 'The book of the lighthouse.' } });
  });
});

describe('the text of a section', () => {
  const getText = (sectionIndex: number) =>
    editor.client.sendRequest(getSectionTextEndpoint, { params: { ...params, sectionIndex } });

  beforeEach(() => publishBook({}, MANAGING_CHAPTERS));

  test('holds the paragraphs of that chapter only', async () => {
    expect((await getText(1)).paragraphs.map(({ text }) => text)).toEqual([
      'Keeping Cool',
      'Never make a decision in anger, because the anger passes and the decision stays.',
      'Honour the quiet colleague who brings you an unwelcome fact.',
      'The lifts stop at six.',
    ]);
  });

  test('suggests a key sentence', async () => {
    expect((await getText(2)).suggestedQuotations).toContain(
      'Trust grows each time a manager keeps a small promise to the team.',
    );
  });

  test('suggests its situation', async () => {
    expect((await getText(0)).suggestedSituationIds).toContain('choose-handover');
  });

  test('is refused for an unknown index', async () => {
    await expect(getText(9)).rejects.toMatchObject({ status: 404 });
  });
});
