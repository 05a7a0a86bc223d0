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
import { readPublishedFile, readPublishedJson } from '../../storage/published-files';

const REQUEST_LIMIT = { concurrency: 16 };

/** Reads the text of `item` from its published files. `book` avoids parsing an EPUB that the caller has parsed. */
export async function readPublishedText(
  objectStore: ObjectStore,
  item: TitleOrCourse,
  book?: Book,
): Promise<QuotableText> {
  const readTranscript = (fileKey: string): Promise<Transcript> => readPublishedJson(objectStore, fileKey);
  if (item.kind === 'course') {
    const transcripts = await pMap(item.lessons, (lesson) => readTranscript(lesson.transcriptKey), REQUEST_LIMIT);
    return createCourseText(listSections(item), transcripts);
  }
  if (!item.epubKey) {
    return createAudiobookText(listSections(item), item.transcriptKey ? await readTranscript(item.transcriptKey) : []);
  }
  const syncMap = item.syncMapKey ? await readPublishedJson<SyncMap>(objectStore, item.syncMapKey) : [];
  return createBookText(book ?? (await readEpub(await readPublishedFile(objectStore, item.epubKey))), syncMap);
}

export async function readPublishedGuide(objectStore: ObjectStore, item: TitleOrCourse): Promise<StudyGuide | null> {
  return item.guideHash ? readPublishedJson<StudyGuide>(objectStore, getGuideKey(item.id, item.guideHash)) : null;
}
