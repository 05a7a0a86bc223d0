import { createUnusedSlug } from '@/domain/admin/admin-ids';
import { type LessonInput, MAX_LESSON_SLUG_LENGTH } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';

/** A published lesson, whose `id` is the slug that an editor writes: its ID without the course's prefix. */
export type PublishedLesson = LessonInput & { id: string };

type MatchField = 'name' | 'narrationKey' | 'transcriptKey' | 'slideKey';

/** The fields by which a lesson without an `id` is recognized, strongest first. A file key contains the file's hash. */
const MATCH_FIELD_SETS: readonly MatchField[][] = [
  ['name', 'narrationKey'],
  ['narrationKey'],
  ['transcriptKey'],
  ['name', 'slideKey'],
  ['name'],
];
const ALL_MATCH_FIELDS: readonly MatchField[] = ['name', 'narrationKey', 'transcriptKey', 'slideKey'];

interface LessonIdRequest {
  lessons: readonly LessonInput[];
  publishedLessons: readonly PublishedLesson[];
  /** The IDs that the editor lists in `removedLessons`. */
  removedIds: readonly string[];
  /** The IDs that earlier versions removed. Members still hold progress for them. */
  retiredIds: readonly string[];
}

function selectEqualLessons<Lesson extends LessonInput>(
  candidates: readonly Lesson[],
  lesson: LessonInput,
  fields: readonly MatchField[],
): Lesson[] {
  return candidates.filter((candidate) => fields.every((field) => candidate[field] === lesson[field]));
}

function assertDeclaredIdsAreUnique({ lessons, removedIds }: LessonIdRequest): void {
  const ids = [...lessons.flatMap(({ id }) => id ?? []), ...new Set(removedIds)];
  const repeatedId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (repeatedId === undefined) return;
  const message = `lesson id "${repeatedId}" appears more than once among the lessons and removedLessons`;
  throw new ApiError(400, 'invalid_request', message);
}

/** Returns the ID of each lesson that declares one or is recognized as one of `keptLessons`. */
function matchLessons(
  lessons: readonly LessonInput[],
  keptLessons: readonly PublishedLesson[],
): Map<LessonInput, string> {
  const idByLesson = new Map(lessons.flatMap((lesson) => (lesson.id ? [[lesson, lesson.id] as const] : [])));
  const listUnmatchedLessons = (): LessonInput[] => lessons.filter((lesson) => !idByLesson.has(lesson));

  function listCandidates(lesson: LessonInput, fields: readonly MatchField[]): PublishedLesson[] {
    const usedIds = new Set(idByLesson.values());
    return selectEqualLessons(keptLessons, lesson, fields).filter(({ id }) => !usedIds.has(id));
  }

  // Lessons that are equal in every field are interchangeable, so they are matched in order.
  for (const lesson of listUnmatchedLessons()) {
    const [candidate] = listCandidates(lesson, ALL_MATCH_FIELDS);
    if (candidate) idByLesson.set(lesson, candidate.id);
  }
  for (const fields of MATCH_FIELD_SETS) {
    for (const lesson of listUnmatchedLessons()) {
      const [candidate, ...otherCandidates] = listCandidates(lesson, fields);
      const isUnique =
        otherCandidates.length === 0 && selectEqualLessons(listUnmatchedLessons(), lesson, fields).length === 1;
      if (candidate && isUnique) idByLesson.set(lesson, candidate.id);
    }
  }
  return idByLesson;
}

/** Describes what `lessons` would do to members' completion of `kept`, and the fix. Null when it is unaffected. */
function describeConflict(
  kept: PublishedLesson,
  keptLessons: readonly PublishedLesson[],
  lessons: readonly PublishedLesson[],
): string | null {
  const successor = lessons.find(({ id }) => id === kept.id);
  if (!successor) {
    return (
      `published lesson "${kept.name}" is missing, so members would lose its completion. ` +
      `If it is still in the course, set "id: ${kept.id}" on it; to remove it, add "${kept.id}" to removedLessons`
    );
  }
  if (successor.narrationKey === kept.narrationKey) return null;

  const previousOwnerIds = selectEqualLessons(keptLessons, kept, ['narrationKey']).map(({ id }) => id);
  const newOwner = selectEqualLessons(lessons, kept, ['narrationKey']).find(({ id }) => !previousOwnerIds.includes(id));
  if (!newOwner) return null;
  return (
    `lesson "${newOwner.name}" has the narration of published lesson "${kept.name}", whose completion would move ` +
    `to lesson "${successor.name}". Set "id: ${kept.id}" on "${newOwner.name}" only`
  );
}

/** Returns `lessons` with their IDs. Throws a 409 when completion of a published lesson would be orphaned or moved. */
export function assignLessonIds(request: LessonIdRequest): PublishedLesson[] {
  const { lessons, publishedLessons, removedIds, retiredIds } = request;
  assertDeclaredIdsAreUnique(request);

  const keptLessons = publishedLessons.filter(({ id }) => !removedIds.includes(id));
  const idByLesson = matchLessons(lessons, keptLessons);
  const usedIds = new Set([...idByLesson.values(), ...keptLessons.map(({ id }) => id), ...removedIds, ...retiredIds]);
  const assignedLessons = lessons.map((lesson) => {
    const id = idByLesson.get(lesson) ?? createUnusedSlug(lesson.name, usedIds, MAX_LESSON_SLUG_LENGTH);
    usedIds.add(id);
    return { ...lesson, id };
  });

  const conflicts = keptLessons.flatMap((kept) => describeConflict(kept, keptLessons, assignedLessons) ?? []);
  if (conflicts.length > 0) throw new ApiError(409, 'lesson_conflict', conflicts.join('\n'));
  return assignedLessons;
}
