import { Button, Group, Menu } from '@mantine/core';
import { IconChevronDown } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { ItemRowFilters } from '@/domain/admin/item-endpoints';
import { type ItemStatus, itemStatusSchema } from '@/domain/admin/item-status';
import { calculateSum } from '@/domain/common/math';

import { FilterChip } from '../ui/FilterChip';
import { STATUS_LABELS } from '../ui/StatusBadge';

const FORMAT_OPTIONS = [
  { value: undefined, label: 'Any format' },
  { value: 'ebook', label: 'Ebook' },
  { value: 'audio', label: 'Audio' },
  { value: 'course', label: 'Course' },
] as const;

const COVERAGE_OPTIONS = [
  { value: undefined, label: 'Any coverage' },
  { value: 'none', label: 'No guide yet' },
  { value: 'partial', label: 'Partly covered' },
  { value: 'complete', label: 'Fully covered' },
] as const;

interface FilterMenuProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

function FilterMenu<Value>({ label, options, value, onChange }: FilterMenuProps<Value>): ReactElement {
  return (
    <Menu position="bottom-start">
      <Menu.Target>
        <Button
          radius="xl"
          variant={value ? 'filled' : 'default'}
          rightSection={<IconChevronDown size={ICON_SIZES.sm} aria-hidden />}
        >
          {value ? options.find((option) => option.value === value)?.label : label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {options.map((option) => (
          <Menu.Item key={option.label} onClick={() => onChange(option.value)}>
            {option.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

function appendCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${count.toLocaleString('en')}`;
}

interface CatalogFilterBarProps {
  filters: ItemRowFilters;
  /** Undefined until the rows have loaded. */
  countByStatus: Record<ItemStatus, number> | undefined;
  onChange(changes: ItemRowFilters): void;
}

export function CatalogFilterBar({ filters, countByStatus, onChange }: CatalogFilterBarProps): ReactElement {
  return (
    <Group gap="xl">
      <Group gap="xs" role="group" aria-label="Status">
        <FilterChip
          label={appendCount('All', countByStatus && calculateSum(Object.values(countByStatus)))}
          isSelected={!filters.status}
          onSelect={() => onChange({ status: undefined })}
        />
        {itemStatusSchema.options.map((status) => (
          <FilterChip
            key={status}
            label={appendCount(STATUS_LABELS[status], countByStatus?.[status])}
            isSelected={filters.status === status}
            onSelect={() => onChange({ status })}
          />
        ))}
      </Group>
      <Group gap="xs">
        <FilterMenu
          label="Format"
          options={FORMAT_OPTIONS}
          value={filters.format}
          onChange={(format) => onChange({ format })}
        />
        <FilterMenu
          label="Guide coverage"
          options={COVERAGE_OPTIONS}
          value={filters.coverage}
          onChange={(coverage) => onChange({ coverage })}
        />
      </Group>
    </Group>
  );
}
