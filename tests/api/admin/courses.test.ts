import { updateCourseEndpoint } from '@/domain/admin/admin-endpoints';
import { buildCourseFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
  await editor.publishFiles(await buildCourseFiles(['Ask First', 'Then Listen']));
});

async function listLessonIds() {
  return (await editor.getCourse('coaching')).lessons.map((lesson) => lesson.id);
}

test('a course directory becomes modules and lessons', async () => {
  expect(await editor.getCourse('coaching')).toMatchObject({
    lessonCount: 2,
    durationSec: 20,
    modules: [{ name: 'Basics', order: 0, lessonIds: ['coaching_ask-first', 'coaching_then-listen'] }],
  });
});

test('a WebVTT file becomes timed sentences', async () => {
  const response = await editor.downloadFile((await editor.getCourse('coaching')).lessons[0]?.transcriptKey);

  expect(await response.json()).toEqual([{ text: 'Ask one question.', startSec: 1, endSec: 4 }]);
});

test('an attachment needs the worksheet entitlement', async () => {
  const strategist = await editor.server.createMember({ plan: 'strategist' });
  const { attachments } = await editor.getCourse('coaching');

  await expect(editor.downloadFile(attachments[0]?.fileKey, strategist)).rejects.toMatchObject({
    code: 'entitlement_required',
  });
});

test('lessons keep their IDs when one is added before them', async () => {
  await editor.publishFiles(await buildCourseFiles(['Welcome', 'Ask First', 'Then Listen']));

  expect(await listLessonIds()).toEqual(['coaching_welcome', 'coaching_ask-first', 'coaching_then-listen']);
});

test('lessons of the same name have different IDs', async () => {
  await editor.publishFiles(await buildCourseFiles(['Ask First', 'Then Listen', 'Recap', 'Recap']));

  expect((await listLessonIds()).slice(2)).toEqual(['coaching_recap', 'coaching_recap-2']);
});

test('a renamed lesson keeps its ID', async () => {
  await editor.publishFiles(await buildCourseFiles(['Open With a Question', 'Then Listen']));

  expect(await listLessonIds()).toEqual(['coaching_ask-first', 'coaching_then-listen']);
});

test('a version without a published lesson is refused and names the fix', async () => {
  const [result] = await editor.publishFiles(await buildCourseFiles(['Ask First']));

  expect(result).toMatchObject({ message: expect.stringContaining('add "then-listen" to removedLessons') });
  expect(await listLessonIds()).toEqual(['coaching_ask-first', 'coaching_then-listen']);
});

test('removedLessons removes a lesson', async () => {
  const files = await buildCourseFiles(['Ask First']);

  await editor.publishFiles({ ...files, 'course.yaml': `${files['course.yaml']}\nremovedLessons: [then-listen]` });

  expect(await listLessonIds()).toEqual(['coaching_ask-first']);
});

test('an unlisted course is absent from search', async () => {
  await editor.client.sendRequest(updateCourseEndpoint, { params: { itemId: 'coaching' }, body: { isListed: false } });

  expect(await editor.searchItemIds()).toEqual([]);
});

test("a title cannot take a course's ID", async () => {
  const [result] = await editor.publishFiles({ 'book.epub': buildEpub(), 'title.yaml': 'id: coaching' });

  expect(result).toMatchObject({ message: 'itemId "coaching" belongs to a course' });
});
