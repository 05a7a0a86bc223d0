import { selectCovers } from '@/services/storefront/select-covers';
import { buildTitle } from '@/tests/support/catalog-builders';

function selectCoverIds(idLists: string[][], shownIds: string[] = []) {
  const buildItems = (ids: string[]) => ids.map((id) => buildTitle({ id }));
  return selectCovers(idLists.map(buildItems), 2, buildItems(shownIds)).map((items) =>
    items.map(({ id }) => id).join(''),
  );
}

test('skips a cover that an earlier list has', () => {
  expect(selectCoverIds([[...'ax'], [...'bxy']])).toEqual(['ax', 'by']);
});

test('skips a cover that leads a later list', () => {
  expect(selectCoverIds([[...'abx'], [...'b']])).toEqual(['ax', 'b']);
});

test('keeps only the first cover when the screen already shows every item', () => {
  expect(selectCoverIds([[...'ax']], [...'ax'])).toEqual(['a']);
});
