import { searchHighlights } from '@/services/library/highlight-search';

import { buildTitle } from '../../support/catalog-builders';
import { buildHighlight } from '../../support/record-builders';

const itemById = new Map([['test-title', buildTitle()]]);
const highlights = [
  buildHighlight({ id: 'a', text: 'Don’t hire for the résumé.', note: 'Tell Priya' }),
  buildHighlight({ id: 'b', text: 'Hire slowly—decide once.', titleId: 'other-title', chapterName: 'Panels' }),
];

test.each([
  ['any case', 'HIRE', ['a', 'b']],
  ['words in any order', 'once hire', ['b']],
  ['text typed without accents or curly apostrophes', "don't resume", ['a']],
  ['pasted text with its punctuation', '“slowly - decide”', ['b']],
  ['the note', 'priya', ['a']],
  ['the chapter', 'panels', ['b']],
  ['the author together with the text', 'stone hire', ['a']],
  ['everything for blank text', '  ', ['a', 'b']],
  ['nothing when one word is absent', 'hire zymurgy', []],
])('matches %s', (_name, query, expectedIds) => {
  expect(searchHighlights(highlights, query, itemById).map(({ id }) => id)).toEqual(expectedIds);
});
