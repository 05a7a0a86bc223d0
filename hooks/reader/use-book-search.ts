import { useEffect, useState } from 'react';

import type { SearchMatch } from '@/domain/reader/reader-protocol';
import type { ReaderSession } from '@/services/reader/reader-session';

import { usePageEvents } from './use-reader-session';
import { useDebouncedText } from '../api/use-debounced-text';

export interface BookSearch {
  text: string;
  setText(text: string): void;
  /** Undefined until the search for the current text has finished. */
  matches: SearchMatch[] | undefined;
}

export function useBookSearch(session: ReaderSession): BookSearch {
  const [text, setText] = useState('');
  const [result, setResult] = useState<{ query: string; matches: SearchMatch[] }>();
  const query = useDebouncedText(text);

  useEffect(() => {
    if (query !== '') session.page.sendCommand({ type: 'searchBook', query });
  }, [session, query]);

  usePageEvents(session, (event) => {
    if (event.type === 'searchFinished' && event.query === query) setResult(event);
  });

  return { text, setText, matches: result?.query === query ? result.matches : undefined };
}
