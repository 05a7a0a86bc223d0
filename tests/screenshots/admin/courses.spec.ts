import type { Job } from '@/domain/jobs/job';
import {
  chooseLessonFile,
  fillNewCourse,
  JOB_TIMEOUT,
  readLessonFile,
  removeLesson,
  test,
} from '@/tests/e2e/support/admin-courses';
import { openSite } from '@/tests/e2e/support/admin-site';
import { getButton, getHeading } from '@/tests/e2e/support/controls';

import { captureSiteState } from '../support/capture-state';

const JOBS_URL_PATTERN = '**/v1/jobs';
const LONG_NAME = 'Hand Over One Decision Without Taking It Back on the Following Monday Morning';

test('a new course', async ({ page, editor, course }) => {
  test.slow();
  await openSite(page, editor, '/courses/new');
  await captureSiteState(page, 'site-course-new');

  await removeLesson(page);
  await captureSiteState(page, 'site-course-no-lessons');
  await getButton(page, 'Add lesson').click();

  await fillNewCourse(page, course.name);
  await getButton(page, 'Add module').click();
  await getButton(page, 'Make a draft').click();
  await page.getByText('Fix the marked fields').waitFor();
  await captureSiteState(page, 'site-course-incomplete');

  await removeLesson(page);
  await getButton(page, 'Remove Module 2').click();
  await chooseLessonFile(page, 'narration', { ...readLessonFile('vtt'), name: 'damaged.m4a' });
  await getButton(page, 'Make a draft').click();
  await page.getByRole('alert').waitFor(JOB_TIMEOUT);
  await captureSiteState(page, 'site-course-refused');

  await page.route(JOBS_URL_PATTERN, () => {});
  await getButton(page, 'Make a draft').click();
  await page.getByRole('dialog').waitFor();
  await captureSiteState(page, 'site-course-saving');
});

test("a course's Files tab", async ({ page, editor }) => {
  await openSite(page, editor, '/items/better-one-to-ones/files');
  await page.getByRole('img', { name: 'The lesson’s slide' }).waitFor();
  await captureSiteState(page, 'site-course-files');

  await page.getByLabel('Lesson name').fill(LONG_NAME);
  await chooseLessonFile(page, 'narration', readLessonFile('m4a', 1));
  await getHeading(page, 'Handouts').scrollIntoViewIfNeeded();
  await captureSiteState(page, 'site-course-files-changed');

  await getButton(page, 'Remove lesson').click();
  await captureSiteState(page, 'site-course-remove-lesson');
});

test('a course that was saved with a note', async ({ page, editor, course }) => {
  test.slow();
  await openSite(page, editor, '/courses/new');
  await fillNewCourse(page, course.name);
  await getButton(page, 'Make a draft').click();
  await page.getByRole('tab', { name: 'Files' }).click(JOB_TIMEOUT);

  // A real doubt needs alignment, and so ffmpeg.
  await page.route(JOBS_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const { jobs }: { jobs: Job[] } = await response.json();
    for (const result of jobs.flatMap(({ results }) => results)) {
      result.doubts = ['The narration of "Ask Last" differs from its transcript.'];
    }
    await route.fulfill({ response, json: { jobs } });
  });
  await page.getByLabel('Lesson name').fill('Ask Last');
  await getButton(page, 'Save').click();
  await page.getByText('Saved, with something to check').waitFor(JOB_TIMEOUT);
  await captureSiteState(page, 'site-course-saved-with-note');
  await page.unrouteAll({ behavior: 'wait' });
});
