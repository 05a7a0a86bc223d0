import { useEffect, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@/constants/motion';

/** Returns `text`, trimmed, once the member has stopped typing. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? '' : debouncedText.trim();
}
