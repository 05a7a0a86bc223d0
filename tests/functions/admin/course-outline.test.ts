import type { LessonInput } from '@/domain/admin/admin-inputs';
import { buildCourseOutline } from '@/functions/src/admin/course-outline';

type Outline = ReturnType<typeof buildCourseOutline>;

/** Lessons with the same `recording` have the same files. */
function buildLesson(name: string, recording: number, overrides: Partial<LessonInput> = {}): LessonInput {
  const fileKeys = {
    slideKey: `${recording}.webp`,
    narrationKey: `${recording}.m4a`,
    transcriptKey: `${recording}.json`,
  };
  return { name, ...fileKeys, durationSec: 60, attachments: [], ...overrides };
}

function publishLessons(stored: Outline | null, lessons: LessonInput[], removedLessons: string[] = []) {
  return buildCourseOutline('c', { modules: [{ name: 'Module', lessons }], removedLessons }, stored, 5000);
}

function listIds({ lessons }: Outline) {
  return lessons.map(({ id }) => id);
}

const START = buildLesson('Start', 1);
const RECAP = buildLesson('Recap', 2);
const PUBLISHED = publishLessons(null, [START, RECAP]);

describe('a lesson keeps its ID', () => {
  test('when a lesson of the same name is added before it', () => {
    const outline = publishLessons(PUBLISHED, [START, buildLesson('Recap', 3), RECAP]);

    expect(listIds(outline)).toEqual(['c_start', 'c_recap-2', 'c_recap']);
  });

  test('when it is renamed', () => {
    expect(listIds(publishLessons(PUBLISHED, [buildLesson('Welcome', 1), RECAP]))).toEqual(['c_start', 'c_recap']);
  });

  test('when it is renamed and a new lesson takes its name', () => {
    const outline = publishLessons(PUBLISHED, [buildLesson('Start', 3), buildLesson('Welcome', 1), RECAP]);

    expect(listIds(outline)).toEqual(['c_start-2', 'c_start', 'c_recap']);
  });

  test('when it is recorded again', () => {
    expect(listIds(publishLessons(PUBLISHED, [buildLesson('Start', 3), RECAP]))).toEqual(['c_start', 'c_recap']);
  });

  test('when its name and files change and it declares the ID', () => {
    const outline = publishLessons(PUBLISHED, [buildLesson('Welcome', 3, { id: 'start' }), RECAP]);

    expect(listIds(outline)).toEqual(['c_start', 'c_recap']);
  });

  test('when another lesson is equal to it in every field', () => {
    const stored = publishLessons(null, [RECAP, { ...RECAP }]);

    expect(listIds(publishLessons(stored, [RECAP, { ...RECAP }]))).toEqual(['c_recap', 'c_recap-2']);
  });
});

describe('a version is refused', () => {
  test('when a lesson cannot be recognized', () => {
    expect(() => publishLessons(PUBLISHED, [buildLesson('Welcome', 3), RECAP])).toThrow(
      'published lesson "Start" is missing, so members would lose its completion. ' +
        'If it is still in the course, set "id: start" on it; to remove it, add "start" to removedLessons',
    );
  });

  test('when two lessons could be the published one', () => {
    expect(() => publishLessons(PUBLISHED, [START, buildLesson('Recap', 3), buildLesson('Recap', 4)])).toThrow(
      'set "id: recap"',
    );
  });

  test('when a declared ID would give completion to another narration', () => {
    expect(() => publishLessons(PUBLISHED, [buildLesson('Welcome', 3, { id: 'start' }), START, RECAP])).toThrow(
      'whose completion would move to lesson "Welcome". Set "id: start" on "Start" only',
    );
  });

  test('when two lessons declare one ID', () => {
    const lessons = [START, RECAP].map((lesson) => ({ ...lesson, id: 'start' }));

    expect(() => publishLessons(null, lessons)).toThrow('lesson id "start" appears more than once');
  });
});

describe('a removed lesson', () => {
  const WITHOUT_RECAP = publishLessons(PUBLISHED, [START], ['recap']);

  test('is dated', () => {
    expect(WITHOUT_RECAP.removedLessons).toEqual([{ id: 'c_recap', addedAt: 0, removedAt: 5000 }]);
  });

  test('does not pass its ID to a later lesson of the same name', () => {
    expect(listIds(publishLessons(WITHOUT_RECAP, [START, buildLesson('Recap', 3)]))).toEqual(['c_start', 'c_recap-2']);
  });

  test('returns when a lesson declares its ID', () => {
    expect(listIds(publishLessons(WITHOUT_RECAP, [START, { ...RECAP, id: 'recap' }]))).toEqual(['c_start', 'c_recap']);
  });
});

test('only an added lesson has an addedAt time', () => {
  const { lessons } = publishLessons(PUBLISHED, [START, RECAP, buildLesson('Extra', 3)]);

  expect(lessons.map(({ addedAt }) => addedAt)).toEqual([0, 0, 5000]);
});
