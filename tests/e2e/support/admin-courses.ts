import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SOURCE_DIRECTORY } from '@/dev/sample-catalog/source-files';
import { getEditableItemEndpoint } from '@/domain/admin/item-endpoints';
import { courseSchema } from '@/domain/catalog/catalog';

import { createUniqueWord, test as catalogTest, setListing } from './admin-catalog';
import { getButton } from './controls';
import { type Member, sendApiRequest } from './members';

const LESSON_FILE_STEMS = ['01-find-a-rhythm', '02-share-out-the-half-hour'];
/** A job takes a few seconds, and the page asks for its state once a second. */
export const JOB_TIMEOUT = { timeout: 30_000 };

/** AAC narration and WebVTT captions are published without ffmpeg. */
export function readLessonFile(extension: 'png' | 'm4a' | 'vtt', stemIndex = 0) {
  const name = `${LESSON_FILE_STEMS[stemIndex]}.${extension}`;
  const buffer = readFileSync(path.join(SOURCE_DIRECTORY, 'courses/better-one-to-ones', name));
  return { name, mimeType: 'application/octet-stream', buffer };
}

export async function chooseLessonFile(page: Page, role: string, file: ReturnType<typeof readLessonFile>) {
  await page.getByLabel(`File of the ${role}`).setInputFiles(file);
  await page.getByText(file.name).waitFor();
}

/** Fills the selected lesson. Its narration gets a unique trailer, since a copy of another course's is refused. */
export async function fillLesson(page: Page, name: string, stemIndex: number) {
  const narration = readLessonFile('m4a', stemIndex);
  const freeBox = Buffer.concat([Buffer.from([0, 0, 0, 17]), Buffer.from(`free${createUniqueWord()}`)]);
  await page.getByLabel('Lesson name').fill(name);
  await chooseLessonFile(page, 'slide', readLessonFile('png', stemIndex));
  await chooseLessonFile(page, 'narration', { ...narration, buffer: Buffer.concat([narration.buffer, freeBox]) });
  await chooseLessonFile(page, 'transcript', readLessonFile('vtt', stemIndex));
}

/** Fills the open New course page with the lessons "Ask First" and "Then Listen". */
export async function fillNewCourse(page: Page, name: string) {
  await page.getByLabel('Title', { exact: true }).fill(name);
  await page.getByPlaceholder('Add an author').fill('Ada Stone');
  await page.keyboard.press('Enter');
  await page.getByLabel('Name of module 1').fill('Basics');
  await fillLesson(page, 'Ask First', 0);
  await getButton(page, 'Add lesson').click();
  await fillLesson(page, 'Then Listen', 1);
}

export async function removeLesson(page: Page) {
  await getButton(page, 'Remove lesson').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove lesson' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function readCourse(editor: Member, itemId: string) {
  return courseSchema.parse((await sendApiRequest(getEditableItemEndpoint, { params: { itemId } }, editor)).item);
}

/** `course` has a unique name and the ID that it will get. */
export const test = catalogTest.extend<{ course: { id: string; name: string } }>({
  course: async ({ editor }, provideFixture) => {
    const word = createUniqueWord();
    const course = { id: `coaching-${word}-ada-stone`, name: `Coaching ${word}` };
    await provideFixture(course);
    // A listed course would appear in the member tests that share this catalog.
    await setListing(editor, [course], false);
  },
});
