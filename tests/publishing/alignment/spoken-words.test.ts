import { listSpokenPhrases, listSpokenWords } from '@/publishing/alignment/spoken-words';

test.each([
  ['splits words at punctuation', '“Go—now,” he said.', ['go', 'now', 'he', 'said']],
  ['keeps a typographic apostrophe in its word', 'Don’t', ["don't"]],
  ['removes accents and soft hyphens', 'Café lea\u00adder', ['cafe', 'leader']],
  ['keeps numbers whole', '$1,200.50 on the 21st.', ['$1,200.50', 'on', 'the', '21st']],
  ['spells symbols out', '5% & more', ['5', 'percent', 'and', 'more']],
  ['converts a heading that is a Roman numeral', 'XLIV', ['44']],
  ['converts the numeral after "Chapter"', 'Chapter IX', ['chapter', '9']],
  ['reads the points of a section number', '3.2.1', ['3', 'point', '2', 'point', '1']],
  ['keeps the pronoun I', 'I lead', ['i', 'lead']],
  ['returns nothing for another script', '1948年に山路を登る', []],
])('%s', (_, sentence, expectedWords) => {
  expect(listSpokenWords(sentence)).toEqual(expectedWords);
});

test.each([
  ["a heading's number", 'IV. Tactics', [['4'], ['tactics']]],
  ['a page number', 'We sailed [Pg 23] south.', [['we', 'sailed'], ['pg', '23'], ['south']]],
  [
    'a citation',
    'Trust grows (Reed, 2004).',
    [
      ['trust', 'grows'],
      ['reed', '2004'],
    ],
  ],
  ['no other parenthesis', 'Trust (slowly) grows.', [['trust', 'slowly', 'grows']]],
])('makes %s a phrase of its own', (_, sentence, expectedPhrases) => {
  expect(listSpokenPhrases(sentence)).toEqual(expectedPhrases);
});
