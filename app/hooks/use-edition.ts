import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { SampleFormat } from '@/domain/sample/sample';
import { useAccount } from '@/hooks/account/use-account';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';
import { createSampleEdition, type Edition } from '@/services/sample/edition';

/**
 * Decides whether a screen opens `item` or its sample. The route's `isSample` applies until the account is known to
 * include `format`. The edition changes only on a focused screen, because the change reloads its content.
 */
export function useEdition<Item extends TitleOrCourse>(
  item: Item | undefined,
  format: SampleFormat,
  isSample: boolean | undefined,
): Edition<Item> | undefined {
  const account = useAccount();
  const isFormatLocked = useIsFormatLocked();
  const isFocused = useIsFocused();
  const [unlockedItemId, setUnlockedItemId] = useState<string>();
  if (isSample && isFocused && account && item && item.id !== unlockedItemId && !isFormatLocked(item, format)) {
    setUnlockedItemId(item.id);
  }

  const opensSample = isSample && item?.id !== unlockedItemId;
  return useMemo(
    () => (opensSample && item?.sample?.[format] ? createSampleEdition(item) : item),
    [opensSample, item, format],
  );
}
