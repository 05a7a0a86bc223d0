import { openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { publishCourseEndpoint } from '@/domain/admin/admin-endpoints';
import { createItemId } from '@/domain/admin/admin-ids';
import { type CourseInput, type LessonInput, MAX_ATTACHMENT_BYTES } from '@/domain/admin/admin-inputs';
import type { Attachment } from '@/domain/catalog/catalog';
import { listLessonSections } from '@/domain/catalog/sections';
import { createCourseText } from '@/domain/guide/quotable-text';
import type { Transcript } from '@/domain/media/timed-text';
import { getPathKey } from '@/epub/archive';

import { describeAlignment, describeNarration } from './details';
import { prepareItemGuide } from './prepare-guide';
import { type PreparedTranscript, prepareTranscript } from './prepare-transcript';
import { prepareItemRequest, type PrepareOptions, type Publication } from './publication';
import { type Destination, getExtension, type Workspace } from './workspace';
import { createSegment, readAudioFile } from '../audio/audio-file';
import { encodeSegment } from '../audio/encode-segments';
import { findSingleFile, getSingleFile } from '../sources/file-names';
import type { Source } from '../sources/find-sources';
import { type AttachmentYaml, courseYamlSchema, type LessonYaml } from '../sources/metadata-schemas';
import { readBoundedFile, runWithFileContext } from '../sources/read-file';
import { convertSlide } from '../sources/read-image';
import { readYamlFile } from '../sources/read-yaml';

/** A file that the site copied from the object store. Converting it again would change its key and degrade a slide. */
const PUBLISHED_FILE_PATTERN = /^[0-9a-f]{64}\.(webp|json)$/;

interface CourseContext {
  itemId: string;
  source: Source;
  workspace: Workspace;
  /** Collects lines for the summary. */
  details: string[];
  doubts: string[];
  /** Collects each lesson's transcript, in course order. */
  transcripts: Transcript[];
}

function resolveCourseFile(source: Source, relativePath: string): string {
  const pathKey = getPathKey(path.resolve(source.path, getPathKey(relativePath)));
  const filePath = source.filePaths.find((candidate) => getPathKey(candidate) === pathKey);
  if (!filePath) throw new Error(`course.yaml: "${relativePath}" is not a file in the course directory`);
  return filePath;
}

async function prepareAttachment(
  { itemId, source, workspace }: CourseContext,
  { name, file }: AttachmentYaml,
): Promise<Attachment> {
  const filePath = resolveCourseFile(source, file);
  return runWithFileContext(filePath, async () => {
    const blob = new Blob([await readBoundedFile(filePath, MAX_ATTACHMENT_BYTES)]);
    const extension = getExtension(filePath);
    if (blob.size === 0) throw new Error('file is empty');
    if (!extension) throw new Error('file name has no extension, which a phone needs to open it');
    return { name, fileKey: await workspace.addBlob({ itemId, format: 'worksheet' }, blob, extension) };
  });
}

function isPublishedFile(filePath: string): boolean {
  return PUBLISHED_FILE_PATTERN.test(path.basename(filePath));
}

async function prepareLesson(context: CourseContext, lesson: LessonYaml): Promise<LessonInput> {
  const { itemId, source, workspace, details } = context;
  workspace.reportProgress({ step: 'encoding', message: `preparing lesson "${lesson.name}"` });

  const slidePath = resolveCourseFile(source, lesson.slide);
  const slide = isPublishedFile(slidePath) ? await openAsBlob(slidePath) : await convertSlide(slidePath);
  const audioFile = await readAudioFile(resolveCourseFile(source, lesson.narration));
  const narration = await encodeSegment(createSegment(audioFile), workspace);
  const transcriptPath = resolveCourseFile(source, lesson.transcript);
  const { transcript, alignment }: PreparedTranscript = isPublishedFile(transcriptPath)
    ? { transcript: JSON.parse(await readFile(transcriptPath, 'utf8')) }
    : await prepareTranscript(transcriptPath, [narration], workspace.signal);
  context.transcripts.push(transcript);
  if (alignment) details.push(describeAlignment(lesson.name, alignment));
  if (alignment?.isApproximate) context.doubts.push(`The narration of "${lesson.name}" differs from its transcript.`);

  const destination: Destination = { itemId, format: 'course' };
  return {
    id: lesson.id,
    name: lesson.name,
    slideKey: await workspace.addBlob(destination, slide, 'webp'),
    narrationKey: await workspace.addAudio(destination, narration.path),
    transcriptKey: await workspace.addJson(destination, transcript),
    durationSec: narration.durationSec,
    attachments: await Promise.all(lesson.attachments.map((attachment) => prepareAttachment(context, attachment))),
  };
}

export async function prepareCourse(
  source: Source,
  workspace: Workspace,
  { sourceHash }: PrepareOptions,
): Promise<Publication> {
  const yamlPath = getSingleFile(source.filePaths, 'courseYaml');
  const { id: declaredId, ...fields } = await readYamlFile(yamlPath, courseYamlSchema);
  const itemId = declaredId ?? createItemId(fields.name, fields.authors);
  const context: CourseContext = { itemId, source, workspace, details: [], doubts: [], transcripts: [] };

  const coverPath = findSingleFile(source.filePaths, 'cover');
  const coverKey = coverPath && (await workspace.addSourceImage(coverPath));
  const attachments = await Promise.all(fields.attachments.map((attachment) => prepareAttachment(context, attachment)));
  const modules: CourseInput['modules'] = [];
  for (const { name, lessons: lessonYamls } of fields.modules) {
    const lessons: LessonInput[] = [];
    for (const lessonYaml of lessonYamls) lessons.push(await prepareLesson(context, lessonYaml));
    modules.push({ name, lessons });
  }

  const allLessons = modules.flatMap(({ lessons }) => lessons);
  const sections = listLessonSections(allLessons.map((lesson) => ({ ...lesson, id: lesson.id ?? '' })));
  const guide = await prepareItemGuide(itemId, source.filePaths, () => createCourseText(sections, context.transcripts));
  const body = {
    ...fields,
    guideFile: guide.guideFile,
    coverKey,
    attachments,
    modules,
    sourceHash,
    isIdDerived: !declaredId,
  };
  return {
    id: itemId,
    name: fields.name,
    content: { hasCover: coverKey !== undefined, ebookChapterNames: [], audioChapters: [], doubts: context.doubts },
    details: [`course: ${describeNarration(allLessons, 'lesson')}`, ...context.details, ...guide.details],
    submitRequest: prepareItemRequest(publishCourseEndpoint, { params: { itemId }, body }),
  };
}
