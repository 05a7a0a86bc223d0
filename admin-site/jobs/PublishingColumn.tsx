import type { ReactElement } from 'react';

import { createJobName } from './chosen-files';
import { FileDropZone } from './FileDropZone';
import { JobCards } from './JobCards';
import { useJobs, useStartJob } from './use-jobs';
import { useAccount } from '../session/SessionContext';
import { ErrorAlert } from '../ui/ErrorAlert';

export function PublishingColumn(): ReactElement {
  const { uid } = useAccount();
  const jobList = useJobs((job) => job.editorUid === uid);
  const jobStart = useStartJob();
  return (
    <>
      <FileDropZone
        title="Drop a title or course"
        message="An EPUB, audio files and a cover, or a whole folder."
        onChoose={(uploads) => jobStart.mutate({ name: createJobName(uploads), uploads })}
      />
      <ErrorAlert error={jobStart.error} />
      <JobCards {...jobList} />
    </>
  );
}
