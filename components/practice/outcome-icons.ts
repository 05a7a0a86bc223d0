import type { Outcome } from '@/domain/practice/commitment';

import type { IconName } from '../ui/Icon';

export const OUTCOME_ICONS: Record<Outcome, IconName> = {
  well: 'sunny-outline',
  mixed: 'partly-sunny-outline',
  skipped: 'calendar-outline',
};
