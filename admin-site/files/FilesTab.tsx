import { Fieldset, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

import type { EditableItem } from '@/domain/admin/item-endpoints';
import type { Title } from '@/domain/catalog/catalog';
import { hasOutcome, isJobActive } from '@/domain/jobs/job';
import { getTitleFilesEndpoint, type TitleFiles } from '@/domain/jobs/job-endpoints';

import { AudioCard } from './AudioCard';
import classes from './files.module.css';
import { TextFileCards } from './TextFileCards';
import { useFilesForm } from './use-files-form';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { DoubtsAlert } from '../jobs/DoubtsAlert';
import { FileDropZone } from '../jobs/FileDropZone';
import { JobCards } from '../jobs/JobCards';
import { useItemJobs } from '../jobs/use-jobs';
import { DraftForm } from '../ui/DraftForm';
import { QueryView } from '../ui/QueryView';

const FIELD_LABELS = { ebook: 'the ebook', transcript: 'the transcript', chapters: 'the audio chapters' };

interface TitleFilesFormProps {
  title: Title;
  filesRevision: string;
  files: TitleFiles;
}

function TitleFilesForm({ title, filesRevision, files }: TitleFilesFormProps): ReactElement {
  const { draft, addFiles, alignAgain } = useFilesForm(title, filesRevision);
  const jobList = useItemJobs(title.id);
  const isBusy = jobList.jobs.some(
    (job) => job.state === 'uploading' || isJobActive(job) || hasOutcome(job, 'pending'),
  );
  const canAlign = title.hasEbook && title.hasAudio && !draft.hasChanges;

  return (
    <div className={classes.columns}>
      <Fieldset variant="unstyled" miw={0} disabled={isBusy}>
        <DraftForm draft={draft} fieldLabels={FIELD_LABELS} saveLabel="Process changes">
          <DoubtsAlert doubts={files.doubts} advice="Check the files and their order below." />
          <TextFileCards title={title} onChoose={addFiles} />
          <AudioCard title={title} summaries={files.audioChapters} onAlign={canAlign ? alignAgain : undefined} />
        </DraftForm>
      </Fieldset>
      <Stack component="aside" aria-label="Publishing" className={classes.sideColumn}>
        {!isBusy && (
          <FileDropZone
            title="Add or replace files"
            message="An EPUB replaces the ebook. Audio files go after the last chapter."
            onChoose={addFiles}
          />
        )}
        <JobCards {...jobList} />
      </Stack>
    </div>
  );
}

export function FilesTab({ item, filesRevision }: EditableItem): ReactElement | null {
  const query = useEndpointQuery(getTitleFilesEndpoint, { params: { itemId: item.id } });
  if (item.kind !== 'title') return null;
  return (
    <QueryView query={query}>
      {(files) => <TitleFilesForm title={item} filesRevision={filesRevision} files={files} />}
    </QueryView>
  );
}
