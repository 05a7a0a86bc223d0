import type { SourceResult } from './publish-sources';

const OUTCOMES: SourceResult['outcome'][] = ['valid', 'created', 'updated', 'unchanged', 'failed'];

export function formatResult(result: SourceResult): string {
  const lines =
    result.outcome === 'failed'
      ? [`FAILED ${result.source.path}`, ...result.message.trim().split('\n')]
      : [`${result.outcome} ${result.source.kind} "${result.name}" (${result.id})`, ...result.details];
  return lines.join('\n    ');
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
