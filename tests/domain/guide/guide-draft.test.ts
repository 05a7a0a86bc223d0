import { checkDraft } from '@/domain/guide/check-draft';
import type { GuideDraft } from '@/domain/guide/guide-draft';
import { locateSections } from '@/domain/guide/locate-sections';
import { SITUATIONS } from '@/domain/situations/taxonomy';
import { createBookText } from '@/epub/book-text';
import { readEpub } from '@/epub/read-epub';
import { buildChapter } from '@/tests/support/companion-books';
import { buildEpub, type TestChapter } from '@/tests/support/epub-builder';
import { buildDraft, GUIDE_QUOTATIONS, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

const OTHER_CHAPTER = buildChapter('Keeping Cool', 'Never decide in anger.');

const createText = async (chapters: TestChapter[]) => createBookText(await readEpub(buildEpub({ chapters })));

describe('checkDraft', () => {
  const listProblems = async (draft: GuideDraft) =>
    checkDraft(draft, SITUATIONS, await createText(GUIDED_CHAPTERS)).problems;

  test.each([
    ['headline', '', 'This is empty.'],
    ['headline', 'x'.repeat(101), 'This is too long; shorten it to 100 characters.'],
    ['quotation', '', 'This is empty.'],
    ['example', 'Zebras graze.', 'This example is not in "Letting Go". Copy it word for word, without omissions.'],
  ])('names the idea and the field %s for "%s"', async (field, value, message) => {
    expect(await listProblems(buildDraft({ [field]: value }))).toEqual([
      { sectionIndex: 0, ideaId: 'name-the-result', field, message },
    ]);
  });

  test('names no section for the summary of the guide', async () => {
    expect(await listProblems({ ...buildDraft(), summary: ' ' })).toEqual([
      { field: 'summary', message: 'This is empty.' },
    ]);
  });

  test('requires each idea of a short guide to be a key idea', async () => {
    expect(await listProblems(buildDraft({ key: false }))).toEqual([
      { field: 'sections', message: 'Until the guide has 5 ideas, mark each of them as a key idea.' },
    ]);
  });

  test('requires an idea', async () => {
    expect(await listProblems({ ...buildDraft(), sections: [] })).toEqual([
      { field: 'sections', message: 'Write at least one idea.' },
    ]);
  });

  test('ignores a section without ideas', async () => {
    const draft = buildDraft();
    draft.sections.push({ ...draft.sections[0]!, index: 1, name: 'Unwritten', summary: '', ideas: [] });

    expect(await listProblems(draft)).toEqual([]);
  });
});

describe('locateSections', () => {
  const listSections = async (chapters: TestChapter[]) =>
    locateSections(buildDraft(), await createText(chapters)).sections;

  test('follows a chapter that was renamed and moved', async () => {
    expect(await listSections([OTHER_CHAPTER, buildChapter('Handing On', ...GUIDE_QUOTATIONS)])).toMatchObject([
      { index: 1, name: 'Handing On' },
    ]);
  });

  test('keeps the ideas of a chapter that is gone', async () => {
    expect(await listSections([OTHER_CHAPTER])).toMatchObject([
      { name: 'Keeping Cool', ideas: [{ id: 'name-the-result' }] },
    ]);
  });
});
