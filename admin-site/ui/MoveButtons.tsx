import { ActionIcon, Group } from '@mantine/core';
import { IconArrowDown, IconArrowUp } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';

import classes from './ui.module.css';

export type MoveOffset = -1 | 1;

interface MoveButtonsProps {
  /** Names the entry for a screen reader. */
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: MoveOffset): void;
}

/** The buttons use `aria-disabled`, because `disabled` would drop the keyboard focus when an entry reaches an end. */
export function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps): ReactElement {
  const buttons = [
    { direction: 'up', offset: -1, isDisabled: isFirst, ArrowIcon: IconArrowUp },
    { direction: 'down', offset: 1, isDisabled: isLast, ArrowIcon: IconArrowDown },
  ] as const;
  return (
    <Group gap={0} wrap="nowrap">
      {buttons.map(({ direction, offset, isDisabled, ArrowIcon }) => (
        <ActionIcon
          key={direction}
          className={classes.moveButton}
          variant="subtle"
          color="gray"
          aria-label={`Move ${name} ${direction}`}
          aria-disabled={isDisabled}
          onClick={isDisabled ? undefined : () => onMove(offset)}
        >
          <ArrowIcon size={ICON_SIZES.sm} aria-hidden />
        </ActionIcon>
      ))}
    </Group>
  );
}
