import { Combobox, Group, Loader, ScrollArea, Text, TextInput, type TextInputProps, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { type KeyboardEvent, type ReactElement, useState } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { type ItemRow, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';

import { ItemSummary } from './ItemSummary';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { SITE_SIZES } from '../theme/sizes';
import { getErrorMessage } from '../ui/error-messages';

const SEARCH_DELAY_MS = 150;
const MAX_OPTION_COUNT = 20;

interface ItemPickerProps extends Pick<TextInputProps, 'label' | 'aria-label' | 'description' | 'error' | 'disabled'> {
  placeholder?: string;
  /** These are listed and cannot be picked. */
  pickedItemIds?: readonly string[];
  onPick(row: ItemRow): void;
}

function describeSearch({ data, error }: UseQueryResult<{ totalCount: number }>, searchText: string): string | null {
  if (error) return getErrorMessage(error);
  if (!data) return 'Searching…';
  if (data.totalCount > MAX_OPTION_COUNT) {
    return `${(data.totalCount - MAX_OPTION_COUNT).toLocaleString('en')} more. Type to narrow the list.`;
  }
  if (data.totalCount > 0) return null;
  return searchText ? 'No title or course matches.' : 'The catalog is empty. Add a title on the Catalog page first.';
}

/** Searches the catalog on the server, and clears itself after each pick. */
export function ItemPicker({
  placeholder = 'Title or author',
  pickedItemIds = [],
  onPick,
  ...inputProps
}: ItemPickerProps): ReactElement {
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const [text, setText] = useState('');
  const [searchText] = useDebouncedValue(text, SEARCH_DELAY_MS);
  const query = useEndpointQuery(
    searchItemRowsEndpoint,
    { query: { text: searchText, limit: MAX_OPTION_COUNT } },
    { enabled: combobox.dropdownOpened, placeholderData: keepPreviousData },
  );
  const rows = query.data?.rows ?? [];
  const statusText = describeSearch(query, searchText);

  function pickItem(itemId: string): void {
    const row = rows.find(({ id }) => id === itemId);
    if (row) onPick(row);
    setText('');
    combobox.closeDropdown();
  }

  /** Enter would otherwise submit the enclosing form. */
  function preventSubmit(event: KeyboardEvent): void {
    if (event.key === 'Enter') event.preventDefault();
  }

  return (
    <Combobox store={combobox} shadow="md" keepMounted={false} onOptionSubmit={pickItem}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          {...inputProps}
          placeholder={placeholder}
          leftSection={<IconSearch size={ICON_SIZES.sm} aria-hidden />}
          rightSection={query.isFetching && combobox.dropdownOpened && <Loader size="xs" />}
          maxLength={MAX_NAME_LENGTH}
          value={text}
          onChange={(event) => {
            setText(event.currentTarget.value);
            combobox.resetSelectedOption();
            combobox.openDropdown();
          }}
          onKeyDown={preventSubmit}
          onClick={() => combobox.openDropdown()}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <ScrollArea.Autosize mah={SITE_SIZES.dropdownHeight} scrollbars="y">
          <Combobox.Options aria-label="Titles and courses">
            {rows.map((row) => (
              <Combobox.Option key={row.id} value={row.id} disabled={pickedItemIds.includes(row.id)}>
                <Group wrap="nowrap">
                  <ItemSummary row={row} />
                  {pickedItemIds.includes(row.id) && <Text size="sm">Chosen</Text>}
                </Group>
              </Combobox.Option>
            ))}
          </Combobox.Options>
        </ScrollArea.Autosize>
        {statusText && (
          <Combobox.Empty role="status" c="dimmed">
            {statusText}
          </Combobox.Empty>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}
