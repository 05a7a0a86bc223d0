import { firestoreCounts, startCountingFirestoreCalls } from '@/benchmarks/api/firestore-counter';
import { lookUpItemRowsEndpoint, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import type { EndpointInput } from '@/domain/api/endpoint';
import { buildChapter } from '@/tests/support/companion-books';
import { buildCourseFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { publishDraft, setListing } from '../support/draft-items';
import { createTestEditor, type TestEditor } from '../support/test-editor';

type RowQuery = EndpointInput<typeof searchItemRowsEndpoint>['query'];

let editor: TestEditor;

const searchRows = (query: RowQuery) => editor.client.sendRequest(searchItemRowsEndpoint, { query });

beforeAll(async () => {
  editor = await createTestEditor();
  const chapters = [...GUIDED_CHAPTERS, buildChapter('Later', 'The cupboard is upstairs.')];
  const draftFields = { name: 'Été', authors: ['Tomás Bo'], guideFile: buildGuideFile() };
  await publishDraft(editor, 'draft', draftFields, buildEpub({ chapters }));
  const guidedEpub = buildEpub({ chapters: GUIDED_CHAPTERS });
  await publishDraft(editor, 'unlisted', { isDraft: false, guideFile: buildGuideFile() }, guidedEpub);
  await setListing(editor, ['unlisted'], false);
  editor.server.clock.advanceTime(1000);
  await editor.publishFiles(await buildCourseFiles());
});

test.each<[RowQuery, string[]]>([
  [{}, ['draft', 'coaching', 'unlisted']],
  [{ offset: 1, limit: 1 }, ['coaching']],
  [{ text: 'tomas ete' }, ['draft']],
  [{ status: 'unlisted' }, ['unlisted']],
  [{ format: 'course' }, ['coaching']],
  [{ authorId: 'tomas-bo' }, ['draft']],
  [{ coverage: 'none' }, ['coaching']],
  [{ coverage: 'partial' }, ['draft']],
  [{ coverage: 'complete' }, ['unlisted']],
])('the query %j returns %j', async (query, expectedIds) => {
  expect((await searchRows(query)).rows.map(({ id }) => id)).toEqual(expectedIds);
});

test('a row counts the sections that have ideas', async () => {
  expect((await searchRows({ status: 'draft' })).rows).toMatchObject([{ sectionCount: 2, guidedSectionCount: 1 }]);
});

test('the counts by status follow every filter except status', async () => {
  expect(await searchRows({ format: 'ebook', status: 'draft' })).toMatchObject({
    totalCount: 1,
    countByStatus: { draft: 1, listed: 0, unlisted: 1 },
  });
});

test('a lookup keeps the order of the IDs and omits an unknown one', async () => {
  const body = { itemIds: ['unlisted', 'unknown', 'draft'] };

  const { rows } = await editor.client.sendRequest(lookUpItemRowsEndpoint, { body });

  expect(rows.map(({ id }) => id)).toEqual(['unlisted', 'draft']);
});

test('a search of an unchanged catalog costs one read', async () => {
  await searchRows({});
  startCountingFirestoreCalls();
  const { readCount } = firestoreCounts;

  await searchRows({ text: 'ada' });

  expect(firestoreCounts.readCount - readCount).toBe(1);
});
