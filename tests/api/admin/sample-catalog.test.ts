import { publishSources, type SourceResult } from '@/admin/publishing/publish-sources';
import { formatSummary } from '@/admin/publishing/report';
import { findSources } from '@/admin/sources/find-sources';
import { buildSampleCatalog } from '@/dev/sample-catalog/build-sample-catalog';
import { writeEditorFiles } from '@/tests/support/editor-files';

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

test('one run publishes the 5 authors, 12 titles, 2 courses and the rules', () => {
  expect(formatSummary(firstResults)).toBe('Summary: 20 created');
});

test('a second run changes nothing', async () => {
  expect(formatSummary(await publishSampleDirectory())).toBe('Summary: 20 unchanged');
});
