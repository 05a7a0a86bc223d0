import { applyCourseSample, applyTitleSample } from '@/domain/sample/sample-item';
import { buildCourseWithSample, buildTitleWithSample } from '@/tests/support/catalog-builders';

test("a title's audio ends where its sample does, in whole-book seconds", () => {
  const title = buildTitleWithSample();
  const audio = { chapterIndex: 1, audioKey: 'samples/test-title/a.m4a', syncMapKey: null, startSec: 60, endSec: 100 };

  expect(applyTitleSample(title, { ...title.sample!, audio }).audioChapters).toMatchObject([
    { durationSec: 60 },
    { durationSec: 40, audioKey: 'samples/test-title/a.m4a' },
  ]);
});

test('only the first lesson of a course gets the files of the sample', () => {
  const course = buildCourseWithSample();

  expect(applyCourseSample(course, course.sample!).lessons.slice(0, 2)).toMatchObject([
    { narrationKey: 'samples/test-course/narration1.m4a' },
    { narrationKey: 'content/test-course/course/narration2.m4a' },
  ]);
});
