import type { CatalogFilters } from '@/domain/catalog/catalog-endpoints';
import { findSituation } from '@/domain/situations/taxonomy';
import { CatalogIndex } from '@/functions/src/catalog/catalog-index';
import { AuthorSearch } from '@/functions/src/catalog/search/author-search';
import { CatalogSearch } from '@/functions/src/catalog/search/catalog-search';
import subjects from '@/functions/src/catalog/search/subjects.json';
import { loadSampleItems } from '@/tests/support/sample-items';

let catalogSearch: CatalogSearch;
let authorSearch: AuthorSearch;

beforeAll(async () => {
  const sampleItems = await loadSampleItems();
  const catalog = new CatalogIndex(sampleItems.map(({ item }) => item));
  const outlines = new Map(sampleItems.map(({ outline }) => [outline.itemId, outline]));
  catalogSearch = new CatalogSearch(catalog.listedEntries, outlines);
  authorSearch = new AuthorSearch(catalog.listAuthors());
}, 60_000);

const searchIds = (text: string, filters?: CatalogFilters) =>
  catalogSearch.searchCatalog(text, filters).entries.map(({ id }) => id);
const findBestSection = (text: string) => catalogSearch.searchCatalog(text).sections[0]?.section;

describe('titles', () => {
  test.each([
    ['a subject', 'burnout', 'steady-under-load'],
    ['a subject that the classifier misreads', 'productivity', 'the-quiet-hour'],
    ['a misspelt subject', 'burnuot', 'steady-under-load'],
    ['an abbreviation', '1:1', 'better-one-to-ones'],
    ['a request', 'books about delegation', 'hand-it-over'],
    ['swapped letters', 'hnad it over', 'hand-it-over'],
    ['swapped letters that make another word', 'quite hour', 'the-quiet-hour'],
    ['an extra word', 'small promises summary', 'small-promises'],
    ['a name of stop words', 'what we will not do', 'what-we-will-not-do'],
    ['an unfinished name', 'say the h', 'say-the-hard-thing'],
    ['words of a synopsis', 'hospital winter', 'steady-under-load'],
    ['a word of a chapter name', 'whiteboard', 'the-long-middle'],
    ['a problem', 'my team keeps interrupting me', 'the-quiet-hour'],
  ])('puts the right title first for %s', (_description, text, expectedId) => {
    expect(searchIds(text)[0]).toBe(expectedId);
  });

  test('finds a book on leading a team for "leadership"', () => {
    expect(searchIds('leadership').slice(0, 3)).toContain('your-first-team');
  });

  test("finds only an author's items for their surname", () => {
    expect(searchIds('okoro').sort()).toEqual(['small-promises', 'steady-under-load']);
  });

  test.each(['asdfgh', 'banana bread recipe', 'stock options', 'fundraising', 'wealth management', '???'])(
    'finds nothing for "%s"',
    (text) => {
      expect(catalogSearch.searchCatalog(text)).toEqual({ entries: [], sections: [] });
    },
  );
});

describe('sections', () => {
  test('a chapter has its number, its reading time and its CFI', () => {
    expect(findBestSection('first thirty seconds')).toMatchObject({
      name: 'The First Thirty Seconds',
      number: 3,
      durationSec: 81,
      target: { kind: 'ebook', cfi: 'epubcfi(/6/8!/4)' },
    });
  });

  test("an audiobook's chapter opens at its second", () => {
    expect(findBestSection('put the day away')?.target).toEqual({ kind: 'audio', startSec: expect.closeTo(353.54) });
  });

  test('a situation finds a chapter whose name shares no word with it', () => {
    expect(findBestSection('micromanaging')?.name).toBe('Check Without Hovering');
  });

  test("a guide's words find its section", () => {
    expect(findBestSection('hints unread')?.name).toBe('Everyone Knows but Martin');
  });

  test('"1:1" finds the lessons on one-to-ones', () => {
    const { sections } = catalogSearch.searchCatalog('1:1');

    expect(sections.map(({ section }) => section.name)).toContain('Find a rhythm you can keep');
  });

  test('a filter applies to them', () => {
    const { sections } = catalogSearch.searchCatalog('difficult conversation', { format: 'course' });

    expect(new Set(sections.map(({ item }) => item.id))).toEqual(new Set(['feedback-that-lands']));
  });
});

test.each([
  ['a prefix', 'verh', ['Tomás Verhagen']],
  ['swapped letters', 'thronbury', ['Imani Thornbury']],
  ['the surname first', 'okoro anselm', ['Anselm Okoro']],
  ['an extra word', 'dr mei lindqvist', ['Mei Lindqvist']],
  ['an unknown name', 'zymurgy', []],
])('the author search handles %s', (_description, text, expectedNames) => {
  expect(authorSearch.searchAuthors(text).map(({ name }) => name)).toEqual(expectedNames);
});

test('every subject names situations of the taxonomy', () => {
  expect(subjects.flatMap(({ situationIds }) => situationIds).filter((id) => !findSituation(id))).toEqual([]);
});
