import { formatCount, formatPercent } from '@/domain/common/format';
import type { Job, JobStep } from '@/domain/jobs/job';

interface StepDefinition {
  label: string;
  jobSteps: JobStep[];
  isForAudio?: boolean;
}

export interface StepView {
  label: string;
  state: 'complete' | 'current' | 'waiting';
  detail: string;
}

const STEPS: StepDefinition[] = [
  { label: 'Upload', jobSteps: [] },
  { label: 'Check the files', jobSteps: ['downloading', 'checking'] },
  { label: 'Prepare the audio', jobSteps: ['encoding'], isForAudio: true },
  { label: 'Align with the text', jobSteps: ['aligning'], isForAudio: true },
  { label: 'Index passages', jobSteps: ['uploading', 'indexing'] },
  { label: 'Ready to review', jobSteps: [] },
];

/** `uploadFraction` counts while the state is `uploading`. The returned `fraction` covers all steps and sources. */
export function describeSteps(job: Job, uploadFraction: number): { steps: StepView[]; fraction: number } {
  const { step = 'downloading', fraction = 0, sourceIndex = 0, sourceCount = 0 } = job.progress ?? {};
  // An EPUB with its own narration has no audio file, and still passes `encoding`.
  const definitions = STEPS.filter(
    ({ isForAudio, jobSteps }) => !isForAudio || job.hasAudio || jobSteps.includes(step),
  );
  const isUploading = job.state === 'uploading';
  const currentIndex = isUploading ? 0 : definitions.findIndex(({ jobSteps }) => jobSteps.includes(step));
  // These two are the first of two server steps in one row, whose percentage would then start again.
  const serverFraction = step === 'downloading' || step === 'uploading' ? 0 : fraction;
  const stepFraction = isUploading ? uploadFraction : serverFraction;

  const steps = definitions.map(({ label }, index): StepView => {
    if (index > currentIndex) return { label, state: 'waiting', detail: '' };
    if (index < currentIndex) {
      return { label, state: 'complete', detail: index === 0 ? formatCount(job.fileCount, 'file') : '' };
    }
    return { label, state: 'current', detail: stepFraction > 0 ? formatPercent(stepFraction * 100) : '' };
  });
  const sourceFraction = (currentIndex + stepFraction) / (definitions.length - 1);
  return { steps, fraction: (sourceIndex + sourceFraction) / Math.max(1, sourceCount) };
}
