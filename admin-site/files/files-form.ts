import { z } from 'zod';

import type { Title } from '@/domain/catalog/catalog';

import type { ChosenFile, JobRequest } from '../jobs/job-uploads';

/** By `fileId`. A stored draft cannot hold a `File`, so these outlast a change of page but not a reload. */
const chosenFileById = new Map<string, ChosenFile>();

const fileEntrySchema = z.object({
  /** The key of a published file, or a key of `chosenFileById`. */
  fileId: z.string(),
  name: z.string(),
  isNew: z.boolean(),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

export function findChosenFile({ fileId }: FileEntry): ChosenFile | undefined {
  return chosenFileById.get(fileId);
}

const availableEntrySchema = fileEntrySchema.refine(
  (entry) => !entry.isNew || findChosenFile(entry) !== undefined,
  'Choose this file again.',
);

export const filesSchema = z.object({
  ebook: availableEntrySchema.nullable(),
  /** Only for a title without an ebook. */
  transcript: availableEntrySchema.nullable(),
  chapters: z.array(availableEntrySchema),
  /** Until the editor moves a chapter, a wholly new set of audio files is ordered by its tags, names and text. */
  hasManualOrder: z.boolean(),
});
export type FilesValues = z.infer<typeof filesSchema>;

export function createFileEntry(chosenFile: ChosenFile): FileEntry {
  const fileId = crypto.randomUUID();
  chosenFileById.set(fileId, chosenFile);
  return { fileId, name: chosenFile.file.name, isNew: true };
}

export function readFiles({ epubKey, transcriptKey, audioChapters }: Title): FilesValues {
  return {
    ebook: epubKey ? { fileId: epubKey, name: 'EPUB', isNew: false } : null,
    transcript: transcriptKey ? { fileId: transcriptKey, name: 'Transcript', isNew: false } : null,
    chapters: audioChapters.map(({ audioKey, name }) => ({ fileId: audioKey, name, isNew: false })),
    hasManualOrder: false,
  };
}

export function isOrderAutomatic({ chapters, hasManualOrder }: FilesValues): boolean {
  return !hasManualOrder && chapters.every((chapter) => chapter.isNew);
}

/** The job copies the entries that are not new from the published title. */
export function createFilesRequest(title: Title, values: FilesValues, expectedFilesRevision: string): JobRequest {
  const audioFiles = values.chapters.map((entry, index) => ({
    entry,
    path: findChosenFile(entry)?.path ?? `published/${index + 1}.m4a`,
  }));
  const files = values.ebook
    ? [{ entry: values.ebook, path: findChosenFile(values.ebook)?.path ?? 'book.epub' }, ...audioFiles]
    : audioFiles;
  // The server keeps a published transcript for as long as the audio is unchanged.
  const transcriptFile = values.transcript && !values.ebook && findChosenFile(values.transcript);
  return {
    name: title.name,
    itemId: title.id,
    expectedFilesRevision,
    audioOrder: isOrderAutomatic(values) ? undefined : audioFiles.map(({ path }) => path),
    uploads: [
      ...files.flatMap(({ entry }) => findChosenFile(entry) ?? []),
      ...(transcriptFile ? [transcriptFile] : []),
    ],
    publishedFiles: files
      .filter(({ entry }) => !entry.isNew)
      .map(({ entry: { fileId }, path }) => ({ path, fileKey: fileId, byteCount: title.bytesByFileKey[fileId] ?? 0 })),
  };
}
