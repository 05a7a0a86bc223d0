import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AUDIO_ONLY_TITLE_IDS, buildSampleEpub } from '@/dev/sample-catalog/build-sample-catalog';
import { readChapters } from '@/dev/sample-catalog/manuscript';
import { getNarrationDirectory, joinNarrations, readNarrations } from '@/dev/sample-catalog/narration';
import { listSourceDirectories, readMetadata } from '@/dev/sample-catalog/source-files';
import { createSlug } from '@/domain/admin/admin-ids';
import { calculateTotalDurationSec, type TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import { parseGuideFile } from '@/domain/guide/guide-file';
import { createAudiobookText, createCourseText, type QuotableText } from '@/domain/guide/quotable-text';
import { GUIDE_FILE_NAME } from '@/domain/guide/study-guide';
import { SITUATIONS } from '@/domain/situations/taxonomy';
import { createBookText } from '@/epub/book-text';
import { readEpub } from '@/epub/read-epub';
import { createOutline, type ItemOutline } from '@/functions/src/catalog/outline';
import { createItemText, type ItemText } from '@/functions/src/companion/indexing/item-text';
import { courseYamlSchema } from '@/publishing/sources/metadata-schemas';
import { readYamlFile } from '@/publishing/sources/read-yaml';
import { parseWebVtt } from '@/publishing/sources/transcripts';

import { buildCourse, buildTitle } from './catalog-builders';

export interface SampleItem {
  item: TitleOrCourse;
  text: ItemText;
  outline: ItemOutline;
}

async function readItemFields(yamlPath: string) {
  const metadata = await readMetadata(yamlPath);
  const authors = metadata.authors.map((name) => ({ id: createSlug(name), name }));
  return { ...metadata, authors, authorIds: authors.map(({ id }) => id) };
}

async function createSampleItem(directory: string, item: TitleOrCourse, source: QuotableText): Promise<SampleItem> {
  const guideFile = await readFile(path.join(directory, GUIDE_FILE_NAME), 'utf8');
  const text = createItemText(source, parseGuideFile(guideFile, SITUATIONS, source));
  return { item, text, outline: createOutline(item, text.guide) };
}

async function loadTitle(directory: string): Promise<SampleItem> {
  const fields = await readItemFields(path.join(directory, 'title.yaml'));
  const chapters = await readChapters(directory);
  const narrations = existsSync(getNarrationDirectory(directory)) ? await readNarrations(directory, chapters) : [];
  const audioChapters = narrations.map(({ sentences }, index) => ({
    index,
    name: chapters[index]!.name,
    audioKey: `content/${fields.id}/audio/chapter${index}.m4a`,
    durationSec: sentences.at(-1)!.endSec,
  }));
  const durationSec = calculateTotalDurationSec(audioChapters);
  const title = buildTitle({ ...fields, audioChapters, durationSec, hasAudio: durationSec > 0 });
  const transcript = joinNarrations(narrations);

  if (AUDIO_ONLY_TITLE_IDS.includes(title.id)) {
    const audiobook = { ...title, hasEbook: false, epubKey: null, ebook: null };
    return createSampleItem(directory, audiobook, createAudiobookText(listSections(audiobook), transcript));
  }
  const book = await readEpub(await buildSampleEpub(directory));
  const clipOffsets = book.overlayChapters.flatMap(({ clips }) => clips.map((clip) => clip.startOffset));
  const syncMap = book.paragraphs
    .flatMap(({ sentences }) => sentences)
    .flatMap(({ startOffset, cfiRange }) => {
      const sentence = transcript[clipOffsets.indexOf(startOffset)];
      return sentence ? { ...sentence, cfiRange } : [];
    });
  return createSampleItem(directory, { ...title, ebook: book.structure }, createBookText(book, syncMap));
}

async function loadCourse(directory: string): Promise<SampleItem> {
  const yamlPath = path.join(directory, 'course.yaml');
  const fields = await readItemFields(yamlPath);
  const lessonYamls = (await readYamlFile(yamlPath, courseYamlSchema)).modules.flatMap((module) => module.lessons);
  const transcripts = await Promise.all(
    lessonYamls.map(async ({ transcript }) => parseWebVtt(await readFile(path.join(directory, transcript), 'utf8'))),
  );
  const template = buildCourse(fields);
  const lessons = lessonYamls.map(({ name }, index) => ({
    ...template.lessons[0]!,
    id: `${fields.id}_${createSlug(name)}`,
    name,
    durationSec: transcripts[index]!.at(-1)!.endSec,
  }));
  const course = {
    ...template,
    modules: [{ ...template.modules[0]!, lessonIds: lessons.map(({ id }) => id) }],
    lessons,
    lessonCount: lessons.length,
    durationSec: calculateTotalDurationSec(lessons),
  };
  return createSampleItem(directory, course, createCourseText(listSections(course), transcripts));
}

/** Builds what publishing stores for the sample titles and courses, without a server. Their file keys name no files. */
export async function loadSampleItems(): Promise<SampleItem[]> {
  return Promise.all([
    ...(await listSourceDirectories('titles')).map(loadTitle),
    ...(await listSourceDirectories('courses')).map(loadCourse),
  ]);
}
