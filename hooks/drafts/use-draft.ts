import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { DraftKey } from '@/services/drafts/draft-service';

/** Like `useState('')`, for text that the device keeps for the current account until it is set to an empty string. */
export function useDraft(key: DraftKey): [text: string, setText: (text: string) => void] {
  const { drafts } = useServices();
  const text = useStore(drafts.store, (textByKey) => textByKey.get(key) ?? '');
  return [text, (newText) => drafts.setDraft(key, newText)];
}
