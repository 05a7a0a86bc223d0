import { Button, Card, Group, Table, Text, TextInput } from '@mantine/core';
import { IconTags } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { formatCount } from '@/domain/common/format';
import { MAX_TOPIC_COUNT } from '@/domain/topic/topic-list';

import type { TopicRow, TopicsForm } from './topics-form';
import { AddButton } from '../curation/AddButton';
import { RemoveButton } from '../curation/RemoveButton';
import { useErrorReveal } from '../curation/use-error-reveal';
import { EmptyState } from '../ui/EmptyState';

function describeUse({ savedName, name, isRemoved }: TopicRow, itemCount: number): string {
  if (savedName === null) return 'New';
  if (itemCount === 0) return isRemoved ? 'Will be removed' : 'Not used yet';
  const items = formatCount(itemCount, 'item');
  if (isRemoved) return `Will be removed from ${items}`;
  return name === savedName ? items : `Replaces “${savedName}” on ${items}`;
}

interface TopicTableRowProps {
  row: TopicRow;
  itemCount: number;
  error: string | undefined;
  onChange(row: TopicRow): void;
  onRemove(): void;
}

function TopicTableRow({ row, itemCount, error, onChange, onRemove }: TopicTableRowProps): ReactElement {
  const label = row.savedName ?? 'the new topic';
  return (
    <Table.Tr>
      <Table.Td>
        <TextInput
          aria-label={`Name of ${label}`}
          autoFocus={row.name === ''}
          disabled={row.isRemoved}
          value={row.name}
          error={error}
          onChange={(event) => onChange({ ...row, name: event.currentTarget.value })}
        />
      </Table.Td>
      <Table.Td>
        <Group justify="space-between" wrap="nowrap">
          <Text c={row.isRemoved ? 'danger' : 'dimmed'} miw={0}>
            {describeUse(row, itemCount)}
          </Text>
          {row.isRemoved ? (
            <Button
              variant="subtle"
              size="compact-sm"
              flex="none"
              aria-label={`Keep ${label}`}
              onClick={() => onChange({ ...row, isRemoved: false })}
            >
              Keep
            </Button>
          ) : (
            <RemoveButton name={label} onRemove={onRemove} />
          )}
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

export function TopicList({ itemCountByName }: { itemCountByName: ReadonlyMap<string | null, number> }): ReactElement {
  const { field, formState } = useController<TopicsForm, 'rows'>({ name: 'rows' });
  const rows = field.value;
  const isFull = rows.filter((row) => !row.isRemoved).length >= MAX_TOPIC_COUNT;
  const addRow = (): void => field.onChange([...rows, { savedName: null, name: '', isRemoved: false }]);

  useErrorReveal(null);

  function removeRow(row: TopicRow, index: number): void {
    field.onChange(row.savedName === null ? rows.toSpliced(index, 1) : rows.with(index, { ...row, isRemoved: true }));
  }

  if (rows.length === 0) {
    return (
      <Card>
        <EmptyState icon={IconTags} title="No topics yet" message="Add broad subjects, such as Feedback or Hiring.">
          <AddButton variant="filled" onClick={addRow}>
            New topic
          </AddButton>
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card>
      <Table layout="fixed" withRowBorders={false}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Topic</Table.Th>
            <Table.Th>Titles and courses</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <TopicTableRow
              key={index}
              row={row}
              itemCount={itemCountByName.get(row.savedName) ?? 0}
              error={formState.errors.rows?.[index]?.name?.message}
              onChange={(changedRow) => field.onChange(rows.with(index, changedRow))}
              onRemove={() => removeRow(row, index)}
            />
          ))}
        </Table.Tbody>
      </Table>
      <Group p="xs">
        <AddButton disabled={isFull} onClick={addRow}>
          {isFull ? `${MAX_TOPIC_COUNT} is the limit` : 'New topic'}
        </AddButton>
      </Group>
    </Card>
  );
}
