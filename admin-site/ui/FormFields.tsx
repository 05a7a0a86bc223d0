import { Textarea, type TextareaProps, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

/** The path of a field of the enclosing `DraftForm`. */
interface FieldProps {
  name: string;
}

export function TextField({ name, ...inputProps }: FieldProps & TextInputProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return <TextInput {...inputProps} {...field} error={fieldState.error?.message} />;
}

export function TextareaField({ name, ...inputProps }: FieldProps & TextareaProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return <Textarea autosize minRows={2} {...inputProps} {...field} error={fieldState.error?.message} />;
}
