import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { formatHighlightsAsMarkdown } from '@/services/library/highlight-export';

import { buildTitle } from '../../support/catalog-builders';
import { buildHighlight } from '../../support/record-builders';

const itemById = new Map([['test-title', buildTitle()]]);
const parser = new MarkdownIt({ html: true });

test('lists highlights in book order under their title and chapter', () => {
  const highlights = [
    buildHighlight({ cfiRange: 'epubcfi(/6/10!/4/2,/1:0,/1:5)', chapterName: 'Chapter 5', text: 'Third' }),
    buildHighlight({ cfiRange: 'epubcfi(/6/2!/4/8,/1:0,/1:6)', text: 'Second', note: 'Try on Monday' }),
    buildHighlight({ text: 'First' }),
  ];

  expect(formatHighlightsAsMarkdown(highlights, itemById).split('\n\n')).toEqual([
    '# Highlights',
    '## Handing Over',
    'Ada Stone',
    '### Chapter 1',
    '> First',
    '> Second',
    '**Note:** Try on Monday',
    '### Chapter 5',
    '> Third\n',
  ]);
});

test('keeps every paragraph of a passage inside the quotation', () => {
  const markdown = formatHighlightsAsMarkdown([buildHighlight({ text: 'One.\r\n\r\n    Two.' })], itemById);

  expect(markdown).toContain('> One.\n>\n> Two.');
});

test('a note made of Markdown and HTML syntax renders as typed', () => {
  const tokens = [...'#>-+*_`~=|\\![]()<&;.:1a ', '---', '```', '<b>', '&amp;', '[a](b)', '1.', '<!--'];
  const lineArbitrary = fc.string({ unit: fc.constantFrom(...tokens) }).map((text) => text.replace(/ +/g, ' ').trim());

  fc.assert(
    fc.property(lineArbitrary.filter(Boolean), (line) => {
      const markdown = formatHighlightsAsMarkdown([buildHighlight({ note: `First\n${line}` })], itemById);

      expect(parser.render(markdown)).toContain(`First</p>\n<p>${parser.utils.escapeHtml(line)}</p>`);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
