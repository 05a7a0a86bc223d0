import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { listRelatedItemsEndpoint } from '@/domain/catalog/catalog-endpoints';
import { createOutline } from '@/functions/src/catalog/outline';

import { buildTitle } from '../../support/catalog-builders';
import { buildGuide, buildIdea } from '../../support/review-device';
import { createTestServer } from '../support/test-server';

const UNRELATED = { authors: [{ id: 'other', name: 'Other Author' }], topics: ['Strategy'] };

const server = createTestServer();

const listRelatedItems = (itemId: string) => server.sendRequest(listRelatedItemsEndpoint, { params: { itemId } });

function createOutlineOnMicromanaging(item: TitleOrCourse) {
  const guide = buildGuide([buildIdea(1)]);
  const sections = guide.sections.map((section) => ({ ...section, situations: ['micromanaging'] }));
  return createOutline(item, { ...guide, sections });
}

beforeAll(async () => {
  const guidedItems = [buildTitle(), buildTitle({ ...UNRELATED, id: 'same-situation' })];
  const otherItems = [
    buildTitle({ ...UNRELATED, id: 'same-author', authors: buildTitle().authors }),
    buildTitle({ ...UNRELATED, id: 'same-topic', topics: buildTitle().topics }),
    buildTitle({ ...UNRELATED, id: 'unrelated' }),
    buildTitle({ id: 'unlisted', isListed: false }),
  ];
  await server.catalog.saveItems([...guidedItems, ...otherItems], guidedItems.map(createOutlineOnMicromanaging));
});

test('lists listed items by shared situations, then topics, then authors', async () => {
  const { items } = await listRelatedItems('test-title');

  expect(items.map(({ id }) => id)).toEqual(['same-situation', 'same-topic', 'same-author']);
});

test('a warm instance does not use Firestore', async () => {
  await listRelatedItems('test-title');
  const { firestore } = server.dependencies;
  const spies = [jest.spyOn(firestore, 'doc'), jest.spyOn(firestore, 'collection')];

  await listRelatedItems('same-topic');

  expect(spies.flatMap((spy): unknown[] => spy.mock.calls)).toEqual([]);
});

test('a warm instance knows an item that was published since', async () => {
  await listRelatedItems('test-title');
  await server.catalog.saveItems([buildTitle({ id: 'new', authors: [], topics: ['Hiring'] })]);

  expect(await listRelatedItems('new')).toEqual({ items: [] });
});

test('an unknown item is not found', async () => {
  await expect(listRelatedItems('missing')).rejects.toMatchObject({ status: 404 });
});
