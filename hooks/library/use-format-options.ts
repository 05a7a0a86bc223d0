import type { CatalogItem } from '@/domain/catalog';
import { getMinTier } from '@/domain/entitlements';
import { PLAN_NAMES } from '@/domain/plans';

import { useIsFormatLocked } from '../account/use-is-format-locked';

const TITLE_FORMATS = [
  { format: 'ebook', label: 'Read', icon: 'book-outline' },
  { format: 'audio', label: 'Listen', icon: 'headset-outline' },
] as const;

interface FormatOption {
  format: 'ebook' | 'audio';
  label: string;
  icon: 'book-outline' | 'headset-outline' | 'lock-closed';
  /** Names the plan that unlocks the format. Undefined when the member can open it. */
  lockHint: string | undefined;
}

/** The ways to open a title. A course has none. */
export function useFormatOptions(item: CatalogItem): FormatOption[] {
  const isFormatLocked = useIsFormatLocked();
  return TITLE_FORMATS.filter(({ format }) => (format === 'ebook' ? item.hasEbook : item.hasAudio)).map((option) =>
    isFormatLocked(item, option.format)
      ? { ...option, icon: 'lock-closed', lockHint: `Comes with ${PLAN_NAMES[getMinTier(item, option.format)]}` }
      : { ...option, lockHint: undefined },
  );
}
