import path from 'node:path';

import { publishTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { createItemId } from '@/domain/admin/admin-ids';
import { MAX_IMAGE_BYTES, type TitleInput } from '@/domain/admin/admin-inputs';
import { listAudioSections } from '@/domain/catalog/sections';
import { formatCount } from '@/domain/common/format';
import { createAudiobookText } from '@/domain/guide/quotable-text';
import type { Transcript } from '@/domain/media/timed-text';
import { MAX_EPUB_BYTES } from '@/epub/archive';
import { createBookText } from '@/epub/book-text';
import { type Book, readEpub } from '@/epub/read-epub';

import { describeAlignment, describeNames, describeNarration } from './details';
import { prepareItemGuide } from './prepare-guide';
import { prepareTranscript } from './prepare-transcript';
import { prepareItemRequest, type PrepareOptions, type Publication } from './publication';
import { applyAudioOrder, classifyTitleFiles, getRelativePath } from './title-files';
import type { Destination, Workspace } from './workspace';
import { readEmbeddedCover } from '../audio/audio-file';
import type { Audiobook } from '../audio/audiobook';
import { createOverlayAudiobook } from '../audio/overlay-audiobook';
import { type ChapterPlan, planChapters } from '../audio/plan-chapters';
import { createRecordedAudiobook } from '../audio/recorded-audiobook';
import type { Source } from '../sources/find-sources';
import { titleYamlSchema } from '../sources/metadata-schemas';
import { readBoundedFile, runWithFileContext } from '../sources/read-file';
import { assertDecodableImage } from '../sources/read-image';
import { readYamlFile } from '../sources/read-yaml';

interface PreparedEbook {
  book: Book;
  epubKey: string;
}

/** Runs the checks that the server will run, so that a dry run finds the same faults and no invalid file is uploaded. */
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
  plan: ChapterPlan,
  book: Book | undefined,
  workspace: Workspace,
): Promise<Audiobook | undefined> {
  if (plan.chapters.length > 0) return createRecordedAudiobook(plan, book, workspace);
  return book?.overlayChapters.length ? createOverlayAudiobook(book, workspace) : undefined;
}

async function addAudioUploads(
  itemId: string,
  { chapters, syncMap }: Audiobook,
  workspace: Workspace,
): Promise<Pick<TitleInput, 'audioChapters' | 'syncMapKey'>> {
  const destination: Destination = { itemId, format: 'audio' };
  const audioChapters: TitleInput['audioChapters'] = [];
  for (const { name, path: audioPath, durationSec } of chapters) {
    audioChapters.push({ name, durationSec, audioKey: await workspace.addAudio(destination, audioPath) });
  }
  return { audioChapters, syncMapKey: syncMap.length > 0 ? await workspace.addJson(destination, syncMap) : undefined };
}

async function prepareTitleTranscript(
  transcriptPath: string | undefined,
  audioFiles: Audiobook['chapters'],
  workspace: Workspace,
): Promise<{ transcript: Transcript; transcriptKey?: string; doubts: string[]; details: string[] }> {
  if (!transcriptPath) return { transcript: [], doubts: [], details: [] };
  workspace.reportProgress({ step: 'aligning', message: 'reading the transcript' });
  const { transcript, alignment } = await prepareTranscript(transcriptPath, audioFiles, workspace.signal);
  const details = [`transcript: ${formatCount(transcript.length, 'sentence')}`];
  if (alignment) details.push(describeAlignment('transcript', alignment));
  const doubts = alignment?.isApproximate ? ['The narration differs from the transcript.'] : [];
  return { transcript, transcriptKey: await workspace.addJson('source', transcript), doubts, details };
}

async function addAudioCover(audioPath: string | undefined, workspace: Workspace): Promise<string | undefined> {
  const image = audioPath && (await readEmbeddedCover(audioPath));
  return image ? workspace.addBlob('source', image, 'image') : undefined;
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

function describeSubjects(book: Book | undefined): string[] {
  const subjects = book?.metadata.topics ?? [];
  return subjects.length > 0 ? [`suggested topics: ${subjects.join(', ')} (only those in topics.yaml are used)`] : [];
}

export async function prepareTitle(
  source: Source,
  workspace: Workspace,
  { sourceHash, audioOrder }: PrepareOptions,
): Promise<Publication> {
  const { filePaths } = source;
  const { yamlPath, coverPath, epubPath, audioPaths, transcriptPath, unusedPaths } = classifyTitleFiles(filePaths);
  const { id: declaredId, ...fields } = yamlPath ? await readYamlFile(yamlPath, titleYamlSchema) : {};
  let coverKey = coverPath && (await workspace.addSourceImage(coverPath));
  const { book, epubKey } = epubPath ? await prepareEbook(epubPath, coverPath !== undefined, workspace) : {};
  const orderedPaths = audioOrder ? applyAudioOrder(source, audioPaths, audioOrder) : audioPaths;
  const plan = await planChapters(orderedPaths, source.path, audioOrder !== undefined);
  if (!coverKey && !book?.coverPath) coverKey = await addAudioCover(audioPaths[0], workspace);

  const { album, title, artist } = plan.chapters[0]?.file.tags ?? {};
  const name = fields.name ?? book?.metadata.name ?? album ?? (audioPaths.length === 1 ? title : undefined);
  const authors = fields.authors ?? book?.metadata.authors ?? (artist ? [artist] : undefined);
  if (!name || !authors) throw new Error(`the files do not state "${name ? 'authors' : 'name'}"; add it to title.yaml`);

  const itemId = declaredId ?? createItemId(name, authors);
  const audiobook = await prepareAudiobook(plan, book, workspace);
  const audioFields = audiobook && (await addAudioUploads(itemId, audiobook, workspace));
  const audioFiles = audiobook?.chapters ?? [];
  const { transcript, transcriptKey, ...transcriptSummary } = await prepareTitleTranscript(
    transcriptPath,
    audioFiles,
    workspace,
  );
  const { guideFile, ...guideSummary } = await prepareItemGuide(itemId, filePaths, () =>
    book ? createBookText(book) : createAudiobookText(listAudioSections(audioFiles), transcript),
  );
  const fileFields = { ...audioFields, coverKey, epubKey, transcriptKey, guideFile, sourceHash };
  const body = { ...fields, ...fileFields, name, authors, isIdDerived: !declaredId };
  return {
    id: itemId,
    name,
    content: {
      hasCover: Boolean(coverKey ?? book?.coverPath),
      ebookChapterNames: book?.structure.chapters.map((chapter) => chapter.name) ?? [],
      audioChapters: audioFiles.map(({ name, durationSec, file, confidence }) => ({
        name,
        durationSec,
        sourceFile: audioPaths.includes(file.path) ? getRelativePath(source, file.path) : null,
        confidence: confidence ?? null,
      })),
      doubts: [...(audiobook?.doubts ?? []), ...transcriptSummary.doubts],
    },
    details: [
      ...describeTitle(book, audiobook),
      ...(fields.topics ? [] : describeSubjects(book)),
      ...transcriptSummary.details,
      ...guideSummary.details,
      ...describeNames(
        unusedPaths.map((filePath) => path.basename(filePath)),
        'file',
        'not used',
      ),
    ],
    submitRequest: prepareItemRequest(publishTitleEndpoint, { params: { itemId }, body }),
  };
}
