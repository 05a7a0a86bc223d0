import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Modal, Radio, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactElement, type SubmitEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { ItemRow } from '@/domain/admin/item-endpoints';
import { formatCount } from '@/domain/common/format';
import { type EditableShelves, getShelvesEndpoint, saveShelvesEndpoint } from '@/domain/storefront/curation-endpoints';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_NAME_LENGTH,
  MAX_SHELF_COUNT,
  MAX_SHELF_ITEM_COUNT,
  type ShelfDefinition,
  shelfDefinitionSchema,
} from '@/domain/storefront/storefront-definition';

import { createShelf } from './shelves-form';
import { describeFieldIssue } from '../hooks/field-messages';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { ErrorAlert } from '../ui/ErrorAlert';
import { TextareaField, TextField } from '../ui/FormFields';
import { QueryView } from '../ui/QueryView';
import { showToast } from '../ui/toasts';

const newShelfSchema = shelfDefinitionSchema.pick({ name: true, description: true });

function addItems(shelf: ShelfDefinition, rows: readonly ItemRow[]): ShelfDefinition {
  return { ...shelf, items: [...new Set([...shelf.items, ...rows.map((row) => row.id)])] };
}

/** Returns the reason why `rows` cannot be added to `shelf`, if there is one. */
function findRefusal(shelf: ShelfDefinition, rows: readonly ItemRow[]): string | undefined {
  const itemCount = addItems(shelf, rows).items.length;
  if (itemCount === shelf.items.length) return 'Already on this shelf';
  if (itemCount <= MAX_SHELF_ITEM_COUNT) return undefined;
  return `Has room for ${formatCount(MAX_SHELF_ITEM_COUNT - shelf.items.length, 'item')}`;
}

interface AddToShelfFormProps extends EditableShelves {
  rows: readonly ItemRow[];
  onClose(): void;
}

function AddToShelfForm({ definition, revision, rows, onClose }: AddToShelfFormProps): ReactElement {
  const { shelves } = definition;
  const mutation = useEndpointMutation(saveShelvesEndpoint);
  const [newShelf] = useState(createShelf);
  const [shelfId, setShelfId] = useState(shelves.length === 0 ? newShelf.id : null);
  const form = useForm({
    resolver: zodResolver(newShelfSchema, { error: describeFieldIssue }),
    defaultValues: { name: '', description: '' },
  });
  const canAddShelf = shelves.length < MAX_SHELF_COUNT && !shelves.some(({ id }) => id === newShelf.id);
  const choices = canAddShelf ? [...shelves, newShelf] : shelves;
  const chosenShelf = choices.find((shelf) => shelf.id === shelfId && !findRefusal(shelf, rows));
  const hiddenCount = rows.filter((row) => row.status !== 'listed').length;

  function saveShelf(shelf: ShelfDefinition): void {
    const index = choices.findIndex(({ id }) => id === shelf.id);
    const body = {
      ...definition,
      shelves: shelves.toSpliced(index, 1, addItems(shelf, rows)),
      expectedRevision: revision,
    };
    mutation.mutate(
      { body },
      {
        onSuccess() {
          showToast(`Added to “${shelf.name}”`);
          onClose();
        },
      },
    );
  }

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    if (!chosenShelf) return;
    if (chosenShelf === newShelf) void form.handleSubmit((fields) => saveShelf({ ...newShelf, ...fields }))();
    else saveShelf(chosenShelf);
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submitForm}>
        <Stack>
          <Radio.Group aria-label="Shelf" value={shelfId} onChange={setShelfId}>
            <Stack gap="sm">
              {choices.map((shelf) => (
                <Radio
                  key={shelf.id}
                  value={shelf.id}
                  label={shelf.name || 'A new shelf'}
                  disabled={findRefusal(shelf, rows) !== undefined}
                  description={
                    findRefusal(shelf, rows) ?? (shelf !== newShelf && formatCount(shelf.items.length, 'item'))
                  }
                />
              ))}
            </Stack>
          </Radio.Group>
          {chosenShelf === newShelf && (
            <>
              <TextField name="name" label="Name" maxLength={MAX_ENTRY_NAME_LENGTH} />
              <TextareaField name="description" label="Description" maxLength={MAX_DESCRIPTION_LENGTH} />
            </>
          )}
          {hiddenCount > 0 && (
            <Text c="dimmed">
              Members won’t see {formatCount(hiddenCount, 'item')} on the shelf until you list{' '}
              {hiddenCount === 1 ? 'it' : 'them'}.
            </Text>
          )}
          <ErrorAlert error={mutation.error} />
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button type="submit" loading={mutation.isPending} disabled={!chosenShelf}>
              Add to shelf
            </Button>
          </Group>
        </Stack>
      </form>
    </FormProvider>
  );
}

/** The Catalog table's bulk action, with its dialog. */
export function AddToShelfButton({ rows }: { rows: readonly ItemRow[] }): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
  const query = useEndpointQuery(getShelvesEndpoint, {}, { enabled: isOpen });
  return (
    <>
      <Button px="sm" variant="default" onClick={open}>
        Add to shelf
      </Button>
      <Modal opened={isOpen} title={`Add ${formatCount(rows.length, 'item')} to a shelf`} onClose={close}>
        <QueryView query={query}>{(shelves) => <AddToShelfForm {...shelves} rows={rows} onClose={close} />}</QueryView>
      </Modal>
    </>
  );
}
