import { listAudioSections, listLessonSections } from '@/domain/catalog/sections';
import { anchorGuide } from '@/domain/guide/anchor-guide';
import { createAudiobookText, createCourseText, type QuotableText } from '@/domain/guide/quotable-text';
import type { StudyGuide } from '@/domain/guide/study-guide';
import { createBookText } from '@/epub/book-text';
import { readEpub } from '@/epub/read-epub';
import { buildChapter } from '@/tests/support/companion-books';
import { buildEpub, type TestChapter } from '@/tests/support/epub-builder';

function buildGuide(name: string, quotation: string): StudyGuide {
  const idea = { id: 'idea', key: true, headline: 'H', explanation: 'E', action: 'A', question: 'Q', situations: [] };
  const section = { name, summary: 'S', situations: [], relatedSituations: [], ideas: [{ ...idea, quotation }] };
  return { draftedBy: 'ai', summary: 'S', sections: [section] };
}

function anchorQuotation(text: QuotableText, sectionName: string, quotation: string) {
  return anchorGuide(buildGuide(sectionName, quotation), text).anchoredGuide?.sections[0]?.ideas[0]?.quotation;
}

const readBook = (...chapters: TestChapter[]) => readEpub(buildEpub({ chapters }));

async function anchorInParagraph(paragraph: string, quotation: string) {
  return anchorQuotation(createBookText(await readBook(buildChapter('One', paragraph))), 'One', quotation);
}

describe('in an ebook', () => {
  test.each([
    ['straight quotation marks', 'She said “don’t wait” twice.', `She said "don't wait" twice.`],
    ['single for double quotation marks', 'She said “go” twice.', "She said 'go' twice."],
    ['hyphens for a dash', 'Wait—then speak.', 'Wait -- then speak.'],
    ['other white space', 'Wait, then speak.', 'Wait,  then\nspeak.'],
    ['three periods for an ellipsis', 'Wait… then speak.', 'Wait... then speak.'],
    ['no accent', 'Ask Tomás first.', 'Ask Tomas first.'],
    ['enclosing quotation marks', 'Wait, then speak.', '“Wait, then speak.”'],
  ])('accepts %s and keeps the text of the book', async (_description, paragraph, quotation) => {
    expect((await anchorInParagraph(paragraph, quotation))?.snippet).toBe(paragraph);
  });

  test('anchors a part of a sentence to exactly its characters', async () => {
    expect(await anchorInParagraph('If in doubt, ask early. Then wait.', 'Ask early.')).toMatchObject({
      snippet: 'ask early.',
      cfiRange: 'epubcfi(/6/2!/4/4,/1:13,/1:23)',
      isStartCut: true,
      isEndCut: false,
    });
  });

  test('finds a quotation across inline markup', async () => {
    expect((await anchorInParagraph('Ask <em>one</em> question.', 'Ask one question.'))?.snippet).toBe(
      'Ask one question.',
    );
  });

  test('does not match inside a word', async () => {
    expect(await anchorInParagraph('She said no.', 'he said no.')).toBeUndefined();
  });

  test('takes the second from the sync map', async () => {
    const book = await readBook(buildChapter('One', 'Praise early. Say it twice.'));
    const marker = { ...book.paragraphs[1]!.sentences[1]!, startSec: 12.5, endSec: 14 };

    expect(anchorQuotation(createBookText(book, [marker]), 'One', 'Say it twice.')?.startSec).toBe(12.5);
  });

  test('chooses between chapters of one name by the quotation', async () => {
    const book = await readBook(
      buildChapter('Notes on Trust', 'Be early.'),
      buildChapter('Notes on Trust', 'Be exact.'),
    );

    expect(anchorQuotation(createBookText(book), 'Notes on Trust', 'Be exact.')?.chapter).toBe(1);
  });

  test('follows the quotations into a renamed chapter', async () => {
    const text = createBookText(await readBook(buildChapter('New Name', 'Be exact.')));

    expect(anchorGuide(buildGuide('Old Name', 'Be exact.'), text).anchoredGuide?.sections[0]?.name).toBe('New Name');
  });
});

describe('in a transcript', () => {
  const transcript = [
    { text: 'Take a breath.', startSec: 1, endSec: 4 },
    { text: 'Name the fact.', startSec: 61, endSec: 64 },
    { text: 'Then stop talking.', startSec: 64, endSec: 68 },
  ];

  test('a quotation spans cues and starts at the first', () => {
    const text = createCourseText(listLessonSections([{ id: 'one', name: 'One', durationSec: 70 }]), [transcript]);

    expect(anchorQuotation(text, 'One', 'Name the fact. Then stop talking.')).toMatchObject({
      startSec: 61,
      cfiRange: null,
    });
  });

  test("an audiobook's quotation has its chapter and its whole-book second", () => {
    const sections = listAudioSections(['One', 'Two'].map((name) => ({ name, durationSec: 60 })));

    expect(anchorQuotation(createAudiobookText(sections, transcript), 'Two', 'Then stop talking.')).toMatchObject({
      chapter: 1,
      startSec: 64,
    });
  });
});
