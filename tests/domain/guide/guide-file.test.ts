import { parseGuideFile } from '@/domain/guide/guide-file';
import { SITUATIONS } from '@/domain/situations/taxonomy';
import { createBookText } from '@/epub/book-text';
import { readEpub } from '@/epub/read-epub';
import { buildChapter } from '@/tests/support/companion-books';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildGuideFile, GUIDE_QUOTATIONS } from '@/tests/support/study-guide-builder';

const LONG_SENTENCE = `${'Wait and '.repeat(40)}see.`;
const CHAPTERS = [
  buildChapter('Letting Go', ...GUIDE_QUOTATIONS, 'Ask once. Then wait. Ask once.', LONG_SENTENCE),
  buildChapter('Keeping Cool', 'Never decide in anger.'),
];

async function checkGuideFile(source: string) {
  const text = createBookText(await readEpub(buildEpub({ chapters: CHAPTERS })));
  return parseGuideFile(source, SITUATIONS, text);
}

const replaceFirstQuotation = (quotation: string) =>
  buildGuideFile({ quotations: [quotation, ...GUIDE_QUOTATIONS.slice(1)] });
const replaceText = (text: string, replacement: string) => buildGuideFile().replace(text, replacement);

test.each([
  [
    'a reworded quotation',
    replaceFirstQuotation('Delegate the result and leave the method alone.'),
    'line 12: this quotation is not in "Letting Go". Copy it word for word, without omissions. The nearest sentence there is: Delegate the outcome and leave the method alone.',
  ],
  [
    'a quotation from another chapter',
    replaceFirstQuotation('Never decide in anger.'),
    'line 12: this quotation is in "Keeping Cool", not in "Letting Go". Move the idea to that section.',
  ],
  [
    'an ambiguous quotation',
    replaceFirstQuotation('Ask once.'),
    'line 12: this quotation occurs 2 times in "Letting Go". Add the words before or after it.',
  ],
  [
    'a quotation of two paragraphs',
    replaceFirstQuotation('leave the method alone. A manager who'),
    'line 12: this quotation runs over a paragraph break. Quote from one paragraph.',
  ],
  [
    'a quotation of over 300 characters',
    replaceFirstQuotation(LONG_SENTENCE),
    'line 12: this quotation has 364 characters. Shorten it to 300.',
  ],
  [
    'an example that is not in the text',
    replaceText('        action:', '        example: Zebras graze.\n        action:'),
    'line 13: this example is not in "Letting Go". Copy it word for word, without omissions.',
  ],
  [
    'an unknown section',
    buildGuideFile({ sectionName: 'Leting Go' }),
    'line 4: no chapter or lesson is named "Leting Go". Did you mean "Letting Go"?',
  ],
  [
    'an unknown situation',
    replaceText('micromanaging', 'micromanagement'),
    'line 6: "micromanagement" is not a situation. Did you mean "micromanaging"',
  ],
  [
    'a duplicate ID',
    replaceText('idea-2', 'idea-1'),
    'line 15: an earlier idea also has the id "idea-1". Give this one its own.',
  ],
  ['four key ideas', replaceText('key: true', 'key: no'), 'line 3: "key: true" marks 4 of the ideas. Mark 5 to 7.'],
  ['a missing action', replaceText('action: Draw a lighthouse.', ''), 'line 8: "action" is missing or empty; add it.'],
  ['a misspelt key', replaceText('situations:', 'situation:'), 'line 6: "situation" is not a key here.'],
  [
    'an unknown drafter',
    replaceText('draftedBy: ai', 'draftedBy: me'),
    'line 1: "draftedBy" must be "ai" or "editor".',
  ],
  ['a colon in unquoted text', replaceText('Be a lighthouse', 'Rule one: shine'), 'line 10: this text contains ": "'],
  ['a "#" in unquoted text', replaceText('Be a lighthouse', 'Rule #1'), 'line 10: "#" starts a comment'],
  ['an empty file', '', 'line 1: "draftedBy" is missing or empty; add it.'],
])('refuses %s with its line and fix', async (_description, source, expectedMessage) => {
  await expect(checkGuideFile(source)).rejects.toThrow(`study-guide.yaml, ${expectedMessage}`);
});

test('refuses eight key ideas', async () => {
  const source = buildGuideFile({ quotations: [...GUIDE_QUOTATIONS, ...GUIDE_QUOTATIONS.slice(2)] });

  await expect(checkGuideFile(source)).rejects.toThrow('"key: true" marks 8 of the ideas');
});

test('reports every problem in line order', async () => {
  const source = replaceFirstQuotation('Zebras graze.').replace('idea-3', 'idea-1').replace('micromanaging', 'xq');

  await expect(checkGuideFile(source)).rejects.toThrow(/line 6: .*\n.*line 12: .*\n.*line 22: /);
});

test('keeps a numeric section name as text', () => {
  expect(parseGuideFile(buildGuideFile({ sectionName: '1.10' }), SITUATIONS).sections[0]?.name).toBe('1.10');
});
