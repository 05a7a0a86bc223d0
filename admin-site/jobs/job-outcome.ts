import type { ItemRow } from '@/domain/admin/item-endpoints';
import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import { formatAudioDuration, formatCount } from '@/domain/common/format';
import type { Job, JobResult } from '@/domain/jobs/job';

import type { JobHeading } from './JobCardFrame';

export function describeOutcome({ outcome, doubts }: JobResult, item: ItemRow | undefined): JobHeading {
  if (outcome === 'failed') return { label: 'Not published', color: 'danger' };
  if (outcome === 'skipped') return { label: 'Left out', color: 'gray' };
  if (outcome === 'unchanged') return { label: 'Nothing new', color: 'gray' };
  if (doubts.length > 0) return { label: 'Needs a look', color: 'gold' };
  if (outcome === 'pending') return { label: 'Ready to review', color: 'gold' };
  return { label: item?.status === 'draft' ? 'Ready to list' : 'Published', color: 'accent' };
}

export function describeContent({ ebookChapterCount, audioChapters }: JobResult): string {
  const chapterCount = audioChapters.length || ebookChapterCount;
  if (chapterCount === 0) return '';
  const chapters = formatCount(chapterCount, 'chapter');
  if (audioChapters.length === 0) return chapters;
  return `${chapters}, ${formatAudioDuration(calculateTotalDurationSec(audioChapters))}`;
}

export function describeFinishedJob({ results, fileCount }: Job, rows: ItemRow[]): JobHeading & { summary: string } {
  const [firstResult] = results;
  if (firstResult && results.length === 1) {
    const item = rows.find((row) => row.id === firstResult.itemId);
    return {
      ...describeOutcome(firstResult, item),
      summary: describeContent(firstResult) || formatCount(fileCount, 'file'),
    };
  }
  const failedCount = results.filter(({ outcome }) => outcome === 'failed').length;
  const summary = formatCount(results.length, 'item');
  if (failedCount === 0) return { label: 'Finished', color: 'accent', summary };
  return { label: 'Finished', color: 'gold', summary: `${summary}, ${failedCount} not published` };
}
