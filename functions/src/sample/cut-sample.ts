import type { Course, Title, TitleOrCourse } from '@/domain/catalog/catalog';
import type { SyncMap, Transcript } from '@/domain/media/timed-text';
import type { AudioSample, Sample } from '@/domain/sample/sample';
import { type Book, readEpub } from '@/epub/read-epub';
import { findSampleRange } from '@/epub/sample/sample-range';
import { writeSampleEpub } from '@/epub/sample/write-sample-epub';

import { type AudioRange, findAlignedRange, findUnalignedRange } from './audio-range';
import { SampleFiles } from './sample-files';
import { trimAudio } from './trim-audio';
import { logError } from '../log-error';
import type { ObjectStore } from '../storage/object-store';
import { readPublishedFile, readPublishedJson } from '../storage/published-files';

/** A file is cut in memory. This is 7 hours at 64 kbit/s. */
const MAX_AUDIO_FILE_BYTES = 200_000_000;

type SampleParts = Omit<Sample, 'bytesByFileKey'>;

interface CutContext {
  objectStore: ObjectStore;
  files: SampleFiles;
}

/** Resolves to null for a file that cannot be trimmed, so that the ebook sample is still stored. */
async function storeAudioFile({ objectStore, files }: CutContext, range: AudioRange): Promise<string | null> {
  const { chapter, startSec, endSec, isWholeChapter } = range;
  if (isWholeChapter) return files.copyFile(chapter.audioKey);

  const content = await readPublishedFile(objectStore, chapter.audioKey);
  const trimmedContent = await trimAudio(content, endSec - startSec).catch((error: unknown) => {
    logError(`trimming audioKey "${chapter.audioKey}" failed`, error);
    return null;
  });
  return trimmedContent && files.writeFile(trimmedContent, '.m4a', `${chapter.audioKey}:${endSec - startSec}`);
}

async function cutAudio(context: CutContext, title: Title, range: AudioRange | null): Promise<AudioSample | null> {
  if (!range || (title.bytesByFileKey[range.chapter.audioKey] ?? 0) > MAX_AUDIO_FILE_BYTES) return null;
  const audioKey = await storeAudioFile(context, range);
  if (!audioKey) return null;

  const { chapter, startSec, endSec, markers } = range;
  const syncMapKey =
    markers.length > 0 ? await context.files.writeFile(Buffer.from(JSON.stringify(markers)), '.json') : null;
  return { chapterIndex: chapter.index, audioKey, syncMapKey, startSec, endSec };
}

async function cutBook(context: CutContext, title: Title, book: Book): Promise<SampleParts | null> {
  const range = findSampleRange(book);
  if (!range) return null;

  const { audioChapters, syncMapKey } = title;
  const audioRange = syncMapKey
    ? findAlignedRange(audioChapters, await readPublishedJson<SyncMap>(context.objectStore, syncMapKey), range)
    : findUnalignedRange(audioChapters, []);
  const epubKey = await context.files.writeFile(await writeSampleEpub(book, range), '.epub');
  return {
    sectionIndex: range.chapterIndex,
    nextSectionIndex: range.nextChapterIndex,
    ebook: { epubKey, startCfi: range.startCfi, startOffset: range.startOffset, endOffset: range.endOffset },
    audio: await cutAudio(context, title, audioRange),
    course: null,
  };
}

async function cutAudiobook(context: CutContext, title: Title): Promise<SampleParts | null> {
  const { audioChapters, transcriptKey } = title;
  const transcript = transcriptKey ? await readPublishedJson<Transcript>(context.objectStore, transcriptKey) : [];
  const range = findUnalignedRange(audioChapters, transcript);
  const audio = await cutAudio(context, title, range);
  if (!range || !audio) return null;

  const sectionIndex = audio.chapterIndex;
  const nextSectionIndex = range.isWholeChapter ? (audioChapters[sectionIndex + 1]?.index ?? null) : sectionIndex;
  return { sectionIndex, nextSectionIndex, ebook: null, audio, course: null };
}

async function cutCourse({ files }: CutContext, { lessons }: Course): Promise<SampleParts | null> {
  const [lesson, nextLesson] = lessons;
  if (!lesson) return null;
  const course = {
    lessonId: lesson.id,
    slideKey: await files.copyFile(lesson.slideKey),
    narrationKey: await files.copyFile(lesson.narrationKey),
    transcriptKey: await files.copyFile(lesson.transcriptKey),
  };
  return { sectionIndex: 0, nextSectionIndex: nextLesson ? 1 : null, ebook: null, audio: null, course };
}

async function cutParts(context: CutContext, item: TitleOrCourse, book?: Book): Promise<SampleParts | null> {
  if (item.kind === 'course') return cutCourse(context, item);
  if (!item.epubKey) return cutAudiobook(context, item);
  return cutBook(context, item, book ?? (await readEpub(await readPublishedFile(context.objectStore, item.epubKey))));
}

/**
 * Stores the files of the sample of `item`, from its published files. Resolves to null when none can be cut. `book`
 * avoids parsing an EPUB that the caller has parsed.
 */
export async function cutSample(objectStore: ObjectStore, item: TitleOrCourse, book?: Book): Promise<Sample | null> {
  const files = new SampleFiles(objectStore, item.id);
  const parts = await cutParts({ objectStore, files }, item, book);
  return parts && { ...parts, bytesByFileKey: files.bytesByFileKey };
}
