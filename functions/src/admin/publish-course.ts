import type { ItemResult } from '@/domain/admin/admin-endpoints';
import { type CourseInput, MAX_IMAGE_BYTES } from '@/domain/admin/admin-inputs';
import { calculateTotalDurationSec, type Course } from '@/domain/catalog/catalog';
import { transcriptSchema } from '@/domain/media/timed-text';

import type { AdminContext } from './admin-context';
import { resolveAuthors } from './authors';
import { buildCourseOutline } from './course-outline';
import { assertNotDuplicate } from './duplicate-items';
import { storeCover } from './images';
import { indexItem } from './index-item';
import { savePublication } from './publications';
import { retainDetails } from './retain-details';
import { calculateContentVersion, findStoredItem, getRetainedFields, INITIAL_LIST_FIELDS } from './save-item';
import { assertTimedTextFile, measureContentFiles, readUpload } from './uploaded-files';
import { cutSample } from '../sample/cut-sample';
import { resolveTopics } from '../topic/item-topics';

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
  const { name, authors, synopsis = '', attachments, coverKey } = input;
  const itemTopics = await resolveTopics(context.firestore, input.topics);
  const storedCourse = await findStoredItem(context, 'course', itemId, input);
  const { modules, lessons, removedLessons } = buildCourseOutline(
    itemId,
    input,
    storedCourse,
    context.clock.getNowMs(),
  );
  if (!storedCourse && input.isIdDerived) {
    await assertNotDuplicate(context, { kind: 'course', id: itemId, name, authors, tracks: lessons });
  }
  const bytesByFileKey = await verifyCourseFiles(context, itemId, { lessons, attachments });
  const coverImage = coverKey ? await readUpload(context.objectStore, coverKey, MAX_IMAGE_BYTES) : null;
  const cover = await storeCover(context.objectStore, itemId, coverImage);

  const fileCourse: Course = {
    id: itemId,
    kind: 'course',
    name,
    synopsis,
    ...itemTopics,
    ...(await resolveAuthors(context, authors)),
    ...cover,
    ...getRetainedFields(context, storedCourse, input),
    ...INITIAL_LIST_FIELDS,
    hasEbook: false,
    hasAudio: false,
    modules,
    lessons,
    removedLessons,
    attachments,
    lessonCount: lessons.length,
    durationSec: calculateTotalDurationSec(lessons),
    bytesByFileKey,
    contentVersion: calculateContentVersion(bytesByFileKey, cover.coverUrl),
  };
  const { item: course, notices: correctionNotices } = await retainDetails(context, storedCourse, fileCourse, input);
  const sample = await cutSample(context.objectStore, course);
  const { item, notices } = await indexItem(context, { ...course, sample }, { guideFile: input.guideFile });
  return savePublication(
    context,
    storedCourse,
    { item, notices: [...correctionNotices, ...notices] },
    input.sourceHash,
  );
}
