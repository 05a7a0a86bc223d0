import { createContext, use } from 'react';

import type { Commitment } from '@/domain/practice/commitment';
import type { Suggestion } from '@/services/practice/suggestions';

/** A suggestion becomes a new commitment, and a commitment is edited. */
export type CommitmentSheetSubject = Suggestion | Commitment;

type OpenCommitmentSheet = (subject: CommitmentSheetSubject) => void;

export const CommitmentSheetContext = createContext<OpenCommitmentSheet | null>(null);

export function useOpenCommitmentSheet(): OpenCommitmentSheet {
  const openSheet = use(CommitmentSheetContext);
  if (!openSheet) throw new Error('useOpenCommitmentSheet is called outside CommitmentSheetHost');
  return openSheet;
}
