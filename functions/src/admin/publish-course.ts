import type { ItemResult } from '@/domain/admin/admin-endpoints';
import { createSlug } from '@/domain/admin/admin-ids';
import { type CourseInput, MAX_IMAGE_BYTES, MAX_LESSON_SLUG_LENGTH } from '@/domain/admin/admin-inputs';
import { calculateTotalDurationSec, type Course, type Lesson } from '@/domain/catalog/catalog';
import { transcriptSchema } from '@/domain/media/timed-text';

import type { AdminContext } from './admin-context';
import { resolveAuthors } from './authors';
import { storeCover } from './images';
import { savePublication } from './publications';
import { calculateContentVersion, findStoredItem, getRetainedFields } from './save-item';
import { assertTimedTextFile, measureContentFiles, readUpload } from './uploaded-files';

function createUniqueLessonId(baseId: string, earlierLessons: readonly Lesson[]): string {
  const usedIds = new Set(earlierLessons.map((lesson) => lesson.id));
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}

/** Lesson IDs come from names and not from positions, so members' progress survives adding and moving lessons. */
function buildOutline(courseId: string, moduleInputs: CourseInput['modules']): Pick<Course, 'modules' | 'lessons'> {
  const modules: Course['modules'] = [];
  const lessons: Lesson[] = [];
  for (const [order, { name, lessons: lessonInputs }] of moduleInputs.entries()) {
    const moduleId = `${courseId}_module_${order + 1}`;
    for (const lessonInput of lessonInputs) {
      const slug = lessonInput.id ?? createSlug(lessonInput.name, MAX_LESSON_SLUG_LENGTH);
      lessons.push({ ...lessonInput, id: createUniqueLessonId(`${courseId}_${slug}`, lessons), moduleId });
    }
    const lessonIds = lessons.slice(-lessonInputs.length).map((lesson) => lesson.id);
    modules.push({ id: moduleId, courseId, order, name, lessonIds });
  }
  return { modules, lessons };
}

async function verifyCourseFiles(
  { objectStore }: AdminContext,
  itemId: string,
  { lessons, attachments }: Pick<Course, 'lessons' | 'attachments'>,
): Promise<Course['bytesByFileKey']> {
  const lessonKeys = lessons.flatMap((lesson) => [lesson.slideKey, lesson.narrationKey, lesson.transcriptKey]);
  const worksheetKeys = [...attachments, ...lessons.flatMap((lesson) => lesson.attachments)].map(
    ({ fileKey }) => fileKey,
  );
  const bytesByFileKey = {
    ...(await measureContentFiles(objectStore, { itemId, format: 'course' }, lessonKeys)),
    ...(await measureContentFiles(objectStore, { itemId, format: 'worksheet' }, worksheetKeys)),
  };
  for (const { transcriptKey } of lessons) await assertTimedTextFile(objectStore, transcriptKey, transcriptSchema);
  return bytesByFileKey;
}

export async function publishCourse(context: AdminContext, itemId: string, input: CourseInput): Promise<ItemResult> {
  const { name, authors, synopsis = '', topics = [], attachments, coverKey } = input;
  const { modules, lessons } = buildOutline(itemId, input.modules);
  const bytesByFileKey = await verifyCourseFiles(context, itemId, { lessons, attachments });
  const coverImage = coverKey ? await readUpload(context.objectStore, coverKey, MAX_IMAGE_BYTES) : null;
  const cover = await storeCover(context.objectStore, itemId, coverImage);
  const storedCourse = await findStoredItem(context, 'course', itemId);

  const course: Course = {
    id: itemId,
    kind: 'course',
    name,
    synopsis,
    topics: [...new Set(topics)],
    ...(await resolveAuthors(context, authors)),
    ...cover,
    ...getRetainedFields(context, storedCourse, input.minTier),
    hasEbook: false,
    hasAudio: false,
    modules,
    lessons,
    attachments,
    lessonCount: lessons.length,
    durationSec: calculateTotalDurationSec(lessons),
    bytesByFileKey,
    contentVersion: calculateContentVersion(bytesByFileKey, cover.coverUrl),
  };
  return savePublication(context, storedCourse, course, input.sourceHash);
}
