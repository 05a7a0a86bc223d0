import { alignChapters } from '@/publishing/alignment/align-chapters';
import { extractFeatures } from '@/publishing/alignment/features';
import {
  buildNarration,
  CREDITS,
  findMistimedSentences,
  FIRST_CHAPTER,
  FRONT_MATTER,
  SECOND_CHAPTER,
} from '@/tests/support/narration-builder';

async function alignWithNarration(chapters: string[][], spokenSentences: string[]) {
  const { samples, startSecBySentence } = await buildNarration(spokenSentences);
  const alignments = await alignChapters(chapters, extractFeatures(samples));
  const times = alignments.flatMap((alignment) => alignment.sentenceTimes);
  return { alignments, times, mistimedSentences: findMistimedSentences(chapters.flat(), times, startSecBySentence) };
}

test('times every sentence of a chapter that is read in full', async () => {
  const { mistimedSentences } = await alignWithNarration([FIRST_CHAPTER], FIRST_CHAPTER);

  expect(mistimedSentences).toEqual([]);
});

test('times the sentences around a page number and a citation that are not read', async () => {
  const printedSentences = FIRST_CHAPTER.with(1, `${FIRST_CHAPTER[1]} (Reed and Stone, 2004, pp. 112-118)`).with(
    3,
    `[Pg 117] ${FIRST_CHAPTER[3]}`,
  );
  const { samples, startSecBySentence } = await buildNarration(FIRST_CHAPTER);

  const [alignment] = await alignChapters([printedSentences], extractFeatures(samples));

  expect(findMistimedSentences(FIRST_CHAPTER, alignment!.sentenceTimes, startSecBySentence)).toEqual([]);
});

test('has full confidence in a chapter that is read in full', async () => {
  const { alignments } = await alignWithNarration([FIRST_CHAPTER], FIRST_CHAPTER);

  expect(alignments).toMatchObject([{ confidence: 1, isApproximate: false }]);
});

test('ignores credits before, between and after chapters', async () => {
  const spokenSentences = [CREDITS, FIRST_CHAPTER, CREDITS, SECOND_CHAPTER, CREDITS].flat();

  const { mistimedSentences } = await alignWithNarration([FIRST_CHAPTER, SECOND_CHAPTER], spokenSentences);

  expect(mistimedSentences).toEqual([]);
});

test('gives no times to unread front matter that is as long as the credits', async () => {
  const { alignments } = await alignWithNarration([FRONT_MATTER, FIRST_CHAPTER], [...CREDITS, ...FIRST_CHAPTER]);

  expect(alignments[0]).toEqual({ sentenceTimes: [undefined, undefined], confidence: 0, isApproximate: false });
});

test('finds a chapter after an hour of unread text', async () => {
  const unreadChapter = Array(400).fill(FRONT_MATTER).flat();

  const { mistimedSentences } = await alignWithNarration(
    [FIRST_CHAPTER, unreadChapter, SECOND_CHAPTER],
    [...FIRST_CHAPTER, ...SECOND_CHAPTER],
  );

  expect(new Set(mistimedSentences)).toEqual(new Set(FRONT_MATTER));
});

test.each(['17', 'See the appendix for a list of questions.', '* * *'])(
  'gives no time to the unread line "%s"',
  async (line) => {
    const { times } = await alignWithNarration([FIRST_CHAPTER.toSpliced(2, 0, line)], FIRST_CHAPTER);

    expect(times.map(Boolean)).toEqual([true, true, false, true, true, true]);
  },
);

test('starts a numeral heading at the word that the narrator puts before it', async () => {
  const { times } = await alignWithNarration(
    [['XIV', ...FIRST_CHAPTER.slice(1)]],
    ['Chapter fourteen', ...FIRST_CHAPTER.slice(1)],
  );

  expect(times[0]?.startSec).toBeLessThan(0.2);
});

test('times rows of single words', async () => {
  const sentence = 'Delegation starts with a clear picture of the finished result.';
  const words = SECOND_CHAPTER.join(' ').split(' ');
  const { samples, startSecBySentence } = await buildNarration(SECOND_CHAPTER);

  const [alignment] = await alignChapters([words], extractFeatures(samples));

  const wordTime = alignment?.sentenceTimes[words.indexOf('Delegation')];
  expect(findMistimedSentences([sentence], [wordTime], startSecBySentence)).toEqual([]);
});

test("marks another text's narration as approximate", async () => {
  const { alignments } = await alignWithNarration([FIRST_CHAPTER], SECOND_CHAPTER);

  expect(alignments).toMatchObject([{ confidence: 0, isApproximate: true }]);
});

test('interpolates a language that the synthesizer cannot pronounce', async () => {
  const { samples } = await buildNarration(FIRST_CHAPTER);

  const alignments = await alignChapters(
    [['山路を登る。', 'こう考えた。']],
    extractFeatures(samples.subarray(0, 80_000)),
  );

  expect(alignments).toEqual([
    {
      sentenceTimes: [
        { startSec: 0, endSec: 5, isInterpolated: true },
        { startSec: 5, endSec: 10, isInterpolated: true },
      ],
      confidence: 0,
      isApproximate: true,
    },
  ]);
});

test.each([0, 80_000])('marks %i samples of silence as approximate', async (sampleCount) => {
  const alignments = await alignChapters([FIRST_CHAPTER], extractFeatures(new Int16Array(sampleCount)));

  expect(alignments).toMatchObject([{ confidence: 0, isApproximate: true }]);
});

test('accepts a book whose only chapter has no sentences', async () => {
  const { alignments } = await alignWithNarration([[]], CREDITS);

  expect(alignments).toEqual([{ sentenceTimes: [], confidence: 0, isApproximate: false }]);
});
