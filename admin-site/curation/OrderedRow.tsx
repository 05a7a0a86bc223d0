import { Group, Text } from '@mantine/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import classes from './curation.module.css';
import { FieldError } from './FieldError';
import { RemoveButton } from './RemoveButton';
import { MoveButtons } from '../ui/MoveButtons';

interface OrderedRowProps extends ComponentProps<typeof MoveButtons> {
  number: number;
  error?: string;
  /** Shown below the row. */
  details?: ReactNode;
  onRemove(): void;
  children: ReactNode;
}

export function OrderedRow({
  number,
  error,
  details,
  onRemove,
  children,
  ...moveProps
}: OrderedRowProps): ReactElement {
  return (
    <div role="group" aria-label={`${number}. ${moveProps.name}`} className={classes.row}>
      <Group gap="xs" wrap="nowrap">
        <Text c="dimmed" className={classes.number}>
          {number}
        </Text>
        {children}
        <MoveButtons {...moveProps} />
        <RemoveButton name={moveProps.name} onRemove={onRemove} />
      </Group>
      <FieldError message={error} />
      {details}
    </div>
  );
}
