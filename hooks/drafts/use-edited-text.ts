import { useState } from 'react';

import type { DraftKey } from '@/services/drafts/draft-service';

import { useDraft } from './use-draft';

export interface EditedText {
  text: string;
  isChanged: boolean;
  setText(text: string): void;
  discardDraft(): void;
}

/** Edits `initialText`. A change is stored under `key` until `discardDraft`, and is restored by the next editor. */
export function useEditedText(key: DraftKey, initialText: string): EditedText {
  const [draft, setDraft] = useDraft(key);
  const [typedText, setTypedText] = useState(draft || null);
  const text = typedText ?? initialText;

  return {
    text,
    isChanged: text.trim() !== initialText,
    setText(newText) {
      setTypedText(newText);
      setDraft(newText.trim() === initialText ? '' : newText);
    },
    discardDraft: () => setDraft(''),
  };
}
