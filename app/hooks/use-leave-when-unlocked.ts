import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/hooks/account/use-account';
import { isTriggerUnlocked, type PlansTrigger } from '@/services/billing/offers';

/**
 * Calls `onUnlocked` when the account comes to include what opened Plans, as when the refresh finds a purchase from
 * another device. An account that included it all along does not count: leaving would repeat the server's refusal.
 */
export function useLeaveWhenUnlocked(trigger: PlansTrigger, isEnabled: boolean, onUnlocked: () => void): void {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isUnlocked = account !== null && isTriggerUnlocked(trigger, account);
  const [hasBeenLocked, setHasBeenLocked] = useState(false);
  if (!isUnlocked && !hasBeenLocked) setHasBeenLocked(true);

  const handleUnlock = useEffectEvent(onUnlocked);
  const shouldLeave = isEnabled && isFocused && hasBeenLocked && isUnlocked;
  useEffect(() => {
    if (shouldLeave) handleUnlock();
  }, [shouldLeave]);
}
