import { formatTimecode } from '@/domain/common/format';

import type { ItemSummary } from './publication';
import type { SourceResult } from './publish-sources';

const OUTCOMES: SourceResult['outcome'][] = ['valid', 'created', 'updated', 'unchanged', 'failed'];

function describeChapterOrder({ audioChapters }: ItemSummary): string[] {
  const lines = audioChapters.map(({ name, durationSec, sourceFile }, index) => {
    const number = String(index + 1).padStart(3);
    return `${number}. ${name} (${formatTimecode(durationSec)}${sourceFile ? `, ${sourceFile}` : ''})`;
  });
  return lines.length > 0 ? ['chapter order:', ...lines] : [];
}

function describeStatus({ status, doubts }: ItemSummary, itemId: string): string[] {
  const doubtLines = doubts.map((doubt) => `check: ${doubt}`);
  if (status !== 'draft') return status === 'unlisted' ? [...doubtLines, 'still unlisted'] : doubtLines;
  return [...doubtLines, `draft: members see it after "npm run manage:catalog -- relist ${itemId}"`];
}

export function formatResult(result: SourceResult): string {
  if (result.outcome === 'failed') {
    return [`FAILED ${result.source.path}`, ...result.message.trim().split('\n')].join('\n    ');
  }
  const { outcome, source, name, id, details, item } = result;
  const orderLines = item && outcome !== 'unchanged' ? describeChapterOrder(item) : [];
  const statusLines = item ? describeStatus(item, id) : [];
  return [`${outcome} ${source.kind} "${name}" (${id})`, ...details, ...orderLines, ...statusLines].join('\n    ');
}

/** Counts the outcomes, and repeats the failures, which may have scrolled out of view. */
export function formatSummary(results: readonly SourceResult[]): string {
  const counts = OUTCOMES.flatMap((outcome) => {
    const count = results.filter((result) => result.outcome === outcome).length;
    return count > 0 ? `${count} ${outcome}` : [];
  });
  const failures = results.length > 1 ? results.filter((result) => result.outcome === 'failed') : [];
  return [`Summary: ${counts.join(', ')}`, ...failures.map(formatResult)].join('\n');
}

/** Formats the titles and courses that did not fail as one line of JSON, for scripts. */
export function formatJsonSummary(results: readonly SourceResult[]): string {
  const items = results.flatMap((result) => {
    if (result.outcome === 'failed' || !result.item) return [];
    const { status, hasCover, ebookChapterNames, audioChapters } = result.item;
    const chapters = audioChapters.map(({ name, durationSec }) => ({ name, durationSec }));
    return { id: result.id, status, hasCover, ebookChapterNames, audioChapters: chapters };
  });
  return JSON.stringify({ items });
}
