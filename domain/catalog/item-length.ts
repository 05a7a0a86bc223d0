import type { CatalogItem } from './catalog';
import { formatCount, formatDuration } from '../common/format';

const HOUR_SEC = 3600;
const MAX_EXACT_DURATION_SEC = 2 * HOUR_SEC;

function formatRoundedDuration(durationSec: number): string {
  const isExact = durationSec <= MAX_EXACT_DURATION_SEC;
  return formatDuration(isExact ? durationSec : Math.round(durationSec / HOUR_SEC) * HOUR_SEC);
}

/** "9 min read", "26 h read", "10 min listen" or "6 lessons". Empty for a title whose lengths are both 0. */
export function formatItemLength(
  item: Pick<CatalogItem, 'kind' | 'readingSec' | 'durationSec' | 'lessonCount'>,
): string {
  if (item.kind === 'course') return formatCount(item.lessonCount, 'lesson');
  if (item.readingSec > 0) return `${formatRoundedDuration(item.readingSec)} read`;
  return item.durationSec > 0 ? `${formatRoundedDuration(item.durationSec)} listen` : '';
}
