import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import {
  formatPassageQuestion,
  isSelectionComplete,
  type ScopeSelection,
  scopeSelectionSchema,
} from '@/domain/companion/companion';

import { useDraft } from '../drafts/use-draft';

/** `question`, or one about `passage`, which is text selected in the Reader, is the draft until the member edits or sends it. */
type CompanionParams = Partial<ScopeSelection> & { passage?: string; question?: string };

interface CompanionInput {
  selection: ScopeSelection;
  setSelection(selection: ScopeSelection): void;
  draft: string;
  setDraft(text: string): void;
}

/** A scope in `params`, which other screens and links can set, takes precedence over the stored one. */
export function useCompanionInput(
  { scope, scopeId, passage, question }: CompanionParams = {},
  setParams: (params: CompanionParams) => void,
): CompanionInput {
  const { companion } = useServices();
  const storedSelection = useStore(companion.store, (state) => state.selection);
  const [typedText, setTypedText] = useDraft('companionQuestion');
  const requestedSelection = useMemo(
    () => scopeSelectionSchema.refine(isSelectionComplete).safeParse({ scope, scopeId }).data,
    [scope, scopeId],
  );

  useEffect(() => {
    if (requestedSelection) companion.setSelection(requestedSelection);
  }, [companion, requestedSelection]);

  return {
    selection: requestedSelection ?? storedSelection,
    setSelection: (selection) => setParams({ scope: selection.scope, scopeId: selection.scopeId }),
    draft: passage ? formatPassageQuestion(passage) : (question ?? typedText),
    setDraft(text) {
      setTypedText(text);
      if (passage || question !== undefined) setParams({ passage: undefined, question: undefined });
    },
  };
}
