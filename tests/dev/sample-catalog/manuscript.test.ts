import { extractSentences, renderNarratedXhtml, renderXhtml } from '@/dev/sample-catalog/manuscript';

const FOOTNOTED_MARKDOWN = 'Ask first.[^1]\n\n[^1]: Then listen.';

describe('extractSentences', () => {
  test('returns the lines of each heading, paragraph, list item and quotation', () => {
    const markdown = '# Start\n\nAsk.\nListen.\n\n- Wait.\n\n> Thank you.';

    expect(extractSentences(markdown)).toEqual([['Start'], ['Ask.', 'Listen.'], ['Wait.'], ['Thank you.']]);
  });

  test('removes emphasis markers', () => {
    expect(extractSentences('Avoid _always_.')).toEqual([['Avoid always.']]);
  });

  test('omits footnotes and their references', () => {
    expect(extractSentences(FOOTNOTED_MARKDOWN)).toEqual([['Ask first.']]);
  });
});

describe('renderXhtml', () => {
  test('renders a footnote as a noteref that links to an aside', () => {
    expect(renderXhtml(FOOTNOTED_MARKDOWN)).toBe(
      '<p>Ask first.<a epub:type="noteref" role="doc-noteref" href="#note-1"><sup>1</sup></a></p>\n' +
        '<aside epub:type="footnote" role="doc-footnote" id="note-1">\n<p>Then listen.</p>\n</aside>\n',
    );
  });

  test('escapes markup characters', () => {
    expect(renderXhtml('R&D <b>')).toBe('<p>R&amp;D &lt;b&gt;</p>\n');
  });
});

describe('renderNarratedXhtml', () => {
  test('numbers sentence spans across blocks', () => {
    expect(renderNarratedXhtml('# Start\n\nAsk _first_.\nListen.')).toBe(
      '<h1><span id="s1">Start</span></h1>\n' +
        '<p><span id="s2">Ask <em>first</em>.</span> <span id="s3">Listen.</span></p>\n',
    );
  });
});
