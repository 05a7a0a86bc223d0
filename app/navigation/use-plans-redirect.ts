import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/domain/api-error';
import type { GatedItem } from '@/domain/entitlements';
import type { ContentFormat } from '@/domain/plans';
import { useIsFormatLocked } from '@/hooks/account/use-is-format-locked';

import type { StackNavigation } from './routes';

/**
 * Replaces a content screen with Plans when its format is known to be locked, as after a deep link, or when `error`
 * is the server's 403. Returns true in that case, so that the screen shows no content meanwhile.
 */
export function usePlansRedirect(item: GatedItem, format: ContentFormat, error?: unknown): boolean {
  const navigation = useNavigation<StackNavigation>();
  const { params } = useRoute();
  const { account } = useServices();
  const isFormatLocked = useIsFormatLocked();
  const isLocked = isFormatLocked(item, format) || hasErrorCode(error, 'entitlement_required');

  useEffect(() => {
    if (!isLocked) return;
    account.refreshInBackground();
    navigation.replace('Plans', { ...params, itemId: item.id, format });
  }, [isLocked, account, navigation, params, item.id, format]);

  return isLocked;
}
