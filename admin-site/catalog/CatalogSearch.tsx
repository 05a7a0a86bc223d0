import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { type ReactElement, useState } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';

import { SITE_SIZES } from '../theme/sizes';

const SEARCH_DEBOUNCE_MS = 150;

export function CatalogSearch({ text, onSearch }: { text: string; onSearch(text: string): void }): ReactElement {
  const [typedText, setTypedText] = useState(text);
  const [previousText, setPreviousText] = useState(text);
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  // `text` also changes without typing, when the filters are cleared.
  if (text !== previousText) {
    setPreviousText(text);
    if (!scheduleSearch.isPending()) setTypedText(text);
  }

  return (
    <TextInput
      type="search"
      aria-label="Search the catalog"
      placeholder="Title or author"
      size="md"
      w={SITE_SIZES.searchFieldWidth}
      maxLength={MAX_NAME_LENGTH}
      leftSection={<IconSearch size={ICON_SIZES.md} aria-hidden />}
      value={typedText}
      onChange={({ currentTarget: { value } }) => {
        setTypedText(value);
        scheduleSearch(value);
      }}
    />
  );
}
