import type { Course } from '@/domain/catalog/catalog';
import type { JobFile } from '@/domain/jobs/job-input';

import { type AttachmentValues, type CompleteOutline, isPublishedFile, type StoredFile } from './course-outline';

/** The directory that the command would publish: a course.yaml, of which JSON is a subset, and the files that it names. */
export interface CourseSource {
  courseYaml: string;
  files: JobFile[];
}

/** A new course has only its credits. */
export type CourseTarget = Course | { name: string; authors: string[] };

function getLessonSlug(lessonId: string): string {
  return lessonId.slice(lessonId.indexOf('_') + 1);
}

function describeTarget(target: CourseTarget, { modules }: CompleteOutline): object {
  if (!('id' in target)) return target;
  const keptIds = modules.flatMap(({ lessons }) => lessons.map(({ id }) => id));
  return {
    id: target.id,
    name: target.name,
    authors: target.authors.map(({ name }) => name),
    removedLessons: target.lessons.filter(({ id }) => !keptIds.includes(id)).map(({ id }) => getLessonSlug(id)),
  };
}

export function createCourseSource(target: CourseTarget, outline: CompleteOutline): CourseSource {
  const files: JobFile[] = [];

  /**
   * Returns the file's path. An upload is named by `label`, which a failure shows to the editor; its own name could be
   * one that publishing gives a meaning, such as "cover.png". A published file keeps the name that identifies it.
   */
  function addFile(file: StoredFile, label: string): string {
    const { fileKey, byteCount } = file;
    const path = label + fileKey.slice(fileKey.lastIndexOf(isPublishedFile(file) ? '/' : '.'));
    files.push({ path, fileKey, byteCount });
    return path;
  }

  function addAttachments(attachments: readonly AttachmentValues[], label: string): object[] {
    return attachments.map(({ name, file }, index) => ({ name, file: addFile(file, `${label} ${index + 1}`) }));
  }

  const allLessons = outline.modules.flatMap(({ lessons }) => lessons);
  const modules = outline.modules.map(({ name, lessons }) => ({
    name,
    lessons: lessons.map((lesson) => {
      const label = `Lesson ${allLessons.indexOf(lesson) + 1}`;
      return {
        id: lesson.isPublished ? getLessonSlug(lesson.id) : undefined,
        name: lesson.name,
        slide: addFile(lesson.slide, `${label} slide`),
        narration: addFile(lesson.narration, `${label} narration`),
        transcript: addFile(lesson.transcript, `${label} transcript`),
        attachments: addAttachments(lesson.attachments, `${label} worksheet`),
      };
    }),
  }));
  const attachments = addAttachments(outline.attachments, 'Handout');
  return { courseYaml: JSON.stringify({ ...describeTarget(target, outline), modules, attachments }), files };
}
