import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import { useAccountAction } from '@/hooks/sample/use-account-action';
import type { Suggestion } from '@/services/practice/suggestions';

import { useMemberAction } from './use-member-action';

/**
 * Opens the Try this sheet over the current screen, for a suggestion from `services/practice/suggestions.ts`. A guest
 * signs in first. Another sheet or dialog must close for it to appear.
 */
export function useTryThis(): (suggestion: Suggestion) => void {
  return useAccountAction('tryThis', useMemberAction(useOpenCommitmentSheet()));
}
