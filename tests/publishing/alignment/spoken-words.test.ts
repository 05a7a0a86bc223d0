import { listSpokenWords } from '@/publishing/alignment/spoken-words';

test.each([
  ['splits words at punctuation', '“Go—now,” he said.', ['go', 'now', 'he', 'said']],
  ['keeps a typographic apostrophe in its word', 'Don’t', ["don't"]],
  ['removes accents and soft hyphens', 'Café lea\u00adder', ['cafe', 'leader']],
  ['keeps numbers whole', '$1,200.50 on the 21st.', ['$1,200.50', 'on', 'the', '21st']],
  ['spells symbols out', '5% & more', ['5', 'percent', 'and', 'more']],
  ['converts a heading that is a Roman numeral', 'XLIV', ['44']],
  ['converts the numeral after "Chapter"', 'Chapter IX', ['chapter', '9']],
  ['keeps the pronoun I', 'I lead', ['i', 'lead']],
  ['returns nothing for another script', '1948年に山路を登る', []],
])('%s', (_, sentence, expectedWords) => {
  expect(listSpokenWords(sentence)).toEqual(expectedWords);
});
