import { useEffect } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { AUDIO_FILE_PATTERN } from '@/domain/jobs/job-input';

import { createFileEntry, createFilesRequest, filesSchema, type FilesValues, readFiles } from './files-form';
import { type DraftFormState, useDraftForm } from '../hooks/use-draft-form';
import { EPUB_FILE_PATTERN } from '../jobs/chosen-files';
import type { ChosenFile } from '../jobs/job-uploads';
import { useStartJob } from '../jobs/use-jobs';
import { EditorError } from '../ui/error-messages';
import { showErrorToast } from '../ui/toasts';

const TRANSCRIPT_EXTENSION_PATTERN = /\.(txt|vtt)$/i;
const pathOrder = new Intl.Collator('en', { numeric: true });

interface FilesForm {
  draft: DraftFormState<FilesValues, FilesValues>;
  /** An EPUB replaces the ebook, a text file the transcript of a title without one, and audio files follow the last chapter. */
  addFiles(files: ChosenFile[]): void;
  /** Runs a job on the published files as they are. */
  alignAgain(): void;
}

export function useFilesForm(title: Title, filesRevision: string): FilesForm {
  const jobStart = useStartJob();
  const draft = useDraftForm({
    draftKey: `items/${title.id}/files`,
    schema: filesSchema,
    saved: { values: readFiles(title), revision: filesRevision },
    saveValues: (values, expectedRevision) => jobStart.mutateAsync(createFilesRequest(title, values, expectedRevision)),
  });

  // The job now holds the changes, and the form shows the published files until it has replaced them.
  useEffect(() => {
    if (draft.isSaved) draft.discardChanges();
  });

  function addFiles(files: ChosenFile[]): void {
    const epubFile = files.find(({ path }) => EPUB_FILE_PATTERN.test(path));
    const audioFiles = files
      .filter(({ path }) => AUDIO_FILE_PATTERN.test(path))
      .sort((left, right) => pathOrder.compare(left.path, right.path));
    const hasEbook = Boolean(epubFile ?? draft.form.getValues('ebook'));
    const textFile = hasEbook ? undefined : files.find(({ path }) => TRANSCRIPT_EXTENSION_PATTERN.test(path));
    if (!epubFile && !textFile && audioFiles.length === 0) {
      showErrorToast(new EditorError('Choose an EPUB or audio files. The cover is on the Details tab.'));
    }
    if (epubFile) draft.form.setValue('ebook', createFileEntry(epubFile), { shouldValidate: true });
    if (textFile) {
      // Publishing recognizes a transcript by its file name.
      const path = `transcript${textFile.path.slice(textFile.path.lastIndexOf('.'))}`;
      draft.form.setValue('transcript', createFileEntry({ ...textFile, path }), { shouldValidate: true });
    }
    draft.form.setValue('chapters', [...draft.form.getValues('chapters'), ...audioFiles.map(createFileEntry)]);
  }

  function alignAgain(): void {
    jobStart.mutate(createFilesRequest(title, readFiles(title), filesRevision), { onError: showErrorToast });
  }

  return { draft, addFiles, alignAgain };
}
