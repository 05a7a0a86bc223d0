import { Textarea, type TextareaProps } from '@mantine/core';
import type { ReactElement } from 'react';

import { MAX_DRAFT_TEXT_LENGTH } from '@/domain/guide/guide-draft';

import classes from './guide.module.css';

interface DraftTextFieldProps extends Omit<TextareaProps, 'onChange'> {
  onChange(text: string): void;
}

export function DraftTextField({ onChange, ...inputProps }: DraftTextFieldProps): ReactElement {
  return (
    <Textarea
      autosize
      classNames={{ input: classes.textInput }}
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      {...inputProps}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
