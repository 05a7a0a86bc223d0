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

test('a warm instance drops an item that was just unlisted', async () => {
  const hiringTitle = buildTitle({ id: 'hiring', authors: [], topics: ['Hiring'] });
  await server.catalog.saveItems([hiringTitle, { ...hiringTitle, id: 'withdrawn' }]);
  await listRelatedItems('hiring');

  await server.catalog.saveItems([{ ...hiringTitle, id: 'withdrawn', isListed: false }]);

  expect(await listRelatedItems('hiring')).toEqual({ items: [] });
});

test('an unknown item is not found', async () => {
  await expect(listRelatedItems('missing')).rejects.toMatchObject({ status: 404 });
});
