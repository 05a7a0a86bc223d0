import { buildSampleCatalog } from '@/dev/sample-catalog/build-sample-catalog';
import { publishSampleCatalog } from '@/dev/seed/publish-sample-catalog';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { getPathwayRulesEndpoint, publishPathwayRulesEndpoint } from '@/domain/pathway/rules-endpoints';
import { isSectionFree } from '@/domain/sample/sample-sections';
import { formatPageDuration } from '@/domain/storefront/storefront';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { publishSources, type SourceResult } from '@/publishing/pipeline/publish-sources';
import { formatSummary } from '@/publishing/pipeline/report';
import { findSources } from '@/publishing/sources/find-sources';
import { writeEditorFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

jest.setTimeout(180_000);

let editor: TestEditor;
let firstResults: SourceResult[];

async function publishSampleDirectory() {
  const directory = writeEditorFiles({});
  await buildSampleCatalog(directory);
  return publishSources(await findSources([directory]), { client: editor.client });
}

beforeAll(async () => {
  editor = await createTestEditor();
  firstResults = await publishSampleDirectory();
});

test('one run publishes the topics, the 5 authors, 12 titles, 2 courses, the rules and the storefront', () => {
  expect(formatSummary(firstResults)).toBe('Summary: 22 created');
});

test('a second run changes nothing', async () => {
  expect(formatSummary(await publishSampleDirectory())).toBe('Summary: 22 unchanged');
});

test('starting the development server on data without a storefront keeps the published rules', async () => {
  const { client, publishFiles } = await createTestEditor();
  const sampleRules = await editor.client.sendRequest(getPathwayRulesEndpoint, {});
  await publishFiles({ 'book.epub': buildEpub() });
  const rules = [{ itemId: 'handing-over-ada-stone', reason: 'Start here.' }];
  await client.sendRequest(publishPathwayRulesEndpoint, { body: { ...sampleRules, rules } });

  await publishSampleCatalog(client);

  expect((await client.sendRequest(getPathwayRulesEndpoint, {})).rules).toEqual(rules);
});

describe('the sample storefront', () => {
  const getStorefront = () => editor.server.sendRequest(getStorefrontEndpoint, {});

  test('has eight situation pages of about 20 minutes', async () => {
    const { situationPages } = await getStorefront();

    expect(situationPages.map(formatPageDuration)).toEqual(
      Array(8).fill(expect.stringMatching(/^(1[5-9]|2[0-5]) min$/)),
    );
  });

  test('starts every page with a free sample', async () => {
    const { situationPages } = await getStorefront();

    expect(situationPages.filter(({ steps }) => !isSectionFree(steps[0]!))).toEqual([]);
  });

  test.each([
    ['difficult conversation', 'hard-conversation'],
    ['delegation', 'doing-it-all'],
    ['I do everything myself', 'doing-it-all'],
    ['indecisive', 'stuck-decision'],
    ['too many meetings', 'no-time-to-think'],
    ['new manager', 'newly-in-charge'],
    ['burnout', 'running-on-empty'],
    ['interview questions', 'hiring'],
    ['resistance to change', 'stalled-change'],
    ['Imani Thornbury', undefined],
    ['small promises', undefined],
    ['fundraising', undefined],
    ['resume tips', undefined],
  ])('the search "%s" offers the page %s', async (text, expectedId) => {
    const { situationPage } = await editor.server.sendRequest(searchCatalogEndpoint, { query: { text } });

    expect(situationPage?.id).toBe(expectedId);
  });

  test('does not replace an editor’s storefront when the development server starts again', async () => {
    await editor.publishFiles({ 'storefront.yaml': 'featured: { item: hand-it-over, tagline: Let go. }' });

    await publishSampleCatalog(editor.client);

    expect((await getStorefront()).featured?.tagline).toBe('Let go.');
  });
});
