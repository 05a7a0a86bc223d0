import pMap from 'p-map';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import { createAudiobookText, createCourseText, type QuotableText } from '@/domain/guide/quotable-text';
import type { StudyGuide } from '@/domain/guide/study-guide';
import type { SyncMap, Transcript } from '@/domain/media/timed-text';
import { createBookText } from '@/epub/book-text';
import { type Book, readEpub } from '@/epub/read-epub';

import { getGuideKey } from './index-storage';
import type { ObjectStore } from '../../storage/object-store';

const REQUEST_LIMIT = { concurrency: 16 };

async function readFile(objectStore: ObjectStore, fileKey: string): Promise<Uint8Array> {
  const content = await objectStore.readObject(fileKey);
  if (!content) throw new Error(`fileKey "${fileKey}" of a published item does not exist`);
  return content;
}

/** Publishing has validated the file. */
async function readJsonFile<Value>(objectStore: ObjectStore, fileKey: string): Promise<Value> {
  return JSON.parse(new TextDecoder().decode(await readFile(objectStore, fileKey)));
}

/** Reads the text of `item` from its published files. `book` avoids parsing an EPUB that the caller has parsed. */
export async function readPublishedText(
  objectStore: ObjectStore,
  item: TitleOrCourse,
  book?: Book,
): Promise<QuotableText> {
  const readTranscript = (fileKey: string): Promise<Transcript> => readJsonFile(objectStore, fileKey);
  if (item.kind === 'course') {
    const transcripts = await pMap(item.lessons, (lesson) => readTranscript(lesson.transcriptKey), REQUEST_LIMIT);
    return createCourseText(listSections(item), transcripts);
  }
  if (!item.epubKey) {
    return createAudiobookText(listSections(item), item.transcriptKey ? await readTranscript(item.transcriptKey) : []);
  }
  const syncMap = item.syncMapKey ? await readJsonFile<SyncMap>(objectStore, item.syncMapKey) : [];
  return createBookText(book ?? (await readEpub(await readFile(objectStore, item.epubKey))), syncMap);
}

export async function readPublishedGuide(objectStore: ObjectStore, item: TitleOrCourse): Promise<StudyGuide | null> {
  return item.guideHash ? readJsonFile<StudyGuide>(objectStore, getGuideKey(item.id, item.guideHash)) : null;
}
