import { readEpub } from '@/epub/read-epub';
import { findSampleRange } from '@/epub/sample/sample-range';
import { countWords } from '@/epub/word-count';
import { buildEpub, buildXhtml, type TestChapter } from '@/tests/support/epub-builder';

const SENTENCE = 'Name the outcome and agree on a date for it.';

/** Paragraphs of 50 words each. */
const buildProse = (wordCount: number) => `<p>${Array(5).fill(SENTENCE).join(' ')}</p>`.repeat(wordCount / 50);

/** Leading spaces of a name give its depth in the table of contents. */
function buildToc(chapters: readonly TestChapter[]) {
  const depths = chapters.map(({ name }) => name!.search(/\S/));
  const items = chapters.map(({ name }, index) => {
    const depthChange = (depths[index + 1] ?? 0) - depths[index]!;
    const closingTags = depthChange > 0 ? '<ol>' : `</li>${'</ol></li>'.repeat(-depthChange)}`;
    return `<li><a href="chapter-${index + 1}.xhtml">${name}</a>${closingTags}`;
  });
  return buildXhtml(`<nav epub:type="toc"><ol>${items.join('')}</ol></nav>`);
}

async function describeSample(bodyByName: Record<string, string>) {
  const chapters = Object.entries(bodyByName).map(([name, body]) => ({ name, body }));
  const book = await readEpub(buildEpub({ chapters, files: { 'EPUB/nav.xhtml': buildToc(chapters) } }));
  const range = findSampleRange(book);
  if (!range) return null;

  const sentences = book.paragraphs
    .flatMap((paragraph) => paragraph.sentences)
    .filter(({ startOffset }) => startOffset >= range.startOffset && startOffset < range.endOffset);
  const getName = (index: number | null) => (index === null ? null : book.structure.chapters[index]!.name);
  return { name: getName(range.chapterIndex), wordCount: countWords(sentences), next: getName(range.nextChapterIndex) };
}

test('is the first chapter after the front matter', async () => {
  const sample = await describeSample({ Copyright: buildProse(200), One: buildProse(500), Two: buildProse(2000) });

  expect(sample).toEqual({ name: 'One', wordCount: 500, next: 'Two' });
});

test('holds at most a third of the main text', async () => {
  expect(await describeSample({ One: buildProse(1000), Two: buildProse(500) })).toEqual({
    name: 'One',
    wordCount: 500,
    next: 'One',
  });
});

test('holds at most 5,000 words', async () => {
  expect(await describeSample({ One: buildProse(6000), Two: buildProse(15_000) })).toMatchObject({ wordCount: 5000 });
});

test('ends with a whole paragraph', async () => {
  expect(await describeSample({ One: buildProse(500) })).toMatchObject({ wordCount: 150 });
});

test('ends with a whole sentence when the first paragraph is over the limit', async () => {
  expect(await describeSample({ One: buildProse(100) })).toMatchObject({ wordCount: 30 });
});

test('does not end with a heading', async () => {
  const body = `${buildProse(150)}<h2>Next</h2>${buildProse(350)}`;

  expect(await describeSample({ One: body })).toMatchObject({ wordCount: 150 });
});

test('skips an epigraph', async () => {
  const sample = await describeSample({ 'For Sam': buildProse(50), One: buildProse(500), Two: buildProse(2000) });

  expect(sample).toMatchObject({ name: 'One' });
});

test("skips a part's title page with a long epigraph", async () => {
  const sample = await describeSample({ 'Part One': buildProse(200), One: buildProse(500), Two: buildProse(2000) });

  expect(sample).toMatchObject({ name: 'One' });
});

test('is the first chapter of a part, and not the part', async () => {
  const sample = await describeSample({
    Beginnings: '<h1>Beginnings</h1>',
    ' One': buildProse(400),
    ' Two': buildProse(400),
    Endings: buildProse(3000),
  });

  expect(sample).toEqual({ name: 'One', wordCount: 400, next: 'Two' });
});

test("includes a chapter's subsections", async () => {
  const sample = await describeSample({
    'Chapter 1': buildProse(50),
    ' Why': buildProse(400),
    ' How': buildProse(400),
    'Chapter 2': buildProse(3000),
  });

  expect(sample).toEqual({ name: 'Chapter 1', wordCount: 850, next: 'Chapter 2' });
});

test('includes all the verses of a first book', async () => {
  const sample = await describeSample({
    'Book I': '',
    ' I': buildProse(200),
    ' II': buildProse(200),
    'Book II': buildProse(3000),
  });

  expect(sample).toEqual({ name: 'Book I', wordCount: 400, next: 'Book II' });
});

test('is null when no sentence fits in a third of the book', async () => {
  expect(await describeSample({ One: `<p>${SENTENCE}</p>` })).toBeNull();
});

test('is null for a book without text', async () => {
  expect(await describeSample({ One: '<img src="page.png"/>' })).toBeNull();
});
