import fc from 'fast-check';

import { createBookText } from '@/epub/book-text';
import { createItemText } from '@/functions/src/companion/indexing/item-text';
import {
  findChapterByNumber,
  formatChapterName,
  parseChapterReference,
} from '@/functions/src/companion/replies/chapters';
import { selectKeySentences } from '@/functions/src/companion/replies/key-sentences';
import { buildChapter, indexTestBook } from '@/tests/support/companion-books';
import { askInThread, createMemorySources } from '@/tests/support/companion-sources';
import { readCfiText } from '@/tests/support/resolve-cfi';

async function citeParagraph(paragraph: string, question: string) {
  const entry = await indexTestBook([buildChapter('Opening', paragraph)]);
  const { citations } = await askInThread(createMemorySources([entry]), { scope: 'general' }, question);
  return { ...citations[0]!, resolvedText: await readCfiText(entry.book, citations[0]!.cfiRange!) };
}

function buildContents(...entries: [name: string, depth: number][]) {
  return entries.map(([name, depth], index) => ({
    index,
    name,
    depth,
    number: null,
    durationSec: 0,
    target: { kind: 'audio', startSec: 0 } as const,
    isMainText: true,
  }));
}

test('includes the sentence that a pronoun refers to', async () => {
  const { snippet } = await citeParagraph('Write the date down. This prevents quarrels.', 'quarrels');

  expect(snippet).toBe('Write the date down. This prevents quarrels.');
});

test('matches a word to one derived from it', async () => {
  expect((await citeParagraph('Recovery takes a week.', 'recover')).snippet).toBe('Recovery takes a week.');
});

test('resolves the CFI of a passage that crosses inline markup', async () => {
  const { resolvedText } = await citeParagraph('<em id="a/1,[b]">Praise</em> early. Say it <b>twice.</b>', 'praise');

  expect(resolvedText).toBe('Praise early. Say it twice.');
});

test('cuts a sentence of over 300 characters at a clause', async () => {
  const lastClause = 'patience is the only thing that carries a crew through such a winter.';

  const citation = await citeParagraph(`When ${'the snow falls and '.repeat(14)}stays; ${lastClause}`, 'patience');

  expect(citation).toMatchObject({ snippet: lastClause, resolvedText: lastClause, isStartCut: true, isEndCut: false });
});

test('splits any paragraph into pieces of at most 300 characters without losing text', async () => {
  const tokens = fc.constantFrom('word ', 'a, ', 'b; ', 'c—', 'x'.repeat(320), '字', 'd\n      ');
  await fc.assert(
    fc.asyncProperty(fc.array(tokens, { minLength: 1, maxLength: 200, size: 'max' }), async (parts) => {
      const { text } = await indexTestBook([{ name: 'Opening', body: `<p>${parts.join('')}</p>` }]);
      const pieces = text.sentences.map((sentence) => sentence.text);

      expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThanOrEqual(300);
      expect(pieces.join('').replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('takes the start of the narration from the sync map', async () => {
  const { book } = await indexTestBook([buildChapter('Opening', 'Praise early. Say it twice.')]);
  const marker = { ...book.paragraphs[1]!.sentences[1]!, startSec: 12.5, endSec: 14 };

  expect(createItemText(createBookText(book, [marker])).sentences.map(({ startSec }) => startSec)).toEqual([
    null,
    null,
    12.5,
  ]);
});

test('prefers a key sentence that stands alone', async () => {
  const maxim = 'A leader should keep every promise, even the smallest one.';
  const { text } = await indexTestBook([
    buildChapter('Opening', `But this promise is the promise that a leader keeps as a leader. ${maxim}`),
  ]);

  expect(selectKeySentences(text.sentences, 1)).toMatchObject([{ text: maxim }]);
});

test('does not take the pronoun "I" for a chapter number', () => {
  expect(parseChapterReference('Feedback is the part I dread')).toBeNull();
});

test('finds a chapter by its printed number and not by its position', () => {
  const chapters = buildContents(['Introduction', 0], ['Part II', 0], ['I: Plans', 1], ['II: Costs', 1]);

  expect(findChapterByNumber(chapters, { text: '', label: 'chapter', number: 2 })?.name).toBe('II: Costs');
});

test("adds the parent's name to a chapter that has only a number", () => {
  expect(formatChapterName(buildContents(['Book II', 0], ['Chapter IV', 1]), 1)).toBe('Book II, Chapter IV');
});
