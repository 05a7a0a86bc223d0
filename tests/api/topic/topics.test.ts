import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { listTopicsEndpoint, searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { getEditableTopicsEndpoint, getTopicListEndpoint, publishTopicListEndpoint } from '@/domain/topic/topic-list';
import { buildCourse, buildTitle } from '@/tests/support/catalog-builders';
import { buildCourseFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createReleaseServer } from '../support/release-server';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const EPUB = buildEpub({ metadata: '<dc:subject>Antarctica</dc:subject><dc:subject>Resilience</dc:subject>' });

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

const publishTopics = (topics: string) => editor.publishFiles({ 'topics.yaml': `topics: [${topics}]` });
const publishTitle = (yaml = '') => editor.publishFiles({ 'book.epub': EPUB, 'title.yaml': `id: south\n${yaml}` });
const getTitleTopics = async () => (await editor.getTitle('south')).topics;

async function listFilterTopics() {
  return (await editor.server.sendRequest(listTopicsEndpoint, {})).topics.map(({ name }) => name);
}

describe("an EPUB's subjects", () => {
  test('are not topics while no list is published', async () => {
    await publishTitle();

    expect(await getTitleTopics()).toEqual([]);
  });

  test('are topics when they are on the list', async () => {
    await publishTopics('Resilience, Trust');

    await publishTitle();

    expect(await getTitleTopics()).toEqual(['Resilience']);
  });

  test('are not used when title.yaml states topics', async () => {
    await publishTopics('Resilience, Trust');

    await publishTitle('topics: [Trust]');

    expect(await getTitleTopics()).toEqual(['Trust']);
  });

  test('are printed as suggestions', async () => {
    expect(await publishTitle()).toMatchObject([
      {
        details: expect.arrayContaining([
          'suggested topics: Antarctica, Resilience (only those in topics.yaml are used)',
        ]),
      },
    ]);
  });
});

describe('a stated topic', () => {
  const MESSAGE = 'topics: "Sailing" must be added to topics.yaml first. The published list has: Resilience, Trust';

  beforeEach(() => publishTopics('Resilience, Trust'));

  test("takes the list's spelling", async () => {
    await publishTitle('topics: [trust]');

    expect(await getTitleTopics()).toEqual(['Trust']);
  });

  test('is refused in title.yaml when it is not on the list', async () => {
    expect(await publishTitle('topics: [Trust, Sailing]')).toMatchObject([{ outcome: 'failed', message: MESSAGE }]);
  });

  test('is refused in course.yaml when it is not on the list', async () => {
    const files = await buildCourseFiles();

    const results = await editor.publishFiles({ ...files, 'course.yaml': `${files['course.yaml']}\ntopics: Sailing` });

    expect(results).toMatchObject([{ outcome: 'failed', message: MESSAGE }]);
  });

  test('is refused in an update when it is not on the list', async () => {
    await publishTitle();
    const request = { params: { itemId: 'south' }, body: { topics: ['Sailing'] } };

    await expect(editor.client.sendRequest(updateTitleEndpoint, request)).rejects.toMatchObject({ message: MESSAGE });
  });

  test('is accepted when the same run adds it to the list', async () => {
    await editor.publishFiles({
      'south/book.epub': EPUB,
      'south/title.yaml': 'id: south\ntopics: [Sailing]',
      'topics.yaml': 'topics: [Sailing]',
    });

    expect(await getTitleTopics()).toEqual(['Sailing']);
  });
});

describe('publishing a list', () => {
  beforeEach(() =>
    editor.server.catalog.saveItems([
      buildTitle({ id: 'south', topics: ['Antarctica', 'Resilience'] }),
      buildCourse({ topics: ['Travel'] }),
    ]),
  );

  test('removes other topics from the filter', async () => {
    await publishTopics('Resilience, Trust');

    expect(await listFilterTopics()).toEqual(['Resilience']);
  });

  test('removes other topics from a published item', async () => {
    await publishTopics('Resilience, Trust');

    expect(await getTitleTopics()).toEqual(['Resilience']);
  });

  test('removes other topics from the search', async () => {
    await publishTopics('Resilience, Trust');

    expect(await editor.searchItemIds('Antarctica')).toEqual([]);
  });

  test('tells the editor what it changed', async () => {
    expect(await publishTopics('Resilience')).toMatchObject([
      { details: ['1 topic', 'changed the topics of 2 items', 'no longer shown: Antarctica, Travel'] },
    ]);
  });

  test('restores a topic that an earlier list left out', async () => {
    await publishTopics('Trust');

    await publishTopics('Resilience, Trust');

    expect(await getTitleTopics()).toEqual(['Resilience']);
  });

  test('reaches more items than one transaction holds', async () => {
    await editor.server.catalog.saveItems(
      Array.from({ length: 60 }, (_value, index) => buildTitle({ id: `t${index}` })),
    );

    await publishTopics('Resilience');

    expect(await listFilterTopics()).toEqual(['Resilience']);
  });

  test('is refused when a topic is repeated', async () => {
    expect(await publishTopics('Trust, trust')).toMatchObject([
      { outcome: 'failed', message: expect.stringContaining('"trust" is listed twice') },
    ]);
  });

  test('lets the editor read it back', async () => {
    await publishTopics('Trust, Focus');

    expect(await editor.client.sendRequest(getTopicListEndpoint, {})).toEqual({ topics: ['Trust', 'Focus'] });
  });
});

describe('editing the list in the site', () => {
  const renames = [{ oldName: 'Resilience', newName: 'Grit' }];
  const getEditableTopics = () => editor.client.sendRequest(getEditableTopicsEndpoint, {});
  const saveTopics = (topics: string[], expectedRevision: string) =>
    editor.client.sendRequest(publishTopicListEndpoint, { body: { topics, renames, expectedRevision } });

  beforeEach(() =>
    editor.server.catalog.saveItems([
      buildTitle({ id: 'south', topics: ['Resilience', 'Antarctica'] }),
      buildCourse({ topics: ['resilience'], isListed: false }),
    ]),
  );

  test('starts from the topics that items have while no list is published', async () => {
    expect((await getEditableTopics()).topics).toEqual([
      { name: 'Antarctica', itemCount: 1 },
      { name: 'Resilience', itemCount: 2 },
    ]);
  });

  test('counts the items of each listed topic', async () => {
    await publishTopics('Trust, Resilience');

    expect((await getEditableTopics()).topics).toEqual([
      { name: 'Trust', itemCount: 0 },
      { name: 'Resilience', itemCount: 2 },
    ]);
  });

  test('gives the items of a renamed topic the new name', async () => {
    await saveTopics(['Antarctica', 'Grit'], (await getEditableTopics()).revision);

    expect(await getTitleTopics()).toEqual(['Grit', 'Antarctica']);
  });

  test('is refused after the command changed the list', async () => {
    const { revision } = await getEditableTopics();
    await publishTopics('Trust');

    await expect(saveTopics(['Grit'], revision)).rejects.toMatchObject({ status: 409, code: 'revision_conflict' });
  });

  test('accepts a repeated request', async () => {
    const { revision } = await getEditableTopics();
    await saveTopics(['Grit'], revision);

    expect(await saveTopics(['Grit'], revision)).toMatchObject({ outcome: 'unchanged' });
  });
});

describe('a catalog of release 1.0', () => {
  beforeEach(async () => {
    editor = await createTestEditor((await createReleaseServer()).server);
  });

  test('keeps its topics until a list is published', async () => {
    const { items } = await editor.server.sendRequest(searchCatalogEndpoint, { query: { topic: 'Delegation' } });

    expect(items).toMatchObject([{ id: 'handing-over' }]);
  });

  test('loses the topics that the list omits', async () => {
    await publishTopics('Trust');

    expect(await listFilterTopics()).toEqual([]);
  });
});
