import {
  createLesson,
  type LessonValues,
  outlineSchema,
  type OutlineValues,
  readOutline,
  type StoredFile,
} from '@/admin-site/courses/course-outline';
import { createCourseSource, type CourseTarget } from '@/admin-site/courses/course-source';
import { updateCourseEndpoint } from '@/domain/admin/admin-endpoints';
import { courseSchema } from '@/domain/catalog/catalog';
import { buildPng, SILENT_M4A } from '@/tests/support/editor-files';

import { uploadSource } from '../support/draft-items';
import { createJobEditor } from '../support/job-editor';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const itemId = 'coaching-ada-stone';

let editor: TestEditor;
let jobs: ReturnType<typeof createJobEditor>;

async function uploadFile(fileName: string, content: string | Uint8Array): Promise<StoredFile> {
  const fileKey = await uploadSource(editor, content, fileName.split('.')[1]!);
  return { fileKey, fileName, byteCount: Buffer.byteLength(content) };
}

async function buildLesson(name: string): Promise<LessonValues> {
  return {
    ...createLesson(name),
    name,
    slide: await uploadFile('cover.png', await buildPng()),
    narration: await uploadFile('take.m4a', SILENT_M4A),
    transcript: await uploadFile('captions.vtt', `WEBVTT\n\n00:01.000 --> 00:04.000\nThis is ${name}.\n`),
    attachments: [{ name: 'Notes', file: await uploadFile('notes.pdf', '%PDF-1.4') }],
  };
}

async function saveOutline(target: CourseTarget, outline: OutlineValues) {
  const { courseYaml, files } = createCourseSource(target, outlineSchema.parse(outline));
  const job = await jobs.publishByJob({ 'course.yaml': courseYaml }, { files, ...('id' in target && { itemId }) });
  return job.results[0];
}

const getCourse = async () => courseSchema.parse((await jobs.getEditableItem(itemId)).item);

async function changeLessons(change: (lessons: LessonValues[]) => LessonValues[]) {
  const course = await getCourse();
  const outline = readOutline(course);
  const modules = outline.modules.map((module) => ({ ...module, lessons: change(module.lessons) }));
  return saveOutline(course, { ...outline, modules });
}

beforeEach(async () => {
  editor = await createTestEditor();
  jobs = createJobEditor(editor);
  const modules = [{ id: 'basics', name: 'Basics', lessons: [await buildLesson('Ask'), await buildLesson('Listen')] }];
  await saveOutline({ name: 'Coaching', authors: ['Ada Stone'] }, { modules, attachments: [] });
});

test('a new course is a draft', async () => {
  expect((await jobs.getEditableItem(itemId)).status).toBe('draft');
});

test('a slide that is named "cover.png" is not the cover', async () => {
  expect((await getCourse()).coverUrl).toBeNull();
});

test('saving the same outline changes nothing', async () => {
  expect(await changeLessons((lessons) => lessons)).toMatchObject({ outcome: 'unchanged' });
});

test('renaming and reordering keep every file and lesson ID', async () => {
  const { lessons } = await getCourse();

  await changeLessons((list) => list.toReversed().map((lesson) => ({ ...lesson, name: `${lesson.name} Well` })));

  expect((await getCourse()).lessons).toEqual([
    { ...lessons[1], name: 'Listen Well' },
    { ...lessons[0], name: 'Ask Well' },
  ]);
});

test('a lesson whose name and slide are replaced keeps its ID', async () => {
  const slide = await uploadFile('slide.png', await buildPng({ color: '#c81818' }));

  await changeLessons(([first, second]) => [{ ...first!, name: 'Begin', slide }, second!]);

  expect((await getCourse()).lessons[0]).toMatchObject({ id: `${itemId}_ask`, name: 'Begin' });
});

test('a new lesson does not inherit the completion of a removed one with its name', async () => {
  const newLesson = await buildLesson('Ask');

  await changeLessons(([, second]) => [newLesson, second!]);

  expect(await getCourse()).toMatchObject({
    lessons: [{ id: `${itemId}_ask-2` }, { id: `${itemId}_listen` }],
    removedLessons: [{ id: `${itemId}_ask` }],
  });
});

test('a change of lessons keeps the synopsis and the cover', async () => {
  const coverKey = await uploadSource(editor, await buildPng({ color: '#c81818' }), 'png');
  await editor.client.sendRequest(updateCourseEndpoint, { params: { itemId }, body: { synopsis: 'Mine.', coverKey } });

  await changeLessons((lessons) => lessons.slice(1));

  expect(await getCourse()).toMatchObject({ synopsis: 'Mine.', coverColor: '#c81818', lessonCount: 1 });
});

test('a damaged file is named by its lesson and role', async () => {
  const narration = await uploadFile('take.m4a', 'not audio');

  expect(await changeLessons(([first, second]) => [first!, { ...second!, narration }])).toMatchObject({
    outcome: 'failed',
    notes: ['Lesson 2 narration.m4a: file is damaged or is not audio.'],
  });
});
