import {
  getShelvesEndpoint,
  getSituationPagesEndpoint,
  listStepOptionsEndpoint,
  saveShelvesEndpoint,
  saveSituationPagesEndpoint,
} from '@/domain/storefront/curation-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';

let editor: TestEditor;

function publishTitle(...chapterNames: string[]) {
  const body = `<p>${'Hand the whole job over to one person. '.repeat(60)}</p>`;
  return editor.publishFiles({ 'book.epub': buildEpub({ chapters: chapterNames.map((name) => ({ name, body })) }) });
}

function saveShelf(name: string, expectedRevision?: string, items = [TITLE_ID]) {
  const shelves = [{ id: 'basics', name, description: 'Start here.', items }];
  return editor.client.sendRequest(saveShelvesEndpoint, { body: { shelves, expectedRevision } });
}

function savePage(sectionNames: string[], expectedRevision?: string) {
  const groups = [{ name: 'First', steps: sectionNames.map((section) => ({ item: TITLE_ID, section })) }];
  const situationPages = [{ id: 'busy', name: 'Too busy to lead', shortName: 'Too busy', groups }];
  return editor.client.sendRequest(saveSituationPagesEndpoint, { body: { situationPages, expectedRevision } });
}

async function listStepNames() {
  const { options } = await editor.client.sendRequest(listStepOptionsEndpoint, { params: { itemId: TITLE_ID } });
  return options.map((option) => option.stepNames);
}

const getShelvesRevision = async () => (await editor.client.sendRequest(getShelvesEndpoint, {})).revision;
const getPagesRevision = async () => (await editor.client.sendRequest(getSituationPagesEndpoint, {})).revision;
const getStorefront = () => editor.server.sendRequest(getStorefrontEndpoint, {});
const getSteps = async () => (await getStorefront()).situationPages.flatMap((page) => page.steps);

beforeEach(async () => {
  editor = await createTestEditor();
  await publishTitle('The Cost', 'The Brief', 'The Check');
});

describe('saving the shelves', () => {
  test('creates the first storefront', async () => {
    await saveShelf('The basics', await getShelvesRevision());

    expect((await getStorefront()).shelves).toMatchObject([{ name: 'The basics', items: [{ id: TITLE_ID }] }]);
  });

  test('returns the revision for the next save', async () => {
    const { revision } = await saveShelf('The basics');

    await expect(saveShelf('Begin here', revision)).resolves.toBeDefined();
  });

  test('removes the featured title when the request has none', async () => {
    await editor.publishFiles({ 'storefront.yaml': `featured: { item: ${TITLE_ID}, tagline: Let go. }` });

    await saveShelf('The basics');

    expect((await getStorefront()).featured).toBeNull();
  });

  test('is refused after the command changed them', async () => {
    const revision = await getShelvesRevision();
    await editor.publishFiles({ 'storefront.yaml': `featured: { item: ${TITLE_ID}, tagline: Let go. }` });

    await expect(saveShelf('The basics', revision)).rejects.toMatchObject({ status: 409, code: 'revision_conflict' });
  });

  test('accepts one of two concurrent changes', async () => {
    const revision = await getShelvesRevision();

    const results = await Promise.allSettled([saveShelf('Mine', revision), saveShelf('Yours', revision)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('keeps situation pages that were saved since the shelves were read', async () => {
    const revision = await getShelvesRevision();
    await savePage(['The Brief']);

    await saveShelf('The basics', revision);

    expect(await getSteps()).toMatchObject([{ section: { name: 'The Brief' } }]);
  });

  test('names the field of an unknown item', async () => {
    await expect(saveShelf('The basics', undefined, [TITLE_ID, 'missing'])).rejects.toMatchObject({
      status: 422,
      fieldPaths: ['shelves.0.items.1'],
    });
  });
});

describe('saving the situation pages', () => {
  test('keeps shelves that were saved since the pages were read', async () => {
    const revision = await getPagesRevision();
    await saveShelf('The basics');

    await savePage(['The Brief'], revision);

    expect((await getStorefront()).shelves).toMatchObject([{ name: 'The basics' }]);
  });

  test('is refused after another editor changed them', async () => {
    const revision = await getPagesRevision();
    await savePage(['The Brief']);

    await expect(savePage(['The Cost'], revision)).rejects.toMatchObject({ status: 409, code: 'revision_conflict' });
  });

  test('names the field of a step whose chapter does not exist', async () => {
    await expect(savePage(['The Brief', 'The End'])).rejects.toMatchObject({
      status: 422,
      fieldPaths: ['situationPages.0.groups.0.steps.1'],
    });
  });

  test('keeps the step of a renamed chapter, with its ID', async () => {
    await savePage(['The Brief']);
    const [step] = await getSteps();
    await publishTitle('The Cost', 'The Handover', 'The Check');

    await savePage(['The Brief', 'The Cost']);

    expect((await getSteps())[0]).toMatchObject({ id: step?.id, section: { name: 'The Handover' } });
  });

  test('is not blocked by a stored step whose chapter was removed', async () => {
    await savePage(['The Brief']);
    await publishTitle('The Cost', 'The Check');

    await savePage(['The Brief', 'The Cost']);

    expect(await getSteps()).toMatchObject([{ section: { name: 'The Cost' } }]);
  });
});

describe('the step options of a title', () => {
  test('are its chapters, of which the first is free', async () => {
    expect(await editor.client.sendRequest(listStepOptionsEndpoint, { params: { itemId: TITLE_ID } })).toMatchObject({
      options: [
        { stepNames: ['The Cost'], isFree: true },
        { stepNames: ['The Brief'], isFree: false },
        { stepNames: ['The Check'], isFree: false },
      ],
    });
  });

  test('offer a renamed chapter under the name that its stored step has', async () => {
    await savePage(['The Brief']);
    await publishTitle('The Cost', 'The Handover', 'The Check');

    expect(await listStepNames()).toEqual([['The Cost'], ['The Brief'], ['The Check']]);
  });

  test('have no name for chapters that cannot be told apart', async () => {
    await publishTitle('The Cost', 'Summary', 'Summary');

    expect(await listStepNames()).toEqual([['The Cost'], [], []]);
  });
});
