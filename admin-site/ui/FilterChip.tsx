import { Button } from '@mantine/core';
import type { ReactElement } from 'react';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
}

export function FilterChip({ label, isSelected, onSelect }: FilterChipProps): ReactElement {
  return (
    <Button
      radius="xl"
      px="md"
      variant={isSelected ? 'filled' : 'default'}
      aria-pressed={isSelected}
      onClick={onSelect}
    >
      {label}
    </Button>
  );
}
