import { useState } from 'react';

import {
  formatPassageQuestion,
  type Scope,
  type ScopeSelection,
  scopeSelectionSchema,
} from '@/domain/companion/companion';

/** `passage` is text selected in the Reader. It is the draft until the member edits or sends it. */
type CompanionParams = Partial<ScopeSelection> & { passage?: string };

interface CompanionInput {
  selection: ScopeSelection;
  setSelection(selection: ScopeSelection): void;
  /** Returns to the book or the author that was last chosen in `scope`. */
  setScope(scope: Scope): void;
  draft: string;
  setDraft(text: string): void;
}

/** Keeps the scope in the route's params, so that other screens and links can set it. */
export function useCompanionInput(
  params: CompanionParams | undefined,
  setParams: (params: CompanionParams) => void,
): CompanionInput {
  const [typedText, setTypedText] = useState('');
  const [previousIdByScope, setPreviousIdByScope] = useState<Partial<Record<Scope, string>>>({});
  const { data } = scopeSelectionSchema.safeParse(params);
  const selection: ScopeSelection = data && data.scope !== 'general' ? data : { scope: 'general' };

  function setSelection({ scope, scopeId }: ScopeSelection): void {
    setPreviousIdByScope({ ...previousIdByScope, [selection.scope]: selection.scopeId });
    setParams({ scope, scopeId });
  }

  return {
    selection,
    setSelection,
    setScope(scope) {
      if (scope !== selection.scope) setSelection({ scope, scopeId: previousIdByScope[scope] });
    },
    draft: params?.passage ? formatPassageQuestion(params.passage) : typedText,
    setDraft(text) {
      setTypedText(text);
      if (params?.passage) setParams({ passage: undefined });
    },
  };
}
