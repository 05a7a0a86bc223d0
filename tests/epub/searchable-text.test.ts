import { SearchableText } from '@/epub/searchable-text';

function findText(method: 'findMatches' | 'findPassages', text: string, query: string) {
  return new SearchableText(text)
    [method](query)
    .map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset));
}

describe('findMatches', () => {
  test.each([
    ['case', 'The Stoics agree.', 'stoics', 'Stoics'],
    ['accents', 'Said Niccolò once.', 'niccolo', 'Niccolò'],
    ['the kind of apostrophe', 'A man’s will.', "man's", 'man’s'],
    ['line breaks of the source', 'the work\n\t\tof a human', 'work of', 'work\n\t\tof'],
    ['soft hyphens', 'de\u00adle\u00adgate it', 'delegate', 'de\u00adle\u00adgate'],
    ['ligatures', 'the ﬁrst day', 'first', 'ﬁrst'],
    ['punctuation', 'a well-known rule', ' well known ', 'well-known'],
    ['regular expression syntax', 'costs (and risks)', '(and risks', 'and risks'],
    ['the absence of spaces', '山路を登りながら', '登り', '登り'],
  ])('ignores %s', (_name, text, query, expectedText) => {
    expect(findText('findMatches', text, query)).toEqual([expectedText]);
  });

  test('finds every occurrence', () => {
    expect(findText('findMatches', 'Trust builds trust.', 'trust')).toEqual(['Trust', 'trust']);
  });

  test('finds nothing for a query of punctuation only', () => {
    expect(findText('findMatches', 'Wait... now.', '...')).toEqual([]);
  });
});

describe('findPassages', () => {
  test('includes the punctuation around the passage', () => {
    expect(findText('findPassages', 'She said, “Name the date.” He did.', '“Name the date.”')).toEqual([
      '“Name the date.”',
    ]);
  });

  test('finds a passage in which a word was corrected', () => {
    const text = 'First. A good handover names the outcome and the date of review. Last.';

    expect(findText('findPassages', text, 'A good handover names teh outcome and the date of review.')).toEqual([
      'A good handover names the outcome and the date of review.',
    ]);
  });

  test('finds nothing when only the beginning of the passage remains', () => {
    expect(
      findText('findPassages', 'A good handover names nothing.', 'A good handover names the outcome and the date.'),
    ).toEqual([]);
  });
});
