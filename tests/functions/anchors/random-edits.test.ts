import fc from 'fast-check';
import { collapse, compare } from 'foliate-js/epubcfi.js';

import type { Anchor } from '@/domain/anchors/anchor';
import { type BookVersion, createTitleHistory } from '@/tests/support/book-versions';

const SEED = 20_270_110;
const WORDS = `ask before blame calendar candid credit deadline decide delegate doubt early feedback goal habit hire
  honest listen manager meeting mistake outcome patient plan praise promise question quiet review risk silence team
  trust urgent weekly write`.split(/\s+/);
/** Some paragraphs end with one of these, so that not every sentence is unique. */
const REFRAINS = ['Write it down.', 'Then wait.'];

/** `id` is the test's ground truth. The books contain only `text`. */
interface Sentence {
  id: number;
  text: string;
}
type Paragraph = Sentence[];
type Chapter = { heading: Sentence; paragraphs: Paragraph[] };

/** Makes and edits books. Every choice comes from fast-check, so a failure is reproducible. */
class RandomEditor {
  private sentenceCount = 0;

  constructor(private readonly generate: fc.GeneratorValue) {}

  createChapter(): Chapter {
    const paragraphs = Array.from({ length: 2 + this.pickIndex(4) }, () => this.createParagraph());
    return { heading: this.createSentence(), paragraphs };
  }

  editBook(chapters: Chapter[]): void {
    const { paragraphs } = this.pickItem(chapters);
    const edits = [
      () => this.insertItem(chapters, this.createChapter()),
      () => chapters.length > 1 && this.removeItem(chapters),
      () => this.insertItem(chapters, this.removeItem(chapters)),
      () => paragraphs.forEach((paragraph) => this.retypeParagraph(paragraph)),
      () => this.insertItem(paragraphs, this.createParagraph()),
      () => paragraphs.length > 1 && this.removeItem(paragraphs),
      () => paragraphs.length > 1 && this.insertItem(this.pickItem(chapters).paragraphs, this.removeItem(paragraphs)),
      () => this.retypeParagraph(this.pickItem(paragraphs)),
    ];
    this.pickItem(edits)();
  }

  /** Changes the spacing of every sentence, and one word of one that is not a refrain. */
  private retypeParagraph(paragraph: Paragraph): void {
    for (const sentence of paragraph) sentence.text = sentence.text.replace(' ', '\n  ');
    const sentence = this.pickItem(paragraph.filter(({ text }) => text.length > 30));
    const word = this.pickItem(sentence.text.match(/(?<=\s)[a-z]+/g)!);
    sentence.text = sentence.text.replace(word, this.pickItem([`${word}s`, `<em>${word}</em>`, `${word},`]));
  }

  private createParagraph(): Paragraph {
    const sentences = Array.from({ length: 1 + this.pickIndex(4) }, () => this.createSentence());
    return this.pickIndex(3) === 0 ? [...sentences, this.createSentence(this.pickItem(REFRAINS))] : sentences;
  }

  private createSentence(text?: string): Sentence {
    const words = Array.from({ length: 7 + this.pickIndex(6) }, () => this.pickItem(WORDS)).join(' ');
    this.sentenceCount += 1;
    return { id: this.sentenceCount, text: text ?? `${words.charAt(0).toUpperCase()}${words.slice(1)}.` };
  }

  private pickIndex(count: number): number {
    return this.generate((max: number) => fc.noBias(fc.nat(max)), count - 1);
  }

  private pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickIndex(items.length)]!;
  }

  private insertItem<Item>(items: Item[], item: Item): void {
    items.splice(this.pickIndex(items.length + 1), 0, item);
  }

  private removeItem<Item>(items: Item[]): Item {
    return items.splice(this.pickIndex(items.length), 1)[0]!;
  }
}

/** Publishes the chapters, and returns the CFI range of each sentence by its ID. */
async function publishChapters(history: ReturnType<typeof createTitleHistory>, chapters: readonly Chapter[]) {
  const formatParagraph = (paragraph: Paragraph) => paragraph.map(({ text }) => text).join(' ');
  const manuscript = Object.fromEntries(
    chapters.map(({ heading, paragraphs }) => [heading.text, paragraphs.map(formatParagraph)]),
  );
  const { book, contentVersion }: BookVersion = await history.addVersion({ manuscript });
  const bookSentences = book.paragraphs.flatMap(({ sentences }) => sentences);
  const ids = chapters.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs.flat()]).map(({ id }) => id);
  expect(bookSentences).toHaveLength(ids.length);
  return { contentVersion, cfiRangeById: new Map(ids.map((id, index) => [id, bookSentences[index]!.cfiRange])) };
}

function isInRange(cfi: string, cfiRange: string) {
  return compare(collapse(cfiRange), cfi) <= 0 && compare(cfi, collapse(cfiRange, true)) < 0;
}

test('after random edits over three versions, every anchor whose sentence survives lands on it', async () => {
  const property = fc.asyncProperty(fc.gen(), async (generate) => {
    const editor = new RandomEditor(generate);
    const history = createTitleHistory();
    const chapters = Array.from({ length: 4 }, () => editor.createChapter());
    const versions = [await publishChapters(history, chapters)];
    while (versions.length < 3) {
      for (let editCount = 0; editCount < 6; editCount += 1) editor.editBook(chapters);
      versions.push(await publishChapters(history, chapters));
    }

    const target = versions.pop()!;
    for (const { contentVersion, cfiRangeById } of versions) {
      const survivors = [...cfiRangeById].filter(([id]) => target.cfiRangeById.has(id));
      const expectedRanges = survivors.map(([id]) => target.cfiRangeById.get(id)!);
      const createAnchor = (position: string): Anchor => ({ format: 'ebook', contentVersion, position });

      const points = await history.moveAnchors(survivors.map(([, cfiRange]) => createAnchor(collapse(cfiRange))));
      const ranges = await history.moveAnchors(survivors.map(([, cfiRange]) => createAnchor(cfiRange)));

      expect(points.filter(({ position }, index) => !isInRange(position, expectedRanges[index]!))).toEqual([]);
      expect(ranges.map(({ position }) => position)).toEqual(expectedRanges);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 60, endOnFailure: true });
});
