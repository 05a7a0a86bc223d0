import path from 'node:path';

import { ApiError } from '@/domain/api/api-error';
import {
  type AudioChapter,
  calculateTotalDurationSec,
  formatAuthorNames,
  type Lesson,
  type TitleOrCourse,
} from '@/domain/catalog/catalog';
import type { Book } from '@/epub/read-epub';

import type { AdminContext } from './admin-context';
import { EbookText, extractEbookText } from '../anchors/ebook-text';
import { compareTexts, MIN_SIMILARITY, normalizeWords } from '../anchors/similarity';

/** Different books can share an introduction or a licence, but not most of their content. */
const MIN_SHARED_FRACTION = 0.5;

type Track = Pick<AudioChapter, 'audioKey' | 'durationSec'> | Pick<Lesson, 'narrationKey' | 'durationSec'>;

/** An item that is about to be created. */
interface NewItem extends Pick<TitleOrCourse, 'kind' | 'id' | 'name'> {
  authors: readonly string[];
  tracks: readonly Track[];
  book?: Book;
}

function isMostlyShared(values: readonly string[], otherValues: readonly string[]): boolean {
  const otherValueSet = new Set(otherValues);
  const sharedCount = values.filter((value) => otherValueSet.has(value)).length;
  return sharedCount > Math.max(values.length, otherValues.length) * MIN_SHARED_FRACTION;
}

function getContentHash(track: Track): string {
  return path.posix.parse('audioKey' in track ? track.audioKey : track.narrationKey).name;
}

function listMainSentences({ sentences, structure }: EbookText): string[] {
  const { mainTextStartOffset, mainTextEndOffset } = structure;
  return sentences
    .filter(({ startOffset }) => startOffset >= mainTextStartOffset && startOffset < mainTextEndOffset)
    .map(({ text }) => normalizeWords(text));
}

/** A correction changes the name or the author, or changes both and leaves the length as it is. */
async function findCandidateIds({ catalog }: AdminContext, item: NewItem): Promise<string[]> {
  const isSimilar = (left: string, right: string): boolean => compareTexts(left, right) >= MIN_SIMILARITY;
  const durationSec = calculateTotalDurationSec(item.tracks);
  const entries = (await catalog.loadIndex()).listAllEntries().filter((entry) => entry.kind === item.kind);
  const similarEntries = entries.filter(
    (entry) =>
      isSimilar(entry.name, item.name) ||
      entry.authors.some(({ name }) => item.authors.some((author) => isSimilar(name, author))) ||
      (durationSec > 0 && entry.durationSec === durationSec),
  );
  const sameLengthIds = item.book ? await catalog.findTitleIdsByWordCount(item.book.structure.wordCount) : [];
  return [...new Set([...similarEntries.map(({ id }) => id), ...sameLengthIds])];
}

async function hasSameContent({ versions }: AdminContext, item: NewItem, stored: TitleOrCourse): Promise<boolean> {
  const storedTracks = stored.kind === 'title' ? stored.audioChapters : stored.lessons;
  if (isMostlyShared(item.tracks.map(getContentHash), storedTracks.map(getContentHash))) return true;

  if (!item.book || stored.kind !== 'title' || !stored.epubKey || !stored.ebook) return false;
  const wordCounts = [item.book.structure.wordCount, stored.ebook.wordCount];
  if (Math.min(...wordCounts) < Math.max(...wordCounts) * MIN_SHARED_FRACTION) return false;
  const storedSentences = listMainSentences(await versions.loadEbookText(stored.epubKey));
  return isMostlyShared(listMainSentences(new EbookText(extractEbookText(item.book))), storedSentences);
}

/** Throws a 409 when `item` is a published item under a corrected name or author, which gives another derived ID. */
export async function assertNotDuplicate(context: AdminContext, item: NewItem): Promise<void> {
  for (const itemId of await findCandidateIds(context, item)) {
    const stored = await context.catalog.findAnyItem(itemId);
    // Another editor may have deleted the draft since `findCandidateIds`.
    if (!stored) continue;
    const hasSameCredits = stored.name === item.name && stored.authors[0]?.name === item.authors[0];
    if (!hasSameCredits && !(await hasSameContent(context, item, stored))) continue;

    const message =
      `this ${item.kind} is already published as "${stored.name}" by ${formatAuthorNames(stored)}. ` +
      `To correct that ${item.kind}, add "id: ${stored.id}" to ${item.kind}.yaml. ` +
      `To publish a separate one, add "id: ${item.id}"`;
    throw new ApiError(409, 'duplicate_item', message);
  }
}
