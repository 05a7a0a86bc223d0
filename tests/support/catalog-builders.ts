import type { Account } from '@/domain/account/account';
import { NO_END_TIMES } from '@/domain/billing/end-times';
import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { Course, Lesson, Title } from '@/domain/catalog/catalog';
import type { Sample } from '@/domain/sample/sample';

const ITEM_DEFAULTS = {
  authorIds: ['ada-stone'],
  authors: [{ id: 'ada-stone', name: 'Ada Stone' }],
  synopsis: 'How to hand work over and keep it handed over.',
  topics: ['Delegation'],
  hiddenTopics: [],
  coverUrl: null,
  coverColor: '#1F3A5F',
  minTier: {},
  publishedAt: 1_700_000_000_000,
  contentVersion: 'v1',
  guideHash: null,
  isListed: true,
  isSampleEnabled: true,
  sample: null,
  sampleFormats: [],
  sampleSectionIndex: null,
};

/** A title in both formats, with three chapters of 1,000 characters and 60 seconds each. */
export function buildTitle(overrides: Partial<Title> = {}): Title {
  const id = overrides.id ?? 'test-title';
  const chapterIndexes = [0, 1, 2];
  const epubKey = `content/${id}/ebook/book.epub`;
  const audioChapters = chapterIndexes.map((index) => ({
    index,
    name: `Chapter ${index + 1}`,
    audioKey: `content/${id}/audio/chapter${index}.m4a`,
    durationSec: 60,
  }));
  return {
    ...ITEM_DEFAULTS,
    id,
    kind: 'title',
    name: 'Handing Over',
    hasEbook: true,
    hasAudio: true,
    durationSec: 180,
    readingSec: 151,
    lessonCount: 0,
    narrator: null,
    price: 6.99,
    currency: 'USD',
    epubKey,
    ebook: {
      chapters: chapterIndexes.map((index) => ({
        index,
        name: `Chapter ${index + 1}`,
        depth: 0,
        cfi: `epubcfi(/6/${2 * index + 2}!/4)`,
        startOffset: index * 1000,
        isMainText: true,
      })),
      sectionCharacterCounts: [1000, 1000, 1000],
      mainTextStartOffset: 0,
      mainTextEndOffset: 3000,
      wordCount: 600,
    },
    audioChapters,
    syncMapKey: null,
    transcriptKey: null,
    bytesByFileKey: Object.fromEntries(
      [epubKey, ...audioChapters.map(({ audioKey }) => audioKey)].map((key) => [key, 1000]),
    ),
    ...overrides,
  };
}

/** A course with two modules of two 60-second lessons each. */
export function buildCourse(overrides: Partial<Course> = {}): Course {
  const id = overrides.id ?? 'test-course';
  const lessons = [1, 2, 3, 4].map((number): Lesson => ({
    id: `${id}-lesson-${number}`,
    moduleId: `${id}-module-${Math.ceil(number / 2)}`,
    name: `Step ${number}`,
    slideKey: `content/${id}/course/slide${number}.png`,
    narrationKey: `content/${id}/course/narration${number}.m4a`,
    transcriptKey: `content/${id}/course/transcript${number}.json`,
    durationSec: 60,
    attachments: [],
    addedAt: 0,
  }));
  const attachments = [{ name: 'Study guide', fileKey: `content/${id}/worksheet/guide.pdf` }];
  const fileKeys = [
    ...lessons.flatMap((lesson) => [lesson.slideKey, lesson.narrationKey, lesson.transcriptKey]),
    ...attachments.map(({ fileKey }) => fileKey),
  ];
  return {
    ...ITEM_DEFAULTS,
    id,
    kind: 'course',
    name: 'Giving Feedback',
    hasEbook: false,
    hasAudio: false,
    durationSec: 240,
    readingSec: 0,
    lessonCount: 4,
    modules: [1, 2].map((number) => ({
      id: `${id}-module-${number}`,
      courseId: id,
      order: number - 1,
      name: `Part ${number}`,
      lessonIds: lessons.filter(({ moduleId }) => moduleId === `${id}-module-${number}`).map((lesson) => lesson.id),
    })),
    lessons,
    removedLessons: [],
    attachments,
    bytesByFileKey: Object.fromEntries(fileKeys.map((key) => [key, 1000])),
    ...overrides,
  };
}

/** A title whose sample is its first chapter, in both formats. */
export function buildTitleWithSample(overrides: Partial<Title> = {}): Title {
  const { id } = buildTitle(overrides);
  const [epubKey, audioKey] = [`samples/${id}/book.epub`, `samples/${id}/chapter0.m4a`];
  const sample: Sample = {
    sectionIndex: 0,
    nextSectionIndex: 1,
    ebook: { epubKey, startCfi: 'epubcfi(/6/2!/4)', startOffset: 0, endOffset: 1000 },
    audio: { chapterIndex: 0, audioKey, syncMapKey: null, startSec: 0, endSec: 60 },
    course: null,
    bytesByFileKey: { [epubKey]: 1000, [audioKey]: 1000 },
  };
  return buildTitle({ sample, sampleFormats: ['ebook', 'audio'], sampleSectionIndex: 0, ...overrides });
}

/** A course whose sample is its first lesson. */
export function buildCourseWithSample(overrides: Partial<Course> = {}): Course {
  const { id } = buildCourse(overrides);
  const fileKeys = {
    slideKey: `samples/${id}/slide1.png`,
    narrationKey: `samples/${id}/narration1.m4a`,
    transcriptKey: `samples/${id}/transcript1.json`,
  };
  const sample: Sample = {
    sectionIndex: 0,
    nextSectionIndex: 1,
    ebook: null,
    audio: null,
    course: { lessonId: `${id}-lesson-1`, ...fileKeys },
    bytesByFileKey: Object.fromEntries(Object.values(fileKeys).map((key) => [key, 1000])),
  };
  return buildCourse({ sample, sampleFormats: ['course'], sampleSectionIndex: 0, ...overrides });
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...NO_ENTITLEMENTS,
    ...NO_END_TIMES,
    checkedAt: null,
    id: 'member-1',
    email: 'maya@example.com',
    emailVerified: true,
    displayName: 'Maya',
    avatarUrl: null,
    phoneNumber: null,
    createdAt: 1_700_000_000_000,
    ...overrides,
  };
}
