import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/domain/api/api-error';
import type { GatedItem } from '@/domain/billing/entitlements';
import type { ContentFormat } from '@/domain/billing/plans';
import { useConfirmPlan } from '@/hooks/billing/use-confirm-plan';
import { useLockReason } from '@/hooks/billing/use-is-format-locked';
import { getOpenSample } from '@/services/sample/edition';

import type { StackNavigation } from '../navigation/routes';

/**
 * Leaves a content screen when its format is known to be locked, as after a deep link, or when `error` is the server's
 * 403. Plans replaces it unless the plan only needs confirming. Returns true while the screen must show no content.
 */
export function usePlansRedirect(item: GatedItem, format: ContentFormat, error?: unknown): boolean {
  const navigation = useNavigation<StackNavigation>();
  const { params } = useRoute();
  const getLockReason = useLockReason();
  const confirmPlan = useConfirmPlan();
  // A guest gets here only by a route with `isSample`, whose item may have no sample.
  const isGuestRefused = useServices().uid === null && !getOpenSample(item);
  const isRefused = isGuestRefused || hasErrorCode(error, 'entitlement_required');
  const lockReason = isRefused ? 'notInPlan' : getLockReason(item, format);
  const isLocked = lockReason !== null;

  const leaveScreen = useEffectEvent(() => {
    if (lockReason === 'planUnconfirmed') {
      confirmPlan();
      navigation.goBack();
    } else {
      navigation.replace('Plans', { ...params, itemId: item.id, format });
    }
  });

  useEffect(() => {
    if (isLocked) leaveScreen();
  }, [isLocked]);

  return isLocked;
}
