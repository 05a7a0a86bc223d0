import { type ReactElement, useEffect, useState } from 'react';

import { useDebouncedText } from '@/hooks/api/use-debounced-text';

import { SearchField } from '../ui/SearchField';

/** Holds the typed text itself, so that a keystroke does not render the catalog. Calls `onSearch` after a pause. */
export function CatalogSearchField({ onSearch }: { onSearch(text: string): void }): ReactElement {
  const [text, setText] = useState('');
  const debouncedText = useDebouncedText(text);
  useEffect(() => onSearch(debouncedText), [onSearch, debouncedText]);

  return (
    <SearchField
      label="Search the catalog"
      placeholder="A problem, title or author"
      value={text}
      onChangeText={setText}
    />
  );
}
