import { publishTitleEndpoint } from '@/domain/admin-endpoints';
import { MAX_IMAGE_BYTES, type TitleInput } from '@/domain/admin-inputs';
import { formatCount } from '@/domain/format';
import { MAX_EPUB_BYTES } from '@/epub/archive';
import { type Book, readEpub } from '@/epub/read-epub';

import { describeNarration } from './details';
import { createItemId, prepareRequest, type Publication } from './publication';
import type { Destination, Workspace } from './workspace';
import type { Audiobook } from '../audio/audiobook';
import { createOverlayAudiobook } from '../audio/overlay-audiobook';
import { planChapters, type PlannedChapter } from '../audio/plan-chapters';
import { createRecordedAudiobook } from '../audio/recorded-audiobook';
import { filterFiles, findSingleFile } from '../sources/file-names';
import type { Source } from '../sources/find-sources';
import { titleYamlSchema } from '../sources/metadata-schemas';
import { readBoundedFile, runWithFileContext } from '../sources/read-file';
import { assertDecodableImage } from '../sources/read-image';
import { readYamlFile, TEXT_SCALARS } from '../sources/read-yaml';

interface PreparedEbook {
  book: Book;
  epubKey: string;
}

/** Runs the checks that the server will run, so that a dry run finds the same faults and nothing is uploaded in vain. */
function prepareEbook(epubPath: string, hasSeparateCover: boolean, workspace: Workspace): Promise<PreparedEbook> {
  return runWithFileContext(epubPath, async () => {
    const content = await readBoundedFile(epubPath, MAX_EPUB_BYTES);
    const book = await readEpub(content);
    await book.createNormalizedEpub();
    if (book.coverPath && !hasSeparateCover) {
      const coverImage = await book.archive.readFile(book.coverPath, MAX_IMAGE_BYTES);
      await runWithFileContext(book.coverPath, () => assertDecodableImage(coverImage));
    }
    return { book, epubKey: await workspace.addBlob('source', new Blob([content]), 'epub') };
  });
}

/** Audio files take precedence over the EPUB's own narration. */
async function prepareAudiobook(
  plannedChapters: readonly PlannedChapter[],
  book: Book | undefined,
  workspace: Workspace,
): Promise<Audiobook | undefined> {
  if (plannedChapters.length > 0) return createRecordedAudiobook(plannedChapters, book, workspace);
  return book?.overlayChapters.length ? createOverlayAudiobook(book, workspace) : undefined;
}

async function addAudioUploads(
  itemId: string,
  { chapters, syncMap }: Audiobook,
  workspace: Workspace,
): Promise<Pick<TitleInput, 'audioChapters' | 'syncMapKey'>> {
  const destination: Destination = { itemId, format: 'audio' };
  const audioChapters: TitleInput['audioChapters'] = [];
  for (const { name, path, durationSec } of chapters) {
    audioChapters.push({ name, durationSec, audioKey: await workspace.addAudio(destination, path) });
  }
  return { audioChapters, syncMapKey: syncMap.length > 0 ? await workspace.addJson(destination, syncMap) : undefined };
}

function describeTitle(book: Book | undefined, audiobook: Audiobook | undefined): string[] {
  const details: string[] = [];
  if (book) {
    const { chapters, wordCount } = book.structure;
    details.push(`ebook: ${formatCount(chapters.length, 'chapter')}, ${formatCount(wordCount, 'word')}`);
  }
  if (audiobook) details.push(`audio: ${describeNarration(audiobook.chapters, 'chapter')}`, ...audiobook.details);
  return details;
}

export async function prepareTitle(
  { filePaths }: Source,
  workspace: Workspace,
  sourceHash: string,
): Promise<Publication> {
  if (filePaths.length === 0) throw new Error('this EPUB is unpacked; compress it to a ZIP file named *.epub');

  const yamlPath = findSingleFile(filePaths, 'titleYaml');
  const coverPath = findSingleFile(filePaths, 'cover');
  const epubPath = findSingleFile(filePaths, 'epub');
  const audioPaths = filterFiles(filePaths, 'audio');
  if (!epubPath && audioPaths.length === 0) throw new Error('directory has no EPUB and no audio file');

  const { id: declaredId, ...fields } = yamlPath ? await readYamlFile(yamlPath, titleYamlSchema, TEXT_SCALARS) : {};
  const coverKey = coverPath && (await workspace.addSourceImage(coverPath));
  const { book, epubKey } = epubPath ? await prepareEbook(epubPath, coverPath !== undefined, workspace) : {};
  const plannedChapters = await planChapters(audioPaths);

  const { album, title, artist } = plannedChapters[0]?.file.tags ?? {};
  const name = fields.name ?? book?.metadata.name ?? album ?? (audioPaths.length === 1 ? title : undefined);
  const authors = fields.authors ?? book?.metadata.authors ?? (artist ? [artist] : undefined);
  if (!name || !authors) throw new Error(`the files do not state "${name ? 'authors' : 'name'}"; add it to title.yaml`);

  const itemId = declaredId ?? createItemId(name, authors);
  const audiobook = await prepareAudiobook(plannedChapters, book, workspace);
  const audioFields = audiobook && (await addAudioUploads(itemId, audiobook, workspace));
  const body = { ...fields, ...audioFields, name, authors, coverKey, epubKey, sourceHash };
  return {
    id: itemId,
    name,
    details: describeTitle(book, audiobook),
    submitRequest: prepareRequest(publishTitleEndpoint, { params: { itemId }, body }),
  };
}
