import { createTitleHistory } from '@/tests/support/book-versions';

type Version = Parameters<ReturnType<typeof createTitleHistory>['addVersion']>[0];

const OPENING = { name: 'Opening', durationSec: 100 };
const MIDDLE = { name: 'Middle', durationSec: 200 };
const ENDING = { name: 'Ending', durationSec: 300 };
const FOREWORD = { name: 'Foreword', durationSec: 40 };
const ORIGINAL = { audioChapters: [OPENING, MIDDLE, ENDING] };
const WITH_FOREWORD = { audioChapters: [FOREWORD, OPENING, MIDDLE, ENDING] };

const NARRATED = {
  audioChapters: [OPENING],
  startSecByText: { 'Name the outcome.': 0, 'Agree on a date.': 20, 'Count to ten.': 30, 'Give the credit away.': 70 },
};
const RECORDED_AGAIN = {
  audioChapters: [{ name: 'Opening', fileName: 'second take', durationSec: 160 }],
  startSecByText: { 'Welcome.': 0, 'Name the outcome.': 60, 'Agree on a date.': 100, 'Give the credit away.': 120 },
};

async function moveSeconds(positionSec: number, source: Version, target: Version, { hasVersion = true } = {}) {
  const history = createTitleHistory();
  const { contentVersion, durationSec } = await history.addVersion(source);
  await history.addVersion(target);
  const [movedAnchor] = await history.moveAnchors([
    {
      format: 'audio',
      contentVersion: hasVersion ? contentVersion : undefined,
      position: String(positionSec),
      percent: (positionSec / durationSec) * 100,
    },
  ]);
  return movedAnchor!;
}

describe('without a sync map', () => {
  test('a position keeps its time in a file that did not change', async () => {
    expect(await moveSeconds(120, ORIGINAL, WITH_FOREWORD)).toEqual({
      position: '160',
      percent: 25,
      chapterIndex: 2,
      chapterName: 'Middle',
    });
  });

  test('a position follows its file when the chapters are reordered and renamed', async () => {
    const target = { audioChapters: [{ ...MIDDLE, name: 'Opening', fileName: 'Middle' }, ENDING] };

    expect((await moveSeconds(120, ORIGINAL, target)).position).toBe('20');
  });

  test('a position follows the length of its chapter when every file is encoded again and renumbered', async () => {
    const numberChapters = ({ audioChapters }: typeof ORIGINAL, prefix: string) => ({
      audioChapters: audioChapters.map(({ name, durationSec }, index) => ({
        name: `Chapter ${index + 1}`,
        fileName: prefix + name,
        durationSec,
      })),
    });

    const movedAnchor = await moveSeconds(120, numberChapters(ORIGINAL, 'a'), numberChapters(WITH_FOREWORD, 'b'));

    expect(movedAnchor.position).toBe('160');
  });

  test('a position keeps its fraction of a chapter that was recorded again', async () => {
    const target = { audioChapters: [OPENING, { name: 'Middle', fileName: 'second take', durationSec: 400 }, ENDING] };

    expect((await moveSeconds(150, ORIGINAL, target)).position).toBe('200');
  });

  test('a position in a removed chapter moves to the start of the next', async () => {
    expect((await moveSeconds(150, ORIGINAL, { audioChapters: [OPENING, ENDING] })).position).toBe('100');
  });

  test('a position keeps its percent when one file is cut into chapters', async () => {
    const source = { audioChapters: [{ name: 'Whole book', durationSec: 600 }] };

    expect((await moveSeconds(150, source, ORIGINAL)).position).toBe('150');
  });

  test('the end stays the end', async () => {
    expect(await moveSeconds(600, ORIGINAL, WITH_FOREWORD)).toMatchObject({ position: '640', percent: 100 });
  });
});

describe('with a sync map', () => {
  test('a position stays in its sentence when the file is recorded again', async () => {
    expect((await moveSeconds(25, NARRATED, RECORDED_AGAIN)).position).toBe('110');
  });

  test('a position in a removed sentence moves to the start of the next', async () => {
    expect((await moveSeconds(50, NARRATED, RECORDED_AGAIN)).position).toBe('120');
  });
});

describe('a position without a content version', () => {
  test('is traced to an earlier version by its percent', async () => {
    expect((await moveSeconds(120, ORIGINAL, WITH_FOREWORD, { hasVersion: false })).position).toBe('160');
  });

  test('is traced to the sync map of a version that the history lacks', async () => {
    const source = { ...NARRATED, isRecorded: false };

    expect((await moveSeconds(25, source, RECORDED_AGAIN, { hasVersion: false })).position).toBe('110');
  });

  test('keeps its seconds when nothing remains of its version', async () => {
    const source = { ...ORIGINAL, isRecorded: false };

    expect((await moveSeconds(120, source, WITH_FOREWORD, { hasVersion: false })).position).toBe('120');
  });
});
