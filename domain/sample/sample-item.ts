import type { Sample } from './sample';
import type { AudioChapter, Course, Title } from '../catalog/catalog';

/** The chapters before the sample's keep their private keys. They only keep positions in whole-book seconds. */
function listSampleChapters({ audioChapters }: Title, { audio }: Sample): AudioChapter[] {
  if (!audio) return [];
  const { chapterIndex, audioKey, startSec, endSec } = audio;
  return audioChapters
    .slice(0, chapterIndex + 1)
    .map((chapter) =>
      chapter.index === chapterIndex ? { ...chapter, audioKey, durationSec: endSec - startSec } : chapter,
    );
}

/** Returns `title` with the files of `sample`. `ebook` and `durationSec` still describe the whole book. */
export function applyTitleSample(title: Title, sample: Sample): Title {
  return {
    ...title,
    epubKey: sample.ebook?.epubKey ?? null,
    audioChapters: listSampleChapters(title, sample),
    syncMapKey: sample.audio?.syncMapKey ?? null,
    bytesByFileKey: sample.bytesByFileKey,
  };
}

/** Returns `course` with the files of `sample` in its first lesson. Other lessons and worksheets keep their private keys. */
export function applyCourseSample(course: Course, sample: Sample): Course {
  if (!sample.course) return course;
  const { lessonId, ...fileKeys } = sample.course;
  return {
    ...course,
    lessons: course.lessons.map((lesson) => (lesson.id === lessonId ? { ...lesson, ...fileKeys } : lesson)),
    bytesByFileKey: { ...course.bytesByFileKey, ...sample.bytesByFileKey },
  };
}
