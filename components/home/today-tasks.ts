import type { CatalogItem } from '@/domain/catalog/catalog';
import type { ProgressSummary } from '@/services/progress/progress-summary';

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
    caption?: string;
    percent?: number;
    item?: CatalogItem;
    buttonLabel: string;
  };
  row: { label: string; description: string };
  onPress(): void;
}

const RESUME_ICONS = { ebook: 'book', audio: 'play', lesson: 'school' } as const;

export function buildContinueTask(item: CatalogItem, summary: ProgressSummary, onPress: () => void): TodayTask {
  const { itemType, percent, sectionName, statusText } = summary;
  return {
    id: 'continue',
    icon: RESUME_ICONS[itemType],
    accessibilityLabel: `Continue ${item.name}, ${statusText}`,
    lead: {
      label: 'Continue learning',
      headline: item.name,
      caption: [sectionName, statusText].filter(Boolean).join(' · '),
      percent,
      item,
      buttonLabel: 'Continue',
    },
    row: { label: `Continue: ${sectionName || item.name}`, description: `${item.name} · ${statusText}` },
    onPress,
  };
}
