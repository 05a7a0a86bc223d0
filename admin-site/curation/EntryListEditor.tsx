import { Button, Card, Group, Stack, Text, Title, UnstyledButton } from '@mantine/core';
import type { Icon } from '@tabler/icons-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldErrors, useController } from 'react-hook-form';

import { AddButton } from './AddButton';
import classes from './curation.module.css';
import { moveEntry } from './list-edits';
import { useErrorReveal } from './use-error-reveal';
import { confirmAction } from '../ui/confirm-action';
import { EmptyState } from '../ui/EmptyState';
import { MoveButtons } from '../ui/MoveButtons';
import { SectionLabel } from '../ui/SectionLabel';

interface NamedEntry {
  id: string;
  name: string;
}

export interface EntryEditorProps<Entry extends NamedEntry> {
  entry: Entry;
  errors: FieldErrors<Entry> | undefined;
  onChange(entry: Entry): void;
}

interface EntryListEditorProps<Entry extends NamedEntry> {
  /** The field of the enclosing `DraftForm` that holds the entries. */
  name: string;
  label: string;
  /** Completes "New …" and "Remove …". */
  noun: string;
  maxCount: number;
  emptyState: { icon: Icon; title: string; message: string };
  saveError: Error | null;
  createEntry(): Entry;
  describeEntry(entry: Entry): string;
  children(props: EntryEditorProps<Entry>): ReactNode;
}

function confirmRemoval(name: string, noun: string, onConfirm: () => void): void {
  confirmAction({
    title: `Remove “${name}”?`,
    message: `Members stop seeing this ${noun} when you save. Its titles stay in the catalog.`,
    confirmLabel: `Remove ${noun}`,
    onConfirm,
  });
}

/** An ordered list of entries, beside the editor of the selected one. */
export function EntryListEditor<Entry extends NamedEntry>({
  name,
  label,
  noun,
  maxCount,
  emptyState,
  saveError,
  createEntry,
  describeEntry,
  children: renderEditor,
}: EntryListEditorProps<Entry>): ReactElement {
  const { field, fieldState } = useController({ name });
  const entries: Entry[] = field.value;
  const errors = (fieldState.error ?? []) as (FieldErrors<Entry> | undefined)[];
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIndex = Math.max(
    0,
    entries.findIndex(({ id }) => id === selectedId),
  );
  const selectedEntry = entries[selectedIndex];
  const getName = (entry: Entry): string => entry.name.trim() || `New ${noun}`;

  useErrorReveal(saveError, () => {
    const invalidEntry = entries.find((_entry, index) => errors[index]);
    if (invalidEntry && !errors[selectedIndex]) setSelectedId(invalidEntry.id);
  });

  function addEntry(): void {
    const entry = createEntry();
    field.onChange([...entries, entry]);
    setSelectedId(entry.id);
  }

  if (!selectedEntry) {
    return (
      <Card>
        <EmptyState {...emptyState}>
          <AddButton variant="filled" onClick={addEntry}>
            New {noun}
          </AddButton>
        </EmptyState>
      </Card>
    );
  }

  return (
    <div className={classes.listAndEditor}>
      <Stack gap="xs">
        <SectionLabel px="sm">{label}</SectionLabel>
        <ol className={classes.list} aria-label={label}>
          {entries.map((entry, index) => (
            <li key={entry.id} className={classes.entry} data-selected={entry === selectedEntry || undefined}>
              <UnstyledButton
                className={classes.entryButton}
                aria-current={entry === selectedEntry}
                onClick={() => setSelectedId(entry.id)}
              >
                <Text span c="dimmed" className={classes.number} aria-hidden>
                  {index + 1}
                </Text>
                <Stack component="span" gap={0} miw={0}>
                  <Text span fw={600} c={entry === selectedEntry ? 'accent' : undefined}>
                    {getName(entry)}
                  </Text>
                  <Text span size="sm" c={errors[index] ? 'danger' : 'dimmed'}>
                    {errors[index] ? 'Needs attention' : describeEntry(entry)}
                  </Text>
                </Stack>
              </UnstyledButton>
              {entry === selectedEntry && (
                <MoveButtons
                  name={getName(entry)}
                  isFirst={index === 0}
                  isLast={index === entries.length - 1}
                  onMove={(offset) => {
                    setSelectedId(entry.id);
                    field.onChange(moveEntry(entries, index, index + offset));
                  }}
                />
              )}
            </li>
          ))}
        </ol>
        <AddButton disabled={entries.length >= maxCount} onClick={addEntry}>
          {entries.length >= maxCount ? `${maxCount} is the limit` : `New ${noun}`}
        </AddButton>
      </Stack>
      <Card key={selectedEntry.id} component="section" aria-label={getName(selectedEntry)}>
        <Stack>
          <Group wrap="nowrap">
            <Title order={2} size="h3" flex={1} miw={0}>
              {getName(selectedEntry)}
            </Title>
            <Button
              variant="subtle"
              color="danger"
              size="compact-sm"
              onClick={() =>
                confirmRemoval(getName(selectedEntry), noun, () => field.onChange(entries.toSpliced(selectedIndex, 1)))
              }
            >
              Remove {noun}
            </Button>
          </Group>
          {renderEditor({
            entry: selectedEntry,
            errors: errors[selectedIndex],
            onChange: (entry) => field.onChange(entries.with(selectedIndex, entry)),
          })}
        </Stack>
      </Card>
    </div>
  );
}
