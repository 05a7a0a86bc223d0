import type { Page } from '@playwright/test';

import { setListing } from '../support/admin-catalog';
import {
  chooseLessonFile,
  fillNewCourse,
  JOB_TIMEOUT,
  readCourse,
  readLessonFile,
  removeLesson,
  test,
} from '../support/admin-courses';
import { createEditor, expect, openSite } from '../support/admin-site';
import { getButton, getHeading } from '../support/controls';

async function makeDraft(page: Page, name: string) {
  await getButton(page, 'Make a draft').click();
  await getHeading(page, name).waitFor(JOB_TIMEOUT);
}

async function buildCourseAndOpenFiles(page: Page, name: string) {
  await fillNewCourse(page, name);
  await makeDraft(page, name);
  await page.getByRole('tab', { name: 'Files' }).click();
}

async function saveCourse(page: Page) {
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByText('Saved', { exact: true }).waitFor(JOB_TIMEOUT);
}

test.describe('the course builder', { tag: '@admin' }, () => {
  test.slow();

  test('a member sees a course that an editor built and listed', async ({ page, memberPage, editor, course }) => {
    await openSite(page, editor);
    await page.getByRole('link', { name: 'New course' }).click();
    await fillNewCourse(page, course.name);
    await page.getByLabel('File of the handout').setInputFiles({ ...readLessonFile('png'), name: 'Checklist.png' });
    await page.getByLabel('Name of handout 1').waitFor();
    await makeDraft(page, course.name);
    await getButton(page, 'List in the app').click();
    await getButton(page, 'Unlist').waitFor();

    await memberPage.goto(`/courses/${course.id}`);

    for (const text of [course.name, 'Ask First', 'Then Listen', 'Checklist']) {
      await expect(memberPage.getByText(text).first()).toBeVisible();
    }
  });

  test('chosen files outlast a reload', async ({ page, editor, course }) => {
    await openSite(page, editor, '/courses/new');
    await fillNewCourse(page, course.name);

    await page.reload();
    await makeDraft(page, course.name);

    expect(await readCourse(editor, course.id)).toMatchObject({ isDraft: true, lessonCount: 2 });
  });

  test('a listed course is renamed and reordered without uploading its files', async ({ page, editor, course }) => {
    await openSite(page, editor, '/courses/new');
    await buildCourseAndOpenFiles(page, course.name);
    await setListing(editor, [course], true);
    const { lessons } = await readCourse(editor, course.id);
    const uploadUrls: string[] = [];
    page.on('request', (request) => request.url().includes('upload-urls') && uploadUrls.push(request.url()));

    await page.getByLabel('Lesson name').fill('Ask Last');
    await getButton(page, 'Move Ask Last down').click();
    await saveCourse(page);

    expect((await readCourse(editor, course.id)).lessons).toEqual([lessons[1], { ...lessons[0], name: 'Ask Last' }]);
    expect(uploadUrls).toEqual([]);
  });

  test('a removed lesson leaves the course', async ({ page, editor, course }) => {
    await openSite(page, editor, '/courses/new');
    await buildCourseAndOpenFiles(page, course.name);

    await removeLesson(page);
    await saveCourse(page);

    expect((await readCourse(editor, course.id)).lessons).toMatchObject([{ name: 'Then Listen' }]);
  });

  test('an incomplete lesson is opened instead of saved', async ({ page, editor, course }) => {
    await openSite(page, editor, '/courses/new');
    await fillNewCourse(page, course.name);
    await getButton(page, 'Add lesson').click();
    await page.getByRole('button', { name: /^Ask First/ }).click();

    await getButton(page, 'Make a draft').click();

    await expect(getHeading(page, 'Lesson 3')).toBeVisible();
  });

  test('a damaged file is named, and the course is saved once it is replaced', async ({ page, editor, course }) => {
    await openSite(page, editor, '/courses/new');
    await fillNewCourse(page, course.name);
    await chooseLessonFile(page, 'slide', { ...readLessonFile('vtt'), name: 'damaged.png' });

    await getButton(page, 'Make a draft').click();
    await expect(page.getByRole('alert')).toContainText('Lesson 2 slide.png', JOB_TIMEOUT);
    await chooseLessonFile(page, 'slide', readLessonFile('png'));
    await makeDraft(page, course.name);

    expect((await readCourse(editor, course.id)).lessonCount).toBe(2);
  });

  test("a save does not overwrite another editor's lessons", async ({ page, secondDevice, editor, course }) => {
    await openSite(page, editor, '/courses/new');
    await buildCourseAndOpenFiles(page, course.name);
    await page.getByLabel('Lesson name').fill('Mine');
    await openSite(secondDevice, await createEditor(), `/items/${course.id}/files`);
    await secondDevice.getByLabel('Lesson name').fill('Theirs');
    await saveCourse(secondDevice);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('Another editor changed the lessons', JOB_TIMEOUT);
    expect((await readCourse(editor, course.id)).lessons[0]?.name).toBe('Theirs');
  });
});
