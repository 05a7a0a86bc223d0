import MarkdownIt from 'markdown-it';

import { formatJournalAsMarkdown } from '@/services/practice/journal-export';
import { buildCommitment, buildCommitmentSource } from '@/tests/support/record-builders';

test('writes the action, date, outcome, passage, source and note', () => {
  const markdown = formatJournalAsMarkdown([buildCommitment({ outcome: 'well', note: 'Sam was ready.' })]);

  expect(markdown.split('\n\n')).toEqual([
    '# Practice journal',
    '## Let Sam run the planning meeting.',
    '2027-03-01 · Went well',
    '> Hand over the outcome.',
    '**From:** Test Title · Chapter 1',
    '**Note:** Sam was ready.\n',
  ]);
});

test('writes no quotation for a source without a passage', () => {
  const source = buildCommitmentSource({ passage: '' });

  expect(formatJournalAsMarkdown([buildCommitment({ source })])).not.toContain('>');
});

test('markup in the member’s text stays text', () => {
  const text = '<b>now</b>\n# [link](x)\n- *item*';
  const markdown = formatJournalAsMarkdown([buildCommitment({ action: text, note: text })]);

  expect(new MarkdownIt({ html: true }).render(markdown)).not.toMatch(/<(b|a|li|em)\b/);
});
