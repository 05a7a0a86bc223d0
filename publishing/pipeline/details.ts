import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import { formatAudioDuration, formatCount } from '@/domain/common/format';

const MAX_LISTED_NAME_COUNT = 8;

export function describeNarration(parts: readonly { durationSec: number }[], noun: string): string {
  return `${formatCount(parts.length, noun)}, ${formatAudioDuration(calculateTotalDurationSec(parts))}`;
}

export function describeAlignment(name: string, alignment: { confidence: number; isApproximate: boolean }): string {
  const confidence = `${Math.round(alignment.confidence * 100)}%`.padStart(4);
  return `${confidence} confidence: ${name}${alignment.isApproximate ? ' (approximate)' : ''}`;
}

export function formatNameList(names: readonly string[]): string {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return [...names.slice(0, MAX_LISTED_NAME_COUNT), ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join(
    '; ',
  );
}

/** Returns a line such as "2 files not used: a.pdf; b.doc", or no line when `names` is empty. */
export function describeNames(names: readonly string[], noun: string, state: string): string[] {
  if (names.length === 0) return [];
  return [`${formatCount(names.length, noun)} ${state}: ${formatNameList(names)}`];
}
