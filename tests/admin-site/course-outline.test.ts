import { createLesson, listMissingParts, setLessonFile } from '@/admin-site/courses/course-outline';

const upload = { fileKey: 'sources/new.m4a', fileName: 'new.m4a', byteCount: 1 };
const publishedFile = { fileKey: 'content/coaching/course/old.json', fileName: null, byteCount: 1 };

test('new narration drops the published transcript, whose times no longer hold', () => {
  const lesson = { ...createLesson('ask'), transcript: publishedFile };

  expect(setLessonFile(lesson, 'narration', upload).transcript).toBeNull();
});

test('new narration keeps a transcript that was just chosen', () => {
  const lesson = { ...createLesson('ask'), transcript: upload };

  expect(setLessonFile(lesson, 'narration', upload).transcript).toBe(upload);
});

test('a new slide keeps the published transcript', () => {
  const lesson = { ...createLesson('ask'), transcript: publishedFile };

  expect(setLessonFile(lesson, 'slide', upload).transcript).toBe(publishedFile);
});

test('a lesson lists what it lacks', () => {
  expect(listMissingParts({ ...createLesson('ask'), name: ' ', slide: upload })).toEqual([
    'name',
    'narration',
    'transcript',
  ]);
});
