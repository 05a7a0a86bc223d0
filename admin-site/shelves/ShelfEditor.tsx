import { Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_NAME_LENGTH,
  MAX_SHELF_ITEM_COUNT,
  type ShelfDefinition,
} from '@/domain/storefront/storefront-definition';

import type { EntryEditorProps } from '../curation/EntryListEditor';
import { moveEntry } from '../curation/list-edits';
import { OrderedRow } from '../curation/OrderedRow';
import { ItemPicker } from '../pickers/ItemPicker';
import { ItemSummary } from '../pickers/ItemSummary';
import type { ItemRowMap } from '../pickers/use-item-rows';

interface ShelfEditorProps extends EntryEditorProps<ShelfDefinition> {
  rowById: ItemRowMap;
}

export function ShelfEditor({ entry: shelf, errors, rowById, onChange }: ShelfEditorProps): ReactElement {
  const { items } = shelf;
  const isFull = items.length >= MAX_SHELF_ITEM_COUNT;
  const setItems = (itemIds: string[]): void => onChange({ ...shelf, items: itemIds });

  return (
    <>
      <TextInput
        label="Name"
        autoFocus={shelf.name === ''}
        maxLength={MAX_ENTRY_NAME_LENGTH}
        value={shelf.name}
        error={errors?.name?.message}
        onChange={(event) => onChange({ ...shelf, name: event.currentTarget.value })}
      />
      <Textarea
        label="Description"
        autosize
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={shelf.description}
        error={errors?.description?.message}
        onChange={(event) => onChange({ ...shelf, description: event.currentTarget.value })}
      />
      <ItemPicker
        label="Add a title or course"
        disabled={isFull}
        description={isFull && `This shelf is full at ${MAX_SHELF_ITEM_COUNT}. Remove one to add another.`}
        error={errors?.items?.message}
        pickedItemIds={items}
        onPick={({ id }) => setItems([...items, id])}
      />
      <div>
        {items.map((itemId, index) => (
          <OrderedRow
            key={itemId}
            number={index + 1}
            name={rowById.get(itemId)?.name ?? 'this item'}
            error={errors?.items?.[index]?.message}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onMove={(offset) => setItems(moveEntry(items, index, index + offset))}
            onRemove={() => setItems(items.toSpliced(index, 1))}
          >
            <ItemSummary row={rowById.get(itemId)} />
          </OrderedRow>
        ))}
      </div>
    </>
  );
}
