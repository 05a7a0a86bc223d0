import { collapse } from 'foliate-js/epubcfi.js';

import type { Anchor } from '@/domain/anchors/anchor';
import { convertOffsetToPercent } from '@/domain/reader/ebook-position';
import { type BookVersion, createTitleHistory, locateText, type Manuscript } from '@/tests/support/book-versions';
import { readCfiText } from '@/tests/support/resolve-cfi';

const OUTCOME = 'Name the outcome before you name the task. Agree on a date for the first review.';
const SILENCE = 'Silence after a question is not a failure. Count to ten before you fill it.';
const CREDIT = 'Give the credit away in public. Keep the blame for yourself.';
const PREFACE = 'This edition has a preface, which thanks the people at the paper mill for their stories.';
const ORIGINAL: Manuscript = { 'Letting Go': [OUTCOME, SILENCE], 'Checking In': [CREDIT] };
const WITH_PREFACE: Manuscript = { Foreword: [PREFACE], ...ORIGINAL };

let history: ReturnType<typeof createTitleHistory>;

beforeEach(() => {
  history = createTitleHistory();
});

function createRangeAnchor({ book, contentVersion }: BookVersion, text: string, occurrenceIndex = 0): Anchor {
  return { format: 'ebook', contentVersion, position: locateText(book, text, occurrenceIndex).cfiRange, text };
}

function createPointAnchor({ book, contentVersion }: BookVersion, text: string): Anchor {
  const { cfiRange, startOffset } = locateText(book, text);
  const percent = convertOffsetToPercent(book.structure, startOffset);
  return { format: 'ebook', contentVersion, position: collapse(cfiRange), percent };
}

function getPointCfi({ book }: BookVersion, text: string) {
  return collapse(locateText(book, text).cfiRange);
}

async function moveAnchor(anchor: Anchor, target?: BookVersion) {
  const [movedAnchor] = await history.moveAnchors([anchor], target);
  return movedAnchor!;
}

/** Highlights `text` in `source`, publishes `manuscript`, and returns the text that the highlight then covers. */
async function moveHighlight(text: string, manuscript: Manuscript, source = ORIGINAL) {
  const anchor = createRangeAnchor(await history.addVersion({ manuscript: source }), text);
  const { book } = await history.addVersion({ manuscript });
  return readCfiText(book, (await moveAnchor(anchor)).position);
}

describe('a position', () => {
  test.each<[string, Manuscript]>([
    ['a chapter is added in front', WITH_PREFACE],
    ['a paragraph is added before it', { ...ORIGINAL, 'Letting Go': [PREFACE, OUTCOME, SILENCE] }],
    ['its paragraph moves to another chapter', { 'Letting Go': [OUTCOME], 'Checking In': [CREDIT, SILENCE] }],
    ['the chapters change places', { 'Checking In': [CREDIT], 'Letting Go': [OUTCOME, SILENCE] }],
    ['its sentence is corrected', { ...ORIGINAL, 'Letting Go': [OUTCOME, SILENCE.replace('Count', 'Always count')] }],
    ['its sentence gains markup', { ...ORIGINAL, 'Letting Go': [OUTCOME, SILENCE.replace('ten', '<em>ten</em>')] }],
  ])('stays on its word when %s', async (_edit, manuscript) => {
    const anchor = createPointAnchor(await history.addVersion({ manuscript: ORIGINAL }), 'before you fill');
    const target = await history.addVersion({ manuscript });

    expect((await moveAnchor(anchor)).position).toBe(getPointCfi(target, 'before you fill'));
  });

  test('lands on the nearest remaining sentence when its own is deleted', async () => {
    const anchor = createPointAnchor(await history.addVersion({ manuscript: ORIGINAL }), 'not a failure');
    const target = await history.addVersion({ manuscript: { ...WITH_PREFACE, 'Letting Go': [OUTCOME] } });

    expect((await moveAnchor(anchor)).position).toBe(getPointCfi(target, 'Agree on a date'));
  });

  test('follows a heading that is renumbered', async () => {
    const source = await history.addVersion({ manuscript: { 'Chapter 1': [OUTCOME], 'Chapter 2': [CREDIT] } });
    await history.addVersion({ manuscript: { 'Chapter 1': [PREFACE], 'Chapter 2': [OUTCOME], 'Chapter 3': [CREDIT] } });
    const position = source.book.structure.chapters[1]!.cfi;

    const movedAnchor = await moveAnchor({ format: 'ebook', contentVersion: source.contentVersion, position });

    expect(movedAnchor.chapterName).toBe('Chapter 3');
  });

  test('gets the percent and the chapter of the new version', async () => {
    const anchor = createPointAnchor(await history.addVersion({ manuscript: ORIGINAL }), 'Name the outcome');
    await history.addVersion({ manuscript: { 'Checking In': [CREDIT], 'Handing Over': [OUTCOME, SILENCE] } });

    expect(await moveAnchor(anchor)).toMatchObject({
      percent: expect.closeTo(35, 0),
      chapterIndex: 1,
      chapterName: 'Handing Over',
    });
  });

  test('at 100 percent stays there when a chapter is added at the end', async () => {
    const anchor = createPointAnchor(await history.addVersion({ manuscript: ORIGINAL }), 'Keep the blame');
    await history.addVersion({ manuscript: { ...ORIGINAL, More: [PREFACE] } });

    expect((await moveAnchor({ ...anchor, percent: 100 })).percent).toBe(100);
  });

  test('returns to a sentence that one version deleted and the next restored', async () => {
    const anchor = createPointAnchor(await history.addVersion({ manuscript: ORIGINAL }), 'Count to ten');
    await history.addVersion({ manuscript: { ...ORIGINAL, 'Letting Go': [OUTCOME] } });
    const target = await history.addVersion({ manuscript: WITH_PREFACE });

    expect((await moveAnchor(anchor)).position).toBe(getPointCfi(target, 'Count to ten'));
  });

  test.each([true, false])('moves back to an earlier version (isRecorded: %s)', async (isRecorded) => {
    const target = await history.addVersion({ manuscript: ORIGINAL, isRecorded });
    const anchor = createPointAnchor(await history.addVersion({ manuscript: WITH_PREFACE }), 'Count to ten');

    expect((await moveAnchor(anchor, target)).position).toBe(getPointCfi(target, 'Count to ten'));
  });

  test.each(['', 'epubcfi(', 'epubcfi(/6/2![', '12.5'])('of "%s" falls back to its percent', async (position) => {
    await history.addVersion({ manuscript: ORIGINAL });

    expect((await moveAnchor({ format: 'ebook', position, percent: 90 })).chapterName).toBe('Checking In');
  });
});

describe('a highlight', () => {
  test('covers the same words after a chapter is added in front', async () => {
    expect(await moveHighlight('the task. Agree on', WITH_PREFACE)).toBe('the task. Agree on');
  });

  test('covers a word that was corrected', async () => {
    const source = { 'Letting Go': [OUTCOME.replace('a date', 'a dte')] };

    expect(await moveHighlight('on a dte for', WITH_PREFACE, source)).toBe('on a date for');
  });

  test('covers the same words after its sentence is joined to the one before', async () => {
    const manuscript = { ...ORIGINAL, 'Letting Go': [OUTCOME.replace('task. Agree', 'task, and agree'), SILENCE] };

    expect(await moveHighlight('the first review', manuscript)).toBe('the first review');
  });

  test('does not take in words that are added after it', async () => {
    const manuscript = { ...ORIGINAL, 'Letting Go': [OUTCOME.replace('the task', 'the task or its owner'), SILENCE] };

    expect(await moveHighlight('name the task', manuscript)).toBe('name the task');
  });

  test('keeps the part that remains', async () => {
    const manuscript = { ...ORIGINAL, 'Letting Go': ['Agree on a date for the first review.', SILENCE] };

    expect(await moveHighlight('the task. Agree on a date', manuscript)).toBe('Agree on a date');
  });

  test('stays on its own copy of a repeated sentence', async () => {
    const manuscript = { 'Letting Go': [`${OUTCOME} Write it down.`], 'Checking In': [`${CREDIT} Write it down.`] };
    const anchor = createRangeAnchor(await history.addVersion({ manuscript }), 'Write it down.', 1);
    await history.addVersion({ manuscript: Object.fromEntries(Object.entries(manuscript).reverse()) });

    expect((await moveAnchor(anchor)).chapterName).toBe('Checking In');
  });

  test('whose text is gone marks no other words, and points at the nearest sentence', async () => {
    const anchor = createRangeAnchor(await history.addVersion({ manuscript: ORIGINAL }), 'not a failure');
    const target = await history.addVersion({ manuscript: { ...ORIGINAL, 'Letting Go': [OUTCOME] } });

    expect((await moveAnchor(anchor)).position).toBe(getPointCfi(target, 'Agree on a date'));
  });

  test('of a version whose files are gone is found by its text', async () => {
    const { book } = await history.addVersion({ manuscript: ORIGINAL });
    const position = 'epubcfi(/6/2!/4/40,/1:0,/1:9)';

    const movedAnchor = await moveAnchor({ format: 'ebook', contentVersion: 'lost', position, text: 'Keep the blame' });

    expect(await readCfiText(book, movedAnchor.position)).toBe('Keep the blame');
  });
});

describe.each([true, false])('an anchor without a content version (isRecorded: %s)', (isRecorded) => {
  test('is traced to an earlier version by its percent', async () => {
    const anchor = createPointAnchor(await history.addVersion({ manuscript: ORIGINAL, isRecorded }), 'Keep the blame');
    const target = await history.addVersion({ manuscript: WITH_PREFACE });

    const movedAnchor = await moveAnchor({ ...anchor, contentVersion: undefined });

    expect(movedAnchor.position).toBe(getPointCfi(target, 'Keep the blame'));
  });

  test('is traced to an earlier version by its text', async () => {
    const anchor = createRangeAnchor(await history.addVersion({ manuscript: ORIGINAL, isRecorded }), 'not a failure');
    const target = await history.addVersion({ manuscript: { ...WITH_PREFACE, 'Letting Go': [OUTCOME] } });

    const movedAnchor = await moveAnchor({ ...anchor, contentVersion: undefined });

    expect(movedAnchor.position).toBe(getPointCfi(target, 'Agree on a date'));
  });

  test('stays where it is when it was made in the current version', async () => {
    await history.addVersion({ manuscript: ORIGINAL, isRecorded });
    const anchor = createPointAnchor(await history.addVersion({ manuscript: WITH_PREFACE }), 'Name the outcome');

    expect((await moveAnchor({ ...anchor, contentVersion: undefined })).position).toBe(anchor.position);
  });
});
