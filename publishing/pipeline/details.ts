import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import { formatAudioDuration, formatCount } from '@/domain/common/format';
import { truncateText } from '@/domain/common/text';

const MAX_NAME_LIST_LENGTH = 200;

export function describeNarration(parts: readonly { durationSec: number }[], noun: string): string {
  return `${formatCount(parts.length, noun)}, ${formatAudioDuration(calculateTotalDurationSec(parts))}`;
}

export function describeAlignment(name: string, alignment: { confidence: number; isApproximate: boolean }): string {
  const confidence = `${Math.round(alignment.confidence * 100)}%`.padStart(4);
  return `${confidence} confidence: ${name}${alignment.isApproximate ? ' (approximate)' : ''}`;
}

export function formatNameList(names: readonly string[]): string {
  return truncateText(names.join('; '), MAX_NAME_LIST_LENGTH);
}

/** Returns a line such as "2 files not used: a.pdf; b.doc", or no line when `names` is empty. */
export function describeNames(names: readonly string[], noun: string, state: string): string[] {
  if (names.length === 0) return [];
  return [`${formatCount(names.length, noun)} ${state}: ${formatNameList(names)}`];
}
