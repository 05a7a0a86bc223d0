import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount, formatDuration } from '@/domain/common/format';
import type { Commitment } from '@/domain/practice/commitment';
import type { ProgressSummary } from '@/services/progress/progress-summary';
import type { ReviewCard } from '@/services/review/daily-review';

import type { IconName } from '../ui/Icon';

/** One thing to do today. The Today card shows its first task as `lead`, and each other one as `row`. */
export interface TodayTask {
  id: string;
  icon: IconName;
  /** Replaces the accessible name of the button or the row. */
  accessibilityLabel?: string;
  lead: {
    label: string;
    headline: string;
    subtitle?: string;
    progress?: { percent: number; statusText: string };
    item?: CatalogItem;
    buttonLabel: string;
  };
  row: { label: string; description: string };
  onPress(): void;
}

const RESUME_ICONS = { ebook: 'book', audio: 'play', lesson: 'school' } as const;
const ESTIMATED_CARD_SEC = 40;

export function buildCommitmentTask(
  { action }: Commitment,
  item: CatalogItem | undefined,
  onPress: () => void,
): TodayTask {
  return {
    id: 'commitment',
    icon: 'flag-outline',
    lead: { label: 'Commitment due', headline: action, item, buttonLabel: 'How did it go?' },
    row: { label: 'How did it go?', description: action },
    onPress,
  };
}

export function buildReviewTask(cards: readonly ReviewCard[], onPress: () => void): TodayTask {
  const ideaCount = cards.filter(({ kind }) => kind === 'idea').length;
  const contents = Object.entries({ idea: ideaCount, highlight: cards.length - ideaCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
  const duration = formatDuration(cards.length * ESTIMATED_CARD_SEC);
  return {
    id: 'review',
    icon: 'albums-outline',
    lead: {
      label: 'Daily review',
      headline: `${contents} to revisit`,
      subtitle: `About ${duration}`,
      buttonLabel: 'Start review',
    },
    row: { label: 'Daily review', description: `${formatCount(cards.length, 'card')} · ${duration}` },
    onPress,
  };
}

export function buildContinueTask(item: CatalogItem, summary: ProgressSummary, onPress: () => void): TodayTask {
  const { itemType, percent, sectionName, statusText } = summary;
  return {
    id: 'continue',
    icon: RESUME_ICONS[itemType],
    accessibilityLabel: `Continue ${item.name}, ${statusText}`,
    lead: {
      label: 'Continue learning',
      headline: item.name,
      subtitle: sectionName,
      progress: { percent, statusText },
      item,
      buttonLabel: 'Continue',
    },
    row: { label: `Continue: ${sectionName || item.name}`, description: `${item.name} · ${statusText}` },
    onPress,
  };
}
