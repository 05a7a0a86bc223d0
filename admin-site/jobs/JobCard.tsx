import { Button, type ButtonProps, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type ItemRow, lookUpItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import { formatCount } from '@/domain/common/format';
import { hasOutcome, isJobRepeatable, type Job } from '@/domain/jobs/job';

import { describeFinishedJob } from './job-outcome';
import { uploadStore } from './job-uploads';
import { JobCardFrame } from './JobCardFrame';
import { JobResultView } from './JobResultView';
import { JobStepList } from './JobStepList';
import { useJobActions } from './use-job-actions';
import { useSendUpload } from './use-jobs';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { confirmAction } from '../ui/confirm-action';
import { getErrorMessage } from '../ui/error-messages';
import { UploadError } from '../uploads/upload-source-files';

interface CardProps {
  job: Job;
  /** The catalog's rows of the job's items, once they have loaded. */
  rows: ItemRow[];
}

function FooterButton(props: ButtonProps & { onClick(): void }): ReactElement {
  return <Button variant="subtle" size="compact-sm" flex="none" {...props} />;
}

function describeUploadError(error: Error): string {
  if (!(error instanceof UploadError)) return getErrorMessage(error);
  return `“${error.fileName}” couldn’t be sent. Check your connection, and that the file hasn’t been moved or changed.`;
}

function confirmDiscard(onConfirm: () => void): void {
  confirmAction({
    title: 'Discard the new files?',
    message: 'Members keep the current files.',
    confirmLabel: 'Discard files',
    cancelLabel: 'Keep them',
    onConfirm,
  });
}

function describeActivity({ state, progress }: Job): string {
  if (state === 'uploading') return 'Keep this page open';
  if (progress && progress.sourceCount > 1) return `Item ${progress.sourceIndex + 1} of ${progress.sourceCount}`;
  return 'You can close this page';
}

function ActiveJobCard({ job, rows, uploadFraction = 0 }: CardProps & { uploadFraction?: number }): ReactElement {
  const actions = useJobActions(job.id);
  const item = rows.find((row) => row.id === job.itemId);
  const isReleased = item !== undefined && item.status !== 'draft';
  return (
    <JobCardFrame
      label="Publishing"
      color="accent"
      name={job.name}
      summary={describeActivity(job)}
      item={item}
      footer={
        <>
          <Text size="sm" c="dimmed">
            {isReleased ? 'Live once you accept it' : 'Stays a draft until listed'}
          </Text>
          <FooterButton
            color="danger"
            disabled={actions.isPending}
            onClick={job.state === 'uploading' ? actions.deleteJob : actions.cancelJob}
          >
            Cancel
          </FooterButton>
        </>
      }
    >
      <JobStepList job={job} uploadFraction={uploadFraction} />
    </JobCardFrame>
  );
}

interface StoppedJobCardProps {
  job: Job;
  label: string;
  message: string;
  onRetry?(): void;
}

function StoppedJobCard({ job, label, message, onRetry }: StoppedJobCardProps): ReactElement {
  const actions = useJobActions(job.id);
  return (
    <JobCardFrame
      label={label}
      color={job.state === 'cancelled' ? 'gray' : 'danger'}
      name={job.name}
      summary={formatCount(job.fileCount, 'file')}
      footer={
        <>
          {(onRetry || isJobRepeatable(job)) && (
            <FooterButton disabled={actions.isPending} onClick={onRetry ?? actions.repeatJob}>
              Try again
            </FooterButton>
          )}
          <FooterButton color="gray" ml="auto" disabled={actions.isPending} onClick={actions.deleteJob}>
            Discard
          </FooterButton>
        </>
      }
    >
      <Text size="sm">{message}</Text>
    </JobCardFrame>
  );
}

function FinishedJobCard({ job, rows }: CardProps): ReactElement {
  const actions = useJobActions(job.id);
  const onlyResult = job.results.length === 1 ? job.results[0] : undefined;
  const hasPendingVersion = hasOutcome(job, 'pending');
  return (
    <JobCardFrame
      {...describeFinishedJob(job, rows)}
      name={onlyResult?.name ?? job.name}
      item={rows.find((row) => row.id === (onlyResult?.itemId ?? job.itemId))}
      footer={
        <>
          {isJobRepeatable(job) && (
            <FooterButton disabled={actions.isPending} onClick={actions.repeatJob}>
              Try again
            </FooterButton>
          )}
          <FooterButton
            color="gray"
            ml="auto"
            disabled={actions.isPending}
            onClick={hasPendingVersion ? () => confirmDiscard(actions.deleteJob) : actions.deleteJob}
          >
            {hasPendingVersion ? 'Discard' : 'Dismiss'}
          </FooterButton>
        </>
      }
    >
      {job.results.map((result, index) => (
        <JobResultView key={index} job={job} result={result} item={rows.find((row) => row.id === result.itemId)} />
      ))}
    </JobCardFrame>
  );
}

export function JobCard({ job }: { job: Job }): ReactElement {
  const upload = useStore(uploadStore, (uploadById) => uploadById[job.id]);
  const sendUpload = useSendUpload();
  const itemIds = [job, ...job.results].flatMap(({ itemId }) => itemId ?? []);
  const rows =
    useEndpointQuery(lookUpItemRowsEndpoint, { body: { itemIds } }, { enabled: itemIds.length > 0 }).data?.rows ?? [];

  if (upload?.error) {
    const message = describeUploadError(upload.error);
    return <StoppedJobCard job={job} label="Upload stopped" message={message} onRetry={() => sendUpload(upload)} />;
  }
  if (upload) return <ActiveJobCard job={job} rows={rows} uploadFraction={upload.fraction} />;

  switch (job.state) {
    case 'uploading':
      return (
        <StoppedJobCard
          job={job}
          label="Upload not finished"
          message="Another window was sending these files. If it has been closed, discard this and choose them again."
        />
      );
    case 'queued':
    case 'running':
      return <ActiveJobCard job={job} rows={rows} />;
    case 'cancelled':
      return <StoppedJobCard job={job} label="Cancelled" message="Your files are kept for a week." />;
    case 'failed':
      return <StoppedJobCard job={job} label="Not published" message={job.failure ?? ''} />;
    case 'finished':
      return <FinishedJobCard job={job} rows={rows} />;
  }
}
