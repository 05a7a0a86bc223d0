import { z } from 'zod';

import { MAX_ATTACHMENT_COUNT, MAX_LESSON_COUNT, nameSchema, SOURCE_KEY_PREFIX } from '@/domain/admin/admin-inputs';
import type { Attachment, Course, Lesson } from '@/domain/catalog/catalog';

/** A file that the object store has: an upload or a published file. Only an upload has a `fileName`. */
const storedFileSchema = z.object({ fileKey: z.string(), fileName: z.string().nullable(), byteCount: z.int() });
export type StoredFile = z.infer<typeof storedFileSchema>;

const requiredFileSchema = storedFileSchema.nullable().pipe(storedFileSchema);

const attachmentSchema = z.object({ name: nameSchema, file: storedFileSchema });
export type AttachmentValues = z.infer<typeof attachmentSchema>;
const attachmentsSchema = z.array(attachmentSchema).max(MAX_ATTACHMENT_COUNT);

const lessonSchema = z.object({
  /** The ID of a published lesson, which members' completion follows, or a random one. */
  id: z.string(),
  isPublished: z.boolean(),
  name: nameSchema,
  slide: requiredFileSchema,
  narration: requiredFileSchema,
  transcript: requiredFileSchema,
  attachments: attachmentsSchema,
});
export type LessonValues = z.input<typeof lessonSchema>;

const moduleSchema = z.object({ id: z.string(), name: nameSchema, lessons: z.array(lessonSchema).min(1) });
export type ModuleValues = z.input<typeof moduleSchema>;

export const outlineSchema = z.object({
  modules: z
    .array(moduleSchema)
    .min(1)
    .refine((modules) => modules.flatMap(({ lessons }) => lessons).length <= MAX_LESSON_COUNT),
  attachments: attachmentsSchema,
});
export type OutlineValues = z.input<typeof outlineSchema>;
/** An outline in which every lesson has its files. */
export type CompleteOutline = z.output<typeof outlineSchema>;

export const LESSON_FILE_ROLES = ['slide', 'narration', 'transcript'] as const;
export type LessonFileRole = (typeof LESSON_FILE_ROLES)[number];

export function isPublishedFile({ fileKey }: StoredFile): boolean {
  return !fileKey.startsWith(SOURCE_KEY_PREFIX);
}

export function createLesson(id: string): LessonValues {
  return { id, isPublished: false, name: '', slide: null, narration: null, transcript: null, attachments: [] };
}

/** Starts with one empty lesson. */
export function createModule(id: string): ModuleValues {
  return { id, name: '', lessons: [createLesson(`${id}-lesson`)] };
}

export function getLessonName({ name }: LessonValues): string {
  return name.trim() || 'New lesson';
}

export function readOutline(course: Course): OutlineValues {
  const readFile = (fileKey: string): StoredFile => ({
    fileKey,
    fileName: null,
    byteCount: course.bytesByFileKey[fileKey] ?? 0,
  });
  const readAttachment = ({ name, fileKey }: Attachment): AttachmentValues => ({ name, file: readFile(fileKey) });
  const readLesson = (lesson: Lesson): LessonValues => ({
    id: lesson.id,
    isPublished: true,
    name: lesson.name,
    slide: readFile(lesson.slideKey),
    narration: readFile(lesson.narrationKey),
    transcript: readFile(lesson.transcriptKey),
    attachments: lesson.attachments.map(readAttachment),
  });
  return {
    modules: course.modules.map(({ id, name }) => ({
      id,
      name,
      lessons: course.lessons.filter(({ moduleId }) => moduleId === id).map(readLesson),
    })),
    attachments: course.attachments.map(readAttachment),
  };
}

export function listLessons(modules: readonly ModuleValues[]): LessonValues[] {
  return modules.flatMap(({ lessons }) => lessons);
}

/** Names what `lesson` needs before the course can be saved. */
export function listMissingParts(lesson: LessonValues): string[] {
  return [
    ...(lesson.name.trim() ? [] : ['name']),
    ...LESSON_FILE_ROLES.filter((role) => !lesson[role]),
    ...(lesson.attachments.every(({ name }) => name.trim()) ? [] : ['worksheet name']),
  ];
}

/** The times of a published transcript hold only for the narration that it was published with. */
export function setLessonFile(lesson: LessonValues, role: LessonFileRole, file: StoredFile): LessonValues {
  const isTranscriptOutdated = role === 'narration' && lesson.transcript && isPublishedFile(lesson.transcript);
  return { ...lesson, ...(isTranscriptOutdated && { transcript: null }), [role]: file };
}
