import { chooseLessonFile, fillNewCourse, JOB_TIMEOUT, readLessonFile, test } from '@/tests/e2e/support/admin-courses';
import { openSite } from '@/tests/e2e/support/admin-site';
import { getButton, getHeading } from '@/tests/e2e/support/controls';

import { captureSiteState } from '../support/capture-state';

const JOBS_URL_PATTERN = '**/v1/jobs';
const LONG_NAME = 'Hand Over One Decision Without Taking It Back on the Following Monday Morning';

test('a new course', async ({ page, editor, course }) => {
  test.slow();
  await openSite(page, editor, '/courses/new');
  await captureSiteState(page, 'site-course-new');

  await fillNewCourse(page, course.name);
  await getButton(page, 'Add module').click();
  await getButton(page, 'Make a draft').click();
  await page.getByText('Fix the marked fields').waitFor();
  await captureSiteState(page, 'site-course-incomplete');

  await getButton(page, 'Remove lesson').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove lesson' }).click();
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
