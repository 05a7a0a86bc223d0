import { useServices } from '@/contexts/ServicesContext';
import { canAccessFormat, NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import { getTextFormat } from '@/domain/catalog/sections';
import { isSectionFree } from '@/domain/sample/sample-sections';
import type { SituationStep } from '@/domain/storefront/storefront';

import { useIsFormatLocked } from '../billing/use-is-format-locked';

/** `free` is a sample of a locked item, or for a guest an item that needs only an account. */
export type StepAccess = 'unlocked' | 'free' | 'locked';

export function useStepAccess(): (step: SituationStep) => StepAccess {
  const { uid } = useServices();
  const isFormatLocked = useIsFormatLocked();

  return (step) => {
    const format = getTextFormat(step.item);
    if (uid !== null && !isFormatLocked(step.item, format)) return 'unlocked';
    return isSectionFree(step) || canAccessFormat(NO_ENTITLEMENTS, step.item, format) ? 'free' : 'locked';
  };
}
