import { firestoreCounts, startCountingFirestoreCalls } from '@/benchmarks/api/firestore-counter';
import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { publishStorefrontEndpoint } from '@/domain/storefront/definition-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { buildTitle } from '@/tests/support/catalog-builders';
import { buildCourseFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const STOREFRONT_YAML = `
featured: { item: ${TITLE_ID}, tagline: Let go of one task. }
shelves:
  - { id: basics, name: The basics, description: Start here., items: [coaching, ${TITLE_ID}] }
situationPages:
  - id: too-busy
    name: Too busy to lead
    shortName: Too busy
    situations: [do-it-myself]
    groups:
      - name: First
        steps:
          - { item: ${TITLE_ID}, section: the brief }
          - { item: coaching, section: Then Listen }
`;

let editor: TestEditor;

/** `sentenceCountByName` has the chapters in order. */
function publishTitle(sentenceCountByName: Record<string, number>) {
  const chapters = Object.entries(sentenceCountByName).map(([name, sentenceCount]) => ({
    name,
    body: `<p>${'Hand the whole job over to one person. '.repeat(sentenceCount)}</p>`,
  }));
  return editor.publishFiles({ 'book.epub': buildEpub({ chapters }) });
}

async function publishStorefront(yaml = STOREFRONT_YAML) {
  const [result] = await editor.publishFiles({ 'storefront.yaml': yaml });
  return result;
}

function setTitleListed(isListed: boolean) {
  return editor.client.sendRequest(updateTitleEndpoint, { params: { itemId: TITLE_ID }, body: { isListed } });
}

const getStorefront = () => editor.server.sendRequest(getStorefrontEndpoint, {});
const getSteps = async () => (await getStorefront()).situationPages.flatMap((page) => page.steps);
const getStepNames = async () => (await getSteps()).map((step) => step.section.name);

beforeAll(startCountingFirestoreCalls);

beforeEach(async () => {
  editor = await createTestEditor();
  await publishTitle({ 'The Cost': 40, 'The Brief': 60, 'The Check': 80 });
  await editor.publishFiles(await buildCourseFiles());
});

test('the storefront is empty until an editor publishes one', async () => {
  expect(await getStorefront()).toEqual({ featured: null, shelves: [], situationPages: [] });
});

test('a member who is not an editor cannot publish', async () => {
  const member = await editor.server.createMember({ plan: 'visionary' });

  const response = editor.server.sendRequest(publishStorefrontEndpoint, { body: {} }, member);

  await expect(response).rejects.toMatchObject({ status: 403 });
});

test('the command reports the length of each page', async () => {
  expect(await publishStorefront()).toMatchObject({
    outcome: 'created',
    details: ['shelves: 1, situation pages: 1', 'Too busy to lead: 2 steps · 2 min'],
  });
});

test.each([
  [
    'items: [coaching',
    'items: [coachng',
    'shelf "basics": no title or course has the ID "coachng". Did you mean "coaching"?',
  ],
  [
    'the brief',
    'The Briefing',
    `step 1: "${TITLE_ID}" has no chapter or lesson named "The Briefing". Did you mean "The Brief"?`,
  ],
  ['do-it-myself', 'doing-it-myself', '"doing-it-myself" is not a situation. Did you mean "do-it-myself"'],
  ['items: [coaching', 'items: [coaching, coaching', 'line 4: "items": "coaching" occurs twice; remove or change one'],
  ['shortName: Too busy', '', 'line 6: "shortName" is missing'],
])('replacing "%s" with "%s" is refused with the fix', async (text, replacement, expectedMessage) => {
  expect(await publishStorefront(STOREFRONT_YAML.replace(text, replacement))).toMatchObject({
    outcome: 'failed',
    message: expect.stringContaining(expectedMessage),
  });
});

describe('with a published storefront', () => {
  beforeEach(async () => {
    await publishStorefront();
    await getStorefront();
  });

  test('a guest receives it resolved, in the editor’s order', async () => {
    expect(await getStorefront()).toMatchObject({
      featured: { item: { name: 'Handing Over' }, tagline: 'Let go of one task.' },
      shelves: [{ name: 'The basics', items: [{ id: 'coaching' }, { id: TITLE_ID }] }],
      situationPages: [
        {
          name: 'Too busy to lead',
          steps: [
            { groupName: 'First', section: { name: 'The Brief', target: { kind: 'ebook' } } },
            { groupName: 'First', section: { name: 'Then Listen', target: { kind: 'lesson' } } },
          ],
        },
      ],
    });
  });

  test('a warm instance serves the next publication', async () => {
    await publishStorefront(STOREFRONT_YAML.replace('The basics', 'Essentials'));

    expect((await getStorefront()).shelves[0]?.name).toBe('Essentials');
  });

  test('a refused publication leaves it unchanged', async () => {
    await publishStorefront('featured: { item: missing, tagline: Gone. }');

    expect((await getStorefront()).featured?.item.id).toBe(TITLE_ID);
  });

  test('an unlisted item is omitted everywhere', async () => {
    await setTitleListed(false);

    expect(await getStorefront()).toMatchObject({
      featured: null,
      shelves: [{ items: [{ id: 'coaching' }] }],
      situationPages: [{ steps: [{ item: { id: 'coaching' } }] }],
    });
  });

  test('a relisted item returns', async () => {
    await setTitleListed(false);
    await getStorefront();

    await setTitleListed(true);

    expect(await getStepNames()).toEqual(['The Brief', 'Then Listen']);
  });

  test('a step keeps its ID and follows its chapter when a new version moves it', async () => {
    const [step] = await getSteps();

    await publishTitle({ Preface: 10, 'The Cost': 40, 'The Brief': 90, 'The Check': 80 });

    expect((await getSteps())[0]).toMatchObject({ id: step?.id, section: { name: 'The Brief', index: 2 } });
  });

  test('a step follows a renamed chapter', async () => {
    await publishTitle({ 'The Cost': 40, 'Five Lines': 60, 'The Check': 80 });

    expect(await getStepNames()).toEqual(['Five Lines', 'Then Listen']);
  });

  test('a step whose chapter was removed is omitted', async () => {
    await publishTitle({ 'The Cost': 40, 'The Check': 80 });

    expect(await getStepNames()).toEqual(['Then Listen']);
  });

  test('a step follows a renamed lesson', async () => {
    const files = await buildCourseFiles(['Ask First', 'Now Listen, id: then-listen']);
    await editor.publishFiles(files);

    expect(await getStepNames()).toEqual(['The Brief', 'Now Listen']);
  });

  test.each([
    [{ text: 'I do everything myself' }, 'too-busy'],
    [{ text: 'busy' }, 'too-busy'],
    [{ text: 'busy', format: 'course' }, undefined],
    [{ text: 'salary bands' }, undefined],
  ] as const)('the search %j offers the page %s', async (query, expectedId) => {
    expect((await editor.server.sendRequest(searchCatalogEndpoint, { query })).situationPage?.id).toBe(expectedId);
  });

  test('Home and Catalog cost a guest three reads on a warm instance with 100 more titles', async () => {
    await editor.server.catalog.saveItems(
      Array.from({ length: 100 }, (_, index) => buildTitle({ id: `title-${index}` })),
    );
    await getStorefront();
    const readCountBefore = firestoreCounts.readCount;

    await getStorefront();
    await editor.server.sendRequest(searchCatalogEndpoint, { query: {} });
    await getStorefront();

    expect(firestoreCounts.readCount - readCountBefore).toBe(3);
  });
});
