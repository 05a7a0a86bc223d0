import type { ItemResult } from '@/domain/admin/admin-endpoints';
import { MAX_IMAGE_BYTES, type TitleInput } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import { calculateTotalDurationSec, type Title } from '@/domain/catalog/catalog';
import { syncMapSchema, transcriptSchema } from '@/domain/media/timed-text';
import type { Sample } from '@/domain/sample/sample';

import type { AdminContext } from './admin-context';
import { resolveAuthors } from './authors';
import { assertNotDuplicate } from './duplicate-items';
import { storeCover } from './images';
import { indexItem } from './index-item';
import { ingestEpub } from './ingest-epub';
import { savePublication } from './publications';
import { retainDetails } from './retain-details';
import { calculateContentVersion, findStoredItem, getRetainedFields, INITIAL_LIST_FIELDS } from './save-item';
import { assertTimedTextFile, measureContentFiles, readUpload } from './uploaded-files';
import { cutSample } from '../sample/cut-sample';
import { resolveTopics } from '../topic/item-topics';

const DEFAULT_PRICE = 9.99;
const DEFAULT_CURRENCY = 'USD';

/** Throws when the input lacks a format of `storedTitle`, because a purchase includes both formats. */
function assertNoFormatRemoved(storedTitle: Title | null, { epubKey, audioChapters }: TitleInput): void {
  const isEbookRemoved = storedTitle?.hasEbook && !epubKey;
  const isAudioRemoved = storedTitle?.hasAudio && audioChapters.length === 0;
  if (!isEbookRemoved && !isAudioRemoved) return;
  const message = `title "${storedTitle.id}" has ${isEbookRemoved ? 'an ebook' : 'audio'}, which this version lacks; publish all of its files together`;
  throw new ApiError(409, 'format_removed', message);
}

async function verifyAudioFiles(
  { objectStore }: AdminContext,
  itemId: string,
  { audioChapters, syncMapKey, transcriptKey }: TitleInput,
): Promise<Title['bytesByFileKey']> {
  const fileKeys = audioChapters.map((chapter) => chapter.audioKey).concat(syncMapKey ?? []);
  const bytesByFileKey = await measureContentFiles(objectStore, { itemId, format: 'audio' }, fileKeys);
  if (syncMapKey) await assertTimedTextFile(objectStore, syncMapKey, syncMapSchema);
  if (transcriptKey) await assertTimedTextFile(objectStore, transcriptKey, transcriptSchema);
  return bytesByFileKey;
}

/** A transcript's times hold only for the audio that it was published with. */
function findRetainedTranscriptKey(storedTitle: Title | null, { epubKey, audioChapters }: TitleInput): string | null {
  if (!storedTitle || epubKey) return null;
  const joinKeys = (chapters: readonly { audioKey: string }[]): string =>
    chapters.map(({ audioKey }) => audioKey).join();
  return joinKeys(storedTitle.audioChapters) === joinKeys(audioChapters) ? storedTitle.transcriptKey : null;
}

function describeRemovedTranscript(storedTitle: Title | null, title: Title): string[] {
  const isRemoved = storedTitle?.transcriptKey && !title.transcriptKey && !title.hasEbook;
  return isRemoved ? ['transcript: removed, because the audio has changed; publish the title with a new one'] : [];
}

function describeMissingSample({ isSampleEnabled, hasEbook, hasAudio }: Title, sample: Sample | null): string[] {
  if (!isSampleEnabled) return [];
  if (hasEbook && !sample) return ['no ebook sample: not one sentence of a chapter fits within its limit'];
  return hasAudio && !sample?.audio
    ? ['no audio sample: the first chapter must be narrated near the start of an M4A of at most 200 MB']
    : [];
}

export async function publishTitle(context: AdminContext, itemId: string, input: TitleInput): Promise<ItemResult> {
  const { objectStore } = context;
  const bytesByFileKey = await verifyAudioFiles(context, itemId, input);
  const epub = input.epubKey ? await ingestEpub(objectStore, itemId, input.epubKey) : null;
  if (epub) bytesByFileKey[epub.fileKey] = epub.byteCount;

  const { name, authors, synopsis = '', narrator } = { ...epub?.book.metadata, ...input };
  if (!name || !authors) throw new ApiError(400, 'invalid_request', 'name and authors are required');
  const itemTopics = await resolveTopics(context.firestore, input.topics, epub?.book.metadata.topics);

  const coverImage = input.coverKey ? await readUpload(objectStore, input.coverKey, MAX_IMAGE_BYTES) : epub?.coverImage;
  const cover = await storeCover(objectStore, itemId, coverImage ?? null);

  // Read after the slow steps, so that a change made meanwhile is retained.
  const storedTitle = await findStoredItem(context, 'title', itemId, input);
  assertNoFormatRemoved(storedTitle, input);
  if (!storedTitle && input.isIdDerived) {
    const tracks = input.audioChapters;
    await assertNotDuplicate(context, { kind: 'title', id: itemId, name, authors, tracks, book: epub?.book });
  }

  const fileTitle: Title = {
    id: itemId,
    kind: 'title',
    name,
    synopsis,
    ...itemTopics,
    narrator: narrator || null,
    ...(await resolveAuthors(context, authors)),
    ...cover,
    ...getRetainedFields(context, storedTitle, input),
    ...INITIAL_LIST_FIELDS,
    price: input.price ?? storedTitle?.price ?? DEFAULT_PRICE,
    currency: input.currency ?? storedTitle?.currency ?? DEFAULT_CURRENCY,
    hasEbook: epub !== null,
    epubKey: epub?.fileKey ?? null,
    ebook: epub?.book.structure ?? null,
    hasAudio: input.audioChapters.length > 0,
    audioChapters: input.audioChapters.map((chapter, index) => ({ ...chapter, index })),
    durationSec: calculateTotalDurationSec(input.audioChapters),
    syncMapKey: input.syncMapKey ?? null,
    transcriptKey: input.transcriptKey ?? findRetainedTranscriptKey(storedTitle, input),
    lessonCount: 0,
    bytesByFileKey,
    contentVersion: calculateContentVersion(bytesByFileKey, cover.coverUrl),
  };
  const { item: title, notices: correctionNotices } = await retainDetails(context, storedTitle, fileTitle, input);
  const { item, notices } = await indexItem(context, title, { guideFile: input.guideFile, book: epub?.book });
  notices.unshift(...correctionNotices, ...describeRemovedTranscript(storedTitle, title));
  const sample = await cutSample(objectStore, title, epub?.book);
  notices.push(...describeMissingSample(title, sample));
  if (epub) await context.versions.saveEbookText(epub.fileKey, epub.book);
  if (storedTitle) await context.versions.saveVersion(storedTitle);
  return savePublication(context, storedTitle, { item: { ...item, sample }, notices }, input.sourceHash);
}
